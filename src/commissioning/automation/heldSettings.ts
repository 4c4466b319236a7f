import type { DeviceStatus } from '../../domain/schemas';

/** The last known values of a device: its confirmations, and the disputed settings. */
export function getHeldSettings({ confirmed, disputed }: DeviceStatus): DeviceStatus['confirmed'] {
  return { ...disputed, ...confirmed };
}
