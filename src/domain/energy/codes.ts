import type { EnergyCode, RoomType } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';

export type Requirement =
  /** Within `withinS` of the last motion, output is at most `maxOutputPct`; 0 means off. */
  | { kind: 'vacancy'; withinS: number; maxOutputPct: number }
  /** Lights that the sensors leave on are switched off by a timer. */
  | { kind: 'scheduledOff' }
  /** Manual-on, or automatic to at most `maxOutputPct`. */
  | { kind: 'turnOn'; maxOutputPct: number }
  /** Manual-on, or automatic to less than full. No source confirmed the range, so it fails no group. */
  | { kind: 'partialOn'; minOutputPct: number; maxOutputPct: number };

export type Rule = Requirement & {
  section: string;
  /** A group of one of these types that misses the requirement is to be fixed. */
  roomTypes: readonly RoomType[];
  /** The code may ask less of these types, so a miss leaves the group not checked. */
  uncertainRoomTypes?: readonly RoomType[];
};

export interface CodeDefinition {
  /** With the edition. */
  name: string;
  rules: readonly Rule[];
  /** What the code asks for and the app cannot judge, in the installer's words. */
  notJudged: readonly string[];
}

const TWENTY_MINUTES_S = 20 * 60;
const OFF = { kind: 'vacancy', withinS: TWENTY_MINUTES_S, maxOutputPct: 0 } as const;
const HALF_OFF = { ...OFF, maxOutputPct: 50 } as const;
const HALF_ON = { kind: 'turnOn', maxOutputPct: 50 } as const;
export const WORK_ROOMS = ['privateOffice', 'conferenceRoom', 'classroom'] as const;
const NEVER_JUDGED = [
  'daylight control outside the rows that are marked as near windows',
  'floor areas and zone sizes',
  'wattage',
  'wired wall switches',
  'emergency lighting',
  'local amendments',
];

/** docs/energy-codes.md names the source of each value. */
export const ENERGY_CODES: Record<EnergyCode, CodeDefinition> = {
  iecc2021: {
    name: 'IECC 2021',
    notJudged: NEVER_JUDGED,
    rules: [
      {
        ...OFF,
        section: 'C405.2.1.1',
        roomTypes: [...WORK_ROOMS, 'restroom', 'storage'],
        uncertainRoomTypes: ['stairwell', 'other'],
      },
      {
        ...HALF_ON,
        section: 'C405.2.1.1',
        roomTypes: [...WORK_ROOMS, 'storage'],
        uncertainRoomTypes: ['other'],
      },
      { ...HALF_OFF, section: 'C405.2.1.2', roomTypes: ['warehouseAisle'] },
      { ...OFF, maxOutputPct: 20, section: 'C405.2.1.3', roomTypes: ['openOffice'] },
      {
        kind: 'scheduledOff',
        section: 'C405.2.1.3',
        roomTypes: ['openOffice'],
      },
      {
        kind: 'scheduledOff',
        section: 'C405.2.2',
        roomTypes: [],
        uncertainRoomTypes: ['warehouseAisle'],
      },
      { ...HALF_OFF, section: 'C405.2.1.4', roomTypes: ['corridor'] },
    ],
  },
  ashrae901: {
    name: 'ASHRAE 90.1-2016',
    notJudged: NEVER_JUDGED,
    rules: [
      {
        ...HALF_ON,
        section: '9.4.1.1(b), (c)',
        roomTypes: [...WORK_ROOMS, 'storage'],
        uncertainRoomTypes: ['openOffice', 'warehouseAisle', 'other'],
      },
      { ...HALF_OFF, section: '9.4.1.1(g)', roomTypes: ['corridor'] },
      {
        ...OFF,
        section: '9.4.1.1(h)',
        roomTypes: [...WORK_ROOMS, 'restroom', 'storage'],
        uncertainRoomTypes: ['openOffice', 'stairwell', 'warehouseAisle', 'other'],
      },
      { kind: 'scheduledOff', section: '9.4.1.1(i)', roomTypes: ['corridor'] },
    ],
  },
  title24: {
    name: 'California Title 24, 2025',
    notJudged: ['the exact range of a partial turn-on', 'demand response', ...NEVER_JUDGED],
    rules: [
      {
        ...OFF,
        section: '130.1(c)',
        roomTypes: [...WORK_ROOMS, 'restroom'],
        uncertainRoomTypes: ['openOffice', 'storage', 'other'],
      },
      { ...HALF_OFF, section: '130.1(c)', roomTypes: ['corridor', 'stairwell'] },
      {
        kind: 'partialOn',
        minOutputPct: 50,
        maxOutputPct: 70,
        section: '130.1(c)5',
        roomTypes: WORK_ROOMS,
      },
      { ...HALF_OFF, section: '130.1(c)6A', roomTypes: ['warehouseAisle'] },
      {
        kind: 'scheduledOff',
        section: '130.1(c)',
        roomTypes: [],
        uncertainRoomTypes: ['corridor', 'stairwell', 'warehouseAisle'],
      },
    ],
  },
};

export function listRules(code: EnergyCode, roomType: RoomType): Rule[] {
  return ENERGY_CODES[code].rules.filter(
    (rule) => rule.roomTypes.includes(roomType) || rule.uncertainRoomTypes?.includes(roomType),
  );
}

export function hasDaylightZone(data: ZoneData): boolean {
  return [...data.groups.values()].some(({ isDaylightZone }) => isDaylightZone);
}

/** Goes beside every count of passing groups: each code also asks for daylight control near windows. */
export function describeDaylightCaveat(data: ZoneData): string {
  return hasDaylightZone(data)
    ? 'Daylight control judged only in window rows'
    : 'Daylight control not judged';
}

/** The statement that goes with every result, on the screen and in the report. */
export function describeCheckLimits(code: EnergyCode): string {
  const { name, notJudged } = ENERGY_CODES[code];
  return `This checks control settings against ${name}. It certifies nothing, and it cannot judge ${notJudged.slice(0, -1).join(', ')} or ${notJudged.at(-1)}.`;
}
