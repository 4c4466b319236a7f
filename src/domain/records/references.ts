import {
  type AnyRecord,
  COLLECTION_NAMES,
  type CollectionName,
  getCollection,
  type Reference,
} from './collections';
import type { StampedZone } from './stampedZone';
import { getList } from './stamps';
import type { ZoneChange, ZoneData } from './zoneData';

/** Every record that `record` names. */
export function listReferences(name: CollectionName, record: AnyRecord): Reference[] {
  const { listRequiredRecords, listFields = {} } = getCollection(name);
  const items = Object.entries(listFields).flatMap(([field, { collection, getId }]) =>
    collection ? getList(record, field).map((item) => ({ collection, id: getId(item) })) : [],
  );
  return [...(listRequiredRecords?.(record) ?? []), ...items];
}

/**
 * Returns `record` without the list items that refer to an absent record, or null when it requires
 * one. A record without such references keeps its identity.
 */
export function removeReferences(
  name: CollectionName,
  record: AnyRecord,
  isAbsent: (reference: Reference) => boolean,
): AnyRecord | null {
  const { listRequiredRecords, listFields = {} } = getCollection(name);
  if (listRequiredRecords?.(record).some(isAbsent)) return null;
  let result = record;
  for (const [field, { collection, getId }] of Object.entries(listFields)) {
    if (!collection) continue;
    const items = getList(record, field);
    const keptItems = items.filter((item) => !isAbsent({ collection, id: getId(item) }));
    if (keptItems.length < items.length) result = { ...result, [field]: keptItems };
  }
  return result;
}

/** Deletes the record, the records that require it, and the list items that refer to it. */
export function deleteRecord(data: ZoneData, collection: CollectionName, id: string): ZoneChange[] {
  const isDeleted = (reference: Reference): boolean =>
    reference.collection === collection && reference.id === id;
  const dependentChanges = COLLECTION_NAMES.flatMap((name) =>
    [...data[name].values()].flatMap((record): ZoneChange[] => {
      const rest = removeReferences(name, record, isDeleted);
      if (rest === null) return deleteRecord(data, name, record.id);
      return rest === record ? [] : [{ type: 'put', collection: name, record: rest } as ZoneChange];
    }),
  );
  return [...dependentChanges, { type: 'delete', collection, id }];
}

/** Empty when the record that lends the name is unknown. */
export function getRecordName(state: StampedZone, { collection, id }: Reference): string {
  const record = state.records[collection].get(id)?.record;
  const name = (record && getCollection(collection).getName?.(record)) ?? '';
  return typeof name === 'string' ? name : getRecordName(state, name);
}
