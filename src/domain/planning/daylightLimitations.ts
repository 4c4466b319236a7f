import { ModelId } from '../../mesh/models';
import { hasModel, isLight } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import { formatCount } from '../labels';
import type { Calibration, Device, Group } from '../records/schemas';
import { getRecord, getRoom, listRows } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { listGroupLights } from './lightProfiles';
import { canReportLux } from './rowSensors';
import type { ZoneIndex } from './zoneIndex';

/** Whether a calibration has reason to check the light's regulator. */
export function mayFollowDaylight(light: Device): boolean {
  return (
    hasModel(light, ModelId.lcSetupServer) &&
    !getFirmwareProfile(light.node).stallsWithoutLevelChange
  );
}

function canFollowDaylight(light: Device): boolean {
  return mayFollowDaylight(light) && getFirmwareProfile(light.node).hasRegulator;
}

export function hasDaylightFollower(index: ZoneIndex, groupId: string): boolean {
  return listGroupLights(index, [groupId]).some(canFollowDaylight);
}

/** The group if it has a calibration, and those of its rows that have one. */
export function listCalibratedGroups(data: ZoneData, groupId: string): Group[] {
  const group = data.groups.get(groupId);
  return group ? [group, ...listRows(data, groupId)].filter(({ calibration }) => calibration) : [];
}

/** The room or row whose calibration `device` has measured, while it is in that room. */
export function findGroupCalibratedBy(data: ZoneData, device: Device): Group | undefined {
  return listCalibratedGroups(data, device.groupIds[0] ?? '').find(
    ({ calibration }) => calibration?.sensorDeviceId === device.id,
  );
}

/** Whether the device that measured the group's calibration no longer reports to its lights. */
function hasLostSensor(index: ZoneIndex, groupId: string): boolean {
  const isCalibrated = Boolean(index.data.groups.get(groupId)?.calibration);
  return isCalibrated && index.sensorsByGroup.get(groupId)?.luxSource === null;
}

/** The group's calibration, if a light really follows it. */
export function findActiveCalibration(index: ZoneIndex, groupId: string): Calibration | null {
  const isActive = hasDaylightFollower(index, groupId) && !hasLostSensor(index, groupId);
  return (isActive && index.data.groups.get(groupId)?.calibration) || null;
}

function describeCause(data: ZoneData, sensor: Device | undefined, group: Group): string {
  if (sensor === undefined) return 'Its light sensor was removed.';
  const subject = `Its light sensor, “${sensor.name}”,`;
  if (sensor.groupIds[0] !== getRoom(data, group).id) return `${subject} has left the group.`;
  if (isLight(sensor) && !sensor.groupIds.includes(group.id)) return `${subject} has left the row.`;
  return canReportLux(data, sensor, group)
    ? `${subject} is needed for motion.`
    : `${subject} is set not to report.`;
}

/** Why the group no longer follows its calibration; null while its sensor reports. */
export function describeLostSensor(index: ZoneIndex, groupId: string): string | null {
  if (!hasLostSensor(index, groupId)) return null;
  const group = getRecord(index.data, 'groups', groupId);
  const sensor = index.data.devices.get(group.calibration?.sensorDeviceId ?? '');
  return `Daylight dimming has stopped. ${describeCause(index.data, sensor, group)} Calibrate again with another sensor.`;
}

/**
 * Which of the group's lights a calibration leaves out; null for none. The calibration screen, the
 * energy code check and the handover report all show this text.
 */
export function describeDaylightExceptions(index: ZoneIndex, groupId: string): string | null {
  const lights = listGroupLights(index, [groupId]);
  const count = lights.filter((light) => !canFollowDaylight(light)).length;
  if (count === 0) return null;
  const subject =
    count === lights.length
      ? 'No light here can'
      : `${formatCount(count, 'light')} of ${lights.length} can’t`;
  return `${subject} follow daylight. ${count === 1 ? 'It keeps its' : 'They keep their'} usual level, however bright the room is.`;
}
