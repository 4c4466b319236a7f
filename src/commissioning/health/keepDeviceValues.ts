import { type SensorSettings, sensorSettingsSchema } from '../../domain/records/schemas';
import type { SettingSubject, SettingValue } from '../../domain/settings/setting';
import type { SettingDifference } from '../../domain/settings/settingState';
import type { LcProperty } from '../../mesh/tables/lighting';

/** Undefined for a setting that stands for no field of a group. */
function convertValue(
  setting: SettingSubject,
  value: SettingValue,
  countsTimeoutInProlong: boolean,
): Partial<SensorSettings> | undefined {
  if (setting.kind === 'occupancyMode') return { turnOnMode: value ? 'automatic' : 'manual' };
  if (typeof value !== 'number') return undefined;
  if (setting.kind === 'trim') return { highEndTrim: value };
  if (setting.kind === 'lowTrim') return { lowEndTrim: value };
  const timeout = { occupancyTimeoutS: value / 1000 };
  const dimmedDuration = { dimmedDurationS: value / 1000 };
  const fields: Partial<Record<LcProperty, Partial<SensorSettings>>> = {
    standbyLevel: { vacancyLevel: value },
    fadeOnMs: { fadeOnS: value / 1000 },
    fadeStandbyManualMs: { fadeOffS: value / 1000 },
    ...(countsTimeoutInProlong
      ? { prolongTimeMs: timeout, fadeStandbyAutoMs: dimmedDuration }
      : {
          runTimeMs: timeout,
          prolongTimeMs: dimmedDuration,
          runLevel: { turnOnLevel: value },
          prolongLevel: { dimmedLevel: value },
        }),
  };
  return setting.kind === 'lcProperty' ? fields[setting.property] : undefined;
}

/**
 * The group's sensor settings that the device's values stand for. Null when one of the differences
 * is no valid group setting, such as a lost binding, which can only be repaired.
 */
export function convertToSensorSettings(
  differences: readonly SettingDifference[],
  countsTimeoutInProlong: boolean,
): Partial<SensorSettings> | null {
  const fields: Partial<SensorSettings> = {};
  for (const { setting, deviceValue } of differences) {
    const field =
      deviceValue === null ? undefined : convertValue(setting, deviceValue, countsTimeoutInProlong);
    if (!field) return null;
    Object.assign(fields, field);
  }
  const isValid =
    differences.length > 0 && sensorSettingsSchema.partial().safeParse(fields).success;
  return isValid ? fields : null;
}
