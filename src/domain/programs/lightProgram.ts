import { canRecall, type LightCapabilities } from '../devices/lightCapabilities';
import type { SceneEntry } from '../edits/sceneEdits';
import type { Scene, Timer } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import {
  type CircadianPoint,
  type CurveStep,
  findCurrentStep,
  getCurveValue,
  listCurveSteps,
  listSensorCurveSteps,
  roundCct,
  SHORT_FADE_S,
} from './circadianCurve';
import { parseTimeOfDay } from './localTime';
import {
  EMPTY_PROGRAM,
  holdsScenes,
  limitState,
  planHiddenRecall,
  type Timing,
} from './hiddenScenes';
import { addRegulatorReset } from './regulatorReset';
import { getOffWeekdays, isKeptOff } from './weeklySchedule';
import { getNightlyReturn, getWorkingHours } from './workingHours';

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
}

export interface SceneState {
  isOn: boolean;
  /** Null is the group's turn-on level. Under automatic control, motion also turns on to `level`. */
  level: number | null;
  /** Null is the colour temperature that the light has when the scene is stored. */
  cctK: number | null;
  /** Marks a Standby scene that no user asked to be off, so it is never stored as `darkStandby`. */
  keepsVacancyLevel?: boolean;
}

export type ProgramSource = 'scenes' | 'timers' | 'circadian' | 'nightlyReturn';

export interface ProgramScene extends SceneState {
  sceneNumber: number;
  source: ProgramSource;
}

export interface WeeklyAction {
  secondOfDay: number;
  weekdays: number;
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

/** Makes a timer prevail over a circadian point of the same minute. */
const TIMER_DELAY_AFTER_POINT_S = 5;

export function planLightProgram(data: ZoneData, light: LightProfile): LightProgram {
  return mergePrograms([
    ...[...data.scenes.values()].map((scene) => planScene(scene, light)),
    planCircadian(data, findLightCurve(data, light), light),
    planEnabledTimers(data, light),
    getNightlyReturn(data.zone).enabled ? planNightlyReturn(data, light) : EMPTY_PROGRAM,
  ]);
}

export function planScene(scene: Scene, light: LightProfile): LightProgram {
  const state = findSceneState(scene, light);
  if (!state || !holdsScenes(light)) return EMPTY_PROGRAM;
  const { sceneNumber } = scene;
  return { scenes: [{ ...limitState(state, light), sceneNumber, source: 'scenes' }], entries: [] };
}

export function planCircadian(
  data: ZoneData,
  points: CircadianPoint[],
  light: LightProfile,
): LightProgram {
  if (points.length === 0) return EMPTY_PROGRAM;
  const timers = planEnabledTimers(data, light);
  const steps = listLightCurveSteps(data, light, points).filter(
    ({ kind, from, to }) => kind !== 'ramp' || (light.canChangeCct && from.cctK !== to.cctK),
  );
  const returnStep = steps.find(({ kind }) => kind === 'standby');
  return mergePrograms(
    steps.map((step) => {
      const { kind, to, startMinute, weekdays, fadeS } = step;
      const timing = { secondOfDay: Math.round(startMinute * 60), weekdays, fadeS };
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

/** In order of ID, so that every phone resolves opposite timers of a merge alike. */
function planEnabledTimers(data: ZoneData, light: LightProfile): LightProgram {
  const timers = [...data.timers.values()]
    .filter((timer) => timer.enabled)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return mergePrograms(timers.map((timer) => planTimer(data, timer, light)));
}

/** Plans the timer as if it were enabled. */
export function planTimer(data: ZoneData, timer: Timer, light: LightProfile): LightProgram {
  if (!light.canSchedule) return EMPTY_PROGRAM;
  const minuteOfDay = parseTimeOfDay(timer.time);
  const steps = listLightCurveSteps(data, light);
  const delayS = steps.some((step) => step.startMinute === minuteOfDay)
    ? TIMER_DELAY_AFTER_POINT_S
    : 0;
  const timing = {
    secondOfDay: minuteOfDay * 60 + delayS,
    weekdays: timer.weekdays,
    fadeS: SHORT_FADE_S,
  };

  if (timer.targetType === 'group') {
    if (!light.groupIds.includes(timer.targetId)) return EMPTY_PROGRAM;
    const isOn = timer.action !== 'off';
    const state = { ...getBaseState(steps, minuteOfDay), isOn };
    if (!light.isAutomatic) {
      // The curve pauses after an off timer, so an on timer rejoins it.
      const rejoinsCurve = isOn && (state.level ?? 0) > 0 && holdsScenes(light);
      if (!rejoinsCurve) return planSwitching(isOn, timing);
    }
    // Such firmware stays automatic after an off action.
    if (!canRecall(light)) return isOn ? EMPTY_PROGRAM : planSwitching(false, timing);
    // Otherwise the scheduler's own on and off actions end automatic control.
    return planHiddenRecall(light, state, timing, 'timers');
  }

  const scene = data.scenes.get(timer.targetId);
  const state = scene && findSceneState(scene, light);
  if (!scene || !state) return EMPTY_PROGRAM;
  if (!canRecall(light) && !state.isOn) return planSwitching(false, timing);
  if (!holdsScenes(light)) {
    return light.isAutomatic ? EMPTY_PROGRAM : planSwitching(state.isOn, timing);
  }
  const { sceneNumber } = scene;
  return {
    scenes: planScene(scene, light).scenes,
    entries: [{ ...timing, action: 'recall', sceneNumber, source: 'timers' }],
  };
}

/**
 * Ends a dim button's override and a scene's level. Plans it as if it were enabled. A curve's Standby
 * step does the same, and another recall could end its ramp, so it takes the place of the return.
 */
export function planNightlyReturn(data: ZoneData, light: LightProfile): LightProgram {
  if (light.hasLostTimeout) return planNightlyOff(data, light);
  if (!needsNightlyReturn(data, light)) return EMPTY_PROGRAM;
  const steps = listLightCurveSteps(data, light);
  if (steps.some(({ kind }) => kind === 'standby')) return EMPTY_PROGRAM;

  const { time, weekdays } = getNightlyReturn(data.zone);
  const minuteOfDay = parseTimeOfDay(time);
  const secondOfDay = minuteOfDay * 60;
  const timers = planEnabledTimers(data, light);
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
function planNightlyOff(data: ZoneData, light: LightProfile): LightProgram {
  const hasSchedule =
    planEnabledTimers(data, light).entries.length > 0 || findLightCurve(data, light).length > 0;
  if (hasSchedule || !light.canSchedule) return EMPTY_PROGRAM;
  const { time, weekdays } = getNightlyReturn(data.zone);
  const timing = { secondOfDay: parseTimeOfDay(time) * 60, weekdays, fadeS: SHORT_FADE_S };
  return {
    scenes: [],
    entries: [{ ...timing, action: 'off', sceneNumber: 0, source: 'nightlyReturn' }],
  };
}

function needsNightlyReturn(data: ZoneData, light: LightProfile): boolean {
  if (!light.hasMotionInput) return false;
  const hasLitScene = [...data.scenes.values()].some((scene) => findSceneState(scene, light)?.isOn);
  return hasLitScene || light.hasDimButton || light.isCalibrated;
}

function planSwitching(isOn: boolean, timing: Timing): LightProgram {
  const action = isOn ? 'on' : 'off';
  return { scenes: [], entries: [{ ...timing, action, sceneNumber: 0, source: 'timers' }] };
}

/** A light in several groups of a scene takes the entry of the first of them. */
export function findSceneEntry(scene: Scene, groupIds: string[]): SceneEntry | undefined {
  return groupIds.flatMap((id) => scene.entries.filter(({ groupId }) => groupId === id))[0];
}

function findSceneState(scene: Scene, light: LightProfile): SceneState | undefined {
  const entry = findSceneEntry(scene, light.groupIds);
  if (!entry) return undefined;
  const isOn = entry.level > 0;
  return { isOn, level: isOn ? entry.level : null, cctK: entry.cctK };
}

/** A light follows the curve of the first of its groups that has one enabled. */
function findLightCurve(data: ZoneData, light: LightProfile): CircadianPoint[] {
  const profile = light.groupIds
    .map((groupId) => data.circadian.get(groupId))
    .find((candidate) => candidate?.enabled);
  return profile?.points ?? [];
}

/** The curve as the light follows it. `points` defaults to its own curve. */
export function listLightCurveSteps(
  data: ZoneData,
  light: LightProfile,
  points = findLightCurve(data, light),
): CurveStep[] {
  return light.hasMotionInput
    ? listSensorCurveSteps(points, getWorkingHours(data.zone))
    : listCurveSteps(points, light.isAutomatic);
}

/** A recall replaces the turn-on level and colour temperature, so it repeats the curve's. */
function getBaseState(steps: CurveStep[], minuteOfDay: number): Pick<SceneState, 'level' | 'cctK'> {
  if (steps.length === 0) return { level: null, cctK: null };
  const { kind, to } = findCurrentStep(steps, minuteOfDay);
  return kind === 'ramp' ? { ...to, cctK: roundCct(getCurveValue(steps, minuteOfDay).cctK) } : to;
}

/** Equal for two entries that do the same. */
export function listActionFields(entry: WeeklyAction): (string | number)[] {
  return [entry.secondOfDay, entry.weekdays, entry.action, entry.sceneNumber, entry.fadeS];
}

function mergePrograms(programs: LightProgram[]): LightProgram {
  return {
    scenes: removeDuplicates(
      programs.flatMap((program) => program.scenes),
      (scene) => String(scene.sceneNumber),
    ),
    entries: removeDuplicates(
      programs.flatMap((program) => program.entries),
      (entry) => listActionFields(entry).join(),
    ),
  };
}

function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    if (!itemsByKey.has(getKey(item))) itemsByKey.set(getKey(item), item);
  }
  return [...itemsByKey.values()];
}
