import type { Clock } from '../runtime/clock';
import type { Logger } from '../runtime/logger';
import { PduError } from './bytes';

const WINDOW_MS = 60_000;
const MAX_ENTRIES_PER_WINDOW = 10;

/** Drops invalid radio input, and logs it at a rate that cannot flood the log. */
export class DropLog {
  private windowEndMs = 0;
  private entryCount = 0;
  private suppressedCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  /** Returns the result of `decode`, or null if it rejects its input. */
  tryDecode<Result>(layer: string, decode: () => Result): Result | null {
    try {
      return decode();
    } catch (error) {
      if (!(error instanceof PduError)) throw error;
      this.logDrop(layer, error.message);
      return null;
    }
  }

  private logDrop(layer: string, reason: string): void {
    const nowMs = this.clock.getMonotonicTimeMs();
    if (nowMs >= this.windowEndMs) {
      this.windowEndMs = nowMs + WINDOW_MS;
      this.entryCount = 0;
    }
    if (this.entryCount >= MAX_ENTRIES_PER_WINDOW) {
      this.suppressedCount++;
      return;
    }
    this.logger.warn('Dropped radio input', {
      layer,
      reason,
      suppressedCount: this.suppressedCount,
    });
    this.entryCount++;
    this.suppressedCount = 0;
  }
}
