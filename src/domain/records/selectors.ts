import { hasSensor } from '../devices/capabilities';
import { RuleError } from '../errors';
import type { CollectionName } from './collections';
import { type Device, getDeviceId, type Group, type NodeRecord } from './schemas';
import type { Collections, ZoneData, ZoneItems } from './zoneData';

/** The device's groups that exist. The first one sets its sensor behaviour. */
export function listDeviceGroups(data: ZoneData, device: Device): Group[] {
  return device.groupIds.flatMap((groupId) => data.groups.get(groupId) ?? []);
}

/** `listDeviceGroups` without the device's row. */
export function listDeviceRooms(data: ZoneData, device: Device): Group[] {
  return listDeviceGroups(data, device).filter((group) => !isRow(group));
}

export function findPrimaryGroup(
  data: ZoneData,
  device: Pick<Device, 'groupIds'>,
): Group | undefined {
  for (const groupId of device.groupIds) {
    const group = data.groups.get(groupId);
    if (group !== undefined && !isRow(group)) return group;
  }
  return undefined;
}

export function isRow(group: Group): boolean {
  return group.roomId !== undefined;
}

/** The groups that are not rows. */
export function listRooms(data: ZoneData): Group[] {
  return [...data.groups.values()].filter((group) => !isRow(group));
}

/** Oldest first. */
export function listRows(data: ZoneData, roomId: string): Group[] {
  return [...data.groups.values()]
    .filter((group) => group.roomId === roomId)
    .sort(
      (first, second) =>
        first.createdAt - second.createdAt || first.groupAddress - second.groupAddress,
    );
}

/** The groups whose names must differ: the rows of `roomId`, or without it the rooms. */
export function listSiblingGroups(data: ZoneData, { roomId }: Pick<Group, 'roomId'>): Group[] {
  return [...data.groups.values()].filter((group) => group.roomId === roomId);
}

/** The group whose sensor settings apply: a row's room, else the group itself. */
export function getRoom(data: ZoneData, group: Group): Group {
  return data.groups.get(group.roomId ?? '') ?? group;
}

/** A row's name is unique only within its room, so this adds the room's: "Room 104 · Window row". */
export function getFullGroupName(data: ZoneData, group: Group): string {
  return isRow(group) ? `${getRoom(data, group).name} · ${group.name}` : group.name;
}

export function findRow(data: ZoneData, { groupIds }: Pick<Device, 'groupIds'>): Group | undefined {
  return groupIds.map((id) => data.groups.get(id)).find((group) => group && isRow(group));
}

/** A light is in at most one row, which is a row of its primary group. Of several, the last stays. */
export function omitInvalidRows(data: ZoneData, groupIds: string[]): string[] {
  const groups = groupIds.flatMap((id) => data.groups.get(id) ?? []);
  const room = groups.find((group) => !isRow(group));
  const row = room && groups.filter(({ roomId }) => roomId === room.id).at(-1);
  return groupIds.filter((id) => id === row?.id || !data.groups.get(id)?.roomId);
}

export function indexMembersByGroup(data: ZoneData): Map<string, Device[]> {
  const members = new Map<string, Device[]>();
  for (const groupId of data.groups.keys()) members.set(groupId, []);
  for (const device of data.devices.values()) {
    for (const groupId of device.groupIds) members.get(groupId)?.push(device);
  }
  return members;
}

/** The primary device is first. */
export function listNodeDevices(data: ZoneData, nodeId: string): Device[] {
  const devices: Device[] = [];
  for (;;) {
    const device = data.devices.get(getDeviceId(nodeId, devices.length));
    if (!device) return devices;
    devices.push(device);
  }
}

export function listOtherOutputs(data: ZoneData, device: Device): Device[] {
  return listNodeDevices(data, device.nodeId).filter(({ id }) => id !== device.id);
}

/** Removed nodes first, and then the others in order of creation. */
export function listKnownNodes(data: ZoneData): NodeRecord[] {
  return [...[...data.removedDevices.values()].map(({ node }) => node), ...data.nodes.values()];
}

/** One device for each node. */
export function listPrimaryDevices(data: ZoneData): Device[] {
  return [...data.devices.values()].filter(({ outputIndex }) => outputIndex === 0);
}

/** Whether the device sends motion reports to its primary group. */
export function reportsMotion(device: Device): boolean {
  return hasSensor(device, 'motion') && !device.disableMotion && !device.switchMode;
}

/** The members whose motion reports drive the group. A group with any is under automatic control. */
export function listMotionSources(data: ZoneData, groupId: string, members: Device[]): Device[] {
  return members.filter(
    (device) => reportsMotion(device) && findPrimaryGroup(data, device)?.id === groupId,
  );
}

/** Throws a `RuleError` when the record does not exist, for example because an import deleted it. */
export function getRecord<Name extends CollectionName>(
  data: ZoneData,
  collection: Name,
  id: string,
): ZoneItems[Name] {
  const collections: Collections = data;
  const record = collections[collection].get(id);
  if (record === undefined) throw new RuleError({ code: 'recordNotFound', collection, id });
  return record;
}
