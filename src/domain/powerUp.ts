import type { PowerUp } from './records/schemas';

export const POWER_UP_LABELS: Record<PowerUp, string> = {
  restore: 'As before',
  on: 'On',
  off: 'Off',
};

/** What any `PowerUp` means in a room with sensors. */
export const SENSOR_POWER_UP_LABEL = 'Stays in Auto';
