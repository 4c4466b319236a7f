import {
  describeDaylightExceptions,
  describeLostSensor,
  findActiveCalibration,
  hasDaylightFollower,
} from '../planning/daylightLimitations';
import { listGroupLights } from '../planning/lightProfiles';
import type { Group } from '../records/schemas';
import { listRows } from '../records/selectors';
import { hasCalibrationLapsed } from '../results/fingerprints';
import type { Finding, Fix, Room } from './findings';

const CALIBRATE: Fix = { type: 'navigate', screen: 'calibration', label: 'Calibrate' };

/** Each code asks for daylight control near windows. Only the user can say which rows are there. */
export function checkDaylightRows(room: Room): Finding[] {
  const { index, group } = room;
  return listRows(index.data, group.id)
    .filter((row) => row.isDaylightZone && listGroupLights(index, [row.id]).length > 0)
    .map((row) => ({ ...checkDaylightRow(room, row), section: null }));
}

function checkDaylightRow({ index, group }: Room, row: Group): Omit<Finding, 'section'> {
  const name = `“${row.name}”`;
  const exceptions = describeDaylightExceptions(index, row.id);
  if (exceptions !== null) {
    const fix = hasDaylightFollower(index, row.id) && !row.calibration ? CALIBRATE : null;
    return { status: 'toFix', reason: `${name} is near windows. ${exceptions}`, fix };
  }
  const calibratedId = row.calibration ? row.id : group.id;
  if (!findActiveCalibration(index, calibratedId)) {
    const cause = describeLostSensor(index, calibratedId) ?? 'It doesn’t dim with daylight.';
    return { status: 'toFix', reason: `${name} is near windows. ${cause}`, fix: CALIBRATE };
  }
  if (hasCalibrationLapsed(index, calibratedId)) {
    const reason = `${name} dims with daylight, but its calibration is out of date.`;
    return { status: 'notChecked', reason, fix: CALIBRATE };
  }
  return { status: 'passing', reason: `${name} dims with daylight.`, fix: null };
}
