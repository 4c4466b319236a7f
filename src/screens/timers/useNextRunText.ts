import { getMinuteOfDay } from '../../domain/programs/localTime';
import { planSunSchedule } from '../../domain/programs/sunTimes';
import { useClockTimeFormat } from '../common/formatting';
import { useZoneSession } from '../common/storeHooks';
import { useNowMs } from '../common/useNowMs';
import { describeNextRun } from './describeTimer';
import type { Schedule } from './ScheduleCard';

/** "Runs today", and for a sun timer "Runs today at 16:15 · ±46 min". Call it in an `observer`. */
export function useNextRunText(schedule: Schedule): string {
  const { timers, data } = useZoneSession();
  const { formatValue } = useClockTimeFormat();
  const runMs = timers.getNextRunMs(schedule);
  const text = describeNextRun(runMs, useNowMs(), timers.timeZone);
  const sunSchedule =
    schedule.sun && planSunSchedule(data.zone, { ...schedule.sun, months: schedule.months });
  if (!sunSchedule || runMs === null || runMs === Infinity) return text;
  const time = formatValue(getMinuteOfDay(timers.timeZone, runMs));
  return `${text} at ${time} · ±${sunSchedule.errorMinutes} min`;
}
