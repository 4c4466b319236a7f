import { ModelId } from '../../mesh/models';
import type { Device } from '../records/schemas';
import { hasModel } from './capabilities';
import { getFirmwareProfile } from './firmwareProfile';
import { findTimeAddress } from './timeServer';

export interface LightCapabilities {
  canDim: boolean;
  canChangeCct: boolean;
  canStoreScenes: boolean;
  canSchedule: boolean;
  canTimeOutAfterRecall: boolean;
}

/** How many of some lights lack each capability. */
export interface LightLimitations {
  lightCount: number;
  withoutDimming: number;
  withoutCct: number;
  withoutScenes: number;
  withoutScheduler: number;
  /** These hold no scene, so they ignore curves and every timer that does not switch off. */
  withoutRecall: number;
}

export const ALL_CAPABILITIES: LightCapabilities = {
  canDim: true,
  canChangeCct: true,
  canStoreScenes: true,
  canSchedule: true,
  canTimeOutAfterRecall: true,
};

export function getLightCapabilities(light: Device): LightCapabilities {
  return {
    canDim: hasModel(light, ModelId.lightnessServer),
    canChangeCct: hasModel(light, ModelId.ctlServer),
    canStoreScenes: hasModel(light, ModelId.sceneSetupServer),
    canSchedule:
      hasModel(light, ModelId.schedulerSetupServer) && findTimeAddress(light) !== undefined,
    canTimeOutAfterRecall: !getFirmwareProfile(light.node).stopsTimeoutOnCommand,
  };
}

/** False for a light whose timeout a recall would stop, at the scene's level or in the dark. */
export function canRecall(light: LightCapabilities & { isAutomatic: boolean }): boolean {
  return !light.isAutomatic || light.canTimeOutAfterRecall;
}

export function ignoresManualOn(light: Device): boolean {
  return getFirmwareProfile(light.node).ignoresOccupancyMode && !light.disableMotion;
}
