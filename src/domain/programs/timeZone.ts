import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const MINUTE_MS = 60_000;

export interface TimeZone {
  /** An IANA name, such as "Europe/Berlin". */
  readonly id: string;
  /** Positive east of Greenwich. */
  getUtcOffsetMinutes(timeMs: number): number;
}

export const UTC: TimeZone = { id: 'UTC', getUtcOffsetMinutes: () => 0 };

/** The former name of each renamed time zone. Some phones know only that one. */
const FORMER_IDS = new Map([
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
]);

const timeZonesById = new Map<string, TimeZone | null>();

/**
 * Returns the phone's rules for the time zone, or null when it has none. They come from `Intl` by
 * name, because Hermes keeps the offset of `Date` after the phone has changed its time zone.
 */
export function findTimeZone(id: string | null | undefined): TimeZone | null {
  if (!id) return null;
  if (!timeZonesById.has(id)) {
    const format = createFormat(id) ?? createFormat(FORMER_IDS.get(id) ?? id);
    timeZonesById.set(
      id,
      format && { id, getUtcOffsetMinutes: (timeMs) => readOffsetMinutes(format, timeMs) },
    );
  }
  return timeZonesById.get(id) ?? null;
}

export function getCurrentTimeZoneId(id: string): string {
  return [...FORMER_IDS].find(([, formerId]) => formerId === id)?.[0] ?? id;
}

/** A value whose fields and formats are those of a clock in `timeZone`. */
export function toLocalTime(timeZone: TimeZone, timeMs: number): Dayjs {
  return dayjs.utc(timeMs).add(timeZone.getUtcOffsetMinutes(timeMs), 'minute');
}

function createFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    // The name is unknown. On Android, Hermes may wrap the RangeError in another type.
    return null;
  }
}

/** Parses the text, since Hermes on iOS gets `formatToParts` wrong. Midnight may read as hour 24. */
function readOffsetMinutes(format: Intl.DateTimeFormat, timeMs: number): number {
  const text = format.format(timeMs);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = (
    text.match(/\d+/g) ?? []
  ).map(Number);
  const localMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  if (Number.isNaN(localMs)) throw new Error(`Expected "M/D/YYYY, H:mm" from Intl, got "${text}"`);
  return localMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
}
