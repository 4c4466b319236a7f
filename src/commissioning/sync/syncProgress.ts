import type { SettingDifference } from '../../domain/settings/settingState';
import type { SyncStep } from './syncSteps';

export type SyncFailureCause =
  | 'notResponding'
  /** The device does not respond, and more sources address it than its replay list holds. */
  | 'replayListFull'
  | 'subscriptionListFull'
  /** The device answered with an error or another value, or ignores one of the settings. */
  | 'refused'
  /** The phone could not store the result. */
  | 'storage'
  /** A fault of the app, which the log has. */
  | 'unexpected';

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
  /** The device belongs to another app's database, or is still being added or removed. */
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
}

/** `saved + waiting + failed + outdated = total`. */
export interface SyncCounts {
  total: number;
  saved: number;
  waiting: number;
  failed: number;
  outdated: number;
}
