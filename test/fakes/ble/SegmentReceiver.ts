import type { NetworkPdu } from '../../../src/bluetooth/network/networkPdu';
import { type AccessSegment, getSeqAuth } from '../../../src/bluetooth/transport/lowerTransport';
import { SegmentBuffer } from '../../../src/bluetooth/transport/SegmentBuffer';
import type { CancelTimer, Clock } from '../../../src/runtime/clock';
import { EncryptedMessage } from './EncryptedMessage';

const MAX_SEGMENT_COUNT = 3;
const DISCARD_TIMEOUT_MS = 10_000;
const ACKNOWLEDGMENT_DELAY_MS = 150;

interface Reassembly {
  src: number;
  ivIndex: number;
  seqAuth: number;
  buffer: SegmentBuffer;
  lastSegmentAtMs: number;
}

type Acknowledge = (segmentPdu: NetworkPdu, seqZero: number, ackedSegments: number) => void;

/** A node's reassembly of segmented messages. Like Zephyr's, it holds one message at a time. */
export class SegmentReceiver {
  private reassembly: Reassembly | null = null;
  private cancelAcknowledgment: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly acknowledge: Acknowledge,
  ) {}

  /** Returns the message that `segment` completes, else null. */
  addSegment(pdu: NetworkPdu, segment: AccessSegment): EncryptedMessage | null {
    if (segment.segmentCount > MAX_SEGMENT_COUNT) {
      this.acknowledge(pdu, segment.seqZero, 0);
      return null;
    }
    const reassembly = this.selectReassembly(pdu, segment);
    if (!reassembly) return null;

    const { buffer, seqAuth } = reassembly;
    const wasComplete = buffer.isComplete();
    buffer.addSegment(segment);
    reassembly.lastSegmentAtMs = this.clock.getTimeMs();
    this.cancelAcknowledgment?.();
    const sendAcknowledgment = (): void =>
      this.acknowledge(pdu, segment.seqZero, buffer.ackedSegments);
    if (!buffer.isComplete()) {
      this.cancelAcknowledgment = this.clock.startTimer(
        ACKNOWLEDGMENT_DELAY_MS,
        sendAcknowledgment,
      );
      return null;
    }
    sendAcknowledgment();
    if (wasComplete) return null;
    const { ivIndex, src, dst } = pdu;
    const context = { ivIndex, src, dst, seq: seqAuth, hasLongMic: segment.hasLongMic };
    return new EncryptedMessage(segment.aid, context, buffer.getUpperPdu());
  }

  clear(): void {
    this.cancelAcknowledgment?.();
    this.reassembly = null;
  }

  /** Returns null for a segment that gets neither a reply nor an acknowledgment. */
  private selectReassembly(
    { src, ivIndex, seq }: NetworkPdu,
    segment: AccessSegment,
  ): Reassembly | null {
    const seqAuth = getSeqAuth(seq, segment.seqZero);
    const nowMs = this.clock.getTimeMs();
    const current = this.reassembly;
    if (current && nowMs - current.lastSegmentAtMs < DISCARD_TIMEOUT_MS) {
      if (current.src !== src && !current.buffer.isComplete()) return null;
      if (current.src === src && current.ivIndex === ivIndex) {
        if (seqAuth < current.seqAuth) return null;
        if (seqAuth === current.seqAuth) return current;
      }
    }
    const buffer = new SegmentBuffer(segment.segmentCount);
    this.reassembly = { src, ivIndex, seqAuth, buffer, lastSegmentAtMs: nowMs };
    return this.reassembly;
  }
}
