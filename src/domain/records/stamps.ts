import { z } from 'zod';

const REVISION_DIGITS = 10;

/** `<revision>@<installation ID>`. The revision is zero-padded, so stamps order as strings. */
export type Stamp = string;

const stampSchema = z.string().regex(/^\d{10}@[\w-]{0,80}$/);

/** When each field of a record was last written. */
export const stampsSchema = z.compile(
  z.object({
    created: stampSchema,
    /** The fields written since `created`. The key `isDeleted` stands for deletion and restoration. */
    fields: z.record(z.string(), stampSchema),
  }),
);

export type Stamps = z.infer<typeof stampsSchema>;

/** A deleted record is kept whole as its own tombstone. */
export interface Stamped<Value> {
  readonly record: Value;
  readonly stamps: Stamps;
  readonly isDeleted: boolean;
}

export function createStamp(revision: number, installationId: string): Stamp {
  return `${String(revision).padStart(REVISION_DIGITS, '0')}@${installationId}`;
}

export function createStamped<Value>(record: Value, stamp: Stamp): Stamped<Value> {
  return { record, stamps: { created: stamp, fields: {} }, isDeleted: false };
}

export function getStampRevision(stamp: Stamp): number {
  return Number(stamp.slice(0, REVISION_DIGITS));
}

export function getStampInstallationId(stamp: Stamp): string {
  return stamp.slice(REVISION_DIGITS + 1);
}

export function getFieldStamp(stamps: Stamps, field: string): Stamp {
  return stamps.fields[field] ?? stamps.created;
}

export function getLatestRevision(stamps: Stamps): number {
  return Math.max(...[stamps.created, ...Object.values(stamps.fields)].map(getStampRevision));
}

/** Orders records by creation, in the same way on every phone. */
export function compareByCreation(
  first: Stamped<{ id: string }>,
  second: Stamped<{ id: string }>,
): number {
  if (first.stamps.created !== second.stamps.created) {
    return first.stamps.created < second.stamps.created ? -1 : 1;
  }
  return first.record.id < second.record.id ? -1 : 1;
}

/** Both values must be schema output, whose keys have a fixed order. */
export function isSameValue(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  return typeof first === 'object' && JSON.stringify(first) === JSON.stringify(second);
}

export function listFieldNames(first: object, second: object): string[] {
  return Object.keys({ ...first, ...second });
}

export function getField(record: object, field: string): unknown {
  return (record as Record<string, unknown>)[field];
}

export function getList(record: object, field: string): unknown[] {
  return getField(record, field) as unknown[];
}

export function listChangedFields(before: object, after: object): string[] {
  return listFieldNames(before, after).filter(
    (field) => !isSameValue(getField(before, field), getField(after, field)),
  );
}
