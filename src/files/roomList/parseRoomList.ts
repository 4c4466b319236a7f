import Papa from 'papaparse';

import { normalizeNameForMatch } from '../../domain/names';
import type { ListedValues } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';
import type { ListedRoom } from '../../domain/roomList/importRoomList';
import { readCell } from './cells';
import { type Column, type ColumnKind, findColumn } from './columns';
import {
  assertRoomListSize,
  type CellProblem,
  MAX_LISTED_ROOM_COUNT,
  RoomListError,
} from './RoomListError';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 20;
const MAX_COLUMN_COUNT = 100;
const MAX_HEADING_LENGTH = 80;
const UNIT_CELL = /^[([]?(|-|%|s|sec|seconds|min|minutes|h|pcs|% ?power|w|lx|lux|m2|m²)[)\]]?$/i;
const TOTAL_CELL = /^((sub|grand)[ -]?)?(totals?|sum):?$/i;
const TOTAL_NAME = /^((sub|grand)[ -]?)?totals?\b/i;

export interface RoomList {
  rooms: ListedRoom[];
  /** The headings of the columns that were not read. */
  unusedHeadings: string[];
  /** The texts in the name column that are no rooms, such as "Ground floor" and "Total". */
  skippedNames: string[];
}

interface Line {
  lineNumber: number;
  /** With the room number. */
  name: string;
  cells: string[];
}

interface Header {
  delimiter: string;
  lineIndex: number;
  /** 2 with a line of units under the headings. */
  lineCount: number;
  headings: string[];
  columns: Column[];
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch (cause) {
    throw new RoomListError({ code: 'notUtf8' }, { cause });
  }
}

function readHeader(table: string[][], lineIndex: number, delimiter: string): Header {
  const [cells = [], nextCells = []] = table
    .slice(lineIndex, lineIndex + 2)
    .map((line) => line.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim()));
  const hasUnitLine = nextCells.every((cell) => UNIT_CELL.test(cell));
  const headings = cells.map((cell, index) =>
    hasUnitLine && nextCells[index] ? `${cell} ${nextCells[index]}` : cell,
  );
  const foundColumns = headings.flatMap((heading, index) => {
    if (heading.length > MAX_HEADING_LENGTH) return [];
    const firstCells = table.slice(lineIndex + 1).map((line) => line[index] ?? '');
    return findColumn(heading, index, firstCells) ?? [];
  });
  const hasName = foundColumns.some(({ kind }) => kind === 'name');
  const columns = foundColumns.map((column): Column =>
    column.kind === 'number' && !hasName ? { ...column, kind: 'name' } : column,
  );
  return { delimiter, lineIndex, lineCount: hasUnitLine ? 2 : 1, headings, columns };
}

/**
 * The line and delimiter that give the most known headings. Papa Parse's own guess counts fields,
 * which a title and decimal commas mislead.
 */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_TITLE_LINE_COUNT + 2 });
    return data.map((_, lineIndex) => readHeader(data, lineIndex, delimiter));
  });
  const [header] = candidates
    .filter(({ columns }) => columns.some(({ kind }) => kind === 'name'))
    .sort((first, second) => second.columns.length - first.columns.length);
  if (!header) throw new RoomListError({ code: 'noHeader' });
  return header;
}

function listRepeatedColumns({ columns, lineIndex }: Header): CellProblem[] {
  return columns.flatMap((column) => {
    const first = columns.find(({ kind }) => kind === column.kind) ?? column;
    if (first === column) return [];
    const fix = `It means the same as the column “${first.heading}”. Rename or remove one of them.`;
    return { lineNumber: lineIndex + 1, value: column.heading, fix };
  });
}

/** "101" and "Art" give "101 Art", since a list with numbers often repeats its names. */
function joinNumberAndName(number: string, name: string): string {
  return name.split(/\s+/).includes(number) ? name : `${number} ${name}`.trim();
}

/** Splits the lines under the header into rooms and others. Empty lines and repeated headers are neither. */
function splitLines(table: string[][], header: Header): { lines: Line[]; skippedNames: string[] } {
  const { columns, headings } = header;
  const findIndex = (kind: ColumnKind): number =>
    columns.find((column) => column.kind === kind)?.index ?? -1;
  const [numberIndex, nameIndex] = [findIndex('number'), findIndex('name')];
  const filledLines = table
    .map((rawCells, index): Line => {
      const cells = rawCells.map((cell) => cell.trim());
      const name = joinNumberAndName(cells[numberIndex] ?? '', cells[nameIndex] ?? '');
      return { lineNumber: index + 1, name, cells };
    })
    .slice(header.lineIndex + header.lineCount)
    .filter(({ cells }) => columns.some(({ index }) => cells[index]))
    .filter(({ cells }) => cells[nameIndex] !== headings[nameIndex]);
  // Among lines with values, one with a single text is a subheading or a note.
  const hasValues = ({ cells }: Line): boolean =>
    cells.some((cell, index) => cell !== '' && index !== nameIndex && index !== numberIndex);
  const hasNumberAndName = ({ cells }: Line): boolean =>
    Boolean(cells[numberIndex] && cells[nameIndex]);
  const isTotal = ({ name, cells }: Line): boolean =>
    TOTAL_NAME.test(name) || cells.some((cell) => TOTAL_CELL.test(cell));
  const needsValues = filledLines.some(hasValues);
  const isRoom = (line: Line): boolean =>
    !isTotal(line) && (!needsValues || hasValues(line) || hasNumberAndName(line));
  return {
    lines: filledLines.filter(isRoom),
    skippedNames: filledLines
      .filter((line) => !isRoom(line))
      .map(({ name }) => name)
      .filter(Boolean),
  };
}

function readLine(
  { cells, lineNumber, name }: Line,
  { columns, headings, delimiter }: Header,
  data: ZoneData,
): { values: ListedValues; problems: CellProblem[] } {
  if (cells.slice(headings.length, MAX_COLUMN_COUNT).some((cell) => cell !== '')) {
    const fix = `It has more cells than the header. Put quotes around a cell that holds “${delimiter}”.`;
    return { values: {}, problems: [{ lineNumber, value: cells.join(delimiter), fix }] };
  }
  const values: ListedValues = {};
  const problems: CellProblem[] = [];
  // A profile column is read last, so that it wins over a profile in the type column.
  const isProfile = ({ kind }: Column): number => Number(kind === 'profile');
  for (const column of [...columns].sort((first, second) => isProfile(first) - isProfile(second))) {
    const value = column.kind === 'name' ? name : (cells[column.index] ?? '');
    const result = readCell(value, column, data);
    if ('fix' in result) problems.push({ lineNumber, heading: column.heading, value, ...result });
    else Object.assign(values, result);
  }
  return { values, problems };
}

/** Returns the whole list, or throws a `RoomListError` with every bad cell. `data` has the profiles. */
export function parseRoomList(bytes: Uint8Array, data: ZoneData): RoomList {
  assertRoomListSize(bytes.length);
  const text = decodeText(bytes);
  const header = findHeader(text);
  const table = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  const { lines, skippedNames } = splitLines(table.data, header);
  if (lines.length > MAX_LISTED_ROOM_COUNT) throw new RoomListError({ code: 'tooManyRooms' });

  const problems = listRepeatedColumns(header);
  // An open quote swallows the lines after it, so only the first error means anything.
  const [{ row: brokenLineIndex } = {}] = table.errors;
  if (brokenLineIndex !== undefined) {
    const value = table.data[brokenLineIndex]?.join(header.delimiter) ?? '';
    const fix = 'A quotation mark is not closed. Close or remove it.';
    problems.push({ lineNumber: brokenLineIndex + 1, value, fix });
  }
  if (problems.length > 0) throw new RoomListError({ code: 'badCells', cells: problems });

  const rooms: ListedRoom[] = [];
  const lineNumbersByName = new Map<string, number>();
  for (const line of lines) {
    const { lineNumber } = line;
    const { values, problems: lineProblems } = readLine(line, header, data);
    problems.push(...lineProblems);
    const { name } = values;
    if (name === undefined) continue;
    const firstLineNumber = lineNumbersByName.get(normalizeNameForMatch(name));
    if (firstLineNumber === undefined) {
      lineNumbersByName.set(normalizeNameForMatch(name), lineNumber);
      rooms.push({ ...values, name });
    } else {
      const heading = header.columns.find(({ kind }) => kind === 'name')?.heading;
      const fix = `Line ${firstLineNumber} has this name too. Give each room its own.`;
      problems.push({ lineNumber, heading, value: name, fix });
    }
  }
  if (problems.length > 0) throw new RoomListError({ code: 'badCells', cells: problems });
  if (rooms.length === 0) throw new RoomListError({ code: 'noRooms' });
  const unusedHeadings = header.headings.filter(
    (heading, index) => heading !== '' && header.columns.every((column) => column.index !== index),
  );
  return { rooms, unusedHeadings, skippedNames };
}
