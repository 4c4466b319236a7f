import type { WorkingHours, Zone } from '../records/schemas';
import { EVERY_DAY, formatTimeOfDay, parseTimeOfDay, wrapMinuteOfDay } from './localTime';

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
  return isAfterMidnight ? ((weekdays << 1) | (weekdays >> 6)) & EVERY_DAY : weekdays;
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
