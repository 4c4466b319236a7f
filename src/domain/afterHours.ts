import type { AfterHours } from './records/schemas';
import { describeSensorBehaviour, type SensorBehaviour } from './sensorBehaviour';

const DEFAULT_LEVEL = 50;
const DEFAULT_TIMEOUT_S = 5 * 60;

/** Never brighter or longer than the working settings. */
export function createAfterHours({ turnOnLevel, occupancyTimeoutS }: AfterHours): AfterHours {
  return {
    turnOnLevel: Math.min(turnOnLevel, DEFAULT_LEVEL),
    occupancyTimeoutS: Math.min(occupancyTimeoutS, DEFAULT_TIMEOUT_S),
  };
}

/** `settings` as they are outside working hours. A lux target belongs to the working level. */
export function applyAfterHours<Settings extends SensorBehaviour>(settings: Settings): Settings {
  return settings.afterHours
    ? { ...settings, ...settings.afterHours, heldLux: undefined }
    : settings;
}

export function describeAfterHours(settings: SensorBehaviour): string {
  return describeSensorBehaviour(applyAfterHours(settings));
}

export const CLOSING_NOTE =
  'At closing the lights come on for one timeout, also in an empty room, so that nobody is left in the dark.';
