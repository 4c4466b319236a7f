import type { SceneEntry } from '../edits/sceneEdits';
import type { Scene } from '../records/schemas';
import { EMPTY_PROGRAM, holdsScenes, limitState } from './hiddenScenes';
import type { LightProfile, LightProgram, SceneState } from './lightProgram';

export function planScene(scene: Scene, light: LightProfile): LightProgram {
  const state = findSceneState(scene, light);
  if (!state || !holdsScenes(light)) return EMPTY_PROGRAM;
  const { sceneNumber } = scene;
  return { scenes: [{ ...limitState(state, light), sceneNumber, source: 'scenes' }], entries: [] };
}

/** A light in several groups of a scene takes the entry of the first of them. */
export function findSceneEntry(scene: Scene, groupIds: string[]): SceneEntry | undefined {
  return groupIds.flatMap((id) => scene.entries.filter(({ groupId }) => groupId === id))[0];
}

export function findSceneState(scene: Scene, light: LightProfile): SceneState | undefined {
  const entry = findSceneEntry(scene, light.groupIds);
  if (!entry) return undefined;
  const isOn = entry.level > 0;
  return { isOn, level: isOn ? entry.level : null, cctK: entry.cctK };
}
