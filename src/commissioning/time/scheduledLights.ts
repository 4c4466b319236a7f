import { getFirmwareProfile } from '../../domain/devices/firmwareProfile';
import { findTimeAddress } from '../../domain/devices/timeServer';
import { findNextOffsetChange, type ManualClockChange } from '../../domain/programs/localTime';
import type { Device } from '../../domain/records/schemas';
import { getLastKnownSettings } from '../../domain/settings/settingState';
import type { ZoneContext } from '../zoneContext';

/** Whether the device holds scheduler entries, and so needs the time. */
export function isScheduled({ statuses }: Pick<ZoneContext, 'statuses'>, device: Device): boolean {
  return (
    findTimeAddress(device) !== undefined &&
    getLastKnownSettings(statuses.get(device.id).settings).list('schedule').length > 0
  );
}

/** Null when every light follows the next daylight saving change by itself, or there is none. */
export function findManualClockChange(context: ZoneContext): ManualClockChange | null {
  const { document, clock, zoneClock } = context;
  const lights = [...document.data.devices.values()].filter(
    (device) =>
      getFirmwareProfile(device.node).appliesZoneChangeAtOnce && isScheduled(context, device),
  );
  const change =
    lights.length > 0 ? findNextOffsetChange(zoneClock.timeZone, clock.getTimeMs()) : null;
  return change && { timeMs: change.timeMs, lights };
}
