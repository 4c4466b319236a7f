const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const DURATION_PATTERN = new RegExp(
  `^(?:(${DECIMAL})\\s*h(?:ours?|rs?)?)?\\s*` +
    `(?:(${DECIMAL})\\s*(?:m(?:inutes?|ins?)?|$))?\\s*` +
    `(?:(${DECIMAL})\\s*s(?:econds?|ecs?)?)?$`,
);

/** Returns seconds, or null for other text. A number without a unit is minutes. */
export function parseDurationS(text: string): number | null {
  const normalized = text.normalize('NFKC').trim().toLowerCase().replace(/\.$/, '');
  const match = normalized === '' ? null : DURATION_PATTERN.exec(normalized);
  if (!match) return null;
  const [hours = 0, minutes = 0, seconds = 0] = match
    .slice(1)
    .map((digits = '0') => Number(digits.replace(',', '.')));
  return Math.round(hours * 3600 + minutes * 60 + seconds);
}
