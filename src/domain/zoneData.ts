import type {
  CircadianProfile,
  Device,
  Group,
  Installation,
  Scene,
  SwitchBinding,
  Timer,
  WalkTest,
  Zone,
} from './schemas';

/** The record type of each collection of a zone. */
export interface ZoneRecords {
  devices: Device;
  groups: Group;
  scenes: Scene;
  timers: Timer;
  bindings: SwitchBinding;
  circadian: CircadianProfile;
  walkTests: WalkTest;
  installations: Installation;
}

export type CollectionName = keyof ZoneRecords;

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'devices',
  'groups',
  'scenes',
  'timers',
  'bindings',
  'circadian',
  'walkTests',
  'installations',
];

export type AnyRecord = ZoneRecords[CollectionName];

export function mapCollections<Value>(
  createValue: (collection: CollectionName) => Value,
): Record<CollectionName, Value> {
  const values = {} as Record<CollectionName, Value>;
  for (const collection of COLLECTION_NAMES) values[collection] = createValue(collection);
  return values;
}

export type Collections = {
  readonly [Name in CollectionName]: ReadonlyMap<string, ZoneRecords[Name]>;
};

/**
 * The desired state of a zone. Records are immutable and keyed by ID. After a merge, a reference
 * may name a record that another phone deleted.
 */
export interface ZoneData extends Collections {
  readonly zone: Zone;
  /** Deleted devices keep their keys, so that they can be re-added when they answer again. */
  readonly removedDevices: ReadonlyMap<string, Device>;
}

type RecordChange<Name extends CollectionName> =
  /** Creates the record, or replaces it, or restores it if it was deleted. */
  | { type: 'put'; collection: Name; record: ZoneRecords[Name] }
  | { type: 'update'; collection: Name; id: string; fields: Partial<ZoneRecords[Name]> }
  | { type: 'delete'; collection: Name; id: string };

/** An edit is a pure function from `ZoneData` to a list of changes. */
export type ZoneChange =
  | { [Name in CollectionName]: RecordChange<Name> }[CollectionName]
  | { type: 'updateZone'; fields: Partial<Pick<Zone, 'name' | 'defaultSceneId' | 'energyCode'>> };
