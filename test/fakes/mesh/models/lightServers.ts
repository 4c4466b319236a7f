import { convertLightnessToLevel } from '../../../../src/bluetooth/access/units';
import type { AccessMessage } from '../../../../src/mesh/messages';
import { ModelId } from '../../../../src/mesh/models';
import { clamp } from '../fade';
import type { SimulatedOutput } from '../SimulatedOutput';
import type { ModelBehaviour } from './behaviour';
import {
  clearCurrentScene,
  disableController,
  isControllerLightOn,
  stopController,
  switchControllerOff,
  switchControllerOn,
} from './lightController';
import {
  createMessageLevel,
  fadeCct,
  fadeLevel,
  getCctK,
  getDefaultTransitionMs,
  getLevel,
  getRemainingMs,
  MAX_CCT_K,
  MIN_CCT_K,
  parseMessageLevel,
  roundLevel,
} from './lightOutput';
import { isControllerElement } from './subscriptionSharing';

const CCT_SPAN_K = MAX_CCT_K - MIN_CCT_K;

function isProhibitedCct(cctK: number): boolean {
  return cctK < 800 || cctK > 20_000;
}

/** A direct command ends automatic control. Telink keeps LC Mode 1, but stops its timeout. */
function setLevel(output: SimulatedOutput, level: number, transitionMs?: number): void {
  if (output.isTelink) stopController(output);
  else disableController(output);
  output.state.activeScene.sceneNumber = 0;
  fadeLevel(output, level, transitionMs ?? getDefaultTransitionMs(output));
}

function setCct(output: SimulatedOutput, cctK: number, transitionMs?: number): void {
  if (output.isTelink) stopController(output);
  output.state.activeScene.sceneNumber = 0;
  fadeCct(output, cctK, transitionMs ?? getDefaultTransitionMs(output));
}

/** On gives Lightness Default, which Telink ships at the maximum (light.h). The others give the last level. */
export function getOnLevel(output: SimulatedOutput): number {
  return output.isTelink ? 100 : output.state.light.lastLevel;
}

export function switchLight(output: SimulatedOutput, isOn: boolean, transitionMs?: number): void {
  setLevel(output, isOn ? getOnLevel(output) : 0, transitionMs);
}

export function createLightnessStatus(output: SimulatedOutput): AccessMessage {
  const fade = output.state.light.level;
  const remainingMs = getRemainingMs(output, fade);
  const target = remainingMs > 0 && {
    targetLevel: createMessageLevel(output, fade.to),
    remainingMs,
  };
  const params = { level: createMessageLevel(output, getLevel(output)), ...target };
  return { opcode: 'LIGHT_LIGHTNESS_STATUS', params };
}

export function createCtlStatus(output: SimulatedOutput): AccessMessage {
  const { level, cctK } = output.state.light;
  const remainingMs = Math.max(getRemainingMs(output, level), getRemainingMs(output, cctK));
  const present = {
    level: createMessageLevel(output, getLevel(output)),
    cctK: Math.round(getCctK(output)),
  };
  const target = remainingMs > 0 && {
    targetLevel: createMessageLevel(output, level.to),
    targetCctK: Math.round(cctK.to),
    remainingMs,
  };
  return { opcode: 'LIGHT_CTL_STATUS', params: { ...present, ...target } };
}

function createTemperatureStatus(output: SimulatedOutput): AccessMessage {
  const fade = output.state.light.cctK;
  const remainingMs = getRemainingMs(output, fade);
  const target = remainingMs > 0 && { targetCctK: Math.round(fade.to), remainingMs };
  const params = { cctK: Math.round(getCctK(output)), ...target };
  return { opcode: 'LIGHT_CTL_TEMPERATURE_STATUS', params };
}

function isTemperatureElement({ node }: SimulatedOutput, elementIndex: number): boolean {
  return (
    node.hasModel(ModelId.ctlTemperatureServer, elementIndex) &&
    !node.hasModel(ModelId.lightnessServer, elementIndex)
  );
}

function createOnOffStatus(output: SimulatedOutput, elementIndex: number): AccessMessage {
  if (isControllerElement(output.node, elementIndex)) {
    return { opcode: 'ON_OFF_STATUS', params: { isOn: isControllerLightOn(output) } };
  }
  const fade = output.state.light.level;
  const remainingMs = getRemainingMs(output, fade);
  const target = remainingMs > 0 && { targetIsOn: fade.to > 0, remainingMs };
  return { opcode: 'ON_OFF_STATUS', params: { isOn: getLevel(output) > 0, ...target } };
}

function createRangeStatus(output: SimulatedOutput): AccessMessage {
  const { minLevel, maxLevel } = output.state.light;
  const getLightness = (level: number): number =>
    Math.max(1, Math.round((level * output.node.specification.maxLightness) / 100));
  const range = { minLightness: getLightness(minLevel), maxLightness: getLightness(maxLevel) };
  return { opcode: 'LIGHT_LIGHTNESS_RANGE_STATUS', params: { status: 0, ...range } };
}

/** The Generic Level state, as 0..100: the temperature on its element, else the lightness. */
function getGenericLevel(output: SimulatedOutput, elementIndex: number): number {
  if (!isTemperatureElement(output, elementIndex)) return getLevel(output);
  return (100 * (getCctK(output) - MIN_CCT_K)) / CCT_SPAN_K;
}

function setGenericLevel(
  output: SimulatedOutput,
  elementIndex: number,
  level: number,
  transitionMs?: number,
): void {
  if (isTemperatureElement(output, elementIndex)) {
    setCct(output, MIN_CCT_K + (CCT_SPAN_K * level) / 100, transitionMs);
  } else {
    // Nordic dims a lit light no further than the minimum of its range (lightness_srv.c).
    const minLevel = !output.isTelink && getLevel(output) > 0 ? output.state.light.minLevel : 0;
    setLevel(output, clamp(level, minLevel, 100), transitionMs);
  }
}

function createLevelStatus(output: SimulatedOutput, elementIndex: number): AccessMessage {
  const level = roundLevel(getGenericLevel(output, elementIndex));
  return { opcode: 'LEVEL_STATUS', params: { level } };
}

export const onOffServer: ModelBehaviour = {
  ON_OFF_GET: (_, { output, elementIndex }) => createOnOffStatus(output, elementIndex),
  ON_OFF_SET: ({ isOn, transitionMs }, { output, elementIndex, isRepeat }) => {
    if (isRepeat) return createOnOffStatus(output, elementIndex);
    clearCurrentScene(output);
    if (!isControllerElement(output.node, elementIndex)) switchLight(output, isOn, transitionMs);
    else if (isOn) switchControllerOn(output, transitionMs);
    else switchControllerOff(output, transitionMs);
    return createOnOffStatus(output, elementIndex);
  },
};

export const levelServer: ModelBehaviour = {
  /** Every delta of one transaction applies to the level at its start (Mesh Model 1.1, 3.3.2.2.3). */
  LEVEL_DELTA_SET: ({ deltaLevel, transitionMs }, { output, elementIndex, isRepeat }) => {
    const { state } = output;
    if (!isRepeat) state.deltaStartLevel = getGenericLevel(output, elementIndex);
    setGenericLevel(output, elementIndex, (state.deltaStartLevel ?? 0) + deltaLevel, transitionMs);
    return createLevelStatus(output, elementIndex);
  },
  LEVEL_MOVE_SET: ({ deltaLevel, transitionMs }, { output, elementIndex, isRepeat }) => {
    if (isRepeat) return createLevelStatus(output, elementIndex);
    const level = getGenericLevel(output, elementIndex);
    const stepMs = transitionMs ?? getDefaultTransitionMs(output);
    if (deltaLevel === 0 || stepMs === 0) {
      setGenericLevel(output, elementIndex, level, 0);
    } else {
      const limit = deltaLevel > 0 ? 100 : 0;
      setGenericLevel(output, elementIndex, limit, (stepMs * (limit - level)) / deltaLevel);
    }
    return createLevelStatus(output, elementIndex);
  },
};

export const lightnessServer: ModelBehaviour = {
  LIGHT_LIGHTNESS_GET: (_, { output }) => createLightnessStatus(output),
  LIGHT_LIGHTNESS_SET: ({ level, transitionMs }, { output, isRepeat }) => {
    if (!isRepeat) setLevel(output, parseMessageLevel(output, level), transitionMs);
    return createLightnessStatus(output);
  },
  LIGHT_LIGHTNESS_RANGE_GET: (_, { output }) => createRangeStatus(output),
};

export const lightnessSetupServer: ModelBehaviour = {
  /** The new range applies from the next command. */
  LIGHT_LIGHTNESS_RANGE_SET: ({ minLightness, maxLightness }, { output }) => {
    if (minLightness > maxLightness) return undefined;
    const { light } = output.state;
    light.minLevel = parseMessageLevel(output, convertLightnessToLevel(minLightness));
    light.maxLevel = parseMessageLevel(output, convertLightnessToLevel(maxLightness));
    return createRangeStatus(output);
  },
};

export const ctlServer: ModelBehaviour = {
  LIGHT_CTL_GET: (_, { output }) => createCtlStatus(output),
  LIGHT_CTL_SET: ({ level, cctK, transitionMs }, { output, isRepeat }) => {
    if (isProhibitedCct(cctK)) return undefined;
    if (!isRepeat) {
      setLevel(output, parseMessageLevel(output, level), transitionMs);
      setCct(output, cctK, transitionMs);
    }
    return createCtlStatus(output);
  },
};

export const ctlTemperatureServer: ModelBehaviour = {
  LIGHT_CTL_TEMPERATURE_SET: ({ cctK, transitionMs }, { output, isRepeat }) => {
    if (isProhibitedCct(cctK)) return undefined;
    if (!isRepeat) setCct(output, cctK, transitionMs);
    return createTemperatureStatus(output);
  },
};
