// The records of profiles. Import them from `./schemas`.
import { z } from 'zod';

import { nameSchema } from '../names';
import {
  buttonActionSchema,
  cctSchema,
  idSchema,
  levelSchema,
  timestampSchema,
  uint16Schema,
} from './fieldSchemas';
import { groupSchema, sensorSettingsSchema } from './groupSchemas';
import { circadianProfileSchema } from './programSchemas';

const MAX_ITEM_COUNT = 255;

export const describedRowSchema = groupSchema.pick({
  id: true,
  name: true,
  isDaylightZone: true,
  luxTarget: true,
});

const describedSceneSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** An entry without a `rowId` is that of the room. */
  entries: z.array(z.object({ rowId: idSchema.optional(), level: levelSchema, cctK: cctSchema })),
});

const keypadLayoutSchema = z.object({
  /** Says which of a room's keypads it is for. See `indexKeypads`. */
  id: idSchema,
  buttonCount: z.int().min(1),
  buttons: z.array(
    z.object({
      button: z.int().min(1),
      action: buttonActionSchema,
      /** The ID of a described row or scene. Absent for the room. */
      itemId: idSchema.optional(),
      /** The number that the keypad's firmware recalls, if it is fixed. */
      sceneNumber: uint16Schema.min(1).optional(),
      /** As of a binding: `updateRoomDefaults` removes it in a room whose timeout it would stop. */
      isDefault: z.literal(true).optional(),
    }),
  ),
});

/** What a room is like, without its devices, addresses and calibration. */
export const roomDescriptionSchema = sensorSettingsSchema.extend({
  roomType: groupSchema.shape.roomType,
  /** With it, each room's own buttons decide its `turnOnMode`. */
  turnOnRule: z.literal('byRoomType').optional(),
  /** The points of an enabled circadian rhythm. */
  curve: circadianProfileSchema.shape.points.optional(),
  rows: z.array(describedRowSchema).max(MAX_ITEM_COUNT),
  scenes: z.array(describedSceneSchema).max(MAX_ITEM_COUNT),
  keypads: z.array(keypadLayoutSchema).max(MAX_ITEM_COUNT),
});

/** A description that rooms are linked to. Each room holds its own copy of the values. */
export const roomProfileSchema = roomDescriptionSchema.extend({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
});

export type DescribedRow = z.infer<typeof describedRowSchema>;
export type DescribedScene = z.infer<typeof describedSceneSchema>;
export type KeypadLayout = z.infer<typeof keypadLayoutSchema>;
export type RoomDescription = z.infer<typeof roomDescriptionSchema>;
export type RoomProfile = z.infer<typeof roomProfileSchema>;
