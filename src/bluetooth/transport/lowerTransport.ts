/** Lower transport PDUs (Mesh Protocol 1.1, section 3.5.2). */
import { concatBytes } from '@noble/hashes/utils.js';

import { checkLength, encodeUint, PduError, readUint, splitBytes } from '../bytes';

export interface AccessSegment {
  kind: 'segment';
  /** Null when the message is encrypted with a device key. */
  aid: number | null;
  hasLongMic: boolean;
  seqZero: number;
  segmentIndex: number;
  segmentCount: number;
  data: Uint8Array;
}

export interface SegmentAcknowledgment {
  kind: 'acknowledgment';
  seqZero: number;
  /** Bit n is set when segment n has arrived. 0 means that the receiver refuses the message. */
  ackedSegments: number;
  /** Sent by a Friend node for its Low Power node, so its source is not the message's destination. */
  isOnBehalf: boolean;
}

export type LowerTransportPdu =
  | { kind: 'unsegmented'; aid: number | null; upperPdu: Uint8Array }
  | AccessSegment
  | SegmentAcknowledgment
  /** Heartbeat, friendship and directed forwarding messages, which a proxy client ignores. */
  | { kind: 'control'; opcode: number };

const MAX_UNSEGMENTED_LENGTH = 15;
const SEGMENT_LENGTH = 12;
const MAX_SEGMENT_COUNT = 32;
const SEG_FLAG = 0x80;
const AKF_FLAG = 0x40;
export const SEQ_ZERO_MASK = 0x1fff;

export function countLowerTransportPdus(upperPduLength: number): number {
  return upperPduLength <= MAX_UNSEGMENTED_LENGTH ? 1 : Math.ceil(upperPduLength / SEGMENT_LENGTH);
}

/** Returns one PDU if `upperPdu` fits, else its segments. `seq` is the number in its nonce. */
export function encodeAccessMessage(
  upperPdu: Uint8Array,
  { aid, seq, hasLongMic = false }: { aid: number | null; seq: number; hasLongMic?: boolean },
): Uint8Array[] {
  const keyField = aid === null ? 0 : AKF_FLAG | aid;
  if (upperPdu.length <= MAX_UNSEGMENTED_LENGTH && !hasLongMic) {
    return [concatBytes(Uint8Array.of(keyField), upperPdu)];
  }
  const segments = splitBytes(upperPdu, SEGMENT_LENGTH);
  if (segments.length > MAX_SEGMENT_COUNT) {
    throw new RangeError(`upperPdu needs ${segments.length} segments, above ${MAX_SEGMENT_COUNT}`);
  }
  const sharedFields =
    (hasLongMic ? 1 << 23 : 0) | ((seq & SEQ_ZERO_MASK) << 10) | (segments.length - 1);
  return segments.map((segment, index) =>
    concatBytes(
      Uint8Array.of(SEG_FLAG | keyField),
      encodeUint(sharedFields | (index << 5), 3),
      segment,
    ),
  );
}

/** The result goes into a network PDU with `isControl` set. */
export function encodeSegmentAcknowledgment(seqZero: number, ackedSegments: number): Uint8Array {
  return concatBytes(Uint8Array.of(0), encodeUint(seqZero << 2, 2), encodeUint(ackedSegments, 4));
}

export function decodeLowerTransportPdu(pdu: Uint8Array, isControl: boolean): LowerTransportPdu {
  const header = readUint(pdu, 0, 1);
  if (isControl) {
    if (header !== 0) return { kind: 'control', opcode: header & 0x7f };
    checkLength('Segment Acknowledgment', pdu, 7);
    const fields = readUint(pdu, 1, 2);
    return {
      kind: 'acknowledgment',
      seqZero: (fields >> 2) & SEQ_ZERO_MASK,
      ackedSegments: readUint(pdu, 3, 4),
      isOnBehalf: fields >= 0x8000,
    };
  }
  const aid = header & AKF_FLAG ? header & 0x3f : null;
  if (header & SEG_FLAG) return decodeSegment(pdu, aid);
  checkLength('Unsegmented Access message', pdu, 6, 1 + MAX_UNSEGMENTED_LENGTH);
  return { kind: 'unsegmented', aid, upperPdu: pdu.subarray(1) };
}

function decodeSegment(pdu: Uint8Array, aid: number | null): AccessSegment {
  const fields = readUint(pdu, 1, 3);
  const segmentIndex = (fields >> 5) & 0x1f;
  const lastIndex = fields & 0x1f;
  if (segmentIndex > lastIndex)
    throw new PduError(`SegO=${segmentIndex} exceeds SegN=${lastIndex}`);
  const data = pdu.subarray(4);
  checkLength('Segment', data, segmentIndex === lastIndex ? 1 : SEGMENT_LENGTH, SEGMENT_LENGTH);
  return {
    kind: 'segment',
    aid,
    hasLongMic: fields >> 23 === 1,
    seqZero: (fields >> 10) & SEQ_ZERO_MASK,
    segmentIndex,
    segmentCount: lastIndex + 1,
    data,
  };
}

/** The sequence number in the nonce of the message to which a segment sent with `seq` belongs. */
export function getSeqAuth(seq: number, seqZero: number): number {
  const seqAuth = seq - ((seq - seqZero) & SEQ_ZERO_MASK);
  if (seqAuth < 0) throw new PduError(`SeqZero=${seqZero} precedes sequence number 0`);
  return seqAuth;
}
