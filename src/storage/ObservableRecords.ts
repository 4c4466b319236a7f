import { createAtom, type IAtom } from 'mobx';

/**
 * An observable map. A reaction that iterates over MobX's own map depends on every entry, which
 * makes each pass over a zone several times slower. Here it depends on the map as a whole.
 */
export class ObservableRecords<Value> implements ReadonlyMap<string, Value> {
  private readonly records = new Map<string, Value>();
  private readonly atomsById = new Map<string, IAtom>();
  private readonly keysAtom = createAtom('ObservableRecords.keys');
  private readonly valuesAtom = createAtom('ObservableRecords.values');

  get size(): number {
    this.keysAtom.reportObserved();
    return this.records.size;
  }

  /** Tracked for this ID alone, whether or not it has a record. */
  get(id: string): Value | undefined {
    let atom = this.atomsById.get(id);
    if (atom === undefined) {
      atom = createAtom('ObservableRecords.record');
      this.atomsById.set(id, atom);
    }
    atom.reportObserved();
    return this.records.get(id);
  }

  /** Not tracked, and so faster than `get`. */
  peek(id: string): Value | undefined {
    return this.records.get(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  keys(): MapIterator<string> {
    this.keysAtom.reportObserved();
    return this.records.keys();
  }

  values(): MapIterator<Value> {
    this.valuesAtom.reportObserved();
    return this.records.values();
  }

  entries(): MapIterator<[string, Value]> {
    this.valuesAtom.reportObserved();
    return this.records.entries();
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }

  forEach(callback: (record: Value, id: string, map: ReadonlyMap<string, Value>) => void): void {
    for (const [id, record] of this.entries()) callback(record, id, this);
  }

  /** Must run in an action. Undefined deletes the record. */
  set(id: string, record: Value | undefined): void {
    const previous = this.records.get(id);
    if (previous === record) return;
    if (record === undefined) this.records.delete(id);
    else this.records.set(id, record);
    if (previous === undefined || record === undefined) this.keysAtom.reportChanged();
    this.valuesAtom.reportChanged();
    this.atomsById.get(id)?.reportChanged();
  }
}
