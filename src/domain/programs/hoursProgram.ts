// A light changes between its working and after-hours settings only by a scene recall.
import type { WorkingHours } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import { findCurrentStep, getLongestFadeMinutes, SHORT_FADE_S } from './circadianCurve';
import { EMPTY_PROGRAM, planStateRecall } from './hiddenScenes';
import { getBaseState, listLightCurveSteps } from './lightCurve';
import type { LightProfile, LightProgram, SceneState } from './lightProgram';
import { parseTimeOfDay, wrapMinuteOfDay } from './localTime';
import { mergePrograms } from './mergePrograms';
import { planByMonth } from './monthlySchedule';
import { planEnabledTimers } from './timerProgram';
import { hasLitRecall, isKeptOff, moveEarlier } from './weeklySchedule';
import { getClosing, getOpening } from './workingHours';

/** Keeps the Standby recall outside working hours, and lets a timer at the opening follow it. */
const OPENING_LEAD_S = 5;

export type HoursChange = 'opening' | 'closing';

/** Both recalls, or only that of `change`. Empty for a light without after-hours settings. */
export function planHoursChanges(
  data: ZoneData,
  light: LightProfile,
  change?: HoursChange,
): LightProgram {
  const hours = light.workingHours;
  if (!hours) return EMPTY_PROGRAM;
  return planByMonth(planEnabledTimers(data, light), (timers) =>
    mergePrograms([
      change === 'closing' ? EMPTY_PROGRAM : planOpening(data, light, hours, timers),
      change === 'opening' ? EMPTY_PROGRAM : planClosing(data, light, hours, timers),
    ]),
  );
}

/** Whether `secondOfDay` is that of the recall at the opening or at the closing. */
export function isHoursChangeTime({ start, end }: WorkingHours, secondOfDay: number): boolean {
  const openingMinute = wrapMinuteOfDay((secondOfDay + OPENING_LEAD_S) / 60);
  return openingMinute === parseTimeOfDay(start) || secondOfDay === parseTimeOfDay(end) * 60;
}

/** A Standby recall, which lights no empty room. Any recall ends a curve's ramp, so it continues that. */
function planOpening(
  data: ZoneData,
  light: LightProfile,
  hours: WorkingHours,
  timers: LightProgram,
): LightProgram {
  const { minuteOfDay, weekdays } = getOpening(hours);
  const opening = { secondOfDay: minuteOfDay * 60, weekdays, fadeS: SHORT_FADE_S };
  const timing = moveEarlier(opening, OPENING_LEAD_S);
  const steps = listLightCurveSteps(data, light);
  const step = steps.length > 0 ? findCurrentStep(steps, minuteOfDay) : undefined;
  if (step?.kind !== 'ramp' || !light.canChangeCct) {
    const stage = chooseStage(light, timers, timing.secondOfDay, light.needsLitReturn);
    const state = { ...getBaseState(steps, minuteOfDay), ...stage };
    return planStateRecall(light, state, timing, 'afterHours');
  }
  const remainingMinutes = step.fadeS / 60 - wrapMinuteOfDay(minuteOfDay - step.startMinute);
  const fadeS =
    getLongestFadeMinutes(Math.max(0, Math.ceil(remainingMinutes))) * 60 || SHORT_FADE_S;
  const state = { ...step.to, ...chooseStage(light, timers, timing.secondOfDay, false) };
  return planStateRecall(light, state, { ...timing, fadeS }, 'afterHours');
}

/** A lit recall, since a Standby one would darken a late worker. A timer of the same minute replaces it. */
function planClosing(
  data: ZoneData,
  light: LightProfile,
  hours: WorkingHours,
  timers: LightProgram,
): LightProgram {
  const closing = getClosing(hours);
  const secondOfDay = closing.minuteOfDay * 60;
  const weekdays = timers.entries
    .filter((entry) => Math.floor(entry.secondOfDay / 60) === closing.minuteOfDay)
    .reduce((remaining, entry) => remaining & ~entry.weekdays, closing.weekdays);
  const state = {
    ...getBaseState(listLightCurveSteps(data, light), closing.minuteOfDay),
    ...chooseStage(light, timers, secondOfDay, true),
    level: null,
    isAfterHours: true,
  };
  return planStateRecall(
    light,
    state,
    { secondOfDay, weekdays, fadeS: SHORT_FADE_S },
    'afterHours',
  );
}

/** A lit recall would bring back a vacancy level that `timers` have switched off. */
function chooseStage(
  light: LightProfile,
  timers: LightProgram,
  secondOfDay: number,
  prefersLit: boolean,
): Pick<SceneState, 'isOn' | 'keepsVacancyLevel'> {
  const isDark = light.hasVacancyLevel && hasLitRecall(timers) && isKeptOff(timers, secondOfDay);
  const isOn = prefersLit && !isDark;
  return { isOn, keepsVacancyLevel: !isOn && !isDark };
}
