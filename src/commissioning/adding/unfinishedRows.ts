import { z } from 'zod';

import { deviceTypeSchema } from '../../domain/records/schemas';
import type { ZoneContext } from '../zoneContext';
import type { AddItem } from './addItem';

const UNFINISHED_ROWS_KEY = 'unfinishedAddRows';
/** After this, the installer is probably no longer near the devices. */
const MAX_AGE_MS = 60 * 60_000;

const rowSchema = z.object({
  uuid: z.string(),
  typeHint: deviceTypeSchema.nullable(),
  name: z.string(),
  groupId: z.string().nullable(),
  replacedDeviceId: z.string().optional(),
  deviceId: z.string().nullable(),
});
const storedRowsSchema = z.object({ storedAt: z.number(), rows: z.array(rowSchema) });

type UnfinishedRow = z.infer<typeof rowSchema>;

/** Stores the unfinished rows of a zone that is being closed. A failure only loses the waiting ones. */
export function storeUnfinishedRows(
  { document, clock, logger }: ZoneContext,
  items: AddItem[],
): void {
  const rows = items.map((item) => rowSchema.parse(item));
  try {
    document.local.set(UNFINISHED_ROWS_KEY, { storedAt: clock.getTimeMs(), rows });
  } catch (error) {
    logger.warn('Add queue was not stored', { rowCount: rows.length, error: String(error) });
  }
}

/** Returns the rows that were stored recently, once, without what the zone has lost meanwhile. */
export function takeUnfinishedRows(context: ZoneContext): UnfinishedRow[] {
  const { document, clock } = context;
  const stored = document.local.get(UNFINISHED_ROWS_KEY, storedRowsSchema);
  if (stored === undefined || stored.rows.length === 0) return [];
  storeUnfinishedRows(context, []);
  if (clock.getTimeMs() - stored.storedAt > MAX_AGE_MS) return [];
  const { devices } = document.data;
  return stored.rows.filter(({ deviceId }) => deviceId === null || devices.has(deviceId));
}
