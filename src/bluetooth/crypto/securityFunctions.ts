/** The security toolbox of Mesh Protocol 1.1, section 3.9.2, under the specification's names. */
import { cmac } from '@noble/ciphers/aes.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { readUint } from '../bytes';

export function computeCmac(key: Uint8Array, message: Uint8Array): Uint8Array {
  return cmac(message, key);
}

export function computeHmac(key: Uint8Array, message: Uint8Array): Uint8Array {
  return hmac(sha256, key, message);
}

export function s1(m: Uint8Array): Uint8Array {
  return computeCmac(new Uint8Array(16), m);
}

export function s2(m: Uint8Array): Uint8Array {
  return computeHmac(new Uint8Array(32), m);
}

export function k1(n: Uint8Array, salt: Uint8Array, p: Uint8Array): Uint8Array {
  return computeCmac(computeCmac(salt, n), p);
}

export function k2(
  n: Uint8Array,
  p: Uint8Array,
): { nid: number; encryptionKey: Uint8Array; privacyKey: Uint8Array } {
  const t = computeCmac(s1(utf8ToBytes('smk2')), n);
  const t1 = computeCmac(t, concatBytes(p, Uint8Array.of(1)));
  const t2 = computeCmac(t, concatBytes(t1, p, Uint8Array.of(2)));
  const t3 = computeCmac(t, concatBytes(t2, p, Uint8Array.of(3)));
  return { nid: readUint(t1, 15, 1) & 0x7f, encryptionKey: t2, privacyKey: t3 };
}

export function k3(n: Uint8Array): Uint8Array {
  return k1(n, s1(utf8ToBytes('smk3')), utf8ToBytes('id64\x01')).slice(8);
}

export function k4(n: Uint8Array): number {
  return readUint(k1(n, s1(utf8ToBytes('smk4')), utf8ToBytes('id6\x01')), 15, 1) & 0x3f;
}

export function k5(n: Uint8Array, salt: Uint8Array, p: Uint8Array): Uint8Array {
  return computeHmac(computeHmac(salt, n), p);
}
