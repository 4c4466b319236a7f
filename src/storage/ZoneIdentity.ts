import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { NetworkCounters } from '../mesh/transport';
import type { RandomSource } from '../runtime/random';
import { encodeRecord, type RecordEntry, type RecordStore } from './RecordStore';

const IDENTITY_KEY = 'identity';
const INSTALLATION_ID_BYTE_COUNT = 8;

const identitySchema = z.object({
  installationMarker: z.string(),
  installationId: z.string(),
  /** Null until the zone is first connected. */
  sourceAddress: z.int().min(1).max(0x7fff).nullable(),
  counters: z.object({
    ivIndex: z.int().min(0),
    isIvUpdateActive: z.boolean(),
    ivChangedAt: z.number().nullable(),
    sequenceLimit: z.int().min(0),
  }),
});

type Identity = z.infer<typeof identitySchema>;

/**
 * Who this phone is in one zone. The source address and its counters share a record, so they are
 * never out of step. A restored backup has stale counters, and so starts a new identity.
 */
export class ZoneIdentity {
  private identity: Identity;
  private isStored: boolean;

  constructor(
    private readonly records: RecordStore,
    installationMarker: string,
    random: RandomSource,
    ivIndex: number,
  ) {
    const stored = records.read(IDENTITY_KEY, identitySchema);
    const current = stored?.installationMarker === installationMarker ? stored : undefined;
    this.isStored = current !== undefined;
    this.identity = current ?? {
      installationMarker,
      installationId: bytesToHex(random.getBytes(INSTALLATION_ID_BYTE_COUNT)),
      sourceAddress: null,
      counters: {
        ivIndex: Math.max(ivIndex, stored?.counters.ivIndex ?? 0),
        isIvUpdateActive: false,
        ivChangedAt: null,
        sequenceLimit: 0,
      },
    };
  }

  get installationId(): string {
    return this.identity.installationId;
  }

  get sourceAddress(): number | null {
    return this.identity.sourceAddress;
  }

  get counters(): NetworkCounters {
    return this.identity.counters;
  }

  /** A new identity is stored with the first commit, so that a zone opens on a full disk. */
  listUnstoredEntries(): RecordEntry[] {
    return this.isStored ? [] : [encodeRecord(IDENTITY_KEY, this.identity)];
  }

  markStored(): void {
    this.isStored = true;
  }

  update(fields: Partial<Pick<Identity, 'sourceAddress' | 'counters'>>): void {
    const identity = { ...this.identity, ...fields };
    this.records.write(IDENTITY_KEY, identity);
    this.identity = identity;
    this.isStored = true;
  }
}
