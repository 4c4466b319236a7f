import { compareStructural, reaction } from 'mobx';
import { z } from 'zod';

import type { SyncEngine } from '../commissioning/sync/SyncEngine';
import type { ZoneContext } from '../commissioning/zoneContext';
import type { Unsubscribe } from '../runtime/Emitter';
import type { Logger } from '../runtime/logger';
import type { LocalValues } from '../storage/LocalValues';

const OVERVIEW_KEY = 'overview';

const zoneOverviewSchema = z.object({
  /** One entry per group; null where no light has reported. */
  groupLights: z.array(z.object({ level: z.number(), cctK: z.number().nullable() }).nullable()),
  attentionCount: z.int(),
  hasUnsavedChanges: z.boolean().default(false),
  manualGroupIds: z.array(z.string()),
});

/** The last known state of a zone, which the Zone list shows while the zone is closed. */
export type ZoneOverview = z.infer<typeof zoneOverviewSchema>;

const EMPTY_OVERVIEW: ZoneOverview = {
  groupLights: [],
  attentionCount: 0,
  hasUnsavedChanges: false,
  manualGroupIds: [],
};

export function readZoneOverview(local: LocalValues): ZoneOverview {
  return local.get(OVERVIEW_KEY, zoneOverviewSchema) ?? EMPTY_OVERVIEW;
}

/** A failed write only leaves the previous overview in place. */
export function updateZoneOverview(
  local: LocalValues,
  fields: Partial<ZoneOverview>,
  logger: Logger,
): void {
  const previous = readZoneOverview(local);
  const overview = { ...previous, ...fields };
  try {
    if (!compareStructural(overview, previous)) local.set(OVERVIEW_KEY, overview);
  } catch (error) {
    logger.warn('Storing the zone overview failed', { error: String(error) });
  }
}

/** Stores `hasUnsavedChanges` at each change, so that it is also right after a crash. */
export function trackUnsavedChanges(
  { document, logger }: ZoneContext,
  sync: SyncEngine,
): Unsubscribe {
  /** Undefined while the stored value is right, or not every device has been compared. */
  const findCorrection = (): boolean | undefined => {
    const { waiting, failed, comparing } = sync.counts;
    const isUnsaved = waiting + failed + comparing > 0;
    if (isUnsaved === readZoneOverview(document.local).hasUnsavedChanges) return undefined;
    const isCompared = sync.progress.comparedCount >= document.data.devices.size;
    return isUnsaved || isCompared ? isUnsaved : undefined;
  };
  return reaction(
    findCorrection,
    (hasUnsavedChanges) => {
      if (hasUnsavedChanges !== undefined)
        updateZoneOverview(document.local, { hasUnsavedChanges }, logger);
    },
    { fireImmediately: true },
  );
}
