import { MeshError } from '../../mesh/errors';
import type { AccessRequest, IncomingMessage } from '../../mesh/messages';
import type { MessagePriority } from '../../mesh/transport';
import type { CancelTimer, Clock } from '../../runtime/clock';
import type { SegmentAcknowledgment } from '../transport/lowerTransport';
import type { OutgoingAccessMessage } from '../transport/OutgoingAccessMessage';
import type { RoundTripEstimator } from './RoundTripEstimator';
import {
  PDU_INTERVAL_MS,
  type PriorityClass,
  type Transmission,
  type TransmitQueue,
} from './TransmitQueue';

/**
 * Loss on a mesh is mostly random, so the delay grows slowly: a 10 s timeout allows about ten
 * attempts, which all fail less than once in a million at 10% loss each way.
 */
const BACKOFF_FACTOR = 1.2;
const MAX_BACKOFF_DELAY_MS = 1_200;
/** A node repeats the segments that are not acknowledged within about this time. */
const SEGMENTED_REPLY_DELAY_MS = 1_000;

export interface RequestContext {
  clock: Clock;
  queue: TransmitQueue;
  /** Sends the message's next PDUs and returns their number. */
  transmit(message: OutgoingAccessMessage, nodeAddress: number): number;
  getEstimator(nodeAddress: number): RoundTripEstimator;
}

export interface RequestFields {
  request: AccessRequest;
  message: OutgoingAccessMessage;
  nodeAddress: number;
  priority: MessagePriority;
  timeoutMs: number;
  replyPduCount: number;
  resolve(reply: IncomingMessage): void;
  reject(error: unknown): void;
}

/** One request, from its first transmission to its reply or timeout. */
export class PendingRequest implements Transmission {
  private firstTransmission: { timeMs: number; estimator: RoundTripEstimator } | null = null;
  private transmissionCount = 0;
  private replyCount = 0;
  private retransmissionClass: PriorityClass = 'retransmission';
  private cancelRetransmission: CancelTimer | null = null;
  private cancelTimeout: CancelTimer | null = null;

  constructor(
    readonly fields: RequestFields,
    private readonly context: RequestContext,
  ) {}

  /** The node also acknowledges a segmented request. */
  get replyPduCount(): number {
    return this.fields.replyPduCount + (this.fields.message.pduCount > 1 ? 1 : 0);
  }

  get unansweredCount(): number {
    return this.transmissionCount - this.replyCount;
  }

  hasStarted(): boolean {
    return this.firstTransmission !== null;
  }

  enqueue(isNodeUnresponsive: boolean): void {
    const { priority } = this.fields;
    if (priority === 'live') this.retransmissionClass = 'live';
    const isDeferred = isNodeUnresponsive && priority === 'background';
    this.context.queue.add(this, isDeferred ? 'unresponsive' : priority);
  }

  transmit(): number {
    const { message, nodeAddress, reject } = this.fields;
    const estimator = this.context.getEstimator(nodeAddress);
    if (!this.hasStarted()) this.startTimeout(estimator);
    const measuredDelayMs = estimator.getRetransmissionDelayMs();
    const backoffDelayMs = Math.min(
      MAX_BACKOFF_DELAY_MS,
      measuredDelayMs * BACKOFF_FACTOR ** this.transmissionCount,
    );
    this.transmissionCount++;
    this.scheduleRetransmission(
      Math.max(measuredDelayMs, backoffDelayMs) + (message.pduCount - 1) * 2 * PDU_INTERVAL_MS,
    );
    try {
      return this.context.transmit(message, nodeAddress);
    } catch (error) {
      reject(error);
      return 0;
    }
  }

  /** A segment from the node shows that it is sending the reply. */
  handleReplySegment(): void {
    this.scheduleRetransmission(SEGMENTED_REPLY_DELAY_MS);
  }

  /**
   * A node sends one segmented message at a time, so a segmented reply is queued after the overheard
   * one. A retransmission would only add another reply to that queue.
   */
  handleOverheardSegment(): void {
    if (this.fields.replyPduCount > 1) this.scheduleRetransmission(SEGMENTED_REPLY_DELAY_MS);
  }

  handleAcknowledgment(acknowledgment: SegmentAcknowledgment): void {
    if (this.fields.message.applyAcknowledgment(acknowledgment)) this.scheduleRetransmission(0);
  }

  handleReply(reply: IncomingMessage, pduCount: number): void {
    this.replyCount++;
    const isSinglePduExchange = pduCount === 1 && this.fields.message.pduCount === 1;
    if (this.firstTransmission && this.transmissionCount === 1 && isSinglePduExchange) {
      const roundTripMs = this.context.clock.getMonotonicTimeMs() - this.firstTransmission.timeMs;
      // A sample above `timeoutMs` measures a delay of the app, not of the network.
      if (roundTripMs >= 0 && roundTripMs <= this.fields.timeoutMs) {
        this.firstTransmission.estimator.addSample(roundTripMs);
      }
    }
    if (this.firstTransmission)
      this.context.queue.congestion.recordReply(this.firstTransmission.timeMs);
    this.fields.resolve(reply);
  }

  stop(): void {
    this.context.queue.remove(this);
    this.cancelRetransmission?.();
    this.cancelTimeout?.();
  }

  private startTimeout(estimator: RoundTripEstimator): void {
    this.firstTransmission = { timeMs: this.context.clock.getMonotonicTimeMs(), estimator };
    this.scheduleTimeout(this.fields.timeoutMs);
  }

  /** A pause for congestion, in which the request is not repeated, postpones the timeout. */
  private scheduleTimeout(delayMs: number): void {
    const { clock, queue } = this.context;
    const { request, priority, timeoutMs, reject } = this.fields;
    const { totalPauseMs } = queue.congestion;
    this.cancelTimeout = clock.startTimer(delayMs, () => {
      const pausedMs = queue.congestion.totalPauseMs - totalPauseMs;
      if (pausedMs > 0 && priority !== 'live') return this.scheduleTimeout(pausedMs);
      const message = `No reply to ${request.opcode} from dst=${request.dst} within ${timeoutMs} ms`;
      reject(new MeshError('timeout', message));
    });
  }

  private scheduleRetransmission(delayMs: number): void {
    const { clock, queue } = this.context;
    queue.remove(this);
    this.cancelRetransmission?.();
    this.cancelRetransmission = clock.startTimer(delayMs, () =>
      queue.add(this, this.retransmissionClass),
    );
  }
}
