import { getRoomPreset } from '../energy/presets';
import { RuleError } from '../errors';
import { normalizeNameForMatch, parseName } from '../names';
import { listLuxTargets } from '../planning/luxTargets';
import type { ZoneIndex } from '../planning/zoneIndex';
import type { Group, SensorSettings } from '../records/schemas';
import { getRecord, getRoom, isRow, listSiblingGroups } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { DEFAULT_SENSOR_SETTINGS } from '../sensorBehaviour';
import { setDeviceGroups, setPrimaryGroup, updateDevice } from './deviceEdits';
import { canSwitchOn } from './turnOnMode';

const LUX_TARGET_INPUTS = ['luxTarget', 'turnOnLevel', 'highEndTrim', 'lowEndTrim'] as const;

export type SensorFields = Partial<SensorSettings & Pick<Group, 'roomType' | 'turnOnRule'>>;

/** What the sensor settings form changes of one member. */
export interface MemberEdit {
  deviceId: string;
  disableMotion?: boolean;
  /** Makes the group the one that sets the device's sensor behaviour. */
  followsGroup?: boolean;
}

type NewGroup = Pick<
  Group,
  'id' | 'name' | 'roomType' | 'groupAddress' | 'controlAddress' | 'sensorAddress' | 'createdAt'
>;

/** A `turnOnMode` without a `turnOnRule` is the user's choice, and so ends the group's rule. */
export function updateGroup(id: string, fields: Partial<Group>): ZoneChange {
  const rule = fields.turnOnMode && { turnOnRule: fields.turnOnRule };
  return { type: 'update', collection: 'groups', id, fields: { ...fields, ...rule } };
}

/** A target that a calibration or a merge has put out of reach blocks no edit of another field. */
export function assertReachableLuxTargets(
  data: ZoneData,
  group: Group,
  fields: SensorFields,
): void {
  if (!LUX_TARGET_INPUTS.some((field) => field in fields)) return;
  const edited = { ...group, ...fields };
  const targets = isRow(group)
    ? listLuxTargets(data, getRoom(data, group), [edited]).filter((each) => each.group === edited)
    : listLuxTargets(data, edited);
  for (const { group: holder, target, problem } of targets) {
    if (problem === null) continue;
    const details = { groupName: holder.name, lux: target.lux, reason: problem };
    throw new RuleError({ code: 'luxTargetOutOfReach', ...details });
  }
}

/**
 * Throws a `RuleError` for a change to manual-on in a group that no button can switch on, and for one
 * that leaves a lux target out of the lights' reach.
 */
export function editSensorSettings(
  index: ZoneIndex,
  groupId: string,
  fields: SensorFields,
): ZoneChange {
  const group = getRecord(index.data, 'groups', groupId);
  const { turnOnMode, name } = group;
  assertReachableLuxTargets(index.data, group, fields);
  const becomesManualOn = fields.turnOnMode === 'manual' && turnOnMode !== 'manual';
  if (becomesManualOn && !canSwitchOn(index, groupId)) {
    throw new RuleError({ code: 'manualOnWithoutSwitch', groupName: name });
  }
  return updateGroup(groupId, fields);
}

export function editMembers(data: ZoneData, groupId: string, edits: MemberEdit[]): ZoneChange[] {
  return edits.flatMap(({ deviceId, disableMotion, followsGroup }) => [
    ...(followsGroup ? setPrimaryGroup(data, deviceId, groupId) : []),
    ...(disableMotion === undefined ? [] : [updateDevice(deviceId, { disableMotion })]),
  ]);
}

/** A group with a room type starts from that room's preset for the zone's energy code. */
export function createGroup(data: ZoneData, group: NewGroup): ZoneChange[] {
  const record: Group = {
    ...DEFAULT_SENSOR_SETTINGS,
    // A light's own state may end sensor control at a power cut. Nordic's does after a Node Reset.
    powerUp: 'restore',
    ...(group.roomType === null ? {} : getRoomPreset(group.roomType, data.zone.energyCode)),
    ...group,
    name: parseGroupName(data, group, group.name),
    calibration: null,
    turnOnRule: 'byRoomType',
  };
  return [{ type: 'put', collection: 'groups', record }];
}

export function renameGroup(data: ZoneData, groupId: string, name: string): ZoneChange[] {
  const group = getRecord(data, 'groups', groupId);
  return [updateGroup(groupId, { name: parseGroupName(data, group, name) })];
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
    .flatMap((device) =>
      setDeviceGroups(
        data,
        device,
        device.groupIds.filter((id) => id !== groupId),
      ),
    );
  return [...additions, ...removals];
}

/** A room's name is unique in its zone, and a row's in its room, because templates find them by name. */
export function parseGroupName(
  data: ZoneData,
  group: Pick<Group, 'id' | 'roomId'>,
  text: string,
): string {
  const name = parseName(text);
  const key = normalizeNameForMatch(name);
  const isTaken = listSiblingGroups(data, group).some(
    (other) => other.id !== group.id && normalizeNameForMatch(other.name) === key,
  );
  if (isTaken) throw new RuleError({ code: 'duplicateGroupName', name });
  return name;
}
