import { RuleError } from '../errors';
import { normalizeNameForMatch, parseName } from '../names';
import { deleteRecord } from '../records/references';
import type { Scene } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { assertNoConflictingTimers } from './conflictingTimers';

export type SceneEntry = Scene['entries'][number];
export type SceneDraft = Pick<Scene, 'name' | 'entries'>;

/** Oldest first. */
export function listScenes(data: ZoneData): Scene[] {
  return [...data.scenes.values()].sort(
    (first, second) => first.createdAt - second.createdAt || first.sceneNumber - second.sceneNumber,
  );
}

/** A zone with scenes has exactly one default: the oldest, if a merge deleted the chosen one. */
export function findDefaultScene(data: ZoneData): Scene | undefined {
  return data.scenes.get(data.zone.defaultSceneId ?? '') ?? listScenes(data)[0];
}

export function createScene(data: ZoneData, scene: Scene): ZoneChange[] {
  const record = { ...scene, ...parseSceneDraft(data, scene.id, scene) };
  const put: ZoneChange = { type: 'put', collection: 'scenes', record };
  return data.scenes.size === 0 ? [put, updateDefaultScene(scene.id)] : [put];
}

export function editScene(data: ZoneData, sceneId: string, draft: SceneDraft): ZoneChange[] {
  const existing = getRecord(data, 'scenes', sceneId);
  const fields = parseSceneDraft(data, sceneId, draft);
  assertNoConflictingTimers(data, { scene: { ...existing, ...fields } });
  return [{ type: 'update', collection: 'scenes', id: sceneId, fields }];
}

/** False for the name that the scene `sceneId` has, which a merge may have given another too. */
export function isSceneNameTaken(
  data: ZoneData,
  sceneId: string | undefined,
  name: string,
): boolean {
  const key = normalizeNameForMatch(name);
  const matches = [...data.scenes.values()].filter(
    (scene) => normalizeNameForMatch(scene.name) === key,
  );
  return matches.length > 0 && matches.every(({ id }) => id !== sceneId);
}

export function setDefaultScene(data: ZoneData, sceneId: string): ZoneChange[] {
  return [updateDefaultScene(getRecord(data, 'scenes', sceneId).id)];
}

/** Deletes the scene with its timers and bindings. The oldest remaining scene inherits the default. */
export function deleteScene(data: ZoneData, sceneId: string): ZoneChange[] {
  const changes = deleteRecord(data, 'scenes', sceneId);
  if (findDefaultScene(data)?.id !== sceneId) return changes;
  const successor = listScenes(data).find((scene) => scene.id !== sceneId);
  return [...changes, updateDefaultScene(successor?.id ?? null)];
}

function updateDefaultScene(defaultSceneId: string | null): ZoneChange {
  return { type: 'updateZone', fields: { defaultSceneId } };
}

/** Keeps the last entry of each group that exists. */
function parseSceneDraft(data: ZoneData, sceneId: string, draft: SceneDraft): SceneDraft {
  const name = parseName(draft.name);
  if (isSceneNameTaken(data, sceneId, name))
    throw new RuleError({ code: 'duplicateSceneName', name });
  const entriesByGroup = new Map(draft.entries.map((entry) => [entry.groupId, entry]));
  const entries = [...entriesByGroup.values()]
    .filter((entry) => data.groups.has(entry.groupId))
    .map(({ groupId, level, cctK }) => ({
      groupId,
      level: Math.round(level),
      cctK: Math.round(cctK),
    }));
  if (entries.length === 0) throw new RuleError({ code: 'sceneWithoutGroups' });
  return { name, entries };
}
