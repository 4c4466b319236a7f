import { parseName } from '../names';
import type { Device, DeviceRecord } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import {
  createDefaultBindings,
  deleteBindings,
  listSwitchBindings,
  retargetBindings,
} from './bindingEdits';

export function updateDevice(id: string, fields: Partial<DeviceRecord>): ZoneChange {
  return { type: 'update', collection: 'devices', id, fields };
}

export function renameDevice(data: ZoneData, deviceId: string, name: string): ZoneChange[] {
  return [updateDevice(getRecord(data, 'devices', deviceId).id, { name: parseName(name) })];
}

/**
 * Replaces the device's groups. A switch's buttons follow it from the group that it leaves to the
 * one that it joins, and a switch with no bindings gets the default ones.
 */
export function setDeviceGroups(data: ZoneData, device: Device, groupIds: string[]): ZoneChange[] {
  const joinedGroupId = groupIds.find((groupId) => !device.groupIds.includes(groupId));
  const leftGroupIds = device.groupIds.filter((groupId) => !groupIds.includes(groupId));
  const bindings = listSwitchBindings(data, device);
  const affectedBindings = bindings.filter((binding) => leftGroupIds.includes(binding.targetId));

  const membership = updateDevice(device.id, { groupIds });
  if (joinedGroupId === undefined) return [membership, ...deleteBindings(affectedBindings)];
  if (bindings.length === 0) {
    return [membership, ...createDefaultBindings(device, getRecord(data, 'groups', joinedGroupId))];
  }
  return [membership, ...retargetBindings(affectedBindings, joinedGroupId)];
}

/** Makes `groupId` the only group of each device; null takes them out of every group. */
export function moveDevices(
  data: ZoneData,
  deviceIds: string[],
  groupId: string | null,
): ZoneChange[] {
  const groupIds = groupId === null ? [] : [getRecord(data, 'groups', groupId).id];
  return deviceIds.flatMap((id) => setDeviceGroups(data, getRecord(data, 'devices', id), groupIds));
}

/** Makes `groupId` the group that sets the device's sensor behaviour. */
export function setPrimaryGroup(data: ZoneData, deviceId: string, groupId: string): ZoneChange[] {
  const device = getRecord(data, 'devices', deviceId);
  const otherGroupIds = device.groupIds.filter((id) => id !== groupId);
  return setDeviceGroups(data, device, [getRecord(data, 'groups', groupId).id, ...otherGroupIds]);
}
