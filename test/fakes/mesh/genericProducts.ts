// Typical devices of no particular maker.
import { ModelId, VENDOR_MODEL_ID } from '../../../src/mesh/models';
import { createSceneButton, NORDIC_DIMMER, NORDIC_SELECTOR, SILABS_DIMMER } from './buttonFirmware';
import { ENOCEAN_PROXY_MODEL_ID } from '../../../src/mesh/tables/enOcean';
import type { Product, ProductElement } from './product';

export type GenericKind = keyof typeof IDENTITIES;

export interface GenericOptions {
  buttonCount?: number;
  hasVendorModel?: boolean;
  isBatteryPowered?: boolean;
  /** Adds an EnOcean proxy model, with an element for each rocker. */
  proxyRockerCount?: 1 | 2;
}

const IDENTITIES = {
  fixture: { productId: 1, name: 'Panel Light' },
  fixtureWithoutSensor: { productId: 2, name: 'Linear Light' },
  oneElementFixture: { productId: 3, name: 'Downlight' },
  twoElementFixture: { productId: 4, name: 'Troffer Light' },
  dimmableFixture: { productId: 5, name: 'High Bay Light' },
  fixtureWithoutScheduler: { productId: 6, name: 'Pendant Light' },
  onOffFixture: { productId: 7, name: 'Utility Light' },
  ceilingSensor: { productId: 8, name: 'Ceiling Sensor' },
  batteryCeilingSensor: { productId: 9, name: 'Battery Sensor' },
  wallSwitch: { productId: 10, name: 'Wall Switch' },
  pirWallSwitch: { productId: 11, name: 'PIR Switch' },
  nlcDimmerWithSelector: { productId: 20, name: 'Dimmer Switch' },
  nlcDimmer: { productId: 21, name: 'Dimmer Switch' },
  nlcSceneSelector: { productId: 22, name: 'Scene Switch' },
  sceneKeypad: { productId: 23, name: 'Keypad Switch' },
  bridge: { productId: 12, name: 'Bridge' },
  twoOutputActuator: { productId: 13, name: 'Light Actuator' },
};

const FOUNDATION = [ModelId.configurationServer, ModelId.healthServer];
const LIGHTNESS = [
  ModelId.onOffServer,
  ModelId.levelServer,
  ModelId.defaultTransitionTimeServer,
  ModelId.powerOnOffServer,
  ModelId.powerOnOffSetupServer,
  ModelId.sceneServer,
  ModelId.sceneSetupServer,
  ModelId.lightnessServer,
  ModelId.lightnessSetupServer,
];
const SCHEDULING = [
  ModelId.timeServer,
  ModelId.timeSetupServer,
  ModelId.schedulerServer,
  ModelId.schedulerSetupServer,
];
const RELAY = [ModelId.onOffServer, ModelId.powerOnOffServer];
const DIMMER = [ModelId.onOffClient, ModelId.levelClient];
const CTL = [ModelId.ctlServer, ModelId.ctlSetupServer];
const TEMPERATURE = [ModelId.levelServer, ModelId.ctlTemperatureServer];
const SENSOR = [ModelId.sensorServer, ModelId.sensorSetupServer];
const LC = [ModelId.lcServer, ModelId.lcSetupServer];
const CONTROLLER = [ModelId.onOffServer, ...LC];

const BRIDGE_INFO = {
  ip: '192.168.1.42',
  mask: '255.255.255.0',
  gateway: '192.168.1.1',
  dns: '192.168.1.2',
  mac: '02:4C:9A:3E:71:B5',
};

export function createGenericProduct(kind: GenericKind, options: GenericOptions): Product {
  const {
    buttonCount = kind === 'pirWallSwitch' ? 2 : 4,
    hasVendorModel = true,
    isBatteryPowered = kind === 'batteryCeilingSensor',
  } = options;
  const [primary, ...others] = listElements(kind, buttonCount, hasVendorModel);
  const hasVendorState = kind === 'bridge' || kind === 'wallSwitch' || kind === 'pirWallSwitch';
  const battery = isBatteryPowered ? [ModelId.batteryServer] : [];
  return {
    ...IDENTITIES[kind],
    isBatteryPowered,
    bridgeInfo: kind === 'bridge' ? BRIDGE_INFO : null,
    elements: [
      {
        ...primary,
        sigModelIds: [...FOUNDATION, ...primary.sigModelIds, ...battery],
        vendorModelIds: hasVendorState && hasVendorModel ? [VENDOR_MODEL_ID] : [],
      },
      ...others,
      ...createProxyElements(options.proxyRockerCount ?? 0),
    ],
  };
}

/** Rocker B, and then rocker A. */
function createProxyElements(rockerCount: number): ProductElement[] {
  const clients = [ModelId.onOffClient, ModelId.levelClient, ModelId.defaultTransitionTimeServer];
  return [
    createElement(clients, { vendorModelIds: [ENOCEAN_PROXY_MODEL_ID] }),
    createElement(clients),
  ].slice(0, rockerCount);
}

function createElement(sigModelIds: number[], hardware?: Partial<ProductElement>): ProductElement {
  return { sigModelIds, vendorModelIds: [], ...hardware };
}

function createSceneKey(sceneNumber: number): ProductElement {
  return createElement([ModelId.sceneClient], { buttons: [createSceneButton(sceneNumber)] });
}

function listElements(
  kind: GenericKind,
  buttonCount: number,
  hasVendorModel: boolean,
): [ProductElement, ...ProductElement[]] {
  const clients = [...DIMMER, ...(hasVendorModel ? [ModelId.sceneClient] : [])];
  const button = createElement(clients, { hasButton: true });
  const furtherButtons = Array.from({ length: buttonCount - 1 }, () => button);
  const temperature = createElement(TEMPERATURE);
  const controller = createElement(CONTROLLER);
  const withSensors = (modelIds: number[]): ProductElement =>
    createElement([...modelIds, ...SENSOR], { sensorProperties: ['motionPct', 'lux'] });
  const motionSensor = createElement(SENSOR, { sensorProperties: ['motionPct'] });
  switch (kind) {
    case 'fixture':
      return [withSensors([...LIGHTNESS, ...SCHEDULING, ...CTL]), temperature, controller];
    case 'fixtureWithoutSensor':
      return [createElement([...LIGHTNESS, ...SCHEDULING, ...CTL]), temperature, controller];
    case 'oneElementFixture':
      return [createElement([...LIGHTNESS, ...SCHEDULING, ...CTL])];
    case 'twoElementFixture': {
      const telinkModels = [...LC, ModelId.sensorClient, ModelId.batteryServer];
      return [withSensors([...LIGHTNESS, ...SCHEDULING, ...CTL, ...telinkModels]), temperature];
    }
    case 'dimmableFixture':
      return [withSensors([...LIGHTNESS, ...SCHEDULING]), controller];
    case 'fixtureWithoutScheduler':
      return [withSensors([...LIGHTNESS, ...CTL]), temperature, controller];
    case 'onOffFixture':
      return [createElement([ModelId.onOffServer])];
    case 'twoOutputActuator':
      return [createElement(RELAY), createElement(RELAY), button];
    case 'ceilingSensor':
      return [motionSensor, createElement(SENSOR, { sensorProperties: ['lux'] })];
    case 'batteryCeilingSensor':
      return [{ ...motionSensor, sigModelIds: [...SENSOR, ModelId.onOffClient] }];
    case 'wallSwitch':
      return [button, ...furtherButtons];
    case 'pirWallSwitch':
      return [
        { ...motionSensor, hasButton: true, sigModelIds: [...SENSOR, ...clients] },
        ...furtherButtons,
      ];
    case 'nlcDimmerWithSelector':
      return [
        createElement([...DIMMER, ModelId.sceneClient], {
          buttons: [NORDIC_DIMMER, NORDIC_SELECTOR],
        }),
      ];
    case 'nlcDimmer':
      return [createElement(DIMMER, { buttons: SILABS_DIMMER })];
    case 'nlcSceneSelector':
      return [
        createElement([ModelId.sceneClient], {
          buttons: [createSceneButton(1), createSceneButton(2)],
        }),
      ];
    case 'sceneKeypad':
      return [createSceneKey(1), ...furtherButtons.map((_, index) => createSceneKey(index + 2))];
    case 'bridge':
      return [createElement([])];
  }
}
