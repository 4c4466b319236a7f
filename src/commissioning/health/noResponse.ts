import { isBatteryPowered } from '../../domain/devices/capabilities';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Device } from '../../domain/records/schemas';
import { findNoResponseCause } from '../sync/failureCause';
import type { ZoneContext } from '../zoneContext';
import type { NoResponseCause } from './finding';

const LONG_SILENCE_MS = 24 * 3_600_000;

function findSleepCause({ statuses, clock }: ZoneContext, device: Device): NoResponseCause {
  const lastSeen = statuses.get(device.id).lastSeen ?? device.createdAt;
  return clock.getTimeMs() - lastSeen > LONG_SILENCE_MS ? 'longSilent' : 'asleep';
}

/** Records that the device's node timed out. A timeout does not refute a more specific cause. */
export function recordNoResponse(context: ZoneContext, index: ZoneIndex, device: Device): void {
  const { findings } = context;
  const knownCause = findings.get(device.nodeId).noResponse?.cause;
  const isBattery = isBatteryPowered(device);
  if (knownCause === 'wasReset' || (isBattery && knownCause === 'notResponding')) return;
  const cause = isBattery
    ? findSleepCause(context, device)
    : findNoResponseCause(context, index, device);
  findings.record(device.nodeId, 'noResponse', { cause });
}

/** Whether the device's node has advertised as new, and has sent nothing since. */
export function isKnownReset({ findings }: Pick<ZoneContext, 'findings'>, device: Device): boolean {
  return findings.get(device.nodeId).noResponse?.cause === 'wasReset';
}
