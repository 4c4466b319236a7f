import {
  type AnyRecord,
  type CollectionName,
  getCollection,
  type Reference,
} from '../records/collections';
import { getItemStamp } from '../records/listFields';
import { listReferences } from '../records/references';
import type { DeviceRecord, Scene, Timer } from '../records/schemas';
import { listRecords, type StampedRecord, type StampedZone } from '../records/stampedZone';
import { type EditId, getEditId, getFieldStamp, type Stamp } from '../records/stamps';
import type { ZoneChange } from '../records/zoneData';
import { listEditedFields } from './fieldRoles';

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
  private sourceDeletions: Set<EditId | undefined> | undefined;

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

  /**
   * The stamps in `source` of the record's edited fields, and of the references to it. A field that
   * changed because another record was deleted is left out.
   */
  listEditStamps(reference: Reference): Stamp[] {
    const own = this.source.records[reference.collection].get(reference.id);
    const dependentStamps = this.listDependents(reference).flatMap(({ collection, stamped }) => {
      const field = findListField(collection, reference);
      const isRequired = this.listRequired({ collection, id: stamped.record.id }).some(
        ({ id }) => id === reference.id,
      );
      return field && !isRequired
        ? getItemStamp(stamped, field, reference.id)
        : listUserStamps(collection, stamped);
    });
    this.sourceDeletions ??= new Set(
      listRecords(this.source).map(({ stamped }) => getDeletion(stamped)),
    );
    const ownStamps = (own ? listUserStamps(reference.collection, own) : []).filter(
      (stamp) => !this.sourceDeletions?.has(getEditId(stamp)),
    );
    return [...ownStamps, ...dependentStamps];
  }

  /** Restores the record with what it needs and what its deletion removed. */
  listRestoringChanges(reference: Reference, version: RestoredVersion): ZoneChange[] {
    const restored = new Map<string, Reference>();
    this.collectRestored(reference, version, restored);
    const references = [...restored.values()];
    const puts = references.map(
      (each) =>
        ({
          type: 'put',
          collection: each.collection,
          record:
            (version === 'merged' && this.findIntactTombstone(each)) || this.findSourceRecord(each),
        }) as ZoneChange,
    );
    return [...puts, ...this.restoreListItems(references), ...this.restoreDefaultScene(references)];
  }

  private collectRestored(
    reference: Reference,
    version: RestoredVersion,
    restored: Map<string, Reference>,
  ): void {
    if (this.isLive(reference) || restored.has(getReferenceKey(reference))) return;
    restored.set(getReferenceKey(reference), reference);
    const cascaded = this.listDependents(reference)
      .map(({ collection, stamped }) => ({ collection, id: stamped.record.id }))
      .filter((each) => this.findDeletion(each) === this.findDeletion(reference));
    for (const each of [
      ...this.listRequired(reference),
      ...(version === 'source' ? this.listNeededGroups(reference) : []),
      ...cascaded,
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

  /** The members, scene entries and timer groups that the deletion of `references` removed from live records. */
  private restoreListItems(references: Reference[]): ZoneChange[] {
    const updates = new Map<string, ZoneChange>();
    for (const { collection, stamped } of references.flatMap((each) => this.listDependents(each))) {
      const { id } = stamped.record;
      const current = this.merged.records[collection].get(id);
      if (!current || current.isDeleted) continue;
      const wasRemovedWithGroup = (field: string, groupId: string): boolean =>
        references.some(
          (each) =>
            each.id === groupId &&
            this.findDeletion(each) === getEditId(getItemStamp(current, field, groupId)),
        );
      if (collection === 'scenes') {
        const lostEntries = (stamped.record as Scene).entries.filter(({ groupId }) =>
          wasRemovedWithGroup('entries', groupId),
        );
        const entries = [...(current.record as Scene).entries, ...lostEntries];
        updates.set(id, { type: 'update', collection, id, fields: { entries } });
      } else if (collection === 'timers') {
        const lostIds = (stamped.record as Timer).groupIds.filter((groupId) =>
          wasRemovedWithGroup('groupIds', groupId),
        );
        const groupIds = [...(current.record as Timer).groupIds, ...lostIds];
        updates.set(id, { type: 'update', collection, id, fields: { groupIds } });
      } else if (collection === 'devices') {
        const sourceIds = (stamped.record as DeviceRecord).groupIds;
        const currentIds = (current.record as DeviceRecord).groupIds;
        // A device that has joined another group since then stays there.
        if (currentIds.some((groupId) => !sourceIds.includes(groupId))) continue;
        const groupIds = sourceIds.filter(
          (groupId) => currentIds.includes(groupId) || wasRemovedWithGroup('groupIds', groupId),
        );
        updates.set(id, { type: 'update', collection, id, fields: { groupIds } });
      }
    }
    return [...updates.values()];
  }

  private restoreDefaultScene(references: Reference[]): ZoneChange[] {
    const { defaultSceneId } = this.source.zone.record;
    const lastEdit = getEditId(getFieldStamp(this.merged.zone.stamps, 'defaultSceneId'));
    const wasDefault = references.some(
      (each) => each.id === defaultSceneId && this.findDeletion(each) === lastEdit,
    );
    return wasDefault ? [{ type: 'updateZone', fields: { defaultSceneId } }] : [];
  }

  private isLive({ collection, id }: Reference): boolean {
    return this.merged.records[collection].get(id)?.isDeleted === false;
  }

  private findDeletion({ collection, id }: Reference): EditId | undefined {
    return getDeletion(this.merged.records[collection].get(id));
  }

  private findSourceRecord({ collection, id }: Reference): AnyRecord | undefined {
    const stamped = this.source.records[collection].get(id);
    return stamped?.isDeleted ? undefined : stamped?.record;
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

function getDeletion(stamped: StampedRecord | undefined): EditId | undefined {
  return stamped?.isDeleted ? getEditId(getFieldStamp(stamped.stamps, 'isDeleted')) : undefined;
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

/** The list field of `collection` whose items can refer to `reference`. */
function findListField(collection: CollectionName, reference: Reference): string | undefined {
  const { listFields = {} } = getCollection(collection);
  return Object.keys(listFields).find(
    (field) => listFields[field]?.collection === reference.collection,
  );
}

/** Of the record's creation (`id` for a predefined one) or restoration, its edited fields and their list items. */
function listUserStamps(collection: CollectionName, { stamps }: StampedRecord): Stamp[] {
  const editedFields = listEditedFields(collection).flat();
  if (editedFields.length === 0) return [];
  const fields = ['id', 'isDeleted', ...editedFields];
  const keys = Object.keys(stamps.fields).filter((key) => fields.includes(key.split('/')[0] ?? ''));
  return [stamps.created, ...keys.map((key) => getFieldStamp(stamps, key))];
}
