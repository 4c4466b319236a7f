import type { ListField } from './collections';
import { getFieldStamp, getList, isSameValue, type Stamp, type Stamped } from './stamps';

// A list field merges item by item, so that two phones can edit one list. An item has one stamp for
// its addition or removal, and one for each addition's last edit. A list is always in order of
// addition, which lets every phone restore the same order.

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

  const winners = new Map<string, { item: unknown; added: Stamp; version: string }>();
  for (const { stamped, items } of sides) {
    for (const [key, item] of items) {
      const added = getFieldStamp(stamped.stamps, key);
      if (sides.some((side) => getFieldStamp(side.stamped.stamps, key) > added)) continue;
      // Equal stamps with different values come from an edited file. Any fixed order converges.
      const edited = getFieldStamp(stamped.stamps, getEditKey(stamped, key));
      const version = `${edited} ${JSON.stringify(item)}`;
      if (version > (winners.get(key)?.version ?? '')) winners.set(key, { item, added, version });
    }
  }
  return [...winners.values()]
    .sort(
      (first, second) => Number(first.added > second.added) - Number(first.added < second.added),
    )
    .map(({ item }) => item);
}

/** The last addition, edit or removal of the item that refers to `itemId`. */
export function getItemStamp(stamped: Stamped<object>, field: string, itemId: string): Stamp {
  const key = getItemKey(field, itemId);
  return stamped.stamps.fields[getEditKey(stamped, key)] ?? getFieldStamp(stamped.stamps, key);
}

/** The items that have been added or removed since the record was created. */
export function listStampedItemIds({ stamps }: Stamped<object>, field: string): string[] {
  const itemIds = Object.keys(stamps.fields).flatMap((key) => {
    const [keyField, itemId] = key.split('/');
    return keyField === field && itemId ? itemId : [];
  });
  return [...new Set(itemIds)];
}

/** Keyed by the stamp key of each item's addition. */
function indexItems(record: object, field: string, { getId }: ListField): Map<string, unknown> {
  return new Map(getList(record, field).map((item) => [getItemKey(field, getId(item)), item]));
}

function getItemKey(field: string, itemId: string): string {
  return `${field}/${itemId}`;
}

function getEditKey({ stamps }: Stamped<object>, itemKey: string): string {
  return `${itemKey}/${getFieldStamp(stamps, itemKey)}`;
}
