// The records of scenes, timers and curves. Import them from `./schemas`.
import { z } from 'zod';

import { nameSchema } from '../names';
import {
  cctSchema,
  idSchema,
  levelSchema,
  monthsSchema,
  timeOfDaySchema,
  timestampSchema,
  weekdaysSchema,
} from './fieldSchemas';

export const MIN_CIRCADIAN_POINT_COUNT = 2;
export const MAX_CIRCADIAN_POINT_COUNT = 12;
export const MAX_SUN_OFFSET_MINUTES = 180;

/** A zone has one scene under each number, so that no recall can reach another room's scene. */
export const ZONE_SCENE_NUMBERS = { first: 1, last: 255 };
/** Clear of the numbers in `hiddenScenes.ts`, also where `indexKeypadScenes` moves them. */
export const ROOM_SCENE_NUMBERS = { first: 0xa000, last: 0xafff };

/** False for 0 and for the hidden scenes of timers and curves. */
export function isUserSceneNumber(sceneNumber: number): boolean {
  return [ZONE_SCENE_NUMBERS, ROOM_SCENE_NUMBERS].some(
    ({ first, last }) => sceneNumber >= first && sceneNumber <= last,
  );
}

export const sceneSchema = z.object({
  id: idSchema,
  sceneNumber: z.int().refine(isUserSceneNumber, { error: 'must be 1 to 255, or 40960 to 45055' }),
  name: nameSchema,
  /** Set for a room's own scene, whose entries are that room and its rows. */
  roomId: idSchema.optional(),
  /** The ID of the scene in its room's profile. */
  profileItemId: idSchema.optional(),
  entries: z.array(z.object({ groupId: idSchema, level: levelSchema, cctK: cctSchema })),
  createdAt: timestampSchema,
});

const sunEventSchema = z.enum(['sunrise', 'sunset']);

export const timerSchema = z.object({
  id: idSchema,
  /** Unused while `sun` is set. Read both through `listTimerTimes`. */
  time: timeOfDaySchema,
  sun: z
    .object({
      event: sunEventSchema,
      /** Negative before the event. */
      offsetMinutes: z.int().min(-MAX_SUN_OFFSET_MINUTES).max(MAX_SUN_OFFSET_MINUTES),
    })
    .optional(),
  weekdays: weekdaysSchema,
  /** Absent for every month. */
  months: monthsSchema.optional(),
  action: z.enum(['on', 'off', 'recall']),
  /** The scene of a `recall`. */
  sceneId: idSchema.optional(),
  /** What `on` and `off` switch. A `recall` keeps them, in case a merge gives it one of those actions. */
  groupIds: z.array(idSchema),
  enabled: z.boolean(),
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

export type Scene = z.infer<typeof sceneSchema>;
export type SunEvent = z.infer<typeof sunEventSchema>;
export type Timer = z.infer<typeof timerSchema>;
export type CircadianProfile = z.infer<typeof circadianProfileSchema>;
