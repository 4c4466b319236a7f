// The Light LC PI regulator (Mesh Model 1.1, section 6.2.6) of a calibrated light.
import type { LcProperty } from '../../mesh/tables/lighting';

/** Each calibrated group sends one report per period through every relay of the zone. */
export const LUX_PERIOD_S = 10;

/**
 * The share of a level that a light keeps without any lux report. Output is the square of level, so
 * it adds 9% of the target, and the total stays within 10% while daylight is below the target.
 */
const MIN_LEVEL_RATIO = 0.3;
const MAX_LINEAR_LIGHTNESS = 0xffff;
const MAX_COEFFICIENT = 1000;
/** The share of the error that is corrected per report. The loop oscillates from 2. */
const UPWARD_GAIN = 0.8;
/** With 1 or less, the output only approaches 0 lux, and stays at what the sensor cannot resolve. */
const DOWNWARD_GAIN = 1.2;

/** The lightness and illuminance that give `level`. The regulator never dims below the lightness. */
export function planLcLevel(
  level: number,
  targetLux: number | null,
  minLevel = 1,
): { level: number; lux: number } {
  if (targetLux === null) return { level, lux: 0 };
  return {
    level: level === 0 ? 0 : Math.max(minLevel, Math.floor(level * MIN_LEVEL_RATIO)),
    lux: Math.round(targetLux * (level / 100) ** 2 * 100) / 100,
  };
}

/** The inverse of the illuminance that `planLcLevel` gives. */
export function getLevelForLux(lux: number, targetLux: number): number {
  return Math.min(100, Math.round(100 * Math.sqrt(lux / targetLux)));
}

/**
 * The regulator keeps integrating the last report until the next, so its default coefficients, which
 * need several reports per second, would swing the light between its minimum and full output.
 * `targetLux` is what the fixtures add at full output. The wire carries 32-bit floats.
 *
 * A row gives only `ownShare` of it. The upward gain allows for all rows rising at once, so they never
 * overshoot, and cannot hunt. The downward gain must hold for the row alone, or it never gets dark.
 */
export function listRegulatorCoefficients(targetLux: number, ownShare = 1): [LcProperty, number][] {
  const getKi = (gain: number): number =>
    Math.fround(
      Math.min(MAX_COEFFICIENT, (gain * MAX_LINEAR_LIGHTNESS) / (targetLux * LUX_PERIOD_S)),
    );
  return [
    ['regulatorKiu', getKi(UPWARD_GAIN)],
    ['regulatorKid', getKi(DOWNWARD_GAIN / ownShare)],
    ['regulatorKpu', 0],
    ['regulatorKpd', 0],
  ];
}
