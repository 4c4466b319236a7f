import { type Composition, ModelId, NlcProfileId } from '../../mesh/models';
import type { FirmwareProfile, NodeRecord } from '../records/schemas';
import { hasProfile } from './deviceType';

/** Composition data has no subscription list size. These are the SDK defaults by company ID. */
const SUBSCRIPTION_CAPACITIES = new Map([
  [0x0059, 32], // Nordic
  [0x0211, 8], // Telink
]);

/** The minimum of the Basic Lightness Controller profile. */
const NLC_SUBSCRIPTION_CAPACITY = 32;

function guessSubscriptionCapacity(composition: Composition): number | null {
  if (hasProfile(composition, NlcProfileId.lightnessController)) return NLC_SUBSCRIPTION_CAPACITY;
  return SUBSCRIPTION_CAPACITIES.get(composition.companyId) ?? null;
}

/** Node records are immutable, and each edit indexes all of them again. */
const profilesByNode = new WeakMap<NodeRecord, FirmwareProfile>();

/** What the node has been seen to do overrides the guess from its composition. */
export function getFirmwareProfile(node: NodeRecord): FirmwareProfile {
  const profile = profilesByNode.get(node) ?? createFirmwareProfile(node);
  profilesByNode.set(node, profile);
  return profile;
}

function createFirmwareProfile({ composition, observedProfile }: NodeRecord): FirmwareProfile {
  const hasElementWith = (...modelIds: number[]): boolean =>
    (composition?.elements ?? []).some(({ sigModelIds }) =>
      modelIds.every((id) => sigModelIds.includes(id)),
    );
  // Products on Telink's SDK have their own company IDs, so the layout of the models identifies it.
  const isTelinkController =
    hasElementWith(ModelId.sensorClient) &&
    hasElementWith(ModelId.lcServer, ModelId.lightnessServer);
  return {
    stopsTimeoutOnCommand: isTelinkController,
    ignoresOccupancyMode: isTelinkController,
    stallsWithoutLevelChange: isTelinkController,
    switchesOffAtZeroMotion: isTelinkController,
    readsOnlyFormatB: isTelinkController,
    sendsFormatB: isTelinkController,
    dropsOwnStatus: isTelinkController,
    schedulesFirstOutputOnly: isTelinkController,
    acceptsEverySource: isTelinkController,
    hasRegulator: !isTelinkController,
    ignoresCtlSet: false,
    sharesSubscriptions: true,
    appliesZoneChangeAtOnce: false,
    subscriptionCapacity: composition && guessSubscriptionCapacity(composition),
    ...observedProfile,
  };
}
