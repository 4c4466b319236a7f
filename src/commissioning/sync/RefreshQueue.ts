import type { CancelTimer, Clock } from '../../runtime/clock';

/** Keeps one task under 50 ms without a JIT. */
const BATCH_SIZE = 5;
/** This many are refreshed within a few frames, so reporting them would only make the counts flicker. */
const MAX_UNREPORTED_LENGTH = 40;

interface RefreshHost {
  /** May add devices to the queue. */
  startBatch(): void;
  /** Receives the devices that were added behind more than `MAX_UNREPORTED_LENGTH` others. */
  onDelayed(deviceIds: string[]): void;
  refreshDevice(deviceId: string): void;
  finishBatch(isQueueEmpty: boolean): void;
  /** Whether a pass of the device is running or about to. */
  isSyncing(deviceId: string): boolean;
}

interface Waiter {
  deviceIds: readonly string[];
  /** The last of `deviceIds` that was busy. The others are not checked until it is idle. */
  busyDeviceId?: string;
  resolve(): void;
}

/** The devices whose `SyncProgress` is recomputed, in batches, and the callers of `waitUntilIdle`. */
export class RefreshQueue {
  private readonly deviceIds = new Set<string>();
  private readonly delayedIds: string[] = [];
  private waiters: Waiter[] = [];
  private cancelTimer: CancelTimer | null = null;
  private isDisposed = false;

  constructor(
    private readonly clock: Clock,
    private readonly host: RefreshHost,
  ) {}

  add(deviceId: string): void {
    this.deviceIds.add(deviceId);
    if (this.deviceIds.size > MAX_UNREPORTED_LENGTH) this.delayedIds.push(deviceId);
    this.scheduleBatch();
  }

  scheduleBatch(): void {
    if (this.cancelTimer || this.isDisposed) return;
    this.cancelTimer = this.clock.startTimer(0, () => {
      this.cancelTimer = null;
      this.runBatch();
    });
  }

  /** Resolves once none of the devices is in this queue or syncing. */
  async waitUntilIdle(deviceIds: readonly string[]): Promise<void> {
    if (this.isDisposed) return;
    this.scheduleBatch();
    await new Promise<void>((resolve) => this.waiters.push({ deviceIds, resolve }));
  }

  dispose(): void {
    this.isDisposed = true;
    this.cancelTimer?.();
    for (const waiter of this.waiters.splice(0)) waiter.resolve();
  }

  private runBatch(): void {
    this.host.startBatch();
    let remainingCount = BATCH_SIZE;
    for (const deviceId of this.deviceIds) {
      if (remainingCount-- === 0) break;
      this.deviceIds.delete(deviceId);
      this.host.refreshDevice(deviceId);
    }
    const delayedIds = this.delayedIds.splice(0).filter((id) => this.deviceIds.has(id));
    if (delayedIds.length > 0) this.host.onDelayed(delayedIds);
    this.host.finishBatch(this.deviceIds.size === 0);
    if (this.deviceIds.size > 0) this.scheduleBatch();

    this.resolveIdleWaiters();
  }

  private resolveIdleWaiters(): void {
    const isBusy = (id: string): boolean => this.deviceIds.has(id) || this.host.isSyncing(id);
    for (const waiter of this.waiters) {
      if (waiter.busyDeviceId !== undefined && isBusy(waiter.busyDeviceId)) continue;
      // The queues are FIFO, so the last busy device is the last to become idle.
      waiter.busyDeviceId = waiter.deviceIds.filter(isBusy).at(-1);
      if (waiter.busyDeviceId === undefined) waiter.resolve();
    }
    this.waiters = this.waiters.filter((waiter) => waiter.busyDeviceId !== undefined);
  }
}
