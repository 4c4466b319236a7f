import type { Clock } from '../runtime/clock';
import type { KeyValueStore } from '../runtime/keyValueStore';
import type { LogFields, Logger } from '../runtime/logger';

const KEY_PREFIX = 'log/';
const MAX_CHUNK_LENGTH = 4096;
const MAX_CHUNK_COUNT = 64;
const MAX_LINE_LENGTH = 500;

/** The latest lines of the log, about 250 KB. Each line rewrites only the last small chunk. */
export class PersistentLog implements Logger {
  private readonly chunkIndexes: number[];
  private chunkIndex: number;
  private chunk = '';
  private failedWriteCount = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly clock: Clock,
  ) {
    this.chunkIndexes = store
      .listKeys()
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => Number(key.slice(KEY_PREFIX.length)))
      .filter(Number.isInteger)
      .sort((first, second) => first - second);
    this.chunkIndex = this.chunkIndexes.pop() ?? 0;
    this.chunk = store.get(KEY_PREFIX + this.chunkIndex) ?? '';
  }

  info(message: string, fields?: LogFields): void {
    this.appendLine('INFO', message, fields);
  }

  warn(message: string, fields?: LogFields): void {
    this.appendLine('WARN', message, fields);
  }

  error(message: string, fields?: LogFields): void {
    this.appendLine('ERROR', message, fields);
  }

  exportText(): string {
    const chunks = this.chunkIndexes.map((index) => this.store.get(KEY_PREFIX + index) ?? '');
    const note = this.failedWriteCount > 0 ? `${this.failedWriteCount} log writes failed\n` : '';
    return chunks.join('') + this.chunk + note;
  }

  private appendLine(level: string, message: string, fields: LogFields = {}): void {
    // JSON escapes line breaks, so that a user's text cannot pass for a line of the log.
    const values = Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => ` ${name}=${JSON.stringify(value)}`);
    const time = new Date(this.clock.getTimeMs()).toISOString();
    const line = `${time} ${level} ${message.replace(/[\r\n]+/g, ' ')}${values.join('')}`;

    if (this.chunk.length >= MAX_CHUNK_LENGTH) {
      this.chunkIndexes.push(this.chunkIndex++);
      this.chunk = '';
    }
    this.chunk += `${line.slice(0, MAX_LINE_LENGTH)}\n`;
    try {
      while (this.chunkIndexes.length >= MAX_CHUNK_COUNT) {
        this.store.remove(KEY_PREFIX + this.chunkIndexes.shift());
      }
      this.store.set(KEY_PREFIX + this.chunkIndex, this.chunk);
    } catch {
      // A full disk must not fail the operation that is being logged.
      this.failedWriteCount++;
    }
  }
}
