import { isBatteryPowered, isLight } from '../../domain/devices/capabilities';
import { getFirmwareProfile } from '../../domain/devices/firmwareProfile';
import { createLightProfile, planStoredProgram } from '../../domain/planning/lightProfiles';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import { FIXTURE_CAPACITY } from '../../domain/programs/capacity';
import type { Device } from '../../domain/records/schemas';
import { countPhoneAddresses, createUsageCounter } from '../../domain/replay/usage';
import { MeshError } from '../../mesh/errors';
import { DEFAULT_REQUEST_TIMEOUT_MS } from '../../mesh/transport';
import { StorageError } from '../../storage/errors';
import type { ZoneContext } from '../zoneContext';
import { SubscriptionListFullError } from './handlers/configurationHandlers';
import type { SyncFailureCause } from './syncProgress';

/** Maximum age of a `lastSeen` that falls within the request that timed out. */
const RECENT_MESSAGE_MS = DEFAULT_REQUEST_TIMEOUT_MS - 2000;
/** Zephyr's default. A shorter list soon fills with sources that the zone does not know of. */
const DEFAULT_REPLAY_LIST_SIZE = 10;

/** A full replay list silently ignores each new source, while the device goes on publishing. */
export function findNoResponseCause(
  { statuses, clock }: ZoneContext,
  index: ZoneIndex,
  device: Device,
): 'notResponding' | 'replayListFull' {
  if (device.node.composition === null || isBatteryPowered(device)) return 'notResponding';
  if (getFirmwareProfile(device.node).acceptsEverySource) return 'notResponding';
  const { replayListSize } = device.node.composition;
  // The first phone always has an entry, since it addressed the device before any other source.
  if (countPhoneAddresses(index.data) < 2) return 'notResponding';

  const { lastSeen } = statuses.get(device.id);
  const isPublishing = lastSeen !== null && clock.getTimeMs() - lastSeen < RECENT_MESSAGE_MS;
  const isKnownFull = createUsageCounter(index)(device).usedCount > replayListSize;
  const isLikelyFull = isKnownFull || isPublishing || replayListSize < DEFAULT_REPLAY_LIST_SIZE;
  return isLikelyFull ? 'replayListFull' : 'notResponding';
}

export function findFailureCause(
  context: ZoneContext,
  index: ZoneIndex,
  device: Device,
  error: unknown,
): SyncFailureCause {
  if (error instanceof SubscriptionListFullError) return 'subscriptionListFull';
  if (error instanceof StorageError) return 'storage';
  if (!(error instanceof MeshError)) return 'unexpected';
  if (error.code !== 'refused') return findNoResponseCause(context, index, device);
  return isProgramTooLarge(index, device) ? 'programFull' : 'refused';
}

function isProgramTooLarge(index: ZoneIndex, device: Device): boolean {
  if (!isLight(device)) return false;
  const { scenes, entries } = planStoredProgram(index, createLightProfile(index, device));
  return Math.max(scenes.length, entries.length) > FIXTURE_CAPACITY;
}
