import type { AccessMessage } from '../../../../src/mesh/messages';
import { ModelId } from '../../../../src/mesh/models';
import { SceneStatus } from '../../../../src/mesh/tables/sceneAndTime';
import type { StoredScene } from '../outputState';
import type { SimulatedOutput } from '../SimulatedOutput';
import type { ModelBehaviour } from './behaviour';
import {
  disableController,
  restartController,
  startFade,
  stopController,
  switchControllerOn,
  updateControllerOutput,
} from './lightController';
import { fadeCct, fadeLevel, getCctK, getDefaultTransitionMs, getLevel } from './lightOutput';

/** During a transition, Nordic stores the target values and Telink the present ones. */
function captureScene(output: SimulatedOutput): StoredScene {
  const { lc, light } = output.state;
  const captured = output.isTelink
    ? { level: getLevel(output), cctK: getCctK(output), isLcLightOn: lc.isTargetOn }
    : { level: light.level.to, cctK: light.cctK.to, isLcLightOn: lc.isOnLatched };
  return {
    ...captured,
    isLcEnabled: lc.isEnabled,
    isOccupancyModeOn: lc.isOccupancyModeOn,
    properties: { ...lc.properties },
  };
}

/** Returns false when the scene is not stored. */
export function recallScene(
  output: SimulatedOutput,
  sceneNumber: number,
  durationMs: number,
): boolean {
  if (!(sceneNumber in output.state.scenes)) return false;
  for (const covered of output.listCoveredOutputs(ModelId.sceneServer)) {
    restoreScene(covered, sceneNumber, durationMs);
  }
  return true;
}

function restoreScene(output: SimulatedOutput, sceneNumber: number, durationMs: number): void {
  const { state } = output;
  const scene = state.scenes[sceneNumber];
  if (scene === undefined) return;

  state.hasRecalledScene = true;
  if (!output.isTelink) {
    if (getCurrentScene(output) === sceneNumber) return;
    state.lc.isOccupancyModeOn = scene.isOccupancyModeOn;
    state.lc.properties = { ...scene.properties };
  }
  if (!scene.isLcEnabled) {
    disableController(output);
    fadeLevel(output, scene.level, durationMs);
  } else if (!output.isTelink) {
    recallNordicController(output, scene, durationMs);
  } else {
    state.lc.isEnabled = true;
    // Telink recalls the stored lightness, also 0, as a direct command.
    state.lc.isTargetOn = scene.isLcLightOn;
    stopController(output);
    fadeLevel(output, scene.level, durationMs);
  }
  fadeCct(output, scene.cctK, durationMs);
  state.activeScene = { sceneNumber, reachedAtMs: output.clock.getTimeMs() + durationMs };
}

/** nRF Connect SDK: light_ctrl_srv.c, lightness_srv.c and light_ctl_srv.c. */
function recallNordicController(
  output: SimulatedOutput,
  scene: StoredScene,
  durationMs: number,
): void {
  const { lc } = output.state;
  // With a CTL Server, only the controller sets the lightness.
  if (!output.hasModel(ModelId.ctlServer)) fadeLevel(output, scene.level, durationMs);
  if (!lc.isEnabled) restartController(output, false, 0);
  if (scene.isLcLightOn) switchControllerOn(output, durationMs);
  else if (lc.isOnLatched) startFade(output, 'fadeStandby', 0);
  if (lc.ambient !== null) updateControllerOutput(output);
}

function getCurrentScene({ state, clock }: SimulatedOutput): number {
  return state.activeScene.reachedAtMs <= clock.getTimeMs() ? state.activeScene.sceneNumber : 0;
}

function createSceneStatus(output: SimulatedOutput, status: number): AccessMessage {
  const { sceneNumber, reachedAtMs } = output.state.activeScene;
  const remainingMs = reachedAtMs - output.clock.getTimeMs();
  const target = sceneNumber > 0 && remainingMs > 0 && { targetScene: sceneNumber, remainingMs };
  const params = { status, currentScene: getCurrentScene(output), ...target };
  return { opcode: 'SCENE_STATUS', params };
}

function createRegisterStatus(output: SimulatedOutput, status: number): AccessMessage {
  const sceneNumbers = Object.keys(output.state.scenes).map(Number);
  const params = { status, currentScene: getCurrentScene(output), sceneNumbers };
  return { opcode: 'SCENE_REGISTER_STATUS', params };
}

export const sceneServer: ModelBehaviour = {
  SCENE_GET: (_, { output }) => createSceneStatus(output, SceneStatus.success),
  SCENE_REGISTER_GET: (_, { output }) => createRegisterStatus(output, SceneStatus.success),
  SCENE_RECALL: ({ sceneNumber, transitionMs }, { output, isRepeat }) => {
    if (sceneNumber === 0) return undefined;
    const isFound = isRepeat
      ? sceneNumber in output.state.scenes
      : recallScene(output, sceneNumber, transitionMs ?? getDefaultTransitionMs(output));
    return createSceneStatus(output, isFound ? SceneStatus.success : SceneStatus.notFound);
  },
};

export const sceneSetupServer: ModelBehaviour = {
  SCENE_STORE: ({ sceneNumber }, { output }) => {
    if (sceneNumber === 0) return undefined;
    const { scenes } = output.state;
    const isFull = Object.keys(scenes).length >= output.node.specification.sceneCapacity;
    if (isFull && !(sceneNumber in scenes)) {
      return createRegisterStatus(output, SceneStatus.registerFull);
    }
    for (const covered of output.listCoveredOutputs(ModelId.sceneServer)) {
      covered.state.scenes[sceneNumber] = captureScene(covered);
    }
    output.state.activeScene = { sceneNumber, reachedAtMs: 0 };
    return createRegisterStatus(output, SceneStatus.success);
  },
  SCENE_DELETE: ({ sceneNumber }, { output }) => {
    if (sceneNumber === 0) return undefined;
    const { activeScene } = output.state;
    for (const { state } of output.listCoveredOutputs(ModelId.sceneServer)) {
      delete state.scenes[sceneNumber];
    }
    if (activeScene.sceneNumber === sceneNumber) activeScene.sceneNumber = 0;
    return createRegisterStatus(output, SceneStatus.success);
  },
};
