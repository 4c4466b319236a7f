import type { AccessMessage } from '../../../../src/mesh/messages';
import { ModelId } from '../../../../src/mesh/models';
import { clamp } from '../fade';
import type { SimulatedNode } from '../SimulatedNode';
import type { ModelBehaviour } from './behaviour';
import {
  disableController,
  isControllerLightOn,
  stopController,
  switchControllerOff,
  switchControllerOn,
} from './lightController';
import {
  fadeCct,
  fadeLevel,
  getCctK,
  getDefaultTransitionMs,
  getLevel,
  getRemainingMs,
  MAX_CCT_K,
  MIN_CCT_K,
  roundLevel,
} from './lightOutput';
import { isControllerElement } from './subscriptionSharing';

const CCT_SPAN_K = MAX_CCT_K - MIN_CCT_K;

function isProhibitedCct(cctK: number): boolean {
  return cctK < 800 || cctK > 20_000;
}

/** A direct command ends automatic control. Telink keeps LC Mode 1, but stops its timeout. */
function setLevel(node: SimulatedNode, level: number, transitionMs?: number): void {
  if (node.isTelink) stopController(node);
  else disableController(node);
  node.state.activeScene.sceneNumber = 0;
  fadeLevel(node, level, transitionMs ?? getDefaultTransitionMs(node));
}

function setCct(node: SimulatedNode, cctK: number, transitionMs?: number): void {
  if (node.isTelink) stopController(node);
  node.state.activeScene.sceneNumber = 0;
  fadeCct(node, cctK, transitionMs ?? getDefaultTransitionMs(node));
}

export function switchLight(node: SimulatedNode, isOn: boolean, transitionMs?: number): void {
  setLevel(node, isOn ? node.state.light.lastLevel : 0, transitionMs);
}

export function createLightnessStatus(node: SimulatedNode): AccessMessage {
  const fade = node.state.light.level;
  const remainingMs = getRemainingMs(node, fade);
  const target = remainingMs > 0 && { targetLevel: roundLevel(fade.to), remainingMs };
  const params = { level: roundLevel(getLevel(node)), ...target };
  return { opcode: 'LIGHT_LIGHTNESS_STATUS', params };
}

export function createCtlStatus(node: SimulatedNode): AccessMessage {
  const { level, cctK } = node.state.light;
  const remainingMs = Math.max(getRemainingMs(node, level), getRemainingMs(node, cctK));
  const present = { level: roundLevel(getLevel(node)), cctK: Math.round(getCctK(node)) };
  const target = remainingMs > 0 && {
    targetLevel: roundLevel(level.to),
    targetCctK: Math.round(cctK.to),
    remainingMs,
  };
  return { opcode: 'LIGHT_CTL_STATUS', params: { ...present, ...target } };
}

function createTemperatureStatus(node: SimulatedNode): AccessMessage {
  const fade = node.state.light.cctK;
  const remainingMs = getRemainingMs(node, fade);
  const target = remainingMs > 0 && { targetCctK: Math.round(fade.to), remainingMs };
  const params = { cctK: Math.round(getCctK(node)), ...target };
  return { opcode: 'LIGHT_CTL_TEMPERATURE_STATUS', params };
}

function isSecondOutput(node: SimulatedNode, elementIndex: number): boolean {
  return node.kind === 'twoOutputActuator' && elementIndex === 1;
}

function createOnOffStatus(node: SimulatedNode, elementIndex: number): AccessMessage {
  if (isSecondOutput(node, elementIndex)) {
    return { opcode: 'ON_OFF_STATUS', params: { isOn: node.state.isSecondOutputOn } };
  }
  if (isControllerElement(node, elementIndex)) {
    return { opcode: 'ON_OFF_STATUS', params: { isOn: isControllerLightOn(node) } };
  }
  const fade = node.state.light.level;
  const remainingMs = getRemainingMs(node, fade);
  const target = remainingMs > 0 && { targetIsOn: fade.to > 0, remainingMs };
  return { opcode: 'ON_OFF_STATUS', params: { isOn: getLevel(node) > 0, ...target } };
}

function createRangeStatus(node: SimulatedNode): AccessMessage {
  const { minLevel, maxLevel } = node.state.light;
  return { opcode: 'LIGHT_LIGHTNESS_RANGE_STATUS', params: { status: 0, minLevel, maxLevel } };
}

/** The Generic Level state, as 0..100: the temperature on its element, else the lightness. */
function getGenericLevel(node: SimulatedNode, elementIndex: number): number {
  if (!node.hasModel(ModelId.ctlTemperatureServer, elementIndex)) return getLevel(node);
  return (100 * (getCctK(node) - MIN_CCT_K)) / CCT_SPAN_K;
}

function setGenericLevel(
  node: SimulatedNode,
  elementIndex: number,
  level: number,
  transitionMs?: number,
): void {
  if (node.hasModel(ModelId.ctlTemperatureServer, elementIndex)) {
    setCct(node, MIN_CCT_K + (CCT_SPAN_K * level) / 100, transitionMs);
  } else {
    setLevel(node, clamp(level, 0, 100), transitionMs);
  }
}

function createLevelStatus(node: SimulatedNode, elementIndex: number): AccessMessage {
  const level = roundLevel(getGenericLevel(node, elementIndex));
  return { opcode: 'LEVEL_STATUS', params: { level } };
}

export const onOffServer: ModelBehaviour = {
  ON_OFF_GET: (_, { node, elementIndex }) => createOnOffStatus(node, elementIndex),
  ON_OFF_SET: ({ isOn, transitionMs }, { node, elementIndex, isRepeat }) => {
    if (isRepeat) return createOnOffStatus(node, elementIndex);
    if (isSecondOutput(node, elementIndex)) node.state.isSecondOutputOn = isOn;
    else if (!isControllerElement(node, elementIndex)) switchLight(node, isOn, transitionMs);
    else if (isOn) switchControllerOn(node, transitionMs);
    else switchControllerOff(node, transitionMs);
    return createOnOffStatus(node, elementIndex);
  },
};

export const levelServer: ModelBehaviour = {
  LEVEL_DELTA_SET: ({ deltaLevel, transitionMs }, { node, elementIndex, isRepeat }) => {
    const level = getGenericLevel(node, elementIndex) + deltaLevel;
    if (!isRepeat) setGenericLevel(node, elementIndex, level, transitionMs);
    return createLevelStatus(node, elementIndex);
  },
  LEVEL_MOVE_SET: ({ deltaLevel, transitionMs }, { node, elementIndex, isRepeat }) => {
    if (isRepeat) return createLevelStatus(node, elementIndex);
    const level = getGenericLevel(node, elementIndex);
    const stepMs = transitionMs ?? getDefaultTransitionMs(node);
    if (deltaLevel === 0 || stepMs === 0) {
      setGenericLevel(node, elementIndex, level, 0);
    } else {
      const limit = deltaLevel > 0 ? 100 : 0;
      setGenericLevel(node, elementIndex, limit, (stepMs * (limit - level)) / deltaLevel);
    }
    return createLevelStatus(node, elementIndex);
  },
};

export const lightnessServer: ModelBehaviour = {
  LIGHT_LIGHTNESS_GET: (_, { node }) => createLightnessStatus(node),
  LIGHT_LIGHTNESS_SET: ({ level, transitionMs }, { node, isRepeat }) => {
    if (!isRepeat) setLevel(node, level, transitionMs);
    return createLightnessStatus(node);
  },
  LIGHT_LIGHTNESS_RANGE_GET: (_, { node }) => createRangeStatus(node),
};

export const lightnessSetupServer: ModelBehaviour = {
  LIGHT_LIGHTNESS_RANGE_SET: ({ minLevel, maxLevel }, { node }) => {
    if (minLevel > maxLevel) return undefined;
    const { light } = node.state;
    Object.assign(light, { minLevel, maxLevel });
    fadeLevel(node, light.level.to, getRemainingMs(node, light.level));
    return createRangeStatus(node);
  },
};

export const ctlServer: ModelBehaviour = {
  LIGHT_CTL_GET: (_, { node }) => createCtlStatus(node),
  LIGHT_CTL_SET: ({ level, cctK, transitionMs }, { node, isRepeat }) => {
    if (isProhibitedCct(cctK)) return undefined;
    if (!isRepeat) {
      setLevel(node, level, transitionMs);
      setCct(node, cctK, transitionMs);
    }
    return createCtlStatus(node);
  },
};

export const ctlTemperatureServer: ModelBehaviour = {
  LIGHT_CTL_TEMPERATURE_SET: ({ cctK, transitionMs }, { node, isRepeat }) => {
    if (isProhibitedCct(cctK)) return undefined;
    if (!isRepeat) setCct(node, cctK, transitionMs);
    return createTemperatureStatus(node);
  },
};
