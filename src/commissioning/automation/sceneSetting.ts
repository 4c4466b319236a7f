import type { ProgramScene } from '../../domain/automation/lightProgram';
import { createSettingKey, type SettingValue } from '../../domain/settingKeys';
import type { DevicePlan } from '../planner/DevicePlan';
import { listSceneCapturedSettings, planLcLevel } from '../planner/lightControl';
import type { LightAutomation } from '../planner/zoneIndex';
import { getPlannedLcLevels, isPlannedAutomatic, type LightState } from './lightState';

export const SCENE_KIND_NAME = 'scene';
/** Planned before the scenes; its value lists the numbers of the user's scenes. */
export const SCENE_NUMBERS_KEY = 'sceneNumbers';
/** In no plan: the colour temperature in the light's scenes that have none of their own. */
export const CAPTURED_CCT_KEY = 'capturedCct';

export function createSceneKey(sceneNumber: number): string {
  return createSettingKey(SCENE_KIND_NAME, sceneNumber);
}

/** The end of a scene's value. It changes with each setting that a recall would undo. */
export function formatCapturedSettings(plan: DevicePlan): string {
  const values = listSceneCapturedSettings(plan).map(([, value]) => Number(value));
  return `/${values.join()}`;
}

/** `isOn/level/lux/cctK`, where 0 stands for a value that the scene leaves as it is. */
export function formatSceneState(scene: ProgramScene, automation?: LightAutomation): string {
  const { level, lux } =
    automation && scene.level !== null
      ? planLcLevel(Math.min(scene.level, automation.group.highEndTrim), automation.targetLux)
      : { level: scene.level ?? 0, lux: 0 };
  return [Number(scene.isOn), level, lux, scene.cctK ?? 0].join('/');
}

/** The state to drive the light to before Scene Store. */
export function parseSceneState(value: SettingValue, plan: DevicePlan): LightState {
  const [isOn, level = 0, lux = 0, cctK] = String(value).split('/').map(Number);
  const lcLevels = getPlannedLcLevels(plan);
  if (lcLevels.runLevel !== undefined && level > 0) lcLevels.runLevel = level;
  if (lcLevels.runLux !== undefined && lux > 0) lcLevels.runLux = lux;
  // The dimmed stage must not be brighter than the scene.
  if (lcLevels.prolongLevel && level > 0 && level < lcLevels.prolongLevel) {
    lcLevels.prolongLevel = level;
  }
  if (lcLevels.prolongLux && lux > 0 && lux < lcLevels.prolongLux) lcLevels.prolongLux = lux;
  const isAutomatic = isPlannedAutomatic(plan);
  return { isAutomatic, isOn: isOn === 1, level, cctK: cctK || null, lcLevels };
}
