import { compareShallow } from 'mobx';
import { z } from 'zod';

import { levelSchema, timestampSchema } from '../records/schemas';
import { settingSchema, settingSubjectSchema, settingValueSchema } from './setting';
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
  /** Null if it is not known. A light under sensor control then returns to Auto. */
  state: z
    .object({
      isAutomatic: z.boolean(),
      isOn: z.boolean(),
      level: z.number(),
      cctK: z.number().nullable(),
      fade: z
        .object({
          from: z.object({ level: z.number(), cctK: z.number().nullable() }),
          startMs: z.number(),
          endMs: z.number(),
        })
        .optional(),
    })
    .nullable(),
});

/** A Config write or undo that the device has confirmed, but may not have in its flash yet. */
const uncheckedWriteSchema = z.object({
  subject: settingSubjectSchema,
  value: settingValueSchema,
  timeMs: timestampSchema,
});

/** What this phone has learned from a device. It has no stamps, and merges by `mergeStatus`. */
export const storedStatusSchema = z.object({
  lastSeen: timestampSchema.nullable(),
  batteryPct: levelSchema.nullable(),
  bridgeInfo: bridgeInfoSchema.nullable(),
  settings: z.array(settingStateSchema),
  /** Oldest first, until `FlashChecks` has read them back. They are not exported. */
  uncheckedWrites: z.array(uncheckedWriteSchema).optional(),
  /** An earlier release planned `settings`. They stay until the user starts the device's update. */
  hasLegacySettings: z.boolean().optional(),
  /** Subscriptions and publications from another tool's database, which this app leaves alone. */
  foreignSettings: z.array(settingSchema).optional(),
  /** When a take-over reduced `foreignSettings` to those that the device keeps. */
  foreignSettingsReadAt: timestampSchema.optional(),
  /** Set once the light has reported LC Mode 1 while unmanaged. LC Mode 0 then means Manual. */
  wasAutomatic: z.boolean().optional(),
  /** The colour temperature in those of the light's scenes that have none of their own. */
  capturedCctK: z.number().optional(),
  /** The ends of the light's colour temperature range, once it has clamped a scene to them. */
  minCctK: z.number().optional(),
  maxCctK: z.number().optional(),
  /** Present from the light's joining a room until it has been given the room's state. */
  needsRoomState: z.boolean().optional(),
  /** Present until the light has been restored. */
  pendingRestore: lightRestoreSchema.optional(),
});

export type BridgeInfo = z.infer<typeof bridgeInfoSchema>;
export type UncheckedWrite = z.infer<typeof uncheckedWriteSchema>;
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

/** Whether the phone that wrote `file` has started an update that this phone still offers. */
export function isUpdatedInFile(own: StoredStatus, file: StoredStatus): boolean {
  return own.hasLegacySettings === true && !file.hasLegacySettings && file.settings.size > 0;
}

/** The update came after this phone's last write, so its states of those settings are obsolete. */
function dropLegacySettings(
  { hasLegacySettings, ...own }: StoredStatus,
  file: StoredStatus,
): StoredStatus {
  const entries = [...own.settings].filter(
    ([key, { state }]) => state === 'unknown' || !file.settings.has(key),
  );
  return { ...own, settings: new Map(entries) };
}

/** Returns `own` itself when `file` adds nothing. */
export function mergeStatus(own: StoredStatus, file: StoredStatus): StoredStatus {
  if (isUpdatedInFile(own, file)) return mergeStatus(dropLegacySettings(own, file), file);
  const merged = { ...own, settings: mergeSettingStates(own.settings, file.settings) };
  if (file.hasLegacySettings && own.settings.size === 0) merged.hasLegacySettings = true;
  if (file.pendingRestore) merged.pendingRestore ??= file.pendingRestore;
  if (file.minCctK) merged.minCctK ??= file.minCctK;
  if (file.maxCctK) merged.maxCctK ??= file.maxCctK;
  if (file.capturedCctK && file.capturedCctK !== own.capturedCctK) delete merged.capturedCctK;
  if ((file.foreignSettingsReadAt ?? 0) > (own.foreignSettingsReadAt ?? 0)) {
    merged.foreignSettings = file.foreignSettings;
    merged.foreignSettingsReadAt = file.foreignSettingsReadAt;
  }
  return compareShallow(merged, own) ? own : merged;
}
