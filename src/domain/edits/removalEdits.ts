import { compareNames, createUniqueName } from '../names';
import { listReferences } from '../records/references';
import type { Device, NodeRecord, SwitchBinding } from '../records/schemas';
import { type StampedRecord, type StampedZone, toZoneData } from '../records/stampedZone';
import { type EditId, getEditId, getFieldStamp } from '../records/stamps';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { deleteBindings, putBinding } from './bindingEdits';

/** `devices` with what leaves the zone with them: their nodes' other outputs and kinetic switches. */
export function listDevicesRemovedWith(data: ZoneData, devices: Device[]): Device[] {
  const deviceIds = new Set(devices.map(({ id }) => id));
  const nodeIds = new Set(devices.filter(({ kinetic }) => !kinetic).map(({ nodeId }) => nodeId));
  return [...data.devices.values()]
    .filter(({ id, nodeId }) => deviceIds.has(id) || nodeIds.has(nodeId))
    .sort((first, second) => compareNames(first.name, second.name));
}

export function findNodeByUuid(data: ZoneData, uuid: string): NodeRecord | undefined {
  return [...data.nodes.values()].find(({ macOrUuid }) => macOrUuid === uuid);
}

/** The node that has replaced the removed `node`, while it is in the zone. */
export function findSuccessor(data: ZoneData, node: NodeRecord): NodeRecord | undefined {
  return node.replacement && findNodeByUuid(data, node.replacement.successorUuid);
}

/**
 * The removed nodes that may still hold their keys. One that confirmed its reset was deleted in the
 * state `removing`, and one whose hardware has been added again must have been reset before.
 */
export function listUnresetNodes(data: ZoneData): NodeRecord[] {
  const primaries = [...data.removedDevices.values()].filter(({ id, nodeId }) => id === nodeId);
  primaries.sort((first, second) => first.createdAt - second.createdAt);
  const latestByUuid = new Map(primaries.map(({ node }) => [node.macOrUuid, node]));
  for (const { macOrUuid } of data.nodes.values()) latestByUuid.delete(macOrUuid);
  return [...latestByUuid.values()].filter(({ replacement, state }) =>
    replacement ? !replacement.isReset : state !== 'removing',
  );
}

/**
 * Restores a deleted node with the devices and bindings that were deleted with it. A device whose
 * name another one has taken since gets `fallbackName`.
 */
export function restoreNode(
  state: StampedZone,
  node: NodeRecord,
  fallbackName: string,
): ZoneChange[] {
  const data = toZoneData(state);
  const { replacement, ...fields } = node;
  const record: NodeRecord = { ...fields, state: node.composition === null ? 'failed' : 'active' };
  const changes: ZoneChange[] = [{ type: 'put', collection: 'nodes', record }];
  const deletion = findDeletionEdit(state.records.nodes.get(node.id));
  const names = [...data.devices.values()].map(({ name }) => name);
  const restoredIds = new Set<string>();
  for (const device of data.removedDevices.values()) {
    const wasInUse =
      device.elementIndexes.length > 0 ||
      findDeletionEdit(state.records.devices.get(device.id)) === deletion;
    if (device.nodeId !== node.id || !wasInUse) continue;
    const name = names.includes(device.name) ? createUniqueName(fallbackName, names) : device.name;
    const groupIds = device.groupIds.filter((groupId) => data.groups.has(groupId));
    changes.push({ type: 'put', collection: 'devices', record: { ...device, name, groupIds } });
    names.push(name);
    restoredIds.add(device.id);
  }
  return [...changes, ...restoreBindings(state, data, restoredIds)];
}

/** The edit that last deleted or restored the record. */
function findDeletionEdit(stamped: StampedRecord | undefined): EditId | undefined {
  return stamped && getEditId(getFieldStamp(stamped.stamps, 'isDeleted'));
}

/**
 * Restores the bindings of `restoredIds` that were deleted with their switch or their light. One
 * whose other end is still removed is deleted again in this edit, so that it returns with that end.
 */
function restoreBindings(
  state: StampedZone,
  data: ZoneData,
  restoredIds: Set<string>,
): ZoneChange[] {
  return [...state.records.bindings.values()].flatMap((stamped) => {
    const binding = stamped.record as SwitchBinding;
    const deviceIds = [binding.switchDeviceId, binding.targetId];
    const wasDeletedWithDevice = deviceIds.some(
      (id) => findDeletionEdit(state.records.devices.get(id)) === findDeletionEdit(stamped),
    );
    const isAffected = stamped.isDeleted && deviceIds.some((id) => restoredIds.has(id));
    if (!isAffected || !wasDeletedWithDevice) return [];
    const isComplete = listReferences('bindings', binding).every(
      ({ collection, id }) => restoredIds.has(id) || data[collection].has(id),
    );
    return [putBinding(binding), ...deleteBindings(isComplete ? [] : [binding])];
  });
}
