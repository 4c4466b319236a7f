import { findModelAddress, getModelAddress } from '../../domain/capabilities';
import { createSettingKey } from '../../domain/settingKeys';
import type { Message } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import type { LcProperty } from '../../mesh/tables/lighting';
import { createLightRequest } from '../live/stateRequests';
import type { DevicePlan } from '../planner/DevicePlan';
import { createLcPropertyKey, LC_MODE_KEY } from '../planner/lightControl';
import type { DeviceLink } from '../sync/settingKind';
import { writeLcProperty } from '../sync/writeLcProperty';

export type LcLevels = Partial<Record<LcProperty, number>>;

const SCENE_LEVEL_PROPERTIES: LcProperty[] = [
  'runLevel',
  'prolongLevel',
  'standbyLevel',
  'runLux',
  'prolongLux',
  'standbyLux',
];

interface LightOutput {
  level: number;
  cctK: number | null;
}

export interface LightState extends LightOutput {
  isAutomatic: boolean;
  /** Under automatic control, false is Standby. */
  isOn: boolean;
  /** The controller properties to hold; one that is left out is left alone. */
  lcLevels: LcLevels;
}

/** Makes `driveLight` send every part of the target state. */
export const UNKNOWN_LIGHT_STATE: LightState = {
  isAutomatic: false,
  isOn: false,
  level: 0,
  cctK: null,
  lcLevels: {},
};

export function isPlannedAutomatic(plan: DevicePlan): boolean {
  return plan.settings.get(LC_MODE_KEY) === true;
}

/** The planned values of the properties in which one scene differs from another. */
export function getPlannedLcLevels(plan: DevicePlan): LcLevels {
  const getValue = (property: LcProperty): number =>
    Number(plan.settings.get(createLcPropertyKey(property)) ?? 0);
  return Object.fromEntries(
    SCENE_LEVEL_PROPERTIES.filter((property) => getValue(property) > 0).map((each) => [
      each,
      getValue(each),
    ]),
  );
}

export function listLcLevels(lcLevels: LcLevels): [LcProperty, number][] {
  return Object.entries(lcLevels) as [LcProperty, number][];
}

export async function readLcLevels({ device, plan, request }: DeviceLink): Promise<LcLevels> {
  const lcLevels: LcLevels = {};
  for (const [property] of listLcLevels(getPlannedLcLevels(plan))) {
    const dst = getModelAddress(device, ModelId.lcServer);
    const reply = await request({ dst, opcode: 'LIGHT_LC_PROPERTY_GET', params: { property } });
    lcLevels[property] = reply.params.value;
  }
  return lcLevels;
}

export async function writeLcLevels(
  link: DeviceLink,
  current: LcLevels,
  target: LcLevels,
): Promise<void> {
  for (const [property, value] of listLcLevels(target)) {
    if (current[property] === value) continue;
    await writeLcProperty(link, { property, value });
  }
}

export async function readIsControllerOn({ device, request }: DeviceLink): Promise<boolean> {
  const dst = getModelAddress(device, ModelId.lcServer);
  const { params } = await request({ dst, opcode: 'LIGHT_LC_ON_OFF_GET', params: {} });
  return params.targetIsOn ?? params.isOn;
}

export async function readOutput({ device, request }: DeviceLink): Promise<LightOutput> {
  const lightRequest = createLightRequest(device);
  if (lightRequest === undefined) throw new Error(`Device ${device.id} has no light model`);
  return parseOutput(await request(lightRequest));
}

/** Leaves out `lcLevels`, which only a scene changes. */
export async function readLightState(link: DeviceLink): Promise<LightState> {
  const output = await readOutput(link);
  const isAutomatic = await readIsAutomatic(link);
  const standbyLevel = link.plan.settings.get(createLcPropertyKey('standbyLevel'));
  const mayBeStandby = isAutomatic && output.level > 0 && output.level <= Number(standbyLevel);
  const isOn = mayBeStandby ? await readIsControllerOn(link) : output.level > 0;
  return { ...output, isAutomatic, isOn, lcLevels: {} };
}

/**
 * Sends what differs between `current` and `target`, without a fade, and acknowledged. Returns the
 * colour temperature that the light then holds, which it may have clamped.
 */
export async function driveLight(
  link: DeviceLink,
  current: LightState,
  target: LightState,
): Promise<number | null> {
  await writeLcLevels(link, current.lcLevels, target.lcLevels);
  if (!target.isAutomatic) return (await setOutput(link, target)).cctK;

  const { device, request } = link;
  let { isAutomatic, cctK } = current;
  if (target.cctK !== null && target.cctK !== current.cctK) {
    const temperatureAddress = findBoundTemperatureAddress(link);
    if (temperatureAddress === undefined) {
      cctK = (await setOutput(link, target)).cctK;
      isAutomatic = false;
    } else {
      const params = { cctK: target.cctK, transitionMs: 0 };
      const opcode = 'LIGHT_CTL_TEMPERATURE_SET';
      const reply = await request({ dst: temperatureAddress, opcode, params });
      cctK = reply.params.targetCctK ?? reply.params.cctK;
    }
  }
  const dst = getModelAddress(device, ModelId.lcServer);
  if (!isAutomatic) {
    await request({ dst, opcode: 'LIGHT_LC_MODE_SET', params: { isEnabled: true } });
  }
  const params = { isOn: target.isOn, transitionMs: 0 };
  await request({ dst, opcode: 'LIGHT_LC_ON_OFF_SET', params });
  return cctK;
}

/** Ends automatic control. Returns the output that the light reports. */
export async function setOutput(
  { device, request }: DeviceLink,
  { level, cctK }: LightOutput,
): Promise<LightOutput> {
  const ctlAddress = findModelAddress(device, ModelId.ctlServer);
  const lightnessAddress = findModelAddress(device, ModelId.lightnessServer);
  if (ctlAddress !== undefined && cctK !== null) {
    const params = { level, cctK, transitionMs: 0 };
    return parseOutput(await request({ dst: ctlAddress, opcode: 'LIGHT_CTL_SET', params }));
  }
  if (lightnessAddress !== undefined) {
    const dst = lightnessAddress;
    const params = { level, transitionMs: 0 };
    return parseOutput(await request({ dst, opcode: 'LIGHT_LIGHTNESS_SET', params }));
  }
  const dst = getModelAddress(device, ModelId.onOffServer);
  const params = { isOn: level > 0, transitionMs: 0 };
  return parseOutput(await request({ dst, opcode: 'ON_OFF_SET', params }));
}

/** During a fade, the target values count. */
function parseOutput(
  status: Message<'LIGHT_CTL_STATUS' | 'LIGHT_LIGHTNESS_STATUS' | 'ON_OFF_STATUS'>,
): LightOutput {
  if (status.opcode === 'ON_OFF_STATUS') {
    return { level: (status.params.targetIsOn ?? status.params.isOn) ? 100 : 0, cctK: null };
  }
  const level = status.params.targetLevel ?? status.params.level;
  if (status.opcode === 'LIGHT_LIGHTNESS_STATUS') return { level, cctK: null };
  return { level, cctK: status.params.targetCctK ?? status.params.cctK };
}

export async function readIsAutomatic({ device, plan, request }: DeviceLink): Promise<boolean> {
  const dst = findModelAddress(device, ModelId.lcServer);
  if (dst === undefined || (device.isManaged && !isPlannedAutomatic(plan))) return false;
  return (await request({ dst, opcode: 'LIGHT_LC_MODE_GET', params: {} })).params.isEnabled;
}

/** Unlike the CTL Server, the CTL Temperature Server leaves automatic control on. */
function findBoundTemperatureAddress({ context, device }: DeviceLink): number | undefined {
  const address = findModelAddress(device, ModelId.ctlTemperatureServer);
  if (address === undefined) return undefined;
  const bindingKey = createSettingKey('binding', address, ModelId.ctlTemperatureServer);
  return context.statuses.get(device.id).confirmed[bindingKey] === true ? address : undefined;
}
