import { type Composition, ModelId, VENDOR_MODEL_ID } from '../mesh/models';
import { type Device, type DeviceType, MAX_BUTTON_COUNT } from './schemas';

/** One button of a switch: an element that has at least one client model. */
export interface Button {
  /** 1 to 8, in element order. */
  number: number;
  elementAddress: number;
  canSwitch: boolean;
  canDim: boolean;
  canRecall: boolean;
}

/** Returns the address of the first element that has the SIG model, or undefined. */
export function findModelAddress(device: Device, modelId: number): number | undefined {
  const index = device.composition?.elements.findIndex((element) =>
    element.sigModelIds.includes(modelId),
  );
  return index === undefined || index < 0 ? undefined : device.unicastAddress + index;
}

/** For a model that the device is known to have, such as that of a planned setting. */
export function getModelAddress(device: Device, modelId: number): number {
  const address = findModelAddress(device, modelId);
  if (address === undefined) throw new Error(`Device ${device.id} lacks model ${modelId}`);
  return address;
}

export function hasModel(device: Device, modelId: number): boolean {
  return findModelAddress(device, modelId) !== undefined;
}

/** Returns the address of the element that has the project's vendor model, or undefined. */
export function findVendorModelAddress(device: Device): number | undefined {
  const index = device.composition?.elements.findIndex((element) =>
    element.vendorModelIds.includes(VENDOR_MODEL_ID),
  );
  return index === undefined || index < 0 ? undefined : device.unicastAddress + index;
}

export function isLight(device: Device): boolean {
  return device.type === 'fixture';
}

export function isSwitch(device: Device): boolean {
  return device.type === 'wallSwitch' || device.type === 'pirWallSwitch';
}

export function isBatteryPowered(device: Device): boolean {
  if (device.composition === null) return false;
  return (
    device.composition.features.lowPower ||
    (!isLight(device) && hasModel(device, ModelId.batteryServer))
  );
}

/**
 * Telink's controller ignores Occupancy Mode 0, and any direct command stops its timeout while LC
 * Mode stays 1. Products on that SDK have their own company IDs, so the models' layout identifies it.
 */
export function hasTelinkController(light: Device): boolean {
  const lcAddress = findModelAddress(light, ModelId.lcServer);
  return (
    lcAddress !== undefined &&
    lcAddress === findModelAddress(light, ModelId.lightnessServer) &&
    hasModel(light, ModelId.sensorClient)
  );
}

export function hasSensor(device: Device, kind: 'motion' | 'lux'): boolean {
  return device.sensors.some((sensor) => sensor.kind === kind);
}

export function listButtons(device: Device): Button[] {
  const elements = device.composition?.elements ?? [];
  return elements
    .map(({ sigModelIds }, index) => ({
      elementAddress: device.unicastAddress + index,
      canSwitch: sigModelIds.includes(ModelId.onOffClient),
      canDim: sigModelIds.includes(ModelId.levelClient),
      canRecall: sigModelIds.includes(ModelId.sceneClient),
    }))
    .filter((button) => button.canSwitch || button.canDim || button.canRecall)
    .slice(0, MAX_BUTTON_COUNT)
    .map((button, index) => ({ ...button, number: index + 1 }));
}

/** A node that is neither a light, a sensor nor a switch counts as a bridge. */
export function detectDeviceType(composition: Composition): DeviceType {
  const modelIds = new Set(composition.elements.flatMap((element) => element.sigModelIds));
  // A Power OnOff Server marks a switched load, even on a node that also has buttons or a meter.
  if (modelIds.has(ModelId.lightnessServer) || modelIds.has(ModelId.powerOnOffServer))
    return 'fixture';

  const hasWallButtons = modelIds.has(ModelId.levelClient) || modelIds.has(ModelId.sceneClient);
  if (modelIds.has(ModelId.sensorServer)) {
    if (hasWallButtons) return 'pirWallSwitch';
    return modelIds.has(ModelId.batteryServer) ? 'batteryCeilingSensor' : 'ceilingSensor';
  }
  if (hasWallButtons || modelIds.has(ModelId.onOffClient)) return 'wallSwitch';
  return modelIds.has(ModelId.onOffServer) ? 'fixture' : 'bridge';
}
