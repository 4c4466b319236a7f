/** Proxy PDU segmentation and reassembly (Mesh Protocol 1.1, section 6.3). */
import { concatBytes } from '@noble/hashes/utils.js';

import { PduError, readUint, splitBytes } from '../bytes';

export const ProxyMessageType = {
  network: 0,
  beacon: 1,
  configuration: 2,
  provisioning: 3,
} as const;

export interface ProxyMessage {
  type: number;
  data: Uint8Array;
}

const Sar = { complete: 0, first: 1, continuation: 2, last: 3 } as const;

/** Provisioning Public Key is the longest message that the stack receives. */
const MAX_MESSAGE_LENGTH = 65;

function getSar(index: number, segmentCount: number): number {
  if (segmentCount === 1) return Sar.complete;
  if (index === 0) return Sar.first;
  return index === segmentCount - 1 ? Sar.last : Sar.continuation;
}

/** Splits a message into proxy PDUs of at most `maxPduLength` octets, the ATT MTU minus 3. */
export function segmentProxyMessage(message: ProxyMessage, maxPduLength: number): Uint8Array[] {
  const segments = splitBytes(message.data, maxPduLength - 1);
  return segments.map((segment, index) =>
    concatBytes(Uint8Array.of((getSar(index, segments.length) << 6) | message.type), segment),
  );
}

export class ProxyReassembler {
  private partialMessage: ProxyMessage | null = null;

  /**
   * Returns the message that `pdu` completes, else null. A segment that continues no message
   * throws a `PduError`; the start of a message discards an incomplete one.
   */
  addPdu(pdu: Uint8Array): ProxyMessage | null {
    const previous = this.partialMessage;
    this.partialMessage = null;
    const header = readUint(pdu, 0, 1);
    const sar = header >> 6;
    const type = header & 0x3f;
    let data = pdu.subarray(1);
    if (sar === Sar.continuation || sar === Sar.last) {
      if (previous?.type !== type) {
        throw new PduError(`Proxy segment of type=${type} continues no message`);
      }
      data = concatBytes(previous.data, data);
    }
    if (data.length > MAX_MESSAGE_LENGTH) {
      throw new PduError(`Proxy message exceeds ${MAX_MESSAGE_LENGTH} octets`);
    }
    if (sar === Sar.complete || sar === Sar.last) return { type, data };
    this.partialMessage = { type, data };
    return null;
  }
}
