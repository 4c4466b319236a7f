import { createECDH } from 'node:crypto';

import { PduError } from '../../src/bluetooth/bytes';
import type { RandomSource } from '../../src/runtime/random';

const UNCOMPRESSED_POINT_PREFIX = 0x04;
/** One octet shorter than the curve's order, so that every value is a valid key. */
const PRIVATE_KEY_LENGTH = 31;

/** The node's half of ECDH. OpenSSL is independent of the app's P-256 library, and much faster. */
export function exchangeKeysWithOpenSsl(
  random: RandomSource,
  provisionerPublicKey: Uint8Array,
): { publicKey: Uint8Array; ecdhSecret: Uint8Array } {
  const ecdh = createECDH('prime256v1');
  ecdh.setPrivateKey(random.getBytes(PRIVATE_KEY_LENGTH));
  try {
    const secret = ecdh.computeSecret(
      Uint8Array.of(UNCOMPRESSED_POINT_PREFIX, ...provisionerPublicKey),
    );
    return {
      publicKey: Uint8Array.from(ecdh.getPublicKey()).slice(1),
      ecdhSecret: Uint8Array.from(secret),
    };
  } catch (error) {
    throw new PduError('provisionerPublicKey is not a point on P-256', { cause: error });
  }
}
