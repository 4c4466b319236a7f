// A controller regulates by every lux report that it receives, so a row's light sensor publishes to the
// row's own address. A Sensor Server has one publication, so an element that also senses motion takes its
// motion there too. The lights without daylight control subscribe to it; those of other calibrated rows cannot.
import { isLight } from '../devices/capabilities';
import { getFirmwareProfile } from '../devices/firmwareProfile';
import type { Device, Group } from '../records/schemas';
import {
  findPrimaryGroup,
  getRoom,
  listMotionSources,
  listRows,
  reportsMotion,
} from '../records/selectors';
import type { ZoneData } from '../records/zoneData';

/** The light sensor of a row that follows daylight. */
export interface RowSensor {
  rowId: string;
  deviceId: string;
  /** The row's sensor address. Undefined where each light reports to its own controller. */
  address: number | undefined;
  /** Whether the room's motion reports from this sensor go to `address`. */
  carriesMotion: boolean;
}

export interface RowSensorChoice {
  row: Group;
  sensor: Device;
}

export function sensesMotionWithLux({ sensors }: Device): boolean {
  const luxIndex = sensors.find(({ kind }) => kind === 'lux')?.elementIndex;
  return sensors.some(({ kind, elementIndex }) => kind === 'motion' && elementIndex === luxIndex);
}

/** Whether the device can report lux for the group, which is a room or a row. */
export function canReportLux(data: ZoneData, device: Device, group: Group): boolean {
  const room = getRoom(data, group);
  if (device.switchMode || findPrimaryGroup(data, device)?.id !== room.id) return false;
  if (!device.sensors.some(({ kind }) => kind === 'lux')) return false;
  // Its lux reports would carry the disabled motion too.
  if (device.disableMotion && sensesMotionWithLux(device)) return false;
  if (group === room || !isLight(device)) return true;
  // A controller that `switchesOffAtZeroMotion` needs the publication for itself.
  return (
    device.groupIds.includes(group.id) && !getFirmwareProfile(device.node).switchesOffAtZeroMotion
  );
}

function reportsToRoom(device: Device, room: Group): boolean {
  return room.mode === 'unified' || !isLight(device);
}

function carriesRoomMotion(sensor: Device, room: Group): boolean {
  return reportsToRoom(sensor, room) && reportsMotion(sensor) && sensesMotionWithLux(sensor);
}

/**
 * Motion comes before daylight. A sensor's motion is dispensable if another sensor of its row, or a
 * ceiling sensor, still reports to the whole room. A row whose sensor is indispensable can follow
 * daylight only as the room's one such row, and the first of `choices` has precedence.
 */
export function omitRowsThatHideMotion<Choice extends RowSensorChoice>(
  data: ZoneData,
  room: Group,
  members: Device[],
  choices: Choice[],
): Choice[] {
  const otherSources = listMotionSources(data, room.id, members).filter(
    (source) =>
      reportsToRoom(source, room) &&
      !choices.some(({ sensor }) => sensor.id === source.id && carriesRoomMotion(sensor, room)),
  );
  const isIndispensable = ({ row, sensor }: Choice): boolean =>
    carriesRoomMotion(sensor, room) &&
    !otherSources.some(
      (source) => !isLight(source) || !isLight(sensor) || source.groupIds.includes(row.id),
    );
  const [first] = choices;
  if (first && isIndispensable(first)) return [first];
  return choices.filter((choice) => !isIndispensable(choice));
}

function listRowSensors(data: ZoneData, room: Group, members: Device[]): RowSensor[] {
  const choices = listRows(data, room.id).flatMap((row) => {
    const sensor = row.calibration && data.devices.get(row.calibration.sensorDeviceId);
    return sensor && canReportLux(data, sensor, row) ? { row, sensor } : [];
  });
  // A merge can give two rows one ceiling sensor, which has one publication.
  const distinctChoices = choices.filter(
    (choice) => choices.find(({ sensor }) => sensor.id === choice.sensor.id) === choice,
  );
  return omitRowsThatHideMotion(data, room, members, distinctChoices).map(({ row, sensor }) => ({
    rowId: row.id,
    deviceId: sensor.id,
    address: reportsToRoom(sensor, room) ? row.sensorAddress : undefined,
    carriesMotion: carriesRoomMotion(sensor, room),
  }));
}

/** By room ID, for the indoor rooms with a calibrated row. */
export function indexRowSensors(
  data: ZoneData,
  membersByGroup: ReadonlyMap<string, Device[]>,
): Map<string, RowSensor[]> {
  const sensorsByRoom = new Map<string, RowSensor[]>();
  for (const { roomId, calibration } of data.groups.values()) {
    const room = calibration && roomId && data.groups.get(roomId);
    if (!room || room.duskToDawn || sensorsByRoom.has(room.id)) continue;
    sensorsByRoom.set(room.id, listRowSensors(data, room, membersByGroup.get(room.id) ?? []));
  }
  return sensorsByRoom;
}
