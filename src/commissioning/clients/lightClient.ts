import { findModelAddress, getModelAddress, hasModel } from '../../domain/devices/capabilities';
import { getFirmwareProfile } from '../../domain/devices/firmwareProfile';
import {
  convertFromMessageLevel,
  convertToMessageLevel,
  getMaxLightness,
} from '../../domain/devices/lightnessScale';
import type { LightFade, LightOutput } from '../../domain/planning/sceneState';
import type { Device } from '../../domain/records/schemas';
import { ignoreTimeout } from '../../mesh/errors';
import type { Message, RequestMessage } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import { bindModel } from './bindModel';
import type { DeviceLink } from './deviceLink';
import { loadFactoryRange } from './lightnessRange';
import { getCurrentDevice, recordObservation } from './observedProfile';

type OutputGet = RequestMessage<'LIGHT_CTL_GET' | 'LIGHT_LIGHTNESS_GET' | 'ON_OFF_GET'>;
type OutputSet = RequestMessage<'LIGHT_CTL_SET' | 'LIGHT_LIGHTNESS_SET' | 'ON_OFF_SET'>;
type TemperatureSet = RequestMessage<'LIGHT_CTL_TEMPERATURE_SET'>;
type OutputStatus = Message<'LIGHT_CTL_STATUS' | 'LIGHT_LIGHTNESS_STATUS' | 'ON_OFF_STATUS'>;

/** Firmware may round a colour temperature to its own steps. */
export const CCT_TOLERANCE_K = 20;
/** Short, since a user waits for the fallback, and that works in any light. */
const CTL_SET_TIMEOUT_MS = 3000;

/**
 * The CTL, Lightness and OnOff Servers of a light. Any Set but that of the temperature ends LC Mode.
 * Levels are percentages of the light's factory range, which the first request that needs it reads.
 */
export const lightClient = {
  /** The richest Get that the light's models support. */
  createGet(light: Device): OutputGet {
    const ctlAddress = findModelAddress(light, ModelId.ctlServer);
    if (ctlAddress !== undefined) return { dst: ctlAddress, opcode: 'LIGHT_CTL_GET', params: {} };
    const dst = findModelAddress(light, ModelId.lightnessServer);
    if (dst !== undefined) return { dst, opcode: 'LIGHT_LIGHTNESS_GET', params: {} };
    return { dst: getModelAddress(light, ModelId.onOffServer), opcode: 'ON_OFF_GET', params: {} };
  },

  /** The Sets that come closest to `output` with the light's models. */
  listSets(
    light: Device,
    { level, cctK }: LightOutput,
    transitionMs: number,
  ): [OutputSet, ...TemperatureSet[]] {
    const dst = findModelAddress(light, ModelId.lightnessServer);
    if (dst === undefined) {
      const onOffAddress = getModelAddress(light, ModelId.onOffServer);
      return [this.createOnOffSet(onOffAddress, level > 0, transitionMs)];
    }
    const createSet = (setCctK: number | null): OutputSet =>
      this.createLevelSet(dst, { level, cctK: setCctK }, transitionMs, getMaxLightness(light.node));
    if (cctK === null || !hasModel(light, ModelId.ctlServer)) return [createSet(null)];
    if (!this.needsTemperatureSet(light)) return [createSet(cctK)];
    const temperatureAddress = getModelAddress(light, ModelId.ctlTemperatureServer);
    return [createSet(null), this.createTemperatureSet(temperatureAddress, cctK, transitionMs)];
  },

  needsTemperatureSet(light: Device): boolean {
    return (
      getFirmwareProfile(light.node).ignoresCtlSet && hasModel(light, ModelId.ctlTemperatureServer)
    );
  },

  /** For lights that have their full output at `maxLightness`. */
  createLevelSet(
    dst: number,
    { level: outputLevel, cctK }: LightOutput,
    transitionMs: number,
    maxLightness: number,
  ): OutputSet {
    const level = convertToMessageLevel(outputLevel, maxLightness);
    return cctK === null
      ? { dst, opcode: 'LIGHT_LIGHTNESS_SET', params: { level, transitionMs } }
      : { dst, opcode: 'LIGHT_CTL_SET', params: { level, cctK, transitionMs } };
  },

  createTemperatureSet(dst: number, cctK: number, transitionMs: number): TemperatureSet {
    return { dst, opcode: 'LIGHT_CTL_TEMPERATURE_SET', params: { cctK, transitionMs } };
  },

  createOnOffSet(dst: number, isOn: boolean, transitionMs: number): OutputSet {
    return { dst, opcode: 'ON_OFF_SET', params: { isOn, transitionMs } };
  },

  /** During a fade, the target values count. */
  parseOutput(light: Device, status: OutputStatus): LightOutput {
    if (status.opcode === 'ON_OFF_STATUS') {
      return { level: (status.params.targetIsOn ?? status.params.isOn) ? 100 : 0, cctK: null };
    }
    const messageLevel = status.params.targetLevel ?? status.params.level;
    const level = convertFromMessageLevel(messageLevel, getMaxLightness(light.node));
    if (status.opcode === 'LIGHT_LIGHTNESS_STATUS') return { level, cctK: null };
    return { level, cctK: status.params.targetCctK ?? status.params.cctK };
  },

  /** Unlike `getOutput`, needs no range. */
  async isLit({ device, request }: DeviceLink): Promise<boolean> {
    return this.parseOutput(device, await request(this.createGet(device))).level > 0;
  },

  async getOutput(link: DeviceLink): Promise<LightOutput> {
    const light = await loadLight(link);
    return this.parseOutput(light, await link.request(this.createGet(light)));
  },

  /** Like `getOutput`, with the fade that leads to it. */
  async getOutputAndFade(link: DeviceLink): Promise<LightOutput & { fade?: LightFade }> {
    const light = await loadLight(link);
    const status = await link.request(this.createGet(light));
    const output = this.parseOutput(light, status);
    if (status.opcode === 'ON_OFF_STATUS' || !status.params.remainingMs) return output;
    const from = {
      level: convertFromMessageLevel(status.params.level, getMaxLightness(light.node)),
      cctK: status.opcode === 'LIGHT_CTL_STATUS' ? status.params.cctK : null,
    };
    const startMs = link.context.clock.getTimeMs();
    return { ...output, fade: { from, startMs, endMs: startMs + status.params.remainingMs } };
  },

  /** Like `setTemperature`, returns what the light reports, which it may have clamped. */
  async setOutput(link: DeviceLink, output: LightOutput, transitionMs = 0): Promise<LightOutput> {
    const light = await loadLight(link);
    const [set, temperatureSet] = this.listSets(light, output, transitionMs);
    if (set.opcode === 'LIGHT_CTL_SET' && hasModel(light, ModelId.ctlTemperatureServer))
      return (await tryCtlSet(link, set)) ?? this.setOutput(link, output, transitionMs);
    const reported = this.parseOutput(light, await link.request(set));
    if (temperatureSet === undefined) return reported;
    return { ...reported, cctK: await requestTemperature(link, temperatureSet) };
  },

  setTemperature(link: DeviceLink, cctK: number, transitionMs = 0): Promise<number> {
    const dst = getModelAddress(link.device, ModelId.ctlTemperatureServer);
    return requestTemperature(link, this.createTemperatureSet(dst, cctK, transitionMs));
  },
};

/** The device, with its factory range. */
async function loadLight(link: DeviceLink): Promise<Device> {
  await loadFactoryRange(link);
  return getCurrentDevice(link);
}

async function requestTemperature({ request }: DeviceLink, set: TemperatureSet): Promise<number> {
  const { params } = await request(set);
  return params.targetCctK ?? params.cctK;
}

/** Returns undefined after it has recorded that the light answers only CTL Temperature Set. */
async function tryCtlSet(
  link: DeviceLink,
  set: RequestMessage<'LIGHT_CTL_SET'>,
): Promise<LightOutput | undefined> {
  const light = getCurrentDevice(link);
  const status = await ignoreTimeout(link.request(set, { timeoutMs: CTL_SET_TIMEOUT_MS }));
  if (status) return lightClient.parseOutput(light, status);

  const output = await lightClient.getOutput(link);
  const expected = lightClient.parseOutput(light, { ...set, opcode: 'LIGHT_CTL_STATUS' });
  const cctErrorK = Math.abs((output.cctK ?? 0) - set.params.cctK);
  if (output.level === expected.level && cctErrorK <= CCT_TOLERANCE_K) return output;

  // The next plan has this binding too, but the fallback needs it at once.
  const modelId = ModelId.ctlTemperatureServer;
  if (light.node.isManaged) await bindModel(link, getModelAddress(light, modelId), modelId);
  await lightClient.setTemperature(link, set.params.cctK);
  recordObservation(link, { ignoresCtlSet: true });
  return undefined;
}
