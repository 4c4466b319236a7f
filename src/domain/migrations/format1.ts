// Format 1 has one record for a node and its device. This file describes released data, so it uses
// none of the current schemas.
import { convertStatus } from './format1Settings';
import { type JsonObject, toList, toObject } from './json';

const NODE_FIELDS = [
  'macOrUuid',
  'unicastAddress',
  'elementCount',
  'deviceKey',
  'composition',
  'firmware',
  'state',
  'isManaged',
  'hasAddressConflict',
];
/** The `id` field, and the stamp of a deletion, go to both records. */
const SHARED_FIELDS = ['id', 'isDeleted'];

function splitFields(fields: unknown): { node: JsonObject; device: JsonObject } {
  const node: JsonObject = {};
  const device: JsonObject = {};
  for (const [field, value] of Object.entries(toObject(fields))) {
    if (NODE_FIELDS.includes(field) || SHARED_FIELDS.includes(field)) node[field] = value;
    if (!NODE_FIELDS.includes(field)) device[field] = value;
  }
  return { node, device };
}

/** Both records keep the ID and the stamps, so phones that migrate separately still merge. */
function splitDevice(
  record: JsonObject,
  stamps: JsonObject,
  { subscriptionCapacity }: JsonObject,
): Record<'node' | 'device', { record: JsonObject; stamps: JsonObject }> {
  const { node, device } = splitFields(record);
  if (typeof subscriptionCapacity === 'number') node.observedProfile = { subscriptionCapacity };
  const stampFields = splitFields(stamps.fields);
  const length = Math.min(Number(record.elementCount), 255);
  const elementIndexes = Array.from({ length }, (_, index) => index);
  return {
    node: { record: node, stamps: { ...stamps, fields: stampFields.node } },
    device: {
      record: { ...device, nodeId: record.id, outputIndex: 0, elementIndexes },
      stamps: { ...stamps, fields: stampFields.device },
    },
  };
}

export function migrateFormat1Storage(values: JsonObject): JsonObject {
  const migrated = { ...values };
  for (const key of Object.keys(values).filter((each) => each.startsWith('devices/'))) {
    const id = key.slice('devices/'.length);
    const stored = toObject(values[key]);
    const record = toObject(stored.record);
    if (record.id !== id) continue;
    const status = toObject(values[`status/${id}`]);
    const { node, device } = splitDevice(record, toObject(stored.stamps), status);
    migrated[`nodes/${id}`] = { ...stored, ...node };
    migrated[key] = { ...stored, ...device };
  }
  // A status outlives an unreadable device record, which importing the zone's file restores.
  for (const key of Object.keys(values).filter((each) => each.startsWith('status/'))) {
    const { record } = toObject(values[key.replace('status/', 'devices/')]);
    migrated[key] = convertStatus(toObject(values[key]), toObject(record));
  }
  return migrated;
}

/** Appends the devices' settings to `settings`. */
function migrateLists(lists: JsonObject, settings: JsonObject[]): JsonObject {
  if (!Array.isArray(lists.devices)) return lists;
  const nodes: JsonObject[] = [];
  const devices = toList(lists.devices).map((record) => {
    const oldStatus = toObject(record.status);
    const { node, device } = splitDevice(record, toObject(record.stamps), oldStatus);
    nodes.push({ ...node.record, stamps: node.stamps });
    const status = convertStatus(oldStatus, record);
    const indexes = status.settings.map((state) => settings.push(state) - 1);
    return { ...device.record, stamps: device.stamps, status: { ...status, settings: indexes } };
  });
  return { ...lists, nodes, devices };
}

export function migrateFormat1File(file: JsonObject): JsonObject {
  const deleted = toObject(file.deleted);
  const records = [file.devices, file.groups, deleted.devices, deleted.groups].flatMap(toList);
  const ids = new Set(records.map(({ id }) => id));
  // Format 1 kept these in a file that lacks their device or group, whose record was unreadable.
  const bindings = toList(file.bindings).filter(
    ({ switchDeviceId, targetType, targetId }) =>
      ids.has(switchDeviceId) && (targetType !== 'fixture' || ids.has(targetId)),
  );
  const walkTests = toList(file.walkTests).filter(({ id }) => ids.has(id));
  const settings: JsonObject[] = [];
  return {
    ...migrateLists(file, settings),
    bindings: Array.isArray(file.bindings) ? bindings : file.bindings,
    walkTests: Array.isArray(file.walkTests) ? walkTests : file.walkTests,
    deleted: migrateLists(deleted, []),
    settings,
  };
}
