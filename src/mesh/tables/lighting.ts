import { defineMessages, type Remaining, type Transition, type WithStatus } from '../messageTable';

export const MAX_LIGHTNESS = 0xffff;
export const LIGHTNESS_PER_LEVEL = MAX_LIGHTNESS / 100;

/** In Light Lightness Actual, 1 to `MAX_LIGHTNESS`. */
interface RangeParams {
  minLightness: number;
  maxLightness: number;
}

/** A level is a percentage of `MAX_LIGHTNESS`. A decoded one is whole unless that would lose precision. */
export const LIGHTNESS_MESSAGES = defineMessages('application', {
  LIGHT_LIGHTNESS_GET: { status: 'LIGHT_LIGHTNESS_STATUS' },
  LIGHT_LIGHTNESS_SET: {
    params: {} as { level: number } & Transition,
    status: 'LIGHT_LIGHTNESS_STATUS',
    hasTid: true,
  },
  LIGHT_LIGHTNESS_STATUS: { params: {} as { level: number; targetLevel?: number } & Remaining },
  LIGHT_LIGHTNESS_RANGE_GET: { status: 'LIGHT_LIGHTNESS_RANGE_STATUS' },
  LIGHT_LIGHTNESS_RANGE_SET: { params: {} as RangeParams, status: 'LIGHT_LIGHTNESS_RANGE_STATUS' },
  LIGHT_LIGHTNESS_RANGE_STATUS: { params: {} as WithStatus & RangeParams },
});

export const CTL_MESSAGES = defineMessages('application', {
  LIGHT_CTL_GET: { status: 'LIGHT_CTL_STATUS' },
  LIGHT_CTL_SET: {
    params: {} as { level: number; cctK: number } & Transition,
    status: 'LIGHT_CTL_STATUS',
    hasTid: true,
  },
  LIGHT_CTL_STATUS: {
    params: {} as {
      level: number;
      cctK: number;
      targetLevel?: number;
      targetCctK?: number;
    } & Remaining,
  },
  LIGHT_CTL_TEMPERATURE_SET: {
    params: {} as { cctK: number } & Transition,
    status: 'LIGHT_CTL_TEMPERATURE_STATUS',
    hasTid: true,
  },
  LIGHT_CTL_TEMPERATURE_STATUS: { params: {} as { cctK: number; targetCctK?: number } & Remaining },
});

/** Bluetooth Assigned Numbers, section 3.9 (device properties). */
export const LC_PROPERTY_IDS = {
  runLux: 0x2b,
  prolongLux: 0x2c,
  standbyLux: 0x2d,
  runLevel: 0x2e,
  prolongLevel: 0x2f,
  standbyLevel: 0x30,
  regulatorKid: 0x32,
  regulatorKiu: 0x33,
  regulatorKpd: 0x34,
  regulatorKpu: 0x35,
  fadeProlongMs: 0x36,
  fadeOnMs: 0x37,
  fadeStandbyAutoMs: 0x38,
  fadeStandbyManualMs: 0x39,
  occupancyDelayMs: 0x3a,
  prolongTimeMs: 0x3b,
  runTimeMs: 0x3c,
};

/** The suffix is the unit of the value: `Level` 0..100, `Lux`, or `Ms`. The rest are coefficients. */
export type LcProperty = keyof typeof LC_PROPERTY_IDS;

export const LC_MESSAGES = defineMessages('application', {
  LIGHT_LC_MODE_GET: { status: 'LIGHT_LC_MODE_STATUS' },
  LIGHT_LC_MODE_SET: { params: {} as { isEnabled: boolean }, status: 'LIGHT_LC_MODE_STATUS' },
  LIGHT_LC_MODE_STATUS: { params: {} as { isEnabled: boolean } },
  LIGHT_LC_OCCUPANCY_MODE_GET: { status: 'LIGHT_LC_OCCUPANCY_MODE_STATUS' },
  LIGHT_LC_OCCUPANCY_MODE_SET: {
    params: {} as { isEnabled: boolean },
    status: 'LIGHT_LC_OCCUPANCY_MODE_STATUS',
  },
  LIGHT_LC_OCCUPANCY_MODE_STATUS: { params: {} as { isEnabled: boolean } },
  LIGHT_LC_ON_OFF_GET: { status: 'LIGHT_LC_ON_OFF_STATUS' },
  LIGHT_LC_ON_OFF_SET: {
    params: {} as { isOn: boolean } & Transition,
    status: 'LIGHT_LC_ON_OFF_STATUS',
    hasTid: true,
  },
  LIGHT_LC_ON_OFF_STATUS: { params: {} as { isOn: boolean; targetIsOn?: boolean } & Remaining },
  LIGHT_LC_PROPERTY_GET: {
    params: {} as { property: LcProperty },
    status: 'LIGHT_LC_PROPERTY_STATUS',
    matchingFields: ['property'],
  },
  LIGHT_LC_PROPERTY_SET: {
    params: {} as { property: LcProperty; value: number },
    status: 'LIGHT_LC_PROPERTY_STATUS',
    matchingFields: ['property'],
  },
  LIGHT_LC_PROPERTY_STATUS: { params: {} as { property: LcProperty; value: number } },
});

/** The settings of one Light LC Server. A parameter that is left out is not written. */
export interface SensorConfig {
  timeoutS?: number;
  turnOnLevel?: number;
  dimmedLevel?: number;
  dimmedDurationS?: number;
  vacancyLevel?: number;
  /** True is Occupancy Mode 0: motion does not switch the light on. */
  disableMotion?: boolean;
}

/** These have no codec: `expandMessage` turns the Set into messages of `LC_MESSAGES`. */
export const SENSOR_CONFIG_MESSAGES = defineMessages('application', {
  SENSOR_CFG_SET: { params: {} as SensorConfig, status: 'SENSOR_CFG_STATUS' },
  SENSOR_CFG_STATUS: { params: {} as SensorConfig },
});
