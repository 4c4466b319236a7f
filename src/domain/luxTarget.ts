// A typed lux target. Illuminance from the lights is proportional to their power, on the desk as at the
// sensor, so a target is a share of the power at level 100, and thereby a level.
import { getPowerPct } from './levels';
import type { LuxTarget, SensorSettings } from './records/schemas';
import { getMinLevel, getStageLevels } from './sensorBehaviour';

/** For example "300 lux on the desk". */
export function formatLuxTarget({ lux, fullDeskLux }: LuxTarget): string {
  return `${lux} lux ${fullDeskLux === undefined ? 'at the sensor' : 'on the desk'}`;
}

/**
 * The settings of lights that add `fullSensorLux` at level 100, and hold `luxTarget`. The target lowers
 * the turn-on level, to one that need not be whole, and never raises it.
 */
export function applyLuxTarget<Settings extends SensorSettings>(
  settings: Settings,
  luxTarget: LuxTarget | undefined,
  fullSensorLux: number | null,
): Settings {
  if (luxTarget === undefined || fullSensorLux === null) return settings;
  const level = 100 * Math.sqrt(luxTarget.lux / (luxTarget.fullDeskLux ?? fullSensorLux));
  return { ...settings, turnOnLevel: Math.min(settings.turnOnLevel, level) };
}

/** What the sensor reads while the lights hold `luxTarget`. */
export function getSensorLux({ lux, fullDeskLux }: LuxTarget, fullSensorLux: number): number {
  return Math.round((lux * fullSensorLux) / (fullDeskLux ?? fullSensorLux));
}

/**
 * Why the lights cannot hold the target without daylight; null if they can. A `fullSensorLux` of null
 * is a room without calibration, for which only a target on the desk can be judged.
 */
export function describeUnreachableTarget(
  settings: SensorSettings,
  { lux, fullDeskLux }: LuxTarget,
  fullSensorLux: number | null,
): string | null {
  const fullLux = fullDeskLux ?? fullSensorLux;
  if (fullLux === null) return null;
  const getLux = (level: number): number => Math.round((fullLux * getPowerPct(level)) / 100);
  const formatLevel = (level: number): string =>
    formatLuxTarget({ lux: getLux(level), fullDeskLux });
  const minLevel = getMinLevel(settings);
  if (lux < getLux(minLevel)) {
    return `At their low-end trim of ${minLevel}%, the lights give at least ${formatLevel(minLevel)}.`;
  }
  const { occupied } = getStageLevels(settings);
  if (lux <= getLux(occupied)) return null;
  if (occupied === 100) return `The lights give at most ${formatLevel(occupied)}.`;
  const limit = occupied === settings.highEndTrim ? 'high-end trim' : 'turn-on level';
  return `At their ${limit} of ${occupied}%, the lights give at most ${formatLevel(occupied)}.`;
}
