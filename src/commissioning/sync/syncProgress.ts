// The one rule for what is saved. Every count, chip, verdict and report line derives from it.
import type { Device } from '../../domain/records/schemas';
import type { SettingDifference } from '../../domain/settings/settingState';
import type { StoredStatuses } from '../../storage/StoredStatuses';
import type { Comparison } from './DeviceSyncer';
import { type Leftover, listAllLeftovers } from './leftovers';
import type { SyncStep } from './syncSteps';

export type SyncFailureCause =
  | 'notResponding'
  /** The device does not respond, and more sources address it than its replay list holds. */
  | 'replayListFull'
  | 'subscriptionListFull'
  /** The light refused, and its plan has more scenes or scheduler entries than it holds. */
  | 'programFull'
  /** The device answered with an error or another value, or ignores one of the settings. */
  | 'refused'
  /** The phone could not store the result. */
  | 'storage'
  /** A fault of the app, which the log has. */
  | 'unexpected';

export function isTimeoutCause(
  cause?: SyncFailureCause,
): cause is 'notResponding' | 'replayListFull' {
  return cause === 'notResponding' || cause === 'replayListFull';
}

export type SyncStatus =
  /** The device has confirmed every planned setting. */
  | 'saved'
  | 'waiting'
  | 'sending'
  | 'failed'
  /** Not compared yet: the zone has just opened, or settings that differed await another read. */
  | 'checking'
  /** A read-back differs from the zone, and the user must choose which value stays. */
  | 'differs'
  /** The device keeps an earlier release's settings, until the user starts its update. */
  | 'outdated'
  | 'adding'
  /** Adding it failed or was interrupted, or a merge found its address in use. */
  | 'addFailed'
  /** The device has not confirmed its reset yet. */
  | 'removing'
  /** The device was seen unprovisioned, so it holds nothing that it once confirmed. */
  | 'wasReset'
  /** A kinetic switch for which no node publishes. */
  | 'noReceiver'
  /** The device belongs to another app's database. */
  | 'unmanaged';

export interface SyncProgress {
  status: SyncStatus;
  /** Set when `status` is `failed`. */
  cause: SyncFailureCause | null;
  /** A waiting battery device that did not answer. It is synced after its next message. */
  isAsleep: boolean;
  pendingSteps: readonly SyncStep[];
  /** The steps that wait for the user to start the device's update. */
  heldSteps: readonly SyncStep[];
  differences: readonly SettingDifference[];
  leftovers: readonly Leftover[];
}

/** `saved + waiting + failed + outdated + comparing = total`. */
export interface SyncCounts {
  total: number;
  saved: number;
  waiting: number;
  failed: number;
  outdated: number;
  /** Not known to be saved or not. This lasts seconds at most, and needs no connection. */
  comparing: number;
}

export type CountName = Exclude<keyof SyncCounts, 'total'>;

/** Null for a device that no count includes. */
const COUNT_NAMES: Record<SyncStatus, CountName | null> = {
  saved: 'saved',
  waiting: 'waiting',
  sending: 'waiting',
  checking: 'waiting',
  adding: 'waiting',
  removing: 'waiting',
  failed: 'failed',
  differs: 'failed',
  addFailed: 'failed',
  wasReset: 'failed',
  noReceiver: 'failed',
  outdated: 'outdated',
  unmanaged: null,
};

export const UNCHECKED_PROGRESS: SyncProgress = {
  status: 'checking',
  cause: null,
  isAsleep: false,
  pendingSteps: [],
  heldSteps: [],
  differences: [],
  leftovers: [],
};

/** For a device that has no plan to compare with: one that is not `isSyncable`. */
export function createUnsyncedProgress(
  device: Device,
  hasReceiver: boolean,
  statuses: StoredStatuses,
): SyncProgress {
  const status = getUnsyncedStatus(device, hasReceiver);
  const leftovers =
    status === 'unmanaged' ? [] : listAllLeftovers(statuses.get(device.id).settings);
  return { ...UNCHECKED_PROGRESS, status, leftovers };
}

function getUnsyncedStatus({ node, kinetic }: Device, hasReceiver: boolean): SyncStatus {
  // A received switch is counted as its receiver.
  if (kinetic) return hasReceiver ? 'unmanaged' : 'noReceiver';
  if (node.state === 'active') return 'unmanaged';
  if (node.state === 'removing') return 'removing';
  return node.state === 'failed' ? 'addFailed' : 'adding';
}

export function createSyncProgress(
  { steps, heldSteps, differences, leftovers }: Comparison,
  device: {
    wasReset: boolean;
    isRunning: boolean;
    isBatteryPowered: boolean;
    cause: SyncFailureCause | null;
  },
): SyncProgress {
  if (device.wasReset) return { ...UNCHECKED_PROGRESS, status: 'wasReset' };
  const state = { ...UNCHECKED_PROGRESS, pendingSteps: steps, heldSteps, differences, leftovers };
  if (steps.length === 0) return { ...state, status: heldSteps.length > 0 ? 'outdated' : 'saved' };

  const hasWrites = steps.some((step) => step.operation !== 'verify');
  if (device.isBatteryPowered && device.cause === 'notResponding') {
    return { ...state, status: hasWrites ? 'waiting' : 'checking', isAsleep: true };
  }
  if (device.cause !== null) return { ...state, status: 'failed', cause: device.cause };
  if (hasWrites) return { ...state, status: device.isRunning ? 'sending' : 'waiting' };
  return { ...state, status: differences.length > 0 ? 'differs' : 'checking' };
}

/**
 * With `isRelevantStep`, a device that has only other steps pending counts as saved. With `isStale`,
 * its plan may have changed since `progress` was computed, so it does not.
 */
export function classifyProgress(
  progress: SyncProgress | undefined,
  { isStale, isRelevantStep }: { isStale: boolean; isRelevantStep?: (step: SyncStep) => boolean },
): CountName | null {
  if (progress === undefined) return 'comparing';
  const { status, pendingSteps, heldSteps } = progress;
  const hasOnlyOtherSteps =
    isRelevantStep && pendingSteps.length > 0 && !pendingSteps.some(isRelevantStep);
  const settledName = heldSteps.length > 0 ? 'outdated' : 'saved';
  const countName = hasOnlyOtherSteps ? settledName : COUNT_NAMES[status];
  return isStale && countName === 'saved' ? 'comparing' : countName;
}
