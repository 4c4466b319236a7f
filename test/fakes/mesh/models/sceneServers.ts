import type { AccessMessage } from '../../../../src/mesh/messages';
import { SceneStatus } from '../../../../src/mesh/tables/sceneAndTime';
import type { StoredScene } from '../nodeState';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';
import {
  disableController,
  isControllerLightOn,
  restartController,
  stopController,
} from './lightController';
import { fadeCct, fadeLevel, getCctK, getDefaultTransitionMs, getLevel } from './lightOutput';

function captureScene(node: SimulatedNode): StoredScene {
  const { lc } = node.state;
  return {
    level: getLevel(node),
    cctK: getCctK(node),
    isLcEnabled: lc.isEnabled,
    isLcLightOn: isControllerLightOn(node),
    isOccupancyModeOn: lc.isOccupancyModeOn,
    properties: { ...lc.properties },
  };
}

/** Returns false when the scene is not stored. */
export function recallScene(node: SimulatedNode, sceneNumber: number, durationMs: number): boolean {
  const { state } = node;
  const scene = state.scenes[sceneNumber];
  if (scene === undefined) return false;

  state.hasRecalledScene = true;
  if (!node.isTelink) {
    state.lc.isOccupancyModeOn = scene.isOccupancyModeOn;
    state.lc.properties = { ...scene.properties };
  }
  if (!scene.isLcEnabled) {
    disableController(node);
    fadeLevel(node, scene.level, durationMs);
  } else if (!node.isTelink) {
    restartController(node, scene.isLcLightOn, durationMs);
  } else {
    state.lc.isEnabled = true;
    // Telink holds a lit scene with no timeout, and takes only the temperature from a dark one.
    if (scene.isLcLightOn) {
      stopController(node);
      fadeLevel(node, scene.level, durationMs);
    }
  }
  fadeCct(node, scene.cctK, durationMs);
  state.activeScene = { sceneNumber, reachedAtMs: node.clock.getTimeMs() + durationMs };
  return true;
}

function getCurrentScene({ state, clock }: SimulatedNode): number {
  return state.activeScene.reachedAtMs <= clock.getTimeMs() ? state.activeScene.sceneNumber : 0;
}

function createSceneStatus(node: SimulatedNode, status: number): AccessMessage {
  const { sceneNumber, reachedAtMs } = node.state.activeScene;
  const remainingMs = reachedAtMs - node.clock.getTimeMs();
  const target = sceneNumber > 0 && remainingMs > 0 && { targetScene: sceneNumber, remainingMs };
  const params = { status, currentScene: getCurrentScene(node), ...target };
  return { opcode: 'SCENE_STATUS', params };
}

function createRegisterStatus(node: SimulatedNode, status: number): AccessMessage {
  const sceneNumbers = Object.keys(node.state.scenes).map(Number);
  const params = { status, currentScene: getCurrentScene(node), sceneNumbers };
  return { opcode: 'SCENE_REGISTER_STATUS', params };
}

export const sceneServer: ModelBehaviour = {
  SCENE_GET: (_, { node }) => createSceneStatus(node, SceneStatus.success),
  SCENE_REGISTER_GET: (_, { node }) => createRegisterStatus(node, SceneStatus.success),
  SCENE_RECALL: ({ sceneNumber, transitionMs }, { node, isRepeat }) => {
    if (sceneNumber === 0) return undefined;
    const isFound = isRepeat
      ? sceneNumber in node.state.scenes
      : recallScene(node, sceneNumber, transitionMs ?? getDefaultTransitionMs(node));
    return createSceneStatus(node, isFound ? SceneStatus.success : SceneStatus.notFound);
  },
};

export const sceneSetupServer: ModelBehaviour = {
  SCENE_STORE: ({ sceneNumber }, { node }) => {
    if (sceneNumber === 0) return undefined;
    const { scenes } = node.state;
    const isFull = Object.keys(scenes).length >= node.specification.sceneCapacity;
    if (isFull && !(sceneNumber in scenes)) {
      return createRegisterStatus(node, SceneStatus.registerFull);
    }
    scenes[sceneNumber] = captureScene(node);
    node.state.activeScene = { sceneNumber, reachedAtMs: 0 };
    return createRegisterStatus(node, SceneStatus.success);
  },
  SCENE_DELETE: ({ sceneNumber }, { node }) => {
    if (sceneNumber === 0) return undefined;
    const { scenes, activeScene } = node.state;
    delete scenes[sceneNumber];
    if (activeScene.sceneNumber === sceneNumber) activeScene.sceneNumber = 0;
    return createRegisterStatus(node, SceneStatus.success);
  },
};
