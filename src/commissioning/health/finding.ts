import type { SensorSettings } from '../../domain/records/schemas';
import type { ReplayListProblem } from '../../domain/replay/usage';
import type { SettingDifference } from '../../domain/settings/settingState';
import type { StoredFinding } from '../../storage/StoredFindings';
import type { SyncFailureCause } from '../sync/syncProgress';

/**
 * - `wasReset`: the device advertises as new, so it has lost its keys and must be added again.
 * - `asleep`: a battery device did not answer, which is normal.
 * - `longSilent`: the same, and nothing has come from it for a day, so its battery may be flat.
 * - `notResponding`: of a battery device, only after the user has woken it.
 */
export type NoResponseCause = StoredFinding<'noResponse'>['cause'];

export type Finding =
  | { kind: 'noResponse'; cause: NoResponseCause }
  /** It answers a ping, but not the requests for its state. */
  | { kind: 'ignoresCommands' }
  /** It answers a ping, but a read of one of its settings timed out. */
  | { kind: 'checkIncomplete' }
  | { kind: 'addFailed' }
  /** Another phone gave the same address to an older device. Retrying its add resolves it. */
  | { kind: 'addressConflict' }
  | { kind: 'fault'; faultCodes: number[] }
  /** The controller's timeout has stopped while the light is lit, as after a power cut. */
  | { kind: 'stuckOn' }
  /** It has no time, so its timers and curve are not running. */
  | { kind: 'clockLost' }
  | ({ kind: 'replayList' } & ReplayListProblem)
  /** Its clock was lost or wrong, and its entries are not written again yet. Some firmware needs that. */
  | { kind: 'timersPending' }
  | { kind: 'lowBattery'; batteryPct: number }
  /** Of a kinetic switch: no node publishes for it, or the one that should has a problem. */
  | { kind: 'noReceiver' }
  | { kind: 'receiverProblem'; hostName: string }
  | { kind: 'syncFailed'; cause: SyncFailureCause }
  /** The user has started a repair, and the device has not confirmed all of it. */
  | { kind: 'repairPending' }
  | {
      kind: 'settingsDiffer';
      /** Empty after a restart or a merge, until the settings have been read again. */
      differences: readonly SettingDifference[];
      /** What `keepDeviceValues` would give the group; null when only `repair` is possible. */
      deviceSettings: Partial<SensorSettings> | null;
    };

/** Whether the app is already resolving `finding`, so that the user only has to stay in range. */
export function isInProgress({ kind }: Finding): boolean {
  return kind === 'repairPending' || kind === 'timersPending';
}

/** A sleeping battery device is normal, and needs no attention by itself. */
export function isProblem(finding: Finding): boolean {
  return finding.kind !== 'noResponse' || finding.cause !== 'asleep';
}
