// How a controller whose firmware `stallsWithoutLevelChange` is driven. Motion does not restart its Run
// state, so it passes through Run and holds the light in Prolong, which motion does restart.
import { FULL_RANGE } from '../devices/lightnessScale';
import type { NodeRecord, SensorSettings } from '../records/schemas';
import { getMinLevel, getStageLevels } from '../sensorBehaviour';
import type { LcProperties } from '../settings/setting';

/** Four different levels, so that every fade is a lightness transition. */
export interface HoldLevels {
  standbyLevel: number;
  runLevel: number;
  /** The level of an occupied room. */
  prolongLevel: number;
  /** A direct command to this level precedes Light OnOff Set 1. */
  restartLevel: number;
}

/** No usual interval between two motion reports, so the next one does not find the light at `runLevel`. */
const FADE_ON_MS = 700;

/** The light may power up at its maximum, so no state has that level and motion can restart the controller. */
export function getHoldLevels(settings: SensorSettings, node: NodeRecord): HoldLevels {
  const { occupied, vacant } = getStageLevels(settings);
  // The light would raise any lower level to this one.
  const { minLightness, maxLightness } = node.factoryRange ?? FULL_RANGE;
  const minLevel = Math.max(getMinLevel(settings), Math.ceil((100 * minLightness) / maxLightness));
  const minProlongLevel = minLevel + (vacant > 0 ? 2 : 1);
  const prolongLevel = Math.max(minProlongLevel, Math.min(occupied, settings.highEndTrim - 1));
  const runLevel = prolongLevel - 1;
  return {
    standbyLevel: vacant > 0 ? Math.max(minLevel, Math.min(vacant, runLevel - 1)) : 0,
    runLevel,
    prolongLevel,
    restartLevel: prolongLevel + 1,
  };
}

/** In the order of writing. The fades are fixed, since one of 0, or of a report interval, would stall it. */
export function getHoldProperties(levels: HoldLevels, timeoutS: number): LcProperties {
  return {
    // The firmware uses this delay as the fade time after a motion report.
    occupancyDelayMs: FADE_ON_MS,
    runTimeMs: 0,
    fadeProlongMs: 2000,
    prolongTimeMs: timeoutS * 1000,
    fadeStandbyAutoMs: 3000,
    standbyLevel: levels.standbyLevel,
    runLevel: levels.runLevel,
    prolongLevel: levels.prolongLevel,
  };
}
