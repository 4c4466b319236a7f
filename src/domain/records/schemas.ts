import { z } from 'zod';

import { nameSchema } from '../names';
import type { DeviceRecord, NodeRecord } from './deviceSchemas';
import {
  buttonActionSchema,
  fingerprintSchema,
  groupAddressSchema,
  hex16Schema,
  idSchema,
  keyIndexSchema,
  timeOfDaySchema,
  timestampSchema,
  uint16Schema,
  unicastAddressSchema,
  weekdaysSchema,
} from './fieldSchemas';
import type { Group } from './groupSchemas';
import type { GroupTtls, NodeSurvey, Tuning } from './networkSchemas';
import type { RoomProfile } from './profileSchemas';
import type { CircadianProfile, Scene, Timer } from './programSchemas';
import { editIdSchema } from './stamps';

export * from './deviceSchemas';
export * from './groupSchemas';
export * from './networkSchemas';
export * from './profileSchemas';
export * from './programSchemas';
export { levelSchema, MAX_CCT_K, MIN_CCT_K, timestampSchema } from './fieldSchemas';

/**
 * The version of stored records and of zone files. Any new field raises it, so that an older app
 * refuses the data instead of dropping the field.
 */
export const DATA_FORMAT = 5;

export const MAX_BUTTON_COUNT = 8;
export const MAX_DEVICE_COUNT = 5000;

/** A stamp has ten digits for the revision. */
const MAX_REVISION = 9_999_999_999;

export const energyCodeSchema = z.enum(['iecc2021', 'ashrae901', 'title24']);

/** A shift starts on each of `weekdays`. It ends on the next day unless `end` is later than `start`. */
const workingHoursSchema = z.object({
  weekdays: weekdaysSchema,
  start: timeOfDaySchema,
  end: timeOfDaySchema,
});

/** In degrees north and east. */
const locationSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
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
  /** For sunrise and sunset. */
  location: locationSchema.optional(),
  /** Read it through `getWorkingHours`. */
  workingHours: workingHoursSchema.optional(),
  /** Read both through `getNightlyReturn`. */
  nightlyReturnTime: timeOfDaySchema.optional(),
  isNightlyReturnEnabled: z.boolean().optional(),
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

const lightOutcomeSchema = z.enum([
  'passed',
  'noAnswer',
  'uncontrolled',
  'settingsDiffer',
  'didNotComeOn',
  'didNotTimeOut',
]);

const linkOutcomeSchema = z.enum(['passed', 'noSensor', 'noLight', 'noMotion', 'didNotHold']);

/** The latest walk test of a group. Read it through `getWalkTestVerdict`. */
export const walkTestSchema = z.object({
  /** The ID of the group. */
  id: idSchema,
  finishedAt: timestampSchema,
  sensors: z.array(z.object({ deviceId: idSchema, detectionCount: z.int().min(0) })),
  /** Formats 1 to 3 have it in place of `lights` and `fingerprints`. */
  didLightsTimeOut: z.boolean().optional(),
  lights: z.array(z.object({ deviceId: idSchema, outcome: lightOutcomeSchema })).optional(),
  /** Absent for a group without linked rooms. */
  links: z.array(z.object({ roomId: idSchema, outcome: linkOutcomeSchema })).optional(),
  fingerprints: z
    .object({
      devices: fingerprintSchema,
      settings: fingerprintSchema,
      buttons: fingerprintSchema,
      links: fingerprintSchema.optional(),
    })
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
  profiles: RoomProfile;
  walkTests: WalkTest;
  surveys: NodeSurvey;
  tunings: Tuning;
  groupTtls: GroupTtls;
  installations: Installation;
}

export type Block = z.infer<typeof blockSchema>;
export type EnergyCode = z.infer<typeof energyCodeSchema>;
export type Zone = z.infer<typeof zoneSchema>;
export type Location = z.infer<typeof locationSchema>;
export type WorkingHours = z.infer<typeof workingHoursSchema>;
export type SwitchBinding = z.infer<typeof switchBindingSchema>;
export type LinkOutcome = z.infer<typeof linkOutcomeSchema>;
export type LightOutcome = z.infer<typeof lightOutcomeSchema>;
export type WalkTest = z.infer<typeof walkTestSchema>;
export type Installation = z.infer<typeof installationSchema>;
