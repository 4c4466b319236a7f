import { hasDaylightFollower } from '../../domain/planning/daylightLimitations';
import { canReportLux, omitRowsThatHideMotion } from '../../domain/planning/rowSensors';
import { createZoneIndex } from '../../domain/planning/zoneIndex';
import type { Calibration, Device, Group } from '../../domain/records/schemas';
import type { ZoneData } from '../../domain/records/zoneData';
import { CalibrationError, type CalibrationFailureCause } from './calibrationError';
import { analyzeReadings, type LuxReading } from './luxAnalysis';

/** The downward gain grows as a row's share of the light at its sensor falls. This bounds it. */
const MIN_OWN_SHARE = 0.15;

/** What one sensor has read during a run. */
export interface SensorSeries {
  sensor: Device;
  /** With the whole room at each level. */
  readings: LuxReading[];
  /** By row ID, with only that row lit. */
  luxByRow: Map<string, number>;
  finalDarkLux: number;
  failure?: CalibrationFailureCause;
}

export type RowOutcome = { rowId: string } & (
  { result: Calibration } | { cause: CalibrationFailureCause }
);

type Analysis = Omit<Calibration, 'measuredAt'> | CalibrationFailureCause;

/** Chooses for each of `rows` the sensor that it lights most, and gives its calibration. */
export function analyzeRows(
  data: ZoneData,
  room: Group,
  rows: Group[],
  series: SensorSeries[],
  measuredAt: number,
): RowOutcome[] {
  const index = createZoneIndex(data);
  const analyzeRow = (row: Group): Analysis => {
    if (!hasDaylightFollower(index, row.id)) return 'noRegulator';
    const getOwnShare = (analysis: Analysis): number =>
      typeof analysis === 'string' ? 0 : (analysis.rowShares?.[row.id] ?? 0);
    const [best] = series
      .filter(({ sensor }) => canReportLux(data, sensor, row))
      .map((each) => analyzeSensor(each, room, row, rows))
      .sort((first, second) => getOwnShare(second) - getOwnShare(first));
    return best ?? 'noLightSensor';
  };
  const analyses = rows.map((row) => ({ row, analysis: analyzeRow(row) }));
  const choices = analyses.flatMap(({ row, analysis }) => {
    const sensor = typeof analysis !== 'string' && data.devices.get(analysis.sensorDeviceId);
    return sensor ? { row, sensor } : [];
  });
  const members = index.membersByGroup.get(room.id) ?? [];
  const usableRows = omitRowsThatHideMotion(data, room, members, choices).map(({ row }) => row);
  return analyses.map(({ row, analysis }) => {
    if (typeof analysis === 'string') return { rowId: row.id, cause: analysis };
    return usableRows.includes(row)
      ? { rowId: row.id, result: { ...analysis, measuredAt } }
      : { rowId: row.id, cause: 'sensorNeededForMotion' };
  });
}

/**
 * Two regulators that each see more of the other's row than of their own would drive one row to full
 * output and the other to its minimum. So `row` must light the sensor more than any other of `rows`.
 */
function analyzeSensor(series: SensorSeries, room: Group, row: Group, rows: Group[]): Analysis {
  const { sensor, readings, luxByRow, finalDarkLux, failure } = series;
  if (failure) return failure;
  try {
    const { targetLux, daylightLux } = analyzeReadings(readings, finalDarkLux, room.highEndTrim);
    const fixtureLux = (readings.at(-1)?.lux ?? 0) - daylightLux;
    const getShare = (rowId: string): number => {
      const share = ((luxByRow.get(rowId) ?? 0) - daylightLux) / fixtureLux;
      return Math.round(Math.min(1, Math.max(0, share)) * 1000) / 1000;
    };
    const ownShare = getShare(row.id);
    const isOutshone = rows.some(({ id }) => id !== row.id && getShare(id) >= ownShare);
    if (ownShare < MIN_OWN_SHARE || isOutshone) return 'sensorCannotSeeLights';
    const rowShares = Object.fromEntries([...luxByRow.keys()].map((id) => [id, getShare(id)]));
    return { targetLux, daylightLux, sensorDeviceId: sensor.id, readings, rowShares };
  } catch (error) {
    if (error instanceof CalibrationError) return error.code;
    throw error;
  }
}
