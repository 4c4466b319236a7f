import { getMinuteOfDay } from '../../domain/programs/localTime';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { describeNextRun } from './describeTimer';
import type { Schedule } from './ScheduleCard';

/** "Runs today", and for a sun timer "Runs today at 16:15". Call it in an `observer`. */
export function useNextRunText(schedule: Schedule): string {
  const { timers } = useZoneSession();
  const { formatValue } = useClockTimeFormat();
  const runMs = timers.getNextRunMs(schedule);
  const text = describeNextRun(runMs, useNowMs(), timers.timeZone);
  if (!schedule.sun || runMs === null || runMs === Infinity) return text;
  return `${text} at ${formatValue(getMinuteOfDay(timers.timeZone, runMs))}`;
}
