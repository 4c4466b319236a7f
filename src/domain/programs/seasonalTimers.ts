// Keeps an on timer from lighting a whole day when the season takes its off timer away.
import { groupBy } from '../../runtime/groupBy';
import { EMPTY_PROGRAM } from './hiddenScenes';
import type { LightProfile, LightProgram, ProgramEntry } from './lightProgram';
import { EVERY_DAY } from './localTime';
import { selectMonth } from './monthlySchedule';
import { getMonths, limitToMonths, MONTH_INDEXES, runsInMonth } from './months';
import {
  DAY_S,
  getOffWeekdays,
  listSecondsOfWeek,
  switchesOn,
  WEEK_S,
  WEEKDAY_INDEXES,
} from './weeklySchedule';

const NOON_S = DAY_S / 2;
/** An off timer at most this long after an on timer, in any month, is taken to be meant to end it. */
const MAX_PAIR_GAP_S = 6 * 3600;

/**
 * Leaves out the runs of `timer` that switch on just after the off timer that follows them in other
 * months, such as a summer sunset after an off timer at 20:00, if the light would still be on at noon.
 * `allTimers` has one program for each timer.
 */
export function omitRunsAfterOffTimer(
  timer: LightProgram,
  allTimers: LightProgram[],
): LightProgram {
  const onEntries = timer.entries.filter((entry) => switchesOn(timer, entry));
  const offTimers = allTimers.map((each) =>
    each.entries.filter((entry) => !switchesOn(each, entry)),
  );
  const pairedOffs = offTimers
    .filter((offs) => offs.some((off) => onEntries.some((on) => followsClosely(off, on))))
    .flat();
  if (pairedOffs.length === 0) return timer;

  const entries = onEntries.flatMap((on) =>
    keepRuns(on, (monthIndex, secondOfWeek) => {
      const untilNoonS = wrap(NOON_S - on.secondOfDay, DAY_S);
      const isAfterOff = listDelaysS(pairedOffs, monthIndex, secondOfWeek).some(
        (delayS) => delayS >= WEEK_S - MAX_PAIR_GAP_S,
      );
      const endsBeforeNoon = listDelaysS(offTimers.flat(), monthIndex, secondOfWeek).some(
        (delayS) => delayS <= untilNoonS,
      );
      return !isAfterOff || endsBeforeNoon;
    }),
  );
  return { scenes: timer.scenes, entries };
}

/**
 * Where a month can end with the light on, and the next has no timer, the month's first off entry runs
 * once more, on the first day of the next. A timeout or dawn makes that needless.
 */
export function planSeasonEnds(light: LightProfile, timers: LightProgram): LightProgram {
  if (light.duskToDawn || (light.hasMotionInput && !light.hasVacancyLevel)) return EMPTY_PROGRAM;
  const entries = MONTH_INDEXES.flatMap((monthIndex): ProgramEntry[] => {
    const nextMonthIndex = (monthIndex + 1) % MONTH_INDEXES.length;
    if (timers.entries.some((entry) => runsInMonth(entry, nextMonthIndex))) return [];
    const month = selectMonth(timers, monthIndex);
    const [firstOff] = month.entries
      .filter((entry) => !switchesOn(month, entry))
      .sort((first, second) => first.secondOfDay - second.secondOfDay);
    if (!firstOff || getOffWeekdays(month, DAY_S - 1) === EVERY_DAY) return [];
    return [{ ...firstOff, weekdays: EVERY_DAY, months: 1 << nextMonthIndex, dayOfMonth: 1 }];
  });
  return { scenes: [], entries };
}

function followsClosely(off: ProgramEntry, on: ProgramEntry): boolean {
  const sharesMonth = (getMonths(off) & getMonths(on)) !== 0;
  return sharesMonth && wrap(off.secondOfDay - on.secondOfDay, DAY_S) <= MAX_PAIR_GAP_S;
}

/** From `secondOfWeek` to each run of `entries` in the month. */
function listDelaysS(entries: ProgramEntry[], monthIndex: number, secondOfWeek: number): number[] {
  return entries
    .filter((entry) => runsInMonth(entry, monthIndex))
    .flatMap(({ weekdays, secondOfDay }) => listSecondsOfWeek(weekdays, secondOfDay))
    .map((runSecond) => wrap(runSecond - secondOfWeek, WEEK_S));
}

/** Returns an entry for each set of weekdays that `isKept` leaves in some months. */
function keepRuns(
  { months, ...entry }: ProgramEntry,
  isKept: (monthIndex: number, secondOfWeek: number) => boolean,
): ProgramEntry[] {
  const getKeptWeekdays = (monthIndex: number): number =>
    entry.weekdays &
    createMask(
      WEEKDAY_INDEXES.filter((day) => isKept(monthIndex, day * DAY_S + entry.secondOfDay)),
    );
  const monthIndexes = MONTH_INDEXES.filter((monthIndex) => runsInMonth({ months }, monthIndex));
  return [...groupBy(monthIndexes, getKeptWeekdays)]
    .filter(([weekdays]) => weekdays !== 0)
    .map(([weekdays, indexes]) => ({ ...entry, weekdays, ...limitToMonths(createMask(indexes)) }));
}

function createMask(bitIndexes: number[]): number {
  return bitIndexes.reduce((mask, index) => mask | (1 << index), 0);
}

function wrap(seconds: number, periodS: number): number {
  return (seconds + periodS) % periodS;
}
