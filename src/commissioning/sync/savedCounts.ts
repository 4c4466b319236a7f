// Which devices a group's or a program's count includes. `syncProgress.ts` decides how each counts.
import {
  createLightProfile,
  getProfileKey,
  listGroupLights,
} from '../../domain/planning/lightProfiles';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import { applyStoredNumbers } from '../../domain/programs/keypadScenes';
import type { LightProfile, LightProgram } from '../../domain/programs/lightProgram';
import { getSettingsHolderId } from '../../domain/kinetic/receivers';
import type { Device } from '../../domain/records/schemas';
import { getSettingKey, type SettingSubject } from '../../domain/settings/setting';
import { groupBy } from '../../runtime/groupBy';
import { getSettingLeftover, listGroupLeftovers } from './leftovers';
import type { SyncEngine } from './SyncEngine';
import type { SyncCounts } from './syncProgress';

/** Counts the members, the devices that are queued for the group, and those that still act in it. */
export function countSavedMembers(sync: SyncEngine, index: ZoneIndex, groupId: string): SyncCounts {
  const group = index.data.groups.get(groupId);
  const members = index.membersByGroup.get(groupId) ?? [];
  return sync.progress.count({
    deviceIds: members.map(({ id }) => getSettingsHolderId(index.data, id)),
    leftovers: group && listGroupLeftovers(group),
    includesQueued: (device) => device.groupId === groupId,
  });
}

/**
 * Counts the lights that have confirmed one part of their program, and those that still hold it
 * although they should not. Lights that are known to be unable to hold it are left out.
 */
export function countSavedLights(
  sync: SyncEngine,
  index: ZoneIndex,
  groupIds: string[],
  planPart: (profile: LightProfile) => LightProgram,
): SyncCounts {
  const deviceIds: string[] = [];
  const subjects: SettingSubject<'scene' | 'schedule'>[] = [];
  for (const { profile, lights } of groupIds.flatMap((id) => listProfileGroups(index, id))) {
    const { scenes, entries } = applyStoredNumbers(index.keypads, planPart(profile));
    subjects.push(...scenes.map((scene) => ({ kind: 'scene', ...scene }) as const));
    subjects.push(...entries.map((entry) => ({ kind: 'schedule', ...entry }) as const));
    const canHoldPart = scenes.length + entries.length > 0;
    const counted = lights.filter(({ node }) => canHoldPart || node.composition === null);
    deviceIds.push(...counted.map(({ id }) => id));
  }
  const keys = new Set(subjects.map(getSettingKey));
  // A scheduler entry shares its scene with others, so only the entry identifies the part.
  const entries = subjects.filter(({ kind }) => kind === 'schedule');
  return sync.progress.count({
    deviceIds,
    leftovers: (entries.length > 0 ? entries : subjects).map(getSettingLeftover),
    includesQueued: ({ groupId, mayBeLight }) =>
      mayBeLight && groupIds.some((id) => id === groupId),
    isRelevantStep: ({ key }) => keys.has(key),
  });
}

interface ProfileGroup {
  profile: LightProfile;
  lights: Device[];
}

const profileGroupCache = new WeakMap<ZoneIndex, Map<string, ProfileGroup[]>>();

/** The group's lights by equal profile. Cached for `index`, since counts update far more often. */
function listProfileGroups(index: ZoneIndex, groupId: string): ProfileGroup[] {
  const cache = profileGroupCache.get(index) ?? new Map<string, ProfileGroup[]>();
  profileGroupCache.set(index, cache);
  const profileGroups = cache.get(groupId) ?? groupByProfile(index, groupId);
  cache.set(groupId, profileGroups);
  return profileGroups;
}

function groupByProfile(index: ZoneIndex, groupId: string): ProfileGroup[] {
  const lightsByKey = groupBy(listGroupLights(index, [groupId]), (light) =>
    getProfileKey(createLightProfile(index, light)),
  );
  return [...lightsByKey.values()].flatMap((lights) =>
    lights.slice(0, 1).map((light) => ({ profile: createLightProfile(index, light), lights })),
  );
}
