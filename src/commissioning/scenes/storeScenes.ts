// A stored scene cannot be read. So each state is reached with acknowledged Sets, Scene Get confirms
// each Scene Store, and what the scenes captured is read from the light afterwards.
import { compareShallow } from 'mobx';

import { hasShortRangeSwitch } from '../../domain/network/hasShortRangeSwitch';
import type { LightOutput, LightState } from '../../domain/planning/sceneState';
import { createCancelledError, hasMeshErrorCode, MeshError } from '../../mesh/errors';
import type { PlannedLink } from '../clients/deviceLink';
import { lcClient } from '../clients/lcClient';
import { CCT_TOLERANCE_K, lightClient } from '../clients/lightClient';
import { sceneClient } from '../clients/sceneClient';
import {
  applyLightState,
  enterStandby,
  type KnownLightState,
  UNKNOWN_LIGHT_STATE,
} from '../lights/lightState';
import {
  assertNoLowerTrim,
  correctCommonSettings,
  correctLcMode,
  correctTimeout,
} from './commonSettings';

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
  { outcome: 'stored' | 'stopped'; lightState: KnownLightState } | { outcome: 'disturbed' };

/**
 * Stores `scenes` in a light that is in `lightState`. A button, a timer or another phone may change
 * the light meanwhile. Nothing tells since when, so every scene is then stored again.
 * `canContinue` is asked before and after each scene's Sets, and before each read.
 * After a stop, no scene counts.
 */
export async function storeScenes(
  link: PlannedLink,
  scenes: SceneToStore[],
  lightState: KnownLightState,
  canContinue: () => boolean,
): Promise<{ isStored: boolean; wasDisturbed: boolean; lightState: KnownLightState }> {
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

/** Another phone's unicast Set may not be overheard, nor a press that is sent with a group's TTL. */
function mayMissCommands({ context: { document }, device }: PlannedLink): boolean {
  return document.isShared || hasShortRangeSwitch(document.data, device);
}

/**
 * The light is read after the last scene. With `wasDisturbed`, or if the phone may miss a command, it is
 * read after each, since the next scene would overwrite the change.
 */
async function tryStoreScenes(
  link: PlannedLink,
  scenes: SceneToStore[],
  startState: KnownLightState,
  canContinue: () => boolean,
  wasDisturbed: boolean,
): Promise<AttemptResult> {
  const stoppableLink = createStoppableLink(link, canContinue);
  const mustReadEach = wasDisturbed || mayMissCommands(link);
  let lightState = startState;
  try {
    for (const scene of scenes) {
      if (!canContinue()) return { outcome: 'stopped', lightState };
      scene.markStarted();
      const output = await applySceneState(link, lightState, scene.state);
      lightState = scene.state;
      if (!canContinue()) return { outcome: 'stopped', lightState };
      const mustRead = mustReadEach || scene === scenes.at(-1);
      const isStored = await storeScene(stoppableLink, scene, output, mustRead);
      if (!isStored || (mustReadEach && (await correctTimeout(stoppableLink)))) {
        return { outcome: 'disturbed' };
      }
      recordCctLimit(link, scene.state, output);
    }
    const hadOtherSettings =
      (await correctCommonSettings(stoppableLink)) ||
      (!lightState.isAutomatic && (await correctLcMode(stoppableLink)));
    return hadOtherSettings ? { outcome: 'disturbed' } : { outcome: 'stored', lightState };
  } catch (error) {
    if (!hasMeshErrorCode(error, 'cancelled') || canContinue()) throw error;
    return { outcome: 'stopped', lightState };
  }
}

/** Keeps the colour temperature to which the light has clamped that of `target`. */
function recordCctLimit(
  { context, device }: PlannedLink,
  target: LightOutput,
  { cctK }: LightOutput,
): void {
  if (cctK === null || target.cctK === null) return;
  if (Math.abs(cctK - target.cctK) <= CCT_TOLERANCE_K) return;
  context.statuses.update(device.id, cctK > target.cctK ? { minCctK: cctK } : { maxCctK: cctK });
}

/** Its Gets reject with `cancelled` once `canContinue` is false. A Set runs, so the state stays known. */
function createStoppableLink(link: PlannedLink, canContinue: () => boolean): PlannedLink {
  return {
    ...link,
    request: (message, options) =>
      message.opcode.endsWith('_GET') && !canContinue()
        ? Promise.reject(createCancelledError())
        : link.request(message, options),
  };
}

/** Returns false if the light was found in another state than the scene's. */
async function storeScene(
  link: PlannedLink,
  { sceneNumber, state }: SceneToStore,
  output: LightOutput,
  mustRead: boolean,
): Promise<boolean> {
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
    const isInDoubt = mustRead || (count > 1 && !(await hasOutput(link, output)));
    if (isInDoubt && !(await isInState(link, state, output))) return false;
    if (isAcknowledged || (await sceneClient.getCurrentScene(link)) === sceneNumber) return true;
  }
  return false;
}

/** Returns the output that the light should then have. It may clamp a value, so its status counts. */
async function applySceneState(
  link: PlannedLink,
  current: KnownLightState,
  target: LightState,
): Promise<LightOutput> {
  // The status of a retransmitted Set can show another phone's value, so one that differs from the
  // target is asked for again.
  if (!target.isAutomatic) {
    const output = await lightClient.setOutput(link, target);
    const isTarget = output.level === target.level && output.cctK === target.cctK;
    if (isTarget) return output;
    const repeatedOutput = await lightClient.setOutput(link, target);
    if (repeatedOutput.level < target.level) await assertNoLowerTrim(link, target.level);
    return repeatedOutput;
  }
  let cctK = await applyLightState(link, current, target);
  if (cctK !== target.cctK) cctK = await applyLightState(link, { ...target, cctK }, target);
  const { runLevel, standbyLevel } = target.lcLevels;
  return { level: (target.isOn ? runLevel : standbyLevel) ?? 0, cctK };
}

/** One read, which shows most changes. A regulator makes it false without any. */
async function hasOutput(link: PlannedLink, expected: LightOutput): Promise<boolean> {
  return compareShallow(await lightClient.getOutput(link), expected);
}

/** Reads everything in which one scene can differ from another. */
async function isInState(
  link: PlannedLink,
  { isAutomatic, isOn, lcLevels }: LightState,
  output: LightOutput,
): Promise<boolean> {
  if (!isAutomatic) return hasOutput(link, output);
  return (
    (await (isOn ? lcClient.getOnOff(link) : lcClient.getMode(link))) &&
    compareShallow(await lcClient.getProperties(link, lcLevels), lcLevels) &&
    (output.cctK === null || (await lightClient.getOutput(link)).cctK === output.cctK)
  );
}
