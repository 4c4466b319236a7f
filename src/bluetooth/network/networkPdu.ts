/** Network PDU encryption and obfuscation (Mesh Protocol 1.1, sections 3.4.4 and 3.9.7). */
import { concatBytes } from '@noble/hashes/utils.js';

import { isUnicastAddress } from '../../mesh/addresses';
import { checkLength, encodeUint, PduError, readUint, xorInto } from '../bytes';
import type { CcmParameters } from '../crypto/AesKey';
import type { NetworkKeys } from '../crypto/keys';
import { createNonce, NonceType } from './nonce';

export interface NetworkPdu {
  ivIndex: number;
  isControl: boolean;
  ttl: number;
  seq: number;
  src: number;
  dst: number;
  transportPdu: Uint8Array;
}

/** Proxy configuration messages are network PDUs under the proxy nonce. */
export type NetworkNonceKind = 'network' | 'proxy';

type Header = Omit<NetworkPdu, 'dst' | 'transportPdu'>;

const HEADER_LENGTH = 7;

export function encodeNetworkPdu(
  keys: NetworkKeys,
  pdu: NetworkPdu,
  nonceKind: NetworkNonceKind = 'network',
): Uint8Array {
  const encrypted = keys.encryptionKey.encryptCcm(
    concatBytes(encodeUint(pdu.dst, 2), pdu.transportPdu),
    getCcmParameters(pdu, nonceKind),
  );
  const header = concatBytes(
    Uint8Array.of(getCtlAndTtl(pdu)),
    encodeUint(pdu.seq, 3),
    encodeUint(pdu.src, 2),
  );
  return concatBytes(
    Uint8Array.of(((pdu.ivIndex & 1) << 7) | keys.nid),
    xorInto(header, computePecb(keys, pdu.ivIndex, encrypted)),
    encrypted,
  );
}

/** Accepts `currentIvIndex` and the index before it, as the IVI bit selects. Throws a `PduError`. */
export function decodeNetworkPdu(
  keys: NetworkKeys,
  currentIvIndex: number,
  bytes: Uint8Array,
  nonceKind: NetworkNonceKind = 'network',
): NetworkPdu {
  checkLength('Network PDU', bytes, 14, 29);
  const iviAndNid = readUint(bytes, 0, 1);
  if ((iviAndNid & 0x7f) !== keys.nid) throw new PduError('NID belongs to another network');
  const ivIndex = iviAndNid >> 7 === (currentIvIndex & 1) ? currentIvIndex : currentIvIndex - 1;
  if (ivIndex < 0) throw new PduError('IVI selects an IV index below 0');

  const encrypted = bytes.subarray(HEADER_LENGTH);
  const headerBytes = xorInto(
    computePecb(keys, ivIndex, encrypted),
    bytes.subarray(1, HEADER_LENGTH),
  );
  const ctlAndTtl = readUint(headerBytes, 0, 1);
  const header: Header = {
    ivIndex,
    isControl: ctlAndTtl >= 0x80,
    ttl: ctlAndTtl & 0x7f,
    seq: readUint(headerBytes, 1, 3),
    src: readUint(headerBytes, 4, 2),
  };
  const plaintext = keys.encryptionKey.decryptCcm(encrypted, getCcmParameters(header, nonceKind));
  if (!isUnicastAddress(header.src)) throw new PduError(`SRC must be unicast, got ${header.src}`);
  return { ...header, dst: readUint(plaintext, 0, 2), transportPdu: plaintext.subarray(2) };
}

function getCtlAndTtl(header: Header): number {
  return (header.isControl ? 0x80 : 0) | header.ttl;
}

function getCcmParameters(header: Header, nonceKind: NetworkNonceKind): CcmParameters {
  const { seq, src, ivIndex } = header;
  const flags = nonceKind === 'network' ? getCtlAndTtl(header) : 0;
  return {
    nonce: createNonce({ type: NonceType[nonceKind], flags, seq, src, dst: 0, ivIndex }),
    micLength: header.isControl ? 8 : 4,
  };
}

function computePecb(keys: NetworkKeys, ivIndex: number, encrypted: Uint8Array): Uint8Array {
  const input = concatBytes(new Uint8Array(5), encodeUint(ivIndex, 4), encrypted.subarray(0, 7));
  return keys.privacyKey.encryptBlock(input);
}
