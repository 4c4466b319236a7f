import { ALL_CAPABILITIES, canRecall, type LightCapabilities } from '../devices/lightCapabilities';
import type { SceneEntry } from '../edits/sceneEdits';
import { MAX_CCT_K, MIN_CCT_K, type Scene, type Timer } from '../records/schemas';
import type { ZoneData } from '../records/zoneData';
import {
  CCT_STEP_K,
  type CircadianPoint,
  type CurveStep,
  findCurrentStep,
  listCurveSteps,
  SHORT_FADE_S,
} from './circadianCurve';
import { EVERY_DAY, parseTimeOfDay } from './localTime';

/** All that a light's program depends on. Lights with equal profiles have equal programs. */
export interface LightProfile extends LightCapabilities {
  groupIds: string[];
  isAutomatic: boolean;
  /** Whether a dim button can stop the timeout of a light with motion input. */
  hasDimButton: boolean;
}

export interface SceneState {
  isOn: boolean;
  /** Null is the group's turn-on level. Under automatic control, motion also turns on to `level`. */
  level: number | null;
  /** Null is the colour temperature that the light has when the scene is stored. */
  cctK: number | null;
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
  /** 0 unless `action` is `recall`. */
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

const FIRST_HIDDEN_SCENE_NUMBER = 256;
export const NIGHTLY_RETURN_TIME = '04:00';

/** A daily recall up to this time already ends a manual override before the morning. */
export const MORNING_MINUTE_OF_DAY = 6 * 60;
/** Makes a timer prevail over a circadian point of the same minute. */
const TIMER_DELAY_AFTER_POINT_S = 5;
const LEVEL_CODE_COUNT = 102;
const CCT_CODE_COUNT = (MAX_CCT_K - MIN_CCT_K) / CCT_STEP_K + 2;
const EMPTY_PROGRAM: LightProgram = { scenes: [], entries: [] };

export function planLightProgram(data: ZoneData, light: LightProfile): LightProgram {
  const parts = [
    ...[...data.scenes.values()].map((scene) => planScene(scene, light)),
    planCircadian(findLightCurve(data, light), light),
    ...[...data.timers.values()]
      .filter((timer) => timer.enabled)
      .map((timer) => planTimer(data, timer, light)),
  ];
  const program = mergePrograms(parts);
  return mergePrograms([program, planNightlyReturn(data, light, program)]);
}

/** The program of a light with every model, in a group with motion sensors. */
export function planSensorGroupProgram(
  data: ZoneData,
  groupId: string,
  { hasDimButton }: Pick<LightProfile, 'hasDimButton'>,
): LightProgram {
  const light = { ...ALL_CAPABILITIES, groupIds: [groupId], isAutomatic: true, hasDimButton };
  return planLightProgram(data, light);
}

export function planScene(scene: Scene, light: LightProfile): LightProgram {
  const state = findSceneState(scene, light);
  if (!state || !holdsScenes(light)) return EMPTY_PROGRAM;
  const { sceneNumber } = scene;
  return { scenes: [{ ...limitState(state, light), sceneNumber, source: 'scenes' }], entries: [] };
}

export function planCircadian(points: CircadianPoint[], light: LightProfile): LightProgram {
  return mergePrograms(
    listCurveSteps(points, light.isAutomatic).map((step) => {
      const state = { ...step.to, isOn: step.to.level > 0 };
      const timing = { secondOfDay: step.startMinute * 60, weekdays: EVERY_DAY, fadeS: step.fadeS };
      return planHiddenRecall(light, state, timing, 'circadian');
    }),
  );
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
    if (!light.isAutomatic) return planSwitching(isOn, timing);
    // Such firmware stays automatic after an off action.
    if (!canRecall(light)) return isOn ? EMPTY_PROGRAM : planSwitching(false, timing);
    // Otherwise the scheduler's own on and off actions end automatic control.
    return planHiddenRecall(light, { ...getBaseState(steps, minuteOfDay), isOn }, timing, 'timers');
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

/** Whether a scheduler entry recalls a scene that is on. */
export function hasLitRecall({ scenes, entries }: LightProgram): boolean {
  return scenes.some(
    ({ isOn, sceneNumber }) => isOn && entries.some((entry) => entry.sceneNumber === sceneNumber),
  );
}

/** Equal for two entries that do the same. */
export function listActionFields(entry: WeeklyAction): (string | number)[] {
  return [entry.secondOfDay, entry.weekdays, entry.action, entry.sceneNumber, entry.fadeS];
}

type Timing = Pick<WeeklyAction, 'secondOfDay' | 'weekdays' | 'fadeS'>;

/**
 * A dim button ends automatic control until the next recall. The scene is lit, because a scene in
 * Standby would darken an occupied room.
 */
function planNightlyReturn(
  data: ZoneData,
  light: LightProfile,
  program: LightProgram,
): LightProgram {
  const hasNightlyRecall = program.entries.some(
    (entry) => entry.weekdays === EVERY_DAY && entry.secondOfDay <= MORNING_MINUTE_OF_DAY * 60,
  );
  const isNeeded = light.isAutomatic && light.hasDimButton && !hasNightlyRecall;
  if (!isNeeded) return EMPTY_PROGRAM;
  const minuteOfDay = parseTimeOfDay(NIGHTLY_RETURN_TIME);
  const state = { ...getBaseState(listLightCurveSteps(data, light), minuteOfDay), isOn: true };
  const timing = { secondOfDay: minuteOfDay * 60, weekdays: EVERY_DAY, fadeS: SHORT_FADE_S };
  return planHiddenRecall(light, state, timing, 'nightlyReturn');
}

function planSwitching(isOn: boolean, timing: Timing): LightProgram {
  const action = isOn ? 'on' : 'off';
  return { scenes: [], entries: [{ ...timing, action, sceneNumber: 0, source: 'timers' }] };
}

function planHiddenRecall(
  light: LightProfile,
  requestedState: SceneState,
  timing: Timing,
  source: ProgramSource,
): LightProgram {
  if (!holdsScenes(light) || !light.canSchedule) return EMPTY_PROGRAM;
  const state = limitState(requestedState, light);
  const sceneNumber = getHiddenSceneNumber(state);
  return {
    scenes: [{ ...state, sceneNumber, source }],
    entries: [{ ...timing, action: 'recall', sceneNumber, source }],
  };
}

/** The number encodes the state, so equal scenes share a number and two phones cannot collide. */
function getHiddenSceneNumber({ isOn, level, cctK }: SceneState): number {
  const levelCode = level === null ? 0 : level + 1;
  const cctCode = cctK === null ? 0 : (cctK - MIN_CCT_K) / CCT_STEP_K + 1;
  const code = (Number(isOn) * CCT_CODE_COUNT + cctCode) * LEVEL_CODE_COUNT + levelCode;
  return FIRST_HIDDEN_SCENE_NUMBER + code;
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

function limitState(state: SceneState, light: LightProfile): SceneState {
  return { ...state, cctK: light.canChangeCct ? state.cctK : null };
}

function holdsScenes(light: LightProfile): boolean {
  return light.canStoreScenes && canRecall(light);
}

/** A light follows the curve of the first of its groups that has one enabled. */
function findLightCurve(data: ZoneData, light: LightProfile): CircadianPoint[] {
  const profile = light.groupIds
    .map((groupId) => data.circadian.get(groupId))
    .find((candidate) => candidate?.enabled);
  return profile?.points ?? [];
}

function listLightCurveSteps(data: ZoneData, light: LightProfile): CurveStep[] {
  return listCurveSteps(findLightCurve(data, light), light.isAutomatic);
}

/** A recall replaces the turn-on level and colour temperature, so it repeats the curve's. */
function getBaseState(steps: CurveStep[], minuteOfDay: number): Omit<SceneState, 'isOn'> {
  return steps.length === 0 ? { level: null, cctK: null } : findCurrentStep(steps, minuteOfDay).to;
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
