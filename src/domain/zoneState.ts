import { bytesToHex } from '@noble/hashes/utils.js';

import { createUuid, type RandomSource } from '../runtime/random';
import { RuleError } from './errors';
import { isListField, listItemStampKeys } from './listFields';
import { parseName } from './names';
import { type Device, type DeviceStatus, recordSchemas, type Zone, zoneSchema } from './schemas';
import { createStamp, createStamped, listChangedFields, type Stamp, type Stamped } from './stamps';
import {
  type AnyRecord,
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  mapCollections,
  type ZoneChange,
  type ZoneData,
} from './zoneData';

export type StampedRecord = Stamped<AnyRecord>;

/** A zone with its stamps and tombstones: what is stored, exported and merged. */
export interface ZoneState {
  zone: Stamped<Zone>;
  records: Record<CollectionName, Map<string, StampedRecord>>;
}

/** The zone after an edit or a merge, with only the records that changed. */
export type ZonePatch = ZoneState;

/** What a zone file holds. */
export interface ZoneSnapshot {
  state: ZoneState;
  statuses: Map<string, DeviceStatus>;
}

export interface Author {
  installationId: string;
  timeMs: number;
}

/** Fields that are valid only together, so that a merge takes all of them from one phone. */
const COUPLED_FIELDS = [
  ['targetType', 'targetId', 'action'],
  ['composition', 'type'],
  ['groupAddress', 'controlAddress', 'sensorAddress'],
  ['finishedAt', 'sensors', 'didLightsTimeOut'],
];

export function createZone(name: string, random: RandomSource, timeMs: number): Zone {
  return {
    id: createUuid(random),
    name: parseName(name),
    meshNetworkKey: bytesToHex(random.getBytes(16)),
    netKeyIndex: 0,
    appKey: bytesToHex(random.getBytes(16)),
    appKeyIndex: 0,
    ivIndex: 0,
    createdAt: timeMs,
    updatedAt: timeMs,
    revision: 0,
    defaultSceneId: null,
    energyCode: 'iecc2021',
  };
}

export function createEmptyState(zone: Stamped<Zone>): ZoneState {
  return { zone, records: mapCollections(() => new Map()) };
}

export function copyState(state: ZoneState): ZoneState {
  return { zone: state.zone, records: mapCollections((name) => new Map(state.records[name])) };
}

/** Modifies `state`. */
export function applyPatch(state: ZoneState, patch: ZonePatch): void {
  state.zone = patch.zone;
  for (const { collection, stamped } of listRecords(patch)) {
    state.records[collection].set(stamped.record.id, stamped);
  }
}

export function listRecords(
  state: ZoneState,
): { collection: CollectionName; stamped: StampedRecord }[] {
  const records: { collection: CollectionName; stamped: StampedRecord }[] = [];
  for (const collection of COLLECTION_NAMES) {
    state.records[collection].forEach((stamped) => records.push({ collection, stamped }));
  }
  return records;
}

export function toZoneData(state: ZoneState): ZoneData {
  const selectRecords = (
    collection: CollectionName,
    isDeleted: boolean,
  ): Map<string, AnyRecord> => {
    const records = new Map<string, AnyRecord>();
    state.records[collection].forEach((stamped, id) => {
      if (stamped.isDeleted === isDeleted) records.set(id, stamped.record);
    });
    return records;
  };
  return {
    ...(mapCollections((collection) => selectRecords(collection, false)) as Collections),
    zone: state.zone.record,
    removedDevices: selectRecords('devices', true) as Map<string, Device>,
  };
}

/**
 * Validates `changes`, and stamps the fields that they alter with the next revision. Returns null
 * when they alter nothing.
 */
export function createPatch(
  state: ZoneState,
  changes: ZoneChange[],
  author: Author,
): ZonePatch | null {
  const revision = state.zone.record.revision + 1;
  const stamp = createStamp(revision, author.installationId);
  const patch = createEmptyState(state.zone);
  let hasChanged = false;

  for (const change of changes) {
    if (change.type === 'updateZone') {
      const zone = zoneSchema.parse({ ...patch.zone.record, ...change.fields });
      const after = updateStamped(patch.zone, zone, false, stamp);
      hasChanged ||= after !== patch.zone;
      patch.zone = after;
      continue;
    }
    const id = change.type === 'put' ? change.record.id : change.id;
    const before =
      patch.records[change.collection].get(id) ?? state.records[change.collection].get(id);
    const after = applyRecordChange(before, change, stamp);
    if (after === undefined || after === before) continue;
    patch.records[change.collection].set(id, after);
    hasChanged = true;
  }
  if (!hasChanged) return null;
  const updatedAt = Math.max(author.timeMs, state.zone.record.updatedAt);
  patch.zone = { ...patch.zone, record: { ...patch.zone.record, revision, updatedAt } };
  return patch;
}

function applyRecordChange(
  before: StampedRecord | undefined,
  change: Exclude<ZoneChange, { type: 'updateZone' }>,
  stamp: Stamp,
): StampedRecord | undefined {
  const schema = recordSchemas[change.collection];
  if (change.type === 'delete') return before && updateStamped(before, before.record, true, stamp);
  if (change.type === 'put') {
    const record = schema.parse(change.record);
    return before ? updateStamped(before, record, false, stamp) : createStamped(record, stamp);
  }
  if (before === undefined || before.isDeleted) {
    throw new RuleError({ code: 'recordNotFound', collection: change.collection, id: change.id });
  }
  const record = schema.parse({ ...before.record, ...change.fields, id: change.id });
  return updateStamped(before, record, false, stamp);
}

function updateStamped<Value extends { id: string }>(
  before: Stamped<Value>,
  record: Value,
  isDeleted: boolean,
  stamp: Stamp,
): Stamped<Value> {
  const changedFields = listChangedFields(before.record, record);
  if (changedFields.includes('deviceKey')) {
    throw new Error(`deviceKey of device ${record.id} is immutable: create a record with a new id`);
  }
  if (isDeleted !== before.isDeleted) changedFields.push('isDeleted');
  if (changedFields.length === 0) return before;

  const fields = { ...before.stamps.fields };
  for (const field of changedFields) {
    for (const key of listStampKeys(field, before, record)) fields[key] = stamp;
  }
  return { record, stamps: { created: before.stamps.created, fields }, isDeleted };
}

function listStampKeys(changedField: string, before: Stamped<object>, after: object): string[] {
  if (isListField(changedField)) return listItemStampKeys(changedField, before, after);
  const coupled = COUPLED_FIELDS.find(
    (fields) => fields.includes(changedField) && fields.every((field) => field in after),
  );
  return coupled ?? [changedField];
}
