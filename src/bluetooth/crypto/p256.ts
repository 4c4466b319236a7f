import { p256 } from '@noble/curves/nist.js';
import { concatBytes } from '@noble/hashes/utils.js';

import type { RandomSource } from '../../runtime/random';
import { PduError } from '../bytes';

const UNCOMPRESSED_POINT_PREFIX = Uint8Array.of(0x04);
const PRIVATE_KEY_SEED_LENGTH = 48;

// By default, noble's first key pair builds a table of 2,080 points, which blocks Hermes for about
// 500 ms. A window size of 1 uses no table, so each key pair costs as much as one ECDH secret.
p256.Point.BASE.precompute(1);

export interface KeyPair {
  privateKey: Uint8Array;
  /** X followed by Y, 64 octets. */
  publicKey: Uint8Array;
}

export function deriveKeyPair(privateKey: Uint8Array): KeyPair {
  return { privateKey, publicKey: p256.getPublicKey(privateKey, false).slice(1) };
}

export function createKeyPair(random: RandomSource): KeyPair {
  return deriveKeyPair(p256.utils.randomSecretKey(random.getBytes(PRIVATE_KEY_SEED_LENGTH)));
}

/** Throws a `PduError` when `peerPublicKey` is not a point on the curve. */
export function computeEcdhSecret(privateKey: Uint8Array, peerPublicKey: Uint8Array): Uint8Array {
  const point = concatBytes(UNCOMPRESSED_POINT_PREFIX, peerPublicKey);
  if (!p256.utils.isValidPublicKey(point, false)) {
    throw new PduError('Public key is not a point on P-256');
  }
  return p256.getSharedSecret(privateKey, point).slice(1);
}
