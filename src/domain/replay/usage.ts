import { listElementAddresses } from '../addresses/allocation';
import { isLight } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { canReceiveTime, listTimePublishers } from '../planning/timeSharing';
import { createLightProfile, memoizeByProfile, planStoredProgram } from '../planning/lightProfiles';
import type { ZoneIndex } from '../planning/zoneIndex';
import type { Device } from '../records/schemas';
import { listPrimaryDevices, listRooms } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { createSourceFinder } from './sources';

/** Of the phones that the zone had before a node was added, this many are assumed to be still in use. */
const RETURNING_PHONE_COUNT = 2;
/** The size of the lightness controller profile, which is more than twice the most time publishers. */
const AMPLE_CAPACITY = 255;

/** Upper bounds, since no message reads a replay list. */
export interface ReplayUsage {
  capacity: number;
  /** The entries that the list would have after a reset. */
  requiredCount: number;
  /** The entries of every source that it has had. */
  usedCount: number;
  /** Whether `requiredCount` includes time publishers, which only a scene button makes unavoidable. */
  hasZoneRecall: boolean;
}

export interface ReplayListProblem {
  /** `full` has no entry for another source. `overfull` may already ignore one. */
  state: 'full' | 'overfull' | 'renewalPending';
  /** Whether a reset improves `state`. If not, the light needs fewer sources first. */
  canRenew: boolean;
  /** Set when the time publishers that a scene button lets in keep `canRenew` false. */
  hasZoneRecall?: true;
}

/** Counts former addresses too. */
export function countPhoneAddresses({ installations }: ZoneData): number {
  return new Set([...installations.values()].flatMap((each) => each.sourceAddresses)).size;
}

/** One device for each managed node that has an output. */
export function listReceivingLights(data: ZoneData): Device[] {
  return listPrimaryDevices(data).filter((device) => isLight(device) && device.node.isManaged);
}

/** Only a light with a schedule publishes the time. */
function countScheduledPublishers(index: ZoneIndex): number {
  const hasSchedule = memoizeByProfile(
    (profile) => planStoredProgram(index, profile).entries.length > 0,
  );
  const publishers = listRooms(index.data)
    .flatMap(({ id }) => listTimePublishers(index.membersByGroup.get(id)))
    .filter((light) => hasSchedule(createLightProfile(index, light)));
  return Math.min(new Set(publishers).size, index.timePublisherCount);
}

export function createUsageCounter(index: ZoneIndex): (light: Device) => ReplayUsage {
  const findSources = createSourceFinder(index);
  const phoneCount = Math.max(1, countPhoneAddresses(index.data));
  let scheduledPublisherCount: number | undefined;
  /** Planning the schedules is slow, so a list with ample room takes the upper bound. */
  const countPublishers = (capacity: number): number =>
    capacity >= AMPLE_CAPACITY
      ? index.timePublisherCount
      : (scheduledPublisherCount ??= countScheduledPublishers(index));

  return (light) => {
    const { composition, formerSources = [], earlierPhoneCount } = light.node;
    const capacity = composition?.replayListSize ?? Infinity;
    const { current, removed, hasZoneRecall } = findSources(light);
    const ownCount = listElementAddresses(light.node).filter((each) => current.has(each)).length;
    const sourceCount = current.size - ownCount;

    // A node of an earlier release has no history, so it is taken to have had every source.
    const hasHistory = earlierPhoneCount !== undefined;
    const former = new Set([...formerSources, ...(hasHistory ? [] : removed)]);
    const formerCount = [...former].filter((address) => !current.has(address)).length;
    const retiredPhoneCount = Math.max(0, (earlierPhoneCount ?? 0) - RETURNING_PHONE_COUNT);
    const timeCount = hasZoneRecall || canReceiveTime(index, light) ? countPublishers(capacity) : 0;
    return {
      capacity,
      hasZoneRecall: hasZoneRecall && timeCount > 0,
      requiredCount:
        sourceCount +
        Math.min(phoneCount, RETURNING_PHONE_COUNT + 1) +
        (hasZoneRecall ? timeCount : 0),
      usedCount: sourceCount + formerCount + (phoneCount - retiredPhoneCount) + timeCount,
    };
  };
}

/** By node ID. */
export function listReplayListProblems(index: ZoneIndex): Map<string, ReplayListProblem> {
  const countUsage = createUsageCounter(index);
  const problems = new Map<string, ReplayListProblem>();
  for (const light of listReceivingLights(index.data)) {
    const { capacity, requiredCount, usedCount, hasZoneRecall } = countUsage(light);
    if (light.node.needsRenewal) {
      problems.set(light.nodeId, { state: 'renewalPending', canRenew: true });
    } else if (usedCount >= capacity && !getFirmwareProfile(light.node).acceptsEverySource) {
      const state = usedCount > capacity ? 'overfull' : 'full';
      const canRenew = state === 'full' ? requiredCount < capacity : requiredCount <= capacity;
      problems.set(light.nodeId, {
        state,
        canRenew,
        ...(!canRenew && hasZoneRecall && { hasZoneRecall }),
      });
    }
  }
  return problems;
}

/** The lights that receive one of `devices`, each with its free entries once those have new addresses. */
function listListeners(
  index: ZoneIndex,
  devices: readonly Device[],
): { light: Device; freeCount: number; canRenew: boolean }[] {
  const findSources = createSourceFinder(index);
  const countUsage = createUsageCounter(index);
  const addresses = devices.flatMap(({ node }) => listElementAddresses(node));
  const nodeIds = new Set(devices.map(({ nodeId }) => nodeId));
  return listReceivingLights(index.data).flatMap((light) => {
    const { current } = findSources(light);
    const addedCount = addresses.filter((address) => current.has(address)).length;
    if (addedCount === 0 || nodeIds.has(light.nodeId)) return [];
    if (getFirmwareProfile(light.node).acceptsEverySource) return [];
    const { capacity, requiredCount, usedCount } = countUsage(light);
    const freeCount = capacity - usedCount - addedCount;
    return { light, freeCount, canRenew: requiredCount <= capacity };
  });
}

/** The lights that would have no entry for the successor of `device` without a renewal. */
export function listLightsOverfilledByReplacing(index: ZoneIndex, device: Device): Device[] {
  return listListeners(index, [device])
    .filter(({ freeCount, canRenew }) => freeCount < 0 && canRenew)
    .map(({ light }) => light);
}

/** A renewed light has a new address, so this adds every light whose list those addresses would fill. */
export function completeRenewal(index: ZoneIndex, lights: Device[]): Device[] {
  const filledLights = listListeners(index, lights)
    .filter(({ freeCount }) => freeCount <= 0)
    .map(({ light }) => light);
  return filledLights.length === 0 ? lights : completeRenewal(index, [...lights, ...filledLights]);
}
