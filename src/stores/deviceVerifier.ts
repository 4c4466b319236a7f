// What the handover report says of each device, from its findings and its sync progress.
import type { DeviceCheck } from '../commissioning/health/DeviceCheck';
import { type Finding, isProblem, type NoResponseCause } from '../commissioning/health/finding';
import type { Diagnostics } from '../commissioning/health/Diagnostics';
import type { SyncEngine } from '../commissioning/sync/SyncEngine';
import type { SyncStatus } from '../commissioning/sync/syncProgress';
import type { ZoneContext } from '../commissioning/zoneContext';
import type { Device } from '../domain/records/schemas';
import type { DeviceResult, Verification } from '../files/report/reportInput';

/** An answer or a check that is older says nothing about the day of the report. */
export const MAX_EVIDENCE_AGE_MS = 24 * 3_600_000;

const VERIFICATIONS: Record<SyncStatus, Verification> = {
  saved: 'verified',
  waiting: 'waiting',
  sending: 'waiting',
  checking: 'waiting',
  failed: 'failed',
  differs: 'differs',
  outdated: 'outdated',
  adding: 'incomplete',
  addFailed: 'incomplete',
  removing: 'removing',
  noReceiver: 'incomplete',
  wasReset: 'wasReset',
  unmanaged: 'unmanaged',
};

const FINDING_VERIFICATIONS: Record<Exclude<Finding['kind'], 'noResponse'>, Verification> = {
  ignoresCommands: 'ignoresCommands',
  checkIncomplete: 'checkIncomplete',
  addFailed: 'incomplete',
  addressConflict: 'incomplete',
  fault: 'fault',
  stuckOn: 'stuckOn',
  replayList: 'replayListFull',
  clockLost: 'waiting',
  timersPending: 'waiting',
  lowBattery: 'lowBattery',
  noReceiver: 'incomplete',
  receiverProblem: 'notResponding',
  syncFailed: 'failed',
  repairPending: 'waiting',
  settingsDiffer: 'differs',
};

const NO_RESPONSE_VERIFICATIONS: Partial<Record<NoResponseCause, Verification>> = {
  wasReset: 'wasReset',
  longSilent: 'notReached',
};

export interface VerifierEngines {
  sync: SyncEngine;
  diagnostics: Diagnostics;
  deviceCheck: DeviceCheck;
  isConnected(): boolean;
}

/** Whether `finding` means that the device does not do what its settings say. */
export function isOutOfOrder(finding: Finding): boolean {
  const kinds: Finding['kind'][] = ['noResponse', 'ignoresCommands', 'stuckOn', 'receiverProblem'];
  if (finding.kind === 'replayList') return finding.state !== 'full';
  return kinds.includes(finding.kind) && isProblem(finding);
}

function toVerification(finding: Finding): Verification {
  if (finding.kind !== 'noResponse') return FINDING_VERIFICATIONS[finding.kind];
  return NO_RESPONSE_VERIFICATIONS[finding.cause] ?? 'notResponding';
}

/**
 * A device is verified if it is saved, has no problem, and has answered within `MAX_EVIDENCE_AGE_MS`.
 * Without a connection nothing would show that it has failed since, so it also needs a check of that age.
 */
export function createDeviceVerifier(
  { clock, document, statuses }: ZoneContext,
  { sync, diagnostics, deviceCheck, isConnected }: VerifierEngines,
): (device: Device) => DeviceResult {
  const minTimeMs = clock.getTimeMs() - MAX_EVIDENCE_AGE_MS;
  const checkedAt = deviceCheck.lastZoneCheck?.finishedAt ?? -Infinity;

  function verifyDevice(device: Device): DeviceResult {
    const host = device.kinetic && document.data.devices.get(device.nodeId);
    const problems = diagnostics.listFindings(device.id).filter(isProblem);
    if (host && !problems.some(({ kind }) => kind === 'noReceiver')) return verifyDevice(host);

    // The primary device answers a check for its whole node.
    const { lastSeen } = statuses.get(device.nodeId);
    const verification = VERIFICATIONS[sync.getProgress(device.id).status];
    // Unsaved settings matter more than a low battery.
    const problem = problems.find(
      ({ kind }) => kind !== 'lowBattery' || verification === 'verified',
    );
    if (problem) {
      const observedAt = diagnostics.getFoundAt(device, problem) ?? lastSeen;
      return { verification: toVerification(problem), observedAt };
    }
    const isWatched = isConnected() || checkedAt >= Math.max(minTimeMs, device.createdAt);
    const isReached = isWatched && lastSeen !== null && lastSeen >= minTimeMs;
    const isStale = verification === 'verified' && !isReached;
    return { verification: isStale ? 'notReached' : verification, observedAt: lastSeen };
  }
  return verifyDevice;
}
