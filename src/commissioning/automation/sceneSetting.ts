import type { ProgramScene } from '../../domain/automation/lightProgram';
import { createSettingKey, type SettingValue } from '../../domain/settingKeys';
import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { planLcLevel } from '../../domain/planning/daylightRegulator';
import { listSceneCapturedSettings } from '../../domain/planning/lightControl';
import type { LightAutomation } from '../../domain/planning/zoneIndex';
import {
  getPlannedLcLevels,
  isPlannedAutomatic,
  type LightState,
  listLcLevels,
} from './lightState';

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

/** How a light under automatic control holds a scene that is off. */
export type OffMode =
  /** At the vacancy level. */
  | 'standby'
  /** In a Standby of level 0, until a lit scene brings the vacancy level back. */
  | 'darkStandby'
  /** At level 0, with the controller disabled. */
  | 'disabled';

/** `mode/level/lux/cctK`, where 0 stands for a value that the scene leaves as it is. */
export function formatSceneState(
  scene: ProgramScene,
  automation: LightAutomation | undefined,
  offMode: OffMode,
): string {
  const { level, lux } =
    automation && scene.level !== null
      ? planLcLevel(Math.min(scene.level, automation.group.highEndTrim), automation.targetLux)
      : { level: scene.level ?? 0, lux: 0 };
  return [scene.isOn ? 'on' : offMode, level, lux, scene.cctK ?? 0].join('/');
}

/** The state to drive the light to before Scene Store. */
export function parseSceneState(value: SettingValue, plan: DevicePlan): LightState {
  const [mode, ...numbers] = String(value).split('/');
  const [level = 0, lux = 0, cctK] = numbers.map(Number);
  if (mode === 'disabled') {
    return { isAutomatic: false, isOn: false, level: 0, cctK: cctK || null, lcLevels: {} };
  }

  const lcLevels = getPlannedLcLevels(plan);
  for (const [property, plannedValue] of listLcLevels(lcLevels)) {
    const sceneValue = (property.endsWith('Lux') ? lux : level) || plannedValue;
    // The stages after Run must not be brighter than the scene.
    lcLevels[property] = property.startsWith('run')
      ? sceneValue
      : Math.min(sceneValue, plannedValue);
    if (mode === 'darkStandby' && property.startsWith('standby')) lcLevels[property] = 0;
  }
  const isAutomatic = isPlannedAutomatic(plan);
  return { isAutomatic, isOn: mode === 'on', level, cctK: cctK || null, lcLevels };
}
