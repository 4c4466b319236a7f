import { getPreferredTurnOnMode } from '../edits/turnOnMode';
import { type AnyRecord, type CollectionName, getCollection } from '../records/collections';
import { getRecordName } from '../records/references';
import { listRecords, type StampedZone } from '../records/stampedZone';
import { listChangedFields } from '../records/stamps';
import { findVisibleRecord } from '../records/tombstones';
import { listShownFields, type RecordKind, type ShownField } from './fieldRoles';

export interface RecordSummary {
  kind: RecordKind;
  id: string;
  name: string;
  record: object;
}

export interface MergeItem extends RecordSummary {
  /** The fields that change; empty for an added or removed record. */
  fields: ShownField[];
  /** The record before the change, if there was one. */
  previous: object | undefined;
}

export type MergeChanges = Record<'added' | 'changed' | 'removed', MergeItem[]>;

export function summarizeRecord(
  state: StampedZone,
  kind: RecordKind,
  record: { id: string },
): RecordSummary {
  const { id } = record;
  const name =
    kind === 'zone' ? state.zone.record.name : getRecordName(state, { collection: kind, id });
  return { kind, id, name, record };
}

/** Lists what the user will see change. */
export function describeChanges(local: StampedZone, merged: StampedZone): MergeChanges {
  const changes: MergeChanges = { added: [], changed: [], removed: [] };
  const zone = merged.zone.record;
  const zoneFields = listShownFields('zone', listChangedFields(local.zone.record, zone));
  if (zoneFields.length > 0) {
    const summary = summarizeRecord(merged, 'zone', zone);
    changes.changed.push({ ...summary, fields: zoneFields, previous: local.zone.record });
  }

  // A node and its primary device have one label and one ID, and so are one item.
  const items = new Map<string, MergeItem & { change: keyof MergeChanges }>();
  for (const { collection, stamped } of listRecords(merged)) {
    const { label, getName } = getCollection(collection);
    const { id } = stamped.record;
    const [before, after] = [local, merged].map((state) =>
      findVisibleRecord(state, { collection, id }),
    );
    const difference = getName && compareRecords(collection, before, after);
    if (!difference) continue;
    const fields = [...(items.get(label + id)?.fields ?? []), ...difference.fields];
    const summary = summarizeRecord(merged, collection, after ?? stamped.record);
    items.set(label + id, {
      ...summary,
      change: difference.change,
      fields,
      previous: before,
    });
  }
  for (const { change, ...item } of items.values()) changes[change].push(item);
  return changes;
}

function compareRecords(
  collection: CollectionName,
  before: AnyRecord | undefined,
  after: AnyRecord | undefined,
): { change: keyof MergeChanges; fields: ShownField[] } | null {
  if (before === after) return null;
  if (!before) return { change: 'added', fields: [] };
  if (!after) return { change: 'removed', fields: [] };
  const changedFields = listChangedFields(toShownRecord(before), toShownRecord(after));
  const fields = listShownFields(collection, changedFields);
  return fields.length > 0 ? { change: 'changed', fields } : null;
}

/** Leaves out who chose a value. Manual-on that waits for a switch counts as a turn-on mode. */
function toShownRecord(record: AnyRecord): object {
  const turnOnMode = 'turnOnMode' in record && [record.turnOnMode, getPreferredTurnOnMode(record)];
  return { ...record, turnOnMode, turnOnRule: undefined, isDefault: undefined };
}
