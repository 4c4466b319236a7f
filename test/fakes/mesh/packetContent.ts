import { bytesToHex } from '@noble/hashes/utils.js';

import {
  decodeAccessPdu,
  encodeAccessPdu,
  type EncodeOptions,
} from '../../../src/bluetooth/access/accessPdu';
import { MalformedAccessPduError } from '../../../src/bluetooth/access/FieldReader';
import type { AccessMessage } from '../../../src/mesh/messages';
import type { MeshNetwork } from '../../../src/mesh/transport';
import type { MeshPacket } from './packets';

export function findKey(
  network: MeshNetwork,
  kind: MeshPacket['key']['kind'],
  nodeAddress: number,
): MeshPacket['key'] | undefined {
  const key = kind === 'device' ? network.findNode(nodeAddress)?.deviceKey : network.appKey;
  return key && { kind, value: bytesToHex(key) };
}

/**
 * Passes a message through the access codec, so that its values are checked and rounded as on the
 * real transport. Returns null for a prohibited value, which a receiver discards.
 */
export function transcodeMessage(
  message: AccessMessage,
  options: EncodeOptions,
): Pick<MeshPacket, 'message' | 'isAcknowledged'> | null {
  const bytes = encodeAccessPdu(message, options);
  try {
    const { isAcknowledged, ...decoded } = decodeAccessPdu(bytes);
    return { message: decoded, isAcknowledged };
  } catch (error) {
    if (error instanceof MalformedAccessPduError) return null;
    throw error;
  }
}
