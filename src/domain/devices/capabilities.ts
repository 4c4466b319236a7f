import { type Composition, isVendorModelId, ModelId, VENDOR_MODEL_ID } from '../../mesh/models';
import { type Device, MAX_BUTTON_COUNT } from '../records/schemas';
import { hasOutput, listButtonElements } from './deviceType';
import { listRockerElements } from './rockerElements';

/** One button of a switch: an element whose client models a person operates. */
export interface Button {
  /** 1 to 8, in element order. */
  number: number;
  elementAddress: number;
  canSwitch: boolean;
  canDim: boolean;
  canRecall: boolean;
}

/** Returns the address of the first of the device's elements that has the model, or undefined. */
export function findModelAddress(device: Device, modelId: number): number | undefined {
  const { composition, unicastAddress } = device.node;
  const list = isVendorModelId(modelId) ? 'vendorModelIds' : 'sigModelIds';
  for (const index of device.elementIndexes) {
    if (composition?.elements[index]?.[list].includes(modelId)) return unicastAddress + index;
  }
  return undefined;
}

/** The addresses of all of the device's elements that have the SIG model. */
export function listModelAddresses({ node, elementIndexes }: Device, modelId: number): number[] {
  return elementIndexes
    .filter((index) => node.composition?.elements[index]?.sigModelIds.includes(modelId))
    .map((index) => node.unicastAddress + index);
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

export function isLight(device: Device): boolean {
  return device.type === 'fixture';
}

/** False for a device that a group would not affect. */
export function isGroupable(device: Device): boolean {
  return device.type !== 'bridge' && device.type !== 'unsupported';
}

/** The user's word for the device. `listButtons` says whether a device has buttons. */
export function isSwitch(device: Device): boolean {
  return ['wallSwitch', 'pirWallSwitch', 'kineticSwitch'].includes(device.type);
}

/** Whether the app chooses what a button sends. Otherwise the switch's firmware does. */
export function isProgrammable(device: Device): boolean {
  return hasModel(device, VENDOR_MODEL_ID);
}

/** A light or a relay node has mains power, even if it lists Low Power or has a backup battery. */
export function isBatteryPowered(device: Device): boolean {
  const features = device.node.composition?.features;
  if (isLight(device) || (device.type === 'bridge' && features?.relay)) return false;
  const isLowPowerNode = features?.lowPower === true && !device.node.isLowPowerDisabled;
  return isLowPowerNode || hasModel(device, ModelId.batteryServer);
}

export function hasSensor(device: Device, kind: 'motion' | 'lux'): boolean {
  return device.sensors.some((sensor) => sensor.kind === kind);
}

/**
 * True for a node that format 2 stored as a switch only because of its EnOcean proxy's clients. They
 * stay its buttons, and it receives no kinetic switch, until it is added again.
 */
export function hasRockersAsButtons(device: Device): boolean {
  const { composition } = device.node;
  return isSwitch(device) && composition !== null && listButtonElements(composition).length === 0;
}

function listButtonIndexes(device: Device, composition: Composition): number[] {
  if (device.kinetic) return listRockerElements(composition)[device.kinetic.proxyIndex] ?? [];
  if (hasRockersAsButtons(device)) return listRockerElements(composition).flat();
  return listButtonElements(composition).filter((index) => device.elementIndexes.includes(index));
}

export function listButtons(device: Device): Button[] {
  const { composition, unicastAddress } = device.node;
  if (composition === null) return [];
  return listButtonIndexes(device, composition)
    .map((index) => {
      const modelIds = composition.elements[index]?.sigModelIds ?? [];
      return {
        elementAddress: unicastAddress + index,
        canSwitch: modelIds.includes(ModelId.onOffClient),
        canDim: modelIds.includes(ModelId.levelClient),
        canRecall: !device.kinetic && modelIds.includes(ModelId.sceneClient),
      };
    })
    .slice(0, MAX_BUTTON_COUNT)
    .map((button, index) => ({ ...button, number: index + 1 }));
}

/**
 * The element indexes of each of a node's devices. An output starts at an element with a Lightness or
 * OnOff Server, and takes the elements that extend it. All others go with the first output.
 */
export function listOutputElements(composition: Composition): number[][] {
  const isFixture = hasOutput(composition);
  const primary: number[] = [];
  const outputs: number[][] = [];
  composition.elements.forEach(({ sigModelIds }, index) => {
    const has = (modelId: number): boolean => isFixture && sigModelIds.includes(modelId);
    const isOutput =
      has(ModelId.lightnessServer) || (has(ModelId.onOffServer) && !has(ModelId.lcServer));
    if (isOutput) outputs.push(outputs.length === 0 ? primary : []);
    const belongsToOutput = isOutput || has(ModelId.levelServer) || has(ModelId.lcServer);
    const owner = belongsToOutput ? (outputs.at(-1) ?? primary) : primary;
    owner.push(index);
  });
  return [primary, ...outputs.slice(1)];
}
