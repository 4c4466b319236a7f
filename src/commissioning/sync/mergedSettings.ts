import type { DeviceStatus } from '../../domain/schemas';
import type { SettingValue } from '../../domain/settingKeys';
import { dependsOnProperties } from './KindRegistry';
import type { SettingKind } from './settingKind';

type MergedValues = NonNullable<DeviceStatus['mergedValues']>[string];

/**
 * Whether a read can show that the device holds `plannedValue`. A read shows that a scene exists, but
 * not what it holds, so that counts only when the other phone alone has stored it.
 */
export function canConfirmByReading(
  kind: SettingKind,
  plannedValue: SettingValue,
  { ownValue, fileValue }: MergedValues,
): boolean {
  return !dependsOnProperties(kind) || (ownValue === undefined && fileValue === plannedValue);
}

/**
 * Whether someone changed the setting after the file was exported. Writing the merged value would
 * undo that, so the user chooses. A value that this phone's user has changed since is written.
 */
export function isChangedSinceExport(
  deviceValue: SettingValue,
  plannedValue: SettingValue,
  { ownValue, fileValue }: MergedValues,
): boolean {
  const knownValues = [ownValue, fileValue];
  return (
    ownValue !== undefined &&
    knownValues.includes(plannedValue) &&
    !knownValues.includes(deviceValue)
  );
}
