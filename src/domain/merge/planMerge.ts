import { mapInSteps, type Steps } from '../../runtime/steps';
import type { DeviceStatus } from '../schemas';
import { listChangedFields } from '../stamps';
import { COLLECTION_NAMES } from '../zoneData';
import {
  createEmptyState,
  listRecords,
  type ZonePatch,
  type ZoneSnapshot,
  type ZoneState,
} from '../zoneState';
import { describeChanges, type MergeChanges } from './describeChanges';
import { mergeStates } from './mergeStates';
import { type MergeConflict, repairConflicts, type RepairContext } from './repairConflicts';

const STATUS_BATCH_SIZE = 25;

export interface MergePlan {
  patch: ZonePatch;
  /** The statuses that change. */
  statuses: Map<string, DeviceStatus>;
  changes: MergeChanges;
  conflicts: MergeConflict[];
  /** The number of devices after the merge. */
  deviceCount: number;
}

export interface MergeContext extends RepairContext {
  getStatus(deviceId: string): DeviceStatus;
}

/** Works out what importing `file` does to `local`, conflicts repaired, and changes nothing. */
export function* planMerge(
  local: ZoneState,
  file: ZoneSnapshot,
  context: MergeContext,
): Steps<MergePlan> {
  const merged = yield* mergeStates(local, file.state);
  const conflicts = yield* repairConflicts(merged, context);

  const patch = createEmptyState(merged.zone);
  for (const collection of COLLECTION_NAMES) {
    merged.records[collection].forEach((stamped, id) => {
      if (stamped !== local.records[collection].get(id)) patch.records[collection].set(id, stamped);
    });
  }
  const changes = yield* describeChanges(local, merged, patch);
  const deviceCount = [...merged.records.devices.values()].filter((one) => !one.isDeleted).length;

  // A file that brings no edit is not newer than this phone, and neither is what it says of devices.
  const hasEdits = listRecords(patch).length > 0;
  const statuses = hasEdits ? yield* mergeStatuses(local, file, conflicts, context) : new Map();
  return { patch, statuses, changes, conflicts, deviceCount };
}

function* mergeStatuses(
  local: ZoneState,
  file: ZoneSnapshot,
  conflicts: MergeConflict[],
  { getStatus }: MergeContext,
): Steps<Map<string, DeviceStatus>> {
  const statuses = new Map<string, DeviceStatus>();
  yield* mapInSteps(
    file.statuses,
    ([deviceId, fileStatus]) => {
      if (!local.records.devices.has(deviceId)) {
        statuses.set(deviceId, fileStatus);
        return;
      }
      const status = getStatus(deviceId);
      const disputedKeys = listChangedFields(status.confirmed, fileStatus.confirmed).filter(
        (key) => key in fileStatus.confirmed,
      );
      if (disputedKeys.length === 0) return;
      const mergedValues = collectMergedValues(status, fileStatus, disputedKeys);
      statuses.set(deviceId, { ...markUnknown(status, disputedKeys), mergedValues });
    },
    STATUS_BATCH_SIZE,
  );

  // The device that keeps a shared address also received the settings meant for the other one.
  for (const conflict of conflicts) {
    if (conflict.kind !== 'unicastAddress') continue;
    const status = statuses.get(conflict.otherDeviceId) ?? getStatus(conflict.otherDeviceId);
    statuses.set(conflict.otherDeviceId, markUnknown(status, Object.keys(status.confirmed)));
  }
  return statuses;
}

/** The order of the two writes is unknown, so the sync engine reads the value from the device. */
function markUnknown(status: DeviceStatus, keys: string[]): DeviceStatus {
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
