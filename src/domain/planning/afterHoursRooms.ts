import { formatCount } from '../labels';
import { getWorkingHours, isAlwaysOpen } from '../programs/workingHours';
import type { LightProfile } from '../programs/lightProgram';
import type { Group } from '../records/schemas';
import { listRooms } from '../records/selectors';
import { createLightProfile, listOwnLights } from './lightProfiles';
import type { ZoneIndex } from './zoneIndex';

function listKnownLights(index: ZoneIndex, room: Group): LightProfile[] {
  return listOwnLights(index, room.id)
    .filter(({ node }) => node.composition !== null)
    .map((light) => createLightProfile(index, light));
}

/** Whether any of the room's lights changes its settings at closing. In a room without lights, whether one would. */
export function followsAfterHours(index: ZoneIndex, room: Group): boolean {
  if (!room.afterHours || room.duskToDawn || isAlwaysOpen(getWorkingHours(index.data.zone)))
    return false;
  const lights = listKnownLights(index, room);
  return lights.length === 0 || lights.some(({ workingHours }) => workingHours !== null);
}

export function listAfterHoursRooms(index: ZoneIndex): Group[] {
  return listRooms(index.data).filter((room) => followsAfterHours(index, room));
}

/** Why some of the room's lights keep their working settings at every hour. Null if none does. */
export function describeAfterHoursProblem(index: ZoneIndex, room: Group): string | null {
  if (!room.afterHours || room.duskToDawn) return null;
  if (isAlwaysOpen(getWorkingHours(index.data.zone))) {
    return 'The zone is always open, so the after-hours settings never apply.';
  }
  const count = listKnownLights(index, room).filter(({ workingHours }) => !workingHours).length;
  if (count === 0) return null;
  if (!index.sensorsByGroup.get(room.id)?.hasMotionSource) {
    return 'The after-hours settings need a motion sensor.';
  }
  return `${formatCount(count, 'light')} can’t change settings by the clock, and will keep the working ones after hours.`;
}
