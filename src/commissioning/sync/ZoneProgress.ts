import { compareStructural, createAtom, observable, runInAction } from 'mobx';

import type { CancelTimer, Clock } from '../../runtime/clock';
import { ObservableRecords } from '../../storage/ObservableRecords';
import type { Leftover } from './leftovers';
import {
  classifyProgress,
  type SyncCounts,
  type SyncProgress,
  UNCHECKED_PROGRESS,
} from './syncProgress';
import type { SyncStep } from './syncSteps';

/** `count` takes time proportional to its selection, so a burst of steps updates it once. */
const MIN_COUNT_INTERVAL_MS = 250;

/** A row of the add queue whose device has no record yet. */
export interface QueuedDevice {
  uuid: string;
  name: string;
  groupId: string | null;
  /** False once the advertised name has shown another type. */
  mayBeLight: boolean;
  countName: 'waiting' | 'failed';
}

export interface DeviceSelection {
  deviceIds?: Iterable<string>;
  /** Adds each device that still holds one of these. It never counts as saved. */
  leftovers?: readonly Leftover[];
  includesQueued?: (device: QueuedDevice) => boolean;
  /** A device of `deviceIds` counts as saved once none of these steps is pending. */
  isRelevantStep?: (step: SyncStep) => boolean;
}

/** The observable `SyncProgress` of each device, and its counts. Those of the zone take constant time. */
export class ZoneProgress {
  private readonly states = new ObservableRecords<SyncProgress>();
  private readonly deviceIds = {
    saved: observable.set<string>(),
    waiting: observable.set<string>(),
    failed: observable.set<string>(),
    outdated: observable.set<string>(),
    comparing: observable.set<string>(),
  };
  private readonly staleDeviceIds = new Set<string>();
  private readonly deviceIdsByLeftover = new Map<Leftover, Set<string>>();
  private readonly queued = observable.box<Record<QueuedDevice['countName'], QueuedDevice[]>>(
    { waiting: [], failed: [] },
    { deep: false, equals: compareStructural },
  );
  private readonly countAtom = createAtom('ZoneProgress.count');
  private cancelCountInterval: CancelTimer | null = null;
  private hasUnreportedChange = false;

  constructor(private readonly clock: Clock) {}

  get counts(): SyncCounts {
    const queued = this.queued.get();
    const saved = this.deviceIds.saved.size;
    const waiting = this.deviceIds.waiting.size + queued.waiting.length;
    const failed = this.deviceIds.failed.size + queued.failed.length;
    const outdated = this.deviceIds.outdated.size;
    const comparing = this.deviceIds.comparing.size;
    const total = saved + waiting + failed + outdated + comparing;
    return { total, saved, waiting, failed, outdated, comparing };
  }

  /** The devices that have been given a progress, whether or not they are counted. */
  get comparedCount(): number {
    return this.states.size;
  }

  listDeviceIds(countName: 'waiting' | 'failed' | 'outdated'): string[] {
    return [...this.deviceIds[countName]];
  }

  listQueuedDevices(): QueuedDevice[] {
    return Object.values(this.queued.get()).flat();
  }

  get(deviceId: string): SyncProgress {
    return this.states.get(deviceId) ?? UNCHECKED_PROGRESS;
  }

  /** Undefined deletes the device's state. */
  set(deviceId: string, state: SyncProgress | undefined): void {
    const previous = this.states.peek(deviceId);
    const wasStale = this.staleDeviceIds.delete(deviceId);
    const isUnchanged = compareStructural(previous, state);
    if (isUnchanged && !wasStale) return;
    for (const leftover of previous?.leftovers ?? []) this.getHolderIds(leftover).delete(deviceId);
    for (const leftover of state?.leftovers ?? []) this.getHolderIds(leftover).add(deviceId);
    const countName = state && classifyProgress(state, { isStale: false });
    runInAction(() => {
      if (!isUnchanged) this.states.set(deviceId, state);
      for (const [name, ids] of Object.entries(this.deviceIds)) {
        if (name === countName) ids.add(deviceId);
        else ids.delete(deviceId);
      }
      this.reportCountChange();
    });
  }

  /** The devices count as saved nowhere until their next `set`. */
  markStale(deviceIds: readonly string[]): void {
    runInAction(() => {
      for (const id of deviceIds) {
        this.staleDeviceIds.add(id);
        if (this.deviceIds.saved.delete(id)) this.deviceIds.comparing.add(id);
      }
      this.countAtom.reportChanged();
    });
  }

  setQueuedDevices(devices: readonly QueuedDevice[]): void {
    const waiting = devices.filter(({ countName }) => countName === 'waiting');
    const failed = devices.filter(({ countName }) => countName === 'failed');
    runInAction(() => this.queued.set({ waiting, failed }));
  }

  /** Within a reaction, the result updates at most every `MIN_COUNT_INTERVAL_MS`. */
  listHolderIds(leftovers: readonly Leftover[]): string[] {
    this.countAtom.reportObserved();
    const ids = leftovers.flatMap((each) => [...(this.deviceIdsByLeftover.get(each) ?? [])]);
    return [...new Set(ids)];
  }

  /** Updates like `listHolderIds`. */
  count(selection: DeviceSelection): SyncCounts {
    const { deviceIds = [], leftovers = [], includesQueued, isRelevantStep } = selection;
    const holderIds = new Set(this.listHolderIds(leftovers));
    const countNames = [...new Set([...deviceIds, ...holderIds])].map((id) => {
      return classifyProgress(this.states.peek(id), {
        isStale: this.staleDeviceIds.has(id),
        isRelevantStep: holderIds.has(id) ? undefined : isRelevantStep,
      });
    });
    if (includesQueued) {
      const queued = this.listQueuedDevices().filter(includesQueued);
      countNames.push(...queued.map(({ countName }) => countName));
    }
    const counts = { total: 0, saved: 0, waiting: 0, failed: 0, outdated: 0, comparing: 0 };
    for (const countName of countNames) {
      if (countName === null) continue;
      counts[countName] += 1;
      counts.total += 1;
    }
    return counts;
  }

  dispose(): void {
    this.cancelCountInterval?.();
  }

  private getHolderIds(leftover: Leftover): Set<string> {
    const ids = this.deviceIdsByLeftover.get(leftover) ?? new Set();
    this.deviceIdsByLeftover.set(leftover, ids);
    return ids;
  }

  /** Reports the first change at once, and those that follow when the interval ends. */
  private reportCountChange(): void {
    this.hasUnreportedChange = this.cancelCountInterval !== null;
    if (this.hasUnreportedChange) return;
    this.cancelCountInterval = this.clock.startTimer(MIN_COUNT_INTERVAL_MS, () => {
      this.cancelCountInterval = null;
      if (this.hasUnreportedChange) runInAction(() => this.reportCountChange());
    });
    this.countAtom.reportChanged();
  }
}
