import { compareShallow, compareStructural } from 'mobx';

import { getModelAddress } from '../../domain/capabilities';
import { MeshError } from '../../mesh/errors';
import { ModelId } from '../../mesh/models';
import type { LcProperty } from '../../mesh/tables/lighting';
import { createLcPropertyKey, LC_MODE_KEY } from '../planner/lightControl';
import { assertSuccess } from '../sync/confirmation';
import type { DeviceLink, Setting } from '../sync/settingKind';
import { WALK_TEST_DIMMED_DURATION_S, WALK_TEST_TIMEOUT_S } from '../walkTest/walkTestSettings';
import {
  type CapturedSettings,
  getPlannedCapturedSettings,
  readCapturedSettings,
  writeCapturedSettings,
} from './capturedSettings';
import {
  driveLight,
  isPlannedAutomatic,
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

/**
 * Motion, a button or another phone can change the light before Scene Store, and a stored scene
 * cannot be read, so everything that it captures is read after it.
 */
export async function storeScene(
  link: DeviceLink,
  { key, args }: Setting,
  current: LightState,
  target: LightState,
): Promise<{ wasDisturbed: boolean }> {
  const dst = getModelAddress(link.device, ModelId.sceneSetupServer);
  const params = { sceneNumber: Number(args[0]) };
  let hasSeenChange = false;
  for (let attempt = 1; attempt <= MAX_STORE_ATTEMPT_COUNT; attempt++) {
    const isUnchanged = await driveToScene(
      link,
      attempt === 1 ? current : UNKNOWN_LIGHT_STATE,
      target,
    );
    assertSuccess(key, await link.request({ dst, opcode: 'SCENE_STORE', params }));
    const hasChanged =
      !(await isUnchanged()) ||
      (await correctCapturedSettings(link, key)) ||
      (!target.isAutomatic && (await correctLcMode(link)));
    if (hasChanged) hasSeenChange = true;
    else if ((await readCurrentScene(link)) === params.sceneNumber) {
      return { wasDisturbed: attempt > 1 };
    }
  }
  // Firmware may end the current scene by itself, which shows as no change in any attempt.
  if (!hasSeenChange) return { wasDisturbed: false };
  throw new MeshError('refused', `The light kept changing while setting ${key} was stored`);
}

/** Returns whether the light held other settings than planned, as after another phone's edit. */
async function correctCapturedSettings(link: DeviceLink, key: string): Promise<boolean> {
  if (!isPlannedAutomatic(link.plan)) return false;
  const held = await readCapturedSettings(link);
  if (compareStructural(held, getPlannedCapturedSettings(link.plan))) return false;
  assertNoWalkTest(link, key, held);
  await writeCapturedSettings(link);
  return true;
}

/** Returns whether LC Mode was on. A direct command does not end it in Telink firmware. */
async function correctLcMode({ device, plan, request }: DeviceLink): Promise<boolean> {
  if (!plan.settings.has(LC_MODE_KEY)) return false;
  const dst = getModelAddress(device, ModelId.lcServer);
  const { isEnabled } = (await request({ dst, opcode: 'LIGHT_LC_MODE_GET', params: {} })).params;
  if (isEnabled) await request({ dst, opcode: 'LIGHT_LC_MODE_SET', params: { isEnabled: false } });
  return isEnabled;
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
    const isOn = await readIsControllerOn(link);
    if (isOn !== target.isOn || (!isOn && !(await readIsAutomatic(link)))) return false;
    if (!compareShallow(await readLcLevels(link), target.lcLevels)) return false;
    return cctK === null || (await readOutput(link)).cctK === cctK;
  };
}

/** Any change after Scene Store ends the current scene, also one that has been undone since. */
async function readCurrentScene({ device, request }: DeviceLink): Promise<number> {
  const dst = getModelAddress(device, ModelId.sceneServer);
  return (await request({ dst, opcode: 'SCENE_GET', params: {} })).params.currentScene;
}

/** Each recall would bring back the short times of another phone's walk test. */
function assertNoWalkTest({ plan }: DeviceLink, key: string, held: CapturedSettings): void {
  for (const [property, walkTestMs] of WALK_TEST_TIMES_MS) {
    const plannedMs = Number(plan.settings.get(createLcPropertyKey(property)));
    if (plannedMs > walkTestMs && held.properties[property] === walkTestMs) {
      throw new MeshError('refused', `Setting ${key} captured the ${property} of a walk test`);
    }
  }
}
