import { defineMessages } from '../messageTable';

/** A property that the message lacks is left out; null is a value that the sensor does not know. */
export interface SensorReadings {
  motionPct?: number | null;
  isPresenceDetected?: boolean | null;
  peopleCount?: number | null;
  timeSinceMotionS?: number | null;
  lux?: number | null;
}

export type SensorProperty = keyof SensorReadings;

export interface SensorStatus extends SensorReadings {
  /** Set if the value of `motionPct` is marshalled in format B, and not in the shorter format A. */
  isMotionInFormatB?: true;
}

type SensorQuery = { property?: SensorProperty };

/** Telink firmware answers for a `property` that it lacks with empty `readings`. */
function hasRequestedProperty({ property }: SensorQuery, readings: SensorReadings): boolean {
  return property === undefined || property in readings || Object.keys(readings).length === 0;
}

export const SENSOR_MESSAGES = defineMessages('application', {
  SENSOR_DESCRIPTOR_GET: { status: 'SENSOR_DESCRIPTOR_STATUS' },
  /** Properties that the app does not use are left out. */
  SENSOR_DESCRIPTOR_STATUS: { params: {} as { properties: SensorProperty[] } },
  SENSOR_GET: {
    params: {} as SensorQuery,
    status: 'SENSOR_STATUS',
    isMatchingStatus: hasRequestedProperty,
  },
  SENSOR_STATUS: { params: {} as SensorStatus },
});
