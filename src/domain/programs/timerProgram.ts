import { canRecall } from '../devices/lightCapabilities';
import type { Scene, Timer } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import { roundCct, SHORT_FADE_S } from './circadianCurve';
import {
  EMPTY_PROGRAM,
  holdsScenes,
  planHiddenRecall,
  planStateRecall,
  planSwitching,
  splitAtWorkingHours,
} from './hiddenScenes';
import { getBaseState, listLightCurveSteps } from './lightCurve';
import type { LightProfile, LightProgram, ProgramEntry } from './lightProgram';
import type { ScheduledTime } from './localTime';
import { mergePrograms } from './mergePrograms';
import { omitMonthsAfterDawn } from './outdoorProgram';
import { findSceneState, planScene } from './sceneProgram';
import { omitRunsAfterOffTimer } from './seasonalTimers';
import { listTimerTimes } from './timerTimes';

/** Makes a timer prevail over a circadian point of the same minute. */
const TIMER_DELAY_AFTER_POINT_S = 5;

/** Undefined for an on or off timer, and when the scene has been deleted. */
export function findTimerScene(
  data: ZoneData,
  { action, sceneId }: Pick<Timer, 'action' | 'sceneId'>,
): Scene | undefined {
  return action === 'recall' && sceneId !== undefined ? data.scenes.get(sceneId) : undefined;
}

/** In order of ID, so that every phone resolves opposite timers of a merge alike. */
export function planEnabledTimers(data: ZoneData, light: LightProfile): LightProgram {
  const timers = [...data.timers.values()]
    .filter((timer) => timer.enabled)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return mergePrograms(timers.map((timer) => planTimer(data, timer, light)));
}

/** Plans the timer as if it were enabled. */
export function planTimer(data: ZoneData, timer: Timer, light: LightProfile): LightProgram {
  if (!light.canSchedule) return EMPTY_PROGRAM;
  const program = omitMonthsAfterDawn(data.zone, light, planTimerAction(data, timer, light));
  if (program.entries.length === 0) return program;
  const timers = [...data.timers.values()].filter(({ enabled }) => enabled);
  // Only a sun timer changes its order with another timer.
  if (![timer, ...timers].some(({ sun }) => sun)) return program;
  return omitRunsAfterOffTimer(
    program,
    timers.map((each) => planTimerAction(data, each, light)),
  );
}

function planTimerAction(data: ZoneData, timer: Timer, light: LightProfile): LightProgram {
  if (timer.action !== 'recall' && !timer.groupIds.some((id) => light.groupIds.includes(id))) {
    return EMPTY_PROGRAM;
  }
  return mergePrograms(
    listTimerTimes(data.zone, timer).map((time) => planRun(data, timer, light, time)),
  );
}

function planRun(
  data: ZoneData,
  timer: Timer,
  light: LightProfile,
  { minuteOfDay, ...days }: ScheduledTime,
): LightProgram {
  const steps = listLightCurveSteps(data, light);
  const delayS = steps.some((step) => step.startMinute === minuteOfDay)
    ? TIMER_DELAY_AFTER_POINT_S
    : 0;
  const timing = {
    secondOfDay: minuteOfDay * 60 + delayS,
    ...days,
    fadeS: SHORT_FADE_S,
  };

  if (timer.action !== 'recall') {
    const isOn = timer.action === 'on';
    const state = { ...getBaseState(steps, minuteOfDay), isOn };
    if (!light.isAutomatic) {
      // The curve pauses after an off timer, so an on timer rejoins it.
      const rejoinsCurve = isOn && (state.level ?? 0) > 0 && holdsScenes(light);
      if (!rejoinsCurve) return planSwitching(isOn, timing, 'timers');
    }
    // Such firmware stays automatic after an off action.
    if (!canRecall(light)) return isOn ? EMPTY_PROGRAM : planSwitching(false, timing, 'timers');
    // Otherwise the scheduler's own on and off actions end automatic control.
    return planHiddenRecall(light, state, timing, 'timers');
  }

  const scene = findTimerScene(data, timer);
  const state = scene && findSceneState(data, scene, light);
  if (!scene || !state) return EMPTY_PROGRAM;
  if (!canRecall(light) && !state.isOn) return planSwitching(false, timing, 'timers');
  if (!holdsScenes(light)) {
    return light.isAutomatic ? EMPTY_PROGRAM : planSwitching(state.isOn, timing, 'timers');
  }
  const { sceneNumber } = scene;
  // A scene that disables the controller has no timeout, so it is the same at any hour.
  const workingHours = state.staysOff ? null : light.workingHours;
  const { working, afterHours } = splitAtWorkingHours({ ...light, workingHours }, timing);
  const recall: ProgramEntry = { ...working, action: 'recall', sceneNumber, source: 'timers' };
  // The scene itself has the working timeout, so after hours a hidden copy is recalled.
  const copy = { ...state, cctK: state.cctK && roundCct(state.cctK), isAfterHours: true };
  return mergePrograms([
    { ...planScene(data, scene, light), entries: working.weekdays === 0 ? [] : [recall] },
    planStateRecall(light, copy, afterHours, 'timers'),
  ]);
}
