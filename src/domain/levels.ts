// A level is perceived brightness. Its square is the nominal light output, which lighting engineers
// and energy codes call power. Neither is a measurement of watts.

export type LevelUnit = 'level' | 'power';

const PERCENTAGE = String.raw`(\d+(?:[.,]\d+)?) ?(?:%|percent|pct)?`;
const POWER_WORD = '(?:p|pwr|power|output)';
const LEVEL_WORD = '(?:level|brightness)';

/** A `unit` of null is a number that names none. */
const TYPED_FORMS: { pattern: RegExp; unit: LevelUnit | null }[] = [
  { pattern: new RegExp(`^${PERCENTAGE}$`), unit: null },
  { pattern: new RegExp(`^${PERCENTAGE} ?${POWER_WORD}$`), unit: 'power' },
  { pattern: new RegExp(`^${POWER_WORD}:? ?${PERCENTAGE}$`), unit: 'power' },
  { pattern: new RegExp(`^${PERCENTAGE} ?${LEVEL_WORD}$`), unit: 'level' },
  { pattern: new RegExp(`^${LEVEL_WORD}:? ?${PERCENTAGE}$`), unit: 'level' },
  // The app's own texts, pasted: "70% · 49% power" and "70% (49% power)".
  { pattern: new RegExp(`^${PERCENTAGE} ?[·(] ?${PERCENTAGE} power\\)?$`), unit: 'level' },
];

export function getPowerPct(level: number): number {
  return (level * level) / 100;
}

/** The highest whole level whose power is at most `powerPct`. */
export function getHighestLevel(powerPct: number): number {
  return Math.floor(Math.sqrt(powerPct * 100));
}

/** "49%" or "0.3%". Rounded up, so that a level above a limit never reads as the limit. */
export function formatPowerPct(level: number): string {
  const powerPct = getPowerPct(level);
  return `${powerPct < 10 ? Math.ceil((level * level) / 10) / 10 : Math.ceil(powerPct)}%`;
}

/** "70% · 49% power". At 0% and 100% the two are equal, and one is shown. */
export function formatLevelAndPower(level: number): string {
  return level === 0 || level === 100 ? `${level}%` : `${level}% · ${formatPowerPct(level)} power`;
}

/** For a sentence: "80% (64% power)". */
export function formatLevelWithPower(level: number): string {
  return level === 100 ? '100%' : `${level}% (${formatPowerPct(level)} power)`;
}

/**
 * Reads "70", "70 %", "49% power" or "Off" as a whole level; null for other text. A number without
 * a unit is in `defaultUnit`. A power gives the highest level that does not exceed it. The result
 * can be above 100, so the caller checks the range.
 */
export function parseLevel(text: string, defaultUnit: LevelUnit = 'level'): number | null {
  const normalized = text.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
  if (normalized === 'off') return 0;
  for (const { pattern, unit } of TYPED_FORMS) {
    const digits = pattern.exec(normalized)?.[1];
    if (digits === undefined) continue;
    const value = Number(digits.replace(',', '.'));
    if ((unit ?? defaultUnit) === 'level') return Math.round(value);
    return value > 100 ? Math.ceil(value) : getHighestLevel(value);
  }
  return null;
}
