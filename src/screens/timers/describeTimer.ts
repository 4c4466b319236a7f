import dayjs from 'dayjs';
import { findDefaultScene } from '../../domain/edits/sceneEdits';
import {
  listTimerGroupIds,
  listTimerTargetNames,
  switchesGroupOff,
  type TimerDraft,
} from '../../domain/edits/timerEdits';
import {
  BUTTON_ACTION_LABELS,
  formatList,
  formatShortList,
  joinDetails,
} from '../../domain/labels';
import { EVERY_DAY } from '../../domain/programs/localTime';
import { type TimeZone, toLocalTime } from '../../domain/programs/timeZone';
import type { ZoneData } from '../../domain/records/zoneData';
import { describeMonths } from '../../domain/timerLabels';
import type { ProgramFeature } from '../programs/describeLimitations';

const MONDAY = dayjs('2024-01-01');

/** In the order of a timer's `weekdays` mask, where bit 0 is Monday. */
export const WEEKDAYS = Array.from({ length: 7 }, (_, index) => ({
  bit: 1 << index,
  name: MONDAY.add(index, 'day').format('dddd'),
}));

export const MONDAY_TO_FRIDAY = 0b0011111;

export const WEEKDAY_PRESETS = [
  { label: 'Every day', weekdays: EVERY_DAY },
  { label: 'Weekdays', weekdays: MONDAY_TO_FRIDAY },
  { label: 'Weekends', weekdays: EVERY_DAY - MONDAY_TO_FRIDAY },
];

export const TIMER_FEATURES: Record<TimerDraft['action'], ProgramFeature> = {
  recall: 'sceneTimer',
  on: 'onTimer',
  off: 'offTimer',
};

/** "Weekdays", or "Monday and Thursday". */
export function describeWeekdays(weekdays: number): string {
  const preset = WEEKDAY_PRESETS.find((candidate) => candidate.weekdays === weekdays);
  const names = WEEKDAYS.filter(({ bit }) => weekdays & bit).map(({ name }) => name);
  return preset?.label ?? formatList(names, WEEKDAYS.length);
}

/** "Weekdays", or "Weekdays · Sep to Jun". */
export function describeDays({
  weekdays,
  months,
}: Pick<TimerDraft, 'weekdays' | 'months'>): string {
  return joinDetails(describeWeekdays(weekdays), months !== undefined && describeMonths(months));
}

/** "Recall Workday (default scene)". */
export function describeTimerAction(data: ZoneData, timer: TimerDraft): string {
  const action = BUTTON_ACTION_LABELS[timer.action];
  const names = listTimerTargetNames(data, timer);
  if (names.length === 0) return `${action} · Removed`;
  const isDefault = timer.action === 'recall' && timer.sceneId === findDefaultScene(data)?.id;
  return `${action} ${formatShortList(names)}${isDefault ? ' (default scene)' : ''}`;
}

/** What the timer does in the rooms with motion sensors that it switches off. Null without any. */
export function describeSensorEffect(
  data: ZoneData,
  timer: TimerDraft,
  hasMotionSources: (groupId: string) => boolean,
): string | null {
  const offGroupIds = listTimerGroupIds(data, timer).filter(
    (id) => hasMotionSources(id) && switchesGroupOff(data, timer, id),
  );
  if (offGroupIds.length === 0) return null;
  return offGroupIds.some((id) => (data.groups.get(id)?.vacancyLevel ?? 0) > 0)
    ? 'Lights that this turns off drop to their empty-room level. With an on timer as well, they stay off until then.'
    : 'Sensors stay in control, so the lights work as usual when someone comes in.';
}

/** `runMs` is null for a disabled timer. */
export function describeNextRun(runMs: number | null, nowMs: number, timeZone: TimeZone): string {
  if (runMs === null) return 'Switched off';
  if (runMs === Infinity) return 'Never runs';
  const remainingMinutes = Math.ceil((runMs - nowMs) / 60_000);
  if (remainingMinutes < 60) return `Runs in ${remainingMinutes} min`;
  const run = toLocalTime(timeZone, runMs);
  const dayCount = run.startOf('day').diff(toLocalTime(timeZone, nowMs).startOf('day'), 'day');
  if (dayCount === 0) return 'Runs today';
  if (dayCount === 1) return 'Runs tomorrow';
  if (dayCount > 7) return `Runs on ${run.format('D MMMM')}`;
  return `Runs ${dayCount < 7 ? 'on' : 'next'} ${run.format('dddd')}`;
}
