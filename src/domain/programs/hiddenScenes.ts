import { canRecall } from '../devices/lightCapabilities';
import { MAX_CCT_K, MIN_CCT_K } from '../records/schemas';
import { CCT_STEP_K } from './circadianCurve';
import type {
  LightProfile,
  LightProgram,
  ProgramSource,
  SceneState,
  WeeklyAction,
} from './lightProgram';
import { mergePrograms } from './mergePrograms';
import { getOpenWeekdays } from './workingHours';

export type Timing = Pick<WeeklyAction, 'secondOfDay' | 'weekdays' | 'months' | 'fadeS'>;

export const EMPTY_PROGRAM: LightProgram = { scenes: [], entries: [] };

const FIRST_HIDDEN_SCENE_NUMBER = 256;
/** Above the numbers that `indexKeypadScenes` moves scenes to. */
const FIRST_VACANCY_SCENE_NUMBER = 0x8000;
/** Between `ROOM_SCENE_NUMBERS` and the numbers that those are moved to. */
const FIRST_AFTER_HOURS_SCENE_NUMBER = 0xb000;
const LEVEL_CODE_COUNT = 102;
const CCT_CODE_COUNT = (MAX_CCT_K - MIN_CCT_K) / CCT_STEP_K + 2;

export function holdsScenes(light: LightProfile): boolean {
  return light.canStoreScenes && canRecall(light);
}

export function limitState(state: SceneState, light: LightProfile): SceneState {
  return { ...state, cctK: light.canChangeCct ? state.cctK : null };
}

/** `timing` on the weekdays on which the light then has its working settings, and on the others. */
export function splitAtWorkingHours(
  { workingHours }: LightProfile,
  timing: Timing,
): Record<'working' | 'afterHours', Timing> {
  const minuteOfDay = Math.floor(timing.secondOfDay / 60);
  const open = workingHours ? getOpenWeekdays(workingHours, minuteOfDay) : timing.weekdays;
  return {
    working: { ...timing, weekdays: timing.weekdays & open },
    afterHours: { ...timing, weekdays: timing.weekdays & ~open },
  };
}

/** A recall restores the level and the timeout, so after hours it has those of after hours. */
export function planHiddenRecall(
  light: LightProfile,
  state: SceneState,
  timing: Timing,
  source: ProgramSource,
): LightProgram {
  if (!light.workingHours) return planStateRecall(light, state, timing, source);
  const { working, afterHours } = splitAtWorkingHours(light, timing);
  return mergePrograms([
    planStateRecall(light, state, working, source),
    planStateRecall(light, { ...state, level: null, isAfterHours: true }, afterHours, source),
  ]);
}

/** Recalls exactly `requestedState`, at any hour. */
export function planStateRecall(
  light: LightProfile,
  requestedState: SceneState,
  timing: Timing,
  source: ProgramSource,
): LightProgram {
  if (!holdsScenes(light) || !light.canSchedule || timing.weekdays === 0) return EMPTY_PROGRAM;
  const state = limitState(requestedState, light);
  // Without a vacancy level, both kinds of Standby are one scene. Released zones fix the other numbers.
  if (state.isAfterHours && !light.hasVacancyLevel) delete state.keepsVacancyLevel;
  const sceneNumber = getHiddenSceneNumber(state);
  return {
    scenes: [{ ...state, sceneNumber, source }],
    entries: [{ ...timing, action: 'recall', sceneNumber, source }],
  };
}

export function planSwitching(isOn: boolean, timing: Timing, source: ProgramSource): LightProgram {
  if (timing.weekdays === 0) return EMPTY_PROGRAM;
  const action = isOn ? 'on' : 'off';
  return { scenes: [], entries: [{ ...timing, action, sceneNumber: 0, source }] };
}

/** The number encodes the state, so equal scenes share a number and two phones cannot collide. */
export function getHiddenSceneNumber(state: SceneState): number {
  const { isOn, level, cctK, keepsVacancyLevel, isAfterHours } = state;
  const levelCode = level === null ? 0 : level + 1;
  const cctCode = cctK === null ? 0 : (cctK - MIN_CCT_K) / CCT_STEP_K + 1;
  if (isAfterHours) {
    // Only a lit one has a level, so two further level codes stand for the two kinds of Standby.
    const stageCode = isOn ? levelCode : LEVEL_CODE_COUNT + Number(keepsVacancyLevel === true);
    return FIRST_AFTER_HOURS_SCENE_NUMBER + cctCode * (LEVEL_CODE_COUNT + 2) + stageCode;
  }
  const code = (Number(isOn) * CCT_CODE_COUNT + cctCode) * LEVEL_CODE_COUNT + levelCode;
  return (keepsVacancyLevel ? FIRST_VACANCY_SCENE_NUMBER : FIRST_HIDDEN_SCENE_NUMBER) + code;
}
