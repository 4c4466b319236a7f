// What the timeline shows for one date, and the same in words.
import type { Dayjs } from 'dayjs';
import { formatCount, formatList } from '../../../domain/labels';
import type { RoomSchedule } from '../../../domain/planning/roomSchedules';
import { listLitSpans, type Span } from '../../../domain/programs/litSpans';
import {
  MINUTES_PER_DAY,
  parseTimeOfDay,
  runsOnDate,
  wrapMinuteOfDay,
} from '../../../domain/programs/localTime';
import { getSunDay, type SunDay } from '../../../domain/programs/sunTimes';
import { listTimerTimes } from '../../../domain/programs/timerTimes';
import type { TimeZone } from '../../../domain/programs/timeZone';
import { getOpenWeekdays, getWorkingHours } from '../../../domain/programs/workingHours';
import type { WorkingHours, Zone } from '../../../domain/records/schemas';
import { describeSunDay } from '../../location/describeLocation';
import type { Schedule } from '../ScheduleCard';
import type { ScheduleKind } from '../ScheduleIcon';

const MAX_LANE_COUNT = 3;
const MAX_SPOKEN_TIME_COUNT = 8;

export interface Marker {
  minuteOfDay: number;
  kind: ScheduleKind;
}

/** The outdoor rooms that are lit at the same times. */
interface Lane {
  label: string;
  spans: Span[];
}

export interface TimelineDay {
  date: Dayjs;
  /** Null on another day than today. */
  nowMinute: number | null;
  /** Null for a zone without a location. */
  sun: SunDay | null;
  openSpans: Span[];
  lanes: Lane[];
  /** In order of time. */
  markers: Marker[];
}

export interface TimelineInput {
  zone: Zone;
  timeZone: TimeZone;
  /** As `toLocalTime` gives it. */
  now: Dayjs;
  items: { schedule: Schedule; kind: ScheduleKind }[];
  outdoorSchedules: RoomSchedule[];
}

export function createTimelineDay(
  { zone, timeZone, now, items, outdoorSchedules }: TimelineInput,
  date: Dayjs,
): TimelineDay {
  const dateMs = date.valueOf();
  const sun = zone.location ? getSunDay(zone.location, timeZone, dateMs) : null;
  const markers = items
    .filter(({ schedule }) => schedule.enabled)
    .flatMap(({ schedule, kind }) =>
      listTimerTimes(zone, schedule)
        .filter((time) => runsOnDate(time, dateMs))
        .map(({ minuteOfDay }) => ({ minuteOfDay, kind })),
    );
  return {
    date,
    nowMinute: now.isSame(date, 'day') ? now.diff(date, 'minute') : null,
    sun,
    openSpans: listOpenSpans(getWorkingHours(zone), dateMs),
    lanes: listLanes(outdoorSchedules, dateMs, sun),
    markers: markers.sort((first, second) => first.minuteOfDay - second.minuteOfDay),
  };
}

function listOpenSpans(hours: WorkingHours, dateMs: number): Span[] {
  const minutes = [0, parseTimeOfDay(hours.start), parseTimeOfDay(hours.end)];
  const switchings = minutes.flatMap((minuteOfDay) => {
    const weekdays = getOpenWeekdays(hours, minuteOfDay);
    return [
      { minuteOfDay, weekdays, isOn: true },
      { minuteOfDay, weekdays: ~weekdays, isOn: false },
    ];
  });
  return listLitSpans(switchings, dateMs);
}

/** The parts of the day that `spans`, which are in order, leave free. */
export function listGaps(spans: Span[]): Span[] {
  return [...spans, { start: MINUTES_PER_DAY }]
    .map(({ start }, index) => ({ start: spans[index - 1]?.end ?? 0, end: start }))
    .filter(({ start, end }) => end > start);
}

function listLanes(schedules: RoomSchedule[], dateMs: number, sun: SunDay | null): Lane[] {
  const lanesByKey = new Map<string, { names: string[]; spans: Span[] }>();
  for (const { room, switchings } of schedules) {
    const scheduledSpans = listLitSpans(switchings, dateMs);
    const spans =
      room.duskToDawn?.method === 'lightSensor'
        ? limitToNight(scheduledSpans, sun)
        : scheduledSpans;
    if (spans.length === 0) continue;
    const key = JSON.stringify(spans);
    lanesByKey.set(key, { names: [...(lanesByKey.get(key)?.names ?? []), room.name], spans });
  }
  return [...lanesByKey.values()]
    .slice(0, MAX_LANE_COUNT)
    .map(({ names, spans }) => ({ label: formatList(names, 1), spans }));
}

/** A light sensor switches at about sunset and sunrise. Without a location, the times are unknown. */
function limitToNight(spans: Span[], sun: SunDay | null): Span[] {
  if (!sun || sun.polar === 'day') return [];
  return spans
    .flatMap(({ start, end }) => [
      { start, end: Math.min(end, sun.sunrise) },
      { start: Math.max(start, sun.sunset), end },
    ])
    .filter(({ start, end }) => end > start);
}

/** For a screen reader, in place of the drawing. */
export function describeTimelineDay(
  { date, nowMinute, sun, openSpans, lanes, markers }: TimelineDay,
  formatTime: (minuteOfDay: number) => string,
): string {
  const describeSpan = ({ start, end }: Span): string => {
    if (start === 0) return end === MINUTES_PER_DAY ? 'all day' : `until ${formatTime(end)}`;
    return end === MINUTES_PER_DAY
      ? `from ${formatTime(start)}`
      : `${formatTime(start)} to ${formatTime(wrapMinuteOfDay(end))}`;
  };
  const describeSpans = (spans: Span[]): string => formatList(spans.map(describeSpan));
  const times = [...new Set(markers.map(({ minuteOfDay }) => formatTime(minuteOfDay)))];
  return [
    `Timeline of ${date.format('dddd D MMMM')}`,
    nowMinute !== null && `Now ${formatTime(nowMinute)}`,
    sun && describeSunDay(sun, formatTime),
    openSpans.length > 0 ? `Working hours ${describeSpans(openSpans)}` : 'No working hours',
    ...lanes.map(({ label, spans }) => `${label} on ${describeSpans(spans)}`),
    markers.length > 0
      ? `${formatCount(markers.length, 'timer')}, at ${formatList(times, MAX_SPOKEN_TIME_COUNT)}`
      : 'No timer runs',
  ]
    .filter(Boolean)
    .join('. ');
}
