import type { SensorSettings } from './records/schemas';

export const DEFAULT_SENSOR_SETTINGS: SensorSettings = {
  mode: 'unified',
  turnOnMode: 'automatic',
  turnOnLevel: 100,
  occupancyTimeoutS: 15 * 60,
  dimmedLevel: 50,
  dimmedDurationS: 0,
  vacancyLevel: 0,
  highEndTrim: 100,
};

/** One step of the level-over-time diagram. The vacant stage has no duration. */
export interface SensorStage {
  kind: 'occupied' | 'dimmed' | 'vacant';
  level: number;
  durationS: number | null;
}

/** The levels that the lights really reach: no stage exceeds the trim or the stage before it. */
export function getStageLevels(settings: SensorSettings): Record<SensorStage['kind'], number> {
  const occupied = Math.min(settings.turnOnLevel, settings.highEndTrim);
  const vacant = Math.min(settings.vacancyLevel, occupied);
  const dimmed = Math.max(vacant, Math.min(settings.dimmedLevel, occupied));
  return { occupied, dimmed, vacant };
}

export function listSensorStages(settings: SensorSettings): SensorStage[] {
  const levels = getStageLevels(settings);
  const stages: SensorStage[] = [
    { kind: 'occupied', level: levels.occupied, durationS: settings.occupancyTimeoutS },
    { kind: 'dimmed', level: levels.dimmed, durationS: settings.dimmedDurationS },
    { kind: 'vacant', level: levels.vacant, durationS: null },
  ];
  return stages.filter((stage) => stage.durationS !== 0);
}

/** For example "45 s", "15 min", "1 min 30 s" or "1 h". */
export function formatDuration(durationS: number): string {
  const parts = [
    { value: Math.floor(durationS / 3600), unit: 'h' },
    { value: Math.floor((durationS % 3600) / 60), unit: 'min' },
    { value: durationS % 60, unit: 's' },
  ].filter((part) => part.value > 0);
  return parts.map(({ value, unit }) => `${value} ${unit}`).join(' ') || '0 s';
}

/** The sentence that the screens and the report show under the diagram. */
export function describeSensorBehaviour(settings: SensorSettings): string {
  const { occupied, dimmed, vacant } = getStageLevels(settings);
  const trigger = settings.turnOnMode === 'manual' ? 'from a switch' : 'when someone walks in';
  const ending = vacant === 0 ? 'turn off' : `drop to ${vacant}%`;
  const timeout = formatDuration(settings.occupancyTimeoutS);
  const start = `Lights come on to ${occupied}% ${trigger}`;
  if (settings.dimmedDurationS === 0) {
    return `${start}, and ${ending} ${timeout} after the last motion.`;
  }
  return `${start}. After ${timeout} without motion they dim to ${dimmed}%, and ${ending} ${formatDuration(settings.dimmedDurationS)} later.`;
}
