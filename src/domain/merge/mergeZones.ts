import { type AnyCollection, COLLECTION_NAMES, getCollection } from '../records/collections';
import { mergeLists } from '../records/listFields';
import type { Zone } from '../records/schemas';
import {
  copyZone,
  createStampedZone,
  listRecords,
  type ZonePatch,
  type StampedZone,
} from '../records/stampedZone';
import {
  getField,
  getFieldStamp,
  isSameValue,
  listFieldNames,
  listLatestEdits,
  type Stamp,
  type Stamped,
} from '../records/stamps';

/**
 * Merges two copies of a zone field by field; the later stamp wins. The result does not depend on
 * the order of merges. A record that the merge leaves as it is keeps its identity from `local`.
 */
export function mergeZones(local: StampedZone, remote: StampedZone): StampedZone {
  const merged = copyZone(local);
  merged.zone = mergeZone(local.zone, remote.zone);
  for (const collection of COLLECTION_NAMES) {
    const records = merged.records[collection];
    const rules = getCollection(collection);
    remote.records[collection].forEach((remoteRecord, id) => {
      const own = records.get(id);
      records.set(id, own ? mergeRecord(own, remoteRecord, rules) : remoteRecord);
    });
  }
  return merged;
}

/** The records of `merged` that are not those of `local`. */
export function extractPatch(local: StampedZone, merged: StampedZone): ZonePatch {
  const patch = createStampedZone(merged.zone);
  for (const { collection, stamped } of listRecords(merged)) {
    const { id } = stamped.record;
    if (stamped !== local.records[collection].get(id)) patch.records[collection].set(id, stamped);
  }
  return patch;
}

function mergeZone(local: Stamped<Zone>, remote: Stamped<Zone>): Stamped<Zone> {
  const merged = mergeRecord(local, remote);
  const record = {
    ...merged.record,
    ivIndex: Math.max(local.record.ivIndex, remote.record.ivIndex),
    revision: Math.max(local.record.revision, remote.record.revision),
    latestEdits: listLatestEdits([...local.record.latestEdits, ...remote.record.latestEdits]),
    updatedAt: Math.max(local.record.updatedAt, remote.record.updatedAt),
  };
  return { ...merged, record };
}

function mergeRecord<Value extends object>(
  local: Stamped<Value>,
  remote: Stamped<Value>,
  { listFields = {}, fieldMergers = {} }: Pick<AnyCollection, 'listFields' | 'fieldMergers'> = {},
): Stamped<Value> {
  if (isSameValue(local, remote)) return local;
  const selectWinner = (field: string): Stamped<Value> =>
    isRemoteLater(local, remote, field) ? remote : local;

  const created =
    local.stamps.created > remote.stamps.created ? local.stamps.created : remote.stamps.created;
  const fields: Record<string, Stamp> = {};
  for (const field of listFieldNames(local.stamps.fields, remote.stamps.fields)) {
    const stamp = getFieldStamp(selectWinner(field).stamps, field);
    if (stamp > created) fields[field] = stamp;
  }
  const mergeField = (field: string): unknown => {
    const merger = fieldMergers[field];
    if (merger) return merger(getField(local.record, field), getField(remote.record, field));
    const list = listFields[field];
    return list
      ? mergeLists(field, list, local, remote)
      : getField(selectWinner(field).record, field);
  };
  const entries = listFieldNames(local.record, remote.record)
    .map((field) => [field, mergeField(field)])
    .filter(([, value]) => value !== undefined);

  const merged = {
    record: Object.fromEntries(entries) as Value,
    stamps: { created, fields },
    isDeleted: selectWinner('isDeleted').isDeleted,
  };
  return isSameValue(merged, local) ? local : merged;
}

function isRemoteLater(local: Stamped<object>, remote: Stamped<object>, field: string): boolean {
  const localStamp = getFieldStamp(local.stamps, field);
  const remoteStamp = getFieldStamp(remote.stamps, field);
  if (localStamp !== remoteStamp) return remoteStamp > localStamp;
  // Equal stamps with different values come from an edited file, or from what each phone allocated
  // for a predefined record. Any fixed order converges.
  if (field === 'isDeleted') return remote.isDeleted;
  const localValue = getField(local.record, field);
  const remoteValue = getField(remote.record, field);
  if (localValue === remoteValue) return false;
  return (JSON.stringify(remoteValue) ?? '') > (JSON.stringify(localValue) ?? '');
}
