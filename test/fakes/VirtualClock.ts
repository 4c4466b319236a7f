import type { CancelTimer, Clock } from '../../src/runtime/clock';

interface PendingTimer {
  dueAtMs: number;
  callback: () => void;
}

/** Monday 11 January 2027, 10:00 UTC. */
const DEFAULT_START_MS = Date.UTC(2027, 0, 11, 10);
const DEFAULT_WAIT_LIMIT_MS = 30 * 60_000;

// Captured at import, because Jest's fake timers replace the global later.
const scheduleMacrotask = globalThis.setImmediate;

function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => scheduleMacrotask(resolve));
}

/** A clock that advances only when asked, and runs promise callbacks between its timers. */
export class VirtualClock implements Clock {
  /** Ordered so that the next timer to fire is the last. */
  private readonly timers: PendingTimer[] = [];
  private processorTimeMs = 0;
  private timeMs: number;

  constructor(private readonly startMs: number = DEFAULT_START_MS) {
    this.timeMs = startMs;
  }

  getTimeMs(): number {
    return this.timeMs;
  }

  getMonotonicTimeMs(): number {
    return this.timeMs - this.startMs;
  }

  /** Each reading stands for 4 ms of work, so that a long job pauses at the same steps in every run. */
  getProcessorTimeMs(): number {
    return (this.processorTimeMs += 4);
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer = { dueAtMs: this.timeMs + Math.max(0, Math.round(delayMs)), callback };
    this.timers.splice(this.findFirstIndexDueBy(timer.dueAtMs), 0, timer);
    return () => {
      const index = this.timers.indexOf(timer, this.findFirstIndexDueBy(timer.dueAtMs));
      if (index >= 0) this.timers.splice(index, 1);
    };
  }

  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.timeMs + durationMs;
    await flushMicrotasks();
    while (this.fireNextTimer(endMs)) await flushMicrotasks();
    this.timeMs = endMs;
  }

  /** Advances until `isDone` returns true, and throws if that takes longer than `limitMs`. */
  async waitUntil(isDone: () => boolean, limitMs: number = DEFAULT_WAIT_LIMIT_MS): Promise<void> {
    const endMs = this.timeMs + limitMs;
    await flushMicrotasks();
    while (!isDone()) {
      if (!this.fireNextTimer(endMs)) {
        throw new Error(`Condition still false after limitMs=${limitMs}: ${String(isDone)}`);
      }
      await flushMicrotasks();
    }
  }

  /** Advances until `promise` settles, and returns or throws its result. */
  async resolvePromise<Result>(promise: Promise<Result>, limitMs?: number): Promise<Result> {
    let isSettled = false;
    const markSettled = (): void => {
      isSettled = true;
    };
    promise.then(markSettled, markSettled);
    await this.waitUntil(() => isSettled, limitMs);
    return promise;
  }

  private fireNextTimer(endMs: number): boolean {
    const timer = this.timers.at(-1);
    if (timer === undefined || timer.dueAtMs > endMs) return false;
    this.timers.pop();
    this.timeMs = timer.dueAtMs;
    timer.callback();
    return true;
  }

  private findFirstIndexDueBy(timeMs: number): number {
    let low = 0;
    let high = this.timers.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.timers[middle]?.dueAtMs ?? 0) > timeMs) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
