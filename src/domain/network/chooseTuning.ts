// Derives the relays and TTLs from a complete survey. What is not measured keeps relaying, with the default TTL.
import { groupBy } from '../../runtime/groupBy';
import { mapInSteps, type Steps } from '../../runtime/steps';
import { isLight } from '../devices/capabilities';
import { listTargetRoomIds } from '../edits/targetUsage';
import type { ZoneIndex } from '../planning/zoneIndex';
import { type GroupTtls, LinkQuality, type Tuning } from '../records/schemas';
import { listRooms } from '../records/selectors';
import {
  countHops,
  listComponents,
  listNeighbours,
  type RadioGraph,
  type RadioNode,
} from './radioGraph';
import { getTuning, UNTUNED_DEFAULT_TTL } from './tuning';

/** Each change rewrites every node, so the steps are coarse. */
const DEFAULT_TTLS = [UNTUNED_DEFAULT_TTL, 24, 48, 96];
const MAX_TTL = 127;
/** The lowest TTL that a relay repeats, and that a proxy passes to the phone. */
const MIN_RELAYED_TTL = 2;
/** Allows for a detour around a relay that has failed. */
const PATH_MARGIN_FACTOR = 1.5;
const MIN_SPARE_HOP_COUNT = 2;
/** With fewer nodes per hop, a zone is a line or an aisle. It has few detours, and air to spare. */
const MIN_NODES_PER_LAYER = 16;
/** This few relays lose too many of the messages that must pass them. */
const MAX_BOTTLENECK_RELAY_COUNT = 4;
/** The first and last layers of any zone are narrow, so a bottleneck has this share of the relays on each side. */
const MIN_SIDE_SHARE = 0.15;
/** The first layer is always one relay, which alone would be that share of a small zone. */
const MIN_SIDE_RELAY_COUNT = 2;
/** After this many cut-offs of one node, the measurements are not trusted and every node relays. */
const MAX_CUT_OFF_COUNT = 2;

/** Weak links count here: a survey ends with one only where it has found no better. */
function listLinkedRelays(node: RadioNode): RadioNode[] {
  return listNeighbours(node, LinkQuality.poor).filter(({ isRelay }) => isRelay);
}

/** Whether a node that the survey has not attached was sought while no relay was disabled. */
function isUnreachable({ address }: RadioNode, current: Tuning): boolean {
  return current.nonRelayAddresses.length === 0 || current.unreachableAddresses.includes(address);
}

/**
 * Any node may be the only link to one that is not attached. Its own cluster is tried first, and then
 * the whole zone. If that finds no link either, the node probably has no power.
 */
function needsAllRelays(
  { nodes, clusters }: RadioGraph,
  unattachedNodes: Set<RadioNode>,
  current: Tuning,
): boolean {
  const needsWiderSearch = (node: RadioNode): boolean =>
    !isUnreachable(node, current) &&
    !node.cluster.some(({ address }) => current.nonRelayAddresses.includes(address));
  return (
    [...unattachedNodes].some(needsWiderSearch) ||
    clusters.some((cluster) => cluster.every((node) => unattachedNodes.has(node))) ||
    nodes.some(({ cutOffCount }) => cutOffCount >= MAX_CUT_OFF_COUNT)
  );
}

function chooseNonRelays(
  { nodes, clusters }: RadioGraph,
  unattachedNodes: Set<RadioNode>,
  layers: RadioNode[][],
): RadioNode[] {
  const bottlenecks = new Set(listBottleneckRelays(layers).map(({ cluster }) => cluster));
  const isNarrow = nodes.length < layers.length * MIN_NODES_PER_LAYER;
  return clusters
    .filter((cluster) => !bottlenecks.has(cluster))
    .filter((cluster) =>
      cluster.every((node) => !unattachedNodes.has(node) && node.cutOffCount === 0),
    )
    .flatMap((cluster) => (isNarrow ? cluster.filter((_, index) => index % 3 === 0) : cluster))
    .filter(({ canRelay, isRelay }) => canRelay && !isRelay);
}

/** The relays by their hops from one end of the zone, which is the relay farthest from the first. */
function listLayers([firstRelay]: Set<RadioNode>): RadioNode[][] {
  if (!firstRelay) return [];
  const farthestRelay = [...countHops(firstRelay, listLinkedRelays).keys()].at(-1) ?? firstRelay;
  const hopCounts = countHops(farthestRelay, listLinkedRelays);
  return [...groupBy(hopCounts.keys(), (relay) => hopCounts.get(relay)).values()];
}

/** A message from one end of the zone to the other must pass each layer. */
function listBottleneckRelays(layers: RadioNode[][]): RadioNode[] {
  const minSideCount = Math.max(MIN_SIDE_RELAY_COUNT, layers.flat().length * MIN_SIDE_SHARE);
  const hasSides = (index: number): boolean =>
    [layers.slice(0, index), layers.slice(index + 1)].every(
      (side) => side.flat().length >= minSideCount,
    );
  return layers
    .filter(({ length }, index) => length <= MAX_BOTTLENECK_RELAY_COUNT && hasSides(index))
    .flat();
}

/** Nodes beyond the TTL cannot be measured, so `layers` omits them. Replies that nearly exhaust it show that. */
function chooseDefaultTtl(layers: RadioNode[][], maxHopCount: number): number {
  const minTtl = Math.max(layers.length * PATH_MARGIN_FACTOR, maxHopCount + MIN_SPARE_HOP_COUNT);
  return DEFAULT_TTLS.find((ttl) => ttl >= minTtl) ?? MAX_TTL;
}

/** The TTL for a path through `relayCount` relays. */
function addPathMargin(relayCount: number): number {
  return Math.ceil(relayCount * PATH_MARGIN_FACTOR) + 1;
}

/** `Infinity` when no path to a listener has been measured. */
function choosePublicationTtl(publisher: RadioNode, listeners: RadioNode[]): number {
  const sharesTwoRelays = (listener: RadioNode): boolean =>
    publisher.qualities.get(listener) === LinkQuality.strong ||
    listener.relays.filter((relay) => publisher.relays.includes(relay)).length >= 2;
  const farListeners = listeners.filter((each) => each !== publisher && !sharesTwoRelays(each));
  if (farListeners.length === 0) return MIN_RELAYED_TTL;
  const hopCounts = countHops(publisher, ({ relays }) => relays);
  const relayCounts = farListeners.map(({ relays }) =>
    Math.min(...relays.map((relay) => hopCounts.get(relay) ?? Infinity)),
  );
  return addPathMargin(Math.max(...relayCounts));
}

/** By group ID, the IDs of the nodes that have a button for that group alone. */
function indexSwitchNodeIds({ data }: ZoneIndex): Map<string, string[]> {
  const nodeIds = new Map<string, string[]>();
  for (const binding of data.bindings.values()) {
    const nodeId = data.devices.get(binding.switchDeviceId)?.nodeId;
    const [groupId, ...others] = listTargetRoomIds(data, binding);
    if (nodeId && groupId && others.length === 0)
      nodeIds.set(groupId, [...(nodeIds.get(groupId) ?? []), nodeId]);
  }
  return nodeIds;
}

function* chooseGroupTtls(
  index: ZoneIndex,
  graph: RadioGraph,
  defaultTtl: number,
): Steps<Tuning['groups']> {
  const nodesById = new Map(graph.nodes.map((node) => [node.id, node]));
  const findNodes = (ids: string[]): RadioNode[] =>
    [...new Set(ids)].flatMap((id) => nodesById.get(id) ?? []);
  const switchNodeIds = indexSwitchNodeIds(index);
  const groups: Record<string, GroupTtls> = {};
  const roomIds = listRooms(index.data).map(({ id }) => id);
  for (const groupId of roomIds.sort()) {
    const members = index.membersByGroup.get(groupId) ?? [];
    const listeners = findNodes(members.filter(isLight).map(({ nodeId }) => nodeId));
    const publishers = findNodes([
      ...members.map(({ nodeId }) => nodeId),
      ...(switchNodeIds.get(groupId) ?? []),
    ]);
    const entries = yield* mapInSteps(
      publishers,
      (publisher) => [publisher.address, choosePublicationTtl(publisher, listeners)] as const,
    );
    groups[groupId] = {
      listenerAddresses: sortAddresses(listeners),
      ttls: Object.fromEntries(entries.filter(([, ttl]) => ttl < defaultTtl)),
    };
  }
  return groups;
}

function sortAddresses(nodes: RadioNode[]): number[] {
  return nodes.map(({ address }) => address).sort((first, second) => first - second);
}

/**
 * `maxHopCount` is that of the node farthest from the phone that has replied. The zone's Default TTL
 * never falls, since a higher one costs no airtime.
 */
export function* chooseTuning(
  index: ZoneIndex,
  graph: RadioGraph,
  maxHopCount: number,
): Steps<Tuning> {
  const current = getTuning(index.data);
  const relays = graph.nodes.filter(({ isRelay }) => isRelay);
  const [mainRelays = new Set<RadioNode>()] = listComponents(relays, listLinkedRelays);
  const layers = listLayers(mainRelays);
  const defaultTtl = Math.max(current.defaultTtl, chooseDefaultTtl(layers, maxHopCount));
  yield;
  const unattachedNodes = new Set(
    graph.nodes.filter((node) => !listLinkedRelays(node).some((relay) => mainRelays.has(relay))),
  );
  const nonRelayAddresses = needsAllRelays(graph, unattachedNodes, current)
    ? []
    : sortAddresses(chooseNonRelays(graph, unattachedNodes, layers));
  const verifiedAddresses = new Set(current.nonRelayAddresses);
  for (const address of current.unverifiedAddresses) verifiedAddresses.delete(address);
  return {
    id: current.id,
    defaultTtl,
    nonRelayAddresses,
    unverifiedAddresses: nonRelayAddresses.filter((address) => !verifiedAddresses.has(address)),
    unreachableAddresses: sortAddresses(
      [...unattachedNodes].filter((node) => isUnreachable(node, current)),
    ),
    groups: yield* chooseGroupTtls(index, graph, defaultTtl),
  };
}
