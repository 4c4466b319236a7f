// Whether a light is lit or down, as someone in the room sees it.
import { FULL_RANGE } from '../../domain/devices/lightnessScale';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { restartController } from '../clients/controllerRestart';
import type { PlannedLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { lightClient } from '../clients/lightClient';

/** The highest level that the light reports in Standby. It raises a low one to its range's minimum. */
function getMaxStandbyLevel({ plan, device }: PlannedLink): number {
  const standbyLevel = plan.getLcProperty('standbyLevel') ?? 0;
  if (standbyLevel === 0 || plan.holdLevels) return standbyLevel;
  if (plan.getLcProperty('standbyLux')) return 100;
  const { minLightness, maxLightness } = device.node.factoryRange ?? FULL_RANGE;
  return Math.max(standbyLevel + 1, Math.ceil((100 * minLightness) / maxLightness));
}

/**
 * A light goes down only by its controller, so one that `wasLit` stays so while LC Mode is off. A lit
 * stage can be as dim as a lit Standby, so there Light OnOff tells them apart. With `holdLevels`, a
 * timeout does not clear that.
 */
export async function readIsLit(link: PlannedLink, wasLit: boolean): Promise<boolean> {
  const maxStandbyLevel = getMaxStandbyLevel(link);
  if (maxStandbyLevel > 0 && !link.plan.holdLevels) {
    if (await lcClient.getOnOff(link)) return true;
    if (!wasLit) return false;
  }
  if ((await lightClient.getOutput(link)).level > maxStandbyLevel) return true;
  return wasLit && !(await lcClient.getMode(link));
}

/** Neither motion nor a step of the installer turns such a light on, and its timeout has to be seen too. */
export function isSwitchedOnByTest({ context, device }: PlannedLink): boolean {
  const group = findPrimaryGroup(context.document.data, device);
  return device.disableMotion && group?.turnOnMode === 'automatic';
}

/** Ends a manual override, and restarts a running timeout. Returns whether the light is lit. */
export async function restartTimeout(link: PlannedLink): Promise<boolean> {
  const isAutomatic = await lcClient.getMode(link);
  const isLit =
    isSwitchedOnByTest(link) ||
    (isAutomatic ? await readIsLit(link, false) : await lightClient.isLit(link));
  if (isAutomatic && !isLit) return false;
  const { holdLevels } = link.plan;
  if (holdLevels) {
    await restartController(link, holdLevels, isLit);
  } else {
    if (!isAutomatic) await lcClient.setMode(link, true);
    if (isLit) await lcClient.setOnOff(link, true, { priority: 'live' });
  }
  return isLit;
}
