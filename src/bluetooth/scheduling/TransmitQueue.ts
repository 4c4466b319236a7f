import type { CancelTimer, Clock } from '../../runtime/clock';

/** A proxy passes on one network PDU in this time, in each direction, and queues about 8. */
export const PDU_INTERVAL_MS = 60;
const PROXY_QUEUE_MS = 8 * PDU_INTERVAL_MS;
/** Enough to keep the proxy busy despite timer jitter, and little enough not to delay live control. */
const UPLINK_BACKLOG_MS = PDU_INTERVAL_MS / 2;
const LIVE_UPLINK_BACKLOG_MS = 3 * PDU_INTERVAL_MS;
const DOWNLINK_BACKLOG_MS = 2 * PDU_INTERVAL_MS;
/** Less than a whole interval, so that requests slow down but go on when publications fill the queue. */
const OVERHEARD_PDU_COST_MS = 0.75 * PDU_INTERVAL_MS;
/** More than an interval: a full queue delays acknowledgments, and the retransmissions keep it full. */
const RETRANSMITTED_SEGMENT_COST_MS = 1.5 * PDU_INTERVAL_MS;

/**
 * In order of precedence. Retransmissions go before new requests because their timeout is running;
 * `unresponsive` is for nodes whose previous request timed out.
 */
const LANES = [
  'live',
  'acknowledgment',
  'retransmission',
  'normal',
  'background',
  'unresponsive',
] as const;

export type Lane = (typeof LANES)[number];

export interface Transmission {
  /** The number of PDUs that the reply is expected to have; 0 for none. */
  readonly replyPduCount: number;
  /** Sends, and returns the number of PDUs sent. It must not throw. */
  transmit(): number;
}

/**
 * Paces transmissions by a model of the proxy's two queues. Messages wait here, where priorities
 * apply, and not in the proxy, which keeps their order and drops the excess.
 */
export class TransmitQueue {
  private readonly lanes = new Map(LANES.map((lane) => [lane, new Set<Transmission>()]));
  /** The time that each of the proxy's queues needs to drain, as of `updatedAtMs`. */
  private uplinkBacklogMs = 0;
  private downlinkBacklogMs = 0;
  private updatedAtMs = 0;
  private cancelWait: CancelTimer | null = null;
  private isDraining = false;

  constructor(private readonly clock: Clock) {}

  /** Transmits at once if the proxy has room. */
  add(transmission: Transmission, lane: Lane): void {
    this.lanes.get(lane)?.add(transmission);
    this.drain();
  }

  remove(transmission: Transmission): void {
    for (const transmissions of this.lanes.values()) transmissions.delete(transmission);
  }

  recordOverheardPdu(): void {
    this.addDownlinkBacklog(OVERHEARD_PDU_COST_MS);
  }

  recordRetransmittedSegment(): void {
    this.addDownlinkBacklog(RETRANSMITTED_SEGMENT_COST_MS);
  }

  private addDownlinkBacklog(costMs: number): void {
    this.updateBacklogs();
    const limitMs = Math.max(PROXY_QUEUE_MS, this.downlinkBacklogMs);
    this.downlinkBacklogMs = Math.min(limitMs, this.downlinkBacklogMs + costMs);
  }

  private drain(): void {
    if (this.isDraining) return;
    this.isDraining = true;
    this.cancelWait?.();
    for (let next = this.findNext(); next; next = this.findNext()) {
      const { transmission, lane } = next;
      const waitMs = this.getWaitMs(transmission, lane);
      if (waitMs > 0) {
        this.cancelWait = this.clock.startTimer(Math.ceil(waitMs), () => this.drain());
        break;
      }
      this.remove(transmission);
      this.downlinkBacklogMs += transmission.replyPduCount * PDU_INTERVAL_MS;
      this.uplinkBacklogMs += transmission.transmit() * PDU_INTERVAL_MS;
    }
    this.isDraining = false;
  }

  private findNext(): { transmission: Transmission; lane: Lane } | null {
    for (const [lane, [transmission]] of this.lanes) {
      if (transmission) return { transmission, lane };
    }
    return null;
  }

  private getWaitMs({ replyPduCount }: Transmission, lane: Lane): number {
    this.updateBacklogs();
    if (lane === 'live') return this.uplinkBacklogMs - LIVE_UPLINK_BACKLOG_MS;
    const uplinkWaitMs = this.uplinkBacklogMs - UPLINK_BACKLOG_MS;
    if (replyPduCount === 0) return uplinkWaitMs;
    const roomMs = Math.max(0, PROXY_QUEUE_MS - replyPduCount * PDU_INTERVAL_MS);
    return Math.max(uplinkWaitMs, this.downlinkBacklogMs - Math.min(DOWNLINK_BACKLOG_MS, roomMs));
  }

  /** Works on elapsed time, so that setting the phone's clock back cannot stall the queue. */
  private updateBacklogs(): void {
    const nowMs = this.clock.getTimeMs();
    const elapsedMs = Math.max(0, nowMs - this.updatedAtMs);
    this.updatedAtMs = nowMs;
    this.uplinkBacklogMs = Math.max(0, this.uplinkBacklogMs - elapsedMs);
    this.downlinkBacklogMs = Math.max(0, this.downlinkBacklogMs - elapsedMs);
  }
}
