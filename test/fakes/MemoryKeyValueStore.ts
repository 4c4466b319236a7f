import type { KeyValueStore } from '../../src/runtime/keyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  /** Total length of the values written so far. */
  writtenCharacterCount = 0;
  /** Called before each write. Throwing from it simulates a full disk or the end of the process. */
  beforeWrite: (key: string) => void = () => undefined;
  private readonly values: Map<string, string>;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  get(key: string): string | undefined {
    return this.values.get(key);
  }

  set(key: string, value: string): void {
    this.beforeWrite(key);
    this.writtenCharacterCount += value.length;
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.beforeWrite(key);
    this.values.delete(key);
  }

  listKeys(): string[] {
    return [...this.values.keys()];
  }

  /** An independent copy, as a backup or the disk after a crash holds it. */
  createSnapshot(): MemoryKeyValueStore {
    return new MemoryKeyValueStore(this.values);
  }
}
