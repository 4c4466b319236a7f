import { compareShallow } from 'mobx';

import { MeshError } from '../../mesh/errors';
import { type LcProperty, SceneStatus } from '../../mesh/messageParams';
import { ModelId } from '../../mesh/models';
import { parseSettingKey } from '../planner/DevicePlan';
import {
  LC_MODE_KEY,
  listSceneCapturedSettings,
  OCCUPANCY_MODE_KEY,
} from '../planner/lightControl';
import { assertSuccess } from '../sync/confirmation';
import type { DeviceLink, Setting, SettingKind } from '../sync/settingKind';
import {
  driveLight,
  getModelAddress,
  getPlannedLcLevels,
  isPlannedAutomatic,
  type LcLevels,
  type LightState,
  readIsControllerOn,
  readLcLevels,
  readLightState,
  UNKNOWN_LIGHT_STATE,
  writeLcLevels,
} from './lightState';
import { deleteRestoreRecord, saveRestoreRecord } from './restoreKind';
import {
  createSceneKey,
  formatCapturedSettings,
  parseSceneState,
  SCENE_KIND_NAME,
} from './sceneSetting';

const MAX_STORE_ATTEMPT_COUNT = 3;

/** The state of a light while its scenes are being stored. */
interface StoringLight {
  original: LightState;
  current: LightState;
}

export async function readSceneRegister({ device, request }: DeviceLink): Promise<number[]> {
  const dst = getModelAddress(device, ModelId.sceneServer);
  return (await request({ dst, opcode: 'SCENE_REGISTER_GET', params: {} })).params.sceneNumbers;
}

export function createSceneKind(
  setStoring: (deviceId: string, isStoring: boolean) => void,
): SettingKind {
  /** By device ID. */
  const storingLights = new Map<string, StoringLight>();
  return {
    name: SCENE_KIND_NAME,
    phase: 'scene',

    async prepareWrites(link) {
      const deviceId = link.device.id;
      await rewriteRevertedSettings(link);
      const original = { ...(await readLightState(link)), lcLevels: await readLcLevels(link) };
      const restoreKey = saveRestoreRecord(link, original);
      const light = { original, current: original };
      storingLights.set(deviceId, light);
      setStoring(deviceId, true);
      return async () => {
        try {
          await driveLight(link, light.current, original);
          deleteRestoreRecord(link, restoreKey);
        } finally {
          storingLights.delete(deviceId);
          setStoring(deviceId, false);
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

/** Motion can switch on a light in Standby just before Scene Store, so that state is checked after it. */
async function storeScene(
  link: DeviceLink,
  { key, args }: Setting,
  current: LightState,
  target: LightState,
): Promise<void> {
  const dst = getModelAddress(link.device, ModelId.sceneSetupServer);
  const params = { sceneNumber: Number(args[0]) };
  for (let attempt = 0; attempt < MAX_STORE_ATTEMPT_COUNT; attempt++) {
    await driveLight(link, attempt === 0 ? current : target, target);
    assertSuccess(key, await link.request({ dst, opcode: 'SCENE_STORE', params }));
    if (!target.isAutomatic || target.isOn || !(await readIsControllerOn(link))) return;
  }
  throw new MeshError('refused', `The light did not stay in Standby for setting ${key}`);
}

function isSceneUpToDate({ context, device, plan }: DeviceLink, key: string): boolean {
  const { confirmed, inherited } = context.statuses.get(device.id);
  const value = key in confirmed ? confirmed[key] : inherited?.settings[key];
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
