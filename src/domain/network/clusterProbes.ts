// The search for relays that cover one cluster. Relays that exist are tried before a new one is chosen.
import { LinkQuality } from '../records/schemas';
import { compareAddresses, isUntested, type Probe, type RadioNode } from './radioGraph';

/** With two relays that all its members receive, TTL 2 reaches the cluster when either fails. */
const SHARED_RELAY_COUNT = 2;
/** A relay transmits each PDU once, so it needs more links than a node that only receives. */
const LINKS_PER_RELAY = 4;
/** A cluster with this many relays gets more only for a member that lacks links. */
const MAX_OWN_RELAY_COUNT = 2;
const EXPLORING_PROBES_PER_ROUND = 5;
/** Most relays fail to reach a whole cluster, so this many members try one before the others do. */
const SAMPLE_SIZE = 4;
/** Bounds the search in a large zone: only this many relays of neighbouring addresses are tried blindly. */
const MAX_BLIND_CANDIDATE_COUNT = 60;

/** How many of a cluster's members have a strong link to one relay, and how many lack it. */
interface Tally {
  hitCount: number;
  missCount: number;
}

export interface ClusterPlan {
  probes: Probe[];
  /** Set when there is nothing left to measure, and the cluster needs another relay. */
  newRelay?: RadioNode;
}

function createTallies(members: RadioNode[]): Map<RadioNode, Tally> {
  const tallies = new Map<RadioNode, Tally>();
  const countLink = (quality: number, other: RadioNode): void => {
    if (!other.isRelay) return;
    const tally = tallies.get(other) ?? { hitCount: 0, missCount: 0 };
    tally[quality === LinkQuality.strong ? 'hitCount' : 'missCount']++;
    tallies.set(other, tally);
  };
  for (const member of members) {
    countLink(LinkQuality.strong, member);
    member.qualities.forEach(countLink);
  }
  return tallies;
}

/** The relays that a member receives, the most promising first. */
function listReceivedRelays(tallies: Map<RadioNode, Tally>): RadioNode[] {
  return [...tallies]
    .filter(([, { hitCount }]) => hitCount > 0)
    .map(([relay, { hitCount, missCount }]) => ({ relay, score: hitCount - missCount }))
    .sort(
      (first, second) => second.score - first.score || compareAddresses(first.relay, second.relay),
    )
    .map(({ relay }) => relay);
}

/** Two relays of another group would fail together with its circuit. */
function chooseSharedRelays(candidates: RadioNode[], groupId: string | null): RadioNode[] {
  const isIndependent = (relay: RadioNode, index: number): boolean =>
    relay.groupId === null ||
    relay.groupId === groupId ||
    candidates.findIndex((other) => other.groupId === relay.groupId) === index;
  return candidates.filter(isIndependent).slice(0, SHARED_RELAY_COUNT);
}

/** The relays that no member has been measured with, unless the cluster misses most of their neighbours. */
function listUnknownRelays(
  { address }: RadioNode,
  relays: RadioNode[],
  tallies: Map<RadioNode, Tally>,
): RadioNode[] {
  const getScore = (relay: RadioNode): number =>
    relay.relays.reduce((score, neighbour) => {
      const tally = tallies.get(neighbour);
      return tally ? score + (tally.hitCount > 0 ? 1 : -1) : score;
    }, 0);
  return relays
    .map((relay) => ({ relay, distance: Math.abs(relay.address - address) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ relay }, rank) => ({ relay, rank, score: getScore(relay) }))
    .filter(
      ({ relay, rank, score }) =>
        !tallies.has(relay) && (score > 0 || (rank < MAX_BLIND_CANDIDATE_COUNT && score === 0)),
    )
    .sort((first, second) => second.score - first.score)
    .map(({ relay }) => relay);
}

function lacksLinks({ isRelay, relays }: RadioNode): boolean {
  return relays.length < (isRelay ? LINKS_PER_RELAY : SHARED_RELAY_COUNT);
}

/** The members that miss the most relays come first, since they are the likeliest to miss another. */
function sortByReception(members: RadioNode[]): RadioNode[] {
  const getBalance = ({ qualities, relays }: RadioNode): number =>
    relays.length - [...qualities.values()].filter((each) => each < LinkQuality.strong).length;
  return [...members].sort((first, second) => getBalance(first) - getBalance(second));
}

/**
 * Prefers a member that all the others are known to receive, then one that receives few relays, and
 * then the one added furthest from the cluster's own.
 */
function chooseNewRelay(candidates: RadioNode[], members: RadioNode[]): RadioNode | undefined {
  const ownRelays = members.filter(({ isRelay }) => isRelay);
  const getDistance = ({ address }: RadioNode): number =>
    Math.min(0x8000, ...ownRelays.map((relay) => Math.abs(relay.address - address)));
  const isShared = (node: RadioNode): boolean =>
    members.every((each) => each === node || each.qualities.get(node) === LinkQuality.strong);
  return candidates
    .filter(({ canRelay, isRelay }) => canRelay && !isRelay)
    .sort(
      (first, second) =>
        Number(isShared(second)) - Number(isShared(first)) ||
        first.relays.length - second.relays.length ||
        getDistance(second) - getDistance(first),
    )[0];
}

/** `members` and `relays` are the cluster's nodes and the zone's relays that can be measured now. */
export function planCluster(members: RadioNode[], relays: Set<RadioNode>): ClusterPlan {
  const [firstMember] = members;
  if (!firstMember) return { probes: [] };
  const tallies = createTallies(members);
  const getTally = (relay: RadioNode): Tally => tallies.get(relay) ?? { hitCount: 0, missCount: 0 };
  const receivedRelays = listReceivedRelays(tallies);
  const sharedRelays = chooseSharedRelays(
    receivedRelays.filter((relay) => {
      const { hitCount, missCount } = getTally(relay);
      return missCount === 0 && (relays.has(relay) || hitCount === members.length);
    }),
    firstMember.groupId,
  );
  const ownRelayCount = members.filter(({ isRelay }) => isRelay).length;
  const canAddRelay =
    ownRelayCount < MAX_OWN_RELAY_COUNT &&
    members.some(({ canRelay, isRelay }) => canRelay && !isRelay);
  const seeksSharedRelay = sharedRelays.length < SHARED_RELAY_COUNT && canAddRelay;

  const probes: Probe[] = [];
  const idleMembers: RadioNode[] = [];
  const isSampleFull = (relay: RadioNode): boolean =>
    !members.includes(relay) &&
    getTally(relay).hitCount <= SAMPLE_SIZE &&
    probes.filter(({ source }) => source === relay).length >= SAMPLE_SIZE;
  for (const listener of sortByReception(members)) {
    const needsAnyRelay = lacksLinks(listener) && (listener.isRelay || !seeksSharedRelay);
    const source = [
      ...sharedRelays.filter((relay) => !isSampleFull(relay)),
      ...(needsAnyRelay ? receivedRelays : []),
    ].find((relay) => relays.has(relay) && isUntested(listener, relay));
    if (source) probes.push({ source, listener });
    else idleMembers.push(listener);
  }

  const lackingMembers = idleMembers.filter(lacksLinks);
  if (!seeksSharedRelay && lackingMembers.length === 0) return { probes };
  const unknownRelays = listUnknownRelays(firstMember, [...relays], tallies);
  idleMembers.slice(0, EXPLORING_PROBES_PER_ROUND).forEach((listener, index) => {
    const source = unknownRelays[index];
    if (source) probes.push({ source, listener });
  });
  if (probes.length > 0) return { probes };
  return { probes, newRelay: chooseNewRelay(canAddRelay ? members : lackingMembers, members) };
}
