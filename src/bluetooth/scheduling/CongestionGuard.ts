import type { Clock } from '../../runtime/clock';

/** Random loss rarely delays a reply this long: it takes three lost attempts in a row. */
const SLOW_REPLY_MS = 2000;
const SAMPLE_COUNT = 8;
const MAX_SLOW_REPLY_COUNT = 5;
/** A PDU with TTL 12 that waits in a full relay queue at each hop has expired after this time. */
const PAUSE_MS = 10_000;

/**
 * Relays with full queues forget a PDU before its last copies arrive, and repeat it again. The
 * phone's retransmissions then keep the queues full, so when most replies are slow, it pauses.
 * A device that does not answer gives no sample.
 */
export class CongestionGuard {
  /** The sum of all pauses that have started. A request's timeout does not count them. */
  totalPauseMs = 0;
  private pauseEndMs = -Infinity;
  private replyTimesMs: number[] = [];

  constructor(private readonly clock: Clock) {}

  /** 0 or less when there is no pause. */
  getRemainingPauseMs(): number {
    return this.pauseEndMs - this.clock.getMonotonicTimeMs();
  }

  recordReply(firstTransmissionAtMs: number): void {
    if (firstTransmissionAtMs < this.pauseEndMs) return;
    const nowMs = this.clock.getMonotonicTimeMs();
    this.replyTimesMs = [...this.replyTimesMs, nowMs - firstTransmissionAtMs].slice(-SAMPLE_COUNT);
    const slowCount = this.replyTimesMs.filter((timeMs) => timeMs > SLOW_REPLY_MS).length;
    if (slowCount <= MAX_SLOW_REPLY_COUNT) return;
    this.replyTimesMs = [];
    this.pauseEndMs = nowMs + PAUSE_MS;
    this.totalPauseMs += PAUSE_MS;
  }
}
