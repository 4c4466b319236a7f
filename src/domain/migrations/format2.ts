// Format 2 has the records of format 3, but its app planned other settings for them. This file
// describes released data, so it uses none of the current schemas.
import { type JsonObject, toList, toObject } from './json';

/** An open write of one of these leaves the light's behaviour undefined, such as a walk test's timeout. */
const BEHAVIOUR_KINDS = ['trim', 'lcProperty', 'occupancyMode', 'lcMode', 'scene', 'schedule'];

/** A device that was never configured, or was interrupted, has no earlier behaviour to keep. */
function markStatus(status: JsonObject, states: JsonObject[], node: JsonObject): JsonObject {
  // Another app has sent the settings of an unmanaged node.
  if (node.isManaged === false) return status;
  const wasInterrupted = states.some(
    ({ state, setting }) =>
      state === 'unknown' && BEHAVIOUR_KINDS.includes(String(toObject(setting).kind)),
  );
  return states.length === 0 || wasInterrupted ? status : { ...status, hasLegacySettings: true };
}

export function migrateFormat2Storage(values: JsonObject): JsonObject {
  const migrated = { ...values };
  const readRecord = (key: string): JsonObject => toObject(toObject(values[key]).record);
  for (const key of Object.keys(values).filter((each) => each.startsWith('status/'))) {
    const status = toObject(values[key]);
    const device = readRecord(key.replace('status/', 'devices/'));
    migrated[key] = markStatus(
      status,
      toList(status.settings),
      readRecord(`nodes/${device.nodeId}`),
    );
  }
  return migrated;
}

export function migrateFormat2File(file: JsonObject): JsonObject {
  if (!Array.isArray(file.devices)) return file;
  const states = toList(file.settings);
  const nodesById = new Map(toList(file.nodes).map((node) => [node.id, node]));
  const devices = toList(file.devices).map((device) => {
    const status = toObject(device.status);
    if (!Array.isArray(status.settings)) return device;
    const deviceStates = status.settings.map((index) => toObject(states[Number(index)]));
    return {
      ...device,
      status: markStatus(status, deviceStates, toObject(nodesById.get(device.nodeId))),
    };
  });
  return { ...file, devices };
}
