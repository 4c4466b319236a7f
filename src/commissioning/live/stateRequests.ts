import { findModelAddress, hasTelinkController, isLight } from '../../domain/capabilities';
import type { Device } from '../../domain/schemas';
import type { RequestMessage } from '../../mesh/messages';
import { ModelId } from '../../mesh/models';
import { findLightAutomation, type ZoneIndex } from '../../domain/planning/zoneIndex';

/** The richest Get that the light's models support; undefined for a device without a light. */
export function createLightRequest(
  device: Device,
): RequestMessage<'LIGHT_CTL_GET' | 'LIGHT_LIGHTNESS_GET' | 'ON_OFF_GET'> | undefined {
  const ctlAddress = findModelAddress(device, ModelId.ctlServer);
  if (ctlAddress !== undefined) return { dst: ctlAddress, opcode: 'LIGHT_CTL_GET', params: {} };
  const lightnessAddress = findModelAddress(device, ModelId.lightnessServer);
  if (lightnessAddress !== undefined) {
    return { dst: lightnessAddress, opcode: 'LIGHT_LIGHTNESS_GET', params: {} };
  }
  const onOffAddress = findModelAddress(device, ModelId.onOffServer);
  if (onOffAddress === undefined || !isLight(device)) return undefined;
  return { dst: onOffAddress, opcode: 'ON_OFF_GET', params: {} };
}

/** A request that every node answers, whatever its bindings. */
export function createPingRequest(device: Device): RequestMessage {
  return { dst: device.node.unicastAddress, opcode: 'CONFIG_DEFAULT_TTL_GET', params: {} };
}

export function listSensorRequests(device: Device): RequestMessage[] {
  const elementIndexes = new Set(device.sensors.map((sensor) => sensor.elementIndex));
  return [...elementIndexes].map((elementIndex) => ({
    dst: device.node.unicastAddress + elementIndex,
    opcode: 'SENSOR_GET',
    params: {},
  }));
}

/** The requests whose replies give what the device's row and its group's tile show. */
export function listStateRequests(index: ZoneIndex, device: Device): RequestMessage[] {
  const lightRequest = createLightRequest(device);
  if (lightRequest === undefined) {
    return device.sensors.length > 0 ? listSensorRequests(device) : [createPingRequest(device)];
  }
  const lcAddress = findLightAutomation(index, device)?.lcAddress;
  if (lcAddress === undefined) return [lightRequest];
  const modeRequest = { dst: lcAddress, opcode: 'LIGHT_LC_MODE_GET', params: {} } as const;
  if (!hasTelinkController(device)) return [lightRequest, modeRequest];
  return [lightRequest, { dst: lcAddress, opcode: 'LIGHT_LC_ON_OFF_GET', params: {} }, modeRequest];
}
