import { type SensorSettings, sensorSettingsSchema } from '../../domain/schemas';
import type { SettingValue } from '../../domain/settingKeys';
import {
  createLcPropertyKey,
  OCCUPANCY_MODE_KEY,
  TRIM_KEY,
} from '../../domain/planning/lightControl';
import type { SettingDifference } from '../sync/syncState';

type ConvertValue = (value: SettingValue) => Partial<SensorSettings>;

const GROUP_FIELDS = new Map<string, ConvertValue>([
  [createLcPropertyKey('runTimeMs'), (value) => ({ occupancyTimeoutS: Number(value) / 1000 })],
  [createLcPropertyKey('prolongTimeMs'), (value) => ({ dimmedDurationS: Number(value) / 1000 })],
  [createLcPropertyKey('runLevel'), (value) => ({ turnOnLevel: Number(value) })],
  [createLcPropertyKey('prolongLevel'), (value) => ({ dimmedLevel: Number(value) })],
  [createLcPropertyKey('standbyLevel'), (value) => ({ vacancyLevel: Number(value) })],
  [OCCUPANCY_MODE_KEY, (value) => ({ turnOnMode: value === true ? 'automatic' : 'manual' })],
  [TRIM_KEY, (value) => ({ highEndTrim: Number(value) })],
]);

/**
 * The group's sensor settings that the device's values stand for. Null when one of the differences
 * is no valid group setting, such as a lost binding, which can only be repaired.
 */
export function convertToSensorSettings(
  differences: readonly SettingDifference[],
): Partial<SensorSettings> | null {
  const fields: Partial<SensorSettings> = {};
  for (const { key, deviceValue } of differences) {
    const convertValue = GROUP_FIELDS.get(key);
    if (!convertValue || deviceValue === null) return null;
    Object.assign(fields, convertValue(deviceValue));
  }
  const isValid =
    differences.length > 0 && sensorSettingsSchema.partial().safeParse(fields).success;
  return isValid ? fields : null;
}
