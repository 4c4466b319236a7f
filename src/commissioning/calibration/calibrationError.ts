export type CalibrationFailureCause =
  | 'noLightSensor'
  /** No light of the group has a Light LC controller, so none can follow daylight. */
  | 'noController'
  /** No controller of the group has a regulator. */
  | 'noRegulator'
  | 'sensorNotResponding'
  /** The sensor answers, but with the value "unknown". */
  | 'luxUnknown'
  | 'lightsNotResponding'
  /** The reading hardly changes when the lights come on. */
  | 'sensorCannotSeeLights'
  /** The row's sensor also reports motion, which other calibrated rows would no longer receive. */
  | 'sensorNeededForMotion'
  | 'tooMuchDaylight'
  | 'unstableReadings'
  /** A switch, a timer, a curve point or a phone has changed the lights. */
  | 'interrupted'
  | 'connectionLost'
  /** The phone could not store the state of the lights, so they were not changed. */
  | 'storage'
  /** A fault of the app, which the log has. */
  | 'unexpected';

export class CalibrationError extends Error {
  constructor(
    readonly code: CalibrationFailureCause,
    detail: string,
  ) {
    super(`Calibration failed with ${code}: ${detail}`);
    this.name = 'CalibrationError';
  }
}
