import { compareShallow, compareStructural } from 'mobx';

import {
  getPlannedLcLevels,
  getSceneState,
  type LightState,
} from '../../../domain/planning/sceneState';
import { getSettingKey, type LcProperties } from '../../../domain/settings/setting';
import { getLastKnownSettings } from '../../../domain/settings/settingState';
import { MeshError } from '../../../mesh/errors';
import type { DeviceLink, PlannedLink } from '../../clients/deviceLink';
import { lcClient } from '../../clients/lcClient';
import { lightClient } from '../../clients/lightClient';
import { sceneClient } from '../../clients/sceneClient';
import { clearLightRestore, saveLightRestore } from '../../lights/lightRestore';
import {
  applyLightState,
  forgetStage,
  type KnownLightState,
  readLcLevels,
  readLightState,
  UNKNOWN_LIGHT_STATE,
} from '../../lights/lightState';
import { bindSceneSetupServer } from '../../scenes/bindSceneSetupServer';
import { correctTimeout } from '../../scenes/commonSettings';
import { listNewOwnScenes, renumberConflictingScenes } from '../../scenes/sceneNumbers';
import { storeScenes } from '../../scenes/storeScenes';
import type { SettingBatch, SettingHandler } from './settingHandler';

export const sceneHandler: SettingHandler<'scene'> = {
  phase: 'scene',

  async writeBatch(link, batch) {
    const releaseSlot = await link.context.storingSlots.acquireSlot();
    try {
      assertNotInterrupted(link);
      await storeAndRestore(link, batch);
    } finally {
      releaseSlot();
    }
  },

  /** Scene Register Status has no scene content, so a listed `sceneNumber` reads as the planned value. */
  async read(link, subject) {
    const isStored = (await sceneClient.getRegister(link)).includes(subject.sceneNumber);
    return isStored && (link.plan.getValue(subject) ?? false);
  },

  async undo(link, { sceneNumber }) {
    await bindSceneSetupServer(link);
    await sceneClient.deleteScene(link, sceneNumber);
    const levels = await readLcLevels(link);
    await lcClient.setProperties(link, chooseLevelsToKeep(link, levels), levels);
  },

  /** Scene Recall of a scene with an outdated `controller` may have overwritten these settings. */
  listAffectedByUndo(link, { sceneNumber }) {
    if (isSceneUpToDate(link, sceneNumber)) return [];
    return [...link.plan.list('lcProperty'), ...link.plan.list('occupancyMode')];
  },
};

/** Throws with the code `disconnected`, so that `SyncEngine` repeats the pass without backoff. */
function assertNotInterrupted({ context }: DeviceLink): void {
  if (!context.operations.isInterrupted) return;
  throw new MeshError('disconnected', 'Scene Store does not start before a disconnection');
}

async function storeAndRestore(link: PlannedLink, batch: SettingBatch<'scene'>): Promise<void> {
  const { context, device, plan } = link;
  const canContinue = (): boolean => batch.canContinue() && !context.operations.isInterrupted;
  await bindSceneSetupServer(link);
  if (listNewOwnScenes(link).length > 0) {
    renumberConflictingScenes(link, await sceneClient.getRegister(link));
  }
  if (!canContinue()) return;
  await correctTimeout(link);

  const found = { ...(await readLightState(link)), lcLevels: await readLcLevels(link) };
  const original = { ...found, lcLevels: chooseLevelsToKeep(link, found.lcLevels) };
  // After a disturbance or an error, `original.lcLevels` may be those of another phone's scene.
  const fallback = { ...found, lcLevels: getPlannedLcLevels(plan) };
  saveLightRestore(link, original);

  const scenes = batch.settings.map((setting) => ({
    sceneNumber: setting.sceneNumber,
    state: { ...getSceneState(setting.value, plan), cctK: setting.value.cctK ?? found.cctK },
    markStarted: () => batch.markStarted(setting),
  }));
  const result = await storeScenes(link, scenes, forgetStage(found), canContinue).catch(
    async (error: unknown) => {
      // `error` is the cause. After a timeout, restoring times out too.
      await Promise.allSettled([restoreLight(link, UNKNOWN_LIGHT_STATE, fallback)]);
      throw error;
    },
  );
  if (result.isStored) {
    if (found.cctK !== null && batch.settings.some(({ value }) => value.cctK === null)) {
      context.statuses.update(device.id, { capturedCctK: found.cctK });
    }
    for (const setting of batch.settings) batch.markConfirmed(setting);
  }
  await restoreLight(link, result.lightState, result.wasDisturbed ? fallback : original);
}

async function restoreLight(
  link: PlannedLink,
  current: KnownLightState,
  target: LightState,
): Promise<void> {
  await applyLightState(link, forgetStage(current), target);
  clearLightRestore(link);
  // Light LC statuses carry no level, so `LiveState` would keep that of the last scene.
  if (target.isAutomatic) await lightClient.getOutput(link);
}

function isSceneUpToDate({ context, device, plan }: PlannedLink, sceneNumber: number): boolean {
  const known = getLastKnownSettings(context.statuses.get(device.id).settings);
  const scene = known.getValue({ kind: 'scene', sceneNumber });
  return compareStructural(scene?.controller, plan.getControllerSettings());
}

/**
 * Returns `levels` if they equal those of a planned scene, which was then recalled, and every stored
 * scene is known. Else they may come from another phone's Scene Store, and the planned ones apply.
 */
function chooseLevelsToKeep(
  { context, device, plan }: PlannedLink,
  levels: LcProperties,
): LcProperties {
  const states = context.statuses.get(device.id).settings;
  const known = getLastKnownSettings(states);
  const scenes = plan.list('scene').filter((scene) => states.has(getSettingKey(scene)));
  const isCertain =
    scenes.every((scene) => known.has(scene)) &&
    scenes.some(({ value }) => compareShallow(getSceneState(value, plan).lcLevels, levels));
  return isCertain ? levels : getPlannedLcLevels(plan);
}
