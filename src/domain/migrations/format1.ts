// Format 1 has one record for a node and its device. This file describes released data, so it uses
// none of the current schemas.
import type { JsonObject } from './migrations';

const NODE_FIELDS = [
  ...['macOrUuid', 'unicastAddress', 'elementCount', 'deviceKey', 'composition'],
  ...['firmware', 'state', 'isManaged', 'hasAddressConflict'],
];
/** The `id` field, and the stamp of a deletion, go to both records. */
const SHARED_FIELDS = ['id', 'isDeleted'];

/** Damaged input becomes an empty object or list, which validation then refuses. */
function toObject(value: unknown): JsonObject {
  return Object(value);
}

function toList(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.map(toObject) : [];
}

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
): Record<'node' | 'device', { record: JsonObject; stamps: JsonObject }> {
  const { node, device } = splitFields(record);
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
    const { node, device } = splitDevice(toObject(stored.record), toObject(stored.stamps));
    migrated[`nodes/${id}`] = { ...stored, ...node };
    migrated[key] = { ...stored, ...device };
  }
  return migrated;
}

function migrateLists(lists: JsonObject): JsonObject {
  if (!Array.isArray(lists.devices)) return lists;
  const pairs = toList(lists.devices).map((record) => splitDevice(record, toObject(record.stamps)));
  return {
    ...lists,
    nodes: pairs.map(({ node }) => ({ ...node.record, stamps: node.stamps })),
    devices: pairs.map(({ device }) => ({ ...device.record, stamps: device.stamps })),
  };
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
  return { ...migrateLists(file), bindings, walkTests, deleted: migrateLists(deleted) };
}
