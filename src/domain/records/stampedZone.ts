import { bytesToHex } from '@noble/hashes/utils.js';

import { createUuid, type RandomSource } from '../../runtime/random';
import { RuleError } from '../errors';
import { parseName } from '../names';
import type { StoredStatus } from '../settings/storedStatus';
import {
  type AnyCollection,
  type AnyRecord,
  COLLECTION_NAMES,
  type CollectionName,
  getCollection,
  mapCollections,
  type Reference,
} from './collections';
import { createCutoffStamp, createPredefinedStamps, listItemStampKeys } from './listFields';
import { type Device, type DeviceRecord, type NodeRecord, type Zone, zoneSchema } from './schemas';
import {
  createEditId,
  createStamp,
  createStamped,
  type EditId,
  getFieldStamp,
  getStampRevision,
  IMPLIED_TIME_MS,
  isSameValue,
  listChangedFields,
  listLatestEdits,
  listStamps,
  ORIGIN_STAMP,
  type Stamped,
} from './stamps';
import { findVisibleRecord, isHidden, toStoredChanges } from './tombstones';
import type { Collections, ZoneChange, ZoneData } from './zoneData';

export type StampedRecord = Stamped<AnyRecord>;

/** A zone with its stamps and tombstones: what is stored, exported and merged. */
export interface StampedZone {
  zone: Stamped<Zone>;
  records: Record<CollectionName, Map<string, StampedRecord>>;
}

/** The zone after an edit or a merge, with only the records that changed. */
export type ZonePatch = StampedZone;

/** What a zone file holds. */
export interface ZoneFileContent {
  state: StampedZone;
  statuses: { get(deviceId: string): StoredStatus | undefined };
  /** Base64 by content hash. */
  blobs: Record<string, string>;
}

export interface Author {
  installationId: string;
  timeMs: number;
}

interface Edit {
  id: EditId;
  timeMs: number;
}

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
    latestEdits: [],
    defaultSceneId: null,
    energyCode: 'iecc2021',
  };
}

export function createStampedZone(zone: Stamped<Zone>): StampedZone {
  return { zone, records: mapCollections(() => new Map()) };
}

export function copyZone(state: StampedZone): StampedZone {
  return { zone: state.zone, records: mapCollections((name) => new Map(state.records[name])) };
}

/** Modifies and returns `state`. */
export function applyPatch(state: StampedZone, patch: ZonePatch): StampedZone {
  state.zone = patch.zone;
  for (const { collection, stamped } of listRecords(patch)) {
    state.records[collection].set(stamped.record.id, stamped);
  }
  return state;
}

export function listRecords(
  state: StampedZone,
): { collection: CollectionName; stamped: StampedRecord }[] {
  const records: { collection: CollectionName; stamped: StampedRecord }[] = [];
  for (const collection of COLLECTION_NAMES) {
    state.records[collection].forEach((stamped) => records.push({ collection, stamped }));
  }
  return records;
}

/** The zone's record, with a `revision` and `latestEdits` that cover every stamp in `state`. */
export function deriveZoneHistory(state: StampedZone): Zone {
  const { record, stamps } = state.zone;
  const latestEdits = listLatestEdits([
    ...record.latestEdits,
    ...listStamps(stamps),
    ...listRecords(state).flatMap(({ stamped }) => listStamps(stamped.stamps)),
  ]);
  const revision = Math.max(record.revision, getStampRevision(latestEdits.at(-1) ?? ORIGIN_STAMP));
  return { ...record, revision, latestEdits };
}

/** The records whose visible form `patch` changes. Takes time proportional to the zone if it deletes or restores one. */
export function listVisibleChanges(state: StampedZone, patch: ZonePatch): Reference[] {
  const changesTombstone = listRecords(patch).some(
    ({ collection, stamped }) =>
      stamped.isDeleted !== (state.records[collection].get(stamped.record.id)?.isDeleted ?? false),
  );
  const after = changesTombstone ? applyPatch(copyZone(state), patch) : patch;
  return listRecords(after).flatMap(({ collection, stamped }) => {
    const reference = { collection, id: stamped.record.id };
    const before = state.records[collection].get(reference.id);
    const hasChanged =
      before?.record !== stamped.record ||
      before.isDeleted !== stamped.isDeleted ||
      (changesTombstone &&
        !isSameValue(findVisibleRecord(state, reference), findVisibleRecord(after, reference)));
    return hasChanged ? reference : [];
  });
}

/** Undefined when the node is unknown. A device counts as deleted when its node is. */
export function joinDevice(
  state: StampedZone,
  deviceId: string,
): { device: Device; isDeleted: boolean } | undefined {
  const device = state.records.devices.get(deviceId) as Stamped<DeviceRecord> | undefined;
  const node = device && state.records.nodes.get(device.record.nodeId);
  if (!device || !node) return undefined;
  const groupIds = device.record.groupIds.filter(
    (id) => !isHidden(state, { collection: 'groups', id }),
  );
  return {
    device: { ...device.record, groupIds, node: node.record as NodeRecord },
    isDeleted: device.isDeleted || node.isDeleted,
  };
}

export function toZoneData(state: StampedZone): ZoneData {
  const collections = mapCollections(() => new Map<string, AnyRecord>());
  const removedDevices = new Map<string, Device>();
  for (const { collection, stamped } of listRecords(state)) {
    const { id } = stamped.record;
    if (collection === 'devices') {
      const joined = joinDevice(state, id);
      if (joined) (joined.isDeleted ? removedDevices : collections.devices).set(id, joined.device);
    } else {
      const record = findVisibleRecord(state, { collection, id });
      if (record) collections[collection].set(id, record);
    }
  }
  return { ...(collections as unknown as Collections), zone: state.zone.record, removedDevices };
}

/**
 * Validates `changes`, and stamps the fields that they alter with the next revision. Returns null
 * when they alter nothing.
 */
export function createPatch(
  state: StampedZone,
  changes: ZoneChange[],
  author: Author,
): ZonePatch | null {
  const revision = state.zone.record.revision + 1;
  const edit = { id: createEditId(revision, author.installationId), timeMs: author.timeMs };
  const impliedEdit = { ...edit, timeMs: IMPLIED_TIME_MS };
  const patch = createStampedZone(state.zone);
  let hasChanged = false;

  for (const change of toStoredChanges(state, changes)) {
    if (change.type === 'updateZone') {
      const zone = zoneSchema.parse({ ...patch.zone.record, ...change.fields });
      const after = updateStamped(patch.zone, zone, false, edit);
      hasChanged ||= after !== patch.zone;
      patch.zone = after;
      continue;
    }
    const id = change.type === 'put' ? change.record.id : change.id;
    const before =
      patch.records[change.collection].get(id) ?? state.records[change.collection].get(id);
    const after = applyRecordChange(before, change, change.isImplied ? impliedEdit : edit);
    if (after === undefined || after === before) continue;
    patch.records[change.collection].set(id, after);
    hasChanged = true;
  }
  if (!hasChanged) return null;
  const updatedAt = Math.max(author.timeMs, state.zone.record.updatedAt);
  const latestEdits = listLatestEdits([...state.zone.record.latestEdits, edit.id]);
  const record = { ...patch.zone.record, revision, updatedAt, latestEdits };
  patch.zone = { ...patch.zone, record };
  return patch;
}

function applyRecordChange(
  before: StampedRecord | undefined,
  change: Exclude<ZoneChange, { type: 'updateZone' }>,
  edit: Edit,
): StampedRecord | undefined {
  const collection = getCollection(change.collection);
  const { schema } = collection;
  if (change.type === 'delete') return before && updateStamped(before, before.record, true, edit);
  if (change.type === 'put') {
    const record = schema.parse(omitUndefined(change.record));
    if (before) return updateStamped(before, record, false, edit, collection);
    const stamp = createStamp(edit.id, edit.timeMs);
    if (!change.predefined) return createStamped(record, stamp);
    const entryStamps = createPredefinedStamps('entries', change.predefined.entryIds ?? []);
    // The stamp of `id` records the edit, for `deriveZoneHistory` and `compareByCreation`.
    const stamps = { created: ORIGIN_STAMP, fields: { id: stamp, ...entryStamps } };
    return { record, stamps, isDeleted: false };
  }
  if (before === undefined || before.isDeleted) {
    throw new RuleError({ code: 'recordNotFound', collection: change.collection, id: change.id });
  }
  const record = schema.parse(omitUndefined({ ...before.record, ...change.fields, id: change.id }));
  return updateStamped(before, record, false, edit, collection);
}

/** A cleared field is absent, as it is after the record has been stored or exported. */
function omitUndefined(fields: object): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

function updateStamped<Value extends { id: string }>(
  before: Stamped<Value>,
  record: Value,
  isDeleted: boolean,
  edit: Edit,
  { listFields = {}, coupledFields = [], immutableFields = [] }: Partial<AnyCollection> = {},
): Stamped<Value> {
  const changedFields = listChangedFields(before.record, record);
  const immutableField = immutableFields.find((field) => changedFields.includes(field));
  if (immutableField) throw new Error(`${immutableField} of record ${record.id} is immutable`);
  if (isDeleted !== before.isDeleted) changedFields.push('isDeleted');
  if (changedFields.length === 0) return before;

  const fields = { ...before.stamps.fields };
  const after = { record, stamps: { created: before.stamps.created, fields }, isDeleted };
  for (const field of changedFields) {
    const list = listFields[field];
    const fieldKeys = coupledFields.includes(field) ? coupledFields : [field];
    const keys = list ? listItemStampKeys(field, list, before, record) : fieldKeys;
    // The order of a list follows its items' stamps, so a new one must be later than all of them.
    const replacedStamps = list
      ? listStamps(before.stamps)
      : keys.map((key) => getFieldStamp(before.stamps, key));
    const stamp = createStamp(edit.id, edit.timeMs, replacedStamps);
    for (const key of keys) fields[key] = stamp;
    if (list) Object.assign(fields, createCutoffStamp(field, list, before.record, after));
  }
  return after;
}
