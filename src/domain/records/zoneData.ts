import type { CollectionName } from './collections';
import type { Device, Zone, ZoneRecords } from './schemas';

/** What `ZoneData` holds: the records, with each device joined to its node. */
export type ZoneItems = Omit<ZoneRecords, 'devices'> & { devices: Device };

export type Collections = {
  readonly [Name in CollectionName]: ReadonlyMap<string, ZoneItems[Name]>;
};

/**
 * The desired state of a zone. Records are immutable and keyed by ID. No record requires a deleted one,
 * and no list item refers to one.
 */
export interface ZoneData extends Collections {
  readonly zone: Zone;
  /** Deleted devices keep their nodes' keys, so that they can be re-added when they answer again. */
  readonly removedDevices: ReadonlyMap<string, Device>;
}

/** Marks a record that any phone may create with the same ID and content: in a merge, every edit of it wins. */
export interface Predefined {
  /** Of a scene: the group ID of each of its template's entries; undefined for a group that this phone lacks. */
  entryIds?: (string | undefined)[];
}

type RecordChange<Name extends CollectionName> =
  /** Creates the record, or replaces it, or restores it if it was deleted. */
  | { type: 'put'; collection: Name; record: ZoneRecords[Name]; predefined?: Predefined }
  | { type: 'update'; collection: Name; id: string; fields: Partial<ZoneRecords[Name]> }
  | { type: 'delete'; collection: Name; id: string };

export const EDITABLE_ZONE_FIELDS = [
  'name',
  'defaultSceneId',
  'energyCode',
  'timeZone',
  'location',
  'workingHours',
  'nightlyReturnTime',
  'isNightlyReturnEnabled',
] as const;

type EditableZoneField = (typeof EDITABLE_ZONE_FIELDS)[number];

/** An edit is a pure function from `ZoneData` to a list of changes. */
export type ZoneChange = (
  | { [Name in CollectionName]: RecordChange<Name> }[CollectionName]
  | { type: 'updateZone'; fields: Partial<Pick<Zone, EditableZoneField>> }
) & {
  /** The change only follows from another, so in a merge any phone's own edit of the field wins. */
  isImplied?: boolean;
};

/** By collection: the fields whose update counts, or `all` for every put and update. */
export type ChangeFilter = { [Name in CollectionName]?: (keyof ZoneRecords[Name])[] | 'all' } & {
  zone?: EditableZoneField[];
};

export function includesChange(changes: readonly ZoneChange[], filter: ChangeFilter): boolean {
  return changes.some((change) => {
    if (change.type === 'updateZone') return filter.zone?.some((field) => field in change.fields);
    if (change.type !== 'put' && change.type !== 'update') return false;
    const fields = filter[change.collection] ?? [];
    if (fields === 'all') return true;
    return change.type === 'update' && fields.some((field) => field in change.fields);
  });
}
