import { type AnyRecord, mapCollections } from '../records/collections';
import type { Device, DeviceRecord, NodeRecord } from '../records/schemas';
import type { ZoneChange, ZoneData } from '../records/zoneData';

/** A copy of a zone that shows the changes made so far, for an edit whose steps build on each other. */
export class ZoneDraft {
  readonly changes: ZoneChange[] = [];
  readonly data: ZoneData;
  private readonly collections;

  constructor(original: ZoneData) {
    this.collections = mapCollections((name) => new Map<string, AnyRecord>(original[name]));
    const { zone, removedDevices } = original;
    this.data = { ...this.collections, zone, removedDevices } as unknown as ZoneData;
  }

  /** A change of a node shows in a device once that device has changed too. */
  apply(changes: ZoneChange[]): void {
    for (const change of changes) {
      this.changes.push(change);
      if (change.type === 'updateZone') continue;
      const records = this.collections[change.collection];
      if (change.type === 'delete') {
        records.delete(change.id);
        continue;
      }
      const record = (
        change.type === 'put' ? change.record : { ...records.get(change.id), ...change.fields }
      ) as AnyRecord;
      const isDevice = change.collection === 'devices';
      records.set(record.id, isDevice ? this.joinNode(record as DeviceRecord) : record);
    }
  }

  private joinNode(record: DeviceRecord): Device {
    return { ...record, node: this.collections.nodes.get(record.nodeId) as NodeRecord };
  }
}
