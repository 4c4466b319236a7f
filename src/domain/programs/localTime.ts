import type { Clock } from '../../runtime/clock';
import type { Device, Timer } from '../records/schemas';

export const MINUTES_PER_DAY = 24 * 60;
export const EVERY_DAY = 0x7f;

const MINUTE_MS = 60_000;
const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
/** The weekday index of 1 January 1970, where Monday is 0. */
const EPOCH_WEEKDAY_INDEX = 3;
const OFFSET_SEARCH_DAY_COUNT = 370;

type TimeZone = Pick<Clock, 'getUtcOffsetMinutes'>;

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

/** Returns the first time after `afterMs` at which the timer fires, or null when it is disabled. */
export function findNextRunMs(
  timer: Pick<Timer, 'time' | 'weekdays' | 'enabled'>,
  timeZone: TimeZone,
  afterMs: number,
): number | null {
  if (!timer.enabled) return null;
  const offsetMs = timeZone.getUtcOffsetMinutes(afterMs) * MINUTE_MS;
  const today = Math.floor((afterMs + offsetMs) / DAY_MS);
  for (let day = today; day <= today + 7; day++) {
    const weekdayBit = 1 << ((day + EPOCH_WEEKDAY_INDEX) % 7);
    const localMs = day * DAY_MS + parseTimeOfDay(timer.time) * MINUTE_MS;
    const runMs = localMs - timeZone.getUtcOffsetMinutes(localMs - offsetMs) * MINUTE_MS;
    if (timer.weekdays & weekdayBit && runMs > afterMs) return runMs;
  }
  return null;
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
  for (let dayCount = 0; !hasChanged(low + MINUTES_PER_DAY); dayCount++) {
    if (dayCount === OFFSET_SEARCH_DAY_COUNT) return null;
    low += MINUTES_PER_DAY;
  }
  let high = low + MINUTES_PER_DAY;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (hasChanged(middle)) high = middle;
    else low = middle;
  }
  const timeMs = high * MINUTE_MS;
  return { timeMs, utcOffsetMinutes: timeZone.getUtcOffsetMinutes(timeMs) };
}
