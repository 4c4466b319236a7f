import type { PowerUp } from './records/schemas';

export const POWER_UP_LABELS: Record<PowerUp, string> = {
  restore: 'As before',
  on: 'On',
  off: 'Off',
};
