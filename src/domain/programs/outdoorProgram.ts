// The scheduler entries of a light that runs from dusk to dawn.
import type { SunEvent, Zone } from '../records/schemas';
import { SHORT_FADE_S } from './circadianCurve';
import {
  EMPTY_PROGRAM,
  getHiddenSceneNumber,
  holdsScenes,
  planStateRecall,
  planSwitching,
  type Timing,
} from './hiddenScenes';
import type { LightProfile, LightProgram, ProgramEntry, WeeklyAction } from './lightProgram';
import { EVERY_DAY, parseTimeOfDay } from './localTime';
import { mergePrograms } from './mergePrograms';
import { planByMonth } from './monthlySchedule';
import { EVERY_MONTH, getMonths, limitToMonths } from './months';
import { planSunSchedule } from './sunTimes';
import { getOffWeekdays, switchesOn } from './weeklySchedule';

export const PHOTOCELL_RETURN_TIME = '12:00';

const NOON_S = parseTimeOfDay(PHOTOCELL_RETURN_TIME) * 60;
/** An off timer from then on is meant for the night, also in a month whose dusk comes later. */
const EVENING_S = 18 * 3600;
/** Standby has the night level, or the light sensor's target. */
const NIGHT_STANDBY = { isOn: false, level: null, cctK: null, keepsVacancyLevel: true };

export type OutdoorChange = 'dusk' | 'dawn';

/** All entries, or only those of `change`. Empty for a light that does not run from dusk to dawn. */
export function planOutdoorChanges(
  zone: Zone,
  light: LightProfile,
  timers: LightProgram,
  change?: OutdoorChange,
): LightProgram {
  if (!light.duskToDawn || !light.canSchedule) return EMPTY_PROGRAM;
  if (light.duskToDawn.method === 'lightSensor') return planPhotocellReturn(light);
  return mergePrograms([
    change === 'dawn' ? EMPTY_PROGRAM : planDusk(zone, light, timers, light.duskToDawn.nightLevel),
    change === 'dusk' ? EMPTY_PROGRAM : planDawn(zone),
  ]);
}

/** Ends an off timer or a manual command at noon, when the light sensor keeps the light off anyway. */
function planPhotocellReturn(light: LightProfile): LightProgram {
  if (!light.isAutomatic) return EMPTY_PROGRAM;
  const timing = { secondOfDay: NOON_S, weekdays: EVERY_DAY, fadeS: SHORT_FADE_S };
  return planStateRecall(light, NIGHT_STANDBY, timing, 'duskToDawn');
}

export function isPhotocellReturn({ secondOfDay, sceneNumber }: WeeklyAction): boolean {
  return secondOfDay === NOON_S && sceneNumber === getHiddenSceneNumber(NIGHT_STANDBY);
}

function planDusk(
  zone: Zone,
  light: LightProfile,
  timers: LightProgram,
  nightLevel: number,
): LightProgram {
  const state = light.isAutomatic ? NIGHT_STANDBY : { isOn: true, level: nightLevel, cctK: null };
  const planEntry = (timing: Timing): LightProgram =>
    holdsScenes(light)
      ? planStateRecall(light, state, timing, 'duskToDawn')
      : planSwitching(true, timing, 'duskToDawn');
  return mergePrograms(
    listTimings(zone, 'sunset').map(({ months, ...dusk }) => {
      const program = planByMonth(timers, (monthTimers) =>
        planEntry({ ...dusk, weekdays: dusk.weekdays & ~getCancelledWeekdays(monthTimers, dusk) }),
      );
      return keepMonths(program, () => getMonths({ months }));
    }),
  );
}

/** The scheduler's Off action also switches LC Mode off, so the light ignores motion until dusk. */
function planDawn(zone: Zone): LightProgram {
  return mergePrograms(
    listTimings(zone, 'sunrise').map((dawn) => planSwitching(false, dawn, 'duskToDawn')),
  );
}

/** The weekdays on which an evening's off timer precedes `dusk`, which would light the whole night. */
function getCancelledWeekdays({ scenes, entries }: LightProgram, dusk: Timing): number {
  const earlier = entries.filter(
    ({ secondOfDay }) => secondOfDay >= EVENING_S && secondOfDay <= dusk.secondOfDay,
  );
  const timerWeekdays = earlier.reduce((all, { weekdays }) => all | weekdays, 0);
  return timerWeekdays & getOffWeekdays({ scenes, entries: earlier }, dusk.secondOfDay);
}

/**
 * Leaves out of an on timer the months in which it runs in the morning after dawn, since the light
 * would then stay on all day.
 */
export function omitMonthsAfterDawn(
  zone: Zone,
  light: LightProfile,
  timer: LightProgram,
): LightProgram {
  if (light.duskToDawn?.method !== 'sun') return timer;
  const dawns = listTimings(zone, 'sunrise');
  return keepMonths(timer, (entry) => {
    if (!switchesOn(timer, entry) || entry.secondOfDay >= NOON_S) return EVERY_MONTH;
    return dawns
      .filter(({ secondOfDay }) => secondOfDay <= entry.secondOfDay)
      .reduce((months, dawn) => months & ~getMonths(dawn), EVERY_MONTH);
  });
}

function keepMonths(
  { scenes, entries }: LightProgram,
  getKeptMonths: (entry: ProgramEntry) => number,
): LightProgram {
  const keptEntries = entries.flatMap(({ months, ...entry }) => {
    const keptMonths = getMonths({ months }) & getKeptMonths(entry);
    return keptMonths === 0 ? [] : { ...entry, ...limitToMonths(keptMonths) };
  });
  return { scenes: keptEntries.length > 0 ? scenes : [], entries: keptEntries };
}

function listTimings(zone: Zone, event: SunEvent): Timing[] {
  return (planSunSchedule(zone, { event })?.times ?? []).map(({ minuteOfDay, ...days }) => ({
    ...days,
    secondOfDay: minuteOfDay * 60,
    fadeS: SHORT_FADE_S,
  }));
}
