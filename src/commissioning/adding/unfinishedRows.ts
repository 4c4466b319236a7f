import { compareStructural, reaction } from 'mobx';
import { z } from 'zod';

import { deviceTypeSchema } from '../../domain/records/schemas';
import type { Unsubscribe } from '../../runtime/Emitter';
import type { QueuedDevice, ZoneProgress } from '../sync/ZoneProgress';
import type { ZoneContext } from '../zoneContext';
import { type AddItem, hasFailedWithoutRecord } from './addItem';
import type { AddItems } from './AddItems';

const UNFINISHED_ROWS_KEY = 'unfinishedAddRows';
/** After this, the installer is probably no longer near the devices. */
const MAX_RESUME_AGE_MS = 60 * 60_000;

const rowSchema = z.object({
  uuid: z.string(),
  typeHint: deviceTypeSchema.nullable(),
  name: z.string(),
  groupId: z.string().nullable(),
  replacedDeviceId: z.string().optional(),
  deviceId: z.string().nullable(),
  hasFailed: z.boolean().default(false),
});
const storedRowsSchema = z.object({ storedAt: z.number(), rows: z.array(rowSchema) });

type UnfinishedRow = z.infer<typeof rowSchema>;

/**
 * Stores the unfinished rows at each change, so that a crash loses none, and adds those without a
 * record to the counts of `progress`. The zone's records tell of the other failed rows.
 */
export function trackUnfinishedRows(
  context: ZoneContext,
  items: AddItems,
  progress: ZoneProgress,
): Unsubscribe {
  const listRows = (): UnfinishedRow[] =>
    [...items.listUnfinished(), ...items.list('failed').filter(hasFailedWithoutRecord)].map(toRow);
  return reaction(
    listRows,
    (rows) => {
      progress.setQueuedDevices(rows.filter(({ deviceId }) => deviceId === null).map(toQueued));
      storeRows(context, rows);
    },
    { equals: compareStructural },
  );
}

/** The stored rows, without what the zone has lost meanwhile. Old ones are returned as failed. */
export function readUnfinishedRows({ document, clock }: ZoneContext): UnfinishedRow[] {
  const stored = document.local.get(UNFINISHED_ROWS_KEY, storedRowsSchema);
  if (stored === undefined || stored.rows.length === 0) return [];
  const isOld = clock.getTimeMs() - stored.storedAt > MAX_RESUME_AGE_MS;
  const { nodes } = document.data;
  // A crash may have come between the commit of a node and the write of its row.
  const unfinishedNodes = [...nodes.values()].filter(({ state }) => state === 'provisioning');
  return stored.rows
    .map((row) => ({
      ...row,
      deviceId: unfinishedNodes.find((node) => node.macOrUuid === row.uuid)?.id ?? row.deviceId,
      hasFailed: row.hasFailed || isOld,
    }))
    .filter(({ deviceId, hasFailed }) => {
      if (deviceId === null) return true;
      // `listInterruptedDevices` reports an old row that has a record.
      return !hasFailed && nodes.has(deviceId) && nodes.get(deviceId)?.state !== 'removing';
    });
}

function toRow(item: AddItem): UnfinishedRow {
  const { uuid, typeHint, name, groupId, replacedDeviceId, deviceId, state } = item;
  return {
    uuid,
    typeHint,
    name,
    groupId,
    replacedDeviceId,
    deviceId,
    hasFailed: state === 'failed',
  };
}

function toQueued({ uuid, name, groupId, typeHint, hasFailed }: UnfinishedRow): QueuedDevice {
  const mayBeLight = typeHint === null || typeHint === 'fixture';
  return { uuid, name, groupId, mayBeLight, countName: hasFailed ? 'failed' : 'waiting' };
}

function storeRows({ document, clock, logger }: ZoneContext, rows: UnfinishedRow[]): void {
  try {
    document.local.set(UNFINISHED_ROWS_KEY, { storedAt: clock.getTimeMs(), rows });
  } catch (error) {
    logger.warn('Add queue was not stored', { rowCount: rows.length, error: String(error) });
  }
}
