import { ModelId } from '../../mesh/models';
import { isSwitchOnAction } from '../edits/bindingEdits';
import type { Device, SwitchBinding } from '../records/schemas';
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
  /** These take only the colour temperature from a scene or a curve, and ignore on timers. */
  withoutLitRecall: number;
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

/** False for a light that a lit scene would keep on in an empty room. Its scenes are stored dark. */
export function canRecallLit(light: LightCapabilities & { isAutomatic: boolean }): boolean {
  return !light.isAutomatic || light.canTimeOutAfterRecall;
}

export function ignoresManualOn(light: Device): boolean {
  return getFirmwareProfile(light.node).ignoresOccupancyMode && !light.disableMotion;
}

/** Whether one of `bindings` switches the light on in a way that stops its timeout. */
export function isSwitchedWithoutTimeout(light: Device, bindings: SwitchBinding[]): boolean {
  const targetIds = [light.id, ...light.groupIds];
  return (
    getFirmwareProfile(light.node).stopsTimeoutOnCommand &&
    bindings.some(
      ({ action, targetId }) => isSwitchOnAction(action) && targetIds.includes(targetId),
    )
  );
}
