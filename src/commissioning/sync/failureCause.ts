import type { Device } from '../../domain/schemas';
import { MeshError } from '../../mesh/errors';
import { createSourceCounter } from '../planner/capacity';
import type { ZoneIndex } from '../planner/zoneIndex';
import type { ZoneContext } from '../zoneContext';
import { SubscriptionListFullError } from './confirmation';
import type { SyncFailureCause } from './syncState';

const RECENTLY_HEARD_MS = 120_000;
/** Zephyr's default. A list this short fills with sources that the zone does not know of. */
const SMALL_REPLAY_LIST_SIZE = 10;

/**
 * A full replay list silently ignores each new source, so it is the likely cause only for a device
 * that has never answered this phone.
 */
export function findSilenceCause(
  { statuses, clock }: ZoneContext,
  index: ZoneIndex,
  device: Device,
): 'notResponding' | 'replayListFull' {
  const { confirmed, lastSeen } = statuses.get(device.id);
  const hasAnswered = Object.values(confirmed).some((value) => value !== null);
  if (hasAnswered || device.composition === null) return 'notResponding';

  const { replayListSize } = device.composition;
  const phoneSourceCount = [...index.data.installations.values()].reduce(
    (count, installation) => count + installation.sourceAddresses.length,
    0,
  );
  const isKnownFull = createSourceCounter(index)(device) + phoneSourceCount > replayListSize;
  const isPublishing = lastSeen !== null && clock.getTimeMs() - lastSeen < RECENTLY_HEARD_MS;
  const isLikelyFull = isKnownFull || isPublishing || replayListSize < SMALL_REPLAY_LIST_SIZE;
  return isLikelyFull ? 'replayListFull' : 'notResponding';
}

export function findFailureCause(
  context: ZoneContext,
  index: ZoneIndex,
  device: Device,
  error: unknown,
): SyncFailureCause {
  if (error instanceof SubscriptionListFullError) return 'subscriptionListFull';
  if (!(error instanceof MeshError)) return 'storage';
  return error.code === 'refused' ? 'refused' : findSilenceCause(context, index, device);
}
