import type { CircadianProfile, WorkingHours } from '../records/schemas';
import { EVERY_DAY, MINUTES_PER_DAY, parseTimeOfDay, wrapMinuteOfDay } from './localTime';
import { getOpenWeekdays } from './workingHours';

export type CircadianPoint = CircadianProfile['points'][number];

export interface CurveValue {
  level: number;
  cctK: number;
}

/** One scene recall: the fade from the previous point's value to this point's. */
export interface CurveStep {
  from: CurveValue;
  to: CurveValue;
  pointMinute: number;
  /** The time since the previous point. */
  intervalMinutes: number;
  startMinute: number;
  fadeS: number;
  weekdays: number;
  /**
   * `lit` brings the light to `to.level`. The others recall Standby, so `to.level` is only the
   * turn-on level. A `ramp` directly follows a `standby` step, and fades only the colour temperature.
   */
  kind: 'lit' | 'standby' | 'ramp';
}

export const CCT_STEP_K = 50;
export const SHORT_FADE_S = 2;
/** A lower point would darken an occupied room. */
export const MIN_AUTOMATIC_POINT_LEVEL = 10;

/** Lets the short fade of the preceding step end. */
const RAMP_DELAY_S = SHORT_FADE_S + 1;

/** A transition time has at most 62 steps of 10 s or 10 min (Mesh Model 1.1, section 3.1.3). */
const LONG_FADE_STEP_MINUTES = 10;
const MAX_FADE_MINUTES = 62 * LONG_FADE_STEP_MINUTES;

export function roundCct(cctK: number): number {
  return Math.round(cctK / CCT_STEP_K) * CCT_STEP_K;
}

export function sortPoints(points: CircadianPoint[]): CircadianPoint[] {
  return [...points].sort((first, second) => first.time.localeCompare(second.time));
}

/**
 * The curve as the lights follow it. Without automatic control, the longest fade that fits ends at
 * each point. With it, a recall restarts the occupancy timeout, so a short fade starts at the point.
 */
export function listCurveSteps(points: CircadianPoint[], isAutomatic: boolean): CurveStep[] {
  const getValue = ({ level, cctK }: CircadianPoint): CurveValue => ({
    level: isAutomatic ? Math.max(level, MIN_AUTOMATIC_POINT_LEVEL) : level,
    cctK: roundCct(cctK),
  });
  const sorted = sortPoints(points);
  return sorted.map((point, index) => {
    const previous = sorted.at(index - 1) ?? point;
    const pointMinute = parseTimeOfDay(point.time);
    const intervalMinutes = wrapMinuteOfDay(pointMinute - parseTimeOfDay(previous.time));
    const fadeMinutes = isAutomatic ? 0 : getLongestFadeMinutes(intervalMinutes);
    return {
      from: getValue(previous),
      to: getValue(point),
      pointMinute,
      intervalMinutes,
      startMinute: wrapMinuteOfDay(pointMinute - fadeMinutes),
      fadeS: fadeMinutes * 60 || SHORT_FADE_S,
      weekdays: EVERY_DAY,
      kind: 'lit',
    };
  });
}

/**
 * The curve as lights with motion input follow it. A point in working hours is lit, on working days.
 * Any other is a Standby recall. A ramp joins two such points that enclose the working hours.
 */
export function listSensorCurveSteps(points: CircadianPoint[], hours: WorkingHours): CurveStep[] {
  return listCurveSteps(points, true).flatMap((step): CurveStep[] => {
    const { from, to, pointMinute, intervalMinutes } = step;
    const openWeekdays = getOpenWeekdays(hours, pointMinute);
    if (openWeekdays !== 0) return [{ ...step, weekdays: openWeekdays }];

    const previousMinute = wrapMinuteOfDay(pointMinute - intervalMinutes);
    const enclosesWorkingHours =
      getOpenWeekdays(hours, previousMinute) === 0 &&
      wrapMinuteOfDay(parseTimeOfDay(hours.start) - previousMinute) < intervalMinutes;
    if (!enclosesWorkingHours) return [{ ...step, kind: 'standby' }];

    const ramp: CurveStep = {
      ...step,
      kind: 'ramp',
      to: { level: from.level, cctK: to.cctK },
      startMinute: previousMinute + RAMP_DELAY_S / 60,
      fadeS: getLongestFadeMinutes(intervalMinutes - 1) * 60,
    };
    return to.level === from.level ? [ramp] : [ramp, { ...step, kind: 'standby', from: ramp.to }];
  });
}

/** The step that started last. `steps` must not be empty. */
export function findCurrentStep(steps: CurveStep[], minuteOfDay: number): CurveStep {
  const getAge = (step: CurveStep): number => wrapMinuteOfDay(minuteOfDay - step.startMinute);
  return steps.reduce((latest, step) => (getAge(step) <= getAge(latest) ? step : latest));
}

export function getCurveValue(steps: CurveStep[], minuteOfDay: number): CurveValue {
  const { from, to, startMinute, fadeS } = findCurrentStep(steps, minuteOfDay);
  const progress = Math.min(1, (wrapMinuteOfDay(minuteOfDay - startMinute) * 60) / fadeS);
  return {
    level: Math.round(from.level + (to.level - from.level) * progress),
    cctK: Math.round(from.cctK + (to.cctK - from.cctK) * progress),
  };
}

/** The vertices of the curve's polyline, from minute 0 to minute 1440. */
export function listCurveVertices(steps: CurveStep[]): (CurveValue & { minuteOfDay: number })[] {
  const corners = steps.flatMap(({ startMinute, fadeS }) => [
    startMinute,
    wrapMinuteOfDay(startMinute + fadeS / 60),
  ]);
  return [...new Set([0, ...corners, MINUTES_PER_DAY])]
    .sort((first, second) => first - second)
    .map((minuteOfDay) => ({ minuteOfDay, ...getCurveValue(steps, minuteOfDay) }));
}

export function getLongestFadeMinutes(intervalMinutes: number): number {
  if (intervalMinutes < LONG_FADE_STEP_MINUTES) return intervalMinutes;
  return Math.min(MAX_FADE_MINUTES, intervalMinutes - (intervalMinutes % LONG_FADE_STEP_MINUTES));
}
