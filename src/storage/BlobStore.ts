import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';

import { encodeRecord, type RecordEntry, type RecordStore } from './RecordStore';

const KEY_PREFIX = 'blobs/';

export function hashBlob(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes));
}

export function encodeBlob(hash: string, base64: string): RecordEntry {
  return encodeRecord(KEY_PREFIX + hash, base64);
}

/** A zone's pictures, by the SHA-256 of their bytes. A blob never changes, so a merge is a union. */
export class BlobStore {
  constructor(private readonly records: RecordStore) {}

  /** Returns the hash, or throws a `StorageError`. */
  put(bytes: Uint8Array): string {
    const hash = hashBlob(bytes);
    this.records.writeAll([encodeBlob(hash, fromByteArray(bytes))]);
    return hash;
  }

  get(hash: string): Uint8Array | undefined {
    const base64 = this.records.read(KEY_PREFIX + hash, z.base64());
    return base64 === undefined ? undefined : toByteArray(base64);
  }

  /** Base64 by hash, as a zone file holds them. */
  readAll(): Record<string, string> {
    const blobs: Record<string, string> = {};
    for (const key of this.records.listKeys().filter((each) => each.startsWith(KEY_PREFIX))) {
      const base64 = this.records.read(key, z.base64());
      if (base64 !== undefined) blobs[key.slice(KEY_PREFIX.length)] = base64;
    }
    return blobs;
  }
}
