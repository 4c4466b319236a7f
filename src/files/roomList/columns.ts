// The headings of a room list, as engineers write them.
import type { ListedValues } from '../../domain/records/schemas';

/** `type` can hold a profile's name too. `number` is the room number, which becomes part of the name. */
export type ColumnKind =
  Exclude<keyof ListedValues, 'roomType' | 'profileId'> | 'number' | 'type' | 'profile';

/** What a number without a unit of its own is in. */
export type ColumnUnit = 's' | 'min' | 'h' | 'power';

export interface Column {
  kind: ColumnKind;
  heading: string;
  index: number;
  unit: ColumnUnit | undefined;
}

const LEVEL = '(levels?|brightness|power|output)';
const LIGHTS = '(lights?|luminaires?|fixtures?|fittings?)';
const COUNT = '(count|qty|quantity|number|no)';

/** Each matches a whole heading in lower case, without its unit, spaces and punctuation. */
const HEADING_PATTERNS: Record<ColumnKind, string> = {
  name: '(room|space|group)(name)?|name',
  number: '(room|space)(no|nr|number|id|ref|code)|number',
  type: '(room|space)?type((or)?profile)?',
  profile: '(room|control)?profile',
  lightCount: `(expected)?(${COUNT}(of)?)?${LIGHTS}${COUNT}?(expected)?|count|qty|quantity`,
  occupancyTimeoutS: '(occupancy|vacancy|sensor)?(timeout|holdtime|timedelay)',
  turnOnLevel: `(turnon|on|occupied|light)?${LEVEL}|turnon|occupied`,
  dimmedLevel: `dim(med)?${LEVEL}?`,
  dimmedDurationS: 'dim(med)?(time|duration|for)',
  vacancyLevel: `(vacancy|vacant|unoccupied|empty(room)?|standby|background)${LEVEL}?`,
  highEndTrim: `(highend)?trim${LEVEL}?|max(imum)?${LEVEL}`,
};
const COLUMN_KINDS = Object.keys(HEADING_PATTERNS) as ColumnKind[];

const UNIT_PATTERNS: [ColumnUnit, RegExp][] = [
  ['s', /\b(s|secs?|seconds)\b/],
  ['min', /\b(m|mins?|minutes)\b/],
  ['h', /\b(h|hrs?|hours)\b/],
  ['power', /\b(power|output)\b/],
];
const UNIT_SUFFIX = / (in )?(s|secs?|seconds|m|mins?|minutes|h|hrs?|hours|pct|percent|pcs)$/;
/** "Power (W)" is a load, and "Level (lux)" an illuminance. */
const FOREIGN_UNIT = /\b(k?w|watts?|va|lx|lux|fc|lm|k)\b/;
/** Without a percentage, these usually name the storey, the illuminance and the load. */
const AMBIGUOUS_HEADINGS = ['level', 'levels', 'lightlevel', 'lightlevels', 'power', 'output'];

/** Undefined for a heading that the app has no use for. `firstCells` are those under it. */
export function findColumn(
  heading: string,
  index: number,
  firstCells: string[],
): Column | undefined {
  const text = heading
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .replaceAll('#', ' no ')
    .toLowerCase();
  const key = text
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim()
    .replace(UNIT_SUFFIX, '')
    .replaceAll(' ', '');
  const isAmbiguous =
    AMBIGUOUS_HEADINGS.includes(key) &&
    ![text, ...firstCells].some((each) => /%|percent|pct/.test(each));
  if (isAmbiguous || FOREIGN_UNIT.test(text)) return undefined;
  const kind = COLUMN_KINDS.find((each) => new RegExp(`^(${HEADING_PATTERNS[each]})$`).test(key));
  const unit = UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  return kind && { kind, heading, index, unit };
}
