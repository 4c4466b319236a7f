import { hasModel, listModelAddresses } from '../../domain/devices/capabilities';
import { getFirmwareProfile } from '../../domain/devices/firmwareProfile';
import {
  getGroupMaxLightness,
  needsUnicastLevels,
  quantizeLevel,
} from '../../domain/devices/lightnessScale';
import { getStandbyLevel } from '../../domain/planning/lightControl';
import { findLightAddress } from '../../domain/planning/lightInputs';
import type { LightOutput } from '../../domain/planning/sceneState';
import { findSensorControl } from '../../domain/planning/sensorControl';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Device, Group } from '../../domain/records/schemas';
import { findPrimaryGroup } from '../../domain/records/selectors';
import { applyTrims } from '../../domain/sensorBehaviour';
import type { RequestMessage } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import { listRestartMessages } from '../clients/controllerRestart';
import { lcClient } from '../clients/lcClient';
import { CCT_TOLERANCE_K, lightClient } from '../clients/lightClient';
import type { LiveReadings } from './liveReadings';
import { findControllerAddress, findUnmanagedRestartLevels } from './unmanagedLights';

/** One step of a drag fades into the next. */
export const SLIDER_TRANSITION_MS = 100;
export const SWITCH_TRANSITION_MS = 300;

export type LightCommand =
  /** Ends automatic control. With a `cctK` of null, each light keeps its colour temperature. */
  | { type: 'level'; level: number; cctK: number | null; isPreview?: true }
  | { type: 'onOff'; isOn: boolean }
  /** Returns to automatic control, lit or in standby. */
  | { type: 'automatic'; isOn: boolean };

export interface Light {
  /** From `LiveState.getReachableDevice`. */
  device: Device;
  state: LiveReadings;
}

/** The messages that give the command to a whole group. `isCommandApplied` finds the lights they miss. */
export function listGroupMessages(
  index: ZoneIndex,
  group: Group,
  lights: Light[],
  command: LightCommand,
): RequestMessage[] {
  const { groupAddress, controlAddress } = group;
  if (command.type === 'automatic') return listAutomaticMessages(controlAddress, command.isOn);
  const maxLightness = getGroupMaxLightness(index.membersByGroup.get(group.id) ?? []);
  const unicastMessages = lights
    .filter(({ device }) => needsUnicastLevels(device, maxLightness))
    .flatMap((light) => listLightMessages(index, light, command));
  if (command.type === 'level') {
    const needsModeSet = lights.some((light) => findOverridingController(index, light));
    return [
      ...(needsModeSet ? [lcClient.createModeSet(controlAddress, false)] : []),
      ...listGroupLevelSets(groupAddress, lights, command, maxLightness),
      ...unicastMessages,
    ];
  }
  const keepsAutomatic = lights.some((light) =>
    findSwitchableController(index, light, command.isOn),
  );
  return [
    keepsAutomatic
      ? lcClient.createOnOffSet(controlAddress, command.isOn, SWITCH_TRANSITION_MS)
      : lightClient.createOnOffSet(groupAddress, command.isOn, SWITCH_TRANSITION_MS),
    ...unicastMessages,
  ];
}

/** The lights that ignore CTL Set take the same values from two other messages. */
function listGroupLevelSets(
  dst: number,
  lights: Light[],
  { level, cctK }: LightOutput,
  maxLightness: number,
): RequestMessage[] {
  const createSet = (setCctK: number | null): RequestMessage =>
    lightClient.createLevelSet(dst, { level, cctK: setCctK }, SLIDER_TRANSITION_MS, maxLightness);
  const needsTemperatureSet = ({ device }: Light): boolean =>
    lightClient.needsTemperatureSet(device);
  if (cctK === null || !lights.some(needsTemperatureSet)) return [createSet(cctK)];
  const sets = [createSet(null), lightClient.createTemperatureSet(dst, cctK, SLIDER_TRANSITION_MS)];
  return lights.every(needsTemperatureSet) ? sets : [createSet(cctK), ...sets];
}

/** The messages that give the command to one light, as far as its models allow. */
export function listLightMessages(
  index: ZoneIndex,
  light: Light,
  command: LightCommand,
): RequestMessage[] {
  const { device } = light;
  if (command.type === 'automatic') {
    const lcAddress = findControllerAddress(index, device);
    if (lcAddress === undefined) return [];
    const levels = device.node.isManaged
      ? findSensorControl(index, device)?.holdLevels
      : findUnmanagedRestartLevels(device);
    return levels
      ? listRestartMessages(device, levels, command.isOn)
      : listAutomaticMessages(lcAddress, command.isOn);
  }

  const address = findLightAddress(device);
  if (address === undefined) return [];
  if (command.type === 'level') {
    const lcAddress = findOverridingController(index, light);
    return [
      ...(lcAddress === undefined ? [] : [lcClient.createModeSet(lcAddress, false)]),
      ...lightClient.listSets(device, command, SLIDER_TRANSITION_MS),
    ];
  }
  const lcAddress = findSwitchableController(index, light, command.isOn);
  const hasOnOffServer = listModelAddresses(device, ModelId.onOffServer).includes(address);
  if (lcAddress === undefined && !hasOnOffServer) {
    const output = { level: command.isOn ? 100 : 0, cctK: null };
    return lightClient.listSets(device, output, SWITCH_TRANSITION_MS);
  }
  const client = lcAddress === undefined ? lightClient : lcClient;
  return [client.createOnOffSet(lcAddress ?? address, command.isOn, SWITCH_TRANSITION_MS)];
}

export function isCommandApplied(index: ZoneIndex, light: Light, command: LightCommand): boolean {
  const { device, state } = light;
  const isLit = (state.level ?? 0) > 0;
  if (command.type === 'onOff') return isLit === command.isOn;
  if (command.type === 'automatic') {
    // With `holdLevels`, LC Mode Set alone leaves a dark light below its Standby level.
    const holdLevels = device.node.isManaged ? findSensorControl(index, device)?.holdLevels : null;
    const standbyLevel = holdLevels?.standbyLevel ?? 0;
    return (
      state.isAutomatic === true && (command.isOn ? isLit : (state.level ?? 0) >= standbyLevel)
    );
  }
  if (findOverridingController(index, light) !== undefined) return false;
  if (!hasModel(device, ModelId.lightnessServer)) return isLit === command.level > 0;
  const cctErrorK = command.cctK && state.cctK ? Math.abs(command.cctK - state.cctK) : 0;
  const trimmedLevel = applyTrims(command.level, findPrimaryGroup(index.data, device));
  // The light may not hold its trims yet, or lack the model for them.
  const hasLevel = [command.level, trimmedLevel].some(
    (level) => state.level === quantizeLevel(device.node, level),
  );
  return hasLevel && cctErrorK <= CCT_TOLERANCE_K;
}

/**
 * The address of the light's controller, if switching through it works and so keeps automatic
 * control. It cannot switch off a light whose Standby level is above 0: a managed one is switched
 * directly, and an unmanaged one stays at that level.
 */
function findSwitchableController(
  index: ZoneIndex,
  light: Light,
  isOn: boolean,
): number | undefined {
  if (light.state.isAutomatic === false) return undefined;
  if (!light.device.node.isManaged) {
    // Such a controller ignores Off while it is stopped, and motion restarts it after a direct Off.
    const isDirectOff = !isOn && getFirmwareProfile(light.device.node).stopsTimeoutOnCommand;
    return isDirectOff ? undefined : findControllerAddress(index, light.device);
  }
  const sensorControl = findSensorControl(index, light.device);
  if (sensorControl === undefined) return undefined;
  return isOn || getStandbyLevel(sensorControl) === 0 ? sensorControl.lcAddress : undefined;
}

/** The address of a controller that keeps LC Mode 1 after a level command, and would undo it at the next motion. */
export function findOverridingController(
  index: ZoneIndex,
  { device, state }: Light,
): number | undefined {
  const hasModeOff = state.isAutomatic === false && !state.isStuckOn;
  if (hasModeOff || !getFirmwareProfile(device.node).stopsTimeoutOnCommand) return undefined;
  return findControllerAddress(index, device);
}

/** LC Mode Set enters standby at once, so a lit room needs Light OnOff Set after it. */
function listAutomaticMessages(dst: number, isOn: boolean): RequestMessage[] {
  const modeSet = lcClient.createModeSet(dst, true);
  return isOn ? [modeSet, lcClient.createOnOffSet(dst, true, SWITCH_TRANSITION_MS)] : [modeSet];
}
