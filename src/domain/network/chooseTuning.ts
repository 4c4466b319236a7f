// Derives the relays and the Default TTL from a complete survey. What is not measured keeps relaying.
import { groupBy } from '../../runtime/groupBy';
import type { Steps } from '../../runtime/steps';
import { LinkQuality, type Tuning } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import {
  countHops,
  listComponents,
  listNeighbours,
  type RadioGraph,
  type RadioNode,
  sortAddresses,
} from './radioGraph';
import { getTuning, PATH_MARGIN_FACTOR, UNTUNED_DEFAULT_TTL } from './tuning';

/** Each change rewrites every node, so the steps are coarse. */
const DEFAULT_TTLS = [UNTUNED_DEFAULT_TTL, 24, 48, 96];
const MAX_TTL = 127;
const MIN_SPARE_HOP_COUNT = 2;
/** With fewer nodes per hop, a zone is a line or an aisle. It has few detours, and air to spare. */
const MIN_NODES_PER_LAYER = 16;
/** A compact floor of 60 nodes has up to four layers too, since most of its links are not measured. */
const MIN_LINE_LAYER_COUNT = 5;
/** This few relays lose too many of the messages that must pass them. */
const MAX_BOTTLENECK_RELAY_COUNT = 4;
/** Lower, since two of three other nodes of a line relay too. */
const MAX_LINE_BOTTLENECK_RELAY_COUNT = 2;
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
  const isNarrow =
    layers.length >= MIN_LINE_LAYER_COUNT && nodes.length < layers.length * MIN_NODES_PER_LAYER;
  const maxRelayCount = isNarrow ? MAX_LINE_BOTTLENECK_RELAY_COUNT : MAX_BOTTLENECK_RELAY_COUNT;
  const bottlenecks = new Set(
    listBottleneckRelays(layers, maxRelayCount).map(({ cluster }) => cluster),
  );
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
function listBottleneckRelays(layers: RadioNode[][], maxRelayCount: number): RadioNode[] {
  const minSideCount = Math.max(MIN_SIDE_RELAY_COUNT, layers.flat().length * MIN_SIDE_SHARE);
  const hasSides = (index: number): boolean =>
    [layers.slice(0, index), layers.slice(index + 1)].every(
      (side) => side.flat().length >= minSideCount,
    );
  return layers.filter(({ length }, index) => length <= maxRelayCount && hasSides(index)).flat();
}

/** Nodes beyond the TTL cannot be measured, so `layers` omits them. Replies that nearly exhaust it show that. */
function chooseDefaultTtl(layers: RadioNode[][], maxHopCount: number): number {
  const minTtl = Math.max(layers.length * PATH_MARGIN_FACTOR, maxHopCount + MIN_SPARE_HOP_COUNT);
  return DEFAULT_TTLS.find((ttl) => ttl >= minTtl) ?? MAX_TTL;
}

/**
 * `maxHopCount` is that of the node farthest from the phone that has replied. The zone's Default TTL
 * never falls, since a higher one costs no airtime.
 */
export function* chooseTuning(
  data: ZoneData,
  graph: RadioGraph,
  maxHopCount: number,
): Steps<Tuning> {
  const current = getTuning(data);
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
  };
}
