import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { OobMethod } from '../../mesh/authentication';

/** A number is big-endian and right-aligned. Text and a static value are left-aligned, and truncated. */
export function encodeAuthValue(method: OobMethod, code: string, length: number): Uint8Array {
  if (method.kind !== 'static' && method.action !== 'text') {
    const hex = BigInt(code).toString(16);
    return hexToBytes(hex.padStart(2 * length, '0'));
  }
  const bytes = method.kind === 'static' ? hexToBytes(code) : utf8ToBytes(code);
  const authValue = new Uint8Array(length);
  authValue.set(bytes.subarray(0, length));
  return authValue;
}
