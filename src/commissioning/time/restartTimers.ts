import type { Device } from '../../domain/records/schemas';
import { listNodeDevices } from '../../domain/records/selectors';
import { hasMeshErrorCode } from '../../mesh/errors';
import { createDeviceLink } from '../clients/deviceLink';
import { schedulerClient } from '../clients/schedulerClient';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { isScheduled } from './scheduledLights';
import { setLightClock } from './setClocks';

/**
 * Writes each scheduler entry of a node again, another phone's too: some firmware arms an entry only
 * when it is written. After a timeout the node keeps `timersPending`.
 */
export async function restartTimers(
  context: ZoneContext,
  sync: SyncEngine,
  nodeId: string,
  { signal, setsClock }: { signal: AbortSignal; setsClock: boolean },
): Promise<void> {
  const rewriteEntries = async (output: Device): Promise<void> => {
    const link = createDeviceLink(context, output, { signal });
    await sync.runBeforeSync(output.id, async () => {
      if (setsClock) await setLightClock(link);
      for (const entry of await schedulerClient.getEntries(link))
        await schedulerClient.setEntry(link, entry);
    });
  };

  try {
    // The outputs of a node share its clock, whichever group they are in.
    for (const output of listNodeDevices(context.document.data, nodeId)) {
      if (signal.aborted) return;
      if (isScheduled(context, output)) await rewriteEntries(output);
    }
    context.findings.clear(nodeId, 'timersPending');
  } catch (error) {
    if (!hasMeshErrorCode(error, 'timeout')) throw error;
  }
}
