// What the previews of a merge and of a template do with each field. `tsc` reports a field without a role.
import type { CollectionName } from '../records/collections';
import type { ZoneRecords } from '../records/schemas';
import { EDITABLE_ZONE_FIELDS } from '../records/zoneData';

export type RecordKind = CollectionName | 'zone';

type FieldRole<Field> =
  /** A preview shows its old and new value, and asks where two phones have changed it. */
  | 'edited'
  /** It is chosen together with that edited field, which stands for it in a preview. */
  | { partOf: Field }
  /** A preview says that it changes. */
  | 'listed'
  | 'hidden';

/** Of a group and of a profile. */
const SETTING_ROLES = {
  roomType: 'edited',
  mode: 'edited',
  turnOnMode: 'edited',
  turnOnRule: { partOf: 'turnOnMode' },
  turnOnLevel: 'edited',
  occupancyTimeoutS: 'edited',
  dimmedLevel: 'edited',
  dimmedDurationS: 'edited',
  vacancyLevel: 'edited',
  highEndTrim: 'edited',
  lowEndTrim: 'edited',
  fadeOnS: 'edited',
  fadeOffS: 'edited',
  powerUp: 'edited',
  luxTarget: 'edited',
  afterHours: 'edited',
  duskToDawn: 'edited',
} as const;

const FIELD_ROLES = {
  nodes: {
    id: 'hidden',
    macOrUuid: 'hidden',
    shortId: 'hidden',
    unicastAddress: 'hidden',
    elementCount: 'hidden',
    deviceKey: 'hidden',
    composition: 'hidden',
    firmware: 'listed',
    observedProfile: 'hidden',
    factoryRange: 'hidden',
    state: 'listed',
    isManaged: 'listed',
    isLowPowerDisabled: 'hidden',
    hasAddressConflict: 'hidden',
    replacement: 'hidden',
    isSuccessor: 'hidden',
    earlierPhoneCount: 'hidden',
    formerSources: 'hidden',
    needsRenewal: 'hidden',
  },
  devices: {
    id: 'hidden',
    nodeId: 'listed',
    outputIndex: 'hidden',
    elementIndexes: 'hidden',
    sensors: 'hidden',
    type: 'listed',
    name: 'edited',
    kinetic: 'hidden',
    groupIds: 'edited',
    detachedButtons: 'hidden',
    switchMode: 'edited',
    disableMotion: 'edited',
    createdAt: 'hidden',
  },
  groups: {
    id: 'hidden',
    name: 'edited',
    roomId: 'hidden',
    isDaylightZone: 'edited',
    profileId: 'edited',
    profileItemId: 'hidden',
    ...SETTING_ROLES,
    calibration: 'edited',
    linkedRoomIds: 'listed',
    hasLinkAddress: 'hidden',
    hasLinkVacancyDefault: 'hidden',
    linkSensorId: 'listed',
    expectedLightCount: 'edited',
    listedValues: 'listed',
    groupAddress: 'listed',
    controlAddress: 'hidden',
    sensorAddress: 'hidden',
    createdAt: 'hidden',
  },
  scenes: {
    id: 'hidden',
    sceneNumber: 'listed',
    name: 'edited',
    roomId: 'hidden',
    profileItemId: 'hidden',
    entries: 'edited',
    createdAt: 'hidden',
  },
  timers: {
    id: 'hidden',
    time: 'edited',
    sun: { partOf: 'time' },
    weekdays: 'edited',
    months: 'edited',
    action: 'edited',
    sceneId: { partOf: 'action' },
    groupIds: 'edited',
    enabled: 'edited',
  },
  bindings: {
    id: 'hidden',
    switchDeviceId: 'hidden',
    button: 'hidden',
    action: 'edited',
    targetType: { partOf: 'action' },
    targetId: { partOf: 'action' },
    isDefault: { partOf: 'action' },
    fixedRecall: 'hidden',
  },
  circadian: { id: 'hidden', enabled: 'edited', points: 'edited' },
  profiles: {
    id: 'hidden',
    name: 'edited',
    ...SETTING_ROLES,
    curve: 'edited',
    rows: 'edited',
    scenes: 'edited',
    keypads: 'edited',
    createdAt: 'hidden',
  },
  walkTests: {
    id: 'hidden',
    finishedAt: 'listed',
    sensors: 'hidden',
    didLightsTimeOut: 'hidden',
    lights: 'hidden',
    links: 'hidden',
    fingerprints: 'hidden',
  },
  tunings: {
    id: 'hidden',
    defaultTtl: 'listed',
    nonRelayAddresses: 'listed',
    unverifiedAddresses: 'hidden',
    unreachableAddresses: 'hidden',
  },
  groupTtls: null,
  surveys: null,
  installations: null,
} as const satisfies {
  /** Null for a collection that no preview lists. */
  [Name in CollectionName]:
    | {
        [Field in keyof ZoneRecords[Name]]-?: FieldRole<keyof ZoneRecords[Name]>;
      }
    | null;
};

type Roles = typeof FIELD_ROLES;

type FieldWithRole<Role> = {
  [Name in CollectionName]: Roles[Name] extends null
    ? never
    : keyof {
        [Field in keyof Roles[Name] as Roles[Name][Field] extends Role ? Field : never]: true;
      };
}[CollectionName];

export type EditedField = FieldWithRole<'edited'> | (typeof EDITABLE_ZONE_FIELDS)[number];
export type ShownField = EditedField | FieldWithRole<'listed'>;

function listRoles(kind: RecordKind): [string, FieldRole<string>][] {
  if (kind === 'zone') return EDITABLE_ZONE_FIELDS.map((field) => [field, 'edited']);
  return Object.entries(FIELD_ROLES[kind] ?? {});
}

/** Each edited field, followed by the fields that are part of it. */
export function listEditedFields(kind: RecordKind): [EditedField, ...string[]][] {
  const roles = listRoles(kind);
  const listParts = (field: string): string[] =>
    roles.flatMap(([part, role]) =>
      typeof role === 'object' && role.partOf === field ? part : [],
    );
  return roles
    .filter(([, role]) => role === 'edited')
    .map(([field]) => [field as EditedField, ...listParts(field)]);
}

/** The fields that stand for `fields` in a preview. */
export function listShownFields(kind: RecordKind, fields: string[]): ShownField[] {
  const shownFields = listRoles(kind).flatMap(([field, role]) => {
    if (role === 'hidden' || !fields.includes(field)) return [];
    return typeof role === 'object' ? role.partOf : field;
  });
  return [...new Set(shownFields)] as ShownField[];
}
