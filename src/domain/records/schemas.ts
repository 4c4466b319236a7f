import { z } from 'zod';

import { nameSchema } from '../names';
import type { DeviceRecord, NodeRecord } from './deviceSchemas';
import {
  buttonActionSchema,
  cctSchema,
  groupAddressSchema,
  hex16Schema,
  idSchema,
  keyIndexSchema,
  levelSchema,
  timeOfDaySchema,
  timestampSchema,
  uint16Schema,
  unicastAddressSchema,
} from './fieldSchemas';
import type { NodeSurvey, Tuning } from './networkSchemas';
import { editIdSchema } from './stamps';

export * from './deviceSchemas';
export * from './networkSchemas';
export { levelSchema, MAX_CCT_K, MIN_CCT_K, timestampSchema } from './fieldSchemas';

/**
 * The version of stored records and of zone files. Any new field raises it, so that an older app
 * refuses the data instead of dropping the field.
 */
export const DATA_FORMAT = 4;

export const MIN_OCCUPANCY_TIMEOUT_S = 30;
export const MAX_OCCUPANCY_TIMEOUT_S = 3600;
export const MIN_TRIM = 10;
export const MAX_BUTTON_COUNT = 8;
export const MAX_DEVICE_COUNT = 5000;
export const MIN_CIRCADIAN_POINT_COUNT = 2;
export const MAX_CIRCADIAN_POINT_COUNT = 12;

/** A stamp has ten digits for the revision. */
const MAX_REVISION = 9_999_999_999;

export const energyCodeSchema = z.enum(['iecc2021', 'ashrae901', 'title24']);

/** Bit 0 is Monday. */
const weekdaysSchema = z.int().min(1).max(0x7f);

/** A shift starts on each of `weekdays`. It ends on the next day unless `end` is later than `start`. */
const workingHoursSchema = z.object({
  weekdays: weekdaysSchema,
  start: timeOfDaySchema,
  end: timeOfDaySchema,
});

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
  /** The last edit of each installation that this copy of the zone has seen. */
  latestEdits: z.array(editIdSchema).default([]),
  defaultSceneId: idSchema.nullable(),
  energyCode: energyCodeSchema,
  /** The IANA time zone of every timer and curve. `ZoneClock` finds one for a zone that lacks it. */
  timeZone: z
    .string()
    .regex(/^[\w/+-]{1,64}$/)
    .optional(),
  /** Read it through `getWorkingHours`. */
  workingHours: workingHoursSchema.optional(),
  /** Read both through `getNightlyReturn`. */
  nightlyReturnTime: timeOfDaySchema.optional(),
  isNightlyReturnEnabled: z.boolean().optional(),
});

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

/** A hash of what a result depends on. */
const fingerprintSchema = z.string().max(64);

const calibrationSchema = z.object({
  /** The illuminance at the sensor that the group holds at level 100. */
  targetLux: z.number().positive().max(167_772),
  daylightLux: z.number().min(0),
  sensorDeviceId: idSchema,
  readings: z.array(z.object({ level: levelSchema, lux: z.number().min(0) })),
  measuredAt: timestampSchema,
  /** Absent for a calibration of formats 1 to 3. */
  fingerprint: fingerprintSchema.optional(),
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
  /** How `turnOnMode` follows the group's buttons. Absent for a mode that the user has chosen. */
  turnOnRule: z.enum(['byRoomType', 'manualOncePossible']).optional(),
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
  weekdays: weekdaysSchema,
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
  action: buttonActionSchema,
  /** For a `recall` whose number the firmware fixes: that number, and the address to publish it to. */
  fixedRecall: z
    .object({ sceneNumber: uint16Schema.min(1), address: groupAddressSchema })
    .optional(),
  /** Set while the binding is the one that the switch got on joining a group. */
  isDefault: z.literal(true).optional(),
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

const lightOutcomeSchema = z.enum([
  'passed',
  'noAnswer',
  'uncontrolled',
  'settingsDiffer',
  'didNotComeOn',
  'didNotTimeOut',
]);

/** The latest walk test of a group. Read it through `getWalkTestVerdict`. */
export const walkTestSchema = z.object({
  /** The ID of the group. */
  id: idSchema,
  finishedAt: timestampSchema,
  sensors: z.array(z.object({ deviceId: idSchema, detectionCount: z.int().min(0) })),
  /** Formats 1 to 3 have it in place of `lights` and `fingerprints`. */
  didLightsTimeOut: z.boolean().optional(),
  lights: z.array(z.object({ deviceId: idSchema, outcome: lightOutcomeSchema })).optional(),
  fingerprints: z
    .object({ devices: fingerprintSchema, settings: fingerprintSchema, buttons: fingerprintSchema })
    .optional(),
});

const blockSchema = z.object({ first: uint16Schema, last: uint16Schema });

/** The addresses and scene numbers that one installation of the app has claimed in a zone. */
export const installationSchema = z.object({
  id: idSchema,
  /** Every source address that the installation has used; the last is the current one. */
  sourceAddresses: z.array(unicastAddressSchema),
  /** The claim with which the installation has taken over another one's source address. */
  inheritedSource: z.object({ address: unicastAddressSchema, sequence: z.int().min(1) }).optional(),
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
  surveys: NodeSurvey;
  tunings: Tuning;
  installations: Installation;
}

export type Block = z.infer<typeof blockSchema>;
export type EnergyCode = z.infer<typeof energyCodeSchema>;
export type Zone = z.infer<typeof zoneSchema>;
export type WorkingHours = z.infer<typeof workingHoursSchema>;
export type RoomType = z.infer<typeof roomTypeSchema>;
export type SensorSettings = z.infer<typeof sensorSettingsSchema>;
export type Calibration = z.infer<typeof calibrationSchema>;
export type Group = z.infer<typeof groupSchema>;
export type Scene = z.infer<typeof sceneSchema>;
export type Timer = z.infer<typeof timerSchema>;
export type SwitchBinding = z.infer<typeof switchBindingSchema>;
export type CircadianProfile = z.infer<typeof circadianProfileSchema>;
export type LightOutcome = z.infer<typeof lightOutcomeSchema>;
export type WalkTest = z.infer<typeof walkTestSchema>;
export type Installation = z.infer<typeof installationSchema>;
