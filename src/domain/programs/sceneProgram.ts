import type { SceneEntry } from '../edits/sceneEdits';
import type { Scene } from '../records/schemas';
import { findPrimaryGroup, findRow, getRoom } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { EMPTY_PROGRAM, holdsScenes, limitState } from './hiddenScenes';
import type { LightProfile, LightProgram, SceneState } from './lightProgram';

/** A light's scenes are found without a look at those of other rooms. */
export interface SceneIndex {
  data: ZoneData;
  scenesByGroup: ReadonlyMap<string, Scene[]>;
}

export function indexScenesByGroup({ scenes }: ZoneData): Map<string, Scene[]> {
  const scenesByGroup = new Map<string, Scene[]>();
  for (const scene of scenes.values()) {
    for (const { groupId } of scene.entries)
      scenesByGroup.set(groupId, [...(scenesByGroup.get(groupId) ?? []), scene]);
  }
  return scenesByGroup;
}

/** Each scene with an entry for one of the groups, once. */
export function listGroupScenes({ scenesByGroup }: SceneIndex, groupIds: string[]): Scene[] {
  return [...new Set(groupIds.flatMap((id) => scenesByGroup.get(id) ?? []))];
}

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
  const state = { isOn, level: isOn ? entry.level : null, cctK: entry.cctK };
  if (!isOn) return mustIgnoreMotion(data, scene, light) ? { ...state, staysOff: true } : state;
  const sensedLevel = light.isCalibrated ? findSensedLevel(data, scene, light) : undefined;
  return sensedLevel === undefined ? state : { ...state, sensedLevel };
}

/**
 * For a light that is off in `scene`. A scene that lights another part of its room is for an occupied
 * room, whose next motion report would switch an automatic-on light on again.
 */
function mustIgnoreMotion(data: ZoneData, scene: Scene, light: LightProfile): boolean {
  const room = findPrimaryGroup(data, light);
  if (!light.hasMotionInput || room?.turnOnMode !== 'automatic') return false;
  return scene.entries.some(
    ({ groupId, level }) => level > 0 && (data.groups.get(groupId)?.roomId ?? groupId) === room.id,
  );
}

/**
 * The one level that would light the sensor of the light's row as the scene's rows do together. Lights
 * without an entry count at the turn-on level. Undefined unless the row is calibrated.
 */
export function findSensedLevel(
  data: ZoneData,
  scene: Scene,
  light: Pick<LightProfile, 'groupIds'>,
): number | undefined {
  const row = findRow(data, light);
  if (!row?.calibration?.rowShares) return undefined;
  const room = getRoom(data, row);
  const getOutput = (groupIds: string[]): number => {
    const level = findSceneEntry(data, scene, groupIds)?.level ?? room.turnOnLevel;
    return Math.min(level, room.highEndTrim) ** 2;
  };
  const roomOutput = getOutput([room.id]);
  const output = Object.entries(row.calibration.rowShares).reduce(
    (total, [rowId, share]) => total + share * (getOutput([room.id, rowId]) - roomOutput),
    roomOutput,
  );
  return Math.sqrt(Math.max(0, output));
}
