const INITIAL_ROUND_TRIP_MS = 400;
/** Covers the reply delay and the connection interval when `variationMs` is near 0. */
const MIN_MARGIN_MS = 150;

/** Derives the retransmission delay from measured round trips, as TCP does (RFC 6298). */
export class RoundTripEstimator {
  private smoothedMs = INITIAL_ROUND_TRIP_MS;
  private variationMs = INITIAL_ROUND_TRIP_MS / 4;

  /** Pass only requests that were sent once: the reply to a repeated one is ambiguous. */
  addSample(roundTripMs: number): void {
    this.variationMs += (Math.abs(roundTripMs - this.smoothedMs) - this.variationMs) / 4;
    this.smoothedMs += (roundTripMs - this.smoothedMs) / 8;
  }

  getRetransmissionDelayMs(): number {
    return this.smoothedMs + Math.max(MIN_MARGIN_MS, 4 * this.variationMs);
  }
}
