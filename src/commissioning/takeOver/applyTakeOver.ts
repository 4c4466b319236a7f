import type { StoredStatus } from '../../domain/settings/storedStatus';
import type { TakeOverProposal } from '../../domain/takeOver/proposeTakeOver';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';

/**
 * Stores the adopted records and what the devices hold in one write, or throws and changes nothing.
 * The sync engine does the rest, so a crash leaves it waiting like any other edit.
 */
export function applyTakeOver(
  { document, statuses, clock }: ZoneContext,
  sync: SyncEngine,
  { changes, states, links }: TakeOverProposal,
): void {
  const foreignSettingsReadAt = clock.getTimeMs();
  const newStatuses = new Map<string, StoredStatus>();
  for (const [deviceId, { kept }] of links) {
    const status = statuses.get(deviceId);
    const settings = states.get(deviceId) ?? status.settings;
    newStatuses.set(deviceId, {
      ...status,
      settings,
      foreignSettings: kept,
      foreignSettingsReadAt,
    });
  }
  document.commit(changes, newStatuses);
  for (const [deviceId, { removed }] of links) {
    if (!states.has(deviceId)) sync.invalidate(deviceId, removed);
  }
}
