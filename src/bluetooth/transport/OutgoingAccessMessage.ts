import type { AccessKey } from '../crypto/keys';
import type { NetworkPdu } from '../network/networkPdu';
import type { NetworkState, PduOrigin } from '../network/NetworkState';
import {
  countLowerTransportPdus,
  encodeAccessMessage,
  type SegmentAcknowledgment,
  SEQ_ZERO_MASK,
} from './lowerTransport';
import { encryptAccessPdu } from './upperTransport';

const TRANS_MIC_LENGTH = 4;

interface Fields {
  accessPdu: Uint8Array;
  key: AccessKey;
  dst: number;
  ttl: number;
}

/** Encrypts and segments one access message, and tracks which segments are acknowledged. */
export class OutgoingAccessMessage {
  readonly pduCount: number;
  /** The origin of the latest encryption, which gives its segments their SeqZero. */
  private origin: PduOrigin | null = null;
  private lowerPdus: Uint8Array[] = [];
  private ackedSegments = 0;

  constructor(
    private readonly state: NetworkState,
    private readonly fields: Fields,
  ) {
    this.pduCount = countLowerTransportPdus(fields.accessPdu.length + TRANS_MIC_LENGTH);
  }

  /**
   * Returns the PDUs to transmit now, under new sequence numbers: the missing segments if the
   * receiver has some, else the whole message, encrypted again. Throws if storage fails.
   */
  createNetworkPdus(): NetworkPdu[] {
    const { accessPdu, key, dst, ttl } = this.fields;
    const origin = this.state.takeSequenceNumbers(this.pduCount);
    if (!this.isPartlyAcknowledged() || !this.canReuseSeqZero(origin)) {
      const upperPdu = encryptAccessPdu(key, { ...origin, dst }, accessPdu);
      this.lowerPdus = encodeAccessMessage(upperPdu, { aid: key.aid, seq: origin.seq });
      this.origin = origin;
      this.ackedSegments = 0;
    }
    return this.listMissingPdus().map((transportPdu, index) => ({
      ...origin,
      seq: origin.seq + index,
      isControl: false,
      ttl,
      dst,
      transportPdu,
    }));
  }

  /** Returns true if the acknowledgment shows that segments of this message are missing. */
  applyAcknowledgment({ seqZero, ackedSegments }: SegmentAcknowledgment): boolean {
    if (this.pduCount === 1 || this.origin === null) return false;
    if (seqZero !== (this.origin.seq & SEQ_ZERO_MASK)) return false;
    // After a refusal, the next transmission starts the message again.
    this.ackedSegments = ackedSegments === 0 ? 0 : this.ackedSegments | ackedSegments;
    return this.isPartlyAcknowledged();
  }

  private isPartlyAcknowledged(): boolean {
    return this.ackedSegments !== 0 && this.listMissingPdus().length > 0;
  }

  private listMissingPdus(): Uint8Array[] {
    return this.lowerPdus.filter((_, index) => (this.ackedSegments & (1 << index)) === 0);
  }

  /** The receiver derives the first segment's nonce from each later segment's header. */
  private canReuseSeqZero({ src, ivIndex, seq }: PduOrigin): boolean {
    const first = this.origin;
    return (
      first?.src === src &&
      first.ivIndex === ivIndex &&
      seq + this.pduCount - first.seq <= SEQ_ZERO_MASK
    );
  }
}
