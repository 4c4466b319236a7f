// A light takes a replay list entry for each sensor that it receives. So a room that others link to
// lets one sensor publish to a link address, which its own lights and theirs subscribe to.
import { isBatteryPowered, isLight } from '../devices/capabilities';
import type { Device, Group } from '../records/schemas';
import { listMotionSources, listRows } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { sensesMotionWithLux } from './rowSensors';
import type { ZoneIndex } from './zoneIndex';

/** One of the rooms whose occupancy keeps another on. */
export interface RoomLink {
  room: Group;
  /** Undefined while the room has no sensor whose reports the linking room can use. */
  sensor: Device | undefined;
  /** Whether the reports to the room's link address hold lux too. */
  carriesLux?: boolean;
}

/** A Sensor Server has one publication, and a controller regulates by any lux report that it receives. */
function mayPublishLuxWithMotion(data: ZoneData, device: Device, room: Group): boolean {
  if (!sensesMotionWithLux(device)) return false;
  if (room.duskToDawn?.method === 'lightSensor') return true;
  return [room, ...listRows(data, room.id)].some(({ id, calibration }) => {
    const luxSensor = calibration && data.devices.get(calibration.sensorDeviceId);
    if (!luxSensor) return false;
    const regulatesItself =
      room.mode === 'independent' &&
      isLight(luxSensor) &&
      isLight(device) &&
      device.groupIds.includes(id);
    return luxSensor.id === device.id || regulatesItself;
  });
}

/** A sensor that sends lux too is the last resort, and an outdoor room's photocell never counts. */
function listEligibleSensors(data: ZoneData, room: Group, members: Device[]): Device[] {
  const sources = listMotionSources(data, room.id, members);
  const sourcesWithoutLux = sources.filter((each) => !mayPublishLuxWithMotion(data, each, room));
  return sourcesWithoutLux.length > 0 || room.duskToDawn ? sourcesWithoutLux : sources;
}

/** The default is first. A battery sensor is last, since somebody must wake it for each change. */
export function listLinkSensorChoices(data: ZoneData, room: Group, members: Device[]): Device[] {
  return listEligibleSensors(data, room, members)
    .filter(({ node }) => node.isManaged)
    .sort(
      (first, second) =>
        Number(isBatteryPowered(first)) - Number(isBatteryPowered(second)) ||
        first.createdAt - second.createdAt ||
        first.node.unicastAddress - second.node.unicastAddress,
    );
}

/** The chosen sensor while it can report to the link address, and else the default. */
export function findLinkSensor(data: ZoneData, room: Group, members: Device[]): Device | undefined {
  const chosen = members.find(({ id }) => id === room.linkSensorId);
  // A replacement's sensors are not known yet. A substitute would take replay list entries for good.
  if (chosen?.node.composition === null) return undefined;
  const choices = listLinkSensorChoices(data, room, members);
  return choices.find((choice) => choice === chosen) ?? choices[0];
}

/** By room ID, for the rooms that another links to. */
export function indexLinkSensors(
  data: ZoneData,
  membersByGroup: ZoneIndex['membersByGroup'],
): Map<string, Device> {
  const sensors = new Map<string, Device>();
  const linkedIds = [...data.groups.values()].flatMap(({ linkedRoomIds = [] }) => linkedRoomIds);
  for (const roomId of new Set(linkedIds)) {
    const room = data.groups.get(roomId);
    const sensor = room && findLinkSensor(data, room, membersByGroup.get(roomId) ?? []);
    if (sensor) sensors.set(roomId, sensor);
  }
  return sensors;
}

function dependsOnDaylight(data: ZoneData, group: Group): boolean {
  const isCalibrated = [group, ...listRows(data, group.id)].some(({ calibration }) => calibration);
  return isCalibrated || group.duskToDawn !== undefined;
}

/** The link of `group` to `room`, whose link sensor is `sensor`. */
export function createRoomLink(
  data: ZoneData,
  group: Group,
  room: Group,
  sensor: Device | undefined,
): RoomLink {
  const carriesLux = sensor !== undefined && mayPublishLuxWithMotion(data, sensor, room);
  const isUsable = !carriesLux || !dependsOnDaylight(data, group);
  return { room, sensor: isUsable ? sensor : undefined, carriesLux };
}

export function listRoomLinks(
  { data, linkSensors }: Pick<ZoneIndex, 'data' | 'linkSensors'>,
  group: Group,
): RoomLink[] {
  return (group.linkedRoomIds ?? []).flatMap((roomId) => {
    const room = data.groups.get(roomId);
    return room ? createRoomLink(data, group, room, linkSensors.get(roomId)) : [];
  });
}

/** Whether the linking room must not subscribe, since its lights would follow the other room's daylight. */
export function isBlockedByLux({ sensor, carriesLux = false }: RoomLink): boolean {
  return carriesLux && sensor === undefined;
}

/** The rooms that `roomId` keeps on. */
export function listLinkingRooms(data: ZoneData, roomId: string): Group[] {
  return [...data.groups.values()].filter(({ linkedRoomIds }) => linkedRoomIds?.includes(roomId));
}

/** Whether the device's motion reports go to its room's link address. */
export function isLinkSensor({ linkSensors }: ZoneIndex, device: Device): boolean {
  return device.groupIds.some((groupId) => linkSensors.get(groupId)?.id === device.id);
}
