// The records of scenes, timers and curves. Import them from `./schemas`.
import { z } from 'zod';

import { nameSchema } from '../names';
import {
  cctSchema,
  idSchema,
  levelSchema,
  timeOfDaySchema,
  timestampSchema,
  weekdaysSchema,
} from './fieldSchemas';

export const MIN_CIRCADIAN_POINT_COUNT = 2;
export const MAX_CIRCADIAN_POINT_COUNT = 12;

export const sceneSchema = z.object({
  id: idSchema,
  sceneNumber: z.int().min(1).max(255),
  name: nameSchema,
  /** Set for a room's own scene, whose entries are that room and its rows. */
  roomId: idSchema.optional(),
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
export type Timer = z.infer<typeof timerSchema>;
export type CircadianProfile = z.infer<typeof circadianProfileSchema>;
