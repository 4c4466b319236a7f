// What a command would have done to a light that no operation had changed.
import { findModelAddress } from '../../domain/devices/capabilities';
import { convertFromMessageLevel, getMaxLightness } from '../../domain/devices/lightnessScale';
import {
  getPresentOutput,
  getSceneState,
  type LightOutput,
  type LightState,
} from '../../domain/planning/sceneState';
import type { Message } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import type { PlannedLink } from '../clients/deviceLink';
import type { LightCommand } from '../live/lightCommands';
import { listAddressedGroups } from '../live/overheardCommands';

/** A command of this phone, or a message from a switch, another phone or the light's scheduler. */
export interface TimedCommand {
  timeMs: number;
  command: LightCommand | (Message & { type?: undefined; dst?: number });
}

/** Returns the state that `commands` leave, in order of their time. */
export function applyCommands(
  link: PlannedLink,
  state: LightState,
  commands: TimedCommand[],
): LightState {
  return [...commands]
    .sort((first, second) => first.timeMs - second.timeMs)
    .reduce(
      (next, { command, timeMs }) =>
        command.type === undefined
          ? applyMessage(link, next, command, timeMs)
          : applyOwnCommand(link, next, command, timeMs),
      state,
    );
}

function applyOwnCommand(
  link: PlannedLink,
  state: LightState,
  command: LightCommand,
  timeMs: number,
): LightState {
  if (command.type === 'level') return setOutput(state, command, timeMs);
  if (command.type === 'automatic') {
    return switchController(link, { ...state, isAutomatic: link.plan.isAutomatic }, command.isOn);
  }
  // The app switches a light off directly if its vacancy level is lit.
  const keepsAutomatic = command.isOn || !link.plan.getLcProperty('standbyLevel');
  return state.isAutomatic && keepsAutomatic
    ? switchController(link, state, command.isOn)
    : switchDirectly(state, command.isOn, timeMs);
}

function applyMessage(
  link: PlannedLink,
  state: LightState,
  message: Message & { dst?: number },
  timeMs: number,
): LightState {
  const present = getPresentOutput(state, timeMs);
  const parseLevel = (level: number): number =>
    convertFromMessageLevel(level, getMaxLightness(link.device.node));

  switch (message.opcode) {
    case 'ON_OFF_SET':
      return addressesController(link, message.dst)
        ? switchController(link, state, message.params.isOn)
        : switchDirectly(state, message.params.isOn, timeMs);
    case 'LIGHT_LC_ON_OFF_SET':
      return switchController(link, state, message.params.isOn);
    case 'LIGHT_LC_MODE_SET':
      if (!message.params.isEnabled) return setOutput(state, present, timeMs);
      if (state.isAutomatic) return state;
      return switchController(link, { ...state, isAutomatic: link.plan.isAutomatic }, false);
    case 'LIGHT_LIGHTNESS_SET':
      return setOutput(state, { level: parseLevel(message.params.level), cctK: null }, timeMs);
    case 'LIGHT_CTL_SET': {
      const { level, cctK } = message.params;
      return setOutput(state, { level: parseLevel(level), cctK }, timeMs);
    }
    case 'LIGHT_CTL_TEMPERATURE_SET':
      return { ...state, ...present, cctK: state.cctK && message.params.cctK, fade: undefined };
    case 'LEVEL_DELTA_SET': {
      const level = Math.min(100, Math.max(0, present.level + message.params.deltaLevel));
      return setOutput(state, { level: Math.round(level), cctK: null }, timeMs);
    }
    case 'LEVEL_MOVE_SET': {
      const { deltaLevel, transitionMs } = message.params;
      if (deltaLevel === 0 || !transitionMs) return setOutput(state, present, timeMs);
      const level = deltaLevel > 0 ? 100 : 0;
      const endMs = timeMs + ((level - present.level) / deltaLevel) * transitionMs;
      const fade = { from: present, startMs: timeMs, endMs };
      return { ...setOutput(state, { level, cctK: null }, timeMs), fade };
    }
    case 'SCENE_RECALL': {
      const { sceneNumber, transitionMs } = message.params;
      const scene = link.plan.getValue({ kind: 'scene', sceneNumber });
      if (!scene) return state;
      const recalled = getSceneState(scene, link.plan);
      return {
        ...recalled,
        level: recalled.isAutomatic ? getStageLevel(link, recalled) : recalled.level,
        cctK: state.cctK && (recalled.cctK ?? state.cctK),
        lcLevels: { ...state.lcLevels, ...recalled.lcLevels },
        fade: { from: present, startMs: timeMs, endMs: timeMs + (transitionMs ?? 0) },
      };
    }
    default:
      return state;
  }
}

/** Without a controller, a light takes the group's control address at its own OnOff Server. */
function addressesController({ context, device, plan }: PlannedLink, dst?: number): boolean {
  if (dst === undefined || !plan.isAutomatic) return false;
  const groups = listAddressedGroups(context.document.data, dst);
  return (
    dst === findModelAddress(device, ModelId.lcServer) ||
    groups.some(({ controlAddress }) => controlAddress === dst)
  );
}

/** A controller that is off ignores it. */
function switchController(link: PlannedLink, state: LightState, isOn: boolean): LightState {
  return state.isAutomatic
    ? { ...state, isOn, level: getStageLevel(link, { ...state, isOn }) }
    : state;
}

function getStageLevel({ plan }: PlannedLink, { isOn, lcLevels }: LightState): number {
  const property = isOn ? 'runLevel' : 'standbyLevel';
  return lcLevels[property] ?? plan.getLcProperty(property) ?? 0;
}

/** The operation has overwritten the last level of a dark light, so that comes on to 100%. */
function switchDirectly(state: LightState, isOn: boolean, timeMs: number): LightState {
  const level = isOn ? getPresentOutput(state, timeMs).level || 100 : 0;
  return setOutput(state, { level, cctK: null }, timeMs);
}

/** Ends automatic control and any fade. */
function setOutput(state: LightState, { level, cctK }: LightOutput, timeMs: number): LightState {
  const presentCctK = getPresentOutput(state, timeMs).cctK;
  return {
    isAutomatic: false,
    isOn: level > 0,
    level,
    cctK: presentCctK && (cctK ?? presentCctK),
    lcLevels: state.lcLevels,
  };
}
