// The words of a network check, which its screen and the handover report share.
import { formatCount, joinDetails } from '../labels';
import { findPrimaryGroup } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import type { NetworkAction, NetworkCheckResult, NetworkRow } from './checkResult';

export interface NetworkCounts extends Record<NetworkRow['status'], number> {
  relay: number;
}

export function countNetworkRows({ rows }: NetworkCheckResult): NetworkCounts {
  const counts = { reliable: 0, weak: 0, silent: 0, relay: 0 };
  for (const { status, isRelay } of rows) {
    counts[status]++;
    if (isRelay) counts.relay++;
  }
  return counts;
}

/** "All 129 devices answer" or "127 of 129 devices answer". */
export function describeAnswers(result: NetworkCheckResult): string {
  const total = result.rows.length;
  const answeringCount = total - countNetworkRows(result).silent;
  if (answeringCount === total)
    return total === 1 ? 'The device answers' : `All ${total} devices answer`;
  return `${answeringCount} of ${formatCount(total, 'device')} ${answeringCount === 1 ? 'answers' : 'answer'}`;
}

/** The whole result in one line. */
export function summarizeNetworkCheck(result: NetworkCheckResult): string {
  if (result.isOutdated) return 'Out of date';
  const { weak } = countNetworkRows(result);
  return joinDetails(describeAnswers(result), weak > 0 && formatCount(weak, 'weak link'));
}

export function describeTries({ answerCount, tryCount }: NetworkRow): string {
  return `It answered ${answerCount === 0 ? 'none' : answerCount} of ${tryCount} tries.`;
}

export function describeNetworkAction(data: ZoneData, action: NetworkAction): string {
  switch (action.kind) {
    case 'checkPower':
      return 'Check that it has power. If it has, add a mains-powered device between it and the others.';
    case 'addDevice':
      return 'Add a mains-powered device between it and the others, then check again.';
    case 'checkElsewhere':
      return 'Check again from the middle of the zone, at a quiet time. If they stay weak, add a mains-powered device on the way to them.';
    case 'makeRelay': {
      const group = findPrimaryGroup(data, action.relay);
      return `${action.relay.name}${group ? ` in ${group.name}` : ''} reaches it and can relay.`;
    }
    case 'checkAgain':
      return `${action.relay.name} is now set to relay. Once that is saved, check again.`;
  }
}

export function describeBatteryDevices({ batteryDeviceCount }: NetworkCheckResult): string | null {
  if (batteryDeviceCount === 0) return null;
  return `${formatCount(batteryDeviceCount, 'battery device sleeps, so it wasn’t', 'battery devices sleep, so they weren’t')} asked.`;
}
