import { isLight, listButtons } from '../devices/capabilities';
import { parseName } from '../names';
import type { Device, DeviceRecord, Group, SwitchBinding } from '../records/schemas';
import { findRow, getRecord, getRoom, omitInvalidRows } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import {
  createDefaultBindings,
  deleteBindings,
  listButtonActions,
  listSwitchBindings,
  putBinding,
  retargetBindings,
} from './bindingEdits';

export function updateDevice(id: string, fields: Partial<DeviceRecord>): ZoneChange {
  return { type: 'update', collection: 'devices', id, fields };
}

export function renameDevice(data: ZoneData, deviceId: string, name: string): ZoneChange[] {
  return [updateDevice(getRecord(data, 'devices', deviceId).id, { name: parseName(name) })];
}

/**
 * Replaces the device's groups. A sensor or a switch works in one group, so the one that it joins
 * becomes its only one. A light that leaves its room leaves its row. Buttons follow their device from
 * the group that it leaves, and that group's rows, to its next.
 */
export function setDeviceGroups(
  data: ZoneData,
  device: Device,
  requestedIds: string[],
): ZoneChange[] {
  const joinedId = requestedIds.find((groupId) => !device.groupIds.includes(groupId));
  const groupIds =
    joinedId === undefined || isLight(device) ? omitInvalidRows(data, requestedIds) : [joinedId];
  const leftIds = device.groupIds.filter((groupId) => !groupIds.includes(groupId));
  const bindings = listSwitchBindings(data, device).filter(({ targetId }) => {
    const target = data.groups.get(targetId);
    return leftIds.includes(targetId) || (target && leftIds.includes(getRoom(data, target).id));
  });

  const membership = updateDevice(device.id, { groupIds });
  const nextId = isLight(device) ? joinedId : (joinedId ?? groupIds[0]);
  if (nextId === undefined) return [membership, ...detachButtons(device, bindings)];
  const attachment =
    joinedId === undefined ? [] : attachButtons(data, device, getRecord(data, 'groups', joinedId));
  return [membership, ...retargetBindings(bindings, nextId), ...attachment];
}

function detachButtons(device: Device, bindings: SwitchBinding[]): ZoneChange[] {
  if (bindings.length === 0) return [];
  const detachedButtons = bindings.map(({ button, action, isDefault }) => ({
    button,
    action,
    ...(isDefault && { isDefault }),
  }));
  return [updateDevice(device.id, { detachedButtons }), ...deleteBindings(bindings)];
}

/** Binds the device's `detachedButtons` that are still free to `group`. A device that has no bindings at all gets the default ones. */
export function attachButtons(data: ZoneData, device: Device, group: Group): ZoneChange[] {
  const bindings = listSwitchBindings(data, device);
  if (!device.detachedButtons) {
    return bindings.length === 0 ? createDefaultBindings(device, group) : [];
  }
  const attachable = device.detachedButtons.filter(({ button: number, action }) => {
    const button = listButtons(device)[number - 1];
    const isBound = bindings.some((each) => each.button === number && !each.fixedRecall);
    return button && !isBound && listButtonActions(device, button).includes(action);
  });
  const target = { switchDeviceId: device.id, targetType: 'group', targetId: group.id } as const;
  return [
    updateDevice(device.id, { detachedButtons: undefined }),
    ...attachable.map((button) => putBinding({ ...button, ...target })),
  ];
}

/** Makes `groupId` the only group of each device, beside its row there; null takes them out of every group. */
export function moveDevices(
  data: ZoneData,
  deviceIds: string[],
  groupId: string | null,
): ZoneChange[] {
  const groupIds = groupId === null ? [] : [getRecord(data, 'groups', groupId).id];
  return deviceIds.flatMap((id) => {
    const device = getRecord(data, 'devices', id);
    const row = findRow(data, device);
    return setDeviceGroups(
      data,
      device,
      row?.roomId === groupId ? [...groupIds, row.id] : groupIds,
    );
  });
}

/** Makes `groupId` the group that sets the device's sensor behaviour. */
export function setPrimaryGroup(data: ZoneData, deviceId: string, groupId: string): ZoneChange[] {
  const device = getRecord(data, 'devices', deviceId);
  const otherGroupIds = device.groupIds.filter((id) => id !== groupId);
  return setDeviceGroups(data, device, [getRecord(data, 'groups', groupId).id, ...otherGroupIds]);
}
