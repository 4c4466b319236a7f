import { groupBy } from '../../runtime/groupBy';
import { mapInSteps, type Steps } from '../../runtime/steps';
import { isBatteryPowered } from '../devices/capabilities';
import { type Device, LinkQuality } from '../records/schemas';
import { findPrimaryGroup, listPrimaryDevices } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';

const MAX_CLUSTER_SIZE = 24;

/** A node, with what has been measured of it. */
export interface RadioNode {
  id: string;
  address: number;
  /** Of its primary group, which is taken as its circuit. Null without a group. */
  groupId: string | null;
  isManaged: boolean;
  isBatteryPowered: boolean;
  canRelay: boolean;
  /** Whether it has been chosen as a relay. */
  isRelay: boolean;
  cutOffCount: number;
  /** The `LinkQuality` to each node that it has been measured with, in either direction. */
  qualities: Map<RadioNode, number>;
  /** The chosen relays to which it has a strong link. */
  relays: RadioNode[];
  /** The nodes that are probably near it, itself included: its group, or a part of a large one. */
  cluster: RadioNode[];
}

/** Each list is in the order of the addresses, so that every phone decides alike. */
export interface RadioGraph {
  /** The mains-powered nodes. */
  nodes: RadioNode[];
  clusters: RadioNode[][];
  /** They are only sources of probes, so their links are in their own `qualities` alone. */
  batteryNodes: RadioNode[];
}

/** One measurement: `listener` counts the Heartbeats that it receives directly from `source`. */
export interface Probe {
  source: RadioNode;
  listener: RadioNode;
}

/** The primary devices of the nodes that listen at all times. */
export function listMainsDevices(data: ZoneData): Device[] {
  return listPrimaryDevices(data).filter(
    (device) => device.node.state === 'active' && !isBatteryPowered(device),
  );
}

function listBatteryDevices(data: ZoneData): Device[] {
  return listPrimaryDevices(data).filter(
    (device) => device.node.state === 'active' && isBatteryPowered(device),
  );
}

function createRadioNode(data: ZoneData, device: Device): RadioNode {
  const { id, unicastAddress: address, isManaged, composition } = device.node;
  const survey = data.surveys.get(id);
  const canRelay = isManaged && composition?.features.relay === true;
  return {
    id,
    address,
    groupId: findPrimaryGroup(data, device)?.id ?? null,
    isManaged,
    isBatteryPowered: isBatteryPowered(device),
    canRelay,
    isRelay: canRelay && survey?.isRelay === true,
    cutOffCount: survey?.cutOffCount ?? 0,
    qualities: new Map(),
    relays: [],
    cluster: [],
  };
}

/** Devices are added room by room, so neighbouring addresses are probably near each other. */
function splitIntoClusters(members: RadioNode[]): RadioNode[][] {
  const count = Math.ceil(members.length / MAX_CLUSTER_SIZE);
  const size = Math.ceil(members.length / count);
  return Array.from({ length: count }, (_, index) =>
    members.slice(index * size, (index + 1) * size),
  );
}

function indexByAddress(nodes: RadioNode[]): Map<number, RadioNode> {
  return new Map(nodes.map((node) => [node.address, node]));
}

export function* createRadioGraph(data: ZoneData): Steps<RadioGraph> {
  const nodes = yield* mapInSteps(listMainsDevices(data), (each) => createRadioNode(data, each));
  nodes.sort(compareAddresses);
  const batteryNodes = listBatteryDevices(data).map((each) => createRadioNode(data, each));
  batteryNodes.sort(compareAddresses);
  const nodesByAddress = indexByAddress(nodes);
  const batteryNodesByAddress = indexByAddress(batteryNodes);
  for (const node of nodes) {
    const entries = Object.entries(data.surveys.get(node.id)?.linkQualities ?? {});
    for (const [address, quality] of entries) {
      batteryNodesByAddress.get(Number(address))?.qualities.set(node, quality);
      const other = nodesByAddress.get(Number(address));
      if (!other || other === node) continue;
      const bestQuality = Math.max(quality, node.qualities.get(other) ?? LinkQuality.none);
      node.qualities.set(other, bestQuality);
      other.qualities.set(node, bestQuality);
    }
    yield;
  }
  for (const node of nodes) {
    node.relays = listNeighbours(node, LinkQuality.strong).filter(({ isRelay }) => isRelay);
    yield;
  }
  const clusters = [...groupBy(nodes, ({ groupId }) => groupId ?? '').values()].flatMap(
    splitIntoClusters,
  );
  for (const cluster of clusters) for (const node of cluster) node.cluster = cluster;
  return { nodes, clusters, batteryNodes };
}

export function compareAddresses(first: RadioNode, second: RadioNode): number {
  return first.address - second.address;
}

export function sortAddresses(nodes: RadioNode[]): number[] {
  return [...nodes].sort(compareAddresses).map(({ address }) => address);
}

export function listNeighbours(node: RadioNode, minQuality: number): RadioNode[] {
  const neighbours: RadioNode[] = [];
  node.qualities.forEach((quality, other) => {
    if (quality >= minQuality) neighbours.push(other);
  });
  return neighbours;
}

export function isUntested(first: RadioNode, second: RadioNode): boolean {
  return first !== second && !first.qualities.has(second);
}

/** A node counts the Heartbeats of one source at a time, so only its first probe is kept. */
export function keepFirstProbes(probes: Probe[]): Probe[] {
  return [...groupBy(probes, ({ listener }) => listener).values()].flatMap((each) =>
    each.slice(0, 1),
  );
}

/** The fewest hops from `start` to each relay that it reaches, where `listRelays` gives a node's next hops. */
export function countHops(
  start: RadioNode,
  listRelays: (node: RadioNode) => RadioNode[],
): Map<RadioNode, number> {
  const hopCounts = new Map([[start, 0]]);
  for (const [node, hopCount] of hopCounts) {
    for (const relay of listRelays(node)) {
      if (!hopCounts.has(relay)) hopCounts.set(relay, hopCount + 1);
    }
  }
  return hopCounts;
}

/** The sets of `relays` that reach each other, the largest first. */
export function listComponents(
  relays: RadioNode[],
  listRelays: (node: RadioNode) => RadioNode[],
): Set<RadioNode>[] {
  const components: Set<RadioNode>[] = [];
  for (const relay of relays) {
    if (components.some((component) => component.has(relay))) continue;
    components.push(new Set(countHops(relay, listRelays).keys()));
  }
  return components.sort((first, second) => second.size - first.size);
}
