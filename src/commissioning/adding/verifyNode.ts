import { hasModel } from '../../domain/devices/capabilities';
import { detectDeviceType } from '../../domain/devices/deviceType';
import { fitBindings } from '../../domain/edits/bindingEdits';
import { attachButtons, updateDevice } from '../../domain/edits/deviceEdits';
import { fitRockerBindings } from '../../domain/edits/kineticSwitchEdits';
import { assignOutputs, updateNode } from '../../domain/edits/nodeEdits';
import { RuleError, type RuleViolation } from '../../domain/errors';
import { deleteRecord } from '../../domain/records/references';
import type { Device, DeviceType } from '../../domain/records/schemas';
import { findPrimaryGroup, getRecord, listNodeDevices } from '../../domain/records/selectors';
import type { ZoneChange, ZoneData } from '../../domain/records/zoneData';
import { markAllUnknown } from '../../domain/settings/settingState';
import { formatFirmwareVersion, ModelId } from '../../mesh/models';
import { capabilityClient } from '../clients/capabilityClient';
import { createDeviceLink, type DeviceLink } from '../clients/deviceLink';
import { readDetails } from '../maintenance/deviceReads';
import { verifyGroupSubscriptions } from '../sync/groupSubscriptions';
import type { SyncEngine } from '../sync/SyncEngine';
import type { ZoneContext } from '../zoneContext';
import { createUniqueDefaultName, hasDefaultName } from './deviceNames';
import { DirectLink } from './DirectLink';

interface Verification {
  context: ZoneContext;
  sync: SyncEngine;
  nodeId: string;
  /** Whether an earlier attempt has failed. */
  isResumed: boolean;
  signal: AbortSignal;
  /** Called when the device stays outside its group, because the group cannot take it. */
  onGroupRefused(violation: RuleViolation): void;
}

function getDevice({ context }: Verification, deviceId: string): Device {
  return getRecord(context.document.data, 'devices', deviceId);
}

/** Stores what was read. Only now can it show that `devices` do not fit into their groups. */
function storeCapabilities(
  verification: Verification,
  devices: Device[],
  changes: ZoneChange[],
): void {
  const { document } = verification.context;
  const bindings = devices.flatMap((device) => {
    const group = findPrimaryGroup(document.data, device);
    return group ? attachButtons(document.data, device, group) : [];
  });
  try {
    document.commit([...changes, ...bindings]);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    document.commit([...changes, ...devices.map(({ id }) => updateDevice(id, { groupIds: [] }))]);
    verification.onGroupRefused(error.violation);
  }
}

function createLink(verification: Verification, deviceId: string): DeviceLink {
  const { context, signal } = verification;
  return createDeviceLink(context, getDevice(verification, deviceId), { signal });
}

/** A name that the user has not chosen follows the type. */
function getNameForType(data: ZoneData, device: Device, newType: DeviceType): string {
  if (newType === device.type || !hasDefaultName(device)) return device.name;
  return createUniqueDefaultName(data, newType, device.node.macOrUuid);
}

async function readComposition(verification: Verification): Promise<void> {
  const { context, nodeId } = verification;
  const { data } = context.document;
  const composition = await capabilityClient.getComposition(createLink(verification, nodeId));

  const device = getDevice(verification, nodeId);
  const { node, ...primary } = device;
  primary.name = getNameForType(data, device, detectDeviceType(composition));
  // A replaced sensor may have acted as a switch, which needs this model.
  primary.switchMode &&= hasModel(
    { ...device, node: { ...node, composition } },
    ModelId.onOffClient,
  );
  const others = listNodeDevices(data, nodeId).slice(1);
  const records = assignOutputs(composition, [primary, ...others]);
  const firmware = formatFirmwareVersion(composition);
  const devices = records.map((record) => ({ ...record, node: { ...node, composition } }));
  storeCapabilities(verification, devices, [
    updateNode(nodeId, { composition, firmware }),
    ...records.map((record) => ({ type: 'put', collection: 'devices', record }) as const),
    // A replaced node may have had other buttons, or more outputs.
    ...devices.flatMap((each) => fitBindings(data, each)),
    ...fitRockerBindings(data, { ...node, composition }),
    ...others.slice(records.length - 1).flatMap(({ id }) => deleteRecord(data, 'devices', id)),
  ]);
}

/** The rest of the plan depends on the sensors, so only what their descriptors need is sent first. */
async function readSensors(verification: Verification, deviceId: string): Promise<void> {
  const link = createLink(verification, deviceId);
  const { composition } = link.device.node;
  const canSense = hasModel(link.device, ModelId.sensorServer) && link.device.type !== 'bridge';
  if (!composition || !canSense) return;
  await verification.sync.configureDevice(deviceId, ({ setting }) =>
    setting?.kind === 'binding'
      ? setting.modelId === ModelId.sensorServer
      : setting?.kind === 'appKey' || setting?.kind === 'defaultTtl',
  );

  const sensors = await capabilityClient.getSensors(link);
  const device = getDevice(verification, deviceId);
  const type = detectDeviceType(composition, sensors);
  const name = getNameForType(link.context.document.data, device, type);
  storeCapabilities(verification, [device], [updateDevice(deviceId, { sensors, type, name })]);
}

/** Reads what a provisioned node is, configures its devices, and reads back their subscriptions. */
export async function verifyNode(verification: Verification): Promise<void> {
  const { context, sync, nodeId } = verification;
  const { data } = context.document;
  // An earlier attempt's settings may not have reached the node's flash before a power cut.
  for (const { id } of listNodeDevices(data, nodeId))
    context.statuses.updateSettings(id, markAllUnknown);

  const directLink = new DirectLink(context, getRecord(data, 'nodes', nodeId).unicastAddress);
  try {
    if (verification.isResumed || context.transport.getConnectionState() !== 'connected') {
      await directLink.open();
    }
    await directLink.openIfSlow(readComposition(verification));
    for (const { id } of listNodeDevices(data, nodeId)) {
      await readSensors(verification, id);
      await sync.configureDevice(id);
      const link = createLink(verification, id);
      await verifyGroupSubscriptions(link, sync);
      await readDetails(link);
    }
  } finally {
    directLink.close();
  }
}
