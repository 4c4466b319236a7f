import { computeEcdhSecret, createKeyPair } from '../../../src/bluetooth/crypto/p256';
import type { RandomSource } from '../../../src/runtime/random';

/** The node's half of ECDH, with the app's library, which also runs in the dev entry. */
export function exchangeKeys(
  random: RandomSource,
  provisionerPublicKey: Uint8Array,
): { publicKey: Uint8Array; ecdhSecret: Uint8Array } {
  const { privateKey, publicKey } = createKeyPair(random);
  return { publicKey, ecdhSecret: computeEcdhSecret(privateKey, provisionerPublicKey) };
}
