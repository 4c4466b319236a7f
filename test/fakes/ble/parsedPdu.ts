import { PduError } from '../../../src/bluetooth/bytes';
import type { NetworkPdu } from '../../../src/bluetooth/network/networkPdu';
import {
  decodeLowerTransportPdu,
  type LowerTransportPdu,
} from '../../../src/bluetooth/transport/lowerTransport';
import { EncryptedMessage } from './EncryptedMessage';

export const HEARTBEAT_OPCODE = 0x0a;

/** A network PDU, parsed once for all its receivers. */
export interface ParsedPdu {
  pdu: NetworkPdu;
  content:
    | Exclude<LowerTransportPdu, { kind: 'unsegmented' }>
    | { kind: 'unsegmented'; message: EncryptedMessage };
}

export function parseNetworkPdu(pdu: NetworkPdu): ParsedPdu {
  if (pdu.dst === 0) throw new PduError('DST must not be the unassigned address');
  const content = decodeLowerTransportPdu(pdu.transportPdu, pdu.isControl);
  if (content.kind !== 'unsegmented') return { pdu, content };
  const message = new EncryptedMessage(content.aid, pdu, content.upperPdu);
  return { pdu, content: { kind: 'unsegmented', message } };
}

export function isHeartbeat({ pdu }: ParsedPdu): boolean {
  return pdu.isControl && pdu.transportPdu[0] === HEARTBEAT_OPCODE;
}
