import { defineMessages, type Remaining, type Transition } from '../messageTable';

interface HealthFaults {
  testId: number;
  companyId: number;
  faults: number[];
}

export const HEALTH_MESSAGES = defineMessages('application', {
  HEALTH_ATTENTION_SET: { params: {} as { durationS: number }, status: 'HEALTH_ATTENTION_STATUS' },
  HEALTH_ATTENTION_STATUS: { params: {} as { durationS: number } },
  HEALTH_FAULT_GET: {
    params: {} as { companyId: number },
    status: 'HEALTH_FAULT_STATUS',
    matchingFields: ['companyId'],
  },
  HEALTH_FAULT_CLEAR: {
    params: {} as { companyId: number },
    status: 'HEALTH_FAULT_STATUS',
    matchingFields: ['companyId'],
  },
  HEALTH_FAULT_STATUS: { params: {} as HealthFaults },
  HEALTH_CURRENT_STATUS: { params: {} as HealthFaults },
});

export const ON_OFF_MESSAGES = defineMessages('application', {
  ON_OFF_GET: { status: 'ON_OFF_STATUS' },
  ON_OFF_SET: {
    params: {} as { isOn: boolean } & Transition,
    status: 'ON_OFF_STATUS',
    hasTid: true,
  },
  ON_OFF_STATUS: { params: {} as { isOn: boolean; targetIsOn?: boolean } & Remaining },
});

/** `on` is the specification's Default: Lightness Default, or the last level if that is 0. */
export const ON_POWER_UP_STATES = ['off', 'on', 'restore'] as const;
export type OnPowerUp = (typeof ON_POWER_UP_STATES)[number];

export const POWER_ON_OFF_MESSAGES = defineMessages('application', {
  ON_POWER_UP_GET: { status: 'ON_POWER_UP_STATUS' },
  ON_POWER_UP_SET: { params: {} as { onPowerUp: OnPowerUp }, status: 'ON_POWER_UP_STATUS' },
  ON_POWER_UP_STATUS: { params: {} as { onPowerUp: OnPowerUp } },
});

export const LEVEL_MESSAGES = defineMessages('application', {
  /** `deltaLevel` is -100..100, from the level at the start of the transaction. */
  LEVEL_DELTA_SET: {
    params: {} as { deltaLevel: number } & Transition,
    status: 'LEVEL_STATUS',
    hasTid: true,
  },
  /** Changes by `deltaLevel` (-50..50) in each `transitionMs`; 0 stops the change. */
  LEVEL_MOVE_SET: {
    params: {} as { deltaLevel: number } & Transition,
    status: 'LEVEL_STATUS',
    hasTid: true,
  },
  LEVEL_STATUS: { params: {} as { level: number; targetLevel?: number } & Remaining },
});

export const BATTERY_MESSAGES = defineMessages('application', {
  BATTERY_GET: { status: 'BATTERY_STATUS' },
  BATTERY_STATUS: { params: {} as { batteryPct: number | null; isLow: boolean } },
});
