import type { DeviceStatus } from '../schemas';
import { listChangedFields } from '../stamps';

/** Returns `status` itself when the file confirms nothing else. */
export function mergeStatus(status: DeviceStatus, fileStatus: DeviceStatus): DeviceStatus {
  const disputedKeys = listChangedFields(status.confirmed, fileStatus.confirmed).filter(
    (key) => key in fileStatus.confirmed,
  );
  if (disputedKeys.length === 0) return status;
  const mergedValues = collectMergedValues(status, fileStatus, disputedKeys);
  return { ...markUnknown(status, disputedKeys), mergedValues };
}

/** The order of the two writes is unknown, so the sync engine reads the value from the device. */
export function markUnknown(status: DeviceStatus, keys: string[]): DeviceStatus {
  const confirmed = { ...status.confirmed };
  for (const key of keys) confirmed[key] = null;
  return { ...status, confirmed };
}

/** Leaves out a setting whose value one of the phones does not know. */
function collectMergedValues(
  status: DeviceStatus,
  fileStatus: DeviceStatus,
  keys: string[],
): DeviceStatus['mergedValues'] {
  const mergedValues = { ...status.mergedValues };
  for (const key of keys) {
    const earlier = mergedValues[key];
    const ownValue = earlier ? earlier.ownValue : status.confirmed[key];
    const fileValue = fileStatus.confirmed[key] ?? null;
    if (ownValue === null || fileValue === null) delete mergedValues[key];
    else mergedValues[key] = ownValue === undefined ? { fileValue } : { ownValue, fileValue };
  }
  return mergedValues;
}
