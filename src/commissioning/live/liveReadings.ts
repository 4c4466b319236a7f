import { MAX_CCT_K, MIN_CCT_K } from '../../domain/records/schemas';
import type { IncomingMessage } from '../../mesh/messages';
import type { SensorReadings } from '../../mesh/tables/sensor';

/** What a device last reported. Null means unknown. */
export interface LiveReadings {
  isOnline: boolean | null;
  level: number | null;
  cctK: number | null;
  /** The Light LC mode. */
  isAutomatic: boolean | null;
  isOccupied: boolean | null;
  lux: number | null;
}

export const UNKNOWN_READINGS: LiveReadings = {
  isOnline: null,
  level: null,
  cctK: null,
  isAutomatic: null,
  isOccupied: null,
  lux: null,
};

/** How long a motion report counts as occupancy. Sensors need not report that motion has ended. */
export const OCCUPANCY_HOLD_S = 30;

/** The fields that a message from a device reveals. During a fade, the target value counts. */
export function extractReadings(message: IncomingMessage): Partial<LiveReadings> {
  switch (message.opcode) {
    case 'LIGHT_CTL_STATUS': {
      const { level, cctK, targetLevel = level, targetCctK = cctK } = message.params;
      return { level: targetLevel, cctK: Math.min(MAX_CCT_K, Math.max(MIN_CCT_K, targetCctK)) };
    }
    case 'LIGHT_LIGHTNESS_STATUS':
      return { level: message.params.targetLevel ?? message.params.level };
    case 'LIGHT_LC_MODE_STATUS':
      return { isAutomatic: message.params.isEnabled };
    case 'SENSOR_STATUS':
      return extractSensorState(message.params);
    default:
      return {};
  }
}

function extractSensorState(readings: SensorReadings): Partial<LiveReadings> {
  const { motionPct, isPresenceDetected, peopleCount, timeSinceMotionS, lux } = readings;
  const detections: boolean[] = [];
  if (typeof motionPct === 'number') detections.push(motionPct > 0);
  if (typeof isPresenceDetected === 'boolean') detections.push(isPresenceDetected);
  if (typeof peopleCount === 'number') detections.push(peopleCount > 0);
  if (typeof timeSinceMotionS === 'number') detections.push(timeSinceMotionS < OCCUPANCY_HOLD_S);

  const state: Partial<LiveReadings> = {};
  if (detections.length > 0) state.isOccupied = detections.includes(true);
  if (typeof lux === 'number') state.lux = lux;
  return state;
}
