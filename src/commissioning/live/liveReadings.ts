import { hasModel } from '../../domain/devices/capabilities';
import { convertFromMessageLevel, getMaxLightness } from '../../domain/devices/lightnessScale';
import { getLevelForLux } from '../../domain/planning/daylightRegulator';
import type { SensorControl } from '../../domain/planning/sensorControl';
import { type Device, MAX_CCT_K, MIN_CCT_K } from '../../domain/records/schemas';
import type { IncomingMessage } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import type { SensorReadings } from '../../mesh/tables/sensor';
import { lightClient } from '../clients/lightClient';

/** What a device last reported. Null means unknown. */
export interface LiveReadings {
  isOnline: boolean | null;
  level: number | null;
  cctK: number | null;
  /** The Light LC mode. */
  isAutomatic: boolean | null;
  /** The light is lit with LC Mode 1, but its timeout has stopped. `isAutomatic` is then false. */
  isStuckOn: boolean;
  /** The level that the controller comes on to, which a scene may have changed. */
  turnOnLevel: number | null;
  isOccupied: boolean | null;
  lux: number | null;
}

export const UNKNOWN_READINGS: LiveReadings = {
  isOnline: null,
  level: null,
  cctK: null,
  isAutomatic: null,
  isStuckOn: false,
  turnOnLevel: null,
  isOccupied: null,
  lux: null,
};

/** How long a report of occupancy or vacancy holds. The phone does not receive every later one. */
export const OCCUPANCY_HOLD_S = 30;

/** The level and colour temperature that a status of `light` reveals. */
export function extractOutput(light: Device, message: IncomingMessage): Partial<LiveReadings> {
  const isOutputStatus =
    message.opcode === 'LIGHT_CTL_STATUS' ||
    message.opcode === 'LIGHT_LIGHTNESS_STATUS' ||
    (message.opcode === 'ON_OFF_STATUS' && !hasModel(light, ModelId.lightnessServer));
  if (!isOutputStatus) return {};
  const { level, cctK } = lightClient.parseOutput(light, message);
  return cctK === null
    ? { level }
    : { level, cctK: Math.min(MAX_CCT_K, Math.max(MIN_CCT_K, cctK)) };
}

/** The turn-on level that a Light LC Property Status of `light` reveals. */
export function extractTurnOnLevel(
  light: Device,
  { targetLux }: SensorControl,
  message: IncomingMessage,
): Partial<LiveReadings> {
  if (message.opcode !== 'LIGHT_LC_PROPERTY_STATUS') return {};
  const { property, value } = message.params;
  if (targetLux !== null) {
    return property === 'runLux' ? { turnOnLevel: getLevelForLux(value, targetLux) } : {};
  }
  if (property !== 'runLevel') return {};
  return { turnOnLevel: convertFromMessageLevel(value, getMaxLightness(light.node)) };
}

/** The other fields that a message from a device reveals. */
export function extractReadings(message: IncomingMessage): Partial<LiveReadings> {
  switch (message.opcode) {
    case 'LIGHT_LC_MODE_STATUS':
      return { isAutomatic: message.params.isEnabled, isStuckOn: false };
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
  if (lux !== undefined) state.lux = lux;
  return state;
}
