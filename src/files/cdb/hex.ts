import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** The database writes numbers as upper-case hex. */
export function formatHex(value: number, digitCount = 4): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

export function formatUuid(hex: string): string {
  return hex.toUpperCase().replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** The first 16 bytes of the SHA-256 of `text`. */
export function deriveHex(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)).subarray(0, 16));
}

/** The same text gives the same UUID, so that a tool recognises a network that it has imported. */
export function deriveUuid(text: string): string {
  const hex = deriveHex(text);
  return formatUuid(`${hex.slice(0, 12)}4${hex.slice(13, 16)}8${hex.slice(17)}`);
}
