import { compareShallow } from 'mobx';

import { getModelAddress } from '../../domain/capabilities';
import { MeshError } from '../../mesh/errors';
import type { LcProperty } from '../../mesh/messageParams';
import { ModelId } from '../../mesh/models';
import { createLcPropertyKey } from '../planner/lightControl';
import { assertSuccess } from '../sync/confirmation';
import type { DeviceLink, Setting } from '../sync/settingKind';
import { WALK_TEST_DIMMED_DURATION_S, WALK_TEST_TIMEOUT_S } from '../walkTest/walkTestSettings';
import { holdsCapturedSettings, writeCapturedSettings } from './capturedSettings';
import {
  driveLight,
  type LightState,
  readIsAutomatic,
  readIsControllerOn,
  readLcLevels,
  readOutput,
  setOutput,
  UNKNOWN_LIGHT_STATE,
} from './lightState';

const MAX_STORE_ATTEMPT_COUNT = 3;
const WALK_TEST_TIMES_MS: [LcProperty, number][] = [
  ['runTimeMs', WALK_TEST_TIMEOUT_S * 1000],
  ['prolongTimeMs', WALK_TEST_DIMMED_DURATION_S * 1000],
];

interface StoreOptions {
  current: LightState;
  target: LightState;
  /** Whether the scene is stored again unless the light holds all the planned captured settings. */
  mustCheckSettings: boolean;
}

/**
 * Motion, a button or another phone can change the light just before Scene Store, and a stored
 * scene cannot be read, so the light is checked after it.
 */
export async function storeScene(
  link: DeviceLink,
  { key, args }: Setting,
  { current, target, mustCheckSettings }: StoreOptions,
): Promise<void> {
  const dst = getModelAddress(link.device, ModelId.sceneSetupServer);
  const params = { sceneNumber: Number(args[0]) };
  for (let attempt = 0; attempt < MAX_STORE_ATTEMPT_COUNT; attempt++) {
    const isUnchanged = await driveToScene(
      link,
      attempt === 0 ? current : UNKNOWN_LIGHT_STATE,
      target,
    );
    assertSuccess(key, await link.request({ dst, opcode: 'SCENE_STORE', params }));
    if (target.isAutomatic) await assertNoWalkTest(link, key);
    if (!(await isUnchanged())) continue;
    if (mustCheckSettings && target.isAutomatic && !(await holdsCapturedSettings(link))) {
      await writeCapturedSettings(link);
      continue;
    }
    // Firmware may end the current scene by itself, so the last attempt does not depend on it.
    const isLastAttempt = attempt === MAX_STORE_ATTEMPT_COUNT - 1;
    if (isLastAttempt || (await readCurrentScene(link)) === params.sceneNumber) return;
  }
  throw new MeshError('refused', `The light kept changing while setting ${key} was stored`);
}

/** Returns a function that checks whether the light is still in that state. */
async function driveToScene(
  link: DeviceLink,
  current: LightState,
  target: LightState,
): Promise<() => Promise<boolean>> {
  // The light may clamp its output, so its own status is the reference. The status of a retransmitted
  // Set can show another phone's value, so one that differs from the target is asked for again.
  if (!target.isAutomatic) {
    let output = await setOutput(link, target);
    if (output.level !== target.level || output.cctK !== target.cctK) {
      output = await setOutput(link, target);
    }
    return async () => compareShallow(await readOutput(link), output);
  }
  let cctK = await driveLight(link, current, target);
  if (cctK !== target.cctK) cctK = await driveLight(link, { ...target, cctK }, target);
  return async () => {
    if (!compareShallow(await readLcLevels(link), target.lcLevels)) return false;
    if (cctK !== null && (await readOutput(link)).cctK !== cctK) return false;
    const isOn = await readIsControllerOn(link);
    return isOn === target.isOn && (isOn || (await readIsAutomatic(link)));
  };
}

/** Any change after Scene Store ends the current scene, also one that has been undone since. */
async function readCurrentScene({ device, request }: DeviceLink): Promise<number> {
  const dst = getModelAddress(device, ModelId.sceneServer);
  return (await request({ dst, opcode: 'SCENE_GET', params: {} })).params.currentScene;
}

/** Each recall would bring back the short times of another phone's walk test. */
async function assertNoWalkTest({ device, plan, request }: DeviceLink, key: string): Promise<void> {
  const dst = getModelAddress(device, ModelId.lcServer);
  for (const [property, walkTestMs] of WALK_TEST_TIMES_MS) {
    if (Number(plan.settings.get(createLcPropertyKey(property))) <= walkTestMs) continue;
    const { params } = await request({
      dst,
      opcode: 'LIGHT_LC_PROPERTY_GET',
      params: { property },
    });
    if (params.value === walkTestMs) {
      throw new MeshError('refused', `Setting ${key} captured the ${property} of a walk test`);
    }
  }
}
