import type { DeviceStatus } from '../../domain/schemas';

/** What a device holds as far as this phone knows: its confirmations, and the disputed settings. */
export function getHeldSettings({ confirmed, disputed }: DeviceStatus): DeviceStatus['confirmed'] {
  return { ...disputed, ...confirmed };
}
