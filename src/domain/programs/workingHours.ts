import type { WorkingHours, Zone } from '../records/schemas';
import {
  EVERY_DAY,
  formatTimeOfDay,
  getMinuteOfDay,
  getWeekdayIndex,
  parseTimeOfDay,
  wrapMinuteOfDay,
} from './localTime';
import type { TimeZone } from './timeZone';

export const DEFAULT_WORKING_HOURS: WorkingHours = {
  weekdays: 0b0011111,
  start: '07:00',
  end: '18:00',
};

const DEFAULT_RETURN_TIME = '04:00';

/** The zone's recall that ends overrides. `weekdays` is 0 in a zone that is always open. */
export interface NightlyReturn {
  time: string;
  weekdays: number;
  enabled: boolean;
}

export interface WeeklyTime {
  minuteOfDay: number;
  weekdays: number;
}

export function getWorkingHours(zone: Zone): WorkingHours {
  return zone.workingHours ?? DEFAULT_WORKING_HOURS;
}

/** The minutes between two shifts on consecutive days. 0 for shifts of 24 hours. */
export function getClosedMinutes({ start, end }: WorkingHours): number {
  return wrapMinuteOfDay(parseTimeOfDay(start) - parseTimeOfDay(end));
}

export function isAlwaysOpen(hours: WorkingHours): boolean {
  return hours.weekdays === EVERY_DAY && getClosedMinutes(hours) === 0;
}

/** The weekdays on which `minuteOfDay` lies in working hours. */
export function getOpenWeekdays(hours: WorkingHours, minuteOfDay: number): number {
  const { weekdays, start, end } = hours;
  if (wrapMinuteOfDay(minuteOfDay - parseTimeOfDay(end)) < getClosedMinutes(hours)) return 0;
  const isAfterMidnight = minuteOfDay < parseTimeOfDay(start);
  return isAfterMidnight ? getFollowingWeekdays(weekdays) : weekdays;
}

export function isInWorkingHours(hours: WorkingHours, timeZone: TimeZone, timeMs: number): boolean {
  const openWeekdays = getOpenWeekdays(hours, getMinuteOfDay(timeZone, timeMs));
  return (openWeekdays & (1 << getWeekdayIndex(timeZone, timeMs))) !== 0;
}

/** When working hours begin. Shifts of 24 hours on consecutive days count as one. */
export function getOpening(hours: WorkingHours): WeeklyTime {
  const continued = getClosedMinutes(hours) === 0 ? getFollowingWeekdays(hours.weekdays) : 0;
  return { minuteOfDay: parseTimeOfDay(hours.start), weekdays: hours.weekdays & ~continued };
}

/** When working hours end, which for a night shift is on the following day. */
export function getClosing(hours: WorkingHours): WeeklyTime {
  const { weekdays, start, end } = hours;
  const ending = end <= start ? getFollowingWeekdays(weekdays) : weekdays;
  const continued = getClosedMinutes(hours) === 0 ? weekdays : 0;
  return { minuteOfDay: parseTimeOfDay(end), weekdays: ending & ~continued };
}

function getFollowingWeekdays(weekdays: number): number {
  return ((weekdays << 1) | (weekdays >> 6)) & EVERY_DAY;
}

/** True outside working hours, and for any time if the shifts leave only whole days free. */
export function isValidReturnTime(hours: WorkingHours, time: string): boolean {
  return getClosedMinutes(hours) === 0 || getOpenWeekdays(hours, parseTimeOfDay(time)) === 0;
}

/** A time that the working hours have come to cover gives way to the middle of the closed hours. */
export function getNightlyReturn(zone: Zone): NightlyReturn {
  const hours = getWorkingHours(zone);
  const preferredTime = zone.nightlyReturnTime ?? DEFAULT_RETURN_TIME;
  const time = isValidReturnTime(hours, preferredTime)
    ? preferredTime
    : formatTimeOfDay(parseTimeOfDay(hours.end) + Math.floor(getClosedMinutes(hours) / 2));
  return {
    time,
    weekdays: EVERY_DAY & ~getOpenWeekdays(hours, parseTimeOfDay(time)),
    enabled: zone.isNightlyReturnEnabled ?? true,
  };
}
