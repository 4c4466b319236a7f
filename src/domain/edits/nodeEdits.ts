import type { Composition } from '../../mesh/models';
import { listOutputElements } from '../devices/capabilities';
import { detectDeviceType } from '../devices/deviceType';
import { createUniqueName } from '../names';
import { findLinkSensor } from '../planning/roomLinks';
import { type Device, type DeviceRecord, getDeviceId, type NodeRecord } from '../records/schemas';
import { findPrimaryGroup, indexMembersByGroup, listNodeDevices } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import {
  deleteBindings,
  listBindingsToTarget,
  listSwitchBindings,
  putBinding,
  retargetBindings,
} from './bindingEdits';
import { updateGroup } from './groupEdits';
import { transferKineticSwitches } from './kineticSwitchEdits';

export function updateNode(id: string, fields: Partial<NodeRecord>): ZoneChange {
  return { type: 'update', collection: 'nodes', id, fields };
}

/** A device that owns every element of `node`, until `listOutputElements` divides them. */
export function createPrimaryDevice(
  node: NodeRecord,
  fields: Pick<DeviceRecord, 'type' | 'name' | 'groupIds' | 'createdAt'>,
): DeviceRecord {
  return {
    id: node.id,
    nodeId: node.id,
    outputIndex: 0,
    elementIndexes: Array.from({ length: node.elementCount }, (_, index) => index),
    sensors: [],
    switchMode: false,
    disableMotion: false,
    ...fields,
  };
}

/** One record for each output, from the node's `devices`. A new one follows the primary device. */
export function assignOutputs(
  composition: Composition,
  devices: [DeviceRecord, ...DeviceRecord[]],
): DeviceRecord[] {
  const [primary] = devices;
  const names = devices.map(({ name }) => name);
  return listOutputElements(composition).map((elementIndexes, outputIndex) => {
    const existing = devices.find((device) => device.outputIndex === outputIndex);
    const name = existing?.name ?? createUniqueName(primary.name, names);
    names.push(name);
    const id = getDeviceId(primary.nodeId, outputIndex);
    const type = detectDeviceType(composition);
    return {
      ...(existing ?? { ...primary, sensors: [] }),
      id,
      outputIndex,
      elementIndexes,
      type,
      name,
    };
  });
}

/** Gives `nodeId` the kinetic switches of `previousId`, and the bindings that target its outputs. */
export function retargetNode(data: ZoneData, previousId: string, nodeId: string): ZoneChange[] {
  const bindingChanges = listNodeDevices(data, previousId).flatMap(({ id, outputIndex }) =>
    retargetBindings(listBindingsToTarget(data, id), getDeviceId(nodeId, outputIndex)),
  );
  return [...bindingChanges, ...transferKineticSwitches(data, previousId, nodeId)];
}

/** Unlike `deleteRecord`, leaves the bindings that `retargetNode` moves. */
export function deleteReplacedNode(data: ZoneData, nodeId: string): ZoneChange[] {
  const deviceChanges = listNodeDevices(data, nodeId).flatMap((device): ZoneChange[] => [
    ...deleteBindings(listSwitchBindings(data, device)),
    { type: 'delete', collection: 'devices', id: device.id },
  ]);
  return [...deviceChanges, { type: 'delete', collection: 'nodes', id: nodeId }];
}

/**
 * Deletes `previous`, and gives the node of `primary` its devices' names, groups, options, bindings
 * and calibrations. The same hardware moves to the group of `primary`, if the user has chosen a new one.
 */
export function supersedeNode(data: ZoneData, previous: NodeRecord, primary: Device): ZoneChange[] {
  const isSameHardware = previous.macOrUuid === primary.node.macOrUuid;
  const changes: ZoneChange[] = [];
  for (const device of listNodeDevices(data, previous.id)) {
    const { outputIndex, name, disableMotion, switchMode, detachedButtons } = device;
    const id = getDeviceId(primary.nodeId, outputIndex);
    const chosenGroupId = primary.groupIds.find(
      (each) => isSameHardware && !device.groupIds.includes(each),
    );
    const record = {
      ...primary,
      id,
      outputIndex,
      name,
      disableMotion,
      switchMode,
      ...(detachedButtons && { detachedButtons }),
      elementIndexes: outputIndex === 0 ? primary.elementIndexes : [],
      groupIds: chosenGroupId ? primary.groupIds : device.groupIds,
    };
    changes.push({ type: 'put', collection: 'devices', record });

    const getNextTargetId = (targetId: string): string => {
      if (chosenGroupId && device.groupIds.includes(targetId)) return chosenGroupId;
      const target = data.devices.get(targetId);
      return target?.nodeId === previous.id
        ? getDeviceId(primary.nodeId, target.outputIndex)
        : targetId;
    };
    for (const binding of listSwitchBindings(data, device)) {
      const targetId = getNextTargetId(binding.targetId);
      changes.push(putBinding({ ...binding, switchDeviceId: id, targetId }));
    }
    for (const { id: groupId, calibration } of data.groups.values()) {
      if (calibration?.sensorDeviceId !== device.id) continue;
      changes.push(updateGroup(groupId, { calibration: { ...calibration, sensorDeviceId: id } }));
    }
    const room = findPrimaryGroup(data, device);
    const members = indexMembersByGroup(data).get(room?.id ?? '') ?? [];
    if (room?.hasLinkAddress && findLinkSensor(data, room, members)?.id === device.id)
      changes.push(updateGroup(room.id, { linkSensorId: id }));
  }
  const replacement = { successorUuid: primary.node.macOrUuid, isReset: false };
  if (!isSameHardware) changes.push(updateNode(previous.id, { replacement }));
  return [
    ...changes,
    ...retargetNode(data, previous.id, primary.nodeId),
    ...deleteReplacedNode(data, previous.id),
  ];
}
