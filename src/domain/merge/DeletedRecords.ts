import {
  type AnyRecord,
  type CollectionName,
  getCollection,
  type Reference,
} from '../records/collections';
import { getItemStamp } from '../records/listFields';
import { listReferences } from '../records/references';
import type { DeviceRecord, Scene } from '../records/schemas';
import { listRecords, type StampedRecord, type StampedZone } from '../records/stampedZone';
import { type EditId, getEditId, getFieldStamp } from '../records/stamps';
import { findVisibleRecord, isHidden } from '../records/tombstones';
import type { ZoneChange } from '../records/zoneData';

/** Whether a record returns as the source has it, or with every phone's edits. */
type RestoredVersion = 'source' | 'merged';

interface Dependent {
  collection: CollectionName;
  stamped: StampedRecord;
}

function getReferenceKey({ collection, id }: Reference): string {
  return `${collection}/${id}`;
}

/** The records that are live in `source` and deleted in `merged`, and how to restore them. */
export class DeletedRecords {
  private dependentsByKey: Map<string, Dependent[]> | undefined;

  constructor(
    private readonly source: StampedZone,
    private readonly merged: StampedZone,
  ) {}

  /** Whether the record was deleted only because one that it requires was. */
  isCascaded(reference: Reference): boolean {
    const deletion = this.findDeletion(reference);
    return this.listRequired(reference).some((each) => this.findDeletion(each) === deletion);
  }

  /** False for a record that requires a removed device, which must be added again. */
  canRestore(reference: Reference): boolean {
    return (
      this.findSourceRecord(reference) !== undefined &&
      getCollection(reference.collection).isRestorable === true &&
      this.listRequired(reference).every((each) => this.isLive(each) || this.canRestore(each))
    );
  }

  /** Restores the record with what it needs and what its deletion removed. */
  listRestoringChanges(reference: Reference, version: RestoredVersion): ZoneChange[] {
    const restored = new Map<string, Reference>();
    this.collectRestored(reference, version, restored);
    const references = [...restored.values()];
    return [
      ...references.map((each) => this.createPut(each, version)),
      ...this.restoreListItems(references, (each) => this.findDeletion(each)),
    ];
  }

  /** For a record that is live in `merged` again: what its `deletion`, if of format 4 or earlier, removed with it. */
  listLostDependents(reference: Reference, deletion: EditId): ZoneChange[] {
    const puts = this.listCascaded(reference, deletion)
      .filter((each) => this.canRestore(each))
      .map((each) => this.createPut(each, 'merged'));
    return [...puts, ...this.restoreListItems([reference], () => deletion)];
  }

  private createPut(reference: Reference, version: RestoredVersion): ZoneChange {
    const record =
      (version === 'merged' && this.findIntactTombstone(reference)) ||
      this.findSourceRecord(reference);
    return { type: 'put', collection: reference.collection, record } as ZoneChange;
  }

  private listCascaded(reference: Reference, deletion: EditId | undefined): Reference[] {
    return this.listDependents(reference)
      .map(({ collection, stamped }) => ({ collection, id: stamped.record.id }))
      .filter((each) => this.findDeletion(each) === deletion);
  }

  private collectRestored(
    reference: Reference,
    version: RestoredVersion,
    restored: Map<string, Reference>,
  ): void {
    if (this.isLive(reference) || restored.has(getReferenceKey(reference))) return;
    restored.set(getReferenceKey(reference), reference);
    for (const each of [
      ...this.listRequired(reference),
      ...(version === 'source' ? this.listNeededGroups(reference) : []),
      ...this.listCascaded(reference, this.findDeletion(reference)),
    ]) {
      if (this.canRestore(each)) this.collectRestored(each, version, restored);
    }
  }

  /** A scene lights nothing once all of its groups are deleted. */
  private listNeededGroups(reference: Reference): Reference[] {
    const scene = reference.collection === 'scenes' && this.findSourceRecord(reference);
    const groups = scene ? listReferences('scenes', scene) : [];
    return groups.some((group) => this.isLive(group)) ? [] : groups;
  }

  /** The members and scene entries of `references`. Up to format 4, a deletion removed them. */
  private restoreListItems(
    references: Reference[],
    findDeletion: (reference: Reference) => EditId | undefined,
  ): ZoneChange[] {
    const updates = new Map<string, ZoneChange>();
    for (const { collection, stamped } of references.flatMap((each) => this.listDependents(each))) {
      const { id } = stamped.record;
      const current = this.merged.records[collection].get(id);
      if (!current || current.isDeleted) continue;
      const wasRemovedWithGroup = (field: string, groupId: string): boolean =>
        references.some(
          (each) =>
            each.id === groupId &&
            findDeletion(each) === getEditId(getItemStamp(current, field, groupId)),
        );
      if (collection === 'scenes') {
        const lostEntries = (stamped.record as Scene).entries.filter(({ groupId }) =>
          wasRemovedWithGroup('entries', groupId),
        );
        const entries = [...(current.record as Scene).entries, ...lostEntries];
        updates.set(id, { type: 'update', collection, id, fields: { entries } });
      } else if (collection === 'devices') {
        const sourceIds = (stamped.record as DeviceRecord).groupIds;
        const currentIds = (current.record as DeviceRecord).groupIds;
        // A device that has joined another group since then stays there.
        if (currentIds.some((groupId) => !sourceIds.includes(groupId))) continue;
        const keptIds = sourceIds.filter(
          (groupId) => currentIds.includes(groupId) || wasRemovedWithGroup('groupIds', groupId),
        );
        const groupIds = keptIds.length > currentIds.length ? keptIds : currentIds;
        updates.set(id, { type: 'update', collection, id, fields: { groupIds } });
      }
    }
    return [...updates.values()];
  }

  private isLive(reference: Reference): boolean {
    return findVisibleRecord(this.merged, reference) !== undefined;
  }

  /** The edit that has deleted the record, or hidden it. */
  private findDeletion(reference: Reference): EditId | undefined {
    const stamped = this.merged.records[reference.collection].get(reference.id);
    if (stamped?.isDeleted) return getEditId(getFieldStamp(stamped.stamps, 'isDeleted'));
    const cause = this.listRequired(reference).find((each) => isHidden(this.merged, each));
    return cause && this.findDeletion(cause);
  }

  private findSourceRecord(reference: Reference): AnyRecord | undefined {
    return findVisibleRecord(this.source, reference);
  }

  /** The deleted record, unless it has lost a reference that it has in `source`. */
  private findIntactTombstone(reference: Reference): AnyRecord | undefined {
    const { collection, id } = reference;
    const tombstone = this.merged.records[collection].get(id)?.record;
    const listKeys = (record: AnyRecord | undefined): string[] =>
      record ? listReferences(collection, record).map(getReferenceKey) : [];
    const keptKeys = listKeys(tombstone);
    const isIntact = listKeys(this.findSourceRecord(reference)).every((key) =>
      keptKeys.includes(key),
    );
    return isIntact ? tombstone : undefined;
  }

  private listRequired(reference: Reference): Reference[] {
    const record = this.findSourceRecord(reference);
    return (record && getCollection(reference.collection).listRequiredRecords?.(record)) ?? [];
  }

  /** The live records of `source` that name the record. The first call indexes `source`. */
  private listDependents(reference: Reference): Dependent[] {
    this.dependentsByKey ??= indexDependents(this.source);
    return this.dependentsByKey.get(getReferenceKey(reference)) ?? [];
  }
}

function indexDependents(state: StampedZone): Map<string, Dependent[]> {
  const dependentsByKey = new Map<string, Dependent[]>();
  for (const dependent of listRecords(state)) {
    if (dependent.stamped.isDeleted) continue;
    for (const key of listReferences(dependent.collection, dependent.stamped.record).map(
      getReferenceKey,
    )) {
      dependentsByKey.set(key, [...(dependentsByKey.get(key) ?? []), dependent]);
    }
  }
  return dependentsByKey;
}
