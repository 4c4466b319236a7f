import type { Calibration } from '../../domain/records/schemas';
import { CalibrationError } from './calibrationError';

export type LuxReading = Calibration['readings'][number];

const STABLE_SAMPLE_COUNT = 4;
const STABLE_SPREAD_RATIO = 0.05;
const STABLE_SPREAD_LUX = 5;
const MIN_FIXTURE_LUX = 10;
/** The accuracy that the target should have. */
const MAX_DRIFT_RATIO = 0.1;
/** Above this, a sensor that shows no fixture light is probably saturated. */
const BRIGHT_DAYLIGHT_LUX = 300;

/** Returns the mean of the latest samples once they agree, else undefined. */
export function findStableLux(samples: number[]): number | undefined {
  const latest = samples.slice(-STABLE_SAMPLE_COUNT);
  if (latest.length < STABLE_SAMPLE_COUNT) return undefined;
  const meanLux = latest.reduce((sum, lux) => sum + lux, 0) / latest.length;
  const spreadLux = Math.max(...latest) - Math.min(...latest);
  const isStable = spreadLux <= Math.max(STABLE_SPREAD_LUX, meanLux * STABLE_SPREAD_RATIO);
  return isStable ? Math.round(meanLux) : undefined;
}

/**
 * Separates daylight from fixture light. `readings` rise from level 0 to 100, and `finalDarkLux` is
 * a second reading at level 0, which shows whether the daylight changed meanwhile.
 */
export function analyzeReadings(
  readings: LuxReading[],
  finalDarkLux: number,
  highEndTrim: number,
): Pick<Calibration, 'targetLux' | 'daylightLux'> {
  const firstDarkLux = readings[0]?.lux ?? 0;
  const daylightLux = Math.round((firstDarkLux + finalDarkLux) / 2);
  const fixtureLux = (readings.at(-1)?.lux ?? 0) - daylightLux;
  const detail = `daylightLux=${daylightLux}, fixtureLux=${fixtureLux}`;

  const toleranceLux = Math.max(STABLE_SPREAD_LUX, fixtureLux * MAX_DRIFT_RATIO);
  const hasDrifted =
    Math.abs(finalDarkLux - firstDarkLux) > toleranceLux ||
    readings.some(({ lux }, index) => lux < (readings[index - 1]?.lux ?? 0) - toleranceLux);
  if (hasDrifted) throw new CalibrationError('unstableReadings', detail);
  if (fixtureLux < MIN_FIXTURE_LUX && daylightLux < BRIGHT_DAYLIGHT_LUX) {
    throw new CalibrationError('sensorCannotSeeLights', detail);
  }
  if (daylightLux > fixtureLux) throw new CalibrationError('tooMuchDaylight', detail);

  // The trim capped the last reading, and output is the square of level.
  return { daylightLux, targetLux: Math.round(fixtureLux / (highEndTrim / 100) ** 2) };
}
