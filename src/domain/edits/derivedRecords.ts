// Records that two phones can create apart, and that a merge then takes for one.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Predefined, ZoneChange } from '../records/zoneData';

const ID_BYTE_COUNT = 16;

/** An ID that a live record has, such as a scene that was renamed since, is passed over. */
export function deriveId(content: unknown[], liveRecords: ReadonlyMap<string, unknown>): string {
  for (let attemptIndex = 0; ; attemptIndex++) {
    const hash = sha256(utf8ToBytes(JSON.stringify([...content, attemptIndex])));
    const id = bytesToHex(hash.subarray(0, ID_BYTE_COUNT));
    if (!liveRecords.has(id)) return id;
  }
}

/** Marks the put of the record `id`, and not that of an allocation beside it. */
export function markPredefined(
  changes: ZoneChange[],
  id: string,
  predefined: Predefined = {},
): ZoneChange[] {
  return changes.map((change) =>
    change.type === 'put' && change.record.id === id ? { ...change, predefined } : change,
  );
}
