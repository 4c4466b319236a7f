import { findModelAddress, getModelAddress, hasModel } from '../../domain/devices/capabilities';
import type { LightOutput } from '../../domain/planning/sceneState';
import type { Device } from '../../domain/records/schemas';
import type { Message, RequestMessage } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import { assertSuccess, assertValue, type DeviceLink } from './deviceLink';

type OutputGet = RequestMessage<'LIGHT_CTL_GET' | 'LIGHT_LIGHTNESS_GET' | 'ON_OFF_GET'>;
type OutputSet = RequestMessage<'LIGHT_CTL_SET' | 'LIGHT_LIGHTNESS_SET' | 'ON_OFF_SET'>;

/** The CTL, Lightness and OnOff Servers of a light. Any Set but that of the temperature ends LC Mode. */
export const lightClient = {
  /** The richest Get that the light's models support. */
  createGet(light: Device): OutputGet {
    const ctlAddress = findModelAddress(light, ModelId.ctlServer);
    if (ctlAddress !== undefined) return { dst: ctlAddress, opcode: 'LIGHT_CTL_GET', params: {} };
    const dst = findModelAddress(light, ModelId.lightnessServer);
    if (dst !== undefined) return { dst, opcode: 'LIGHT_LIGHTNESS_GET', params: {} };
    return { dst: getModelAddress(light, ModelId.onOffServer), opcode: 'ON_OFF_GET', params: {} };
  },

  /** The Set that comes closest to `output` with the light's models. */
  createSet(light: Device, { level, cctK }: LightOutput, transitionMs: number): OutputSet {
    const dst = findModelAddress(light, ModelId.lightnessServer);
    if (dst === undefined) {
      return this.createOnOffSet(
        getModelAddress(light, ModelId.onOffServer),
        level > 0,
        transitionMs,
      );
    }
    const output = { level, cctK: hasModel(light, ModelId.ctlServer) ? cctK : null };
    return this.createLevelSet(dst, output, transitionMs);
  },

  createLevelSet(dst: number, { level, cctK }: LightOutput, transitionMs: number): OutputSet {
    return cctK === null
      ? { dst, opcode: 'LIGHT_LIGHTNESS_SET', params: { level, transitionMs } }
      : { dst, opcode: 'LIGHT_CTL_SET', params: { level, cctK, transitionMs } };
  },

  createOnOffSet(dst: number, isOn: boolean, transitionMs: number): OutputSet {
    return { dst, opcode: 'ON_OFF_SET', params: { isOn, transitionMs } };
  },

  /** During a fade, the target values count. */
  parseOutput(
    status: Message<'LIGHT_CTL_STATUS' | 'LIGHT_LIGHTNESS_STATUS' | 'ON_OFF_STATUS'>,
  ): LightOutput {
    if (status.opcode === 'ON_OFF_STATUS') {
      return { level: (status.params.targetIsOn ?? status.params.isOn) ? 100 : 0, cctK: null };
    }
    const level = status.params.targetLevel ?? status.params.level;
    if (status.opcode === 'LIGHT_LIGHTNESS_STATUS') return { level, cctK: null };
    return { level, cctK: status.params.targetCctK ?? status.params.cctK };
  },

  async getOutput({ device, request }: DeviceLink): Promise<LightOutput> {
    return this.parseOutput(await request(this.createGet(device)));
  },

  /** Without a fade. Like `setTemperature`, returns what the light reports, which it may have clamped. */
  async setOutput({ device, request }: DeviceLink, output: LightOutput): Promise<LightOutput> {
    return this.parseOutput(await request(this.createSet(device, output, 0)));
  },

  async setTemperature({ device, request }: DeviceLink, cctK: number): Promise<number> {
    const dst = getModelAddress(device, ModelId.ctlTemperatureServer);
    const params = { cctK, transitionMs: 0 };
    const reply = await request({ dst, opcode: 'LIGHT_CTL_TEMPERATURE_SET', params });
    return reply.params.targetCctK ?? reply.params.cctK;
  },

  async getMaxLevel({ device, request }: DeviceLink): Promise<number> {
    const dst = getModelAddress(device, ModelId.lightnessServer);
    return (await request({ dst, opcode: 'LIGHT_LIGHTNESS_RANGE_GET', params: {} })).params
      .maxLevel;
  },

  async setMaxLevel({ device, request }: DeviceLink, maxLevel: number): Promise<void> {
    const dst = getModelAddress(device, ModelId.lightnessSetupServer);
    const params = { minLevel: 0, maxLevel };
    const reply = await request({ dst, opcode: 'LIGHT_LIGHTNESS_RANGE_SET', params });
    assertSuccess(reply);
    assertValue('maxLevel', maxLevel, reply.params.maxLevel);
  },
};
