import { createAtom, type IAtom } from 'mobx';
import type { z } from 'zod';

import type { RecordStore } from './RecordStore';

const KEY_PREFIX = 'local/';

/** Small observable values that this phone keeps for a zone. They are never exported or merged. */
export class LocalValues {
  private readonly atoms = new Map<string, IAtom>();
  private readonly values = new Map<string, unknown>();

  constructor(private readonly records: RecordStore) {}

  /** Returns undefined when the value is absent or unreadable. Each key has one schema. */
  get<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const atom = this.atoms.get(key) ?? createAtom(key);
    this.atoms.set(key, atom);
    atom.reportObserved();
    if (!this.values.has(key)) this.values.set(key, this.records.read(KEY_PREFIX + key, schema));
    return this.values.get(key) as Value | undefined;
  }

  /** Stores a JSON value at once, or throws a `StorageError`. */
  set(key: string, value: unknown): void {
    this.records.write(KEY_PREFIX + key, value);
    this.values.set(key, value);
    this.atoms.get(key)?.reportChanged();
  }
}
