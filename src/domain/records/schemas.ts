import { z } from 'zod';

import { nameSchema } from '../names';

/**
 * The version of stored records and of zone files. Any new field raises it, so that an older app
 * refuses the data instead of dropping the field.
 */
export const DATA_FORMAT = 3;

export const MIN_CCT_K = 2700;
export const MAX_CCT_K = 6500;
export const MIN_OCCUPANCY_TIMEOUT_S = 30;
export const MAX_OCCUPANCY_TIMEOUT_S = 3600;
export const MIN_TRIM = 10;
export const MAX_BUTTON_COUNT = 8;
export const MAX_DEVICE_COUNT = 5000;
export const MIN_CIRCADIAN_POINT_COUNT = 2;
export const MAX_CIRCADIAN_POINT_COUNT = 12;

/** A stamp has ten digits for the revision. */
const MAX_REVISION = 9_999_999_999;

const idSchema = z.string().min(1).max(80);
/** 16 bytes as lower-case hex. */
const hex16Schema = z.string().regex(/^[0-9a-f]{32}$/);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));
const uint16Schema = z.int().min(0).max(0xffff);
const keyIndexSchema = z.int().min(0).max(0xfff);
const unicastAddressSchema = z.int().min(1).max(0x7fff);
const elementIndexSchema = z.int().min(0).max(254);
const groupAddressSchema = z.int().min(0xc000).max(0xfeff);
/** Percent of Light Lightness Actual, which is perceptual: light output is its square. */
export const levelSchema = z.int().min(0).max(100);
const cctSchema = z.int().min(MIN_CCT_K).max(MAX_CCT_K);
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const energyCodeSchema = z.enum(['iecc2021', 'ashrae901', 'title24']);

export const zoneSchema = z.object({
  /** Part of every storage key of the zone. */
  id: idSchema.regex(/^[\w-]+$/),
  name: nameSchema,
  meshNetworkKey: hex16Schema,
  netKeyIndex: keyIndexSchema,
  appKey: hex16Schema,
  appKeyIndex: keyIndexSchema,
  ivIndex: z.int().min(0).max(0xffffffff),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  revision: z.int().min(0).max(MAX_REVISION),
  defaultSceneId: idSchema.nullable(),
  energyCode: energyCodeSchema,
  /** The IANA time zone of every timer and curve. `ZoneClock` finds one for a zone that lacks it. */
  timeZone: z
    .string()
    .regex(/^[\w/+-]{1,64}$/)
    .optional(),
});

export const deviceTypeSchema = z.enum([
  'fixture',
  'ceilingSensor',
  'batteryCeilingSensor',
  'wallSwitch',
  'pirWallSwitch',
  'kineticSwitch',
  'bridge',
  'unsupported',
]);

const compositionSchema = z.object({
  companyId: uint16Schema,
  productId: uint16Schema,
  versionId: uint16Schema,
  replayListSize: uint16Schema,
  features: z.object({
    relay: z.boolean(),
    proxy: z.boolean(),
    friend: z.boolean(),
    lowPower: z.boolean(),
  }),
  elements: z
    .array(
      z.object({
        sigModelIds: z.array(uint16Schema),
        vendorModelIds: z.array(z.int().min(0).max(0xffffffff)),
      }),
    )
    .min(1)
    .max(255),
  profiles: z
    .array(z.object({ profileId: uint16Schema, elementIndexes: z.array(z.int().min(0).max(255)) }))
    .optional(),
});

/** Where one firmware differs from another. */
const firmwareProfileSchema = z.object({
  /** A direct command or a recall stops the controller's timeout, while LC Mode stays 1. */
  stopsTimeoutOnCommand: z.boolean(),
  /** Motion switches the light on although Occupancy Mode is 0. */
  ignoresOccupancyMode: z.boolean(),
  /** The controller never leaves a fade state that changes no level, and motion does not restart Run. */
  stallsWithoutLevelChange: z.boolean(),
  /** A report of 0% motion from any sensor is an off command. */
  switchesOffAtZeroMotion: z.boolean(),
  /** The node drops a status that it publishes to its own unicast address. */
  dropsOwnStatus: z.boolean(),
  /** The controller follows lux reports. Some firmware only stores the regulator's properties. */
  hasRegulator: z.boolean(),
  /** The Light CTL Server drops CTL Set, so level and colour temperature need a message each. */
  ignoresCtlSet: z.boolean(),
  /** A light's CTL, Lightness, OnOff and Level Servers have one subscription list. */
  sharesSubscriptions: z.boolean(),
  /** Time Zone Set changes the offset at once, so the node cannot follow daylight saving by itself. */
  appliesZoneChangeAtOnce: z.boolean(),
  /** Every scheduler entry acts on the node's first output, whichever element holds it. */
  schedulesFirstOutputOnly: z.boolean(),
  /** Addresses per subscription list; null when unknown. */
  subscriptionCapacity: z.int().min(0).nullable(),
});

const lightnessRangeSchema = z.object({
  minLightness: uint16Schema.min(1),
  maxLightness: uint16Schema.min(1),
});

/** What is provisioned. Each provisioning creates a new `id`, so no merge can overwrite a device key. */
export const nodeSchema = z.object({
  id: idSchema,
  /** The device UUID. */
  macOrUuid: hex16Schema,
  /** Absent for a node of format 1 or 2. Read it through `getShortId`. */
  shortId: z
    .string()
    .regex(/^[0-9A-F]{4}$/)
    .optional(),
  unicastAddress: unicastAddressSchema,
  elementCount: z.int().min(1).max(255),
  deviceKey: hex16Schema,
  /** Null until it has been read. */
  composition: compositionSchema.nullable(),
  firmware: z.string().max(64),
  /** What the node has been seen to do. Read it through `getFirmwareProfile`. */
  observedProfile: firmwareProfileSchema.partial().optional(),
  /** The Light Lightness Range before any trim. Absent until it has been read. */
  factoryRange: lightnessRangeSchema.optional(),
  state: z.enum(['discovered', 'provisioning', 'verifying', 'active', 'failed', 'removing']),
  /** False for a node from another app's database: no setting is sent until the user takes it over. */
  isManaged: z.boolean(),
  /** Set by a merge when an older node has the same address. This one must be added again. */
  hasAddressConflict: z.boolean().optional(),
});

/** Derived, so that two phones that find a node's second output create one record. */
export function getDeviceId(nodeId: string, outputIndex: number): string {
  return outputIndex === 0 ? nodeId : `${nodeId}:${outputIndex}`;
}

/** Derived, so that two phones that scan one switch create one record. */
export function getKineticSwitchId(switchAddress: string): string {
  return `enocean-${switchAddress}`;
}

/** The `outputIndex` of a kinetic switch, which is no part of its node. */
export const NO_OUTPUT_INDEX = -1;

/** What the user names and puts in a group: a node, one output of a node, or a kinetic switch. */
const deviceFieldsSchema = z.object({
  id: idSchema,
  nodeId: idSchema,
  /** 0 for the primary device, which also holds the settings of the node as a whole. */
  outputIndex: elementIndexSchema.or(z.literal(NO_OUTPUT_INDEX)),
  /** The elements of the node that belong to this device. */
  elementIndexes: z.array(elementIndexSchema),
  /** What each Sensor Server measures, from its descriptors. */
  sensors: z.array(z.object({ elementIndex: z.int().min(0), kind: z.enum(['motion', 'lux']) })),
  /** Chooses the icon and the word. A guess from the advertised name until the composition is read. */
  type: deviceTypeSchema,
  name: nameSchema,
  /** Of an EnOcean switch, whose presses the node's proxy model number `proxyIndex` publishes. */
  kinetic: z
    .object({
      address: z.string().regex(/^[0-9a-f]{12}$/),
      key: hex16Schema,
      proxyIndex: elementIndexSchema,
    })
    .optional(),
  /** The first group sets the device's sensor behaviour. */
  groupIds: z.array(idSchema),
  switchMode: z.boolean(),
  disableMotion: z.boolean(),
  createdAt: timestampSchema,
});

export const deviceSchema = deviceFieldsSchema.refine(
  ({ id, nodeId, outputIndex, kinetic }) =>
    outputIndex === NO_OUTPUT_INDEX
      ? kinetic !== undefined && id === getKineticSwitchId(kinetic.address)
      : kinetic === undefined && id === getDeviceId(nodeId, outputIndex),
  { path: ['id'], error: 'must follow from nodeId and outputIndex, or from kinetic.address' },
);

export const roomTypeSchema = z.enum([
  'privateOffice',
  'openOffice',
  'conferenceRoom',
  'classroom',
  'corridor',
  'stairwell',
  'restroom',
  'storage',
  'warehouseAisle',
  'other',
]);

export const sensorSettingsSchema = z.object({
  mode: z.enum(['unified', 'independent']),
  turnOnMode: z.enum(['automatic', 'manual']),
  turnOnLevel: levelSchema.min(1),
  occupancyTimeoutS: z.int().min(MIN_OCCUPANCY_TIMEOUT_S).max(MAX_OCCUPANCY_TIMEOUT_S),
  dimmedLevel: levelSchema,
  /** 0 leaves out the dimmed stage. */
  dimmedDurationS: z.int().min(0).max(MAX_OCCUPANCY_TIMEOUT_S),
  vacancyLevel: levelSchema,
  highEndTrim: levelSchema.min(MIN_TRIM),
});

const calibrationSchema = z.object({
  /** The illuminance at the sensor that the group holds at level 100. */
  targetLux: z.number().positive().max(167_772),
  daylightLux: z.number().min(0),
  sensorDeviceId: idSchema,
  readings: z.array(z.object({ level: levelSchema, lux: z.number().min(0) })),
  measuredAt: timestampSchema,
});

export const groupSchema = sensorSettingsSchema.extend({
  id: idSchema,
  name: nameSchema,
  /** Level and colour temperature commands, and scene recalls. */
  groupAddress: groupAddressSchema,
  /** On and off commands to the Light LC controllers, which keep automatic control. */
  controlAddress: groupAddressSchema,
  /** Sensor reports. */
  sensorAddress: groupAddressSchema,
  roomType: roomTypeSchema.nullable(),
  calibration: calibrationSchema.nullable(),
  createdAt: timestampSchema,
});

export const sceneSchema = z.object({
  id: idSchema,
  sceneNumber: z.int().min(1).max(255),
  name: nameSchema,
  entries: z.array(z.object({ groupId: idSchema, level: levelSchema, cctK: cctSchema })),
  createdAt: timestampSchema,
});

export const timerSchema = z.object({
  id: idSchema,
  time: timeOfDaySchema,
  /** Bit 0 is Monday. */
  weekdays: z.int().min(1).max(0x7f),
  targetType: z.enum(['group', 'scene']),
  targetId: idSchema,
  action: z.enum(['on', 'off', 'recall']),
  enabled: z.boolean(),
});

export const switchBindingSchema = z.object({
  /** From `getBindingId`, so that two phones that bind one button edit one record. */
  id: idSchema,
  switchDeviceId: idSchema,
  button: z.int().min(1).max(MAX_BUTTON_COUNT),
  targetType: z.enum(['group', 'fixture', 'scene']),
  targetId: idSchema,
  /** `switchAndDim` publishes both the OnOff Client and the Level Client of the button. */
  action: z.enum(['toggle', 'on', 'off', 'dimUp', 'dimDown', 'switchAndDim', 'recall']),
  /** For a `recall` whose number the firmware fixes: that number, and the address to publish it to. */
  fixedRecall: z
    .object({ sceneNumber: uint16Schema.min(1), address: groupAddressSchema })
    .optional(),
});

export const circadianProfileSchema = z.object({
  /** The ID of the group. */
  id: idSchema,
  enabled: z.boolean(),
  points: z
    .array(z.object({ time: timeOfDaySchema, level: levelSchema, cctK: cctSchema }))
    .min(MIN_CIRCADIAN_POINT_COUNT)
    .max(MAX_CIRCADIAN_POINT_COUNT),
});

/** The latest walk test of a group. */
export const walkTestSchema = z.object({
  /** The ID of the group. */
  id: idSchema,
  finishedAt: timestampSchema,
  sensors: z.array(z.object({ deviceId: idSchema, detectionCount: z.int().min(0) })),
  didLightsTimeOut: z.boolean(),
});

const blockSchema = z.object({ first: uint16Schema, last: uint16Schema });

/** The addresses and scene numbers that one installation of the app has claimed in a zone. */
export const installationSchema = z.object({
  id: idSchema,
  /** Every source address that the installation has used; the last is the current one. */
  sourceAddresses: z.array(unicastAddressSchema),
  unicastBlocks: z.array(blockSchema),
  /** The next free address of the last unicast block. */
  nextAddress: z.int().min(1).max(0x8000),
  groupBlocks: z.array(blockSchema),
  /** The next free address of the last group block. */
  nextGroupAddress: z.int().min(0xc000).max(0xff00),
  sceneBlocks: z.array(blockSchema),
});

/** The record type of each collection of a zone. */
export interface ZoneRecords {
  nodes: NodeRecord;
  devices: DeviceRecord;
  groups: Group;
  scenes: Scene;
  timers: Timer;
  bindings: SwitchBinding;
  circadian: CircadianProfile;
  walkTests: WalkTest;
  installations: Installation;
}

export type Block = z.infer<typeof blockSchema>;
export type EnergyCode = z.infer<typeof energyCodeSchema>;
export type Zone = z.infer<typeof zoneSchema>;
export type DeviceType = z.infer<typeof deviceTypeSchema>;
export type NodeRecord = z.infer<typeof nodeSchema>;
export type DeviceRecord = z.infer<typeof deviceSchema>;
export type Device = DeviceRecord & { node: NodeRecord };
export type KineticSwitch = Device & Required<Pick<DeviceRecord, 'kinetic'>>;
export type RoomType = z.infer<typeof roomTypeSchema>;
export type SensorSettings = z.infer<typeof sensorSettingsSchema>;
export type Calibration = z.infer<typeof calibrationSchema>;
export type Group = z.infer<typeof groupSchema>;
export type Scene = z.infer<typeof sceneSchema>;
export type Timer = z.infer<typeof timerSchema>;
export type SwitchBinding = z.infer<typeof switchBindingSchema>;
export type CircadianProfile = z.infer<typeof circadianProfileSchema>;
export type WalkTest = z.infer<typeof walkTestSchema>;
export type Installation = z.infer<typeof installationSchema>;
export type LightnessRange = z.infer<typeof lightnessRangeSchema>;
export type FirmwareProfile = z.infer<typeof firmwareProfileSchema>;
