// When scheduler entries have a light on. A date is its local midnight, as `Date.UTC` gives it.
import { MINUTES_PER_DAY, runsOnDate, type ScheduledTime } from './localTime';

const DAY_MS = MINUTES_PER_DAY * 60_000;
const DAYS_PER_WEEK = 7;

export interface Switching extends ScheduledTime {
  isOn: boolean;
}

/** In minutes after midnight. */
export interface Span {
  start: number;
  end: number;
}

/**
 * The spans within `dayCount` days from `dateMs`, in minutes after its midnight. The week before
 * decides whether the light is on at first.
 */
export function listLitSpans(switchings: Switching[], dateMs: number, dayCount = 1): Span[] {
  const sorted = [...switchings].sort((first, second) => first.minuteOfDay - second.minuteOfDay);
  const spans: Span[] = [];
  let start: number | null = null;
  for (let dayIndex = -DAYS_PER_WEEK; dayIndex < dayCount; dayIndex++) {
    for (const { minuteOfDay, isOn } of sorted.filter((each) =>
      runsOnDate(each, dateMs + dayIndex * DAY_MS),
    )) {
      const minute = Math.max(0, dayIndex * MINUTES_PER_DAY + minuteOfDay);
      if (!isOn && start !== null && minute > start) spans.push({ start, end: minute });
      start = isOn ? (start ?? minute) : null;
    }
  }
  return start === null ? spans : [...spans, { start, end: dayCount * MINUTES_PER_DAY }];
}
