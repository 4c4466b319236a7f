import type { LuxTarget } from './records/schemas';

/** For example "300 lux on the desk". */
export function formatLuxTarget({ lux, fullDeskLux }: LuxTarget): string {
  return `${lux} lux ${fullDeskLux === undefined ? 'at the sensor' : 'on the desk'}`;
}
