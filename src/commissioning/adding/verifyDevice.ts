import { createDefaultBindings, listSwitchBindings } from '../../domain/bindingEdits';
import { detectDeviceType, isLight } from '../../domain/capabilities';
import { updateDevice } from '../../domain/deviceEdits';
import { RuleError, type RuleViolation } from '../../domain/errors';
import type { Device } from '../../domain/schemas';
import { findPrimaryGroup, getRecord, listDeviceGroups } from '../../domain/selectors';
import { MeshError } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import { readDetails } from '../maintenance/deviceReads';
import { createSettingKey } from '../../domain/settingKeys';
import { listLightModels } from '../planner/lightInputs';
import { APP_KEY_KEY } from '../planner/planDeviceConfig';
import { listSensorServerAddresses } from '../planner/sensors';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { createDefaultName } from './deviceNames';
import { DirectLink } from './DirectLink';

interface Verification {
  context: ZoneContext;
  sync: SyncEngine;
  deviceId: string;
  /** Whether an earlier attempt has failed. */
  isResumed: boolean;
  signal: AbortSignal;
  /** Called when the device stays outside its group, because the group cannot take it. */
  onGroupRefused(violation: RuleViolation): void;
}

function getDevice({ context, deviceId }: Verification): Device {
  return getRecord(context.document.data, 'devices', deviceId);
}

/** Stores what was read. Only now can it show that the device does not fit into its group. */
function storeCapabilities(verification: Verification, fields: Partial<Device>): void {
  const { document } = verification.context;
  const device = { ...getDevice(verification), ...fields };
  const group = findPrimaryGroup(document.data, device);
  const needsBindings = group && listSwitchBindings(document.data, device).length === 0;
  const bindings = needsBindings ? createDefaultBindings(device, group) : [];
  try {
    document.commit([updateDevice(device.id, fields), ...bindings]);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    document.commit([updateDevice(device.id, { ...fields, groupIds: [] })]);
    verification.onGroupRefused(error.violation);
  }
}

async function readComposition(verification: Verification): Promise<void> {
  const { context, signal } = verification;
  const dst = getDevice(verification).unicastAddress;
  const request = { dst, opcode: 'CONFIG_COMPOSITION_GET', params: {} } as const;
  const { composition } = (await context.transport.request(request, { signal })).params;

  const device = getDevice(verification);
  const { length } = composition.elements;
  if (length !== device.elementCount) {
    const message = `Composition has ${length} elements, expected ${device.elementCount}`;
    throw new MeshError('refused', message);
  }
  const type = detectDeviceType(composition);
  const hasDefaultName = device.name === createDefaultName(device.type, device.macOrUuid);
  storeCapabilities(verification, {
    composition,
    type,
    name: hasDefaultName ? createDefaultName(type, device.macOrUuid) : device.name,
    firmware: `${composition.versionId >> 8}.${composition.versionId & 0xff}`,
  });
}

/** The rest of the plan depends on the sensors, so only what their descriptors need is sent first. */
async function readSensors(verification: Verification): Promise<void> {
  const { context, sync, deviceId, signal } = verification;
  const device = getDevice(verification);
  const addresses = listSensorServerAddresses(device);
  if (addresses.length === 0) return;
  const keys = addresses.map((address) =>
    createSettingKey('binding', address, ModelId.sensorServer),
  );
  await sync.configureDevice(deviceId, (key) => [APP_KEY_KEY, 'defaultTtl', ...keys].includes(key));

  const sensors: Device['sensors'] = [];
  for (const dst of addresses) {
    const request = { dst, opcode: 'SENSOR_DESCRIPTOR_GET', params: {} } as const;
    const { properties } = (await context.transport.request(request, { signal })).params;
    const elementIndex = dst - device.unicastAddress;
    const hasMotion = properties.some((property) => property !== 'lux');
    if (hasMotion) sensors.push({ elementIndex, kind: 'motion' });
    if (properties.includes('lux')) sensors.push({ elementIndex, kind: 'lux' });
  }
  storeCapabilities(verification, { sensors });
}

async function checkGroupSubscriptions(verification: Verification): Promise<void> {
  const { context, signal } = verification;
  const device = getDevice(verification);
  const [params] = listLightModels(device);
  if (!isLight(device) || !params) return;

  const groups = listDeviceGroups(context.document.data, device);
  const request = {
    dst: device.unicastAddress,
    opcode: 'CONFIG_SUBSCRIPTION_GET',
    params,
  } as const;
  const { addresses } = (await context.transport.request(request, { signal })).params;
  const missing = groups.find((group) => !addresses.includes(group.groupAddress));
  if (missing) {
    throw new MeshError('refused', `Subscription to ${missing.groupAddress} did not read back`);
  }
}

/** Reads what a provisioned device is, configures it, and reads back its group subscriptions. */
export async function verifyDevice(verification: Verification): Promise<void> {
  const { context, sync, deviceId } = verification;
  // An earlier attempt's settings may not have reached the device's flash before a power cut.
  sync.invalidate(deviceId, Object.keys(context.statuses.get(deviceId).confirmed));

  const link = new DirectLink(context, getDevice(verification).unicastAddress);
  try {
    if (verification.isResumed || context.transport.getConnectionState() !== 'connected') {
      await link.open();
    }
    await link.openIfSlow(readComposition(verification));
    await readSensors(verification);
    await sync.configureDevice(deviceId);
    await checkGroupSubscriptions(verification);
    await readDetails(context, getDevice(verification), { signal: verification.signal });
  } finally {
    link.close();
  }
}
