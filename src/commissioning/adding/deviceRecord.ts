import { bytesToHex } from '@noble/hashes/utils.js';

import { deleteBindings, getBindingId, listSwitchBindings } from '../../domain/bindingEdits';
import { inheritFromDevice } from '../../domain/deviceEdits';
import { updateGroup } from '../../domain/groupEdits';
import type { Device } from '../../domain/schemas';
import type { ZoneChange, ZoneData } from '../../domain/zoneData';
import type { MeshNode } from '../../mesh/transport';
import { createUuid } from '../../runtime/random';
import type { ZoneContext } from '../zoneContext';
import type { AddItem } from './addItem';
import { createDefaultName } from './deviceNames';

export function createDeviceRecord(context: ZoneContext, item: AddItem, node: MeshNode): Device {
  const { groupId } = item;
  const type = item.typeHint ?? 'fixture';
  return {
    id: createUuid(context.random),
    macOrUuid: item.uuid,
    unicastAddress: node.address,
    elementCount: node.elementCount,
    deviceKey: bytesToHex(node.deviceKey),
    composition: null,
    sensors: [],
    type,
    name: createDefaultName(type, item.uuid),
    firmware: '',
    groupIds: groupId !== null && context.document.data.groups.has(groupId) ? [groupId] : [],
    state: 'provisioning',
    switchMode: false,
    disableMotion: false,
    isManaged: true,
    createdAt: context.clock.getTimeMs(),
  };
}

/**
 * Deletes `previous` and gives `device` its name, groups and bindings. A record that was provisioned
 * earlier for the same hardware passes them on too, unless the user has chosen another group.
 */
export function supersedeDevice(data: ZoneData, previous: Device, device: Device): ZoneChange[] {
  const isSameHardware = previous.macOrUuid === device.macOrUuid;
  const keepsChosenGroup =
    isSameHardware && device.groupIds.some((id) => !previous.groupIds.includes(id));
  const ownBindings = listSwitchBindings(data, previous);
  const changes = [
    ...inheritFromDevice(data, previous.id, device.id),
    ...deleteBindings(ownBindings),
  ];

  const groupIds = keepsChosenGroup ? device.groupIds : previous.groupIds;
  const fields = { groupIds, switchMode: isSameHardware && previous.switchMode };
  changes.push({ type: 'update', collection: 'devices', id: device.id, fields });
  for (const binding of keepsChosenGroup ? [] : ownBindings) {
    const id = getBindingId(device.id, binding.button);
    const record = { ...binding, id, switchDeviceId: device.id };
    changes.push({ type: 'put', collection: 'bindings', record });
  }
  for (const { id, calibration } of data.groups.values()) {
    if (calibration?.sensorDeviceId !== previous.id) continue;
    changes.push(updateGroup(id, { calibration: { ...calibration, sensorDeviceId: device.id } }));
  }
  return [...changes, { type: 'delete', collection: 'devices', id: previous.id }];
}
