import { findModelAddress } from '../../domain/devices/capabilities';
import { ModelId, VENDOR_MODEL_ID } from '../../mesh/models';
import type { DeviceLink } from '../clients/deviceLink';

const LOW_BATTERY_PCT = 20;

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

/** Stores the battery level of a device that has one. */
export async function readBattery({ context, device, request }: DeviceLink): Promise<void> {
  const dst = findModelAddress(device, ModelId.batteryServer);
  if (dst === undefined) return;
  const { params } = await request({ dst, opcode: 'BATTERY_GET', params: {} });
  context.statuses.update(device.id, { batteryPct: params.batteryPct });
}

/** Stores the network details of a bridge that has the vendor model. */
async function readBridgeInfo({ context, device, request }: DeviceLink): Promise<void> {
  const dst = findModelAddress(device, VENDOR_MODEL_ID);
  if (device.type !== 'bridge' || dst === undefined) return;
  const reply = await request({ dst, opcode: 'BRIDGE_INFO_GET', params: {} });
  context.statuses.update(device.id, { bridgeInfo: reply.params });
}

/** Reads the battery level and the bridge's network details into the device's status. */
export async function readDetails(link: DeviceLink): Promise<void> {
  await readBattery(link);
  await readBridgeInfo(link);
}

/**
 * Stores the node's registered fault codes (Bluetooth Assigned Numbers, section 4.2.1) as its finding.
 * Returns null for a device without a Health Server.
 */
export function readFaults(link: DeviceLink): Promise<number[] | null> {
  return requestFaults(link, 'HEALTH_FAULT_GET');
}

/**
 * A node keeps a fault registered after its cause has gone. Firmware need not register a present
 * fault again, so only the user may decide to clear.
 */
export async function clearFaults(link: DeviceLink): Promise<void> {
  await requestFaults(link, 'HEALTH_FAULT_CLEAR');
}

async function requestFaults(
  { context, device, request }: DeviceLink,
  opcode: 'HEALTH_FAULT_GET' | 'HEALTH_FAULT_CLEAR',
): Promise<number[] | null> {
  const dst = findModelAddress(device, ModelId.healthServer);
  if (dst === undefined || device.node.composition === null) return null;
  const params = { companyId: device.node.composition.companyId };
  const reply = await request({ dst, opcode, params });
  const faultCodes = reply.params.faults.filter((code) => code !== 0);
  if (faultCodes.length > 0) context.findings.record(device.nodeId, 'fault', { faultCodes });
  else context.findings.clear(device.nodeId, 'fault');
  return faultCodes;
}
