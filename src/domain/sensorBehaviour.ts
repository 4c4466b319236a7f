import type { AfterHours, DuskToDawn, SensorSettings } from './records/schemas';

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

/** Sensor settings, and what a group's lights make of them. */
export interface SensorBehaviour extends SensorSettings {
  /** Lights that count their timeout in Prolong have no dimmed level, and fade out over its time. */
  fadesOut?: boolean;
  /** The lux target, if the lights are calibrated and can hold it. */
  heldLux?: number;
}

/** One step of the level-over-time diagram. The vacant stage has no duration, and a fade starts at `level`. */
export interface SensorStage {
  kind: 'occupied' | 'dimmed' | 'fading' | 'vacant';
  level: number;
  lux?: number;
  durationS: number | null;
}

/** The least distance between the trims, which a controller with `HoldLevels` needs for its levels. */
export const MIN_TRIM_SPAN = 5;
/** For a room that gets a dimmed stage without a duration. */
export const DEFAULT_DIMMED_DURATION_S = 2 * 60;
/** Time Fade On and Time Fade Standby Manual, as Nordic's controller ships them. */
export const USUAL_FADE_MS = 500;
/** A light ignores a recall while it fades on, and with scenes every motion report starts that fade. */
export const MAX_FADE_ON_WITH_SCENES_S = 2;

type Trims = Pick<SensorSettings, 'lowEndTrim' | 'highEndTrim'>;

/** The lowest level of a lit light. Two phones' trims can overlap after a merge, and the high one wins. */
export function getMinLevel({ lowEndTrim = 1, highEndTrim }: Trims): number {
  return Math.min(lowEndTrim, highEndTrim - MIN_TRIM_SPAN);
}

/** What a dimmable light makes of `level`. Off stays off. */
export function applyTrims(level: number, trims: Trims = DEFAULT_SENSOR_SETTINGS): number {
  return level === 0 ? 0 : Math.max(getMinLevel(trims), Math.min(level, trims.highEndTrim));
}

export function getFadeOnS({ fadeOnS, fadesOut }: SensorBehaviour): number | undefined {
  return fadeOnS && fadesOut ? Math.min(fadeOnS, MAX_FADE_ON_WITH_SCENES_S) : fadeOnS;
}

/** The levels that the lights really reach: within the trims, and no stage above the one before it. */
export function getStageLevels(
  settings: SensorSettings,
): Record<'occupied' | 'dimmed' | 'vacant', number> {
  const occupied = applyTrims(settings.turnOnLevel, settings);
  const vacant = Math.min(applyTrims(settings.vacancyLevel, settings), occupied);
  const dimmed = Math.max(vacant, Math.min(applyTrims(settings.dimmedLevel, settings), occupied));
  return { occupied, dimmed, vacant };
}

export function listSensorStages(settings: SensorBehaviour): SensorStage[] {
  const levels = getStageLevels(settings);
  const stages: SensorStage[] = [
    {
      kind: 'occupied',
      level: levels.occupied,
      lux: settings.heldLux,
      durationS: settings.occupancyTimeoutS,
    },
    settings.fadesOut
      ? { kind: 'fading', level: levels.occupied, durationS: settings.dimmedDurationS }
      : { kind: 'dimmed', level: levels.dimmed, durationS: settings.dimmedDurationS },
    { kind: 'vacant', level: levels.vacant, durationS: null },
  ];
  return stages.filter((stage) => stage.durationS !== 0);
}

/** The label of a stage in a diagram. */
export function formatStageLevel({ kind, level, lux }: SensorStage): string {
  if (lux !== undefined) return `${lux} lux`;
  if (kind === 'fading') return 'Fade';
  return level === 0 ? 'Off' : `${level}%`;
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
export function describeSensorBehaviour(settings: SensorBehaviour): string {
  const { occupied, dimmed, vacant } = getStageLevels(settings);
  const trigger = settings.turnOnMode === 'manual' ? 'from a switch' : 'when someone walks in';
  const ending = vacant === 0 ? 'turn off' : `drop to ${vacant}%`;
  const timeout = formatDuration(settings.occupancyTimeoutS);
  const output = settings.heldLux === undefined ? `${occupied}%` : `${settings.heldLux} lux`;
  const start = `Lights come on to ${output} ${trigger}`;
  if (settings.dimmedDurationS === 0) {
    return `${start}, and ${ending} ${timeout} after the last motion.`;
  }
  if (settings.fadesOut) {
    const fade = vacant === 0 ? 'fade out' : `fade to ${vacant}%`;
    return `${start}. After ${timeout} without motion they ${fade} over ${formatDuration(settings.dimmedDurationS)}.`;
  }
  return `${start}. After ${timeout} without motion they dim to ${dimmed}%, and ${ending} ${formatDuration(settings.dimmedDurationS)} later.`;
}

/** For example "40% for 5 min". */
export function summarizeAfterHours({ turnOnLevel, occupancyTimeoutS }: AfterHours): string {
  return `${turnOnLevel}% for ${formatDuration(occupancyTimeoutS)}`;
}

/** For example "50% by the sun, brighter with motion". */
export function summarizeDuskToDawn({ method, nightLevel, hasMotionBoost }: DuskToDawn): string {
  const boost = hasMotionBoost ? ', brighter with motion' : '';
  return `${nightLevel}% by ${method === 'sun' ? 'the sun' : 'light sensor'}${boost}`;
}
