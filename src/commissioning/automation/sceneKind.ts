import { compareShallow } from 'mobx';

import { parseSettingKey } from '../../domain/settingKeys';
import { MeshError } from '../../mesh/errors';
import { type LcProperty, SceneStatus } from '../../mesh/messageParams';
import { ModelId } from '../../mesh/models';
import {
  LC_MODE_KEY,
  listSceneCapturedSettings,
  OCCUPANCY_MODE_KEY,
} from '../planner/lightControl';
import { assertSuccess } from '../sync/confirmation';
import type { DeviceLink, Setting, SettingKind } from '../sync/settingKind';
import { recordSettings } from '../sync/syncSteps';
import { getHeldSettings } from './heldSettings';
import {
  driveLight,
  getModelAddress,
  getPlannedLcLevels,
  isPlannedAutomatic,
  type LcLevels,
  type LightState,
  readIsAutomatic,
  readIsControllerOn,
  readLcLevels,
  readLightState,
  readOutput,
  setOutput,
  UNKNOWN_LIGHT_STATE,
  writeLcLevels,
} from './lightState';
import { deleteRestoreRecord, saveRestoreRecord } from './restoreKind';
import {
  CAPTURED_CCT_KEY,
  createSceneKey,
  formatCapturedSettings,
  parseSceneState,
  SCENE_KIND_NAME,
} from './sceneSetting';
import type { StoringSlots } from './StoringSlots';

const MAX_STORE_ATTEMPT_COUNT = 3;

/** The state of a light while its scenes are being stored. */
interface StoringLight {
  original: LightState;
  current: LightState;
  restoreKey: string;
}

export async function readSceneRegister({ device, request }: DeviceLink): Promise<number[]> {
  const dst = getModelAddress(device, ModelId.sceneServer);
  return (await request({ dst, opcode: 'SCENE_REGISTER_GET', params: {} })).params.sceneNumbers;
}

export function createSceneKind(slots: StoringSlots): SettingKind {
  /** By device ID. */
  const storingLights = new Map<string, StoringLight>();
  return {
    name: SCENE_KIND_NAME,
    phase: 'scene',

    async prepareWrites(link) {
      await slots.acquireSlot();
      const light = await startStoring(link).catch((error: unknown) => {
        slots.releaseSlot();
        throw error;
      });
      storingLights.set(link.device.id, light);
      return async () => {
        try {
          await driveLight(link, light.current, light.original);
          deleteRestoreRecord(link, light.restoreKey);
        } finally {
          storingLights.delete(link.device.id);
          slots.releaseSlot();
        }
      };
    },

    async write(link, setting) {
      const light = storingLights.get(link.device.id);
      if (!light) throw new Error(`prepareWrites has not run for device ${link.device.id}`);
      const state = parseSceneState(setting.value, link.plan);
      const target = { ...state, cctK: state.cctK ?? light.original.cctK };
      const { current } = light;
      light.current = UNKNOWN_LIGHT_STATE;
      await storeScene(link, setting, current, target);
      light.current = target;
      if (state.cctK === null && target.cctK !== null) {
        recordSettings(link.context.statuses, link.device.id, [CAPTURED_CCT_KEY], target.cctK);
      }
    },

    async read(link, { args, value }) {
      return (await readSceneRegister(link)).includes(Number(args[0])) && value;
    },

    async undo(link, { key, args }) {
      const dst = getModelAddress(link.device, ModelId.sceneSetupServer);
      const params = { sceneNumber: Number(args[0]) };
      const reply = await link.request({ dst, opcode: 'SCENE_DELETE', params });
      if (reply.params.status !== SceneStatus.notFound) assertSuccess(key, reply);
      await resetDeletedSceneLevel(link);
    },

    /** A recall of an outdated scene may have undone the settings that changed since it was stored. */
    listAffectedKeys(link, key, operation) {
      if (operation === 'write' || isSceneUpToDate(link, key)) return [];
      return listSceneCapturedSettings(link.plan)
        .map(([capturedKey]) => capturedKey)
        .filter((capturedKey) => capturedKey !== LC_MODE_KEY);
    },
  };
}

async function startStoring(link: DeviceLink): Promise<StoringLight> {
  await rewriteRevertedSettings(link);
  const original = { ...(await readLightState(link)), lcLevels: await readLcLevels(link) };
  return { original, current: original, restoreKey: saveRestoreRecord(link, original) };
}

/** Motion, a button or a slider can change the light just before Scene Store, so it is checked after. */
async function storeScene(
  link: DeviceLink,
  { key, args }: Setting,
  current: LightState,
  target: LightState,
): Promise<void> {
  const dst = getModelAddress(link.device, ModelId.sceneSetupServer);
  const params = { sceneNumber: Number(args[0]) };
  for (let attempt = 0; attempt < MAX_STORE_ATTEMPT_COUNT; attempt++) {
    const isUndisturbed = await driveToScene(
      link,
      attempt === 0 ? current : UNKNOWN_LIGHT_STATE,
      target,
    );
    assertSuccess(key, await link.request({ dst, opcode: 'SCENE_STORE', params }));
    if (await isUndisturbed()) return;
  }
  throw new MeshError('refused', `The light kept changing while setting ${key} was stored`);
}

/** Returns a function that tells whether the light is still in that state. */
async function driveToScene(
  link: DeviceLink,
  current: LightState,
  target: LightState,
): Promise<() => Promise<boolean>> {
  if (!target.isAutomatic) {
    // The light may clamp or round the values, so its own status is the reference.
    const output = await setOutput(link, target);
    return async () => compareShallow(await readOutput(link), output);
  }
  await driveLight(link, current, target);
  return async () => {
    const isOn = await readIsControllerOn(link);
    return isOn === target.isOn && (isOn || (await readIsAutomatic(link)));
  };
}

function isSceneUpToDate({ context, device, plan }: DeviceLink, key: string): boolean {
  const value = getHeldSettings(context.statuses.get(device.id))[key];
  return String(value).endsWith(formatCapturedSettings(plan));
}

/** An outdated scene may have been recalled since the settings were confirmed, which undid them. */
async function rewriteRevertedSettings(link: DeviceLink): Promise<void> {
  if (!isPlannedAutomatic(link.plan)) return;
  const register = await readSceneRegister(link);
  if (register.every((sceneNumber) => isSceneUpToDate(link, createSceneKey(sceneNumber)))) return;

  const sceneLevels = getPlannedLcLevels(link.plan);
  const properties: LcLevels = {};
  for (const [key, value] of listSceneCapturedSettings(link.plan)) {
    const [property] = parseSettingKey(key).args as LcProperty[];
    if (property && !(property in sceneLevels)) properties[property] = Number(value);
  }
  await writeLcLevels(link, {}, properties);
  await link.request({
    dst: getModelAddress(link.device, ModelId.lcServer),
    opcode: 'LIGHT_LC_OCCUPANCY_MODE_SET',
    params: { isEnabled: link.plan.settings.get(OCCUPANCY_MODE_KEY) === true },
  });
}

/** A scene's level stays the turn-on level until the next recall, which may now never come. */
async function resetDeletedSceneLevel(link: DeviceLink): Promise<void> {
  const { plan } = link;
  const heldLevels = await readLcLevels(link);
  const isFromRemainingScene = [...plan.settings].some(
    ([key, value]) =>
      parseSettingKey(key).kindName === SCENE_KIND_NAME &&
      compareShallow(parseSceneState(value, plan).lcLevels, heldLevels),
  );
  if (!isFromRemainingScene) await writeLcLevels(link, heldLevels, getPlannedLcLevels(plan));
}
