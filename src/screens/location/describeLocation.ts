import { findCityLocation } from '../../domain/location';
import { MINUTES_PER_DAY, wrapMinuteOfDay } from '../../domain/programs/localTime';
import type { SunDay } from '../../domain/programs/sunTimes';
import type { TimeZone } from '../../domain/programs/timeZone';
import type { Location } from '../../domain/records/schemas';

/** The west of China, at 3 hours, is the furthest that a clock is from the sun. */
const MAX_CLOCK_DIFFERENCE_MINUTES = 200;
const MAX_LATITUDE_DIFFERENCE = 30;
const MINUTES_PER_DEGREE = MINUTES_PER_DAY / 360;

/** False for most lost minus signs and swapped numbers. */
export function fitsTimeZone(location: Location, timeZone: TimeZone, nowMs: number): boolean {
  const aheadMinutes = wrapMinuteOfDay(
    timeZone.getUtcOffsetMinutes(nowMs) - location.longitude * MINUTES_PER_DEGREE,
  );
  const city = findCityLocation(timeZone) ?? location;
  return (
    Math.min(aheadMinutes, MINUTES_PER_DAY - aheadMinutes) <= MAX_CLOCK_DIFFERENCE_MINUTES &&
    Math.abs(location.latitude - city.latitude) <= MAX_LATITUDE_DIFFERENCE
  );
}

/** "Sunrise 08:02 · Sunset 16:14". */
export function describeSunDay(
  { sunrise, sunset, polar }: SunDay,
  formatTime: (minuteOfDay: number) => string,
): string {
  if (polar) return polar === 'day' ? 'The sun doesn’t set' : 'The sun doesn’t rise';
  return `Sunrise ${formatTime(wrapMinuteOfDay(sunrise))} · Sunset ${formatTime(wrapMinuteOfDay(sunset))}`;
}
