// Who publishes to each group's lights, and over which nodes.
import { mapInSteps, type Steps } from '../../runtime/steps';
import { isLight } from '../devices/capabilities';
import { listTargetRoomIds } from '../edits/targetUsage';
import { type Device, type GroupTtls, LinkQuality, type Tuning } from '../records/schemas';
import { indexMembersByGroup, listRooms } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { compareAddresses, listNeighbours, type RadioGraph, type RadioNode } from './radioGraph';

/** Each list is in the order of the addresses. */
export interface RadioGroup {
  id: string;
  /** The nodes of its lights. */
  listeners: RadioNode[];
  /** Its mains-powered members, and the mains-powered switches that have a button for it alone. */
  publishers: RadioNode[];
  batteryMembers: RadioNode[];
  storedTtls: GroupTtls | undefined;
}

/** The nodes that relay under one tuning, whether they were chosen or have just not been disabled. */
export interface Relaying {
  isRelaying(node: RadioNode): boolean;
  /** Those to which `node` has a strong link. */
  listRelays(node: RadioNode): RadioNode[];
}

export function createRelaying({ nonRelayAddresses }: Tuning): Relaying {
  const disabledAddresses = new Set(nonRelayAddresses);
  const relaysByNode = new Map<RadioNode, RadioNode[]>();
  const isRelaying = ({ canRelay, isRelay, address }: RadioNode): boolean =>
    canRelay && (isRelay || !disabledAddresses.has(address));
  return {
    isRelaying,
    listRelays(node) {
      const relays =
        relaysByNode.get(node) ?? listNeighbours(node, LinkQuality.strong).filter(isRelaying);
      relaysByNode.set(node, relays);
      return relays;
    },
  };
}

/** By group ID, the switches that have a button for that group alone. */
function indexSwitches(data: ZoneData): Map<string, Device[]> {
  const switches = new Map<string, Device[]>();
  for (const binding of data.bindings.values()) {
    const device = data.devices.get(binding.switchDeviceId);
    const [groupId, ...others] = listTargetRoomIds(data, binding);
    if (device && groupId && others.length === 0)
      switches.set(groupId, [...(switches.get(groupId) ?? []), device]);
  }
  return switches;
}

function createNodeFinder(nodes: RadioNode[]): (devices: Device[]) => RadioNode[] {
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  return (devices) =>
    [...new Set(devices.flatMap(({ nodeId }) => nodesById.get(nodeId) ?? []))].sort(
      compareAddresses,
    );
}

/** The rooms that have lights. A row has the TTLs of its room. */
export function* listRadioGroups(data: ZoneData, graph: RadioGraph): Steps<RadioGroup[]> {
  const findMainsNodes = createNodeFinder(graph.nodes);
  const findBatteryNodes = createNodeFinder(graph.batteryNodes);
  const switches = indexSwitches(data);
  const membersByGroup = indexMembersByGroup(data);
  const groups = yield* mapInSteps(listRooms(data), ({ id }) => {
    const members = membersByGroup.get(id) ?? [];
    return {
      id,
      listeners: findMainsNodes(members.filter(isLight)),
      publishers: findMainsNodes([...members, ...(switches.get(id) ?? [])]),
      batteryMembers: findBatteryNodes(members),
      storedTtls: data.groupTtls.get(id),
    };
  });
  return groups.filter(({ listeners }) => listeners.length > 0);
}
