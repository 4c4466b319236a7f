import { getSceneState, type LightState } from '../../domain/planning/sceneState';
import { MeshError } from '../../mesh/errors';
import { waitFor } from '../../runtime/clock';
import type { PlannedLink } from '../clients/deviceLink';
import { lightClient } from '../clients/lightClient';
import { sceneClient } from '../clients/sceneClient';
import { CommandWatch, isEntryImminent } from '../lights/CommandWatch';
import { saveLightRestore } from '../lights/lightRestore';
import {
  forgetStage,
  type KnownLightState,
  readLcLevels,
  readLightState,
  UNKNOWN_LIGHT_STATE,
} from '../lights/lightState';
import { getPresentLcLevels } from '../lights/presentSettings';
import type { SettingBatch } from '../sync/handlers/settingHandler';
import { bindSceneSetupServer } from './bindSceneSetupServer';
import { correctTimeout } from './commonSettings';
import { listNewOwnScenes, renumberConflictingScenes } from './sceneNumbers';
import { chooseStateAfterStoring } from './stateAfterStoring';
import { storeScenes } from './storeScenes';

/** A light shows a command for this long before it stores again. */
const RESTART_DELAY_MS = 5000;
const POLL_INTERVAL_MS = 250;

type SceneBatch = SettingBatch<'scene'>;

/** Stores the scenes and restores the light. After a command, the light obeys it and starts again. */
export async function storeBatch(link: PlannedLink, batch: SceneBatch): Promise<void> {
  const { operations, clock } = link.context;
  if (operations.isInterrupted) {
    // With this code, `SyncEngine` repeats the pass without backoff.
    throw new MeshError('disconnected', 'Scene Store does not start before a disconnection');
  }
  const canContinue = (): boolean => batch.canContinue() && !operations.isInterrupted;
  await bindSceneSetupServer(link);
  if (listNewOwnScenes(link).length > 0) {
    renumberConflictingScenes(link, await sceneClient.getRegister(link));
  }

  let restartMs: number | null = null;
  while (canContinue()) {
    if (isEntryImminent(link) || clock.getMonotonicTimeMs() < (restartMs ?? -Infinity)) {
      await waitFor(clock, POLL_INTERVAL_MS);
      continue;
    }
    const watch = new CommandWatch(link);
    const isStored = await storeAndRestore(link, { ...batch, canContinue }, watch, {
      isRestart: restartMs !== null,
    }).finally(() => watch.dispose());
    if (isStored) return;
    restartMs = clock.getMonotonicTimeMs() + RESTART_DELAY_MS;
  }
}

/** Returns whether the scenes have been stored. With `isRestart`, the light's levels are trusted. */
async function storeAndRestore(
  link: PlannedLink,
  batch: SceneBatch,
  watch: CommandWatch,
  { isRestart }: { isRestart: boolean },
): Promise<boolean> {
  const { context, device, plan } = link;
  // Another phone's walk test may end before the reads after the last scene.
  await correctTimeout(link);
  const found = { ...(await readLightState(link)), lcLevels: await readLcLevels(link) };
  const original = isRestart ? found : chooseStateAfterStoring(link, found);
  // After an error or an unexplained change, `original.lcLevels` may be those of another phone's scene.
  const fallback = { ...original, lcLevels: getPresentLcLevels(link) };
  saveLightRestore(link, original);

  const restoreLight = async (current: KnownLightState, target: LightState): Promise<void> => {
    await watch.restoreLight(forgetStage(current), target);
    // Light LC statuses carry no level, so `LiveState` would keep that of the last scene.
    if (plan.isAutomatic) await lightClient.getOutput(link);
  };
  const scenes = batch.settings.map((setting) => ({
    sceneNumber: setting.sceneNumber,
    state: { ...getSceneState(setting.value, plan), cctK: setting.value.cctK ?? found.cctK },
    markStarted: () => batch.markStarted(setting),
  }));
  const canContinue = (): boolean => !watch.hasCommand && batch.canContinue();
  const result = await storeScenes(link, scenes, forgetStage(found), canContinue).catch(
    async (error: unknown) => {
      // `error` is the cause. After a timeout, restoring times out too.
      await Promise.allSettled([restoreLight(UNKNOWN_LIGHT_STATE, fallback)]);
      throw error;
    },
  );
  if (result.isStored) {
    if (found.cctK !== null && batch.settings.some(({ value }) => value.cctK === null)) {
      context.statuses.update(device.id, { capturedCctK: found.cctK });
    }
    for (const setting of batch.settings) batch.markConfirmed(setting);
  }
  const isUnexplained = result.wasDisturbed && !watch.hasCommand;
  await restoreLight(result.lightState, isUnexplained ? fallback : original);
  const { restoredLevels } = context.operations;
  if (result.isStored || isUnexplained) restoredLevels.delete(device.id);
  else restoredLevels.set(device.id, original.lcLevels);
  return result.isStored;
}
