import type { CancelTimer, Clock } from '../../runtime/clock';
import type { NetworkPdu } from '../network/networkPdu';
import { type AccessSegment, getSeqAuth } from './lowerTransport';
import { SegmentBuffer } from './SegmentBuffer';

/** Missing segments are reported once none has arrived for this long. */
const ACKNOWLEDGMENT_DELAY_MS = 200;
/** Applies when no segment with a higher index is missing, so only a reordered one can still arrive. */
const REORDERING_DELAY_MS = 30;
/** A repetition of a complete message is acknowledged at its first segment, and not at each. */
const MIN_ACKNOWLEDGMENT_INTERVAL_MS = 150;
/** The default of the SAR Discard Timeout state (Mesh Protocol 1.1, section 4.2.49.4). */
const DISCARD_TIMEOUT_MS = 10_000;
const MAX_RECEPTION_COUNT = 256;

/** An upper transport PDU with the fields that its decryption needs. */
export interface EncryptedMessage {
  ivIndex: number;
  seq: number;
  src: number;
  dst: number;
  aid: number | null;
  hasLongMic: boolean;
  upperPdu: Uint8Array;
  /** The number of network PDUs that carried it. */
  pduCount: number;
}

interface Reception {
  src: number;
  ivIndex: number;
  seqAuth: number;
  buffer: SegmentBuffer;
  lastSegmentAtMs: number;
  acknowledgedAtMs: number;
  cancelAcknowledgment?: CancelTimer;
}

/** Called with a segment of the message to acknowledge. */
type Acknowledge = (pdu: NetworkPdu, seqZero: number, ackedSegments: number) => void;

/**
 * Reassembles segmented messages (Mesh Protocol 1.1, section 3.5.3.4). A node sends one at a time to
 * each destination, so a publication or a reply to another phone can interleave with a reply.
 */
export class Reassembler {
  /** By source and destination, least recent first. A complete message stays, to be acknowledged again. */
  private readonly receptions = new Map<string, Reception>();

  constructor(
    private readonly clock: Clock,
    private readonly acknowledge: Acknowledge,
  ) {}

  /**
   * Returns the message that `segment` completes, once. A segment that failed replay protection
   * (`isFresh` false) can only fill a gap in an incomplete message, since relays reorder segments.
   */
  addSegment(pdu: NetworkPdu, segment: AccessSegment, isFresh: boolean): EncryptedMessage | null {
    const reception = this.findReception(pdu, segment, isFresh);
    if (reception === null) return null;
    const { buffer } = reception;
    const wasComplete = buffer.isComplete();
    if (wasComplete && !isFresh) return null;
    buffer.addSegment(segment);
    const nowMs = this.clock.getMonotonicTimeMs();
    reception.lastSegmentAtMs = nowMs;
    reception.cancelAcknowledgment?.();

    const acknowledge = (): void => this.acknowledge(pdu, segment.seqZero, buffer.ackedSegments);
    if (!buffer.isComplete()) {
      const delayMs = buffer.hasMissingSegmentAfter(segment.segmentIndex)
        ? ACKNOWLEDGMENT_DELAY_MS
        : REORDERING_DELAY_MS;
      reception.cancelAcknowledgment = this.clock.startTimer(delayMs, acknowledge);
      return null;
    }
    if (Math.abs(nowMs - reception.acknowledgedAtMs) >= MIN_ACKNOWLEDGMENT_INTERVAL_MS) {
      reception.acknowledgedAtMs = nowMs;
      acknowledge();
    }
    if (wasComplete) return null;
    const { ivIndex, src, dst } = pdu;
    const { aid, hasLongMic, segmentCount: pduCount } = segment;
    return {
      ivIndex,
      seq: reception.seqAuth,
      src,
      dst,
      aid,
      hasLongMic,
      upperPdu: buffer.getUpperPdu(),
      pduCount,
    };
  }

  removeSource(src: number): void {
    for (const [key, reception] of this.receptions) {
      if (reception.src === src) this.removeReception(key);
    }
  }

  private removeReception(key: string): void {
    this.receptions.get(key)?.cancelAcknowledgment?.();
    this.receptions.delete(key);
  }

  /** Returns null for a segment of an outdated message. */
  private findReception(
    { src, dst, ivIndex, seq }: NetworkPdu,
    segment: AccessSegment,
    isFresh: boolean,
  ): Reception | null {
    const seqAuth = getSeqAuth(seq, segment.seqZero);
    const nowMs = this.clock.getMonotonicTimeMs();
    const key = `${src}/${dst}`;
    const latest = this.receptions.get(key);
    if (latest?.ivIndex === ivIndex && seqAuth <= latest.seqAuth) {
      const hasExpired =
        !latest.buffer.isComplete() && nowMs - latest.lastSegmentAtMs > DISCARD_TIMEOUT_MS;
      return seqAuth === latest.seqAuth && !hasExpired ? latest : null;
    }
    if (!isFresh) return null;

    this.removeReception(key);
    const [oldestKey] = this.receptions.keys();
    if (oldestKey !== undefined && this.receptions.size >= MAX_RECEPTION_COUNT)
      this.removeReception(oldestKey);
    const reception = {
      src,
      ivIndex,
      seqAuth,
      buffer: new SegmentBuffer(segment.segmentCount),
      lastSegmentAtMs: nowMs,
      acknowledgedAtMs: -Infinity,
    };
    this.receptions.set(key, reception);
    return reception;
  }
}
