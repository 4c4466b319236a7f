import { z } from 'zod';

import type { LocalValues } from '../../storage/LocalValues';
import type { ZoneContext } from '../zoneContext';
import type { SyncCounts } from './syncProgress';

const LAST_SYNCED_KEY = 'lastSyncedAt';

export function readLastSyncedAt(local: LocalValues): number | null {
  return local.get(LAST_SYNCED_KEY, z.number()) ?? null;
}

/** Stores the time at which a confirmation leaves every device saved. */
export class LastSync {
  private hasNewConfirmation = false;

  constructor(private readonly context: ZoneContext) {}

  recordConfirmation(): void {
    this.hasNewConfirmation = true;
  }

  storeIfSaved({ saved, total }: SyncCounts): void {
    const { document, clock, logger } = this.context;
    if (!this.hasNewConfirmation || saved < total) return;
    try {
      document.local.set(LAST_SYNCED_KEY, clock.getTimeMs());
      this.hasNewConfirmation = false;
    } catch (error) {
      logger.error('lastSyncedAt was not stored', { error: String(error) });
    }
  }
}
