import type { SceneEntry } from '../edits/sceneEdits';
import { planLightProgram } from '../programs/lightProgram';
import { findPrimaryGroup } from '../records/selectors';
import { applyTrims } from '../sensorBehaviour';
import { getStandbyLevel } from './lightControl';
import { createLightProfile, listGroupLights, memoizeByProfile } from './lightProfiles';
import { chooseOffMode } from './programSettings';
import { findSensorControl } from './sensorControl';
import type { ZoneIndex } from './zoneIndex';

/** What a light makes of a scene's level. */
export interface SceneLevelLimits {
  /** The low-end and the high-end trim. */
  minLevel: number;
  maxLevel: number;
  /** The level that an entry of 0 gives, which is the vacancy level under sensor control. */
  offLevel: number;
}

/** One item for each light of the group. */
export function listSceneLevelLimits(index: ZoneIndex, groupId: string): SceneLevelLimits[] {
  const getProgram = memoizeByProfile((profile) => planLightProgram(index, profile));
  return listGroupLights(index, [groupId]).map((light) => {
    const profile = createLightProfile(index, light);
    const sensorControl = findSensorControl(index, light);
    const keepsVacancyLevel =
      sensorControl !== undefined &&
      chooseOffMode(sensorControl, getProgram(profile)) === 'standby';
    const trims = profile.canDim ? findPrimaryGroup(index.data, light) : undefined;
    return {
      minLevel: applyTrims(1, trims),
      maxLevel: applyTrims(100, trims),
      offLevel: keepsVacancyLevel ? getStandbyLevel(sensorControl) : 0,
    };
  });
}

/** The distinct levels that the lights reach, in ascending order. Without lights, the entry's own. */
export function listReachedLevels({ level }: SceneEntry, limits: SceneLevelLimits[]): number[] {
  const levels = limits.map(({ minLevel, maxLevel, offLevel }) =>
    level === 0 ? offLevel : Math.max(minLevel, Math.min(level, maxLevel)),
  );
  return levels.length === 0 ? [level] : [...new Set(levels)].sort((a, b) => a - b);
}
