import type { Device, Timer } from '../records/schemas';
import { type MonthLimited, runsInMonth } from './months';
import type { TimeZone } from './timeZone';

export const MINUTES_PER_DAY = 24 * 60;
export const EVERY_DAY = 0x7f;

const MINUTE_MS = 60_000;
const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
/** The weekday index of 1 January 1970, where Monday is 0. */
const EPOCH_WEEKDAY_INDEX = 3;
/** No offset lasts less than a week, so a search in such steps misses no change. */
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const OFFSET_SEARCH_WEEK_COUNT = 53;
/** A timer may run in one month only, and daylight saving can skip its first run. */
const RUN_SEARCH_DAY_COUNT = 366 + 14;

/** When one scheduler entry runs. */
export interface ScheduledTime extends MonthLimited {
  minuteOfDay: number;
  weekdays: number;
  /** Absent for every day. */
  dayOfMonth?: number;
}

type ScheduledDays = Omit<ScheduledTime, 'minuteOfDay'>;

/** A daylight saving change that `lights` follow only when a phone connects after it. */
export interface ManualClockChange {
  timeMs: number;
  lights: Device[];
}

/** Converts "HH:mm" to minutes after midnight. */
export function parseTimeOfDay(time: string): number {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return hour * 60 + minute;
}

export function formatTimeOfDay(minuteOfDay: number): string {
  const minute = wrapMinuteOfDay(Math.round(minuteOfDay));
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function wrapMinuteOfDay(minute: number): number {
  return ((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function getMinuteOfDay(timeZone: TimeZone, timeMs: number): number {
  return wrapMinuteOfDay(Math.floor(timeMs / MINUTE_MS) + timeZone.getUtcOffsetMinutes(timeMs));
}

/** Monday is 0. */
export function getWeekdayIndex(timeZone: TimeZone, timeMs: number): number {
  const localMs = timeMs + timeZone.getUtcOffsetMinutes(timeMs) * MINUTE_MS;
  return (Math.floor(localMs / DAY_MS) + EPOCH_WEEKDAY_INDEX) % 7;
}

/** `dateMs` is midnight of the local date, as `Date.UTC` gives it. */
export function runsOnDate(days: ScheduledDays, dateMs: number): boolean {
  const date = new Date(dateMs);
  const weekdayIndex = (date.getUTCDay() + 6) % 7;
  return (
    (days.weekdays & (1 << weekdayIndex)) !== 0 &&
    runsInMonth(days, date.getUTCMonth()) &&
    (days.dayOfMonth === undefined || days.dayOfMonth === date.getUTCDate())
  );
}

/** Returns the first time after `afterMs` at which the timer fires, or null when it is disabled. */
export function findNextRunMs(
  timer: Pick<Timer, 'time' | 'enabled'> & ScheduledDays,
  timeZone: TimeZone,
  afterMs: number,
): number | null {
  if (!timer.enabled) return null;
  const offsetMs = timeZone.getUtcOffsetMinutes(afterMs) * MINUTE_MS;
  const today = Math.floor((afterMs + offsetMs) / DAY_MS);
  for (let day = today; day <= today + RUN_SEARCH_DAY_COUNT; day++) {
    if (!runsOnDate(timer, day * DAY_MS)) continue;
    const localMs = day * DAY_MS + parseTimeOfDay(timer.time) * MINUTE_MS;
    const runMs = listOccurrences(timeZone, localMs).find((timeMs) => timeMs > afterMs);
    if (runMs !== undefined) return runMs;
  }
  return null;
}

/** When a local clock shows `localMs`: never in the hour that spring skips, twice in autumn's. */
function listOccurrences(timeZone: TimeZone, localMs: number): number[] {
  const getOffsetMs = (timeMs: number): number => timeZone.getUtcOffsetMinutes(timeMs) * MINUTE_MS;
  return [localMs - DAY_MS, localMs + DAY_MS]
    .map((nearbyMs) => localMs - getOffsetMs(nearbyMs))
    .filter((timeMs) => timeMs + getOffsetMs(timeMs) === localMs);
}

/** Finds the next daylight saving change, to the minute. Returns null when a year has none. */
export function findNextOffsetChange(
  timeZone: TimeZone,
  afterMs: number,
): { timeMs: number; utcOffsetMinutes: number } | null {
  const currentOffset = timeZone.getUtcOffsetMinutes(afterMs);
  const hasChanged = (minute: number): boolean =>
    timeZone.getUtcOffsetMinutes(minute * MINUTE_MS) !== currentOffset;

  let low = Math.floor(afterMs / MINUTE_MS);
  for (let weekCount = 0; !hasChanged(low + MINUTES_PER_WEEK); weekCount++) {
    if (weekCount === OFFSET_SEARCH_WEEK_COUNT) return null;
    low += MINUTES_PER_WEEK;
  }
  let high = low + MINUTES_PER_WEEK;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (hasChanged(middle)) high = middle;
    else low = middle;
  }
  const timeMs = high * MINUTE_MS;
  return { timeMs, utcOffsetMinutes: timeZone.getUtcOffsetMinutes(timeMs) };
}
