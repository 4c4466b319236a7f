import type { RandomSource } from '../../runtime/random';
import { allocateSceneNumber } from '../addresses/allocation';
import { RuleError } from '../errors';
import { joinDetails } from '../labels';
import { normalizeNameForMatch, parseName } from '../names';
import type { Group, Scene } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { assertNoConflictingTimers } from './conflictingTimers';

export type SceneEntry = Scene['entries'][number];
export type SceneDraft = Pick<Scene, 'name' | 'entries'>;
/** Which scene a draft is for. `id` is undefined before the scene exists. */
type SceneIdentity = Partial<Pick<Scene, 'id' | 'roomId'>>;

export function compareScenesByAge(first: Scene, second: Scene): number {
  return first.createdAt - second.createdAt || first.sceneNumber - second.sceneNumber;
}

/** The room's own scenes, or without `roomId` the zone's. Oldest first. */
export function listScenes(data: ZoneData, roomId?: string): Scene[] {
  return [...data.scenes.values()]
    .filter((scene) => scene.roomId === roomId)
    .sort(compareScenesByAge);
}

/** The name outside the scene's room: "Room 104 · Film". */
export function getFullSceneName(data: ZoneData, { name, roomId }: Scene): string {
  return joinDetails(roomId && data.groups.get(roomId)?.name, name);
}

/** A zone with scenes has exactly one default: the oldest, if the chosen one is deleted. */
export function findDefaultScene(data: ZoneData): Scene | undefined {
  return data.scenes.get(data.zone.defaultSceneId ?? '') ?? listScenes(data)[0];
}

/** The first scene of the zone becomes its default. A room's own scene never does. */
export function createScene(data: ZoneData, scene: Scene): ZoneChange[] {
  const record = { ...scene, ...parseSceneDraft(data, scene, scene) };
  const put: ZoneChange = { type: 'put', collection: 'scenes', record };
  const isDefault = scene.roomId === undefined && findDefaultScene(data) === undefined;
  return isDefault ? [put, updateDefaultScene(scene.id)] : [put];
}

/** Commit the changes before the next call, which would otherwise choose the same number. */
export function createNumberedScene(
  data: ZoneData,
  scene: Omit<Scene, 'sceneNumber'>,
  installationId: string,
  random: RandomSource,
): ZoneChange[] {
  const { sceneNumber, changes } = allocateSceneNumber(data, installationId, random, scene);
  return [...changes, ...createScene(data, { ...scene, sceneNumber })];
}

export function editScene(data: ZoneData, sceneId: string, draft: SceneDraft): ZoneChange[] {
  const existing = getRecord(data, 'scenes', sceneId);
  const fields = parseSceneDraft(data, existing, draft);
  assertNoConflictingTimers(data, { scene: { ...existing, ...fields } });
  return [{ type: 'update', collection: 'scenes', id: sceneId, fields }];
}

/**
 * Names are unique among the zone's scenes, and among each room's. False for the name that the scene
 * has, which a merge may have given another too.
 */
export function isSceneNameTaken(data: ZoneData, scene: SceneIdentity, name: string): boolean {
  const key = normalizeNameForMatch(name);
  const matches = listScenes(data, scene.roomId).filter(
    (other) => normalizeNameForMatch(other.name) === key,
  );
  return matches.length > 0 && matches.every(({ id }) => id !== scene.id);
}

export function setDefaultScene(data: ZoneData, sceneId: string): ZoneChange[] {
  return [updateDefaultScene(getRecord(data, 'scenes', sceneId).id)];
}

function updateDefaultScene(defaultSceneId: string): ZoneChange {
  return { type: 'updateZone', fields: { defaultSceneId } };
}

function canHaveEntry({ roomId }: SceneIdentity, group: Group | undefined): boolean {
  if (group === undefined) return false;
  return roomId === undefined || roomId === (group.roomId ?? group.id);
}

/** Keeps the last entry of each group that exists, and in a room's scene only of the room and its rows. */
function parseSceneDraft(data: ZoneData, scene: SceneIdentity, draft: SceneDraft): SceneDraft {
  const name = parseName(draft.name);
  if (isSceneNameTaken(data, scene, name))
    throw new RuleError({ code: 'duplicateSceneName', name });
  const entriesByGroup = new Map(draft.entries.map((entry) => [entry.groupId, entry]));
  const entries = [...entriesByGroup.values()]
    .filter((entry) => canHaveEntry(scene, data.groups.get(entry.groupId)))
    .map(({ groupId, level, cctK }) => ({
      groupId,
      level: Math.round(level),
      cctK: Math.round(cctK),
    }));
  if (entries.length === 0) throw new RuleError({ code: 'sceneWithoutGroups' });
  return { name, entries };
}
