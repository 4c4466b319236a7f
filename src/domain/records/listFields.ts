import type { ListField } from './collections';
import {
  createStamp,
  getEditId,
  getFieldStamp,
  getList,
  isSameValue,
  ORIGIN_STAMP,
  type Stamp,
  type Stamped,
  type Stamps,
} from './stamps';

// A list field merges item by item, so that two phones can edit one list. An item has one stamp for
// its addition or removal, and one for each addition's last edit. A list is always in order of
// addition, which lets every phone restore the same order. A move sets the list's cutoff stamp: a merge
// drops the items that were added before it.

/** The keys in `Stamps.fields` to write when the list `field` changes from `before` to `after`. */
export function listItemStampKeys(
  field: string,
  list: ListField,
  before: Stamped<object>,
  after: object,
): string[] {
  const beforeItems = indexItems(before.record, field, list);
  const afterItems = indexItems(after, field, list);
  const beforeKeys = [...beforeItems.keys()];
  const stampKeys = beforeKeys.filter((key) => !afterItems.has(key));

  // From the first item that is new or out of its old order, every item counts as added.
  let previousIndex = -1;
  let isInOrder = true;
  for (const [key, item] of afterItems) {
    const index = beforeKeys.indexOf(key);
    isInOrder &&= index > previousIndex;
    previousIndex = index;
    if (!isInOrder) stampKeys.push(key);
    else if (!isSameValue(item, beforeItems.get(key))) stampKeys.push(getEditKey(before, key));
  }
  return stampKeys;
}

/** The stamp to add to `after` if its edit is a move: that of the oldest item that remains. */
export function createCutoffStamp(
  field: string,
  list: ListField,
  before: object,
  after: Stamped<object>,
): Stamps['fields'] {
  const [previousFirstKey] = indexItems(before, field, list).keys();
  const keys = [...indexItems(after.record, field, list).keys()];
  const hasRemovedItem = listStampKeys(after, field).some((key) => !keys.includes(key));
  const [cutoff] = keys.map((key) => getFieldStamp(after.stamps, key)).sort();
  const isMove = keys[0] !== previousFirstKey && list.canMove?.(after.record, hasRemovedItem);
  return isMove && cutoff ? { [getCutoffKey(field)]: cutoff } : {};
}

/** Stamps that order the items of a predefined record by `itemIds`, and before every edit. */
export function createPredefinedStamps(
  field: string,
  itemIds: (string | undefined)[],
): Stamps['fields'] {
  return Object.fromEntries(
    itemIds.flatMap((itemId, index) =>
      itemId === undefined ? [] : [[getItemKey(field, itemId), createStamp(ORIGIN_STAMP, index)]],
    ),
  );
}

/** The later addition or removal of an item wins. Within one addition, the later edit does. */
export function mergeLists(
  field: string,
  list: ListField,
  local: Stamped<object>,
  remote: Stamped<object>,
): unknown[] {
  // Items of one edit take their order from the longer list, in case the other lacks one.
  const getOrder = (items: Map<string, unknown>): string => [...items.keys()].join();
  const sides = [local, remote]
    .map((stamped) => ({ stamped, items: indexItems(stamped.record, field, list) }))
    .sort(
      (first, second) =>
        second.items.size - first.items.size ||
        (getOrder(first.items) < getOrder(second.items) ? -1 : 1),
    );

  const winners = new Map<string, { item: unknown; order: string; version: string }>();
  for (const { stamped, items } of sides) {
    for (const [key, item] of items) {
      const added = getFieldStamp(stamped.stamps, key);
      const isSuperseded = [local, remote].some(({ stamps }) =>
        [key, getCutoffKey(field)].some((stampKey) => getFieldStamp(stamps, stampKey) > added),
      );
      if (isSuperseded) continue;
      // Equal stamps with different values come from an edited file. Any fixed order converges.
      const edited = getFieldStamp(stamped.stamps, getEditKey(stamped, key));
      const version = `${edited} ${JSON.stringify(item)}`;
      const order = isPredefinedStamp(added) ? `${added} ${key}` : added;
      if (version > (winners.get(key)?.version ?? '')) winners.set(key, { item, order, version });
    }
  }
  return [...winners.values()]
    .sort(
      (first, second) => Number(first.order > second.order) - Number(first.order < second.order),
    )
    .map(({ item }) => item);
}

/** The last addition, edit or removal of the item that refers to `itemId`. */
export function getItemStamp(stamped: Stamped<object>, field: string, itemId: string): Stamp {
  const key = getItemKey(field, itemId);
  return stamped.stamps.fields[getEditKey(stamped, key)] ?? getFieldStamp(stamped.stamps, key);
}

/** The record's creation, and every later addition, edit and removal of an item. */
export function listItemStamps(stamped: Stamped<object>, field: string): Stamp[] {
  const { stamps } = stamped;
  const itemStamps = listStampKeys(stamped, field).map((key) => getFieldStamp(stamps, key));
  return [stamps.created, ...itemStamps];
}

function listStampKeys({ stamps }: Stamped<object>, field: string): string[] {
  return Object.keys(stamps.fields).filter((key) => key.startsWith(`${field}/`));
}

/** Keyed by the stamp key of each item's addition. */
function indexItems(record: object, field: string, { getId }: ListField): Map<string, unknown> {
  return new Map(getList(record, field).map((item) => [getItemKey(field, getId(item)), item]));
}

function getItemKey(field: string, itemId: string): string {
  return `${field}/${itemId}`;
}

function getCutoffKey(field: string): string {
  return `${field}Cutoff`;
}

/** Two phones can give one such stamp to different items. */
function isPredefinedStamp(stamp: Stamp): boolean {
  return stamp !== ORIGIN_STAMP && getEditId(stamp) === ORIGIN_STAMP;
}

function getEditKey({ stamps }: Stamped<object>, itemKey: string): string {
  return `${itemKey}/${getFieldStamp(stamps, itemKey)}`;
}
