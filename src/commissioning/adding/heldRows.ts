import { z } from 'zod';

import { deviceTypeSchema } from '../../domain/schemas';
import type { ZoneContext } from '../zoneContext';
import type { AddItem } from './addItem';

const HELD_ROWS_KEY = 'heldAddRows';
/** After this, the installer is probably no longer near the devices. */
const MAX_HOLD_TIME_MS = 60 * 60_000;

const heldRowSchema = z.object({
  uuid: z.string(),
  typeHint: deviceTypeSchema.nullable(),
  name: z.string(),
  groupId: z.string().nullable(),
  replacedDeviceId: z.string().optional(),
  deviceId: z.string().nullable(),
});
const heldRowsSchema = z.object({ heldAt: z.number(), rows: z.array(heldRowSchema) });

type HeldRow = z.infer<typeof heldRowSchema>;

/** Stores the unfinished rows of a zone that is being closed. A failure only loses the waiting ones. */
export function holdRows({ document, clock, logger }: ZoneContext, items: AddItem[]): void {
  const rows = items.map((item) => heldRowSchema.parse(item));
  try {
    document.local.set(HELD_ROWS_KEY, { heldAt: clock.getTimeMs(), rows });
  } catch (error) {
    logger.warn('Add queue was not stored', { rowCount: rows.length, error: String(error) });
  }
}

/** Returns the rows that were held recently, once, without what the zone has lost meanwhile. */
export function takeHeldRows(context: ZoneContext): HeldRow[] {
  const { document, clock } = context;
  const held = document.local.get(HELD_ROWS_KEY, heldRowsSchema);
  if (held === undefined || held.rows.length === 0) return [];
  holdRows(context, []);
  if (clock.getTimeMs() - held.heldAt > MAX_HOLD_TIME_MS) return [];
  const { devices } = document.data;
  return held.rows.filter(({ deviceId }) => deviceId === null || devices.has(deviceId));
}
