import { parseDurationS } from '../../domain/durations';
import { formatPowerPct, parseLevel } from '../../domain/levels';
import { formatClockTime, formatKelvin, formatLux, formatPercent } from './formatValues';
import {
  parseClockTime,
  parseFadeS,
  parseKelvin,
  parseOffsetMinutes,
  parseLux,
} from './parseValues';

/** How a `Stepper` shows, reads and steps one kind of value. */
export interface ValueFormat {
  formatValue: (value: number) => string;
  parseText: (text: string) => number | null;
  /** The step between `value` and the next higher round value. */
  getStep: (value: number) => number;
  /** The error for text that `parseText` rejects. */
  hint: string;
  inputMode: 'numeric' | 'decimal' | 'text';
  /** Stepping past one end continues at the other. */
  isCyclic?: boolean;
}

export const PERCENT_FORMAT: ValueFormat = {
  formatValue: formatPercent,
  parseText: parseLevel,
  getStep: () => 5,
  hint: 'Enter a level such as 50%.',
  inputMode: 'numeric',
};

/** Values are levels, shown and typed as their power. */
export const POWER_FORMAT: ValueFormat = {
  ...PERCENT_FORMAT,
  formatValue: formatPowerPct,
  parseText: (text) => parseLevel(text, 'power'),
  hint: 'Enter a power such as 50%.',
  inputMode: 'decimal',
};

/** Values are minutes, negative before an event. */
export const OFFSET_FORMAT: ValueFormat = {
  formatValue: (minutes) =>
    `${minutes < 0 ? '−' : ''}${minutes > 0 ? '+' : ''}${Math.abs(minutes)} min`,
  parseText: parseOffsetMinutes,
  getStep: () => 15,
  hint: 'Enter minutes such as -30 or +15.',
  inputMode: 'text',
};

/** Values are seconds. */
export const FADE_FORMAT: ValueFormat = {
  formatValue: (fadeS) => `${fadeS} s`,
  parseText: parseFadeS,
  getStep: (fadeS) => {
    if (fadeS < 2) return 0.5;
    return fadeS < 5 ? 1 : 5;
  },
  hint: 'Enter a time such as 2 s.',
  inputMode: 'decimal',
};

export const LUX_FORMAT: ValueFormat = {
  formatValue: formatLux,
  parseText: parseLux,
  getStep: (lux) => (lux < 100 ? 10 : 50),
  hint: 'Enter a light level such as 300 lux or 30 fc.',
  inputMode: 'text',
};

export const KELVIN_FORMAT: ValueFormat = {
  formatValue: formatKelvin,
  parseText: parseKelvin,
  getStep: () => 100,
  hint: 'Enter a colour temperature such as 3000 K.',
  inputMode: 'numeric',
};

/** Values are seconds. */
export function createDurationFormat(formatValue: ValueFormat['formatValue']): ValueFormat {
  return {
    formatValue,
    parseText: parseDurationS,
    getStep: (durationS) => {
      if (durationS < 60) return 30;
      return durationS < 300 ? 60 : 300;
    },
    hint: 'Enter a time such as 15 min or 30 s.',
    inputMode: 'text',
  };
}

/** Values are minutes after midnight, 0 to 1439. */
export function createClockTimeFormat(uses24HourClock: boolean): ValueFormat {
  return {
    formatValue: (minuteOfDay) => formatClockTime(minuteOfDay, uses24HourClock),
    parseText: (text) => parseClockTime(text, uses24HourClock),
    getStep: () => 15,
    hint: uses24HourClock
      ? 'Enter a time such as 19:30.'
      : 'Enter a time with am or pm, such as 7:30 pm.',
    inputMode: 'text',
    isCyclic: true,
  };
}

export interface ValueRange {
  min: number;
  max: number;
}

/** The next round value above (`direction` 1) or below (-1) `value`, within `range`. */
export function stepValue(
  value: number,
  direction: 1 | -1,
  format: ValueFormat,
  { min, max }: ValueRange,
): number {
  const step = format.getStep(direction === 1 ? value : value - 0.1);
  const stepCount = direction === 1 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
  const next = stepCount * step;
  if (!format.isCyclic) return Math.min(max, Math.max(min, next));
  const period = max - min + 1;
  return min + ((next - min + period) % period);
}

export function readTypedValue(
  text: string,
  format: ValueFormat,
  { min, max }: ValueRange,
): { value: number; error: null } | { value: null; error: string } {
  const value = format.parseText(text);
  if (value === null) return { value: null, error: format.hint };
  if (value >= min && value <= max) return { value, error: null };
  return { value: null, error: `Enter ${format.formatValue(min)} to ${format.formatValue(max)}.` };
}
