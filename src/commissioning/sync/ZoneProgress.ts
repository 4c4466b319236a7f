import { compareStructural, observable, runInAction } from 'mobx';

import { ObservableRecords } from '../../storage/ObservableRecords';
import type { Comparison } from './DeviceSyncer';
import type { SyncProgress, SyncCounts, SyncFailureCause } from './syncProgress';
import type { SyncStep } from './syncSteps';

const UNCHECKED_PROGRESS: SyncProgress = {
  status: 'checking',
  cause: null,
  isAsleep: false,
  pendingSteps: [],
  heldSteps: [],
  differences: [],
};

export const UNMANAGED_PROGRESS: SyncProgress = { ...UNCHECKED_PROGRESS, status: 'unmanaged' };

export function createSyncProgress(
  { steps, heldSteps, differences }: Comparison,
  device: { isRunning: boolean; isBatteryPowered: boolean; cause: SyncFailureCause | null },
): SyncProgress {
  const state = { ...UNCHECKED_PROGRESS, pendingSteps: steps, heldSteps, differences };
  if (steps.length === 0) return { ...state, status: heldSteps.length > 0 ? 'outdated' : 'saved' };

  const hasWrites = steps.some((step) => step.operation !== 'verify');
  if (device.isBatteryPowered && device.cause === 'notResponding') {
    return { ...state, status: hasWrites ? 'waiting' : 'checking', isAsleep: true };
  }
  if (device.cause !== null) return { ...state, status: 'failed', cause: device.cause };
  if (hasWrites) return { ...state, status: device.isRunning ? 'sending' : 'waiting' };
  return { ...state, status: differences.length > 0 ? 'differs' : 'checking' };
}

type CountName = Exclude<keyof SyncCounts, 'total'>;

function classifyProgress(
  { status, pendingSteps, heldSteps }: SyncProgress,
  isRelevantStep?: (step: SyncStep) => boolean,
): CountName | undefined {
  if (status === 'unmanaged') return undefined;
  if (status === 'saved' || status === 'outdated') return status;
  const isCompared = pendingSteps.length > 0;
  if (isRelevantStep && isCompared && !pendingSteps.some(isRelevantStep)) {
    return heldSteps.length > 0 ? 'outdated' : 'saved';
  }
  return status === 'failed' || status === 'differs' ? 'failed' : 'waiting';
}

/** The observable `SyncProgress` of each device, and the zone's totals in constant time. */
export class ZoneProgress {
  private readonly states = new ObservableRecords<SyncProgress>();
  private readonly deviceIds = {
    saved: observable.set<string>(),
    waiting: observable.set<string>(),
    failed: observable.set<string>(),
    outdated: observable.set<string>(),
  };

  get counts(): SyncCounts {
    const saved = this.deviceIds.saved.size;
    const waiting = this.deviceIds.waiting.size;
    const failed = this.deviceIds.failed.size;
    const outdated = this.deviceIds.outdated.size;
    return { total: saved + waiting + failed + outdated, saved, waiting, failed, outdated };
  }

  /** Failed devices come first. */
  get unsavedDeviceIds(): string[] {
    return [...this.deviceIds.failed, ...this.deviceIds.waiting];
  }

  get outdatedDeviceIds(): string[] {
    return [...this.deviceIds.outdated];
  }

  get(deviceId: string): SyncProgress {
    return this.states.get(deviceId) ?? UNCHECKED_PROGRESS;
  }

  /** Undefined deletes the device's state. */
  set(deviceId: string, state: SyncProgress | undefined): void {
    if (compareStructural(this.states.get(deviceId), state)) return;
    const countName = state && classifyProgress(state);
    runInAction(() => {
      this.states.set(deviceId, state);
      for (const [name, ids] of Object.entries(this.deviceIds)) {
        if (name === countName) ids.add(deviceId);
        else ids.delete(deviceId);
      }
    });
  }

  count(deviceIds: Iterable<string>, isRelevantStep?: (step: SyncStep) => boolean): SyncCounts {
    const counts = { total: 0, saved: 0, waiting: 0, failed: 0, outdated: 0 };
    for (const deviceId of deviceIds) {
      const countName = classifyProgress(this.get(deviceId), isRelevantStep);
      if (countName === undefined) continue;
      counts[countName] += 1;
      counts.total += 1;
    }
    return counts;
  }
}
