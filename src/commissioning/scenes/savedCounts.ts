import {
  createLightProfile,
  listGroupLights,
  memoizeByProfile,
} from '../../domain/planning/lightProfiles';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import { applyStoredNumbers } from '../../domain/programs/keypadScenes';
import type { LightProfile, LightProgram } from '../../domain/programs/lightProgram';
import { getSettingKey } from '../../domain/settings/setting';
import type { SyncEngine } from '../sync/SyncEngine';
import type { SyncCounts } from '../sync/syncProgress';

/** Counts the lights that have confirmed one part of their program. Lights that cannot hold it are left out. */
export function countSavedLights(
  sync: SyncEngine,
  index: ZoneIndex,
  groupIds: string[],
  planPart: (profile: LightProfile) => LightProgram,
): SyncCounts {
  const keys = new Set<string>();
  const canHoldPart = memoizeByProfile((profile) => {
    const { scenes, entries } = applyStoredNumbers(index.keypads, planPart(profile));
    for (const scene of scenes) keys.add(getSettingKey({ kind: 'scene', ...scene }));
    for (const entry of entries) keys.add(getSettingKey({ kind: 'schedule', ...entry }));
    return scenes.length + entries.length > 0;
  });
  const deviceIds = listGroupLights(index, groupIds)
    .filter((light) => canHoldPart(createLightProfile(index, light)))
    .map(({ id }) => id);
  return sync.countDevices(deviceIds, ({ key }) => keys.has(key));
}
