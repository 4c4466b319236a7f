import { ModelId } from '../../mesh/models';
import type { FirmwareProfile, NodeRecord } from '../records/schemas';

/** Composition data has no subscription list size. These are the SDK defaults by company ID. */
const SUBSCRIPTION_CAPACITIES = new Map([
  [0x0059, 32], // Nordic
  [0x0211, 8], // Telink
]);

/** What the node has been seen to do overrides the guess from its composition. */
export function getFirmwareProfile({ composition, observedProfile }: NodeRecord): FirmwareProfile {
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
    subscriptionCapacity: SUBSCRIPTION_CAPACITIES.get(composition?.companyId ?? 0) ?? null,
    ...observedProfile,
  };
}
