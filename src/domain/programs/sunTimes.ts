// A scheduler entry has one time of day, so sunrise or sunset takes an entry for each set of months.
import { getTimes } from 'suncalc';

import type { Location, SunEvent, Zone } from '../records/schemas';
import { EVERY_DAY, MINUTES_PER_DAY, type ScheduledTime, wrapMinuteOfDay } from './localTime';
import { EVERY_MONTH, limitToMonths, MONTH_INDEXES, type MonthLimited } from './months';
import { findTimeZone, type TimeZone, UTC } from './timeZone';

/** More gain little, since a month with a daylight saving change alone is off by 40 to 60 min. */
export const MAX_SUN_ENTRY_COUNT = 4;
/** No further entry is spent on a smaller error. */
const ACCEPTED_ERROR_MINUTES = 20;
/**
 * Fixed, so that the plan does not change by itself. It lies ahead, so that it has the time zone's
 * present rules, and its autumn changes fall on their latest dates, where the error is largest.
 */
const REFERENCE_YEAR = 2032;
const MINUTE_MS = 60_000;
const NOON_MINUTE = MINUTES_PER_DAY / 2;

/** In minutes after local midnight. A sunset after the next midnight has 1,440 or more. */
export interface SunDay extends Record<SunEvent, number> {
  /** Set where the sun neither rises nor sets. Both times are then solar noon, or solar midnight. */
  polar?: 'day' | 'night';
}

export interface SunSchedule {
  /** At most `MAX_SUN_ENTRY_COUNT`, with disjoint months. */
  times: ScheduledTime[];
  /** The largest difference from the real event, early or late. */
  errorMinutes: number;
}

export interface SunRule extends MonthLimited {
  event: SunEvent;
  /** Negative before the event. */
  offsetMinutes?: number;
  weekdays?: number;
}

/** The earliest and the latest time of an event in `months`. */
interface TimeRange {
  months: number;
  earliest: number;
  latest: number;
}

const monthRangesBySite = new Map<string, Record<SunEvent, TimeRange[]>>();
const entryRangesByRule = new Map<string, TimeRange[]>();

/** `localDateMs` is midnight of the local date, as `Date.UTC` gives it. */
export function getSunDay(location: Location, timeZone: TimeZone, localDateMs: number): SunDay {
  const localNoonMs = localDateMs + NOON_MINUTE * MINUTE_MS;
  const getOffsetMs = (timeMs: number): number => timeZone.getUtcOffsetMinutes(timeMs) * MINUTE_MS;
  const noonMs = localNoonMs - getOffsetMs(localNoonMs - getOffsetMs(localNoonMs));
  const times = getTimes(new Date(noonMs), location.latitude, location.longitude);
  const toMinute = (date: Date): number =>
    Math.round(NOON_MINUTE + (date.getTime() - noonMs) / MINUTE_MS);
  const solarNoon = toMinute(times.solarNoon);
  if (times.alwaysDown) return { sunrise: solarNoon, sunset: solarNoon, polar: 'night' };
  return {
    sunrise: times.sunrise ? toMinute(times.sunrise) : solarNoon - NOON_MINUTE,
    sunset: times.sunset ? toMinute(times.sunset) : solarNoon + NOON_MINUTE,
    ...(times.alwaysUp && { polar: 'day' }),
  };
}

/**
 * Null for a zone without a location. A month of polar night has only its sunset, at noon, and one of
 * polar day only its sunrise, so lights that follow both stay on or off.
 */
export function planSunSchedule(
  { location, timeZone }: Pick<Zone, 'location' | 'timeZone'>,
  { event, offsetMinutes = 0, weekdays = EVERY_DAY, months = EVERY_MONTH }: SunRule,
): SunSchedule | null {
  if (!location) return null;
  const ranges = getEntryRanges(location, findTimeZone(timeZone) ?? UTC, event, months);
  return {
    times: ranges.map((range) => ({
      ...wrapTime(Math.round((range.earliest + range.latest) / 2) + offsetMinutes, weekdays),
      ...limitToMonths(range.months),
    })),
    errorMinutes: Math.max(
      0,
      ...ranges.map(({ earliest, latest }) => Math.ceil((latest - earliest) / 2)),
    ),
  };
}

/** A time that crosses midnight runs on the preceding or the following weekdays. */
function wrapTime(minute: number, weekdays: number): ScheduledTime {
  const dayShift = (Math.floor(minute / MINUTES_PER_DAY) + 7) % 7;
  return {
    minuteOfDay: wrapMinuteOfDay(minute),
    weekdays: ((weekdays << dayShift) | (weekdays >> (7 - dayShift))) & EVERY_DAY,
  };
}

/** The fewest ranges within `errorMinutes` of their middle, or as wide as the widest month. */
function joinRanges(monthRanges: TimeRange[], errorMinutes: number): TimeRange[] {
  const ranges: TimeRange[] = [];
  const widest = Math.max(...monthRanges.map(({ earliest, latest }) => latest - earliest));
  const maxWidth = Math.max(2 * errorMinutes, widest);
  for (const month of [...monthRanges].sort(
    (a, b) => a.earliest - b.earliest || a.months - b.months,
  )) {
    const range = ranges.find(({ earliest }) => month.latest - earliest <= maxWidth);
    if (range) {
      range.months |= month.months;
      range.latest = Math.max(range.latest, month.latest);
    } else {
      ranges.push({ ...month });
    }
  }
  return ranges;
}

/** Memoised, since it computes every day of a year and tries each error in turn. */
function getEntryRanges(
  location: Location,
  timeZone: TimeZone,
  event: SunEvent,
  months: number,
): TimeRange[] {
  const siteKey = [location.latitude, location.longitude, timeZone.id].join();
  const ruleKey = [siteKey, event, months].join();
  const knownRanges = entryRangesByRule.get(ruleKey);
  if (knownRanges) return knownRanges;

  const siteRanges = monthRangesBySite.get(siteKey) ?? computeMonthRanges(location, timeZone);
  monthRangesBySite.set(siteKey, siteRanges);
  const monthRanges = siteRanges[event].filter((range) => range.months & months);
  let errorMinutes = ACCEPTED_ERROR_MINUTES;
  while (joinRanges(monthRanges, errorMinutes).length > MAX_SUN_ENTRY_COUNT) errorMinutes++;
  const ranges = joinRanges(monthRanges, errorMinutes);
  entryRangesByRule.set(ruleKey, ranges);
  return ranges;
}

function computeMonthRanges(location: Location, timeZone: TimeZone): Record<SunEvent, TimeRange[]> {
  const daysByMonth = MONTH_INDEXES.map((monthIndex) => {
    const dayCount = new Date(Date.UTC(REFERENCE_YEAR, monthIndex + 1, 0)).getUTCDate();
    return Array.from({ length: dayCount }, (_, index) =>
      getSunDay(location, timeZone, Date.UTC(REFERENCE_YEAR, monthIndex, index + 1)),
    );
  });
  const listRanges = (event: SunEvent, absentIn: SunDay['polar']): TimeRange[] =>
    daysByMonth.flatMap((days, monthIndex) => {
      const minutes = days.filter(({ polar }) => polar !== absentIn).map((day) => day[event]);
      if (minutes.length === 0) return [];
      return {
        months: 1 << monthIndex,
        earliest: Math.min(...minutes),
        latest: Math.max(...minutes),
      };
    });
  return { sunrise: listRanges('sunrise', 'night'), sunset: listRanges('sunset', 'day') };
}
