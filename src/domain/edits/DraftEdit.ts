import type { AnyRecord } from '../records/collections';
import type { ZoneChange, ZoneData } from '../records/zoneData';

/**
 * Collects the steps of one edit, each of which reads the zone as the earlier ones leave it. It
 * validates nothing: `changes` must still be committed.
 */
export class DraftEdit {
  readonly changes: ZoneChange[] = [];

  constructor(public data: ZoneData) {}

  add(changes: ZoneChange[]): void {
    this.changes.push(...changes);
    for (const change of changes) this.data = applyChange(this.data, change);
  }
}

function applyChange(data: ZoneData, change: ZoneChange): ZoneData {
  if (change.type === 'updateZone') return { ...data, zone: { ...data.zone, ...change.fields } };
  const records = new Map<string, AnyRecord>(data[change.collection]);
  if (change.type === 'delete') records.delete(change.id);
  else if (change.type === 'put') records.set(change.record.id, change.record);
  else records.set(change.id, { ...records.get(change.id), ...change.fields } as AnyRecord);
  return { ...data, [change.collection]: records };
}
