import { z } from 'zod';

const REVISION_DIGITS = 10;
const TIME_DIGITS = 10;
const TIME_RADIX = 36;

/** `<revision>@<installation ID>`, which identifies one commit. The revision is zero-padded. */
export type EditId = string;

/**
 * `t<time in base 36>-<EditId>`. Stamps order as strings: by time, then by revision. One without a
 * time, as formats 1 to 3 wrote, is only an `EditId` and orders before all others. One that replaces
 * a stamp from a clock that was ahead is `t<that time>.<its own time>-<EditId>`.
 */
export type Stamp = string;

export const editIdSchema = z.string().regex(/^\d{10}@[\w-]{0,80}$/);
const stampSchema = z.string().regex(/^(t[\da-z]{10}(\.[\da-z]{10})?-)?\d{10}@[\w-]{0,80}$/);

/** Of what no installation wrote. Every edit is later, and every phone has seen it. */
export const ORIGIN_STAMP: Stamp = createEditId(0, '');

/** Gives an edit the earliest stamps that follow the ones it replaces. */
export const IMPLIED_TIME_MS = 0;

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

export function createEditId(revision: number, installationId: string): EditId {
  return `${String(revision).padStart(REVISION_DIGITS, '0')}@${installationId}`;
}

/**
 * The stamp orders after `replacedStamps`, so an edit wins over the values that its author has seen
 * even if a phone's clock is wrong. Two edits that replace one stamp still order by their `timeMs`.
 */
export function createStamp(editId: EditId, timeMs: number, replacedStamps: Stamp[] = []): Stamp {
  const replaced = replacedStamps.reduce((latest, each) => (each > latest ? each : latest), '');
  const ownPart = `${encodeTime(timeMs)}-${editId}`;
  if (`t${ownPart}` >= replaced) return `t${ownPart}`;
  const replacedTimeMs = parseInt(replaced.slice(1, 1 + TIME_DIGITS), TIME_RADIX);
  const stamp = `t${encodeTime(replacedTimeMs)}.${ownPart}`;
  return stamp >= replaced ? stamp : `t${encodeTime(replacedTimeMs + 1)}.${ownPart}`;
}

function encodeTime(timeMs: number): string {
  return Math.max(0, Math.floor(timeMs)).toString(TIME_RADIX).padStart(TIME_DIGITS, '0');
}

export function createStamped<Value>(record: Value, stamp: Stamp): Stamped<Value> {
  return { record, stamps: { created: stamp, fields: {} }, isDeleted: false };
}

/** By the clock of the stamp's author. 0 for a stamp without a time. */
export function getStampTimeMs(stamp: Stamp): number {
  if (!stamp.startsWith('t')) return 0;
  const endIndex = stamp.indexOf('-');
  return parseInt(stamp.slice(endIndex - TIME_DIGITS, endIndex), TIME_RADIX);
}

export function isImpliedStamp(stamp: Stamp): boolean {
  return stamp.startsWith('t') && getStampTimeMs(stamp) === IMPLIED_TIME_MS;
}

export function getEditId(stamp: Stamp): EditId {
  return stamp.slice(stamp.indexOf('@') - REVISION_DIGITS);
}

export function getStampRevision(stamp: Stamp): number {
  return Number(getEditId(stamp).slice(0, REVISION_DIGITS));
}

export function getStampInstallationId(stamp: Stamp): string {
  return stamp.slice(stamp.indexOf('@') + 1);
}

export function getFieldStamp(stamps: Stamps, field: string): Stamp {
  return stamps.fields[field] ?? stamps.created;
}

export function listStamps(stamps: Stamps): Stamp[] {
  return [stamps.created, ...Object.values(stamps.fields)];
}

/** The version vector of `stamps`: the last edit of each installation, in ascending order. */
export function listLatestEdits(stamps: Stamp[]): EditId[] {
  const latestEdits = new Map<string, EditId>();
  for (const stamp of stamps) {
    const installationId = getStampInstallationId(stamp);
    const editId = getEditId(stamp);
    if (editId > (latestEdits.get(installationId) ?? ORIGIN_STAMP)) {
      latestEdits.set(installationId, editId);
    }
  }
  return [...latestEdits.values()].sort();
}

/** Whether a zone with the version vector `latestEdits` holds the edit `stamp`, or has replaced it. */
export function hasSeenEdit(latestEdits: EditId[], stamp: Stamp): boolean {
  const installationId = getStampInstallationId(stamp);
  const latest = latestEdits.find((editId) => getStampInstallationId(editId) === installationId);
  return getEditId(stamp) <= (latest ?? ORIGIN_STAMP);
}

/** Orders records by creation, in the same way on every phone and whatever their clocks say. */
export function compareByCreation(
  first: Stamped<{ id: string }>,
  second: Stamped<{ id: string }>,
): number {
  const firstEditId = getEditId(getFieldStamp(first.stamps, 'id'));
  const secondEditId = getEditId(getFieldStamp(second.stamps, 'id'));
  if (firstEditId !== secondEditId) return firstEditId < secondEditId ? -1 : 1;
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
  return (getField(record, field) ?? []) as unknown[];
}

export function listChangedFields(before: object, after: object): string[] {
  return listFieldNames(before, after).filter(
    (field) => !isSameValue(getField(before, field), getField(after, field)),
  );
}
