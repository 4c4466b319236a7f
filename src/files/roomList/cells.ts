// Reads one cell of a room list. A cell that could mean two things is refused, with the fix.
import { parseDurationS } from '../../domain/durations';
import { ROOM_TYPE_LABELS } from '../../domain/labels';
import { parseLevel } from '../../domain/levels';
import { findNameProblem, MAX_NAME_LENGTH, parseName } from '../../domain/names';
import { findProfileByName } from '../../domain/profiles/profileEdits';
import {
  type ListedValues,
  MAX_EXPECTED_LIGHT_COUNT,
  MAX_OCCUPANCY_TIMEOUT_S,
  MIN_OCCUPANCY_TIMEOUT_S,
  MIN_TRIM,
  type RoomType,
  roomTypeSchema,
} from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';
import { formatDuration } from '../../domain/sensorBehaviour';
import type { Column } from './columns';

/** What the user has to do about a cell. */
export interface CellFix {
  fix: string;
}

const ROOM_TYPE_SYNONYMS: Partial<Record<RoomType, string[]>> = {
  privateOffice: ['enclosedoffice', 'singleoffice', 'officeprivate', 'officeenclosed'],
  openOffice: ['openplan', 'openplanoffice', 'officeopen', 'officeopenplan'],
  conferenceRoom: ['conference', 'meeting', 'meetingroom', 'boardroom'],
  classroom: ['class', 'lectureroom', 'trainingroom'],
  corridor: ['hallway', 'circulation'],
  stairwell: ['stair', 'stairway', 'staircase'],
  restroom: ['toilet', 'wc', 'washroom', 'bathroom'],
  storage: ['store', 'storeroom', 'storageroom'],
  warehouseAisle: ['aisle'],
  outdoor: ['exterior', 'outside'],
  other: ['lobby', 'reception', 'breakroom', 'kitchen', 'cafeteria', 'copyroom', 'library', 'gym'],
};

/** Bounds the time that the patterns take. */
const MAX_CELL_LENGTH = 200;
const PLAIN_NUMBER = /^\d+([.,]\d+)?$/;
/** "1,200" and "1.200" are 1200 in one country and 1.2 in another. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}(?!\d)/;
const AMBIGUOUS_NUMBER_FIX: CellFix = {
  fix: 'This could be thousands or decimals. Leave out the separator, or use fewer decimals.',
};

function toNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Rewrites "1 200" and "1.2E+01", as spreadsheets can format numbers. */
function normalizeCell(rawText: string): string {
  return rawText
    .normalize('NFKC')
    .replace(/^(\d{1,3}) (?=\d{3}\b)/, '$1')
    .replace(/^\d+([.,]\d+)?e[+-]?\d+$/i, (number) => String(toNumber(number)));
}

/** Of "Conference/Meeting", the first part decides. */
function findRoomType(text: string): RoomType | undefined {
  const key = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\/.*|[\s\p{P}]/gu, '')
    .replace(/([^s])s$/, '$1');
  return roomTypeSchema.options.find(
    (type) => type.toLowerCase() === key || ROOM_TYPE_SYNONYMS[type]?.includes(key),
  );
}

function readName(rawText: string): ListedValues | CellFix {
  const text = rawText.replace(/\s+/g, ' ');
  const problem = findNameProblem(text);
  if (problem === 'empty') return { fix: 'Give the room a name.' };
  if (problem === 'tooLong') return { fix: `Shorten it to ${MAX_NAME_LENGTH} characters.` };
  return { name: parseName(text) };
}

function readProfile(text: string, data: ZoneData): ListedValues | CellFix {
  const profileId = findProfileByName(data, text)?.id;
  return profileId ? { profileId } : { fix: 'Create a profile of this name in the zone first.' };
}

/** A profile is more specific than the type of the same name. */
function readType(text: string, data: ZoneData): ListedValues | CellFix {
  const profileId = findProfileByName(data, text)?.id;
  if (profileId) return { profileId };
  const roomType = findRoomType(text);
  if (roomType) return { roomType };
  if (/^offices?$/i.test(text)) return { fix: 'Write “Private office” or “Open office”.' };
  const types = Object.values(ROOM_TYPE_LABELS).join(', ');
  return { fix: `Create a profile of this name in the zone first, or use one of: ${types}.` };
}

function readCount(text: string): number | CellFix {
  const digits = text.replace(/\s*(lights?|luminaires?|fixtures?|pcs|nos?|nr|ea|x)\.?$/i, '');
  if (AMBIGUOUS_NUMBER.test(digits)) return AMBIGUOUS_NUMBER_FIX;
  const count = PLAIN_NUMBER.test(digits) ? toNumber(digits) : NaN;
  return Number.isInteger(count) && count <= MAX_EXPECTED_LIGHT_COUNT
    ? count
    : { fix: `Write a whole number from 0 to ${MAX_EXPECTED_LIGHT_COUNT}.` };
}

function readDurationS(text: string, { unit }: Column, minS: number): number | CellFix {
  if (AMBIGUOUS_NUMBER.test(text)) return AMBIGUOUS_NUMBER_FIX;
  if (/^\d+:\d\d$/.test(text))
    return { fix: 'This could be hours or minutes. Write it like “15 min”.' };
  const textWithUnit = PLAIN_NUMBER.test(text)
    ? `${text} ${unit ?? 'min'}`
    : text.replace(/^(\d+):(\d\d):(\d\d)$/, '$1 h $2 min $3 s').replace(/^(none|off)$/i, '0');
  const durationS = parseDurationS(textWithUnit);
  if (durationS !== null && durationS >= minS && durationS <= MAX_OCCUPANCY_TIMEOUT_S)
    return durationS;
  const range = `${formatDuration(minS)} to ${formatDuration(MAX_OCCUPANCY_TIMEOUT_S)}`;
  return { fix: `Write a time from ${range} with its unit, like “15 min” or “90 s”.` };
}

function readLevel(text: string, { unit }: Column, minLevel: number): number | CellFix {
  if (AMBIGUOUS_NUMBER.test(text)) return AMBIGUOUS_NUMBER_FIX;
  // A spreadsheet stores 70% as 0.7.
  const number = PLAIN_NUMBER.test(text) ? toNumber(text) : 0;
  if (number > 0 && number <= 1) {
    const percent = Math.round(number * 100);
    return { fix: `This could be ${number}% or ${percent}%. Write it with a % sign.` };
  }
  const level = parseLevel(text, unit === 'power' ? 'power' : 'level');
  return level !== null && level >= minLevel && level <= 100
    ? level
    : { fix: `Write a level from ${minLevel}% to 100%, like “70%” or “49% power”.` };
}

/** `rawText` is trimmed. An empty cell gives no value, except that a room needs a name. */
export function readCell(rawText: string, column: Column, data: ZoneData): ListedValues | CellFix {
  const { kind } = column;
  if (kind === 'name') return readName(rawText);
  if (kind === 'number') return {};
  if (rawText.length > MAX_CELL_LENGTH) return { fix: 'Keep only the value in this cell.' };
  const text = normalizeCell(rawText);
  if (/^(|[-–—]|n\/?a|tb[cd])$/i.test(text)) return {};
  const toValues = (result: number | CellFix): ListedValues | CellFix =>
    typeof result === 'number' ? { [kind]: result } : result;
  switch (kind) {
    case 'type':
      return readType(rawText, data);
    case 'profile':
      return readProfile(rawText, data);
    case 'lightCount':
      return toValues(readCount(text));
    case 'occupancyTimeoutS':
      return toValues(readDurationS(text, column, MIN_OCCUPANCY_TIMEOUT_S));
    case 'dimmedDurationS':
      return toValues(readDurationS(text, column, 0));
    case 'turnOnLevel':
      return toValues(readLevel(text, column, 1));
    case 'highEndTrim':
      return toValues(readLevel(text, column, MIN_TRIM));
    case 'dimmedLevel':
    case 'vacancyLevel':
      return toValues(readLevel(text, column, 0));
  }
}
