import type { EnOceanCredentials } from '../../mesh/tables/enOcean';
import { listButtons } from '../devices/capabilities';
import { RuleError } from '../errors';
import {
  isKineticSwitch,
  listFreeReceivers,
  listHostedSwitches,
  type Receiver,
} from '../kinetic/receivers';
import { parseName } from '../names';
import {
  getKineticSwitchId,
  type KineticSwitch,
  NO_OUTPUT_INDEX,
  type NodeRecord,
} from '../records/schemas';
import { deleteRecord } from '../records/references';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { createDefaultBindings, fitBindings, putBinding } from './bindingEdits';
import { updateDevice } from './deviceEdits';

export interface KineticSwitchDraft {
  credentials: EnOceanCredentials;
  name: string;
  groupId: string | null;
  receiver: Receiver;
}

/** Throws a `RuleError` if the zone has the switch with `address`. */
export function checkSwitchIsNew(data: ZoneData, address: string): void {
  const existing = data.devices.get(getKineticSwitchId(address));
  if (existing) throw new RuleError({ code: 'switchAlreadyAdded', name: existing.name });
}

function getKineticSwitch(data: ZoneData, deviceId: string): KineticSwitch {
  const device = getRecord(data, 'devices', deviceId);
  if (!isKineticSwitch(device)) throw new Error(`Device ${deviceId} is not a kinetic switch`);
  return device;
}

function checkReceiverIsFree(data: ZoneData, { host, proxyIndex }: Receiver): void {
  const isFree = listFreeReceivers(data, null).some(
    (each) => each.host.id === host.id && each.proxyIndex === proxyIndex,
  );
  if (!isFree) throw new RuleError({ code: 'receiverNotFree', deviceName: host.name });
}

export function addKineticSwitch(
  data: ZoneData,
  { credentials, name, groupId, receiver }: KineticSwitchDraft,
  createdAt: number,
): ZoneChange[] {
  checkSwitchIsNew(data, credentials.address);
  checkReceiverIsFree(data, receiver);
  const group = groupId === null ? undefined : getRecord(data, 'groups', groupId);
  const device: KineticSwitch = {
    id: getKineticSwitchId(credentials.address),
    nodeId: receiver.host.nodeId,
    node: receiver.host.node,
    outputIndex: NO_OUTPUT_INDEX,
    elementIndexes: [],
    sensors: [],
    type: 'kineticSwitch',
    kinetic: { ...credentials, proxyIndex: receiver.proxyIndex },
    name: parseName(name),
    groupIds: group ? [group.id] : [],
    switchMode: false,
    disableMotion: false,
    createdAt,
  };
  return [
    { type: 'put', collection: 'devices', record: device },
    ...(group ? createDefaultBindings(device, group) : []),
  ];
}

/** The switch with `credentials` takes the name, groups, bindings and receiver of `deviceId`. */
export function replaceKineticSwitch(
  data: ZoneData,
  deviceId: string,
  credentials: EnOceanCredentials,
): ZoneChange[] {
  const previous = getKineticSwitch(data, deviceId);
  checkSwitchIsNew(data, credentials.address);
  const id = getKineticSwitchId(credentials.address);
  const record = { ...previous, id, kinetic: { ...previous.kinetic, ...credentials } };
  const bindings = [...data.bindings.values()].filter((each) => each.switchDeviceId === deviceId);
  return [
    { type: 'put', collection: 'devices', record },
    ...bindings.map((binding) => putBinding({ ...binding, switchDeviceId: id })),
    ...deleteRecord(data, 'devices', deviceId),
  ];
}

/** Deletes the binding of a rocker that `receiver` cannot serve. */
export function changeReceiver(data: ZoneData, deviceId: string, receiver: Receiver): ZoneChange[] {
  const device = getKineticSwitch(data, deviceId);
  checkReceiverIsFree(data, receiver);
  const { host, proxyIndex } = receiver;
  const fields = { nodeId: host.nodeId, kinetic: { ...device.kinetic, proxyIndex } };
  return [
    updateDevice(deviceId, fields),
    ...fitBindings(data, { ...device, ...fields, node: host.node }),
  ];
}

/**
 * Fits the bindings of the switches of `node` to the rockers that it serves. A switch that it cannot
 * receive at all keeps them for its next receiver.
 */
export function fitRockerBindings(data: ZoneData, node: NodeRecord): ZoneChange[] {
  return listHostedSwitches(data, node.id)
    .map((device) => ({ ...device, node }))
    .filter((device) => listButtons(device).length > 0)
    .flatMap((device) => fitBindings(data, device));
}

/** Gives the kinetic switches of `previousId` to the node that replaces it. */
export function transferKineticSwitches(
  data: ZoneData,
  previousId: string,
  nodeId: string,
): ZoneChange[] {
  return listHostedSwitches(data, previousId).map(({ id }) => updateDevice(id, { nodeId }));
}
