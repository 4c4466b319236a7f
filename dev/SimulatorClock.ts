import { type CancelTimer, type Clock, systemClock, waitFor } from '../src/runtime/clock';

interface PendingTimer {
  dueAtMs: number;
  callback: () => void;
  cancelSystemTimer?: CancelTimer;
}

/** Enough turns of the microtask queue for a chain of `await`s to reach its next timer. */
const MICROTASK_TURN_COUNT = 40;
/** While time is skipped, rendering and input get a turn at this interval of real time. */
const RENDER_INTERVAL_MS = 100;

/** Browsers delay a zero timeout by 4 ms and Hermes has no other macrotask, so none is used. */
async function flushMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) await Promise.resolve();
}

/** Runs in real time, and can skip ahead, firing every timer on the way in order. */
export class SimulatorClock implements Clock {
  readonly getProcessorTimeMs = systemClock.getProcessorTimeMs;
  private readonly timers = new Set<PendingTimer>();
  /** Set while time is being skipped or is frozen. */
  private virtualTimeMs: number | null = null;

  /** `offsetMs` is how far this clock is ahead of the real time. */
  constructor(public offsetMs: number) {}

  get isSkipping(): boolean {
    return this.virtualTimeMs !== null;
  }

  getTimeMs(): number {
    return this.virtualTimeMs ?? systemClock.getTimeMs() + this.offsetMs;
  }

  getMonotonicTimeMs(): number {
    return this.getTimeMs();
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer: PendingTimer = { dueAtMs: this.getTimeMs() + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    if (!this.isSkipping) this.startSystemTimer(timer);
    return () => {
      this.timers.delete(timer);
      timer.cancelSystemTimer?.();
    };
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.runOnVirtualTime(() => waitFor(this, durationMs));
  }

  /** Skips from timer to timer until `task` has settled. */
  async runOnVirtualTime<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.isSkipping) throw new Error('The clock is already skipping time');
    this.freeze();
    try {
      let isSettled = false;
      const markSettled = (): void => {
        isSettled = true;
      };
      const result = task();
      result.then(markSettled, markSettled);
      await this.fireTimersUntil(() => isSettled);
      return await result;
    } finally {
      this.offsetMs = this.getTimeMs() - systemClock.getTimeMs();
      this.virtualTimeMs = null;
      for (const timer of this.timers) this.startSystemTimer(timer);
    }
  }

  /** Stops time, so that an operation in progress keeps its present state. */
  freeze(): void {
    this.virtualTimeMs = this.getTimeMs();
    for (const timer of this.timers) timer.cancelSystemTimer?.();
  }

  /** Cancels every timer. */
  dispose(): void {
    for (const timer of this.timers) timer.cancelSystemTimer?.();
    this.timers.clear();
  }

  private async fireTimersUntil(isDone: () => boolean): Promise<void> {
    let renderAtMs = systemClock.getTimeMs() + RENDER_INTERVAL_MS;
    await flushMicrotasks();
    while (!isDone()) {
      this.fireEarliestTimers();
      await flushMicrotasks();
      if (systemClock.getTimeMs() >= renderAtMs) {
        await waitFor(systemClock, 0);
        renderAtMs = systemClock.getTimeMs() + RENDER_INTERVAL_MS;
      }
    }
  }

  private fireEarliestTimers(): void {
    let earliest: PendingTimer[] = [];
    let dueAtMs = Infinity;
    for (const timer of this.timers) {
      if (timer.dueAtMs < dueAtMs) [earliest, dueAtMs] = [[], timer.dueAtMs];
      if (timer.dueAtMs === dueAtMs) earliest.push(timer);
    }
    if (earliest.length > 0) this.virtualTimeMs = Math.max(this.getTimeMs(), dueAtMs);
    for (const timer of earliest) this.fireTimer(timer);
  }

  private startSystemTimer(timer: PendingTimer): void {
    // A system timeout overflows at 2^31 ms, which a scheduled zone change can exceed.
    const delayMs = Math.min(timer.dueAtMs - this.getTimeMs(), 2 ** 31 - 1);
    timer.cancelSystemTimer = systemClock.startTimer(delayMs, () => this.fireTimer(timer));
  }

  private fireTimer(timer: PendingTimer): void {
    if (this.timers.delete(timer)) timer.callback();
  }
}
