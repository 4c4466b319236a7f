import { z } from 'zod';

import {
  findGroupAddressCollisions,
  findSceneNumberCollisions,
  findUnicastCollisions,
} from '../domain/collisions';
import { getRecordName } from '../domain/merge/describeChanges';
import {
  type DeviceStatus,
  deviceStatusSchema,
  recordSchemas,
  zoneSchema,
} from '../domain/schemas';
import { compareByCreation, getLatestRevision, type Stamped, stampsSchema } from '../domain/stamps';
import { type AnyRecord, COLLECTION_NAMES, mapCollections } from '../domain/zoneData';
import {
  createEmptyState,
  listRecords,
  toZoneData,
  type ZoneSnapshot,
  type ZoneState,
} from '../domain/zoneState';
import { mapInSteps, type Steps } from '../runtime/steps';
import { compressGzip } from './gzip';
import { ImportError, parseValue } from './ImportError';
import { encodeJson } from './json';
import { assertDeviceCount, FILE_FORMAT } from './limits';
import { findUnknownReference, removeUnknownReferences } from './zoneReferences';

/** Leaves every later edit room in a stamp's ten digits. */
const MAX_FILE_REVISION = 1_000_000_000;
const RECORD_BATCH_SIZE = 25;

const listsSchema = z.object(mapCollections(() => z.array(z.unknown())));
const fileSchema = listsSchema.extend({ zone: z.unknown(), deleted: listsSchema });
const stampsFieldSchema = z.object({ stamps: stampsSchema });
const statusFieldSchema = z.object({ status: deviceStatusSchema });

export function* encodeZoneFile({ state, statuses }: ZoneSnapshot): Steps<Uint8Array> {
  const live = mapCollections((): object[] => []);
  const deleted = mapCollections((): object[] => []);
  for (const collection of COLLECTION_NAMES) {
    const records = [...state.records[collection].values()].sort(compareByCreation);
    yield* mapInSteps(
      records,
      ({ record: original, stamps, isDeleted }) => {
        const record = isDeleted ? original : removeUnknownReferences(state, original);
        if (record === null) return;
        const status = collection === 'devices' && !isDeleted ? statuses.get(record.id) : undefined;
        (isDeleted ? deleted : live)[collection].push({ ...record, stamps, status });
      },
      10 * RECORD_BATCH_SIZE,
    );
  }
  const zone = { ...state.zone.record, stamps: state.zone.stamps };
  const bytes = encodeJson({ format: FILE_FORMAT, zone, ...live, deleted });
  yield;
  return yield* compressGzip(bytes);
}

/** Returns the whole zone, or throws an `ImportError`. */
export function* parseZoneFile(json: Record<string, unknown>): Steps<ZoneSnapshot> {
  if (Array.isArray(json.devices)) assertDeviceCount(json.devices.length);
  const file = parseValue(fileSchema, json, '');
  const state = createEmptyState(parseStamped(zoneSchema, file.zone, 'zone', false));
  const statuses = new Map<string, DeviceStatus>();
  let revision = Math.max(state.zone.record.revision, getLatestRevision(state.zone.stamps));

  for (const collection of COLLECTION_NAMES) {
    const records = state.records[collection];
    for (const isDeleted of [false, true]) {
      const inputs = (isDeleted ? file.deleted : file)[collection];
      yield* mapInSteps(
        inputs,
        (input, index) => {
          const path = `${isDeleted ? 'deleted.' : ''}${collection}[${index}]`;
          const stamped = parseStamped<AnyRecord>(
            recordSchemas[collection],
            input,
            path,
            isDeleted,
          );
          const { id } = stamped.record;
          if (records.has(id)) throw new ImportError({ code: 'duplicateId', path });
          records.set(id, stamped);
          revision = Math.max(revision, getLatestRevision(stamped.stamps));
          if (collection === 'devices' && !isDeleted) {
            statuses.set(id, parseValue(statusFieldSchema, input, path).status);
          }
        },
        RECORD_BATCH_SIZE,
      );
    }
  }
  parseValue(z.int().max(MAX_FILE_REVISION), revision, 'zone.revision');
  state.zone = { ...state.zone, record: { ...state.zone.record, revision } };

  yield;
  assertKnownReferences(state);
  yield;
  assertNoDuplicates(state);
  return { state, statuses };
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

function assertKnownReferences(state: ZoneState): void {
  for (const { stamped } of listRecords(state)) {
    const reference = stamped.isDeleted ? undefined : findUnknownReference(state, stamped.record);
    if (reference === undefined) continue;
    const name = getRecordName(state, stamped.record) || stamped.record.id;
    throw new ImportError({ code: 'danglingReference', target: reference.target, name });
  }
}

function assertNoDuplicates(state: ZoneState): void {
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
