import type { EnOceanCredentials } from '../../mesh/tables/enOcean';
import { RuleError } from '../errors';
import {
  isKineticSwitch,
  listFreeReceivers,
  listHostedSwitches,
  type Receiver,
} from '../kinetic/receivers';
import { parseName } from '../names';
import { getKineticSwitchId, type KineticSwitch, NO_OUTPUT_INDEX } from '../records/schemas';
import { findPrimaryGroup, getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { createDefaultBindings, deleteBindings } from './bindingEdits';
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

/** Deletes the binding of a rocker that `receiver` cannot serve. An unbound switch gets the defaults. */
export function changeReceiver(data: ZoneData, deviceId: string, receiver: Receiver): ZoneChange[] {
  const device = getRecord(data, 'devices', deviceId);
  if (!isKineticSwitch(device)) throw new Error(`Device ${deviceId} is not a kinetic switch`);
  checkReceiverIsFree(data, receiver);
  const { host, proxyIndex, rockerCount } = receiver;
  const fields = { nodeId: host.nodeId, kinetic: { ...device.kinetic, proxyIndex } };
  const bindings = [...data.bindings.values()].filter((each) => each.switchDeviceId === deviceId);
  const group = findPrimaryGroup(data, device);
  return [
    updateDevice(deviceId, fields),
    ...(group && bindings.length === 0
      ? createDefaultBindings({ ...device, ...fields, node: host.node }, group)
      : deleteBindings(bindings.filter(({ button }) => button > rockerCount))),
  ];
}

/** Gives the kinetic switches of `previousId` to the node that replaces it. */
export function transferKineticSwitches(
  data: ZoneData,
  previousId: string,
  nodeId: string,
): ZoneChange[] {
  return listHostedSwitches(data, previousId).map(({ id }) => updateDevice(id, { nodeId }));
}
