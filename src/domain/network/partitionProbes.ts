// The search for a link across a partition.
import { LinkQuality } from '../records/schemas';
import type { Partition } from './partitions';
import { compareAddresses, isUntested, type Probe, type RadioNode } from './radioGraph';

/** Bounds the search: each listener is measured with at most this many nodes that are no relays. */
const MAX_SOURCE_COUNT = 12;
/** Where no strong link exists, the ends of this many weaker ones become relays. */
const WEAK_LINK_COUNT = 3;

export interface PartitionPlan {
  probes: Probe[];
  newRelays: RadioNode[];
}

/** What a round knows beside the stored measurements. */
export interface SurveyConditions {
  /** False for a node that cannot be measured now. */
  isAvailable(node: RadioNode): boolean;
  /** The hops between the node and the phone's proxy; `Infinity` when unknown. */
  getHopCount(node: RadioNode): number;
}

/** For each measured link across the partition, the best first: the ends that must relay for it to be of use. */
function listCrossings({ inside, outside }: Partition): { quality: number; ends: RadioNode[] }[] {
  const outsideNodes = new Set(outside);
  const isSingleNode = inside.length === 1;
  return inside
    .flatMap((node) =>
      [...node.qualities]
        .filter(([other, quality]) => quality > LinkQuality.none && outsideNodes.has(other))
        .sort(([first], [second]) => compareAddresses(first, second))
        .map(([other, quality]) => ({ quality, ends: isSingleNode ? [other] : [node, other] })),
    )
    .filter(({ ends }) => ends.every(({ canRelay }) => canRelay))
    .sort((first, second) => second.quality - first.quality);
}

function listNonRelays(nodes: RadioNode[]): RadioNode[] {
  return nodes.filter(({ isRelay }) => !isRelay);
}

/** Gives each of `listeners` the first of `sources` that it has not been measured with. */
function pairUntested(sources: RadioNode[], listeners: RadioNode[]): Probe[] {
  return listeners.flatMap((listener) => {
    const source = sources.find((each) => isUntested(listener, each));
    return source ? { source, listener } : [];
  });
}

/**
 * Messages from the far side of a partition reach the phone over the links that are sought, so those
 * start at its nodes with the fewest hops. They are the sources, and the near side listens.
 */
function orientSides(
  { inside, outside, isPermanent }: Partition,
  { isAvailable, getHopCount }: SurveyConditions,
): { sources: RadioNode[]; listeners: RadioNode[] } {
  const compareHops = (first: RadioNode, second: RadioNode): number =>
    getHopCount(first) - getHopCount(second) || 0;
  const insideNodes = inside.filter(isAvailable).sort(compareHops);
  const outsideNodes = outside
    .filter((node) => node.canRelay && isAvailable(node))
    .sort(compareHops);
  const [nearestInside] = insideNodes;
  const [nearestOutside] = outsideNodes;
  const hasProxy =
    nearestInside && nearestOutside && compareHops(nearestInside, nearestOutside) < 0;
  const isInsideNearer = isPermanent && hasProxy && insideNodes.length > MAX_SOURCE_COUNT;
  return isInsideNearer
    ? { sources: outsideNodes, listeners: insideNodes }
    : { sources: insideNodes, listeners: outsideNodes };
}

/** Empty once the search has ended, whether or not it has found a link. */
export function planPartition(partition: Partition, conditions: SurveyConditions): PartitionPlan {
  const crossings = listCrossings(partition);
  const [shortestStrong] = crossings
    .filter(({ quality }) => quality === LinkQuality.strong)
    .map(({ ends }) => listNonRelays(ends))
    .filter((ends) => ends.length > 0)
    .sort((first, second) => first.length - second.length);
  if (shortestStrong) return { probes: [], newRelays: shortestStrong };

  const { sources, listeners } = orientSides(partition, conditions);
  const relaySources = sources.length === 1 ? sources : sources.filter(({ isRelay }) => isRelay);
  const relayProbes = pairUntested(
    relaySources.slice(0, MAX_SOURCE_COUNT),
    listeners.filter(({ isRelay }) => isRelay),
  );
  if (relayProbes.length > 0) return { probes: relayProbes, newRelays: [] };

  const nonRelaySources = listNonRelays(sources);
  const canSearchOn = (listener: RadioNode): boolean =>
    nonRelaySources.filter((source) => listener.qualities.has(source)).length < MAX_SOURCE_COUNT;
  const probes = pairUntested(sources, listeners.filter(canSearchOn));
  const weakEnds = crossings.slice(0, WEAK_LINK_COUNT).flatMap(({ ends }) => ends);
  return { probes, newRelays: probes.length > 0 ? [] : listNonRelays(weakEnds) };
}
