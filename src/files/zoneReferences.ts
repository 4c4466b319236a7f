import type { AnyRecord } from '../domain/zoneData';
import type { ZoneState } from '../domain/zoneState';

export interface Reference {
  target: 'group' | 'scene';
  id: string;
}

/**
 * Finds a group or scene that the record names and the zone has never held. A deleted one counts
 * as held: one phone may use a group that another deletes.
 */
export function findUnknownReference(state: ZoneState, record: AnyRecord): Reference | undefined {
  return listReferences(record).find(({ target, id }) => !state.records[`${target}s`].has(id));
}

/**
 * Returns the record without its unknown references, or null if it is nothing without them. They
 * arise when a stored record is unreadable, and must not keep the rest from being exported.
 */
export function removeUnknownReferences(state: ZoneState, record: AnyRecord): AnyRecord | null {
  if (findUnknownReference(state, record) === undefined) return record;
  const { groups } = state.records;
  if ('groupIds' in record)
    return { ...record, groupIds: record.groupIds.filter((id) => groups.has(id)) };
  if ('entries' in record) {
    return { ...record, entries: record.entries.filter((entry) => groups.has(entry.groupId)) };
  }
  return null;
}

function listReferences(record: AnyRecord): Reference[] {
  if ('groupIds' in record) return record.groupIds.map((id) => ({ target: 'group', id }));
  if ('entries' in record)
    return record.entries.map(({ groupId }) => ({ target: 'group', id: groupId }));
  if ('points' in record) return [{ target: 'group', id: record.id }];
  if ('targetType' in record && record.targetType !== 'fixture') {
    return [{ target: record.targetType, id: record.targetId }];
  }
  return [];
}
