// What an edit of a profile does to one room, also beyond the room's description.
import { listSwitchBindings } from '../edits/bindingEdits';
import { listScenes } from '../edits/sceneEdits';
import { getTargetUsage } from '../edits/targetUsage';
import type { Group, RoomDescription, Scene, SwitchBinding } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { compareRoom, type RoomItems, uniteItems } from './describeRoom';
import { findTargetRoomId } from './keypadLayouts';
import { findPart, listDifferingParts, parseItemKey, type PartKey } from './parts';

/** What is lost with a row or a scene, besides what the room's other parts show. */
export interface Deletion {
  key: PartKey;
  hasCalibration: boolean;
  timerCount: number;
  /** Of switches outside the room. */
  buttonCount: number;
  /** The zone's scenes in which the row has a level. */
  sceneNames: string[];
}

export interface RoomPreview {
  roomId: string;
  before: RoomDescription;
  after: RoomDescription;
  changedKeys: PartKey[];
  /** The parts that the edit is about, and in which the room goes on differing from the profile. */
  keptKeys: PartKey[];
  deletions: Deletion[];
  /** The bindings to targets outside the room whose buttons a layout takes. */
  replacedBindings: SwitchBinding[];
}

interface PreviewRequest {
  roomId: string;
  profileId: string;
  isEdited(key: PartKey): boolean;
}

export function previewRoom(
  dataBefore: ZoneData,
  dataAfter: ZoneData,
  { roomId, profileId, isEdited }: PreviewRequest,
): RoomPreview {
  const previous = getRecord(dataBefore, 'profiles', profileId);
  const profile = getRecord(dataAfter, 'profiles', profileId);
  const reference = uniteItems(profile, previous);
  const { actual: before, items } = compareRoom(dataBefore, roomId, previous, reference);
  const { actual: after, differences } = compareRoom(dataAfter, roomId, profile, reference);
  const changedKeys = listDifferingParts(before, after);
  // One rule gives another mode to another room type, or with other buttons.
  if (before.turnOnMode !== after.turnOnMode && !changedKeys.includes('turnOnMode'))
    changedKeys.unshift('turnOnMode');

  const deletions = changedKeys.flatMap((key) => {
    const record = findPart(after, key) === undefined && findItemRecord(items, key);
    return record ? describeDeletion(dataBefore, key, record) : [];
  });
  const replacedBindings = [...items.keypads.values()]
    .flatMap((keypad) => listSwitchBindings(dataBefore, keypad))
    .filter((binding) => findTargetRoomId(dataBefore, binding) !== roomId)
    .filter(({ id, targetId }) => dataAfter.bindings.get(id)?.targetId !== targetId);
  const keptKeys = differences.filter((key) => isEdited(key) && !changedKeys.includes(key));
  return { roomId, before, after, changedKeys, keptKeys, deletions, replacedBindings };
}

function findItemRecord(items: RoomItems, key: PartKey): Group | Scene | undefined {
  const item = parseItemKey(key);
  return item && item.list !== 'keypads' ? items[item.list].get(item.id) : undefined;
}

function describeDeletion(
  data: ZoneData,
  key: PartKey,
  { id, roomId = '' }: Group | Scene,
): Deletion {
  const { timers, bindings } = getTargetUsage(data, id);
  const isOutsideRoom = ({ switchDeviceId }: SwitchBinding): boolean =>
    !data.devices.get(switchDeviceId)?.groupIds.includes(roomId);
  return {
    key,
    hasCalibration: Boolean(data.groups.get(id)?.calibration),
    timerCount: timers.length,
    buttonCount: bindings.filter(isOutsideRoom).length,
    sceneNames: listScenes(data)
      .filter(({ entries }) => entries.some(({ groupId }) => groupId === id))
      .map(({ name }) => name),
  };
}
