import { groupBy } from '../../runtime/groupBy';
import { isLight, isProgrammable, listButtons } from '../devices/capabilities';
import { listSwitchBindings } from '../edits/bindingEdits';
import { listScenes } from '../edits/sceneEdits';
import { getPreferredTurnOnMode } from '../edits/turnOnMode';
import { normalizeNameForMatch } from '../names';
import {
  describedRowSchema,
  type DescribedScene,
  type Device,
  type Group,
  type KeypadLayout,
  type RoomDescription,
  type RoomProfile,
  type Scene,
  sensorSettingsSchema,
} from '../records/schemas';
import { getRecord, listRooms, listRows } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { listDifferingParts, omitDanglingItems, type PartKey } from './parts';

/** A room beside a description that it is meant to have. */
export interface RoomComparison {
  items: RoomItems;
  actual: RoomDescription;
  /** As much of the description as the room's rows, scenes and keypads allow. */
  expected: RoomDescription;
  differences: PartKey[];
}

/** The records of a room, by the IDs of the items that describe them. */
export interface RoomItems {
  rows: Map<string, Group>;
  scenes: Map<string, Scene>;
  keypads: Map<string, Device>;
}

/** Undefined also for a room whose profile has been deleted. */
export function findRoomProfile(data: ZoneData, room: Group): RoomProfile | undefined {
  return room.profileId === undefined ? undefined : data.profiles.get(room.profileId);
}

export function listProfileRooms(data: ZoneData, profileId: string): Group[] {
  return listRooms(data).filter((room) => room.profileId === profileId);
}

export function isKeypad(device: Device): boolean {
  return !isLight(device) && listButtons(device).length > 0;
}

/** Rows and scenes take the IDs of their items in `reference`, and else keep their own. */
export function indexRoomItems(
  data: ZoneData,
  roomId: string,
  reference?: RoomDescription,
): RoomItems {
  return {
    rows: indexByItemId(listRows(data, roomId), reference?.rows ?? []),
    scenes: indexByItemId(listScenes(data, roomId), reference?.scenes ?? []),
    keypads: indexKeypads(data, roomId),
  };
}

/** A record is the item that it was made from or that was made from it, and else the one of its name. */
function indexByItemId<Item extends Group | Scene>(
  records: Item[],
  items: { id: string; name: string }[],
): Map<string, Item> {
  const itemIds = new Map<Item, string>();
  const matchers = [
    (record: Item, { id }: { id: string }) => record.profileItemId === id || record.id === id,
    (record: Item, { name }: { name: string }) =>
      normalizeNameForMatch(record.name) === normalizeNameForMatch(name),
  ];
  for (const isMatch of matchers) {
    for (const item of items) {
      if ([...itemIds.values()].includes(item.id)) continue;
      const record = records.find((each) => !itemIds.has(each) && isMatch(each, item));
      if (record) itemIds.set(record, item.id);
    }
  }
  return new Map(records.map((record) => [itemIds.get(record) ?? record.id, record]));
}

/** A layout fits keypads of one kind and button count. A room's second such keypad has its own. */
function indexKeypads(data: ZoneData, roomId: string): Map<string, Device> {
  const keypads = [...data.devices.values()]
    .filter((device) => device.groupIds.includes(roomId) && isKeypad(device))
    .sort((first, second) => first.createdAt - second.createdAt);
  const getModel = (device: Device): string =>
    getKeypadModel(isProgrammable(device), listButtons(device).length);
  return new Map(
    [...groupBy(keypads, getModel)].flatMap(([model, devices]) =>
      devices.map((device, index) => [`${model}-${index}`, device] as const),
    ),
  );
}

export function isProgrammableLayout({ id }: KeypadLayout): boolean {
  return id.startsWith('programmable');
}

/** The ID for the first programmable keypad with `buttonCount` buttons that has none of `layouts`. */
export function getProgrammableLayoutId(layouts: KeypadLayout[], buttonCount: number): string {
  for (let index = 0; ; index++) {
    const id = `${getKeypadModel(true, buttonCount)}-${index}`;
    if (layouts.every((layout) => layout.id !== id)) return id;
  }
}

function getKeypadModel(canProgram: boolean, buttonCount: number): string {
  return `${canProgram ? 'programmable' : 'fixed'}-${buttonCount}`;
}

export function describeRoom(
  data: ZoneData,
  roomId: string,
  items = indexRoomItems(data, roomId),
): RoomDescription {
  const room = getRecord(data, 'groups', roomId);
  const curve = data.circadian.get(roomId);
  const itemIds = new Map(
    [...items.rows, ...items.scenes].map(([itemId, record]) => [record.id, itemId]),
  );
  return omitDanglingItems({
    ...sensorSettingsSchema.parse(room),
    turnOnMode: getPreferredTurnOnMode(room),
    ...(room.turnOnRule === 'byRoomType' && { turnOnRule: room.turnOnRule }),
    roomType: room.roomType,
    ...(curve?.enabled && { curve: curve.points }),
    rows: [...items.rows].map(([id, row]) => describedRowSchema.parse({ ...row, id })),
    scenes: [...items.scenes].map(([id, scene]) => ({
      id,
      name: scene.name,
      entries: describeEntries(scene, itemIds),
    })),
    keypads: [...items.keypads].map(([id, keypad]) => ({
      id,
      buttonCount: listButtons(keypad).length,
      buttons: describeButtons(data, roomId, keypad, itemIds),
    })),
  });
}

/** The room's entry is first. The order of the others must not depend on the room. */
export function sortEntries(entries: DescribedScene['entries']): DescribedScene['entries'] {
  return [...entries].sort((first, second) =>
    (first.rowId ?? '') < (second.rowId ?? '') ? -1 : 1,
  );
}

function describeEntries(scene: Scene, itemIds: Map<string, string>): DescribedScene['entries'] {
  const entries = scene.entries.flatMap(({ groupId, level, cctK }): DescribedScene['entries'] => {
    if (groupId === scene.roomId) return [{ level, cctK }];
    const rowId = itemIds.get(groupId);
    return rowId === undefined ? [] : [{ rowId, level, cctK }];
  });
  return sortEntries(entries);
}

/** Empty for a keypad that has only its default bindings. Leaves out targets outside the room. */
function describeButtons(
  data: ZoneData,
  roomId: string,
  keypad: Device,
  itemIds: Map<string, string>,
): KeypadLayout['buttons'] {
  const bindings = listSwitchBindings(data, keypad).filter(
    ({ targetId }) => targetId === roomId || itemIds.has(targetId),
  );
  if (bindings.every(({ isDefault }) => isDefault)) return [];
  return bindings.map(({ button, action, targetId, fixedRecall, isDefault }) => ({
    button,
    action,
    ...(targetId !== roomId && { itemId: itemIds.get(targetId) }),
    ...(fixedRecall && { sceneNumber: fixedRecall.sceneNumber }),
    ...(isDefault && { isDefault }),
  }));
}

/** `reference` gives the IDs of the room's items. */
export function compareRoom(
  data: ZoneData,
  roomId: string,
  description: RoomDescription,
  reference = description,
): RoomComparison {
  const items = indexRoomItems(data, roomId, reference);
  const actual = describeRoom(data, roomId, items);
  const keypads = description.keypads.filter(({ id }) => items.keypads.has(id));
  // A room of formats 1 to 4 has no `powerUp`, and its profile must not take another room's away.
  const { powerUp = actual.powerUp } = description;
  const expected = omitDanglingItems(
    omitDanglingItems({ ...description, powerUp, keypads }),
    actual,
  );
  const differences = listDifferingParts(adoptDefaultButtons(expected, actual), actual);
  return { items, actual, expected, differences };
}

/** What remains of a default button depends on the room's lights and sensors, and is no difference. */
function adoptDefaultButtons(expected: RoomDescription, actual: RoomDescription): RoomDescription {
  const keypads = expected.keypads.map((layout) => {
    const actualButtons = actual.keypads.find(({ id }) => id === layout.id)?.buttons ?? [];
    const buttons = layout.buttons.flatMap((each) =>
      each.isDefault
        ? actualButtons.filter(({ button, isDefault }) => button === each.button && isDefault)
        : each,
    );
    return { ...layout, buttons };
  });
  return omitDanglingItems({ ...expected, keypads });
}

/** Names the items of both descriptions, so that an item that only `older` has keeps its ID. */
export function uniteItems(newer: RoomDescription, older: RoomDescription): RoomDescription {
  const unite = <Item extends { id: string }>(first: Item[], second: Item[]): Item[] => [
    ...first,
    ...second.filter(({ id }) => first.every((item) => item.id !== id)),
  ];
  return {
    ...newer,
    rows: unite(newer.rows, older.rows),
    scenes: unite(newer.scenes, older.scenes),
  };
}
