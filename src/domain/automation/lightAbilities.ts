import { ModelId } from '../../mesh/models';
import { findModelAddress, hasModel } from '../capabilities';
import type { Device } from '../schemas';

export interface LightAbilities {
  canDim: boolean;
  canChangeCct: boolean;
  canStoreScenes: boolean;
  canSchedule: boolean;
  canTimeOutAfterRecall: boolean;
}

/** How many of some lights lack each ability. */
export interface LightLimitations {
  lightCount: number;
  withoutDimming: number;
  withoutCct: number;
  withoutScenes: number;
  withoutScheduler: number;
  /** These take only the colour temperature from a scene or a curve, and ignore on timers. */
  withoutLitRecall: number;
}

export const ALL_ABILITIES: LightAbilities = {
  canDim: true,
  canChangeCct: true,
  canStoreScenes: true,
  canSchedule: true,
  canTimeOutAfterRecall: true,
};

export function getLightAbilities(light: Device): LightAbilities {
  return {
    canDim: hasModel(light, ModelId.lightnessServer),
    canChangeCct: hasModel(light, ModelId.ctlServer),
    canStoreScenes: hasModel(light, ModelId.sceneSetupServer),
    canSchedule:
      hasModel(light, ModelId.schedulerSetupServer) && hasModel(light, ModelId.timeSetupServer),
    canTimeOutAfterRecall: !hasTelinkController(light),
  };
}

export function countLimitations(
  lights: (LightAbilities & { isAutomatic: boolean })[],
): LightLimitations {
  const countWithout = (ability: keyof LightAbilities): number =>
    lights.filter((light) => !light[ability]).length;
  return {
    lightCount: lights.length,
    withoutDimming: countWithout('canDim'),
    withoutCct: countWithout('canChangeCct'),
    withoutScenes: countWithout('canStoreScenes'),
    withoutScheduler: countWithout('canSchedule'),
    withoutLitRecall: lights.filter((light) => !canRecallLit(light)).length,
  };
}

/** False for a light that a lit scene would keep on in an empty room. Its scenes are stored dark. */
export function canRecallLit(light: LightAbilities & { isAutomatic: boolean }): boolean {
  return !light.isAutomatic || light.canTimeOutAfterRecall;
}

/** Products on Telink's SDK have their own company IDs, so it is recognised by its models' layout. */
function hasTelinkController(light: Device): boolean {
  return (
    hasModel(light, ModelId.sensorClient) &&
    findModelAddress(light, ModelId.lcServer) === findModelAddress(light, ModelId.lightnessServer)
  );
}
