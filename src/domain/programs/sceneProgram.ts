import type { SceneEntry } from '../edits/sceneEdits';
import type { Scene } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import { EMPTY_PROGRAM, holdsScenes, limitState } from './hiddenScenes';
import type { LightProfile, LightProgram, SceneState } from './lightProgram';

export function planScene(data: ZoneData, scene: Scene, light: LightProfile): LightProgram {
  const state = findSceneState(data, scene, light);
  if (!state || !holdsScenes(light)) return EMPTY_PROGRAM;
  const { sceneNumber } = scene;
  return { scenes: [{ ...limitState(state, light), sceneNumber, source: 'scenes' }], entries: [] };
}

/** A light in several groups of a scene takes the entry of its row, else of the first of them. */
export function findSceneEntry(
  data: ZoneData,
  scene: Scene,
  groupIds: string[],
): SceneEntry | undefined {
  const entries = groupIds.flatMap((id) => scene.entries.filter(({ groupId }) => groupId === id));
  return entries.find(({ groupId }) => data.groups.get(groupId)?.roomId) ?? entries[0];
}

export function findSceneState(
  data: ZoneData,
  scene: Scene,
  light: LightProfile,
): SceneState | undefined {
  const entry = findSceneEntry(data, scene, light.groupIds);
  if (!entry) return undefined;
  const isOn = entry.level > 0;
  return { isOn, level: isOn ? entry.level : null, cctK: entry.cctK };
}
