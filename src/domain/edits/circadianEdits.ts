import { compareStructural } from 'mobx';

import { RuleError } from '../errors';
import {
  type CircadianPoint,
  getCurveValue,
  listCurveSteps,
  roundCct,
  sortPoints,
} from '../programs/circadianCurve';
import { formatTimeOfDay, parseTimeOfDay } from '../programs/localTime';
import { DEFAULT_WORKING_HOURS, getClosedMinutes, getWorkingHours } from '../programs/workingHours';
import {
  type CircadianProfile,
  MAX_CIRCADIAN_POINT_COUNT,
  MIN_CIRCADIAN_POINT_COUNT,
  type SensorSettings,
  type WorkingHours,
  type Zone,
} from '../records/schemas';
import { getRecord, indexMembersByGroup, listMotionSources } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';
import { getStageLevels } from '../sensorBehaviour';

export type CircadianDraft = Omit<CircadianProfile, 'id'>;

/** For a group without motion sensors. */
export const DEFAULT_CIRCADIAN_POINTS: CircadianPoint[] = [
  { time: '06:00', level: 30, cctK: 2700 },
  { time: '09:00', level: 90, cctK: 5000 },
  { time: '13:00', level: 100, cctK: 6500 },
  { time: '17:00', level: 70, cctK: 4000 },
  { time: '20:00', level: 35, cctK: 2700 },
];

const COOL_CCT_K = 6000;
const WARM_CCT_K = 3000;
const MINUTES_BEFORE_OPENING = 60;
const MINUTES_AFTER_CLOSING = 120;

/** Shifts of 24 hours leave no time outside them, and get the times of the default hours. */
export function getDefaultPointTimes(hours: WorkingHours): {
  beforeOpening: string;
  afterClosing: string;
} {
  const closedMinutes = getClosedMinutes(hours);
  if (closedMinutes === 0) return getDefaultPointTimes(DEFAULT_WORKING_HOURS);
  const maxMarginMinutes = Math.floor(closedMinutes / 4);
  const leadMinutes = Math.min(MINUTES_BEFORE_OPENING, maxMarginMinutes);
  const lagMinutes = Math.min(MINUTES_AFTER_CLOSING, maxMarginMinutes);
  return {
    beforeOpening: formatTimeOfDay(parseTimeOfDay(hours.start) - Math.max(1, leadMinutes)),
    afterClosing: formatTimeOfDay(parseTimeOfDay(hours.end) + lagMinutes),
  };
}

/** For a group with motion sensors: its turn-on level, and no point in working hours. */
export function createSensorCurvePoints(data: ZoneData, groupId: string): CircadianPoint[] {
  return createWorkdayPoints(data.zone, getRecord(data, 'groups', groupId));
}

export function createWorkdayPoints(zone: Zone, settings: SensorSettings): CircadianPoint[] {
  const level = getStageLevels(settings).occupied;
  const { beforeOpening, afterClosing } = getDefaultPointTimes(getWorkingHours(zone));
  return sortPoints([
    { time: beforeOpening, level, cctK: COOL_CCT_K },
    { time: afterClosing, level, cctK: WARM_CCT_K },
  ]);
}

/**
 * The points of a group with motion sensors after an edit of the group. The default points give way
 * when its first sensor joins, and points that all have the turn-on level follow that level.
 */
export function adaptCurvePoints(
  before: ZoneData,
  after: ZoneData,
  { id, points }: CircadianProfile,
): CircadianPoint[] {
  const previousGroup = before.groups.get(id);
  if (!previousGroup) return points;
  if (compareStructural(points, DEFAULT_CIRCADIAN_POINTS)) {
    const previousMembers = indexMembersByGroup(before).get(id) ?? [];
    const hadSensor = listMotionSources(before, id, previousMembers).length > 0;
    return hadSensor ? points : createSensorCurvePoints(after, id);
  }
  // An edit that sets the points means them as they are.
  if (!compareStructural(points, before.circadian.get(id)?.points)) return points;
  return followTurnOnLevel(points, previousGroup, getRecord(after, 'groups', id));
}

/** Points that all have the turn-on level of `before` get that of `after`. */
export function followTurnOnLevel(
  points: CircadianPoint[],
  before: SensorSettings,
  after: SensorSettings,
): CircadianPoint[] {
  const previousLevel = getStageLevels(before).occupied;
  if (points.some(({ level }) => level !== previousLevel)) return points;
  const level = getStageLevels(after).occupied;
  return points.map((point) => ({ ...point, level }));
}

export function saveCircadianProfile(
  data: ZoneData,
  groupId: string,
  draft: CircadianDraft,
): ZoneChange[] {
  const { id } = getRecord(data, 'groups', groupId);
  const fields = { enabled: draft.enabled, points: parsePoints(draft.points) };
  if (data.circadian.has(id)) return [{ type: 'update', collection: 'circadian', id, fields }];
  return [{ type: 'put', collection: 'circadian', record: { id, ...fields } }];
}

/** Returns a point on the curve, in the middle of its longest interval without a point. */
export function suggestPoint(points: CircadianPoint[]): CircadianPoint {
  const steps = listCurveSteps(points, false);
  const longest = steps.reduce((best, step) =>
    step.intervalMinutes > best.intervalMinutes ? step : best,
  );
  const minuteOfDay = longest.pointMinute - Math.round(longest.intervalMinutes / 2);
  const { level, cctK } = getCurveValue(steps, minuteOfDay);
  return { time: formatTimeOfDay(minuteOfDay), level, cctK: roundCct(cctK) };
}

export function parsePoints(points: CircadianPoint[]): CircadianPoint[] {
  if (points.length < MIN_CIRCADIAN_POINT_COUNT || points.length > MAX_CIRCADIAN_POINT_COUNT) {
    throw new RuleError({ code: 'circadianPointCount', pointCount: points.length });
  }
  const sorted = sortPoints(points);
  const duplicate = sorted.find((point, index) => point.time === sorted[index + 1]?.time);
  if (duplicate) throw new RuleError({ code: 'duplicateCircadianTime', time: duplicate.time });
  return sorted.map(({ time, level, cctK }) => ({
    time,
    level: Math.round(level),
    cctK: roundCct(cctK),
  }));
}
