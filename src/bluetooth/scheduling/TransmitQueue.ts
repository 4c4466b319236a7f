import type { CancelTimer, Clock } from '../../runtime/clock';
import { CongestionGuard } from './CongestionGuard';

/** A proxy forwards one network PDU in this time, in each direction, and queues about 8. */
export const PDU_INTERVAL_MS = 60;
const PROXY_QUEUE_MS = 8 * PDU_INTERVAL_MS;
/** Keeps the proxy's queue non-empty despite timer jitter, and adds little delay to `live` messages. */
const UPLINK_BACKLOG_MS = PDU_INTERVAL_MS / 2;
const LIVE_UPLINK_BACKLOG_MS = 3 * PDU_INTERVAL_MS;
const DOWNLINK_BACKLOG_MS = 2 * PDU_INTERVAL_MS;
/** Above `PDU_INTERVAL_MS`: a full queue delays acknowledgments, and the retransmissions keep it full. */
const RETRANSMITTED_SEGMENT_COST_MS = 1.5 * PDU_INTERVAL_MS;
/**
 * A relay repeats about 40 PDUs a second. At full pace, requests and replies take 33 of them, and a
 * busy site's publications would then fill every relay's queue.
 */
const BUSY_SITE_COST_FACTOR = 3;

/**
 * In order of precedence. Retransmissions go before new requests because their timeout is running;
 * `unresponsive` is for nodes whose previous request timed out.
 */
const PRIORITY_CLASSES = [
  'live',
  'acknowledgment',
  'retransmission',
  'normal',
  'background',
  'unresponsive',
] as const;

export type PriorityClass = (typeof PRIORITY_CLASSES)[number];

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
  readonly congestion: CongestionGuard;
  private readonly queues = new Map(
    PRIORITY_CLASSES.map((name) => [name, new Set<Transmission>()]),
  );
  /** The time that each of the proxy's queues needs to drain, as of `updatedAtMs`. */
  private uplinkBacklogMs = 0;
  private downlinkBacklogMs = 0;
  private updatedAtMs = 0;
  private busyUntilMs = -Infinity;
  private cancelWait: CancelTimer | null = null;
  private isTransmitting = false;

  constructor(private readonly clock: Clock) {
    this.congestion = new CongestionGuard(clock);
  }

  /** Transmits synchronously if the backlogs allow it. */
  add(transmission: Transmission, priorityClass: PriorityClass): void {
    this.queues.get(priorityClass)?.add(transmission);
    this.transmitQueued();
  }

  remove(transmission: Transmission): void {
    for (const transmissions of this.queues.values()) transmissions.delete(transmission);
  }

  /** At a lower cost, replies would fill the proxy's queue, and it would drop overheard commands. */
  recordOverheardPdu(): void {
    this.addDownlinkBacklog(PDU_INTERVAL_MS);
  }

  /** Slows requests while the phone does not overhear the traffic that they compete with. */
  recordBusySite(durationMs: number): void {
    this.busyUntilMs = this.clock.getMonotonicTimeMs() + durationMs;
  }

  recordRetransmittedSegment(): void {
    this.addDownlinkBacklog(RETRANSMITTED_SEGMENT_COST_MS);
  }

  private addDownlinkBacklog(costMs: number): void {
    this.updateBacklogs();
    const limitMs = Math.max(PROXY_QUEUE_MS, this.downlinkBacklogMs);
    this.downlinkBacklogMs = Math.min(limitMs, this.downlinkBacklogMs + costMs);
  }

  private transmitQueued(): void {
    if (this.isTransmitting) return;
    this.isTransmitting = true;
    this.cancelWait?.();
    for (let next = this.findNext(); next; next = this.findNext()) {
      const { transmission, priorityClass } = next;
      const waitMs = this.getWaitMs(transmission, priorityClass);
      if (waitMs > 0) {
        this.cancelWait = this.clock.startTimer(Math.ceil(waitMs), () => this.transmitQueued());
        break;
      }
      this.remove(transmission);
      const costFactor =
        this.clock.getMonotonicTimeMs() < this.busyUntilMs ? BUSY_SITE_COST_FACTOR : 1;
      this.downlinkBacklogMs += transmission.replyPduCount * PDU_INTERVAL_MS * costFactor;
      this.uplinkBacklogMs += transmission.transmit() * PDU_INTERVAL_MS;
    }
    this.isTransmitting = false;
  }

  private findNext(): { transmission: Transmission; priorityClass: PriorityClass } | null {
    for (const [priorityClass, [transmission]] of this.queues) {
      if (transmission) return { transmission, priorityClass };
    }
    return null;
  }

  private getWaitMs({ replyPduCount }: Transmission, priorityClass: PriorityClass): number {
    this.updateBacklogs();
    if (priorityClass === 'live') return this.uplinkBacklogMs - LIVE_UPLINK_BACKLOG_MS;
    const pauseMs = priorityClass === 'acknowledgment' ? 0 : this.congestion.getRemainingPauseMs();
    if (pauseMs > 0) return pauseMs;
    const uplinkWaitMs = this.uplinkBacklogMs - UPLINK_BACKLOG_MS;
    if (replyPduCount === 0) return uplinkWaitMs;
    const freeCapacityMs = Math.max(0, PROXY_QUEUE_MS - replyPduCount * PDU_INTERVAL_MS);
    const maxBacklogMs = Math.min(DOWNLINK_BACKLOG_MS, freeCapacityMs);
    return Math.max(uplinkWaitMs, this.downlinkBacklogMs - maxBacklogMs);
  }

  private updateBacklogs(): void {
    const nowMs = this.clock.getMonotonicTimeMs();
    const elapsedMs = nowMs - this.updatedAtMs;
    this.updatedAtMs = nowMs;
    this.uplinkBacklogMs = Math.max(0, this.uplinkBacklogMs - elapsedMs);
    this.downlinkBacklogMs = Math.max(0, this.downlinkBacklogMs - elapsedMs);
  }
}
