import type { CancelTimer, Clock } from '../../../src/runtime/clock';

interface NamedTimer {
  dueAtMs: number;
  callback: () => void;
  cancel: CancelTimer;
}

/** A node's timers. Setting a name again replaces its timer. */
export class NodeTimers {
  private readonly timers = new Map<string, NamedTimer>();

  constructor(private readonly clock: Clock) {}

  set(name: string, dueAtMs: number, callback: () => void): void {
    const timer = this.timers.get(name);
    if (timer && timer.dueAtMs <= dueAtMs) {
      // Every motion report postpones a timeout, so the clock's timer is restarted only when it fires.
      timer.dueAtMs = dueAtMs;
      timer.callback = callback;
      return;
    }
    timer?.cancel();
    const cancel = this.clock.startTimer(dueAtMs - this.clock.getTimeMs(), () =>
      this.fire(name, dueAtMs),
    );
    this.timers.set(name, { dueAtMs, callback, cancel });
  }

  clear(name: string): void {
    this.timers.get(name)?.cancel();
    this.timers.delete(name);
  }

  clearAll(): void {
    for (const timer of this.timers.values()) timer.cancel();
    this.timers.clear();
  }

  private fire(name: string, startedForMs: number): void {
    const timer = this.timers.get(name);
    if (!timer) return;
    this.timers.delete(name);
    if (timer.dueAtMs > startedForMs) this.set(name, timer.dueAtMs, timer.callback);
    else timer.callback();
  }
}
