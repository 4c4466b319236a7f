// A stored scene cannot be read. So each state is reached with acknowledged Sets, Scene Get confirms
// each Scene Store, and what the scenes captured is read from the light after the last one.
import { compareShallow } from 'mobx';

import type { LightState } from '../../domain/planning/sceneState';
import { MeshError } from '../../mesh/errors';
import type { PlannedLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { lightClient } from '../clients/lightClient';
import { sceneClient } from '../clients/sceneClient';
import { applyLightState, enterStandby, UNKNOWN_LIGHT_STATE } from '../lights/lightState';
import { correctCommonSettings, correctLcMode } from './commonSettings';

const MAX_ATTEMPT_COUNT = 3;
/** Of one scene in one attempt. The rest are acknowledged, which costs a segmented reply. */
const UNACKNOWLEDGED_STORE_COUNT = 3;
const MAX_STORE_COUNT = 6;

export interface SceneToStore {
  sceneNumber: number;
  state: LightState;
  /** Called before the light is changed for this scene. */
  markStarted(): void;
}

/** `lightState` is the state in which the light was left. */
type AttemptResult =
  { outcome: 'stored' | 'stopped'; lightState: LightState } | { outcome: 'disturbed' };

/**
 * Stores `scenes` in a light that is in `lightState`. A button, a timer or another phone may change
 * the light meanwhile. Nothing tells since when, so every scene is then stored again.
 * `canContinue` is asked before each scene and before the last reads. After a stop, no scene counts.
 */
export async function storeScenes(
  link: PlannedLink,
  scenes: SceneToStore[],
  lightState: LightState,
  canContinue: () => boolean,
): Promise<{ isStored: boolean; wasDisturbed: boolean; lightState: LightState }> {
  const sortedScenes = [...scenes].sort(compareScenes);
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    const wasDisturbed = attempt > 1;
    const startState = wasDisturbed ? UNKNOWN_LIGHT_STATE : lightState;
    const result = await tryStoreScenes(link, sortedScenes, startState, canContinue, wasDisturbed);
    if (result.outcome === 'disturbed') continue;
    return { isStored: result.outcome === 'stored', wasDisturbed, lightState: result.lightState };
  }
  throw new MeshError(
    'refused',
    `The light changed in ${MAX_ATTEMPT_COUNT} attempts to store scenes`,
  );
}

/** Dark scenes first, and then so that neighbours differ least. */
function compareScenes({ state: first }: SceneToStore, { state: second }: SceneToStore): number {
  return (
    Number(first.isOn) - Number(second.isOn) ||
    first.level - second.level ||
    (first.cctK ?? 0) - (second.cctK ?? 0)
  );
}

/** The light is read after the last scene, and with `wasDisturbed` after each. */
async function tryStoreScenes(
  link: PlannedLink,
  scenes: SceneToStore[],
  startState: LightState,
  canContinue: () => boolean,
  wasDisturbed: boolean,
): Promise<AttemptResult> {
  let lightState = startState;
  for (const scene of scenes) {
    if (!canContinue()) return { outcome: 'stopped', lightState };
    scene.markStarted();
    const mustRead = wasDisturbed || scene === scenes.at(-1);
    if (!(await storeScene(link, scene, lightState, mustRead))) return { outcome: 'disturbed' };
    lightState = scene.state;
  }
  if (!canContinue()) return { outcome: 'stopped', lightState };
  const hadOtherSettings =
    (await correctCommonSettings(link)) || (!lightState.isAutomatic && (await correctLcMode(link)));
  return hadOtherSettings ? { outcome: 'disturbed' } : { outcome: 'stored', lightState };
}

/** Returns false if the light was found in another state than the scene's. */
async function storeScene(
  link: PlannedLink,
  { sceneNumber, state }: SceneToStore,
  current: LightState,
  mustRead: boolean,
): Promise<boolean> {
  const isUnchanged = await applySceneState(link, current, state);
  for (let count = 1; count <= MAX_STORE_COUNT; count++) {
    const isAcknowledged = count > UNACKNOWLEDGED_STORE_COUNT;
    if (isAcknowledged) await sceneClient.storeScene(link, sceneNumber);
    else await sceneClient.sendStore(link, sceneNumber);

    // Motion ends Standby, but not the current scene.
    if (state.isAutomatic && !state.isOn && (await lcClient.getOnOff(link))) {
      await enterStandby(link);
      continue;
    }
    // A Scene Store is repeated if it was lost, or if a timeout or a change ended the current scene.
    if ((mustRead || count > 1) && !(await isUnchanged())) return false;
    if (isAcknowledged || (await sceneClient.getCurrentScene(link)) === sceneNumber) return true;
  }
  return false;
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
  const isInStage = target.isOn ? () => lcClient.getOnOff(link) : () => lcClient.getMode(link);
  return async () =>
    (await isInStage()) &&
    compareShallow(await lcClient.getProperties(link, target.lcLevels), target.lcLevels) &&
    (cctK === null || (await lightClient.getOutput(link)).cctK === cctK);
}
