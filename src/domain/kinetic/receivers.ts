// A kinetic switch is no node. A receiver, which is an EnOcean proxy model of a powered node, publishes for it.
import { hasRockersAsButtons } from '../devices/capabilities';
import { listRockerElements } from '../devices/rockerElements';
import { compareNames } from '../names';
import type { Device, KineticSwitch } from '../records/schemas';
import { listPrimaryDevices } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';

export interface Receiver {
  /** The primary device of the node, whose plan has the settings of the switch. */
  host: Device;
  /** Which of the node's proxy models. */
  proxyIndex: number;
  elementAddress: number;
  rockerCount: number;
}

export function isKineticSwitch(device: Device | undefined): device is KineticSwitch {
  return device?.kinetic !== undefined;
}

export function listKineticSwitches(data: ZoneData): KineticSwitch[] {
  return [...data.devices.values()].filter(isKineticSwitch);
}

export function listHostedSwitches(data: ZoneData, nodeId: string): KineticSwitch[] {
  return listKineticSwitches(data).filter((each) => each.nodeId === nodeId);
}

function listNodeReceivers(host: Device): Receiver[] {
  const { composition, unicastAddress } = host.node;
  if (composition === null || hasRockersAsButtons(host)) return [];
  return listRockerElements(composition).map((indexes, proxyIndex) => ({
    host,
    proxyIndex,
    elementAddress: unicastAddress + indexes[0],
    rockerCount: indexes.length,
  }));
}

/** Of two switches that a merge has given one proxy model, the older keeps it. */
function findOccupant(switches: KineticSwitch[], receiver: Receiver): KineticSwitch | undefined {
  return switches
    .filter(({ nodeId }) => nodeId === receiver.host.nodeId)
    .filter(({ kinetic }) => kinetic.proxyIndex === receiver.proxyIndex)
    .sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1))[0];
}

/** Undefined when another switch has the proxy model, or a replacing node lacks it. */
export function findReceiver(data: ZoneData, device: KineticSwitch): Receiver | undefined {
  const host = data.devices.get(device.nodeId);
  const receiver = host && listNodeReceivers(host)[device.kinetic.proxyIndex];
  const isOccupant =
    receiver && findOccupant(listKineticSwitches(data), receiver)?.id === device.id;
  return isOccupant ? receiver : undefined;
}

/** The ID of the device whose plan and status have the settings of `deviceId`. */
export function getSettingsHolderId(data: ZoneData, deviceId: string): string {
  const device = data.devices.get(deviceId);
  return isKineticSwitch(device) && findReceiver(data, device) ? device.nodeId : deviceId;
}

/** Of the nodes that the app can configure. */
export function listReceivers(data: ZoneData): Receiver[] {
  return listPrimaryDevices(data)
    .filter(({ node }) => node.state === 'active' && node.isManaged)
    .flatMap(listNodeReceivers);
}

export function isInGroup({ host }: Receiver, groupId: string | null): boolean {
  return groupId !== null && host.groupIds.includes(groupId);
}

/** Those in the group come first, and then those that serve both rockers. */
export function listFreeReceivers(data: ZoneData, groupId: string | null): Receiver[] {
  const switches = listKineticSwitches(data);
  return listReceivers(data)
    .filter((receiver) => findOccupant(switches, receiver) === undefined)
    .sort(
      (a, b) =>
        Number(isInGroup(b, groupId)) - Number(isInGroup(a, groupId)) ||
        b.rockerCount - a.rockerCount ||
        compareNames(a.host.name, b.host.name),
    );
}
