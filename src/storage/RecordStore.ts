import { z } from 'zod';

import type { KeyValueStore } from '../runtime/keyValueStore';
import type { Logger } from '../runtime/logger';
import { mapInSteps, runStepsSync, type Steps } from '../runtime/steps';
import { StorageError } from './errors';

const RECORD_VERSION = 1;
const JOURNAL_KEY = 'journal';
const JOURNAL_BATCH_SIZE = 200;
const UNREADABLE_PREFIX = 'unreadable/';

const envelopeSchema = z.compile(
  z.object({ version: z.literal(RECORD_VERSION), value: z.unknown() }),
);
const journalSchema = z.array(z.tuple([z.string(), z.string()]));

/** A key and its encoded record. */
export type RecordEntry = [key: string, text: string];

export function encodeRecord(key: string, value: unknown): RecordEntry {
  return [key, JSON.stringify({ version: RECORD_VERSION, value })];
}

/**
 * The versioned JSON records under one key prefix. Several records are first written as one journal
 * value, which commits them, and then copied to their keys. Reads see the journal until it is gone.
 */
export class RecordStore {
  private readonly unreadableKeys = new Set<string>();
  private journal: Map<string, string> | null = null;
  private isClosed = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly logger: Logger,
  ) {
    const entries = this.read(JOURNAL_KEY, journalSchema);
    if (entries !== undefined) this.journal = new Map(entries);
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
    return [...new Set([...keys, ...(this.journal?.keys() ?? [])])];
  }

  has(key: string): boolean {
    return this.readText(key) !== undefined;
  }

  /** Returns undefined when the record is absent or unreadable. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const text = this.readText(key);
    if (text === undefined) return undefined;
    try {
      return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
    } catch {
      // The error is left out of the log, because a JSON syntax error quotes text that may be a key.
      if (!this.unreadableKeys.has(key)) {
        this.logger.error('Stored record is unreadable', { key: this.prefix + key });
      }
      this.unreadableKeys.add(key);
      return undefined;
    }
  }

  write(key: string, value: unknown): void {
    this.writeAll([encodeRecord(key, value)]);
  }

  /** Stores every entry, or throws a `StorageError` and stores none. */
  writeAll(entries: RecordEntry[]): void {
    this.commit(entries);
    runStepsSync(this.completeCommit());
  }

  /** Like `writeAll`, but leaves copying the journal to `completeCommit` or to the next write. */
  commit(entries: RecordEntry[]): void {
    this.runWrite(() => {
      for (const [key] of entries) this.preserveUnreadable(key);
      const [firstEntry] = entries;
      if (firstEntry === undefined) return;
      if (entries.length === 1) {
        this.store.set(this.prefix + firstEntry[0], firstEntry[1]);
        return;
      }
      this.preserveUnreadable(JOURNAL_KEY);
      this.store.set(this.prefix + JOURNAL_KEY, encodeRecord(JOURNAL_KEY, entries)[1]);
      this.journal = new Map(entries);
    });
    for (const [key] of entries) this.unreadableKeys.delete(key);
  }

  /** A failure loses nothing: the journal stays, and the next write copies it first. */
  *completeCommit(): Steps<void> {
    try {
      yield* this.copyJournal();
    } catch (error) {
      this.logger.warn('Journal is not copied yet', { prefix: this.prefix, error: String(error) });
    }
  }

  remove(key: string): void {
    this.runWrite(() => this.store.remove(this.prefix + key));
    this.unreadableKeys.delete(key);
  }

  /** Refuses later writes, so that work still in progress cannot bring a deleted zone back. */
  close(): void {
    this.isClosed = true;
    this.journal = null;
  }

  private readText(key: string): string | undefined {
    return this.journal?.get(key) ?? this.store.get(this.prefix + key);
  }

  private runWrite(write: () => void): void {
    if (this.isClosed) throw new StorageError('zoneNotFound', `${this.prefix} has been deleted`);
    try {
      runStepsSync(this.copyJournal());
      write();
    } catch (cause) {
      throw new StorageError('writeFailed', `Writing under ${this.prefix} failed`, { cause });
    }
  }

  private *copyJournal(): Steps<void> {
    const { journal } = this;
    if (journal === null) return;
    // A write between two steps finishes this journal, and may then have replaced its values.
    yield* mapInSteps(
      journal,
      ([key, text]) => {
        if (this.journal === journal) this.store.set(this.prefix + key, text);
      },
      JOURNAL_BATCH_SIZE,
    );
    if (this.journal !== journal) return;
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
