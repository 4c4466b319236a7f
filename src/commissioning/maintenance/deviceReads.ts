import { findModelAddress } from '../../domain/devices/capabilities';
import type { Device } from '../../domain/records/schemas';
import { ModelId, VENDOR_MODEL_ID } from '../../mesh/models';
import type { RequestOptions } from '../../mesh/transport';
import type { ZoneContext } from '../zoneContext';

const LOW_BATTERY_PCT = 20;

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

/** Stores the battery level of a device that has one. */
export async function readBattery(
  { transport, statuses }: ZoneContext,
  device: Device,
  options?: RequestOptions,
): Promise<void> {
  const dst = findModelAddress(device, ModelId.batteryServer);
  if (dst === undefined) return;
  const { params } = await transport.request({ dst, opcode: 'BATTERY_GET', params: {} }, options);
  statuses.update(device.id, { batteryPct: params.batteryPct });
}

/** Stores the network details of a bridge that has the vendor model. */
async function readBridgeInfo(
  { transport, statuses }: ZoneContext,
  device: Device,
  options?: RequestOptions,
): Promise<void> {
  const dst = findModelAddress(device, VENDOR_MODEL_ID);
  if (device.type !== 'bridge' || dst === undefined) return;
  const reply = await transport.request({ dst, opcode: 'BRIDGE_INFO_GET', params: {} }, options);
  statuses.update(device.id, { bridgeInfo: reply.params });
}

/** Reads the battery level and the bridge's network details into the device's status. */
export async function readDetails(
  context: ZoneContext,
  device: Device,
  options?: RequestOptions,
): Promise<void> {
  await readBattery(context, device, options);
  await readBridgeInfo(context, device, options);
}

/** Returns the device's registered fault codes (Bluetooth Assigned Numbers, section 4.2.1). */
export async function readFaults(
  { transport }: ZoneContext,
  device: Device,
  options?: RequestOptions,
): Promise<number[]> {
  const dst = findModelAddress(device, ModelId.healthServer);
  if (dst === undefined || device.node.composition === null) return [];
  const params = { companyId: device.node.composition.companyId };
  const reply = await transport.request({ dst, opcode: 'HEALTH_FAULT_GET', params }, options);
  return reply.params.faults.filter((code) => code !== 0);
}
