import { z } from 'zod';

import { levelSchema, timestampSchema } from '../records/schemas';
import { settingSchema } from './setting';
import { mergeSettingStates, type SettingStates, settingStateSchema } from './settingState';

const bridgeInfoSchema = z.object({
  ip: z.string(),
  mask: z.string(),
  gateway: z.string(),
  dns: z.string(),
  mac: z.string(),
});

/** The state of a light before the app changed it for a preview, a calibration or Scene Store. */
const lightRestoreSchema = z.object({
  savedAt: timestampSchema,
  /** Null for a light that did not answer, but which a group command may have reached. */
  state: z
    .object({
      isAutomatic: z.boolean(),
      isOn: z.boolean(),
      level: z.number(),
      cctK: z.number().nullable(),
    })
    .nullable(),
});

/** What this phone has learned from a device. It has no stamps: a merge compares `settings` only. */
export const storedStatusSchema = z.object({
  lastSeen: timestampSchema.nullable(),
  batteryPct: levelSchema.nullable(),
  bridgeInfo: bridgeInfoSchema.nullable(),
  settings: z.array(settingStateSchema),
  /** Subscriptions and publications from another tool's database, which this app leaves alone. */
  foreignSettings: z.array(settingSchema).optional(),
  /** The colour temperature in those of the light's scenes that have none of their own. */
  capturedCctK: z.number().optional(),
  /** Present until the light has been restored. Never exported. */
  pendingRestore: lightRestoreSchema.optional(),
});

export type BridgeInfo = z.infer<typeof bridgeInfoSchema>;
export type LightRestore = z.infer<typeof lightRestoreSchema>;
export type StoredStatus = Omit<z.infer<typeof storedStatusSchema>, 'settings'> & {
  settings: SettingStates;
};

export const EMPTY_STATUS: StoredStatus = {
  lastSeen: null,
  batteryPct: null,
  bridgeInfo: null,
  settings: new Map(),
};

/** Returns `own` itself when `file` confirms nothing else. */
export function mergeStatus(own: StoredStatus, file: StoredStatus): StoredStatus {
  const settings = mergeSettingStates(own.settings, file.settings);
  const isSameCct = (file.capturedCctK ?? own.capturedCctK) === own.capturedCctK;
  if (settings === own.settings && (isSameCct || own.capturedCctK === undefined)) return own;
  return { ...own, settings, capturedCctK: isSameCct ? own.capturedCctK : undefined };
}
