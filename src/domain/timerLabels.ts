// A timer's schedule in the user's words, for the screens and the report.
import dayjs from 'dayjs';

import { formatList } from './labels';
import { parseTimeOfDay } from './programs/localTime';
import { EVERY_MONTH, MONTH_INDEXES } from './programs/months';
import type { SunEvent, Timer } from './records/schemas';

export const SUN_EVENT_LABELS: Record<SunEvent, string> = { sunrise: 'Sunrise', sunset: 'Sunset' };

export const MONTH_NAMES = MONTH_INDEXES.map((index) =>
  dayjs('2024-01-01').month(index).format('MMMM'),
);

/** "07:00", "Sunset" or "30 min before sunset". */
export function describeTimerTime(
  { time, sun }: Pick<Timer, 'time' | 'sun'>,
  formatTime: (minuteOfDay: number) => string,
): string {
  if (!sun) return formatTime(parseTimeOfDay(time));
  const { event, offsetMinutes } = sun;
  if (offsetMinutes === 0) return SUN_EVENT_LABELS[event];
  return `${Math.abs(offsetMinutes)} min ${offsetMinutes < 0 ? 'before' : 'after'} ${event}`;
}

/** "Sep to Jun", or "Mar, Apr and Oct". A range can cross the new year. */
export function describeMonths(months: number): string {
  if (months === EVERY_MONTH) return 'All year';
  const includesMonth = (index: number): boolean => (months & (1 << ((index + 12) % 12))) !== 0;
  const getName = (index: number): string => MONTH_NAMES[index % 12]?.slice(0, 3) ?? '';
  const firstIndexes = MONTH_INDEXES.filter(
    (index) => includesMonth(index) && !includesMonth(index - 1),
  );
  const ranges = firstIndexes.flatMap((first) => {
    let last = first;
    while (includesMonth(last + 1)) last++;
    if (last === first) return getName(first);
    return last === first + 1
      ? [getName(first), getName(last)]
      : `${getName(first)} to ${getName(last)}`;
  });
  return formatList(ranges, ranges.length);
}
