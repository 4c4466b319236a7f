import type { Timer, Zone } from '../records/schemas';
import { parseTimeOfDay, type ScheduledTime } from './localTime';
import { getMonths, limitToMonths } from './months';
import { planSunSchedule } from './sunTimes';

export type TimerSchedule = Pick<Timer, 'time' | 'sun' | 'weekdays' | 'months'>;

/** One for each scheduler entry. A sun timer has none while the zone has no location. */
export function listTimerTimes(zone: Zone, schedule: TimerSchedule): ScheduledTime[] {
  const { time, sun, weekdays, months } = schedule;
  if (sun) return planSunSchedule(zone, { ...sun, weekdays, months })?.times ?? [];
  return [{ minuteOfDay: parseTimeOfDay(time), weekdays, ...limitToMonths(getMonths(schedule)) }];
}
