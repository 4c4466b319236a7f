import { compareNames, createUniqueName } from '../names';
import { getTarget } from '../records/collections';
import type { Device, NodeRecord, SwitchBinding } from '../records/schemas';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { putBinding } from './bindingEdits';

/** What the tombstones of a node and its devices do not say. */
interface RestoredContent {
  /** The bindings and kinetic switches that were deleted with the node. */
  bindings: SwitchBinding[];
  kineticSwitchIds: string[];
  /** For a device whose name another one has taken since. */
  fallbackName: string;
}

/** `devices` with what leaves the zone with them: their nodes' other outputs and kinetic switches. */
export function listDevicesRemovedWith(data: ZoneData, devices: Device[]): Device[] {
  const deviceIds = new Set(devices.map(({ id }) => id));
  const nodeIds = new Set(devices.filter(({ kinetic }) => !kinetic).map(({ nodeId }) => nodeId));
  return [...data.devices.values()]
    .filter(({ id, nodeId }) => deviceIds.has(id) || nodeIds.has(nodeId))
    .sort((first, second) => compareNames(first.name, second.name));
}

/** Those of `bindings` whose switch or target is a device of the node. */
export function listNodeBindings(
  data: ZoneData,
  nodeId: string,
  bindings: SwitchBinding[],
): SwitchBinding[] {
  return bindings.filter(({ switchDeviceId, targetId }) =>
    [switchDeviceId, targetId].some((id) => data.devices.get(id)?.nodeId === nodeId),
  );
}

/** Whether the hardware of the removed `node` is in the zone as another node. */
export function isAddedAgain(data: ZoneData, node: NodeRecord): boolean {
  return [...data.nodes.values()].some(({ macOrUuid }) => macOrUuid === node.macOrUuid);
}

/** Restores a deleted node. A button that has been bound since keeps its new binding. */
export function restoreNode(
  data: ZoneData,
  node: NodeRecord,
  { bindings, kineticSwitchIds, fallbackName }: RestoredContent,
): ZoneChange[] {
  const state = node.composition === null ? 'failed' : 'active';
  const changes: ZoneChange[] = [{ type: 'put', collection: 'nodes', record: { ...node, state } }];
  const names = [...data.devices.values()].map(({ name }) => name);
  const restoredIds = new Set<string>();
  for (const device of data.removedDevices.values()) {
    const wasInUse = device.elementIndexes.length > 0 || kineticSwitchIds.includes(device.id);
    if (device.nodeId !== node.id || !wasInUse) continue;
    const name = names.includes(device.name) ? createUniqueName(fallbackName, names) : device.name;
    const groupIds = device.groupIds.filter((groupId) => data.groups.has(groupId));
    changes.push({ type: 'put', collection: 'devices', record: { ...device, name, groupIds } });
    names.push(name);
    restoredIds.add(device.id);
  }
  const restoredBindings = bindings.filter(
    (binding) =>
      !data.bindings.has(binding.id) &&
      (restoredIds.has(binding.switchDeviceId) || data.devices.has(binding.switchDeviceId)) &&
      (restoredIds.has(binding.targetId) ||
        data[getTarget(binding).collection].has(binding.targetId)),
  );
  return [...changes, ...restoredBindings.map(putBinding)];
}
