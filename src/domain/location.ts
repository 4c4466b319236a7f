import CITY_LOCATIONS from './cityLocations.json';
import { getCurrentTimeZoneId, type TimeZone } from './programs/timeZone';
import type { Location } from './records/schemas';

/** Of the city that names the time zone. Undefined for a fixed offset, such as "UTC". */
export function findCityLocation({ id }: TimeZone): Location | undefined {
  const locations: Partial<Record<string, number[]>> = CITY_LOCATIONS;
  const [latitude, longitude] = locations[getCurrentTimeZoneId(id)] ?? [];
  return latitude === undefined || longitude === undefined ? undefined : { latitude, longitude };
}

/** "51.51° N, 0.13° W". A hundredth of a degree moves the sun by a few seconds. */
export function formatLocation({ latitude, longitude }: Location): string {
  const format = (degrees: number, [positive, negative]: string): string =>
    `${Math.abs(degrees).toFixed(2)}° ${degrees < 0 ? negative : positive}`;
  return `${format(latitude, 'NS')}, ${format(longitude, 'EW')}`;
}

const NUMBER = String.raw`[+-]?\d+(?:\.\d+)?`;
const MAP_LINK = new RegExp(
  `(?:@|geo:|[?&](?:q|ll|query|coordinate)=)(${NUMBER})(?:,|%2c)(${NUMBER})`,
);
const TOKEN = new RegExp(String.raw`${NUMBER}|[a-z]+|°`, 'g');
const LABEL = /\b(?:lat|latitude|lon|long|longitude|lng)\b/g;

/**
 * Reads decimal degrees, or degrees with minutes and seconds, with signs or compass letters, or a link
 * to a map. Returns null for text that it cannot read without guessing.
 */
export function parseLocation(text: string): Location | null {
  const angles = splitAngles(listTokens(text));
  if (angles.length !== 2) return null;
  const [first = [], second = []] = /[ew]/.test(angles[0]?.join() ?? '')
    ? angles.reverse()
    : angles;
  const latitude = parseAngle(first, 'n', 's');
  const longitude = parseAngle(second, 'e', 'w');
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) return null;
  return { latitude, longitude };
}

/** Numbers, words and degree signs. */
function listTokens(text: string): string[] {
  const normalized = text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .toLowerCase();
  const linked = MAP_LINK.exec(normalized);
  if (linked) return linked.slice(1);
  const hasDecimalPoint = /\d\.\d/.test(normalized);
  const decimal = hasDecimalPoint ? normalized : normalized.replace(/(\d+),(\d+)/g, '$1.$2');
  // Labels in the other order would swap the numbers.
  if (/\b(?:lon|lng).*\blat/.test(decimal)) return [];
  return decimal.replace(LABEL, '').match(TOKEN) ?? [];
}

/** Splits at the compass letters, else before each number with a degree sign, else between all numbers. */
function splitAngles(tokens: string[]): string[][] {
  const isLetter = (token = ''): boolean => /^[a-z]/.test(token);
  const startsAngle = (index: number): boolean => {
    if (isLetter(tokens[0])) return isLetter(tokens[index]);
    if (tokens.some(isLetter)) return isLetter(tokens[index - 1]);
    return !tokens.includes('°') || tokens[index + 1] === '°';
  };
  const angles: string[][] = [];
  tokens.forEach((token, index) => {
    if (index === 0 || startsAngle(index)) angles.push([]);
    if (token !== '°') angles.at(-1)?.push(token);
  });
  return angles;
}

/** In degrees, rounded as `formatLocation` shows them. NaN if `tokens` are not one angle. */
function parseAngle(tokens: string[], positive: string, negative: string): number {
  const numbers = tokens.filter((token) => token !== positive && token !== negative);
  const [degrees = NaN, ...fractions] = numbers.map(Number);
  const [minutes = 0, seconds = 0] = fractions;
  const hasMinus = numbers[0]?.startsWith('-') ?? false;
  const isValid =
    fractions.length <= 2 &&
    fractions.every((value) => value >= 0 && value < 60 && Number.isInteger(degrees)) &&
    !(hasMinus && tokens.includes(positive));
  if (!isValid) return NaN;
  const hundredths = Math.round((Math.abs(degrees) + minutes / 60 + seconds / 3600) * 100);
  return (hasMinus || tokens.includes(negative) ? 0 - hundredths : hundredths) / 100;
}
