import { Mutex } from 'async-mutex';

import type { CancelTimer, Clock } from '../../runtime/clock';
import type { SyncFailureCause } from './syncProgress';

/** `write` passes change a device. `verify` passes only read settings again that differed. */
export type PassType = 'write' | 'verify';

/** The transport paces the messages; these limits keep it saturated while some requests time out. */
const MAX_RUNNING_COUNTS: Record<PassType, number> = { write: 24, verify: 4 };
const FIRST_BACKOFF_MS = 15_000;
const MAX_BACKOFF_MS = 15 * 60_000;

interface Failure {
  cause: SyncFailureCause;
  count: number;
  /** Null once the backoff has ended. */
  cancelBackoff: CancelTimer | null;
}

interface SchedulerHost {
  canStart(): boolean;
  /** The running passes that wait and send nothing. They do not count towards the limits. */
  countWaitingPasses(): number;
  /** Must not reject. */
  runPass(deviceId: string, type: PassType): Promise<void>;
  onDue(deviceId: string): void;
}

/** Decides when each device's pass runs: several at once, none while paused or in backoff. */
export class PassScheduler {
  private readonly queues = { write: new Set<string>(), verify: new Set<string>() };
  private readonly running = new Map<string, Mutex>();
  private readonly failures = new Map<string, Failure>();
  private readonly pauseCounts = new Map<string, number>();

  constructor(
    private readonly clock: Clock,
    private readonly host: SchedulerHost,
  ) {}

  isRunning(deviceId: string): boolean {
    return this.running.has(deviceId);
  }

  isQueued(deviceId: string): boolean {
    return this.queues.write.has(deviceId) || this.queues.verify.has(deviceId);
  }

  isPaused(deviceId: string): boolean {
    return this.pauseCounts.has(deviceId);
  }

  getFailureCause(deviceId: string): SyncFailureCause | null {
    const failure = this.failures.get(deviceId);
    return failure?.cancelBackoff ? failure.cause : null;
  }

  /** A `type` of null removes the device from both queues. */
  enqueue(deviceId: string, type: PassType | null): void {
    const isBlocked =
      this.isRunning(deviceId) || this.isPaused(deviceId) || this.getFailureCause(deviceId);
    for (const [queueType, queue] of Object.entries(this.queues)) {
      if (queueType === type && !isBlocked) queue.add(deviceId);
      else queue.delete(deviceId);
    }
  }

  startPasses(): void {
    if (!this.host.canStart()) return;
    for (const type of ['write', 'verify'] as const) {
      for (const deviceId of this.queues[type]) {
        const activeCount = this.running.size - this.host.countWaitingPasses();
        if (activeCount >= MAX_RUNNING_COUNTS[type]) break;
        void this.runExclusively(deviceId, () => this.host.runPass(deviceId, type));
      }
    }
  }

  /** Runs `task` as the device's only pass, once a running one has ended. */
  async runExclusively<Result>(deviceId: string, task: () => Promise<Result>): Promise<Result> {
    const mutex = this.running.get(deviceId) ?? new Mutex();
    this.running.set(deviceId, mutex);
    this.enqueue(deviceId, null);
    try {
      return await mutex.runExclusive(task);
    } finally {
      if (!mutex.isLocked()) this.running.delete(deviceId);
      this.host.onDue(deviceId);
    }
  }

  /** Resolves to the resume function once the devices' running passes have ended. */
  async pause(deviceIds: readonly string[]): Promise<() => void> {
    for (const deviceId of deviceIds) {
      this.pauseCounts.set(deviceId, (this.pauseCounts.get(deviceId) ?? 0) + 1);
      this.enqueue(deviceId, null);
    }
    await Promise.all(
      deviceIds.flatMap((deviceId) => this.running.get(deviceId)?.waitForUnlock() ?? []),
    );

    const pausedIds = [...deviceIds];
    return () => {
      for (const deviceId of pausedIds.splice(0)) {
        const count = (this.pauseCounts.get(deviceId) ?? 1) - 1;
        if (count === 0) this.pauseCounts.delete(deviceId);
        else this.pauseCounts.set(deviceId, count);
        this.host.onDue(deviceId);
      }
    };
  }

  /** Starts a backoff that doubles with each consecutive failure, up to `MAX_BACKOFF_MS`. */
  recordFailure(deviceId: string, cause: SyncFailureCause, onBackoffEnd?: () => void): void {
    const previous = this.failures.get(deviceId);
    previous?.cancelBackoff?.();
    const count = (previous?.count ?? 0) + 1;
    const delayMs = Math.min(FIRST_BACKOFF_MS * 2 ** (count - 1), MAX_BACKOFF_MS);
    const cancelTimer = this.clock.startTimer(delayMs, () => this.endBackoff(deviceId));
    const cancelBackoff = (): void => {
      cancelTimer();
      onBackoffEnd?.();
    };
    this.failures.set(deviceId, { cause, count, cancelBackoff });
  }

  endBackoff(deviceId: string): void {
    const failure = this.failures.get(deviceId);
    if (!failure?.cancelBackoff) return;
    failure.cancelBackoff();
    failure.cancelBackoff = null;
    this.host.onDue(deviceId);
  }

  listFailedDeviceIds(): string[] {
    return [...this.failures.keys()];
  }

  clearFailure(deviceId: string): void {
    this.failures.get(deviceId)?.cancelBackoff?.();
    this.failures.delete(deviceId);
  }

  dispose(): void {
    for (const deviceId of this.listFailedDeviceIds()) this.clearFailure(deviceId);
  }
}
