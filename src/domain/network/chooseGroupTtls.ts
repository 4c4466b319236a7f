// Derives the TTLs of a group's publications from the measured links. A publisher without one has the Default TTL.
import { mapInSteps, type Steps } from '../../runtime/steps';
import { type GroupTtls, LinkQuality } from '../records/schemas';
import type { SurveyConditions } from './partitionProbes';
import { countHops, type RadioNode, sortAddresses } from './radioGraph';
import type { RadioGroup, Relaying } from './radioGroups';
import { PATH_MARGIN_FACTOR } from './tuning';

/** The lowest TTL that a relay repeats, and that a proxy passes to the phone. */
const MIN_RELAYED_TTL = 2;
/** A battery device that this many of its group's lights receive, or all of them, is among them. */
const NEARBY_LIGHT_COUNT = 4;

/** `Infinity` when no path to a listener has been measured. */
function choosePublicationTtl(
  publisher: RadioNode,
  listeners: RadioNode[],
  { listRelays }: Relaying,
): number {
  const ownRelays = new Set(listRelays(publisher));
  const isNear = (listener: RadioNode): boolean =>
    publisher.qualities.get(listener) === LinkQuality.strong ||
    listRelays(listener).filter((relay) => ownRelays.has(relay)).length >= 2;
  const farListeners = listeners.filter((each) => each !== publisher && !isNear(each));
  if (farListeners.length === 0) return MIN_RELAYED_TTL;
  const hopCounts = countHops(publisher, listRelays);
  const relayCounts = farListeners.map((listener) =>
    Math.min(...listRelays(listener).map((relay) => hopCounts.get(relay) ?? Infinity)),
  );
  return Math.ceil(Math.max(...relayCounts) * PATH_MARGIN_FACTOR) + 1;
}

/**
 * `lightTtl` is the highest that one of the group's lights needs. A change waits until somebody wakes
 * the device. So it gets its first TTL only while it is awake, and with a margin for later changes.
 */
function chooseBatteryTtl(
  node: RadioNode,
  { listeners, storedTtls }: RadioGroup,
  lightTtl: number,
  { isAvailable }: SurveyConditions,
): number {
  const storedTtl = storedTtls?.batteryTtls[node.address];
  if (storedTtl !== undefined && storedTtl >= lightTtl) return storedTtl;
  const nearbyLights = listeners.filter((each) => node.qualities.get(each) === LinkQuality.strong);
  const isAmongLights = nearbyLights.length >= Math.min(NEARBY_LIGHT_COUNT, listeners.length);
  const canLower = isAmongLights && isAvailable(node);
  return canLower || storedTtl !== undefined ? Math.ceil(lightTtl * PATH_MARGIN_FACTOR) : Infinity;
}

export function* chooseGroupTtls(
  group: RadioGroup,
  relaying: Relaying,
  conditions: SurveyConditions,
  defaultTtl: number,
): Steps<GroupTtls> {
  const { id, listeners, publishers, batteryMembers } = group;
  const entries = yield* mapInSteps(
    publishers,
    (publisher) => [publisher, choosePublicationTtl(publisher, listeners, relaying)] as const,
  );
  const lightTtl = Math.max(
    ...entries.filter(([node]) => listeners.includes(node)).map(([, ttl]) => ttl),
  );
  const batteryEntries = batteryMembers.map(
    (node) => [node, chooseBatteryTtl(node, group, lightTtl, conditions)] as const,
  );
  const indexTtls = (each: (readonly [RadioNode, number])[]): Record<string, number> =>
    Object.fromEntries(
      each.filter(([, ttl]) => ttl < defaultTtl).map(([{ address }, ttl]) => [address, ttl]),
    );
  return {
    id,
    listenerAddresses: sortAddresses(listeners),
    ttls: indexTtls(entries),
    batteryTtls: indexTtls(batteryEntries),
  };
}
