// Deleting a restorable record writes only its own tombstone. The records that require it and the list
// items that refer to it stay in the `StampedZone`, hidden. So they return when a merge undoes the deletion.
import {
  type AnyRecord,
  type CollectionName,
  getCollection,
  type ListField,
  type Reference,
} from './collections';
import { removeDependents, removeReferences } from './references';
import type { StampedZone } from './stampedZone';
import { getList, isSameValue } from './stamps';
import type { ZoneChange } from './zoneData';

/** Whether the record has a tombstone, or requires one that has. False for an unknown record. */
export function isHidden(state: StampedZone, { collection, id }: Reference): boolean {
  const stamped = state.records[collection].get(id);
  if (stamped === undefined) return false;
  const required = getCollection(collection).listRequiredRecords?.(stamped.record) ?? [];
  return stamped.isDeleted || required.some((each) => isHidden(state, each));
}

/** The record as `ZoneData` has it: without its hidden items. Undefined if it is hidden or unknown. */
export function findVisibleRecord(
  state: StampedZone,
  { collection, id }: Reference,
): AnyRecord | undefined {
  const stamped = state.records[collection].get(id);
  if (stamped === undefined || stamped.isDeleted) return undefined;
  return removeReferences(collection, stamped.record, (each) => isHidden(state, each)) ?? undefined;
}

/** Translates `changes` of the visible records into changes of the stored ones. */
export function toStoredChanges(state: StampedZone, changes: ZoneChange[]): ZoneChange[] {
  // A predefined record has the ID of the one that was deleted, but must not inherit its dependents.
  const recreated = changes
    .flatMap((change) =>
      change.type === 'put' && change.predefined
        ? { collection: change.collection, id: change.record.id }
        : [],
    )
    .filter((reference) => isHidden(state, reference));
  const listStored = (name: CollectionName): AnyRecord[] =>
    [...state.records[name].values()].flatMap(({ record, isDeleted }) => (isDeleted ? [] : record));
  return [
    ...(recreated.length > 0 ? removeDependents(listStored, recreated) : []),
    ...changes.map((change) => addHiddenItems(state, change)),
  ];
}

function addHiddenItems(state: StampedZone, change: ZoneChange): ZoneChange {
  if (change.type !== 'put' && change.type !== 'update') return change;
  const [id, fields] =
    change.type === 'put' ? [change.record.id, change.record] : [change.id, change.fields];
  const stored = state.records[change.collection].get(id);
  if (stored === undefined || stored.isDeleted) return change;
  const { listFields = {} } = getCollection(change.collection);
  const lists = Object.entries(listFields).flatMap(([field, list]) => {
    const { collection, getId, canMove } = list;
    const storedItems = getList(stored.record, field);
    const visibleItems = storedItems.filter(
      (item) => !collection || !isHidden(state, { collection, id: getId(item) }),
    );
    if (!(field in fields) || visibleItems.length === storedItems.length) return [];
    const editedItems = getList(fields, field);
    // A device that has joined another group stays there, if its deleted group returns.
    if (canMove && !isSameValue(editedItems, visibleItems)) return [];
    return [[field, insertHiddenItems(list, { storedItems, visibleItems, editedItems })]];
  });
  const key = change.type === 'put' ? 'record' : 'fields';
  return { ...change, [key]: { ...fields, ...Object.fromEntries(lists) } };
}

/** Each follows the item that preceded it, since an item that changes its position counts as added. */
function insertHiddenItems(
  { getId }: ListField,
  {
    storedItems,
    visibleItems,
    editedItems,
  }: Record<'storedItems' | 'visibleItems' | 'editedItems', unknown[]>,
): unknown[] {
  const items = [...editedItems];
  let nextIndex = 0;
  for (const storedItem of storedItems) {
    const index = items.findIndex((item) => getId(item) === getId(storedItem));
    if (index >= 0) nextIndex = index + 1;
    else if (!visibleItems.includes(storedItem)) items.splice(nextIndex++, 0, storedItem);
  }
  return items;
}
