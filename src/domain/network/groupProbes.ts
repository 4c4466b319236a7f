// The few probes that show how far a group's publications must go. They choose no relay.
import { groupBy } from '../../runtime/groupBy';
import { LinkQuality } from '../records/schemas';
import type { SurveyConditions } from './partitionProbes';
import {
  countHops,
  isUntested,
  listNeighbours,
  type Probe,
  type RadioNode,
  sortAddresses,
} from './radioGraph';
import type { RadioGroup, Relaying } from './radioGroups';

/** With two links to relaying nodes, a node is still reached when either fails. */
const RELAY_LINK_COUNT = 2;
/** Bounds the search: a node that is measured with this many sources of the group is given up. */
const MAX_SOURCE_COUNT = 10;

/** Whether the stored TTLs are for the group's present lights, and each publisher has one. */
function hasAllTtls({ listeners, publishers, storedTtls }: RadioGroup): boolean {
  return (
    String(storedTtls?.listenerAddresses) === String(sortAddresses(listeners)) &&
    publishers.every(({ address }) => storedTtls?.ttls[address] !== undefined)
  );
}

/**
 * A source that most of the group receives comes first. Otherwise the one that was added amid the
 * `lackingNodes` does, since neighbouring addresses are probably near each other.
 */
function sortSources(
  sources: RadioNode[],
  getShare: (source: RadioNode) => number,
  lackingNodes: RadioNode[],
): RadioNode[] {
  const middleAddress = lackingNodes[Math.floor(lackingNodes.length / 2)]?.address ?? 0;
  return sources
    .map((source) => ({
      source,
      share: getShare(source) > 0.5 ? getShare(source) : 0,
      distance: Math.abs(source.address - middleAddress),
    }))
    .sort((first, second) => second.share - first.share || first.distance - second.distance)
    .map(({ source }) => source);
}

/** Links each node to two relaying ones that reach each other. Each round has one source. */
export function planMainsProbes(
  group: RadioGroup,
  { isRelaying, listRelays }: Relaying,
  { isAvailable }: SurveyConditions,
): Probe[] {
  if (hasAllTtls(group)) return [];
  const nodes = group.publishers.filter(isAvailable);
  const candidates = [...new Set([...nodes.filter(isRelaying), ...nodes.flatMap(listRelays)])];
  const shares = new Map(
    candidates.map((candidate) => [
      candidate,
      nodes.filter((node) => node.qualities.get(candidate) === LinkQuality.strong).length /
        nodes.length,
    ]),
  );
  const getShare = (source: RadioNode): number => shares.get(source) ?? 0;
  const [centre] = [...candidates].sort((first, second) => getShare(second) - getShare(first));
  if (!centre) return [];
  const linkedRelays = getShare(centre) > 0 ? countHops(centre, listRelays) : shares;
  const lackingNodes = nodes.filter(
    (node) =>
      listRelays(node).filter((relay) => linkedRelays.has(relay)).length < RELAY_LINK_COUNT &&
      candidates.filter((each) => node.qualities.has(each)).length < MAX_SOURCE_COUNT,
  );
  const sources = candidates.filter((each) => linkedRelays.has(each) && isAvailable(each));
  for (const source of sortSources(sources, getShare, lackingNodes)) {
    const listeners = lackingNodes.filter((node) => isUntested(node, source));
    if (listeners.length > 0) return listeners.map((listener) => ({ source, listener }));
  }
  return [];
}

/** Shows whether a battery device that is awake is among the group's lights. */
export function planBatteryProbes(
  { listeners, batteryMembers, storedTtls }: RadioGroup,
  { isAvailable }: SurveyConditions,
): Probe[] {
  const hasLightTtls = listeners.every(({ address }) => storedTtls?.ttls[address] !== undefined);
  const source = batteryMembers.find(
    (node) => isAvailable(node) && !listeners.some((each) => node.qualities.has(each)),
  );
  if (!hasLightTtls || !source) return [];
  return listeners.filter(isAvailable).map((listener) => ({ source, listener }));
}

/** Repeats the strong links to the one source that most of the group has received. */
export function planVerifyingProbes(
  { publishers }: RadioGroup,
  { isAvailable }: SurveyConditions,
): Probe[] {
  const probes = publishers.filter(isAvailable).flatMap((listener) =>
    listNeighbours(listener, LinkQuality.strong)
      .filter(isAvailable)
      .map((source) => ({ source, listener })),
  );
  const probesBySource = [...groupBy(probes, ({ source }) => source).values()];
  return probesBySource.sort((first, second) => second.length - first.length)[0] ?? [];
}
