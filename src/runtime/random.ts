import { bytesToHex } from '@noble/hashes/utils.js';

/** Cryptographically secure on the phone; seeded in tests. */
export interface RandomSource {
  getBytes(byteCount: number): Uint8Array;
}

/** Returns an integer in `minimum..maximum`, both included. */
export function createRandomInteger(
  random: RandomSource,
  minimum: number,
  maximum: number,
): number {
  const value = random.getBytes(4).reduce((total, byte) => total * 256 + byte, 0);
  return minimum + (value % (maximum - minimum + 1));
}

/** Returns a version 4 UUID (RFC 9562). */
export function createUuid(random: RandomSource): string {
  const hex = bytesToHex(random.getBytes(16));
  const variant = (8 + (parseInt(hex.charAt(16), 16) % 4)).toString(16);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-${variant}${hex.slice(17, 20)}-${hex.slice(20)}`;
}
