import { compareShallow } from 'mobx';

import { getModelAddress } from '../../domain/capabilities';
import { parseSettingKey } from '../../domain/settingKeys';
import { ModelId } from '../../mesh/models';
import { SceneStatus } from '../../mesh/tables/sceneAndTime';
import { LC_MODE_KEY, listSceneCapturedSettings } from '../planner/lightControl';
import { assertSuccess } from '../sync/confirmation';
import type { DeviceLink, SettingKind } from '../sync/settingKind';
import { recordSettings } from '../sync/syncSteps';
import { writeCapturedSettings } from './capturedSettings';
import { getHeldSettings } from './heldSettings';
import {
  driveLight,
  getPlannedLcLevels,
  isPlannedAutomatic,
  type LcLevels,
  type LightState,
  readLcLevels,
  readLightState,
  readOutput,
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
import { storeScene } from './storeScene';
import type { StoringSlots } from './StoringSlots';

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
      let light: StoringLight;
      try {
        slots.assertNotSuspended();
        light = await startStoring(link);
      } catch (error) {
        slots.releaseSlot();
        throw error;
      }
      storingLights.set(link.device.id, light);
      return async () => {
        try {
          await driveLight(link, light.current, light.original);
          deleteRestoreRecord(link, light.restoreKey);
          // A controller's replies carry no output, so the app would go on showing the last scene.
          if (light.original.isAutomatic) await readOutput(link);
        } finally {
          storingLights.delete(link.device.id);
          slots.releaseSlot();
        }
      };
    },

    async write(link, setting) {
      slots.assertNotSuspended();
      const light = storingLights.get(link.device.id);
      if (!light) throw new Error(`prepareWrites has not run for device ${link.device.id}`);
      const state = parseSceneState(setting.value, link.plan);
      const target = { ...state, cctK: state.cctK ?? light.original.cctK };
      const { current, original } = light;
      // A light that changes meanwhile may have been read while it held another phone's scene.
      light.original = { ...original, lcLevels: getPlannedLcLevels(link.plan) };
      light.current = UNKNOWN_LIGHT_STATE;
      const { wasDisturbed } = await storeScene(link, setting, current, target);
      if (!wasDisturbed) light.original = original;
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
      const heldLevels = await readLcLevels(link);
      await writeLcLevels(link, heldLevels, chooseLevelsToKeep(link, heldLevels));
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
  const register = isPlannedAutomatic(link.plan) ? await readSceneRegister(link) : [];
  const heldKeys = register.map(createSceneKey);
  // An outdated scene may have been recalled since the settings were confirmed, which undid them.
  if (!heldKeys.every((key) => isSceneUpToDate(link, key))) await writeCapturedSettings(link);

  const current = { ...(await readLightState(link)), lcLevels: await readLcLevels(link) };
  const original = { ...current, lcLevels: chooseLevelsToKeep(link, current.lcLevels) };
  return { original, current, restoreKey: saveRestoreRecord(link, original) };
}

function isSceneUpToDate({ context, device, plan }: DeviceLink, key: string): boolean {
  const value = getHeldSettings(context.statuses.get(device.id))[key];
  return String(value).endsWith(formatCapturedSettings(plan));
}

/**
 * A recalled scene's level stays the turn-on level, but must not outlive the scene. A light looks
 * the same while another phone stores a scene in it, so any doubt gives the planned levels.
 */
function chooseLevelsToKeep({ context, device, plan }: DeviceLink, heldLevels: LcLevels): LcLevels {
  const heldSettings = getHeldSettings(context.statuses.get(device.id));
  const scenes = [...plan.settings].filter(
    ([key]) => parseSettingKey(key).kindName === SCENE_KIND_NAME && key in heldSettings,
  );
  const hasUnknownScene = scenes.some(([key]) => heldSettings[key] === null);
  const isFromRemainingScene = scenes.some(([, value]) =>
    compareShallow(parseSceneState(value, plan).lcLevels, heldLevels),
  );
  return isFromRemainingScene && !hasUnknownScene ? heldLevels : getPlannedLcLevels(plan);
}
