import {
  type AnyRecord,
  COLLECTION_NAMES,
  type CollectionName,
  getCollection,
  type Reference,
} from './collections';
import type { Group } from './schemas';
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
  const { listRequiredRecords, listFields = {}, isEmpty } = getCollection(name);
  if (listRequiredRecords?.(record).some(isAbsent)) return null;
  let result = record;
  for (const [field, { collection, getId }] of Object.entries(listFields)) {
    if (!collection) continue;
    const items = getList(record, field);
    const keptItems = items.filter((item) => !isAbsent({ collection, id: getId(item) }));
    if (keptItems.length < items.length) result = { ...result, [field]: keptItems };
  }
  return result !== record && isEmpty?.(result) ? null : result;
}

/** Deletes the record. That hides the dependents of a restorable one, and removes those of another. */
export function deleteRecord(data: ZoneData, collection: CollectionName, id: string): ZoneChange[] {
  const deletion: ZoneChange = { type: 'delete', collection, id };
  if (getCollection(collection).isRestorable) return [deletion];
  return [...removeDependents((name) => [...data[name].values()], [{ collection, id }]), deletion];
}

/** Deletes the records that require one of `targets`, and the list items that refer to one. */
export function removeDependents(
  listCollection: (name: CollectionName) => AnyRecord[],
  targets: Reference[],
): ZoneChange[] {
  const isTarget = ({ collection, id }: Reference): boolean =>
    targets.some((target) => collection === target.collection && id === target.id);
  const dependents = COLLECTION_NAMES.flatMap((collection) =>
    listCollection(collection).flatMap((record) => {
      const reference = { collection, id: record.id };
      const rest = isTarget(reference) ? record : removeReferences(collection, record, isTarget);
      return rest === record ? [] : { ...reference, rest };
    }),
  );
  const deleted = dependents
    .filter(({ rest }) => rest === null)
    .map(({ collection, id }) => ({ collection, id }));
  // A list may refer both to a target and to a record in `deleted`, and must lose both in one put.
  if (deleted.length > 0) {
    return [
      ...removeDependents(listCollection, [...targets, ...deleted]),
      ...deleted.map((reference): ZoneChange => ({ type: 'delete', ...reference })),
    ];
  }
  return dependents.map(
    ({ collection, rest }) => ({ type: 'put', collection, record: rest }) as ZoneChange,
  );
}

/** Empty when the record that lends the name is unknown. A room's row or scene has the room's name first. */
export function getRecordName(state: StampedZone, { collection, id }: Reference): string {
  const record = state.records[collection].get(id)?.record;
  const name = (record && getCollection(collection).getName?.(record)) ?? '';
  if (typeof name !== 'string') return getRecordName(state, name);
  const roomId = record && 'roomId' in record && record.roomId;
  const room = roomId && (state.records.groups.get(roomId)?.record as Group | undefined);
  return room ? `${room.name} · ${name}` : name;
}
