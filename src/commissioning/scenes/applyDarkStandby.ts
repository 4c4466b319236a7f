import type { Device } from '../../domain/records/schemas';
import { forEachConcurrently } from '../../runtime/concurrency';
import { createDeviceLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { CommandWatch } from '../lights/CommandWatch';
import { CONCURRENT_LIGHT_LIMIT } from '../lights/LightReservations';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';

/**
 * Call it after a Scene Recall. A tunable-white light that was already in Standby takes the scene's
 * Standby level of 0 without moving to it, but moves at a Set of that property. Never rejects.
 */
export async function applyDarkStandby(
  context: ZoneContext,
  sync: SyncEngine,
  lights: Device[],
  sceneNumber: number,
): Promise<void> {
  const targets = lights.flatMap((light) => {
    const plan = sync.getPlan(light.id);
    const mode = plan?.getValue({ kind: 'scene', sceneNumber })?.mode;
    if (!plan || plan.holdLevels || mode !== 'darkStandby') return [];
    const link = { ...createDeviceLink(context, light), plan };
    return { link, watch: new CommandWatch(link) };
  });
  await forEachConcurrently(targets, CONCURRENT_LIGHT_LIMIT, async ({ link, watch }) => {
    watch.dispose();
    // A later command wins, and an operation applies the recall when it restores the light.
    if (watch.hasCommand || context.statuses.get(link.device.id).pendingRestore) return;
    try {
      await lcClient.setProperties(link, { standbyLevel: 0 });
    } catch (error) {
      const fields = { address: link.device.node.unicastAddress, error: String(error) };
      context.logger.info('Standby level was not applied', fields);
    }
  });
}
