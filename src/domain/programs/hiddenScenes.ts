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

export type Timing = Pick<WeeklyAction, 'secondOfDay' | 'weekdays' | 'months' | 'fadeS'>;

export const EMPTY_PROGRAM: LightProgram = { scenes: [], entries: [] };

export const FIRST_HIDDEN_SCENE_NUMBER = 256;
/** Above the numbers that `indexKeypadScenes` moves scenes to. */
const FIRST_VACANCY_SCENE_NUMBER = 0x8000;
const LEVEL_CODE_COUNT = 102;
const CCT_CODE_COUNT = (MAX_CCT_K - MIN_CCT_K) / CCT_STEP_K + 2;

export function holdsScenes(light: LightProfile): boolean {
  return light.canStoreScenes && canRecall(light);
}

export function limitState(state: SceneState, light: LightProfile): SceneState {
  return { ...state, cctK: light.canChangeCct ? state.cctK : null };
}

export function planHiddenRecall(
  light: LightProfile,
  requestedState: SceneState,
  timing: Timing,
  source: ProgramSource,
): LightProgram {
  if (!holdsScenes(light) || !light.canSchedule || timing.weekdays === 0) return EMPTY_PROGRAM;
  const state = limitState(requestedState, light);
  const sceneNumber = getHiddenSceneNumber(state);
  return {
    scenes: [{ ...state, sceneNumber, source }],
    entries: [{ ...timing, action: 'recall', sceneNumber, source }],
  };
}

/** The number encodes the state, so equal scenes share a number and two phones cannot collide. */
function getHiddenSceneNumber({ isOn, level, cctK, keepsVacancyLevel }: SceneState): number {
  const levelCode = level === null ? 0 : level + 1;
  const cctCode = cctK === null ? 0 : (cctK - MIN_CCT_K) / CCT_STEP_K + 1;
  const code = (Number(isOn) * CCT_CODE_COUNT + cctCode) * LEVEL_CODE_COUNT + levelCode;
  return (keepsVacancyLevel ? FIRST_VACANCY_SCENE_NUMBER : FIRST_HIDDEN_SCENE_NUMBER) + code;
}
