// The scenes, timers and curves that act on a room, and the edits that fixes make to them.
import { canRecall } from '../devices/lightCapabilities';
import type { SceneEntry } from '../edits/sceneEdits';
import { createLightProfile } from '../planning/lightProfiles';
import type { CircadianProfile, Scene, SwitchBinding, Timer } from '../records/schemas';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import type { Room } from './findings';

/** Whether a scene, an on timer or a curve is set up in any of the lights. */
export function followsPrograms({ index, lights }: Room): boolean {
  return lights.some((light) => canRecall(createLightProfile(index, light)));
}

export function listEnabledTimers(data: ZoneData): Timer[] {
  return [...data.timers.values()].filter((timer) => timer.enabled);
}

export function listEnabledCurves(data: ZoneData, room: Room): CircadianProfile[] {
  return [...room.targetIds]
    .flatMap((id) => data.circadian.get(id) ?? [])
    .filter((profile) => profile.enabled);
}

export function listTargetScenes(data: ZoneData, triggers: (Timer | SwitchBinding)[]): Scene[] {
  const targetIds = new Set(
    triggers.map((trigger) => ('targetId' in trigger ? trigger.targetId : trigger.sceneId)),
  );
  return [...data.scenes.values()].filter((scene) => targetIds.has(scene.id));
}

export function updateSceneEntries(scene: Scene, entries: SceneEntry[]): ZoneChange {
  return { type: 'update', collection: 'scenes', id: scene.id, fields: { entries } };
}

export function updateCurve(
  profile: CircadianProfile,
  fields: Partial<CircadianProfile>,
): ZoneChange {
  return { type: 'update', collection: 'circadian', id: profile.id, fields };
}
