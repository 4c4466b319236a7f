import { hasModel } from '../../domain/devices/capabilities';
import {
  getPlannedLcLevels,
  getPresentOutput,
  type LightState,
} from '../../domain/planning/sceneState';
import type { LcProperties } from '../../domain/settings/setting';
import { listConfirmedSettings } from '../../domain/settings/settingState';
import { ModelId } from '../../mesh/models';
import { restartController } from '../clients/controllerRestart';
import type { DeviceLink, PlannedLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { lightClient } from '../clients/lightClient';

/** What the phone knows of a light. `isOn` is null when motion or a timeout may have changed it. */
export type KnownLightState = Omit<LightState, 'isOn'> & { isOn: boolean | null };

/** A fade with less time left is completed at once. */
const MIN_CONTINUED_FADE_MS = 3000;
/** The longest transition that a message can carry. */
const MAX_TRANSITION_MS = 62 * 10 * 60_000;

/** Makes `applyLightState` send every part of the target state. */
export const UNKNOWN_LIGHT_STATE: LightState = {
  isAutomatic: false,
  isOn: false,
  level: 0,
  cctK: null,
  lcLevels: {},
};

export async function readIsAutomatic(link: PlannedLink): Promise<boolean> {
  const { device, plan } = link;
  const canBeAutomatic =
    hasModel(device, ModelId.lcServer) && (plan.isAutomatic || !device.node.isManaged);
  return canBeAutomatic && lcClient.getMode(link);
}

export function readLcLevels(link: PlannedLink): Promise<LcProperties> {
  return lcClient.getProperties(link, getPlannedLcLevels(link.plan));
}

/** Leaves out `lcLevels`, which only a scene changes. */
export async function readLightState(link: PlannedLink): Promise<LightState> {
  const output = await lightClient.getOutputAndFade(link);
  const isAutomatic = await readIsAutomatic(link);
  // A regulator lifts a light in Standby to any level. With `holdLevels`, Light OnOff is only the last
  // command, and every lit state is above the Standby level.
  const { holdLevels } = link.plan;
  let isOn = output.level > 0;
  if (isAutomatic && isOn) {
    isOn = holdLevels ? output.level > holdLevels.standbyLevel : await lcClient.getOnOff(link);
  }
  return { ...output, isAutomatic, isOn, lcLevels: {} };
}

/**
 * Sends what differs between `current` and `target`, acknowledged, and continues the target's fade.
 * Returns the colour temperature that the light then holds or fades to, which it may have clamped.
 */
export async function applyLightState(
  link: PlannedLink,
  current: KnownLightState,
  target: LightState,
): Promise<number | null> {
  const timeMs = link.context.clock.getTimeMs();
  const remainingMs = Math.min((target.fade?.endMs ?? timeMs) - timeMs, MAX_TRANSITION_MS);
  // A controller fades the level by itself.
  const canFade = !target.isAutomatic || (!link.plan.holdLevels && isTemperatureServerBound(link));
  if (remainingMs < MIN_CONTINUED_FADE_MS || !canFade) return applyAtOnce(link, current, target);

  const present = getPresentOutput(target, timeMs);
  const cctK = await applyAtOnce(link, current, { ...target, ...present });
  if (!target.isAutomatic) return (await lightClient.setOutput(link, target, remainingMs)).cctK;
  if (target.cctK === null || target.cctK === cctK) return cctK;
  return lightClient.setTemperature(link, target.cctK, remainingMs);
}

async function applyAtOnce(
  link: PlannedLink,
  current: KnownLightState,
  target: LightState,
): Promise<number | null> {
  await lcClient.setProperties(link, target.lcLevels, current.lcLevels);
  const { holdLevels } = link.plan;
  if (!target.isAutomatic) {
    if (holdLevels) await lcClient.setMode(link, false);
    return (await lightClient.setOutput(link, target)).cctK;
  }

  let { isAutomatic, cctK } = current;
  if (target.cctK !== null && (target.cctK !== current.cctK || current.fade)) {
    if (isTemperatureServerBound(link)) {
      cctK = await lightClient.setTemperature(link, target.cctK);
    } else {
      cctK = (await lightClient.setOutput(link, target)).cctK;
      isAutomatic = false;
    }
  }
  if (holdLevels) {
    await restartController(link, holdLevels, target.isOn);
  } else if (!isAutomatic || current.isOn !== target.isOn) {
    if (!target.isOn) await enterStandby(link);
    else await enterRun(link, isAutomatic);
  }
  return cctK;
}

async function enterRun(link: DeviceLink, isEnabled: boolean): Promise<void> {
  if (!isEnabled) await lcClient.setMode(link, true);
  await lcClient.setOnOff(link, true, { transitionMs: 0 });
}

/**
 * Unlike Light OnOff Set 0, it also clears the regulator's output, and the on flag that the recall of a
 * Standby scene leaves set. Scene Store would capture both.
 */
export async function enterStandby(link: DeviceLink): Promise<void> {
  await lcClient.setMode(link, false);
  await lcClient.setMode(link, true);
}

/** Makes `applyLightState` enter the target's stage anew, which applies its lux target and times. */
export function forgetStage(state: KnownLightState): KnownLightState {
  return { ...state, isOn: null };
}

function isTemperatureServerBound({ context, device }: DeviceLink): boolean {
  return listConfirmedSettings(context.statuses.get(device.id).settings).some(
    (setting) => setting.kind === 'binding' && setting.modelId === ModelId.ctlTemperatureServer,
  );
}
