// What the entries of a program do over a week.
import type { WorkingHours } from '../records/schemas';
import type { LightProgram, WeeklyAction } from './lightProgram';
import { EVERY_DAY, MINUTES_PER_DAY, parseTimeOfDay } from './localTime';

export const DAY_S = MINUTES_PER_DAY * 60;
export const WEEK_S = 7 * DAY_S;
export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

export function switchesOn({ scenes }: LightProgram, entry: WeeklyAction): boolean {
  if (entry.action !== 'recall') return entry.action === 'on';
  return scenes.some(({ isOn, sceneNumber }) => isOn && sceneNumber === entry.sceneNumber);
}

/** Whether a timer or a circadian point recalls a scene that is on. */
export function hasLitRecall(program: LightProgram): boolean {
  return program.entries.some(
    (entry) => ['timers', 'circadian'].includes(entry.source) && switchesOn(program, entry),
  );
}

/**
 * The weekdays on which, at `secondOfDay`, an entry has switched the light off, and since then no
 * entry has switched it on and no shift of `hours` has begun.
 */
export function getOffWeekdays(
  program: LightProgram,
  secondOfDay: number,
  hours?: WorkingHours,
): number {
  const events = program.entries.flatMap((entry) =>
    listSecondsOfWeek(entry.weekdays, entry.secondOfDay).map((secondOfWeek) => ({
      secondOfWeek,
      isOn: switchesOn(program, entry),
    })),
  );
  if (hours) {
    const openings = listSecondsOfWeek(hours.weekdays, parseTimeOfDay(hours.start) * 60);
    events.push(...openings.map((secondOfWeek) => ({ secondOfWeek, isOn: true })));
  }
  return WEEKDAY_INDEXES.reduce((weekdays, index) => {
    const getAgeS = (secondOfWeek: number): number =>
      (index * DAY_S + secondOfDay - secondOfWeek + WEEK_S) % WEEK_S;
    const [latest] = [...events].sort((a, b) => getAgeS(a.secondOfWeek) - getAgeS(b.secondOfWeek));
    return latest?.isOn === false ? weekdays | (1 << index) : weekdays;
  }, 0);
}

/** Whether `timers` have the light off at `secondOfDay` of every day: by a daily off, or until an on. */
export function isKeptOff(timers: LightProgram, secondOfDay: number): boolean {
  const timerWeekdays = timers.entries.reduce((all, { weekdays }) => all | weekdays, 0);
  const isRegular = hasLitRecall(timers) || timerWeekdays === EVERY_DAY;
  return isRegular && getOffWeekdays(timers, secondOfDay) === EVERY_DAY;
}

/** An action that moves back over midnight runs on the preceding weekdays. */
export function moveEarlier<Action extends Pick<WeeklyAction, 'secondOfDay' | 'weekdays'>>(
  action: Action,
  leadS: number,
): Action {
  const { secondOfDay, weekdays } = action;
  if (secondOfDay >= leadS) return { ...action, secondOfDay: secondOfDay - leadS };
  const precedingWeekdays = ((weekdays >> 1) | (weekdays << 6)) & EVERY_DAY;
  return { ...action, secondOfDay: DAY_S + secondOfDay - leadS, weekdays: precedingWeekdays };
}

export function listSecondsOfWeek(weekdays: number, secondOfDay: number): number[] {
  const indexes = WEEKDAY_INDEXES.filter((index) => weekdays & (1 << index));
  return indexes.map((index) => index * DAY_S + secondOfDay);
}
