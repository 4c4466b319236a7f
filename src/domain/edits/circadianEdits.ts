import { RuleError } from '../errors';
import {
  type CircadianPoint,
  getCurveValue,
  listCurveSteps,
  roundCct,
  sortPoints,
} from '../programs/circadianCurve';
import { formatTimeOfDay } from '../programs/localTime';
import {
  type CircadianProfile,
  MAX_CIRCADIAN_POINT_COUNT,
  MIN_CIRCADIAN_POINT_COUNT,
} from '../records/schemas';
import { getRecord } from '../records/selectors';
import type { ZoneChange, ZoneData } from '../records/zoneData';

export type CircadianDraft = Omit<CircadianProfile, 'id'>;

export const DEFAULT_CIRCADIAN_POINTS: CircadianPoint[] = [
  { time: '06:00', level: 30, cctK: 2700 },
  { time: '09:00', level: 90, cctK: 5000 },
  { time: '13:00', level: 100, cctK: 6500 },
  { time: '17:00', level: 70, cctK: 4000 },
  { time: '20:00', level: 35, cctK: 2700 },
];

/** A group that has no profile yet gets the default curve, disabled. */
export function getCircadianProfile(data: ZoneData, groupId: string): CircadianProfile {
  return (
    data.circadian.get(groupId) ?? { id: groupId, enabled: false, points: DEFAULT_CIRCADIAN_POINTS }
  );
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

function parsePoints(points: CircadianPoint[]): CircadianPoint[] {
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
