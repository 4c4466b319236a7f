import { compareShallow, compareStructural } from 'mobx';

import { getPlannedLcLevels, getSceneState } from '../../../domain/planning/sceneState';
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
  readLcLevels,
  readLightState,
  UNKNOWN_LIGHT_STATE,
} from '../../lights/lightState';
import { bindSceneSetupServer } from '../../scenes/bindSceneSetupServer';
import { listNewOwnScenes, renumberConflictingScenes } from '../../scenes/sceneNumbers';
import { storeScene, writeCommonSettings } from '../../scenes/storeScene';
import type { SettingHandler, SettingWriter } from './settingHandler';

export const sceneHandler: SettingHandler<'scene'> = {
  phase: 'scene',

  async startBatch(link) {
    const releaseSlot = await link.context.storingSlots.acquireSlot();
    try {
      assertNotInterrupted(link);
      const { write, restoreLight } = await startStoring(link);
      return { write, finish: () => restoreLight().finally(releaseSlot) };
    } catch (error) {
      releaseSlot();
      throw error;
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

async function startStoring(
  link: PlannedLink,
): Promise<SettingWriter<'scene'> & { restoreLight(): Promise<void> }> {
  await bindSceneSetupServer(link);
  const needsRegister = link.plan.isAutomatic || listNewOwnScenes(link).length > 0;
  const register = needsRegister ? await sceneClient.getRegister(link) : [];
  renumberConflictingScenes(link, register);
  // Scene Recall of a scene with an outdated `controller` may have overwritten confirmed settings.
  if (!register.every((number) => isSceneUpToDate(link, number))) await writeCommonSettings(link);

  let current = { ...(await readLightState(link)), lcLevels: await readLcLevels(link) };
  let original = { ...current, lcLevels: chooseLevelsToKeep(link, current.lcLevels) };
  saveLightRestore(link, original);
  return {
    async write(_link, { sceneNumber, value }) {
      assertNotInterrupted(link);
      const target = { ...getSceneState(value, link.plan), cctK: value.cctK ?? original.cctK };
      const before = { current, original };
      // After a concurrent change or an error, `original.lcLevels` may be those of another phone's scene.
      original = { ...original, lcLevels: getPlannedLcLevels(link.plan) };
      current = UNKNOWN_LIGHT_STATE;
      const { hadConcurrentChange } = await storeScene(link, sceneNumber, before.current, target);
      if (!hadConcurrentChange) original = before.original;
      current = target;
      if (value.cctK === null && target.cctK !== null) {
        link.context.statuses.update(link.device.id, { capturedCctK: target.cctK });
      }
    },
    async restoreLight() {
      await applyLightState(link, current, original);
      clearLightRestore(link);
      // Light LC statuses carry no level, so `LiveState` would keep that of the last scene.
      if (original.isAutomatic) await lightClient.getOutput(link);
    },
  };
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
