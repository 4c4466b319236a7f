// Format 2 has the records of format 3, but its app planned other settings for them. This file
// describes released data, so it uses none of the current schemas.
import { type JsonObject, toList, toObject } from './json';

/** A device without `settings` has none to keep, and an unmanaged node has another app's. */
function markStatus(status: JsonObject, node: JsonObject): JsonObject {
  const isConfigured = toList(status.settings).length > 0 && node.isManaged !== false;
  return isConfigured ? { ...status, hasLegacySettings: true } : status;
}

export function migrateFormat2Storage(values: JsonObject): JsonObject {
  const migrated = { ...values };
  const readRecord = (key: string): JsonObject => toObject(toObject(values[key]).record);
  for (const key of Object.keys(values).filter((each) => each.startsWith('status/'))) {
    const device = readRecord(key.replace('status/', 'devices/'));
    migrated[key] = markStatus(toObject(values[key]), readRecord(`nodes/${device.nodeId}`));
  }
  return migrated;
}

export function migrateFormat2File(file: JsonObject): JsonObject {
  if (!Array.isArray(file.devices)) return file;
  const nodesById = new Map(toList(file.nodes).map((node) => [node.id, node]));
  const devices = toList(file.devices).map((device) => {
    const status = toObject(device.status);
    if (!Array.isArray(status.settings)) return device;
    return { ...device, status: markStatus(status, toObject(nodesById.get(device.nodeId))) };
  });
  return { ...file, devices };
}
