import type { Clock } from '../../runtime/clock';

/** Spaces operations at least `intervalMs` apart. `high` ones go before every `low` one. */
export class RateLimiter {
  private readonly queues: Record<'high' | 'low', (() => void)[]> = { high: [], low: [] };
  private isSlotFree = true;

  constructor(
    private readonly clock: Clock,
    private readonly intervalMs: number,
  ) {}

  waitForSlot(priority: 'high' | 'low'): Promise<void> {
    return new Promise((resolve) => {
      this.queues[priority].push(resolve);
      if (this.isSlotFree) this.grantNextSlot();
    });
  }

  private grantNextSlot(): void {
    const resolve = this.queues.high.shift() ?? this.queues.low.shift();
    this.isSlotFree = resolve === undefined;
    if (resolve === undefined) return;
    resolve();
    this.clock.startTimer(this.intervalMs, () => this.grantNextSlot());
  }
}
