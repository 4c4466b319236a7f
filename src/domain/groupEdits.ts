import { deleteBindings } from './bindingEdits';
import { setDeviceGroups, updateDevice } from './deviceEdits';
import { getRoomPreset } from './energy/presets';
import { RuleError } from './errors';
import { normalizeNameForMatch, parseName } from './names';
import type { Group } from './schemas';
import { getRecord, listGroupMembers } from './selectors';
import { DEFAULT_SENSOR_SETTINGS } from './sensorBehaviour';
import { getTargetUsage } from './targetUsage';
import type { ZoneChange, ZoneData } from './zoneData';

type NewGroup = Pick<
  Group,
  'id' | 'name' | 'roomType' | 'groupAddress' | 'controlAddress' | 'sensorAddress' | 'createdAt'
>;

export function updateGroup(id: string, fields: Partial<Group>): ZoneChange {
  return { type: 'update', collection: 'groups', id, fields };
}

/** A group with a room type starts from that room's preset for the zone's energy code. */
export function createGroup(data: ZoneData, group: NewGroup): ZoneChange[] {
  const record: Group = {
    ...DEFAULT_SENSOR_SETTINGS,
    ...(group.roomType === null ? {} : getRoomPreset(group.roomType, data.zone.energyCode)),
    ...group,
    name: parseGroupName(data, group.id, group.name),
    calibration: null,
  };
  return [{ type: 'put', collection: 'groups', record }];
}

export function renameGroup(data: ZoneData, groupId: string, name: string): ZoneChange[] {
  return [updateGroup(groupId, { name: parseGroupName(data, groupId, name) })];
}

/** Changes only the named devices, so every other member, sensors included, stays in the group. */
export function changeGroupMembers(
  data: ZoneData,
  groupId: string,
  members: { addedIds: string[]; removedIds: string[] },
): ZoneChange[] {
  getRecord(data, 'groups', groupId);
  const additions = members.addedIds
    .map((id) => getRecord(data, 'devices', id))
    .filter((device) => !device.groupIds.includes(groupId))
    .flatMap((device) => setDeviceGroups(data, device, [...device.groupIds, groupId]));
  const removals = members.removedIds
    .map((id) => getRecord(data, 'devices', id))
    .flatMap((device) => setDeviceGroups(data, device, excludeId(device.groupIds, groupId)));
  return [...additions, ...removals];
}

/** Deletes the group and every reference to it. Its devices stay in the zone. */
export function deleteGroup(data: ZoneData, groupId: string): ZoneChange[] {
  const { timers, bindings } = getTargetUsage(data, groupId);
  const changes = deleteBindings(bindings);
  for (const { id } of timers) changes.push({ type: 'delete', collection: 'timers', id });
  for (const device of listGroupMembers(data, groupId)) {
    changes.push(updateDevice(device.id, { groupIds: excludeId(device.groupIds, groupId) }));
  }
  for (const scene of data.scenes.values()) {
    const entries = scene.entries.filter((entry) => entry.groupId !== groupId);
    if (entries.length === scene.entries.length) continue;
    changes.push({ type: 'update', collection: 'scenes', id: scene.id, fields: { entries } });
  }
  for (const collection of ['circadian', 'walkTests', 'groups'] as const) {
    if (data[collection].has(groupId)) changes.push({ type: 'delete', collection, id: groupId });
  }
  return changes;
}

/** Group names are unique in a zone, because templates find groups by name. */
function parseGroupName(data: ZoneData, groupId: string, text: string): string {
  const name = parseName(text);
  const key = normalizeNameForMatch(name);
  const isTaken = [...data.groups.values()].some(
    (group) => group.id !== groupId && normalizeNameForMatch(group.name) === key,
  );
  if (isTaken) throw new RuleError({ code: 'duplicateGroupName', name });
  return name;
}

function excludeId(ids: string[], excludedId: string): string[] {
  return ids.filter((id) => id !== excludedId);
}
