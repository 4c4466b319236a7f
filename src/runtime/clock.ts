export type CancelTimer = () => void;

/** Time and timers. Injected, so that tests and benchmarks run on virtual time. */
export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change it, so it is for dates and stored times. */
  getTimeMs(): number;
  /** For durations within one run of the app. It has an arbitrary origin, and may pause in sleep. */
  getMonotonicTimeMs(): number;
  /** Monotonic, from an arbitrary origin. Unlike virtual time, it advances within a task. */
  getProcessorTimeMs(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  getProcessorTimeMs: () => performance.now(),
  startTimer: (delayMs, callback) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function waitFor(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    clock.startTimer(delayMs, resolve);
  });
}

/** Ends the current task, so that rendering and input run between the batches of a long job. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return waitFor(clock, 0);
}
