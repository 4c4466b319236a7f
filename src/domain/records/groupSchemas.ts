// The records of groups. Import them from `./schemas`.
import { z } from 'zod';

import { nameSchema } from '../names';
import {
  fingerprintSchema,
  groupAddressSchema,
  idSchema,
  levelSchema,
  timestampSchema,
} from './fieldSchemas';

export const MIN_OCCUPANCY_TIMEOUT_S = 30;
export const MAX_OCCUPANCY_TIMEOUT_S = 3600;
export const MIN_TRIM = 10;
/** 16% power, which is below every energy code's limit for an empty room that may stay lit. */
export const MAX_LOW_END_TRIM = 40;
export const MAX_FADE_S = 30;
export const FADE_STEP_S = 0.5;
export const MAX_TYPED_LUX = 5000;
export const MAX_EXPECTED_LIGHT_COUNT = 500;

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
  'outdoor',
  'other',
]);

const turnOnLevelSchema = levelSchema.min(1);
const occupancyTimeoutSchema = z.int().min(MIN_OCCUPANCY_TIMEOUT_S).max(MAX_OCCUPANCY_TIMEOUT_S);

const afterHoursSchema = z.object({
  turnOnLevel: turnOnLevelSchema,
  occupancyTimeoutS: occupancyTimeoutSchema,
});

const duskToDawnSchema = z.object({
  method: z.enum(['sun', 'lightSensor']),
  /** By light sensor, it is also the high-end trim. */
  nightLevel: levelSchema.min(MIN_TRIM),
  /** Whether motion at night raises the lights to the room's turn-on level, for its timeout. */
  hasMotionBoost: z.boolean(),
});

const fadeSchema = z.number().min(0).max(MAX_FADE_S).multipleOf(FADE_STEP_S);
const typedLuxSchema = z.int().min(1).max(MAX_TYPED_LUX);

const luxTargetSchema = z.object({
  /** On the desk if `fullDeskLux` is set, else at the light sensor. */
  lux: typedLuxSchema,
  /** What the lights alone give on the desk at level 100. */
  fullDeskLux: typedLuxSchema.optional(),
});

export const sensorSettingsSchema = z.object({
  mode: z.enum(['unified', 'independent']),
  turnOnMode: z.enum(['automatic', 'manual']),
  turnOnLevel: turnOnLevelSchema,
  occupancyTimeoutS: occupancyTimeoutSchema,
  dimmedLevel: levelSchema,
  /** 0 leaves out the dimmed stage. */
  dimmedDurationS: z.int().min(0).max(MAX_OCCUPANCY_TIMEOUT_S),
  vacancyLevel: levelSchema,
  highEndTrim: levelSchema.min(MIN_TRIM),
  /** Without it, and likewise without a fade time or `powerUp`, each light keeps its own. */
  lowEndTrim: levelSchema.min(1).max(MAX_LOW_END_TRIM).optional(),
  fadeOnS: fadeSchema.optional(),
  fadeOffS: fadeSchema.optional(),
  /** In a room with sensors, any value returns the lights to sensor control. */
  powerUp: z.enum(['restore', 'on', 'off']).optional(),
  /** What calibrated lights hold in an occupied room. A row's own replaces its room's. */
  luxTarget: luxTargetSchema.optional(),
  /** Replaces the settings of the same names outside the zone's working hours. */
  afterHours: afterHoursSchema.optional(),
  /** Set for a room that is lit by night and dark by day. */
  duskToDawn: duskToDawnSchema.optional(),
});

const calibrationSchema = z.object({
  /** The illuminance at the sensor that the group holds at level 100. */
  targetLux: z.number().positive().max(167_772),
  daylightLux: z.number().min(0),
  sensorDeviceId: idSchema,
  readings: z.array(z.object({ level: levelSchema, lux: z.number().min(0) })),
  /** Of a row: by row ID, the share of `targetLux` that each row of its room gives. */
  rowShares: z.record(idSchema, z.number().min(0).max(1)).optional(),
  measuredAt: timestampSchema,
  /** Absent for a calibration of formats 1 to 3. */
  fingerprint: fingerprintSchema.optional(),
});

const lightCountSchema = z.int().min(0).max(MAX_EXPECTED_LIGHT_COUNT);

const listedSettingsSchema = sensorSettingsSchema.pick({
  occupancyTimeoutS: true,
  turnOnLevel: true,
  dimmedLevel: true,
  dimmedDurationS: true,
  vacancyLevel: true,
  highEndTrim: true,
});
export const LISTED_SETTING_KEYS = listedSettingsSchema.keyof().options;

/** A room's line of the engineer's room list. An empty cell leaves its field out. */
const listedValuesSchema = listedSettingsSchema
  .extend({
    name: nameSchema,
    roomType: roomTypeSchema,
    profileId: idSchema,
    lightCount: lightCountSchema,
  })
  .partial();

export const groupSchema = sensorSettingsSchema.extend({
  id: idSchema,
  name: nameSchema,
  /** Set for a row: the group that it is part of. A row's own sensor settings are unused. */
  roomId: idSchema.optional(),
  /** Of a row: whether it is near windows, where the energy codes ask for daylight control. */
  isDaylightZone: z.literal(true).optional(),
  /** The profile that the room is linked to. Read it through `findRoomProfile`. */
  profileId: idSchema.optional(),
  /** Of a row: the ID of the row in its room's profile. */
  profileItemId: idSchema.optional(),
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
  /** The rooms whose occupancy also keeps this one on. */
  linkedRoomIds: z.array(idSchema).optional(),
  /** Set once another room has linked to this one, which gives it a link address for good. */
  hasLinkAddress: z.literal(true).optional(),
  /** Set while `vacancyLevel` has been given its default for a room with links and no sensor. */
  hasLinkVacancyDefault: z.literal(true).optional(),
  /** The sensor that the user has chosen to report to the link address. See `findLinkSensor`. */
  linkSensorId: idSchema.optional(),
  expectedLightCount: lightCountSchema.optional(),
  listedValues: listedValuesSchema.optional(),
  createdAt: timestampSchema,
});

export type ListedValues = z.infer<typeof listedValuesSchema>;
export type RoomType = z.infer<typeof roomTypeSchema>;
export type SensorSettings = z.infer<typeof sensorSettingsSchema>;
export type AfterHours = z.infer<typeof afterHoursSchema>;
export type DuskToDawn = z.infer<typeof duskToDawnSchema>;
export type PowerUp = NonNullable<SensorSettings['powerUp']>;
export type LuxTarget = z.infer<typeof luxTargetSchema>;
export type Calibration = z.infer<typeof calibrationSchema>;
export type Group = z.infer<typeof groupSchema>;
