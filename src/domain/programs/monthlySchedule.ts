// What the entries of a program do over a year. Within one month, `weeklySchedule.ts` applies.
import type { LightProgram, ProgramEntry } from './lightProgram';
import { listActionFields, mergePrograms } from './mergePrograms';
import { limitToMonths, MONTH_INDEXES, runsInMonth } from './months';

/** The entries that run in the month, without their `months`. */
export function selectMonth({ scenes, entries }: LightProgram, monthIndex: number): LightProgram {
  const running = entries.filter((entry) => runsInMonth(entry, monthIndex));
  return { scenes, entries: running.map(({ months, ...entry }) => entry) };
}

/**
 * Plans what depends on `timers`, for each month by itself. An entry that `planMonth` gives for several
 * months is one entry of the result.
 */
export function planByMonth(
  timers: LightProgram,
  planMonth: (monthTimers: LightProgram) => LightProgram,
): LightProgram {
  if (timers.entries.every(({ months }) => months === undefined)) return planMonth(timers);
  const programs = MONTH_INDEXES.map((monthIndex) => planMonth(selectMonth(timers, monthIndex)));
  const { scenes, entries } = mergePrograms(programs);
  const getKey = (entry: ProgramEntry): string => listActionFields(entry).join();
  const findMonths = (entry: ProgramEntry): number =>
    programs.reduce(
      (months, program, monthIndex) =>
        program.entries.map(getKey).includes(getKey(entry)) ? months | (1 << monthIndex) : months,
      0,
    );
  return {
    scenes,
    entries: entries.map((entry) => ({ ...entry, ...limitToMonths(findMonths(entry)) })),
  };
}
