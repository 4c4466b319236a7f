import type { Device } from './schemas';
import { type AnyRecord, type Collections, mapCollections, type ZoneData } from './zoneData';
import type { StampedRecord, ZonePatch } from './zoneState';

/** Shows `data` as it will be after `patch`, without copying a collection that is not iterated. */
export function createPatchedData(data: ZoneData, patch: ZonePatch): ZoneData {
  const collections = mapCollections((name) =>
    patch.records[name].size === 0
      ? data[name]
      : new PatchedMap(data[name], patch.records[name], false),
  );
  const removedDevices = new PatchedMap(data.removedDevices, patch.records.devices, true);
  return {
    ...(collections as Collections),
    zone: patch.zone.record,
    removedDevices: removedDevices as ReadonlyMap<string, AnyRecord> as ReadonlyMap<string, Device>,
  };
}

class PatchedMap implements ReadonlyMap<string, AnyRecord> {
  private copy: Map<string, AnyRecord> | undefined;

  constructor(
    private readonly base: ReadonlyMap<string, AnyRecord>,
    private readonly changed: ReadonlyMap<string, StampedRecord>,
    private readonly holdsDeletedRecords: boolean,
  ) {}

  get size(): number {
    return this.getCopy().size;
  }

  get(id: string): AnyRecord | undefined {
    const stamped = this.changed.get(id);
    if (stamped === undefined) return this.base.get(id);
    return stamped.isDeleted === this.holdsDeletedRecords ? stamped.record : undefined;
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  forEach(
    callback: (record: AnyRecord, id: string, map: ReadonlyMap<string, AnyRecord>) => void,
  ): void {
    this.getCopy().forEach(callback);
  }

  keys(): MapIterator<string> {
    return this.getCopy().keys();
  }

  values(): MapIterator<AnyRecord> {
    return this.getCopy().values();
  }

  entries(): MapIterator<[string, AnyRecord]> {
    return this.getCopy().entries();
  }

  [Symbol.iterator](): MapIterator<[string, AnyRecord]> {
    return this.entries();
  }

  private getCopy(): Map<string, AnyRecord> {
    if (this.copy !== undefined) return this.copy;
    const copy = new Map(this.base);
    for (const id of this.changed.keys()) {
      const record = this.get(id);
      if (record === undefined) copy.delete(id);
      else copy.set(id, record);
    }
    this.copy = copy;
    return copy;
  }
}
