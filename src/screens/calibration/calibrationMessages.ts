import type { CalibrationFailureCause } from '../../commissioning/calibration/calibrationError';
import { UNKNOWN_ERROR_MESSAGE } from '../errors/errorMessages';
import { LUX_PER_FOOTCANDLE } from '../../ui/values/parseValues';

export const FAILURE_MESSAGES: Record<CalibrationFailureCause, { title: string; message: string }> =
  {
    noLightSensor: {
      title: 'No light sensor',
      message: 'Add a ceiling sensor, or a fixture that measures light, to this group.',
    },
    noController: {
      title: 'No lights that can follow daylight',
      message: 'Add fixtures with built-in automatic control to this group.',
    },
    noRegulator: {
      title: 'These lights can’t follow daylight',
      message:
        'Their automatic control doesn’t respond to a light sensor. Motion control still works.',
    },
    luxUnknown: {
      title: 'The sensor has no reading',
      message:
        'It reports the light level as unknown. Some sensors do while their own light is on. Measure with another sensor.',
    },
    sensorNotResponding: {
      title: 'The sensor didn’t answer',
      message: 'Check its power and move closer, or measure with another sensor.',
    },
    lightsNotResponding: {
      title: 'The lights didn’t answer',
      message: 'Check their power and move closer.',
    },
    sensorCannotSeeLights: {
      title: 'The sensor can’t see these lights',
      message:
        'Its reading hardly changed. Uncover it, or measure with a sensor nearer the lights.',
    },
    sensorNeededForMotion: {
      title: 'Its sensor is needed for motion',
      message:
        'It would stop reporting motion to the other calibrated rows. Add a second motion sensor to the row, or calibrate one row only.',
    },
    tooMuchDaylight: {
      title: 'Too much daylight',
      message: 'Daylight is brighter than the lights. Close the blinds, or try again after dark.',
    },
    unstableReadings: {
      title: 'The light kept changing',
      message:
        'Passing clouds or people can do this. Close the blinds and stand clear of the sensor.',
    },
    interrupted: {
      title: 'The lights were needed',
      message:
        'A switch, a timer, the circadian curve or a phone changed them, so the calibration stopped. Try again.',
    },
    connectionLost: {
      title: 'The connection was lost',
      message:
        'Move closer to a light. The lights go back to how they were once the app reconnects.',
    },
    storage: {
      title: 'This phone is out of space',
      message: 'The lights weren’t changed. Free some space on this phone.',
    },
    unexpected: { title: 'The calibration stopped', message: UNKNOWN_ERROR_MESSAGE },
  };

export function formatFootcandles(lux: number): string {
  return `${Math.round(lux / LUX_PER_FOOTCANDLE)} footcandles`;
}
