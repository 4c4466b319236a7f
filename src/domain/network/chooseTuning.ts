// Derives the relays and TTLs from a complete survey. What is not measured keeps relaying, with the default TTL.
import { mapInSteps, type Steps } from '../../runtime/steps';
import { isLight } from '../devices/capabilities';
import type { ZoneIndex } from '../planning/zoneIndex';
import { type GroupTtls, LinkQuality, type Tuning } from '../records/schemas';
import {
  countHops,
  listComponents,
  listNeighbours,
  type RadioGraph,
  type RadioNode,
} from './radioGraph';
import { getTuning, listTargetGroupIds, UNTUNED_DEFAULT_TTL } from './tuning';

/** Each change rewrites every node, so the steps are coarse. */
const DEFAULT_TTLS = [UNTUNED_DEFAULT_TTL, 24, 48, 96];
const MAX_TTL = 127;
/** The lowest TTL that a relay repeats, and that a proxy passes to the phone. */
const MIN_RELAYED_TTL = 2;
/** Allows for a detour around a relay that has failed. */
const PATH_MARGIN_FACTOR = 1.5;
/** After this many cut-offs of one node, the measurements are not trusted and every node relays. */
const MAX_CUT_OFF_COUNT = 2;

/** Weak links count here: a survey ends with one only where it has found no better. */
function listLinkedRelays(node: RadioNode): RadioNode[] {
  return listNeighbours(node, LinkQuality.poor).filter(({ isRelay }) => isRelay);
}

function chooseNonRelays({ nodes, clusters }: RadioGraph, mainRelays: Set<RadioNode>): RadioNode[] {
  const isAttached = (node: RadioNode): boolean =>
    listLinkedRelays(node).some((relay) => mainRelays.has(relay));
  // Any node may be the only link to a cluster that is not attached.
  const needsAllRelays =
    clusters.some((cluster) => !cluster.some(isAttached)) ||
    nodes.some(({ cutOffCount }) => cutOffCount >= MAX_CUT_OFF_COUNT);
  if (needsAllRelays) return [];
  return clusters
    .filter((cluster) => cluster.every((node) => isAttached(node) && node.cutOffCount === 0))
    .flat()
    .filter(({ canRelay, isRelay }) => canRelay && !isRelay);
}

/** Estimates the longest path between two relays by two searches, the second from the end of the first. */
function chooseDefaultTtl([firstRelay]: Set<RadioNode>): number {
  if (!firstRelay) return UNTUNED_DEFAULT_TTL;
  const farthestRelay = [...countHops(firstRelay, listLinkedRelays).keys()].at(-1) ?? firstRelay;
  const relayCount = 1 + Math.max(...countHops(farthestRelay, listLinkedRelays).values());
  return DEFAULT_TTLS.find((ttl) => ttl >= addPathMargin(relayCount + 1)) ?? MAX_TTL;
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
    const [groupId, ...others] = listTargetGroupIds(data, binding);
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
  for (const groupId of [...index.membersByGroup.keys()].sort()) {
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

/** The zone's Default TTL never falls, since a higher one costs no airtime. */
export function* chooseTuning(index: ZoneIndex, graph: RadioGraph): Steps<Tuning> {
  const current = getTuning(index.data);
  const relays = graph.nodes.filter(({ isRelay }) => isRelay);
  const [mainRelays = new Set<RadioNode>()] = listComponents(relays, listLinkedRelays);
  const defaultTtl = Math.max(current.defaultTtl, chooseDefaultTtl(mainRelays));
  yield;
  const nonRelayAddresses = sortAddresses(chooseNonRelays(graph, mainRelays));
  const verifiedAddresses = new Set(current.nonRelayAddresses);
  for (const address of current.unverifiedAddresses) verifiedAddresses.delete(address);
  return {
    id: current.id,
    defaultTtl,
    nonRelayAddresses,
    unverifiedAddresses: nonRelayAddresses.filter((address) => !verifiedAddresses.has(address)),
    groups: yield* chooseGroupTtls(index, graph, defaultTtl),
  };
}
