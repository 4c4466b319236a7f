import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** In grapheme clusters, which is how a person counts characters. */
export const MAX_NAME_LENGTH = 32;
/** Bounds a name whose clusters hold any number of combining marks. */
const MAX_NAME_CODE_UNITS = 1024;
/** At up to 3 bytes each, this leaves room for a suffix in a 255-byte file name. */
const MAX_FILE_STEM_CODE_UNITS = 64;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029]+/gu;
const INVISIBLE_TEXT = /^[\s\p{Cf}]*$/u;

export type NameProblem = 'empty' | 'tooLong';

export class NameError extends Error {
  constructor(readonly code: NameProblem) {
    super(`name must have 1..${MAX_NAME_LENGTH} grapheme clusters, but is ${code}`);
    this.name = 'NameError';
  }
}

/** Returns null when `text` is a valid name once it is trimmed. */
export function findNameProblem(text: string): NameProblem | null {
  const name = cleanName(text);
  if (INVISIBLE_TEXT.test(name)) return 'empty';
  // A cluster has at least one code unit, so a short name needs no segmentation.
  if (name.length <= MAX_NAME_LENGTH) return null;
  const isTooLong = name.length > MAX_NAME_CODE_UNITS || countGraphemes(name) > MAX_NAME_LENGTH;
  return isTooLong ? 'tooLong' : null;
}

export const nameSchema = z
  .string()
  .overwrite(cleanName)
  .refine((name) => findNameProblem(name) === null, {
    error: `must have 1 to ${MAX_NAME_LENGTH} characters`,
  });

/** Returns the trimmed name, or throws a `NameError`. */
export function parseName(text: string): string {
  const problem = findNameProblem(text);
  if (problem !== null) throw new NameError(problem);
  return cleanName(text);
}

/** Makes a valid name of text that the user did not type here, such as an advertised name. */
export function coerceName(text: string | null | undefined, fallback: string): string {
  const name = truncateText(cleanName(text ?? ''), MAX_NAME_LENGTH, MAX_NAME_CODE_UNITS);
  return INVISIBLE_TEXT.test(name) ? fallback : name;
}

/** Returns `baseName` if it is free, else "`baseName` 2", "`baseName` 3" and so on. */
export function createUniqueName(baseName: string, existingNames: Iterable<string>): string {
  const takenKeys = new Set([...existingNames].map(normalizeNameForMatch));
  let name = baseName;
  for (let number = 2; takenKeys.has(normalizeNameForMatch(name)); number++) {
    const suffix = ` ${number}`;
    const clusterCount = MAX_NAME_LENGTH - suffix.length;
    name = truncateText(baseName, clusterCount, MAX_NAME_CODE_UNITS - suffix.length) + suffix;
  }
  return name;
}

/** Returns a file name that iOS, Android and Windows accept. `extension` has no leading dot. */
export function toFileName(name: string, extension: string): string {
  const safeName = cleanName(name).replace(
    /[<>:"/\\|?*%#\u202a-\u202e\u2066-\u2069\p{Cs}\p{Cn}]/gu,
    '-',
  );
  const shortName = truncateText(safeName, MAX_FILE_STEM_CODE_UNITS, MAX_FILE_STEM_CODE_UNITS);
  const stem = shortName.replace(/^[. ]+|[. ]+$/g, '') || 'Lights';
  return `${WINDOWS_DEVICE_NAME.test(stem) ? '_' : ''}${stem}.${extension}`;
}

/** Ignores outer spaces, Unicode form and case. Upper-casing first makes "ß" match "SS". */
export function normalizeNameForMatch(name: string): string {
  return name.trim().normalize('NFKC').toUpperCase().toLowerCase().normalize('NFKC');
}

export function findByName<Item extends { name: string }>(
  items: Iterable<Item>,
  name: string,
): Item | undefined {
  const key = normalizeNameForMatch(name);
  return [...items].find((item) => normalizeNameForMatch(item.name) === key);
}

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders "Light 2" before "Light 10". */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}

function cleanName(text: string): string {
  return text.replace(CONTROL_CHARACTERS, ' ').trim();
}

function truncateText(text: string, maxClusterCount: number, maxCodeUnits: number): string {
  if (text.length <= maxClusterCount) return text;
  let result = '';
  const clusters = collectGraphemes(text.slice(0, 2 * maxCodeUnits));
  for (const cluster of clusters.slice(0, maxClusterCount)) {
    if (result.length + cluster.length > maxCodeUnits) break;
    result += cluster;
  }
  return result.trimEnd();
}
