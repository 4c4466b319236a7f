import { ModelId } from '../../mesh/models';
import type { Device } from '../records/schemas';
import { findModelAddress, hasModel } from './capabilities';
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

const LOAD_MODEL_IDS = [ModelId.onOffServer, ModelId.lightnessServer];

export const ALL_CAPABILITIES: LightCapabilities = {
  canDim: true,
  canChangeCct: true,
  canStoreScenes: true,
  canSchedule: true,
  canTimeOutAfterRecall: true,
};

/**
 * Whether `light` has the server, and it changes no other output. A Scene Server or Scheduler acts
 * on its element and the following ones, up to the next such server.
 */
function hasExclusiveServer(light: Device, modelId: number): boolean {
  const { composition, unicastAddress } = light.node;
  const address = findModelAddress(light, modelId);
  if (!composition || address === undefined) return false;
  const { elements } = composition;
  for (let index = address - unicastAddress + 1; index < elements.length; index++) {
    const modelIds = elements[index]?.sigModelIds ?? [];
    if (modelIds.includes(modelId)) break;
    const hasLoad = LOAD_MODEL_IDS.some((id) => modelIds.includes(id));
    if (hasLoad && !light.elementIndexes.includes(index)) return false;
  }
  return true;
}

function hasExclusiveScheduler(light: Device): boolean {
  return getFirmwareProfile(light.node).schedulesFirstOutputOnly
    ? light.outputIndex === 0 && hasModel(light, ModelId.schedulerSetupServer)
    : hasExclusiveServer(light, ModelId.schedulerSetupServer);
}

export function getLightCapabilities(light: Device): LightCapabilities {
  return {
    canDim: hasModel(light, ModelId.lightnessServer),
    canChangeCct: hasModel(light, ModelId.ctlServer),
    canStoreScenes: hasExclusiveServer(light, ModelId.sceneSetupServer),
    canSchedule: hasExclusiveScheduler(light) && findTimeAddress(light) !== undefined,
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

/** Motion always switches such a light on, so `disableMotion` takes it out of sensor control. */
export function timesOutOnlyWithMotion(light: Device): boolean {
  return hasModel(light, ModelId.lcServer) && getFirmwareProfile(light.node).ignoresOccupancyMode;
}
