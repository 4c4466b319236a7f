import type { SegmentAcknowledgment } from '../../../src/bluetooth/transport/lowerTransport';
import type { CancelTimer, Clock } from '../../../src/runtime/clock';

const SEGMENT_INTERVAL_MS = 60;
const ACKNOWLEDGMENT_TIMEOUT_MS = 500;
const MAX_ROUND_COUNT = 3;

export interface SegmentedMessage {
  dst: number;
  seqZero: number;
  segmentCount: number;
  /** False for a message that no phone acknowledges; it is sent once. */
  isAcknowledged: boolean;
  transmitSegment(index: number): void;
}

interface Transfer {
  message: SegmentedMessage;
  missingIndexes: number[];
  /** The segments still to send in this round; empty while waiting for the acknowledgment. */
  roundIndexes: number[];
  roundCount: number;
}

/** Sends a node's segmented messages one at a time, each up to three times. */
export class SegmentSender {
  /** A message is created when it is dequeued, because that takes its sequence number. */
  private readonly queue: (() => SegmentedMessage)[] = [];
  private transfer: Transfer | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly clock: Clock) {}

  enqueue(createMessage: () => SegmentedMessage): void {
    this.queue.push(createMessage);
    if (!this.transfer) this.startNextTransfer();
  }

  handleAcknowledgment(src: number, { seqZero, ackedSegments }: SegmentAcknowledgment): void {
    const { transfer } = this;
    if (transfer?.message.dst !== src || transfer.message.seqZero !== seqZero) return;
    const isMissing = (index: number): boolean => (ackedSegments & (1 << index)) === 0;
    transfer.missingIndexes = transfer.missingIndexes.filter(isMissing);
    if (ackedSegments === 0 || transfer.missingIndexes.length === 0) {
      this.startNextTransfer();
    } else if (transfer.roundIndexes.length === 0) {
      this.startRound(transfer);
    }
  }

  clear(): void {
    this.cancelTimer?.();
    this.queue.length = 0;
    this.transfer = null;
  }

  private startNextTransfer(): void {
    this.cancelTimer?.();
    this.transfer = null;
    const message = this.queue.shift()?.();
    if (!message) return;
    const missingIndexes = Array.from({ length: message.segmentCount }, (_, index) => index);
    this.transfer = { message, missingIndexes, roundIndexes: [], roundCount: 0 };
    this.startRound(this.transfer);
  }

  private startRound(transfer: Transfer): void {
    this.cancelTimer?.();
    if (transfer.roundCount === (transfer.message.isAcknowledged ? MAX_ROUND_COUNT : 1)) {
      this.startNextTransfer();
      return;
    }
    transfer.roundCount++;
    transfer.roundIndexes = [...transfer.missingIndexes];
    this.transmitNextSegment(transfer);
  }

  private transmitNextSegment(transfer: Transfer): void {
    const index = transfer.roundIndexes.shift();
    this.cancelTimer =
      transfer.roundIndexes.length > 0
        ? this.clock.startTimer(SEGMENT_INTERVAL_MS, () => this.transmitNextSegment(transfer))
        : this.clock.startTimer(ACKNOWLEDGMENT_TIMEOUT_MS, () => this.startRound(transfer));
    if (index !== undefined) transfer.message.transmitSegment(index);
  }
}
