import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { RandomSource } from '../../runtime/random';
import { listButtons } from '../devices/capabilities';
import {
  createDefaultBindings,
  deleteBindings,
  hasFixedScenes,
  listButtonActions,
  listSwitchBindings,
  putBinding,
} from '../edits/bindingEdits';
import { DraftEdit } from '../edits/DraftEdit';
import { bindKeypadScene } from '../edits/keypadEdits';
import type { Device, KeypadLayout, SwitchBinding } from '../records/schemas';
import { findPrimaryGroup, getRecord } from '../records/selectors';
import {
  type ChangeFilter,
  includesChange,
  type ZoneChange,
  type ZoneData,
} from '../records/zoneData';
import { compareRoom, findRoomProfile, isKeypad, type RoomItems } from './describeRoom';

const JOIN_INPUTS: ChangeFilter = { nodes: ['composition'], devices: 'all' };

interface KeypadRequest {
  roomId: string;
  items: RoomItems;
  keypad: Device;
  /** Without one, the keypad gets the default bindings. */
  layout: KeypadLayout | undefined;
}

/**
 * Replaces the keypad's bindings to its room, and to that room's rows and scenes. Its other bindings stay,
 * unless `layout` assigns their buttons. Leaves out an action that its button lacks.
 */
export function layOutKeypad(
  edit: DraftEdit,
  { roomId, items, keypad, layout }: KeypadRequest,
  { installationId, random }: { installationId: string; random: RandomSource },
): void {
  const bindings = listSwitchBindings(edit.data, keypad);
  const previous = bindings.filter((each) => findTargetRoomId(edit.data, each) === roomId);
  const firstIndex = edit.changes.length;
  if (!layout) {
    const keptIds = bindings.filter((each) => !previous.includes(each)).map(({ id }) => id);
    const defaults = createDefaultBindings(keypad, getRecord(edit.data, 'groups', roomId));
    edit.add(defaults.filter((each) => each.type === 'put' && !keptIds.includes(each.record.id)));
  }

  for (const { button: number, action, itemId = '', sceneNumber, isDefault } of layout?.buttons ??
    []) {
    const button = listButtons(keypad)[number - 1];
    const sceneId = items.scenes.get(itemId)?.id;
    const source = { switchDeviceId: keypad.id, button: number };
    if (!button) continue;
    if (sceneNumber !== undefined && sceneId !== undefined && hasFixedScenes(keypad, button)) {
      const draft = { ...source, sceneNumber, sceneId };
      edit.add(bindKeypadScene(edit.data, draft, installationId, random));
    } else if (listButtonActions(keypad, button).includes(action)) {
      const targetId = sceneId ?? items.rows.get(itemId)?.id ?? roomId;
      const targetType = sceneId === undefined ? 'group' : 'scene';
      if ((action === 'recall') === (targetType === 'scene')) {
        edit.add([putBinding({ ...source, action, targetType, targetId, isDefault })]);
      }
    }
  }
  const writtenIds = edit.changes
    .slice(firstIndex)
    .flatMap((change) => (change.type === 'put' ? change.record.id : []));
  edit.add(deleteBindings(previous.filter(({ id }) => !writtenIds.includes(id))));
}

/** The room that the binding's target is, or is a row or an own scene of. */
export function findTargetRoomId(data: ZoneData, { targetId }: SwitchBinding): string | undefined {
  const group = data.groups.get(targetId);
  return group ? (group.roomId ?? group.id) : data.scenes.get(targetId)?.roomId;
}

export function canJoinKeypad(data: ZoneData, changes: ZoneChange[]): boolean {
  return data.profiles.size > 0 && includesChange(changes, JOIN_INPUTS);
}

/** Gives a keypad that joins a room between `before` and `after` the layout of the room's profile. */
export function layOutJoinedKeypads(
  before: ZoneData,
  after: ZoneData,
  installationId: string,
): ZoneChange[] {
  const edit = new DraftEdit(after);
  for (const keypad of after.devices.values()) {
    const room = findPrimaryGroup(after, keypad);
    const profile = room && findRoomProfile(after, room);
    if (!room || !profile || !hasJoined(before, after, keypad, room.id)) continue;
    const { expected, items } = compareRoom(edit.data, room.id, profile);
    const layout = expected.keypads.find(({ id }) => items.keypads.get(id) === keypad);
    const context = { installationId, random: createRandomSource(keypad.id) };
    if (!layout) continue;
    edit.add(deleteBindings(listFormerBindings(edit.data, keypad, room.id)));
    layOutKeypad(edit, { roomId: room.id, items, keypad, layout }, context);
  }
  return edit.changes;
}

/** What a moved keypad brings along: its bindings to the rows and scenes of another room than `roomId`. */
function listFormerBindings(data: ZoneData, keypad: Device, roomId: string): SwitchBinding[] {
  return listSwitchBindings(data, keypad).filter(({ targetId }) => {
    const target = data.groups.get(targetId) ?? data.scenes.get(targetId);
    return target?.roomId !== undefined && target.roomId !== roomId;
  });
}

/** A new keypad joins when its buttons have been read. A replacement keeps the bindings that it took over. */
function hasJoined(before: ZoneData, after: ZoneData, device: Device, roomId: string): boolean {
  if (!isKeypad(device)) return false;
  const previous = before.devices.get(device.id);
  if (previous && isKeypad(previous)) return !previous.groupIds.includes(roomId);
  return listSwitchBindings(after, device).every(({ isDefault }) => isDefault);
}

/** Keeps an edit a pure function. `deviceId` is random, and so is the address block that it leads to. */
function createRandomSource(deviceId: string): RandomSource {
  return { getBytes: (byteCount) => sha256(utf8ToBytes(deviceId)).subarray(0, byteCount) };
}
