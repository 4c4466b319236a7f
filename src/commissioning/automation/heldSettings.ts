import type { DeviceStatus } from '../../domain/schemas';

/** What a device holds as far as this phone knows: its confirmations, else what an import planned. */
export function getHeldSettings({ confirmed, inherited }: DeviceStatus): DeviceStatus['confirmed'] {
  return { ...inherited?.settings, ...confirmed };
}
