import { getModelAddress } from '../../domain/devices/capabilities';
import {
  convertFromMessageLevel,
  convertToMessageLevel,
  getMaxLightness,
} from '../../domain/devices/lightnessScale';
import { type LcProperties, listLcProperties } from '../../domain/settings/setting';
import type { RequestMessage } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import type { LcProperty } from '../../mesh/tables/lighting';
import type { RequestOptions } from '../../mesh/transport';
import { assertValue, type DeviceLink } from './deviceLink';
import { getCurrentDevice } from './observedProfile';

function getAddress({ device }: DeviceLink): number {
  return getModelAddress(device, ModelId.lcServer);
}

function encodeProperty(link: DeviceLink, property: LcProperty, value: number): number {
  if (!property.endsWith('Level')) return value;
  return convertToMessageLevel(value, getMaxLightness(getCurrentDevice(link).node));
}

function decodeProperty(link: DeviceLink, property: LcProperty, value: number): number {
  if (!property.endsWith('Level')) return value;
  return convertFromMessageLevel(value, getMaxLightness(getCurrentDevice(link).node));
}

/** The Light LC Server. `setMode` and `setOccupancyMode` return the value that it then reports. */
export const lcClient = {
  createModeGet(dst: number): RequestMessage<'LIGHT_LC_MODE_GET'> {
    return { dst, opcode: 'LIGHT_LC_MODE_GET', params: {} };
  },

  /** Enabling enters Standby at once. */
  createModeSet(dst: number, isEnabled: boolean): RequestMessage<'LIGHT_LC_MODE_SET'> {
    return { dst, opcode: 'LIGHT_LC_MODE_SET', params: { isEnabled } };
  },

  createOnOffGet(dst: number): RequestMessage<'LIGHT_LC_ON_OFF_GET'> {
    return { dst, opcode: 'LIGHT_LC_ON_OFF_GET', params: {} };
  },

  createOnOffSet(
    dst: number,
    isOn: boolean,
    transitionMs?: number,
  ): RequestMessage<'LIGHT_LC_ON_OFF_SET'> {
    return { dst, opcode: 'LIGHT_LC_ON_OFF_SET', params: { isOn, transitionMs } };
  },

  createPropertyGet(dst: number, property: LcProperty): RequestMessage<'LIGHT_LC_PROPERTY_GET'> {
    return { dst, opcode: 'LIGHT_LC_PROPERTY_GET', params: { property } };
  },

  async getMode(link: DeviceLink): Promise<boolean> {
    return (await link.request(this.createModeGet(getAddress(link)))).params.isEnabled;
  },

  async setMode(link: DeviceLink, isEnabled: boolean): Promise<boolean> {
    return (await link.request(this.createModeSet(getAddress(link), isEnabled))).params.isEnabled;
  },

  async getOnOff(link: DeviceLink): Promise<boolean> {
    const { params } = await link.request(this.createOnOffGet(getAddress(link)));
    return params.targetIsOn ?? params.isOn;
  },

  async setOnOff(
    link: DeviceLink,
    isOn: boolean,
    { transitionMs, ...options }: RequestOptions & { transitionMs?: number },
  ): Promise<void> {
    await link.request(this.createOnOffSet(getAddress(link), isOn, transitionMs), options);
  },

  async getOccupancyMode(link: DeviceLink): Promise<boolean> {
    const opcode = 'LIGHT_LC_OCCUPANCY_MODE_GET';
    return (await link.request({ dst: getAddress(link), opcode, params: {} })).params.isEnabled;
  },

  async setOccupancyMode(link: DeviceLink, isEnabled: boolean): Promise<boolean> {
    const opcode = 'LIGHT_LC_OCCUPANCY_MODE_SET';
    return (await link.request({ dst: getAddress(link), opcode, params: { isEnabled } })).params
      .isEnabled;
  },

  /** Returns `expected` if the light holds what that value gives in its Lightness Range. */
  async getProperty(link: DeviceLink, property: LcProperty, expected?: number): Promise<number> {
    const reply = await link.request(this.createPropertyGet(getAddress(link), property));
    const value = decodeProperty(link, property, reply.params.value);
    const isExpected =
      expected !== undefined &&
      value === decodeProperty(link, property, encodeProperty(link, property, expected));
    return isExpected ? expected : value;
  },

  /** Reads the properties that `template` has. */
  async getProperties(link: DeviceLink, template: LcProperties): Promise<LcProperties> {
    const properties: LcProperties = {};
    for (const [name, expected] of listLcProperties(template))
      properties[name] = await this.getProperty(link, name, expected);
    return properties;
  },

  /** Sends those of `target` that differ from `current`. */
  async setProperties(
    link: DeviceLink,
    target: LcProperties,
    current: LcProperties = {},
  ): Promise<void> {
    for (const [property, value] of listLcProperties(target)) {
      if (current[property] === value) continue;
      const params = { property, value: encodeProperty(link, property, value) };
      const message = { dst: getAddress(link), opcode: 'LIGHT_LC_PROPERTY_SET', params } as const;
      const reply = await link.request(message);
      const decode = (each: number): number => decodeProperty(link, property, each);
      assertValue(property, decode(params.value), decode(reply.params.value));
    }
  },
};
