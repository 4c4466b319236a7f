// An edit or a use of a restorable record stamps its `isDeleted` again. So of that and another phone's
// deletion, `mergeZones` keeps the later, as it does for any field.
import { getCollection, type Reference } from '../records/collections';
import { getItemStamp } from '../records/listFields';
import { listRecords, type StampedZone, type ZonePatch } from '../records/stampedZone';
import {
  createStamp,
  type EditId,
  getEditId,
  getFieldStamp,
  getList,
  isImpliedStamp,
  type Stamp,
} from '../records/stamps';
import { listEditedFields } from './fieldRoles';

/** The records with a field that `editId` has edited, and the records of the list items that it has written. */
export function listUsedRecords(patch: ZonePatch, editId: EditId): Reference[] {
  const isOwnStamp = (stamp: Stamp): boolean =>
    getEditId(stamp) === editId && !isImpliedStamp(stamp);
  return listRecords(patch).flatMap(({ collection, stamped }) => {
    if (stamped.isDeleted) return [];
    const { record, stamps } = stamped;
    const editedFields = listEditedFields(collection).flat();
    const writtenFields = Object.entries({ id: stamps.created, ...stamps.fields })
      .filter(([, stamp]) => isOwnStamp(stamp))
      .map(([key]) => key.split('/')[0]);
    const isEdited = ['id', 'isDeleted', ...editedFields].some((field) =>
      writtenFields.includes(field),
    );
    if (editedFields.length === 0 || !isEdited) return [];
    const { listFields = {} } = getCollection(collection);
    const items = Object.entries(listFields).flatMap(([field, list]) =>
      getList(record, field)
        .map((item) => list.getId(item))
        .filter((id) => isOwnStamp(getItemStamp(stamped, field, id)))
        .flatMap((id) => (list.collection ? { collection: list.collection, id } : [])),
    );
    return [{ collection, id: record.id }, ...items];
  });
}

/** Adds to `patch` the stamps of `usedRecords`, and of the records that they require. */
export function stampUses(
  state: StampedZone,
  patch: ZonePatch,
  usedRecords: Reference[],
  editId: EditId,
  timeMs: number,
): void {
  for (const { collection, id } of usedRecords) {
    const stamped = patch.records[collection].get(id) ?? state.records[collection].get(id);
    if (stamped === undefined || stamped.isDeleted) continue;
    const { isRestorable, listRequiredRecords } = getCollection(collection);
    stampUses(state, patch, listRequiredRecords?.(stamped.record) ?? [], editId, timeMs);
    const previous = getFieldStamp(stamped.stamps, 'isDeleted');
    if (!isRestorable || getEditId(previous) === editId) continue;
    const fields = { ...stamped.stamps.fields, isDeleted: createStamp(editId, timeMs, [previous]) };
    patch.records[collection].set(id, { ...stamped, stamps: { ...stamped.stamps, fields } });
  }
}
