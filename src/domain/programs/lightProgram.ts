import type { LightCapabilities } from '../devices/lightCapabilities';
import type { DuskToDawn, WorkingHours } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import { type CircadianPoint, SHORT_FADE_S } from './circadianCurve';
import { EMPTY_PROGRAM, planHiddenRecall } from './hiddenScenes';
import { planHoursChanges } from './hoursProgram';
import { findLightCurve, getBaseState, listLightCurveSteps } from './lightCurve';
import { parseTimeOfDay } from './localTime';
import { mergePrograms } from './mergePrograms';
import { planByMonth } from './monthlySchedule';
import { planOutdoorChanges } from './outdoorProgram';
import { addRegulatorReset } from './regulatorReset';
import { findSceneState, listGroupScenes, planScene, type SceneIndex } from './sceneProgram';
import { planSeasonEnds } from './seasonalTimers';
import { planEnabledTimers } from './timerProgram';
import { getOffWeekdays, isKeptOff } from './weeklySchedule';
import { getClosing, getNightlyReturn, getWorkingHours } from './workingHours';

/** All that a light's program depends on. Lights with equal profiles have equal programs. */
export interface LightProfile extends LightCapabilities {
  groupIds: string[];
  isAutomatic: boolean;
  hasMotionInput: boolean;
  /** Whether a dim button can stop the timeout of a light with motion input. */
  hasDimButton: boolean;
  isCalibrated: boolean;
  /** Whether motion sensors leave the light lit in an empty room. */
  hasVacancyLevel: boolean;
  /** Whether sudden darkness is a hazard in the light's room. */
  needsLitReturn: boolean;
  /** Whether its room has motion sensors, but `disableMotion` has left it without a timeout. */
  hasLostTimeout: boolean;
  /** Set for a light that has other settings outside them. */
  workingHours: WorkingHours | null;
  duskToDawn: DuskToDawn | null;
}

export interface SceneState {
  isOn: boolean;
  /** Null is the group's turn-on level. Under automatic control, motion also turns on to `level`. */
  level: number | null;
  /** In a calibrated row: the level whose illuminance the regulator holds, if not `level`. */
  sensedLevel?: number;
  /** Null is the colour temperature that the light has when the scene is stored. */
  cctK: number | null;
  /** Marks a Standby scene that no user asked to be off, so it is never stored as `darkStandby`. */
  keepsVacancyLevel?: boolean;
  /** Marks an off scene that disables the controller, so that motion does not end it. */
  staysOff?: boolean;
  /** Such a scene has the after-hours timeout, and a `level` of null is the after-hours level. */
  isAfterHours?: boolean;
}

export type ProgramSource =
  'scenes' | 'timers' | 'circadian' | 'nightlyReturn' | 'afterHours' | 'duskToDawn';

export interface ProgramScene extends SceneState {
  sceneNumber: number;
  source: ProgramSource;
}

export interface WeeklyAction {
  secondOfDay: number;
  weekdays: number;
  /** Bit 0 is January. Absent for every month, so that such an entry has one setting key. */
  months?: number;
  /** Absent for every day. See `planSeasonEnds`. */
  dayOfMonth?: number;
  action: 'on' | 'off' | 'recall';
  /** For `on` and `off`: 0, or the scene without which the entry must not be written. */
  sceneNumber: number;
  fadeS: number;
}

export interface ProgramEntry extends WeeklyAction {
  source: ProgramSource;
}

/** The scenes and scheduler entries that one light should hold. */
export interface LightProgram {
  scenes: ProgramScene[];
  entries: ProgramEntry[];
}

export function planLightProgram(index: SceneIndex, light: LightProfile): LightProgram {
  const { data } = index;
  const timers = planEnabledTimers(data, light);
  return mergePrograms([
    ...listGroupScenes(index, light.groupIds).map((scene) => planScene(data, scene, light)),
    planCircadian(data, findLightCurve(data, light), light),
    timers,
    planSeasonEnds(light, timers),
    getNightlyReturn(data.zone).enabled ? planNightlyReturn(index, light) : EMPTY_PROGRAM,
    planHoursChanges(data, light),
    planOutdoorChanges(data.zone, light, timers),
  ]);
}

export function planCircadian(
  data: ZoneData,
  points: CircadianPoint[],
  light: LightProfile,
): LightProgram {
  if (points.length === 0 || light.duskToDawn) return EMPTY_PROGRAM;
  return planByMonth(planEnabledTimers(data, light), (timers) =>
    planCurve(data, points, light, timers),
  );
}

function planCurve(
  data: ZoneData,
  points: CircadianPoint[],
  light: LightProfile,
  timers: LightProgram,
): LightProgram {
  const steps = listLightCurveSteps(data, light, points).filter(
    ({ kind, from, to }) => kind !== 'ramp' || (light.canChangeCct && from.cctK !== to.cctK),
  );
  const returnStep = steps.find(({ kind }) => kind === 'standby');
  return mergePrograms(
    steps.map((step) => {
      const { kind, to, startMinute, weekdays, fadeS } = step;
      const timing = { secondOfDay: Math.round(startMinute * 60), weekdays, fadeS };
      // The lit recall at closing has this point's colour, and darkens no late worker.
      const closing = light.workingHours && getClosing(light.workingHours);
      if (closing?.minuteOfDay === startMinute) timing.weekdays &= ~closing.weekdays;
      if (kind !== 'lit') {
        const keepsVacancyLevel = !isKeptOff(timers, timing.secondOfDay);
        const state = { ...to, isOn: false, keepsVacancyLevel };
        const recall = planHiddenRecall(light, state, timing, 'circadian');
        return step === returnStep ? addRegulatorReset(light, recall) : recall;
      }
      // Without motion input, nothing would switch the light off again.
      if (!light.hasMotionInput) {
        timing.weekdays &= ~getOffWeekdays(timers, timing.secondOfDay, getWorkingHours(data.zone));
      }
      return planHiddenRecall(light, { ...to, isOn: to.level > 0 }, timing, 'circadian');
    }),
  );
}

/**
 * Ends a dim button's override and a scene's level. Plans it as if it were enabled. A curve's Standby
 * step does the same, and another recall could end its ramp, so it takes the place of the return.
 */
export function planNightlyReturn(index: SceneIndex, light: LightProfile): LightProgram {
  const { data } = index;
  if (light.duskToDawn) return EMPTY_PROGRAM;
  if (!light.hasLostTimeout && !needsNightlyReturn(index, light)) return EMPTY_PROGRAM;
  const planReturn = light.hasLostTimeout ? planNightlyOff : planNightlyRecall;
  return planByMonth(planEnabledTimers(data, light), (timers) => planReturn(data, light, timers));
}

function planNightlyRecall(
  data: ZoneData,
  light: LightProfile,
  timers: LightProgram,
): LightProgram {
  const steps = listLightCurveSteps(data, light);
  if (steps.some(({ kind }) => kind === 'standby')) return EMPTY_PROGRAM;

  const { time, weekdays } = getNightlyReturn(data.zone);
  const minuteOfDay = parseTimeOfDay(time);
  const secondOfDay = minuteOfDay * 60;
  const isOffByTimer = isKeptOff(timers, secondOfDay);
  if (light.needsLitReturn && isOffByTimer) return EMPTY_PROGRAM;

  // A timer of the same minute prevails.
  const freeWeekdays = timers.entries
    .filter((entry) => entry.secondOfDay === secondOfDay)
    .reduce((remaining, entry) => remaining & ~entry.weekdays, weekdays);
  const state = {
    ...getBaseState(steps, minuteOfDay),
    isOn: light.needsLitReturn,
    keepsVacancyLevel: !light.needsLitReturn && !isOffByTimer,
  };
  const timing = { secondOfDay, weekdays: freeWeekdays, fadeS: SHORT_FADE_S };
  return addRegulatorReset(light, planHiddenRecall(light, state, timing, 'nightlyReturn'));
}

/** In place of a timeout, for a light that no timer or curve switches. */
function planNightlyOff(data: ZoneData, light: LightProfile, timers: LightProgram): LightProgram {
  const hasSchedule = timers.entries.length > 0 || findLightCurve(data, light).length > 0;
  if (hasSchedule || !light.canSchedule) return EMPTY_PROGRAM;
  const { time, weekdays } = getNightlyReturn(data.zone);
  const timing = { secondOfDay: parseTimeOfDay(time) * 60, weekdays, fadeS: SHORT_FADE_S };
  return {
    scenes: [],
    entries: [{ ...timing, action: 'off', sceneNumber: 0, source: 'nightlyReturn' }],
  };
}

function needsNightlyReturn(index: SceneIndex, light: LightProfile): boolean {
  if (!light.hasMotionInput) return false;
  // Even an off scene brings back the working settings.
  const hasScene = listGroupScenes(index, light.groupIds).some((scene) => {
    const state = findSceneState(index.data, scene, light);
    return light.workingHours ? state !== undefined : state?.isOn || state?.staysOff;
  });
  return hasScene || light.hasDimButton || light.isCalibrated;
}
