import { mapInSteps, type Steps } from '../../runtime/steps';
import { listChangedFields } from '../stamps';
import type { AnyRecord, CollectionName } from '../zoneData';
import { listRecords, type ZonePatch, type ZoneState } from '../zoneState';

const BATCH_SIZE = 200;
const EDITABLE_ZONE_FIELDS = ['name', 'defaultSceneId', 'energyCode'];

export interface MergeItem {
  kind: Exclude<CollectionName, 'installations'> | 'zone';
  id: string;
  /** A timer's time; the switch of a binding; the group of a circadian profile or walk test. */
  name: string;
  /** The fields that change; empty for an added or removed record. */
  fields: string[];
}

export type MergeChanges = Record<'added' | 'changed' | 'removed', MergeItem[]>;

/** Lists what the user will see change. */
export function* describeChanges(
  local: ZoneState,
  merged: ZoneState,
  patch: ZonePatch,
): Steps<MergeChanges> {
  const changes: MergeChanges = { added: [], changed: [], removed: [] };
  const zone = merged.zone.record;
  const zoneFields = listChangedFields(local.zone.record, zone).filter((field) =>
    EDITABLE_ZONE_FIELDS.includes(field),
  );
  if (zoneFields.length > 0) {
    changes.changed.push({ kind: 'zone', id: zone.id, name: zone.name, fields: zoneFields });
  }

  yield* mapInSteps(
    listRecords(patch),
    ({ collection, stamped: { record, isDeleted } }) => {
      if (collection === 'installations') return;
      const before = local.records[collection].get(record.id);
      const item = {
        kind: collection,
        id: record.id,
        name: getRecordName(merged, record),
        fields: [],
      };
      if (before === undefined || before.isDeleted) {
        if (!isDeleted) changes.added.push(item);
      } else if (isDeleted) {
        changes.removed.push(item);
      } else {
        const fields = listChangedFields(before.record, record);
        if (fields.length > 0) changes.changed.push({ ...item, fields });
      }
    },
    BATCH_SIZE,
  );
  return changes;
}

export function getRecordName(state: ZoneState, record: AnyRecord): string {
  if ('name' in record) return record.name;
  if ('time' in record) return record.time;
  const owner =
    'switchDeviceId' in record
      ? state.records.devices.get(record.switchDeviceId)
      : state.records.groups.get(record.id);
  return owner === undefined ? '' : getRecordName(state, owner.record);
}
