// A part is the unit in which a room follows its profile or differs from it: one setting, the curve,
// one row, one scene or one keypad's layout.
import { compareStructural } from 'mobx';

import { deriveId } from '../edits/derivedRecords';
import { findByName } from '../names';
import { type RoomDescription, sensorSettingsSchema } from '../records/schemas';
import type { SettingKey } from '../settingTexts';

const SETTING_KEYS = ['roomType', ...sensorSettingsSchema.keyof().options] as const;
const ITEM_LISTS = ['rows', 'scenes', 'keypads'] as const;

type ItemList = (typeof ITEM_LISTS)[number];
export type PartKey = SettingKey | 'curve' | `${ItemList}/${string}`;

export function isSettingKey(key: PartKey): key is SettingKey {
  return key !== 'curve' && parseItemKey(key) === null;
}

/** Null for a part that is no item of a list. */
export function parseItemKey(key: PartKey): { list: ItemList; id: string } | null {
  const list = ITEM_LISTS.find((each) => key.startsWith(`${each}/`));
  return list ? { list, id: key.slice(list.length + 1) } : null;
}

/** The keys of the parts that any of `descriptions` has. A part follows those that it can refer to. */
function listPartKeys(...descriptions: RoomDescription[]): PartKey[] {
  const itemKeys = ITEM_LISTS.flatMap((list) =>
    descriptions.flatMap((each) => each[list].map(({ id }): PartKey => `${list}/${id}`)),
  );
  return [...SETTING_KEYS, 'curve', ...new Set(itemKeys)];
}

/** Undefined for a part that `description` lacks. */
export function findPart(description: RoomDescription, key: PartKey): unknown {
  const item = parseItemKey(key);
  if (item) return description[item.list].find(({ id }) => id === item.id);
  if (key === 'turnOnMode') return description.turnOnRule ?? description.turnOnMode;
  return description[key as SettingKey | 'curve'];
}

export function hasSamePart(
  first: RoomDescription,
  second: RoomDescription,
  key: PartKey,
): boolean {
  const [firstPart, secondPart] = [first, second].map((each) => toJson(findPart(each, key)));
  return compareStructural(firstPart, secondPart);
}

/** As it is stored: without the fields that are set to undefined. */
function toJson(part: unknown): unknown {
  return part && typeof part === 'object' ? JSON.parse(JSON.stringify(part)) : part;
}

export function listDifferingParts(first: RoomDescription, second: RoomDescription): PartKey[] {
  return listPartKeys(first, second).filter((key) => !hasSamePart(first, second, key));
}

/** Returns `target` with the parts `keys` as `source` has them. */
export function copyParts<Target extends RoomDescription>(
  target: Target,
  source: RoomDescription,
  keys: PartKey[],
): Target {
  return keys.reduce((result, key): Target => {
    const item = parseItemKey(key);
    if (item)
      return { ...result, [item.list]: copyItem(result[item.list], source[item.list], item.id) };
    const rule = key === 'turnOnMode' && { turnOnRule: source.turnOnRule };
    return { ...result, ...rule, [key]: source[key as SettingKey | 'curve'] };
  }, target);
}

function copyItem(
  target: { id: string }[],
  source: { id: string }[],
  id: string,
): { id: string }[] {
  const copy = source.filter((item) => item.id === id);
  if (target.every((item) => item.id !== id)) return [...target, ...copy];
  return target.flatMap((item) => (item.id === id ? copy : item));
}

/**
 * Leaves out the entries and buttons that refer to a row or scene that `holder` lacks, and then a scene
 * or a layout that has none left.
 */
export function omitDanglingItems<Description extends RoomDescription>(
  description: Description,
  holder: Pick<RoomDescription, 'rows' | 'scenes'> = description,
): Description {
  const itemIds = new Set([...holder.rows, ...holder.scenes].map(({ id }) => id));
  const isHeld = (id: string | undefined): boolean => id === undefined || itemIds.has(id);
  return {
    ...description,
    scenes: description.scenes
      .map((scene) => ({ ...scene, entries: scene.entries.filter(({ rowId }) => isHeld(rowId)) }))
      .filter(({ entries }) => entries.length > 0),
    keypads: description.keypads
      .map((each) => ({ ...each, buttons: each.buttons.filter(({ itemId }) => isHeld(itemId)) }))
      .filter(({ buttons }) => buttons.length > 0),
  };
}

/** Gives each row and scene the ID of the one of its name in `reference`, if there is one. */
export function adoptItemIds(
  description: RoomDescription,
  reference: RoomDescription,
): RoomDescription {
  const newIds = new Map<string | undefined, string>();
  for (const list of ['rows', 'scenes'] as const) {
    const items: { id: string; name: string }[] = description[list];
    const matches = items.map(({ name }) =>
      findByName<(typeof items)[number]>(reference[list], name),
    );
    items.forEach(({ id, name }, index) => {
      // After a renaming, an item's ID can be that of another item's match.
      const isTaken = matches.some((match) => match?.id === id);
      newIds.set(id, matches[index]?.id ?? (isTaken ? deriveId([id, name], new Map()) : id));
    });
  }
  const adoptId = <Item extends { id: string }>(item: Item): Item => ({
    ...item,
    id: newIds.get(item.id),
  });
  return {
    ...description,
    rows: description.rows.map(adoptId),
    scenes: description.scenes.map(adoptId).map((scene) => ({
      ...scene,
      entries: scene.entries.map((entry) => ({ ...entry, rowId: newIds.get(entry.rowId) })),
    })),
    keypads: description.keypads.map((layout) => ({
      ...layout,
      buttons: layout.buttons.map((button) => ({ ...button, itemId: newIds.get(button.itemId) })),
    })),
  };
}
