import { z } from 'zod';

import {
  circadianProfileSchema,
  deviceSchema,
  groupSchema,
  groupTtlsSchema,
  installationSchema,
  type LightnessRange,
  nodeSchema,
  nodeSurveySchema,
  roomProfileSchema,
  sceneSchema,
  type SwitchBinding,
  switchBindingSchema,
  type Timer,
  timerSchema,
  tuningSchema,
  walkTestSchema,
  type ZoneRecords,
} from './schemas';

export type CollectionName = keyof ZoneRecords;
export type AnyRecord = ZoneRecords[CollectionName];

export interface Reference {
  collection: CollectionName;
  id: string;
}

/** A list that merges item by item. */
export interface ListField<Item = unknown, Owner = object> {
  /** The collection whose records the items refer to, if they do. */
  collection?: CollectionName;
  getId(item: Item): string;
  /** Whether a new first item is a move, which in a merge replaces the items that were added earlier. */
  canMove?(record: Owner, hasRemovedItem: boolean): boolean;
}

/** All that generic code knows about a record type. */
interface Collection<Item, Field = keyof Item> {
  schema: z.ZodType<Item>;
  /** The `DATA_FORMAT` that added the collection, if not 1. Earlier files lack its list. */
  firstFormat?: number;
  /** The user's word for one record. */
  label: string;
  /** The record's name, or the record that lends it its name. Without it, no preview lists the record. */
  getName?(record: Item): string | Reference;
  /** The records that this one cannot exist without: deleting one of them deletes it. */
  listRequiredRecords?(record: Item): Reference[];
  /** Whether the record has no use without the list items that it has lost, and so goes with them. */
  isEmpty?(record: Item): boolean;
  /** Deleting a referenced record removes its item. */
  listFields?: {
    [Name in keyof Item]?: NonNullable<Item[Name]> extends (infer Each)[]
      ? ListField<Each, Item>
      : never;
  };
  /** Whether a deleted record can be restored from a file that holds it. */
  isRestorable?: boolean;
  /** Fields that are valid only together, so that a merge takes all of them from one phone. */
  coupledFields?: Field[];
  /** Fields whose two values merge by a rule, whichever is later. It must be commutative and associative. */
  fieldMergers?: { [Name in keyof Item]?: (first: Item[Name], second: Item[Name]) => Item[Name] };
  /** No edit changes them, so a file that differs in one has been tampered with. */
  immutableFields?: Field[];
  /** Whose plans a change affects. `related` is the devices that are the record, or refer to it. */
  affectedPlans: 'none' | 'related' | 'all';
}

const TARGET_COLLECTIONS = { group: 'groups', fixture: 'devices', scene: 'scenes' } as const;

export function getTarget({
  targetType,
  targetId,
}: Pick<SwitchBinding, 'targetType' | 'targetId'>): {
  collection: 'groups' | 'devices' | 'scenes';
  id: string;
} {
  return { collection: TARGET_COLLECTIONS[targetType], id: targetId };
}

/** The timer's scene, or its groups. */
export function listTimerTargets({
  action,
  sceneId,
  groupIds,
}: Pick<Timer, 'action' | 'sceneId' | 'groupIds'>): {
  collection: 'groups' | 'scenes';
  id: string;
}[] {
  if (action !== 'recall') return groupIds.map((id) => ({ collection: 'groups', id }));
  return sceneId === undefined ? [] : [{ collection: 'scenes', id: sceneId }];
}

/** A phone that reads the range after another has trimmed it gets the narrower one. */
function chooseWiderRange(
  first?: LightnessRange,
  second?: LightnessRange,
): LightnessRange | undefined {
  if (!first || !second) return first ?? second;
  return {
    minLightness: Math.min(first.minLightness, second.minLightness),
    maxLightness: Math.max(first.maxLightness, second.maxLightness),
  };
}

function uniteAddresses(first?: number[], second?: number[]): number[] | undefined {
  if (!first || !second) return first ?? second;
  return [...new Set([...first, ...second])].sort((a, b) => a - b);
}

const ITEMS_BY_ID: ListField<{ id: string }> = { getId: ({ id }) => id };

/** `z.compile` makes a schema several times faster, which pays for the largest collections. */
const COLLECTIONS: { [Name in CollectionName]: Collection<ZoneRecords[Name]> } = {
  nodes: {
    schema: z.compile(nodeSchema),
    firstFormat: 2,
    label: 'Device',
    getName: ({ id }) => ({ collection: 'devices', id }),
    fieldMergers: { factoryRange: chooseWiderRange, formerSources: uniteAddresses },
    immutableFields: ['deviceKey'],
    affectedPlans: 'related',
  },
  devices: {
    schema: z.compile(deviceSchema),
    label: 'Device',
    getName: ({ name }) => name,
    listRequiredRecords: ({ nodeId }) => [{ collection: 'nodes', id: nodeId }],
    listFields: {
      groupIds: {
        collection: 'groups',
        getId: (groupId) => groupId,
        // A light can be in several groups, so one that has never left a group only joins another.
        canMove: ({ type }, hasRemovedItem) => type !== 'fixture' || hasRemovedItem,
      },
    },
    coupledFields: ['nodeId', 'kinetic', 'type', 'elementIndexes'],
    affectedPlans: 'related',
  },
  groups: {
    schema: z.compile(groupSchema),
    label: 'Group',
    getName: ({ name }) => name,
    listFields: { linkedRoomIds: { collection: 'groups', getId: (roomId) => roomId } },
    listRequiredRecords: ({ roomId }) => (roomId ? [{ collection: 'groups', id: roomId }] : []),
    isRestorable: true,
    coupledFields: ['groupAddress', 'controlAddress', 'sensorAddress'],
    affectedPlans: 'related',
  },
  scenes: {
    schema: sceneSchema,
    label: 'Scene',
    getName: ({ name }) => name,
    listRequiredRecords: ({ roomId }) => (roomId ? [{ collection: 'groups', id: roomId }] : []),
    listFields: { entries: { collection: 'groups', getId: ({ groupId }) => groupId } },
    isRestorable: true,
    affectedPlans: 'all',
  },
  timers: {
    schema: timerSchema,
    label: 'Timer',
    getName: ({ time }) => time,
    isEmpty: (timer) => listTimerTargets(timer).length === 0,
    // A timer with several groups outlasts each of them.
    listRequiredRecords: (timer) => {
      const targets = listTimerTargets(timer);
      return targets.length === 1 ? targets : [];
    },
    listFields: { groupIds: { collection: 'groups', getId: (groupId) => groupId } },
    isRestorable: true,
    coupledFields: ['action', 'sceneId'],
    affectedPlans: 'all',
  },
  bindings: {
    schema: switchBindingSchema,
    label: 'Switch button',
    getName: ({ switchDeviceId }) => ({ collection: 'devices', id: switchDeviceId }),
    listRequiredRecords: (binding) => [
      { collection: 'devices', id: binding.switchDeviceId },
      getTarget(binding),
    ],
    isRestorable: true,
    coupledFields: ['targetType', 'targetId', 'action'],
    affectedPlans: 'all',
  },
  circadian: {
    schema: circadianProfileSchema,
    label: 'Circadian rhythm',
    getName: ({ id }) => ({ collection: 'groups', id }),
    listRequiredRecords: ({ id }) => [{ collection: 'groups', id }],
    isRestorable: true,
    affectedPlans: 'all',
  },
  profiles: {
    schema: roomProfileSchema,
    firstFormat: 5,
    label: 'Profile',
    getName: ({ name }) => name,
    listFields: { rows: ITEMS_BY_ID, scenes: ITEMS_BY_ID, keypads: ITEMS_BY_ID },
    isRestorable: true,
    coupledFields: ['turnOnMode', 'turnOnRule'],
    affectedPlans: 'none',
  },
  walkTests: {
    schema: walkTestSchema,
    label: 'Walk test',
    getName: ({ id }) => ({ collection: 'groups', id }),
    listRequiredRecords: ({ id }) => [{ collection: 'groups', id }],
    coupledFields: ['finishedAt', 'sensors', 'didLightsTimeOut', 'lights', 'links', 'fingerprints'],
    affectedPlans: 'none',
  },
  surveys: {
    schema: z.compile(nodeSurveySchema),
    firstFormat: 4,
    label: 'Link measurement',
    fieldMergers: { isRelay: (first, second) => first || second },
    affectedPlans: 'none',
  },
  tunings: {
    schema: tuningSchema,
    firstFormat: 4,
    label: 'Network tuning',
    getName: () => 'Relays and hops',
    coupledFields: [
      'defaultTtl',
      'nonRelayAddresses',
      'unverifiedAddresses',
      'unreachableAddresses',
    ],
    affectedPlans: 'all',
  },
  groupTtls: {
    schema: groupTtlsSchema,
    firstFormat: 5,
    label: 'Hops of a group',
    coupledFields: ['listenerAddresses', 'ttls', 'batteryTtls'],
    affectedPlans: 'related',
  },
  installations: { schema: installationSchema, label: 'Phone', affectedPlans: 'none' },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export type AnyCollection = Omit<Collection<AnyRecord, string>, 'listFields' | 'fieldMergers'> & {
  fieldMergers?: Record<string, (first: unknown, second: unknown) => unknown>;
  listFields?: Record<string, ListField>;
};

/** The caller must pass it records of the collection `name` only. */
export function getCollection(name: CollectionName): AnyCollection {
  return COLLECTIONS[name] as AnyCollection;
}

export function mapCollections<Value>(
  createValue: (collection: CollectionName) => Value,
): Record<CollectionName, Value> {
  const values = {} as Record<CollectionName, Value>;
  for (const collection of COLLECTION_NAMES) values[collection] = createValue(collection);
  return values;
}
