import { SHORT_FADE_S } from '../programs/circadianCurve';
import { type LightProfile, planNightlyReturn, type WeeklyAction } from '../programs/lightProgram';
import { parseTimeOfDay } from '../programs/localTime';
import { REGULATOR_RESET_LEAD_S } from '../programs/regulatorReset';
import { getNightlyReturn } from '../programs/workingHours';
import { type Group, isUserSceneNumber, type Zone } from '../records/schemas';
import { listLightProfiles, memoizeByProfile, planStoredProgram } from './lightProfiles';
import type { ZoneIndex } from './zoneIndex';

/** `omitted` is a return that does not fit beside the light's other scenes and entries. */
export type ReturnKind = 'standby' | 'lit' | 'omitted';

/** What the nightly return does in the light while it is enabled. Null if the light needs none. */
function findReturnKind(index: ZoneIndex, light: LightProfile): ReturnKind | null {
  if (planNightlyReturn(index, light).entries.length === 0) return null;
  const isOmitted =
    getNightlyReturn(index.data.zone).enabled &&
    !planStoredProgram(index, light).entries.some(({ source }) => source === 'nightlyReturn');
  if (isOmitted) return 'omitted';
  return light.needsLitReturn ? 'lit' : 'standby';
}

/** Whether this app wrote the entry as a return, for any room, or as the reset of a regulator. */
export function isReturnAction(zone: Zone, entry: WeeklyAction): boolean {
  if (entry.sceneNumber === 0 || isUserSceneNumber(entry.sceneNumber)) return false;
  if (entry.action !== 'recall')
    return entry.fadeS === 0 && entry.secondOfDay % 60 === 60 - REGULATOR_RESET_LEAD_S;
  const { time, weekdays } = getNightlyReturn(zone);
  return (
    entry.secondOfDay === parseTimeOfDay(time) * 60 &&
    entry.weekdays === weekdays &&
    entry.fadeS === SHORT_FADE_S
  );
}

/** A light counts for its first group, which sets its sensor behaviour. */
export function listReturnGroups(index: ZoneIndex): Record<ReturnKind, Group[]> {
  const getKind = memoizeByProfile((profile) => findReturnKind(index, profile));
  const groups: Record<ReturnKind, Group[]> = { standby: [], lit: [], omitted: [] };
  for (const group of index.data.groups.values()) {
    const kinds = listLightProfiles(index, [group.id])
      .filter(({ groupIds }) => groupIds[0] === group.id)
      .flatMap((profile) => getKind(profile) ?? []);
    for (const kind of new Set(kinds)) groups[kind].push(group);
  }
  return groups;
}
