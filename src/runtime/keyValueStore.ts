/** Synchronous storage without transactions. `set` and `remove` throw when the write fails. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
}
