import { joinDetails } from '../../domain/labels';
import { parseTimeOfDay } from '../../domain/programs/localTime';
import { getClosedMinutes, isAlwaysOpen } from '../../domain/programs/workingHours';
import type { WorkingHours } from '../../domain/records/schemas';
import { describeWeekdays } from '../timers/describeTimer';

/** "Weekdays · 07:00 to 18:00". */
export function describeWorkingHours(
  hours: WorkingHours,
  formatTime: (minuteOfDay: number) => string,
): string {
  if (isAlwaysOpen(hours)) return 'Always open';
  const [start, end] = [hours.start, hours.end].map((time) => formatTime(parseTimeOfDay(time)));
  const times = getClosedMinutes(hours) === 0 ? `24 hours from ${start}` : `${start} to ${end}`;
  return joinDetails(describeWeekdays(hours.weekdays), times);
}
