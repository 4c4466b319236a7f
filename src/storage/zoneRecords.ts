import { z } from 'zod';

import {
  COLLECTION_NAMES,
  type CollectionName,
  getCollection,
  mapCollections,
} from '../domain/records/collections';
import { type Zone, zoneSchema } from '../domain/records/schemas';
import {
  createStampedZone,
  deriveZoneHistory,
  type StampedRecord,
  type StampedZone,
} from '../domain/records/stampedZone';
import { compareByCreation, type Stamped, stampsSchema } from '../domain/records/stamps';
import { encodeRecord, type RecordEntry, type RecordStore } from './RecordStore';

// The zone's `revision`, `latestEdits` and `updatedAt` are derived from its records when it is opened.
// An edit of one record is therefore a single write.

export const ZONE_KEY = 'zone';
export const COUNTS_KEY = 'counts';

function createStoredSchema<Value>(
  record: z.ZodType<Value>,
): z.ZodType<Stamped<Value> & { savedAt: number }> {
  return z.object({
    record,
    stamps: stampsSchema,
    isDeleted: z.boolean(),
    savedAt: z.int().min(0),
  });
}

const storedZoneSchema = createStoredSchema(zoneSchema);
const storedRecordSchemas = mapCollections((name) =>
  z.compile(createStoredSchema(getCollection(name).schema)),
);

/** What the zone list shows, kept so that it need not load the devices. */
const countsSchema = z.object({
  deviceCount: z.int().min(0),
  groupCount: z.int().min(0),
  /** Devices that this installation added after `exportedRevision`. */
  unexportedDeviceCount: z.int().min(0),
  exportedRevision: z.int().min(0),
});

export type ZoneCounts = z.infer<typeof countsSchema>;

export function readCounts(records: RecordStore): ZoneCounts | undefined {
  return records.read(COUNTS_KEY, countsSchema);
}

export function readZone(records: RecordStore): Stamped<Zone> | undefined {
  const stored = records.read(ZONE_KEY, storedZoneSchema);
  return stored && { record: stored.record, stamps: stored.stamps, isDeleted: false };
}

export function encodeZone(zone: Stamped<Zone>): RecordEntry {
  return encodeRecord(ZONE_KEY, { ...zone, savedAt: zone.record.updatedAt });
}

export function encodeZoneRecord(
  collection: CollectionName,
  stamped: StampedRecord,
  savedAt: number,
): RecordEntry {
  return encodeRecord(`${collection}/${stamped.record.id}`, { ...stamped, savedAt });
}

/** Leaves out unreadable records. Each collection is in order of creation. */
export function readStampedZone(records: RecordStore, zone: Stamped<Zone>): StampedZone {
  const state = createStampedZone(zone);
  const keys = records.listKeys();
  let { updatedAt } = zone.record;

  for (const collection of COLLECTION_NAMES) {
    const storedRecords = keys
      .filter((key) => key.startsWith(`${collection}/`))
      .flatMap((key) => records.read(key, storedRecordSchemas[collection]) ?? [])
      .sort(compareByCreation);
    for (const { record, stamps, isDeleted, savedAt } of storedRecords) {
      state.records[collection].set(record.id, { record, stamps, isDeleted });
      updatedAt = Math.max(updatedAt, savedAt);
    }
  }
  state.zone = { ...zone, record: { ...deriveZoneHistory(state), updatedAt } };
  return state;
}
