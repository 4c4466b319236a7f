import { type CollectionName, getCollection } from '../records/collections';
import { getRecordName } from '../records/references';
import { listRecords, type StampedRecord, type StampedZone } from '../records/stampedZone';
import { listChangedFields } from '../records/stamps';
import { EDITABLE_ZONE_FIELDS } from '../records/zoneData';

/** What a phone has read from a node, and the origin of a default. No screen shows them. */
const HIDDEN_FIELDS = ['observedProfile', 'factoryRange', 'turnOnRule', 'isDefault'];

export interface MergeItem {
  kind: CollectionName | 'zone';
  id: string;
  name: string;
  /** The fields that change; empty for an added or removed record. */
  fields: string[];
}

export type MergeChanges = Record<'added' | 'changed' | 'removed', MergeItem[]>;

/** Lists what the user will see change. */
export function describeChanges(local: StampedZone, merged: StampedZone): MergeChanges {
  const changes: MergeChanges = { added: [], changed: [], removed: [] };
  const zone = merged.zone.record;
  const zoneFields = listChangedFields(local.zone.record, zone).filter((field) =>
    EDITABLE_ZONE_FIELDS.some((editable) => editable === field),
  );
  if (zoneFields.length > 0) {
    changes.changed.push({ kind: 'zone', id: zone.id, name: zone.name, fields: zoneFields });
  }

  // A node and its primary device have one label and one ID, and so are one item.
  const items = new Map<string, MergeItem & { change: keyof MergeChanges }>();
  for (const { collection, stamped } of listRecords(merged)) {
    const { label, getName } = getCollection(collection);
    const { id } = stamped.record;
    const difference = getName && compareRecords(local.records[collection].get(id), stamped);
    if (!difference) continue;
    const fields = [...(items.get(label + id)?.fields ?? []), ...difference.fields];
    const name = getRecordName(merged, { collection, id });
    items.set(label + id, { change: difference.change, kind: collection, id, name, fields });
  }
  for (const { change, ...item } of items.values()) changes[change].push(item);
  return changes;
}

function compareRecords(
  before: StampedRecord | undefined,
  after: StampedRecord,
): { change: keyof MergeChanges; fields: string[] } | null {
  if (before === after) return null;
  if (!before || before.isDeleted) return after.isDeleted ? null : { change: 'added', fields: [] };
  if (after.isDeleted) return { change: 'removed', fields: [] };
  const fields = listChangedFields(before.record, after.record).filter(
    (field) => !HIDDEN_FIELDS.includes(field),
  );
  return fields.length > 0 ? { change: 'changed', fields } : null;
}
