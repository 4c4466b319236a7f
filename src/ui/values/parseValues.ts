// Each parser returns null for text that it cannot read without guessing.
import { parseDurationS } from '../../domain/durations';

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
export const LUX_PER_FOOTCANDLE = 10.764;

/** NFKC turns full-width digits and no-break spaces into their plain forms. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Reads "300", "1,200 lux" and "30 fc". */
export function parseLux(text: string): number | null {
  const normalized = normalizeText(text).replace(/(?<=\d)[., ](?=\d{3}\b)/, '');
  const match = new RegExp(`^(${DECIMAL})\\s*(?:lux|lx|(fc|foot[- ]?candles?))?$`).exec(normalized);
  if (!match) return null;
  const [, digits = '', footcandleUnit] = match;
  return Math.round(parseDecimal(digits) * (footcandleUnit ? LUX_PER_FOOTCANDLE : 1));
}

/** Returns seconds, to the nearest half. A number without a unit is seconds. */
export function parseFadeS(text: string): number | null {
  const pattern = new RegExp(`^(${DECIMAL})\\s*(?:(ms)|s(?:econds?|ecs?)?)?$`);
  const match = pattern.exec(normalizeText(text));
  if (!match) return null;
  const [, digits = '', millisecondUnit] = match;
  return Math.round((2 * parseDecimal(digits)) / (millisecondUnit ? 1000 : 1)) / 2;
}

/** Reads "3000", "3,000 K" and the trade's shorthand "2.7k". */
export function parseKelvin(text: string): number | null {
  const digits = normalizeText(text).replace(/\s*°?(k|kelvin)$/, '');
  if (/^\d[.,]\d{1,2}$/.test(digits)) return Math.round(parseDecimal(digits) * 1000);
  return /^(\d+|\d{1,2}[., ]\d{3})$/.test(digits) ? Number(digits.replace(/\D/g, '')) : null;
}

/** Reads "-30", "+1 h" and "30 min before". */
export function parseOffsetMinutes(text: string): number | null {
  const [, sign, duration = '', word] =
    /^([-−–+]?)\s*(.*?)\s*(before|after)?$/.exec(normalizeText(text)) ?? [];
  const durationS = parseDurationS(duration);
  if (durationS === null || (sign && word)) return null;
  const minutes = Math.round(durationS / 60);
  return word === 'before' || (sign && sign !== '+') ? 0 - minutes : minutes;
}

/**
 * Returns minutes after midnight. On a 12-hour phone "7:30" is ambiguous and so rejected, while
 * "07:30" and "19:30" are not.
 */
export function parseClockTime(text: string, uses24HourClock: boolean): number | null {
  const normalized = normalizeText(text);
  if (normalized === 'noon') return 12 * 60;
  if (normalized === 'midnight') return 0;
  const match = /^(\d{1,2})(?:[:.h ]?([0-5]\d))?\s*(?:([ap])\.?\s?(?:m\.?)?)?$/.exec(normalized);
  if (!match) return null;
  const [, hourText = '', minuteText = '0', period] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (period !== undefined) {
    if (hour < 1 || hour > 12) return null;
    return ((hour % 12) + (period === 'p' ? 12 : 0)) * 60 + minute;
  }
  const isAmbiguous = !uses24HourClock && hour <= 12 && !hourText.startsWith('0');
  return hour > 23 || isAmbiguous ? null : hour * 60 + minute;
}
