// A row is a group within a room. `renameGroup` and `deleteRecord` work on it as on any group.
import { isLight } from '../devices/capabilities';
import type { Group } from '../records/schemas';
import { getRecord, getRoom, isRow, omitInvalidRows } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { DEFAULT_SENSOR_SETTINGS } from '../sensorBehaviour';
import { setDeviceGroups, updateDevice } from './deviceEdits';
import { parseGroupName, updateGroup } from './groupEdits';

type NewRow = Pick<
  Group,
  | 'id'
  | 'name'
  | 'isDaylightZone'
  | 'groupAddress'
  | 'controlAddress'
  | 'sensorAddress'
  | 'createdAt'
>;

/** Throws a `RuleError` if the room has a row of that name. Rows are listed in order of creation. */
export function createRow(data: ZoneData, roomId: string, row: NewRow): ZoneChange[] {
  getRecord(data, 'groups', roomId);
  const record: Group = {
    ...DEFAULT_SENSOR_SETTINGS,
    ...row,
    name: parseGroupName(data, { id: row.id, roomId }, row.name),
    roomId,
    roomType: null,
    calibration: null,
  };
  return [{ type: 'put', collection: 'groups', record }];
}

/**
 * Moves each light, by its ID, to a row of its primary group; null takes it out of its row. Ignores a
 * device that is no light, or that has left the row's room.
 */
export function assignRows(
  data: ZoneData,
  rowIdsByLight: ReadonlyMap<string, string | null>,
): ZoneChange[] {
  return [...rowIdsByLight].flatMap(([lightId, rowId]) => {
    const light = getRecord(data, 'devices', lightId);
    const roomIds = light.groupIds.filter((id) => !data.groups.get(id)?.roomId);
    if (rowId === null) return setDeviceGroups(data, light, roomIds);
    const isInRoom = getRecord(data, 'groups', rowId).roomId === roomIds[0];
    return isLight(light) && isInRoom ? setDeviceGroups(data, light, [...roomIds, rowId]) : [];
  });
}

/**
 * After a merge: leaves each light in the row of its room that it joined last. The calibration
 * of a row replaces its room's.
 */
export function repairRows(data: ZoneData): ZoneChange[] {
  const calibrationChanges = [...data.groups.values()]
    .filter((row) => isRow(row) && row.calibration && getRoom(data, row).calibration)
    .map((row) => updateGroup(getRoom(data, row).id, { calibration: null }));
  const memberChanges = [...data.devices.values()].flatMap((device) => {
    const groupIds = omitInvalidRows(data, device.groupIds);
    return groupIds.length < device.groupIds.length ? updateDevice(device.id, { groupIds }) : [];
  });
  return [...calibrationChanges, ...memberChanges];
}
