import { setDeviceGroups } from '../edits/deviceEdits';
import { getPreferredTurnOnMode } from '../edits/turnOnMode';
import { COLLECTION_NAMES } from '../records/collections';
import { getItemStamp, listItemStamps } from '../records/listFields';
import type { DeviceRecord, Group, Scene, SwitchBinding } from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { StampedZone } from '../records/stampedZone';
import {
  getField,
  getFieldStamp,
  isImpliedStamp,
  isSameValue,
  type Stamp,
  type Stamped,
} from '../records/stamps';
import { findVisibleRecord } from '../records/tombstones';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { summarizeRecord } from './describeChanges';
import { type EditedField, listEditedFields, type RecordKind } from './fieldRoles';
import {
  getLatestTimeMs,
  isUnseenEdit,
  type MergeOption,
  type MergeQuestion,
  type MergeStates,
  SIDES,
} from './mergeChoices';

/** One record in each of the `MergeStates`. */
type Versions<Value> = Record<keyof MergeStates, Stamped<Value>>;

/** A part of a record that is chosen as a whole. */
interface Part<Value> {
  field: EditedField;
  itemId?: string;
  getValue(record: Value): unknown;
  listStamps(stamped: Stamped<Value>): Stamp[];
  /** Gives the record in `data` this part of `chosen`. */
  listChanges(data: ZoneData, chosen: Value): ZoneChange[];
}

/** The edited fields that both phones have changed, to different values, without seeing the other's edit. */
export function listFieldConflicts(states: MergeStates): MergeQuestion[] {
  const kinds = COLLECTION_NAMES.filter((name) => listEditedFields(name).length > 0);
  return [
    ...listRecordConflicts(states, 'zone', states.local.zone.record.id),
    ...kinds.flatMap((kind) =>
      [...states.local.records[kind].keys()].flatMap((id) => listRecordConflicts(states, kind, id)),
    ),
  ];
}

function listRecordConflicts(states: MergeStates, kind: RecordKind, id: string): MergeQuestion[] {
  const [local, file, merged] = [states.local, states.file, states.merged].map((state) =>
    findLiveRecord(state, kind, id),
  );
  if (!local || !file || !merged || isSameValue(local.stamps, file.stamps)) return [];
  const versions = { local, file, merged };

  return listParts(states, kind, versions).flatMap((part) => {
    const hasValueOf = (source: keyof MergeStates, other: keyof MergeStates): boolean =>
      isSameValue(part.getValue(versions[source].record), part.getValue(versions[other].record));
    const isConcurrent = SIDES.every((side) =>
      part
        .listStamps(versions[side])
        .some((stamp) => isUnseenEdit(states, side, stamp) && !isImpliedStamp(stamp)),
    );
    if (!isConcurrent || hasValueOf('local', 'file')) return [];

    const createOption = (
      source: MergeOption['source'],
      record: object,
      stamps: Stamp[],
    ): MergeOption => ({
      source,
      record,
      timeMs: getLatestTimeMs(stamps),
      listChanges: ({ data }) => part.listChanges(data, record),
    });
    const options = SIDES.map((side) =>
      createOption(side, versions[side].record, part.listStamps(versions[side])),
    );
    const mergedSource = SIDES.find((side) => hasValueOf(side, 'merged')) ?? 'both';
    if (mergedSource === 'both') options.push(createOption('both', merged.record, []));
    const { field, itemId } = part;
    const key = [kind, id, field, itemId].join('/');
    return {
      ...summarizeRecord(states.merged, kind, merged.record),
      key,
      field,
      itemId,
      options,
      defaultSource: mergedSource,
    };
  });
}

function findLiveRecord(
  state: StampedZone,
  kind: RecordKind,
  id: string,
): Stamped<{ id: string }> | undefined {
  if (kind === 'zone') return state.zone;
  return findVisibleRecord(state, { collection: kind, id }) && state.records[kind].get(id);
}

function listParts(
  states: MergeStates,
  kind: RecordKind,
  versions: Versions<object>,
): Part<object>[] {
  return listEditedFields(kind).flatMap(([field, ...otherFields]): Part<object>[] => {
    // Both phones' additions and removals apply.
    if (kind === 'timers' && field === 'groupIds') return [];
    if (field === 'groupIds') return listMoveParts(versions as Versions<DeviceRecord>, states);
    if (field === 'entries') return listEntryParts(versions as Versions<Scene>, states.merged);
    if (SIDES.every((side) => isRoomDefault(field, versions[side].record))) return [];
    return [createFieldPart(kind, field, otherFields)];
  });
}

/** Whether `updateRoomDefaults` has set the field, not a user. */
function isRoomDefault(field: string, record: Partial<Group & SwitchBinding>): boolean {
  return field === 'turnOnMode' ? record.turnOnRule === 'byRoomType' : record.isDefault === true;
}

function createFieldPart(
  kind: RecordKind,
  field: EditedField,
  otherFields: string[],
): Part<{ id: string }> {
  const allFields = [field, ...otherFields];
  // `isDefault` and `turnOnRule` say who chose a value, and so go with it without being compared.
  const comparedFields = allFields.filter((each) => each !== 'isDefault');
  return {
    field,
    getValue: (record) =>
      field === 'turnOnMode'
        ? getPreferredTurnOnMode(record as Group)
        : comparedFields.map((each) => getField(record, each)),
    listStamps: ({ stamps }) => allFields.map((each) => getFieldStamp(stamps, each)),
    listChanges: (_data, chosen) => {
      const fields = Object.fromEntries(allFields.map((each) => [each, getField(chosen, each)]));
      if (kind === 'zone') return [{ type: 'updateZone', fields }];
      return [{ type: 'update', collection: kind, id: chosen.id, fields }];
    },
  };
}

/** A device that one phone has put into a group, and that the other's later edit takes out of it. */
function listMoveParts(
  versions: Versions<DeviceRecord>,
  states: MergeStates,
): Part<DeviceRecord>[] {
  const listGroupIds = ({ groupIds }: DeviceRecord): string[] =>
    groupIds.filter((id) => findLiveRecord(states.merged, 'groups', id));
  const isAdditionDropped = SIDES.some((side) =>
    listGroupIds(versions[side].record).some(
      (id) =>
        !versions.merged.record.groupIds.includes(id) &&
        isUnseenEdit(states, side, getItemStamp(versions[side], 'groupIds', id)),
    ),
  );
  const part: Part<DeviceRecord> = {
    field: 'groupIds',
    getValue: listGroupIds,
    listStamps: (stamped) => listItemStamps(stamped, 'groupIds'),
    listChanges: (data, chosen) =>
      setDeviceGroups(data, getRecord(data, 'devices', chosen.id), listGroupIds(chosen)),
  };
  return isAdditionDropped ? [part] : [];
}

function listEntryParts({ local, file }: Versions<Scene>, merged: StampedZone): Part<Scene>[] {
  const groupIds = new Set(
    [...local.record.entries, ...file.record.entries].map(({ groupId }) => groupId),
  );
  return [...groupIds]
    .filter((id) => findLiveRecord(merged, 'groups', id))
    .map((itemId) => {
      const findEntry = ({ entries }: Scene): Scene['entries'][number] | undefined =>
        entries.find(({ groupId }) => groupId === itemId);
      return {
        field: 'entries',
        itemId,
        getValue: findEntry,
        listStamps: (stamped) => [getItemStamp(stamped, 'entries', itemId)],
        listChanges: (data, chosen) => {
          const scene = getRecord(data, 'scenes', chosen.id);
          const entries = new Map(scene.entries.map((entry) => [entry.groupId, entry]));
          const entry = findEntry(chosen);
          if (entry) entries.set(itemId, entry);
          else entries.delete(itemId);
          return [
            {
              type: 'update',
              collection: 'scenes',
              id: scene.id,
              fields: { entries: [...entries.values()] },
            },
          ];
        },
      };
    });
}
