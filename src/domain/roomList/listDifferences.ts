import { isLight } from '../devices/capabilities';
import { describeDevices, formatCount, joinDetails, ROOM_TYPE_LABELS } from '../labels';
import { formatLevelAndPower } from '../levels';
import { compareNames, normalizeNameForMatch } from '../names';
import { type Device, type Group, LISTED_SETTING_KEYS } from '../records/schemas';
import { indexMembersByGroup, listRooms } from '../records/selectors';
import type { ZoneData } from '../records/zoneData';
import { formatDuration } from '../sensorBehaviour';

/** In the installer's words. */
export interface ListDifference {
  label: string;
  listed: string;
  actual: string;
}

export interface RoomListComparison {
  /** The rooms that have a line of a list or an expected light count. */
  plannedRoomCount: number;
  differingRooms: { room: Group; differences: ListDifference[] }[];
  /** Empty in a zone that has imported no list. */
  unlistedRooms: Group[];
}

const SETTINGS: Record<(typeof LISTED_SETTING_KEYS)[number], [string, (value: number) => string]> =
  {
    occupancyTimeoutS: ['Timeout', formatDuration],
    turnOnLevel: ['Turn-on level', formatLevelAndPower],
    dimmedLevel: ['Dimmed level', formatLevelAndPower],
    dimmedDurationS: ['Dimmed time', formatDuration],
    vacancyLevel: ['Vacancy level', formatLevelAndPower],
    highEndTrim: ['High-end trim', formatLevelAndPower],
  };

/** "9 of 12 lights". Null while the room has as many as expected, or expects no number. */
export function describeUnexpectedCount(
  { expectedLightCount }: Group,
  lightCount: number,
): string | null {
  if (expectedLightCount === undefined || lightCount === expectedLightCount) return null;
  return lightCount < expectedLightCount
    ? `${lightCount} of ${formatCount(expectedLightCount, 'light')}`
    : `${formatCount(lightCount, 'light')}, not ${expectedLightCount}`;
}

/** "9 of 12 lights · 1 switch". */
export function describeRoomDevices(room: Group, members: Device[]): string {
  const countText = describeUnexpectedCount(room, members.filter(isLight).length);
  if (countText === null) return describeDevices(members);
  const others = members.filter((member) => !isLight(member));
  return joinDetails(countText, others.length > 0 && describeDevices(others));
}

export function listSettingDifferences(data: ZoneData, room: Group): ListDifference[] {
  const { listedValues: listed = {} } = room;
  const differences: ListDifference[] = [];
  if (listed.name && normalizeNameForMatch(listed.name) !== normalizeNameForMatch(room.name))
    differences.push({ label: 'Name', listed: listed.name, actual: room.name });
  if (listed.roomType && listed.roomType !== room.roomType) {
    const actual = room.roomType ? ROOM_TYPE_LABELS[room.roomType] : 'Not set';
    differences.push({ label: 'Room type', listed: ROOM_TYPE_LABELS[listed.roomType], actual });
  }
  if (listed.profileId && listed.profileId !== room.profileId) {
    differences.push({
      label: 'Profile',
      listed: data.profiles.get(listed.profileId)?.name ?? 'A deleted profile',
      actual: data.profiles.get(room.profileId ?? '')?.name ?? 'None',
    });
  }
  for (const key of LISTED_SETTING_KEYS) {
    const [label, formatValue] = SETTINGS[key];
    const value = listed[key];
    if (value !== undefined && value !== room[key])
      differences.push({ label, listed: formatValue(value), actual: formatValue(room[key]) });
  }
  return differences;
}

/** Changing the expected count does not hide that the list has another. */
function listCountDifferences(room: Group, members: Device[]): ListDifference[] {
  const actual = members.filter(isLight).length;
  const plannedCount = [room.listedValues?.lightCount, room.expectedLightCount].find(
    (count) => count !== undefined && count !== actual,
  );
  if (plannedCount === undefined) return [];
  return [{ label: 'Lights', listed: String(plannedCount), actual: String(actual) }];
}

export function compareWithRoomList(data: ZoneData): RoomListComparison {
  const rooms = listRooms(data).sort((first, second) => compareNames(first.name, second.name));
  const plannedRooms = rooms.filter(
    ({ listedValues, expectedLightCount }) => listedValues || expectedLightCount !== undefined,
  );
  const membersByGroup = plannedRooms.length > 0 ? indexMembersByGroup(data) : undefined;
  const hasList = rooms.some(({ listedValues }) => listedValues);
  return {
    plannedRoomCount: plannedRooms.length,
    differingRooms: plannedRooms
      .map((room) => ({
        room,
        differences: [
          ...listCountDifferences(room, membersByGroup?.get(room.id) ?? []),
          ...listSettingDifferences(data, room),
        ],
      }))
      .filter(({ differences }) => differences.length > 0),
    unlistedRooms: hasList ? rooms.filter(({ listedValues }) => !listedValues) : [],
  };
}
