import dayjs from 'dayjs';
import { formatCount, joinDetails } from '../../domain/labels';
import { formatDuration } from '../../domain/sensorBehaviour';
import { formatKelvin, formatPercent } from '../../ui/values/formatValues';
import {
  createClockTimeFormat,
  createDurationFormat,
  type ValueFormat,
} from '../../ui/values/valueFormats';
import { useServices } from './storeHooks';

export const DURATION_FORMAT = createDurationFormat(formatDuration);

/** Minutes after midnight, by the phone's 12- or 24-hour setting. */
export function useClockTimeFormat(): ValueFormat {
  return createClockTimeFormat(useServices().system.uses24HourClock());
}

/** Completes a phrase such as "Synced …" or "Seen …". */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
  const time = dayjs(timeMs);
  const now = dayjs(nowMs);
  const elapsedMinutes = now.diff(time, 'minute');
  if (elapsedMinutes < 1) return 'just now';
  if (elapsedMinutes < 60) return `${elapsedMinutes} min ago`;
  const elapsedDays = now.startOf('day').diff(time.startOf('day'), 'day');
  if (elapsedDays === 0 || elapsedMinutes < 12 * 60) return `${now.diff(time, 'hour')} h ago`;
  if (elapsedDays === 1) return 'yesterday';
  return elapsedDays < 14 ? `${elapsedDays} days ago` : `on ${time.format('D MMM YYYY')}`;
}

/** "80% · 4000 K", "Off" or "State unknown". */
export function formatLight(
  {
    level,
    cctK,
  }: {
    level: number | null;
    cctK: number | null;
  },
  canDim = true,
): string {
  if (level === null) return 'State unknown';
  if (level === 0) return 'Off';
  return canDim ? joinDetails(formatPercent(level), cctK !== null && formatKelvin(cctK)) : 'On';
}

export function describeDuration(durationS: number): string {
  return durationS < 45
    ? 'under a minute'
    : `about ${formatCount(Math.ceil(durationS / 60), 'minute')}`;
}
