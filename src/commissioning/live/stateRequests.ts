import { isLight } from '../../domain/devices/capabilities';
import { findLightAddress } from '../../domain/planning/lightInputs';
import { findTurnOnProperty } from '../../domain/planning/turnOnLevel';
import type { ZoneIndex } from '../../domain/planning/zoneIndex';
import type { Device } from '../../domain/records/schemas';
import type { RequestMessage } from '../../mesh/messages';
import { lcClient } from '../clients/lcClient';
import { lightClient } from '../clients/lightClient';
import { findControllerAddress } from './unmanagedLights';

/** A request that every node answers, whatever its bindings. */
export function createPingRequest(device: Device): RequestMessage {
  return { dst: device.node.unicastAddress, opcode: 'CONFIG_DEFAULT_TTL_GET', params: {} };
}

export function listSensorRequests(device: Device, kind?: 'motion'): RequestMessage[] {
  const sensors = device.sensors.filter((sensor) => kind === undefined || sensor.kind === kind);
  const elementIndexes = new Set(sensors.map((sensor) => sensor.elementIndex));
  return [...elementIndexes].map((elementIndex) => ({
    dst: device.node.unicastAddress + elementIndex,
    opcode: 'SENSOR_GET',
    params: {},
  }));
}

/** The requests whose replies give what the device's row and its group's tile show. */
export function listStateRequests(index: ZoneIndex, device: Device): RequestMessage[] {
  if (findLightAddress(device) === undefined || !isLight(device)) {
    return device.sensors.length > 0 ? listSensorRequests(device) : [createPingRequest(device)];
  }
  const outputGet = lightClient.createGet(device);
  const lcAddress = findControllerAddress(index, device);
  if (lcAddress === undefined) return [outputGet];
  return [outputGet, lcClient.createModeGet(lcAddress)];
}

/** Empty for a device whose turn-on level no scene can change. */
export function listTurnOnLevelRequests(index: ZoneIndex, device: Device): RequestMessage[] {
  const property = findTurnOnProperty(index, device);
  const lcAddress = findControllerAddress(index, device);
  if (property === undefined || lcAddress === undefined) return [];
  return [lcClient.createPropertyGet(lcAddress, property)];
}
