import { toByteArray } from 'base64-js';
import { z } from 'zod';

import {
  findGroupAddressCollisions,
  findSceneNumberCollisions,
  findUnicastCollisions,
} from '../domain/addresses/collisions';
import { type JsonObject, toObject } from '../domain/migrations/json';
import {
  type AnyRecord,
  COLLECTION_NAMES,
  type CollectionName,
  getCollection,
  mapCollections,
  type Reference,
} from '../domain/records/collections';
import { getRecordName, listReferences, removeReferences } from '../domain/records/references';
import { DATA_FORMAT, type Group, zoneSchema } from '../domain/records/schemas';
import {
  createStampedZone,
  deriveZoneHistory,
  listRecords,
  toZoneData,
  type ZoneFileContent,
  type StampedZone,
} from '../domain/records/stampedZone';
import { compareByCreation, type Stamped, stampsSchema } from '../domain/records/stamps';
import { settingStateSchema } from '../domain/settings/settingState';
import type { StoredStatus } from '../domain/settings/storedStatus';
import { mapInSteps, type Steps } from '../runtime/steps';
import { hashBlob } from '../storage/BlobStore';
import { parseStatus, StatusEncoder } from './fileStatuses';
import { compressGzip } from './gzip';
import { ImportError, parseValue } from './ImportError';
import { encodeJson } from './json';

/** Leaves every later edit room in a stamp's ten digits. */
const MAX_FILE_REVISION = 1_000_000_000;
/** The share of an export's time that passes before the compression. */
const ENCODING_SHARE = 0.4;

const listsSchema = z.object(mapCollections(() => z.array(z.unknown())));
const fileSchema = listsSchema.extend({
  zone: z.unknown(),
  deleted: listsSchema,
  settings: z.array(z.unknown()),
  blobs: z.record(z.string(), z.base64()).default({}),
});
const stampsFieldSchema = z.object({ stamps: stampsSchema });

export function* encodeZoneFile({ state, statuses, blobs }: ZoneFileContent): Steps<Uint8Array> {
  const live = mapCollections((): object[] => []);
  const deleted = mapCollections((): object[] => []);
  const encoder = new StatusEncoder();
  const records = listRecords(state).sort((a, b) => compareByCreation(a.stamped, b.stamped));
  const encodeRecord = ({ collection, stamped }: (typeof records)[number]): void => {
    const { record, stamps, isDeleted } = stamped;
    const rest = isDeleted ? record : removeUnknownReferences(state, collection, record);
    const status = collection === 'devices' && !isDeleted ? statuses.get(record.id) : undefined;
    if (rest)
      (isDeleted ? deleted : live)[collection].push({
        ...rest,
        stamps,
        status: status && encoder.encodeStatus(status),
      });
  };
  yield* mapInSteps(records, encodeRecord, { from: 0, to: ENCODING_SHARE });
  const zone = { ...state.zone.record, stamps: state.zone.stamps };
  const bytes = encodeJson({
    format: DATA_FORMAT,
    zone,
    ...live,
    deleted,
    settings: encoder.settings,
    blobs,
  });
  return yield* compressGzip(bytes, ENCODING_SHARE);
}

/** `json` has been migrated from `format`. Returns the whole zone, or throws an `ImportError`. */
export function* parseZoneFile(json: JsonObject, format: number): Steps<ZoneFileContent> {
  const laterNames = COLLECTION_NAMES.filter(
    (name) => (getCollection(name).firstFormat ?? 1) > format,
  );
  const emptyLists = Object.fromEntries(laterNames.map((name) => [name, []]));
  const deleted = { ...emptyLists, ...toObject(json.deleted) };
  const file = parseValue(fileSchema, { ...emptyLists, ...json, deleted }, '');
  const state = createStampedZone(parseStamped(zoneSchema, file.zone, 'zone', false));
  const settingStates = yield* mapInSteps(file.settings, (input, index) =>
    parseValue(settingStateSchema, input, `settings[${index}]`),
  );
  const statuses = new Map<string, StoredStatus>();

  for (const collection of COLLECTION_NAMES) {
    const records = state.records[collection];
    for (const isDeleted of [false, true]) {
      yield* mapInSteps((isDeleted ? file.deleted : file)[collection], (input, index) => {
        const path = `${isDeleted ? 'deleted.' : ''}${collection}[${index}]`;
        const stamped = parseStamped(getCollection(collection).schema, input, path, isDeleted);
        const { id } = stamped.record;
        if (records.has(id)) throw new ImportError({ code: 'duplicateId', path });
        records.set(id, stamped);
        if (collection === 'devices' && !isDeleted) {
          statuses.set(id, parseStatus(input, settingStates, path));
        }
      });
    }
  }
  state.zone = { ...state.zone, record: deriveZoneHistory(state) };
  parseValue(z.int().max(MAX_FILE_REVISION), state.zone.record.revision, 'zone.revision');

  assertKnownReferences(state);
  assertNoNestedRows(state);
  yield;
  assertNoDuplicates(state);
  yield* mapInSteps(Object.entries(file.blobs), ([hash, base64]) => {
    if (hashBlob(toByteArray(base64)) !== hash) throw new ImportError({ code: 'damaged' });
  });
  return { state, statuses, blobs: file.blobs };
}

function parseStamped<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  path: string,
  isDeleted: boolean,
): Stamped<Value> {
  const record = parseValue(schema, input, path);
  return { record, stamps: parseValue(stampsFieldSchema, input, path).stamps, isDeleted };
}

/** A stored record may be unreadable, which must not keep the rest from being exported. */
function removeUnknownReferences(
  state: StampedZone,
  name: CollectionName,
  record: AnyRecord,
): AnyRecord | null {
  return removeReferences(name, record, (reference) => isUnknown(state, reference));
}

/** Whether `state` lacks the record, or one that the live record requires. */
function isUnknown(state: StampedZone, { collection, id }: Reference): boolean {
  const stamped = state.records[collection].get(id);
  if (stamped === undefined) return true;
  const required = getCollection(collection).listRequiredRecords?.(stamped.record) ?? [];
  return !stamped.isDeleted && required.some((each) => isUnknown(state, each));
}

/** A deleted record counts as known: one phone may use a group that another deletes. */
function assertKnownReferences(state: StampedZone): void {
  for (const { collection, stamped } of listRecords(state)) {
    const { record, isDeleted } = stamped;
    const references = isDeleted ? [] : listReferences(collection, record);
    const unknown = references.find((each) => !state.records[each.collection].has(each.id));
    if (unknown === undefined) continue;
    const name = getRecordName(state, { collection, id: record.id }) || record.id;
    const target = getCollection(unknown.collection).label.toLowerCase();
    throw new ImportError({ code: 'danglingReference', target, name });
  }
}

/** A row's room must not be a row, which also rules out a cycle. */
function assertNoNestedRows({ records }: StampedZone): void {
  const findGroup = (id = ''): Group | undefined =>
    records.groups.get(id)?.record as Group | undefined;
  for (const id of records.groups.keys()) {
    const row = findGroup(id);
    if (row && findGroup(row.roomId)?.roomId !== undefined)
      throw new ImportError({ code: 'danglingReference', target: 'group', name: row.name });
  }
}

function assertNoDuplicates(state: StampedZone): void {
  const data = toZoneData(state);
  const [address] = [...findUnicastCollisions(data), ...findGroupAddressCollisions(data)];
  if (address !== undefined) {
    const names = { name: address.newer.name, otherName: address.older.name };
    throw new ImportError({ code: 'duplicateAddress', address: address.value, ...names });
  }
  const [scene] = findSceneNumberCollisions(data);
  if (scene !== undefined) {
    const names = { name: scene.newer.name, otherName: scene.older.name };
    throw new ImportError({ code: 'duplicateSceneNumber', sceneNumber: scene.value, ...names });
  }
}
