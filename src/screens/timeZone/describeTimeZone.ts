import { findTimeZone, getCurrentTimeZoneId, type TimeZone } from '../../domain/programs/timeZone';

/** "New York" for "America/New_York". Undefined for a fixed offset, such as "Etc/GMT+5". */
function findCityName(id: string): string | undefined {
  if (!id.includes('/') || id.startsWith('Etc/')) return undefined;
  return getCurrentTimeZoneId(id).split('/').at(-1)?.replaceAll('_', ' ');
}

/** The city, or the fixed offset: the sign in "Etc/GMT+5" is the opposite of the usual one. */
export function getTimeZoneName(id: string): string {
  return findCityName(id) ?? formatUtcOffset(findTimeZone(id)?.getUtcOffsetMinutes(0) ?? 0);
}

/** "Berlin (UTC+1)", or "UTC+1" for a time zone without a city. */
export function describeTimeZone(timeZone: TimeZone, nowMs: number): string {
  const offset = formatUtcOffset(timeZone.getUtcOffsetMinutes(nowMs));
  const city = findCityName(timeZone.id);
  return city === undefined ? offset : `${city} (${offset})`;
}

function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}
