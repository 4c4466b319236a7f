import { updateDevice } from '../../domain/deviceEdits';
import { getRecord } from '../../domain/selectors';
import { MeshError } from '../../mesh/errors';
import { waitForUnprovisioned } from '../maintenance/advertisements';
import { resetDevice } from '../maintenance/resetDevice';
import type { ZoneContext } from '../zoneContext';

const ADVERTISEMENT_WAIT_MS = 2000;

/**
 * Resolves to whether a device that has a record must be provisioned again. The key is stored
 * before it is sent, so the device may never have received it. A device that shares its address
 * with another, which a merge can show, is reset here to get a new one.
 */
export async function prepareResume(
  context: ZoneContext,
  deviceId: string,
  signal: AbortSignal,
): Promise<{ needsProvisioning: boolean }> {
  const { document } = context;
  const device = getRecord(document.data, 'devices', deviceId);
  const isUnprovisioned = await waitForUnprovisioned(
    context,
    device.macOrUuid,
    ADVERTISEMENT_WAIT_MS,
    signal,
  );
  if (isUnprovisioned || !device.hasAddressConflict) return { needsProvisioning: isUnprovisioned };

  if (signal.aborted) throw new MeshError('cancelled', 'The zone was closed');
  // Only in this state does the shared address stand for this device and its key.
  document.commit([updateDevice(deviceId, { state: 'removing' })]);
  const isReset = await resetDevice(context, device);
  document.commit([updateDevice(deviceId, { state: 'failed' })]);
  if (!isReset)
    throw new MeshError('timeout', `Node ${device.unicastAddress} did not confirm its reset`);
  return { needsProvisioning: true };
}
