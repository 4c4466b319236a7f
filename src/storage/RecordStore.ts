import { z } from 'zod';

import type { JsonObject } from '../domain/migrations/json';
import { migrateJson, type Migrations } from '../domain/migrations/migrations';
import { DATA_FORMAT } from '../domain/records/schemas';
import type { KeyValueStore } from '../runtime/keyValueStore';
import type { Logger } from '../runtime/logger';
import { StorageError } from './errors';

const JOURNAL_KEY = 'journal';
const UNREADABLE_PREFIX = 'unreadable/';

const envelopeSchema = z.compile(z.object({ version: z.int(), value: z.unknown() }));
const journalSchema = z.array(z.tuple([z.string(), z.string()]));

/** A key and its encoded record. */
export type RecordEntry = [key: string, text: string];

export function encodeRecord(key: string, value: unknown): RecordEntry {
  return [key, JSON.stringify({ version: DATA_FORMAT, value })];
}

/** Returns undefined for damaged text. A syntax error would quote it, and it may hold a key. */
function decodeRecord(text: string | undefined): z.infer<typeof envelopeSchema> | undefined {
  try {
    return text === undefined ? undefined : envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * The versioned JSON records under one key prefix. Several records are first written as one journal
 * value, which commits them, and then copied to their keys. Reads see the journal until it is gone.
 */
export class RecordStore {
  private readonly unreadableKeys = new Set<string>();
  private journal: Map<string, string> | null = null;
  /** Migrated records, which reads see at once and the next successful write stores. */
  private unstoredRecords = new Map<string, string>();
  private isClosed = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly logger: Logger,
  ) {
    // The journal of an earlier version has the same shape, and its entries migrate with the rest.
    const journal = journalSchema.safeParse(decodeRecord(this.readText(JOURNAL_KEY))?.value);
    if (journal.success) this.journal = new Map(journal.data);
    else if (this.has(JOURNAL_KEY)) this.reportUnreadable(JOURNAL_KEY);
  }

  hasCurrentVersion(key: string): boolean {
    return decodeRecord(this.readText(key))?.version === DATA_FORMAT;
  }

  /** Call it before any read. One commit migrates all records, so a current one ends the search. */
  migrateRecords(migrations: Migrations): void {
    const values: JsonObject = {};
    let version = DATA_FORMAT;
    for (const key of this.listKeys()) {
      if (key === JOURNAL_KEY || key.startsWith(UNREADABLE_PREFIX)) continue;
      const envelope = decodeRecord(this.readText(key));
      if (envelope === undefined || envelope.version > DATA_FORMAT) continue;
      if (envelope.version === DATA_FORMAT) return;
      version = envelope.version;
      values[key] = envelope.value;
    }
    if (version === DATA_FORMAT) return;
    const migrated = Object.entries(migrateJson(values, version, migrations));
    this.unstoredRecords = new Map(migrated.map(([key, value]) => encodeRecord(key, value)));
    try {
      this.writeAll([]);
    } catch (error) {
      this.logger.warn('Migration is not stored yet', {
        prefix: this.prefix,
        error: String(error),
      });
    }
  }

  /** The keys that failed validation when they were read, and have not been written since. */
  listUnreadableKeys(): string[] {
    return [...this.unreadableKeys];
  }

  isUnreadable(key: string): boolean {
    return this.unreadableKeys.has(key);
  }

  listKeys(): string[] {
    const keys = this.store
      .listKeys()
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
    return [...new Set([...keys, ...(this.journal?.keys() ?? []), ...this.unstoredRecords.keys()])];
  }

  has(key: string): boolean {
    return this.readText(key) !== undefined;
  }

  /** Returns undefined when the record is absent or unreadable. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const text = this.readText(key);
    if (text === undefined) return undefined;
    const envelope = decodeRecord(text);
    const result = schema.safeParse(envelope?.value);
    if (envelope?.version === DATA_FORMAT && result.success) return result.data;
    this.reportUnreadable(key);
    return undefined;
  }

  write(key: string, value: unknown): void {
    this.writeAll([encodeRecord(key, value)]);
  }

  /** Stores every entry, or throws a `StorageError` and stores none. */
  writeAll(newEntries: RecordEntry[]): void {
    const entries = [...this.unstoredRecords, ...newEntries];
    this.runWrite(() => {
      for (const [key] of newEntries) this.preserveUnreadable(key);
      if (entries.length <= 1) {
        for (const [key, text] of entries) this.store.set(this.prefix + key, text);
        return;
      }
      this.preserveUnreadable(JOURNAL_KEY);
      this.store.set(this.prefix + JOURNAL_KEY, encodeRecord(JOURNAL_KEY, entries)[1]);
      this.journal = new Map(entries);
    });
    this.unstoredRecords.clear();
    for (const [key] of newEntries) this.unreadableKeys.delete(key);
    try {
      this.copyJournal();
    } catch (error) {
      // Nothing is lost: the journal stays, and the next write copies it first.
      this.logger.warn('Journal is not copied yet', { prefix: this.prefix, error: String(error) });
    }
  }

  remove(key: string): void {
    this.writeAll([]);
    this.runWrite(() => this.store.remove(this.prefix + key));
    this.unreadableKeys.delete(key);
  }

  /** Refuses later writes, so that work still in progress cannot bring a deleted zone back. */
  close(): void {
    this.isClosed = true;
    this.journal = null;
  }

  private readText(key: string): string | undefined {
    return (
      this.unstoredRecords.get(key) ?? this.journal?.get(key) ?? this.store.get(this.prefix + key)
    );
  }

  private reportUnreadable(key: string): void {
    if (this.unreadableKeys.has(key)) return;
    this.unreadableKeys.add(key);
    this.logger.error('Stored record is unreadable', { key: this.prefix + key });
  }

  private runWrite(write: () => void): void {
    if (this.isClosed) throw new StorageError('zoneNotFound', `${this.prefix} has been deleted`);
    try {
      this.copyJournal();
      write();
    } catch (cause) {
      throw new StorageError('writeFailed', `Writing under ${this.prefix} failed`, { cause });
    }
  }

  private copyJournal(): void {
    if (this.journal === null) return;
    for (const [key, text] of this.journal) this.store.set(this.prefix + key, text);
    this.store.remove(this.prefix + JOURNAL_KEY);
    this.journal = null;
    this.unreadableKeys.delete(JOURNAL_KEY);
  }

  /** Copies an unreadable record to a key of its own, before a new record takes its key. */
  private preserveUnreadable(key: string): void {
    const text = this.unreadableKeys.has(key) ? this.readText(key) : undefined;
    if (text === undefined) return;
    let index = 0;
    while (this.has(`${UNREADABLE_PREFIX}${index}/${key}`)) index++;
    this.store.set(`${this.prefix}${UNREADABLE_PREFIX}${index}/${key}`, text);
  }
}
