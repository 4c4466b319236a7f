import { compareShallow, compareStructural } from 'mobx';

import type { DevicePlan } from '../../domain/planning/DevicePlan';
import { getPlannedLcLevels, type LightState } from '../../domain/planning/sceneState';
import { type ControllerSettings, listLcProperties } from '../../domain/settings/setting';
import { MeshError } from '../../mesh/errors';
import type { PlannedLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { lightClient } from '../clients/lightClient';
import { sceneClient } from '../clients/sceneClient';
import { applyLightState, readIsAutomatic, UNKNOWN_LIGHT_STATE } from '../lights/lightState';
import { WALK_TEST_TIMES_MS } from '../walkTest/walkTestTimes';

const MAX_STORE_ATTEMPT_COUNT = 3;

/**
 * Motion, a button or another phone can change the light before Scene Store, and a stored scene
 * cannot be read, so everything that it captures is read after it.
 */
export async function storeScene(
  link: PlannedLink,
  sceneNumber: number,
  current: LightState,
  target: LightState,
): Promise<{ hadConcurrentChange: boolean }> {
  let hasSeenChange = false;
  for (let attempt = 1; attempt <= MAX_STORE_ATTEMPT_COUNT; attempt++) {
    const isUnchanged = await applySceneState(
      link,
      attempt === 1 ? current : UNKNOWN_LIGHT_STATE,
      target,
    );
    await sceneClient.storeScene(link, sceneNumber);
    const hasChanged =
      !(await isUnchanged()) ||
      (await correctCommonSettings(link)) ||
      (!target.isAutomatic && (await correctLcMode(link)));
    if (hasChanged) hasSeenChange = true;
    else if ((await sceneClient.getCurrentScene(link)) === sceneNumber) {
      return { hadConcurrentChange: attempt > 1 };
    }
  }
  // Firmware may clear Current Scene by itself. `hasSeenChange` is then false.
  if (!hasSeenChange) return { hadConcurrentChange: false };
  throw new MeshError(
    'refused',
    `The light changed in every attempt to store scene ${sceneNumber}`,
  );
}

/** The controller settings that every scene captures with the same value. Null without sensor control. */
function getCommonSettings(plan: DevicePlan): ControllerSettings | null {
  const settings = plan.getControllerSettings();
  for (const [property] of listLcProperties(getPlannedLcLevels(plan)))
    delete settings?.properties[property];
  return settings;
}

export async function writeCommonSettings(link: PlannedLink): Promise<void> {
  const settings = getCommonSettings(link.plan);
  if (settings === null) return;
  await lcClient.setProperties(link, settings.properties);
  await lcClient.setOccupancyMode(link, settings.isOccupancyModeOn);
}

/** Returns whether the light had other settings than planned, as after another phone's edit. */
async function correctCommonSettings(link: PlannedLink): Promise<boolean> {
  const planned = getCommonSettings(link.plan);
  if (planned === null) return false;
  const properties = await lcClient.getProperties(link, planned.properties);
  const isOccupancyModeOn = await lcClient.getOccupancyMode(link);
  if (compareStructural({ properties, isOccupancyModeOn }, planned)) return false;
  // Scene Recall would restore the `WALK_TEST_TIMES_MS` that another phone has written.
  for (const [property, timeMs] of listLcProperties(WALK_TEST_TIMES_MS)) {
    if (properties[property] === timeMs && (planned.properties[property] ?? 0) > timeMs) {
      throw new MeshError('refused', `Scene Store captured the ${property} of a walk test`);
    }
  }
  await writeCommonSettings(link);
  return true;
}

/** Returns whether LC Mode was on. A direct command does not end it in Telink firmware. */
async function correctLcMode(link: PlannedLink): Promise<boolean> {
  const isEnabled = link.plan.has({ kind: 'lcMode' }) && (await lcClient.getMode(link));
  if (isEnabled) await lcClient.setMode(link, false);
  return isEnabled;
}

/** Returns a function that checks whether the light is still in that state. */
async function applySceneState(
  link: PlannedLink,
  current: LightState,
  target: LightState,
): Promise<() => Promise<boolean>> {
  // The light may clamp its output, so its own status is the reference. The status of a retransmitted
  // Set can show another phone's value, so one that differs from the target is asked for again.
  if (!target.isAutomatic) {
    let output = await lightClient.setOutput(link, target);
    if (output.level !== target.level || output.cctK !== target.cctK) {
      output = await lightClient.setOutput(link, target);
    }
    return async () => compareShallow(await lightClient.getOutput(link), output);
  }
  let cctK = await applyLightState(link, current, target);
  if (cctK !== target.cctK) cctK = await applyLightState(link, { ...target, cctK }, target);
  return async () => {
    const isOn = await lcClient.getOnOff(link);
    if (isOn !== target.isOn || (!isOn && !(await readIsAutomatic(link)))) return false;
    const lcLevels = await lcClient.getProperties(link, target.lcLevels);
    if (!compareShallow(lcLevels, target.lcLevels)) return false;
    return cctK === null || (await lightClient.getOutput(link)).cctK === cctK;
  };
}
