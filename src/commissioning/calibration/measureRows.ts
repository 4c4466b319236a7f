import type { Device, Group } from '../../domain/records/schemas';
import { listRows } from '../../domain/records/selectors';
import { CalibrationError } from './calibrationError';
import {
  CALIBRATION_LEVELS,
  checkRegulators,
  type Measurement,
  readStableLux,
  setLevels,
} from './measureGroup';
import { analyzeRows, type RowOutcome, type SensorSeries } from './rowAnalysis';

export interface RowMeasurement extends Measurement {
  /** The rows to calibrate, in the room's order. */
  rows: Group[];
  /** The sensors to choose from. */
  sensors: Device[];
  /** Called before each row of the room is lit alone. */
  onRow(rowName: string): void;
}

/**
 * Steps the whole room through its levels, then lights each row alone, and reads every sensor each time.
 * Rejects as `measureGroup` does, and also if no row can be calibrated.
 */
export async function measureRows(measurement: RowMeasurement): Promise<RowOutcome[]> {
  const { context, group: room, links } = measurement;
  if (links.length === 0) throw new CalibrationError('lightsNotResponding', 'no light answered');
  const series = measurement.sensors.map((sensor): SensorSeries => ({
    sensor,
    readings: [],
    luxByRow: new Map(),
    finalDarkLux: 0,
  }));

  for (const level of CALIBRATION_LEVELS) {
    await setLevels(measurement, () => level);
    await readSensors(measurement, series, ({ readings }, lux) => readings.push({ level, lux }));
    measurement.onReadings([...(series.find(({ failure }) => !failure)?.readings ?? [])]);
  }
  for (const row of listRows(context.document.data, room.id)) {
    measurement.onRow(row.name);
    await setLevels(measurement, ({ groupIds }) => (groupIds.includes(row.id) ? 100 : 0));
    await readSensors(measurement, series, ({ luxByRow }, lux) => luxByRow.set(row.id, lux));
  }
  await setLevels(measurement, () => 0);
  await readSensors(measurement, series, (each, lux) => (each.finalDarkLux = lux));
  await checkRegulators(measurement);

  const outcomes = analyzeRows(
    context.document.data,
    room,
    measurement.rows,
    series,
    context.clock.getTimeMs(),
  );
  const causes = outcomes.flatMap((outcome) => ('cause' in outcome ? outcome.cause : []));
  const [cause] = causes;
  if (cause && causes.length === outcomes.length)
    throw new CalibrationError(cause, `causes=${causes.join()}`);
  return outcomes;
}

/** A sensor that fails is not read again. Rejects once all have failed. */
async function readSensors(
  measurement: Measurement,
  series: SensorSeries[],
  record: (series: SensorSeries, lux: number) => void,
): Promise<void> {
  const readSensor = async (each: SensorSeries): Promise<void> => {
    try {
      record(each, await readStableLux(measurement, each.sensor));
    } catch (error) {
      if (!(error instanceof CalibrationError)) throw error;
      each.failure = error.code;
    }
  };
  await Promise.all(series.filter(({ failure }) => !failure).map(readSensor));
  if (series.every(({ failure }) => failure))
    throw new CalibrationError(
      series[0]?.failure ?? 'noLightSensor',
      `sensorCount=${series.length}`,
    );
}
