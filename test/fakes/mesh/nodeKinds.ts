import type { ParamsOf } from '../../../src/mesh/messages';
import {
  type Composition,
  type CompositionElement,
  ModelId,
  VENDOR_MODEL_ID,
} from '../../../src/mesh/models';

export type NodeKind =
  | 'fixture'
  | 'fixtureWithoutSensor'
  | 'oneElementFixture'
  | 'twoElementFixture'
  | 'dimmableFixture'
  | 'fixtureWithoutScheduler'
  | 'onOffFixture'
  | 'twoOutputActuator'
  | 'ceilingSensor'
  | 'batteryCeilingSensor'
  | 'wallSwitch'
  | 'pirWallSwitch'
  | 'bridge';

/** What a node is built with. It never changes. */
export interface NodeSpecification {
  kind: NodeKind;
  uuid: string;
  /** The advertised name. */
  name: string;
  room: string;
  /** Whose behaviour applies where Nordic's and Telink's model servers differ. */
  firmware: 'nordic' | 'telink';
  replayListSize: number;
  subscriptionCapacity: number;
  sceneCapacity: number;
  buttonCount: number;
  hasVendorModel: boolean;
  isBatteryPowered: boolean;
  requiresOob: boolean;
  bridgeInfo: ParamsOf<'BRIDGE_INFO_STATUS'>;
}

export interface NodeOptions extends Partial<Omit<NodeSpecification, 'kind'>> {
  rssi?: number;
  hopCount?: number;
  batteryPct?: number;
}

export type SensorKind = 'motion' | 'lux';

const TEST_COMPANY_ID = 0xffff;

const PRODUCTS: Record<NodeKind, { productId: number; name: string }> = {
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
const CTL = [ModelId.ctlServer, ModelId.ctlSetupServer];
const TEMPERATURE = [ModelId.levelServer, ModelId.ctlTemperatureServer];
const SENSOR = [ModelId.sensorServer, ModelId.sensorSetupServer];
const LC = [ModelId.lcServer, ModelId.lcSetupServer];
const CONTROLLER = [ModelId.onOffServer, ...LC];

export function createSpecification(
  kind: NodeKind,
  uuid: string,
  options: NodeOptions,
): NodeSpecification {
  const isTelink = options.firmware === 'telink';
  return {
    kind,
    uuid,
    name: options.name ?? PRODUCTS[kind].name,
    room: options.room ?? 'Room',
    firmware: options.firmware ?? 'nordic',
    replayListSize: options.replayListSize ?? (isTelink ? 105 : 255),
    subscriptionCapacity: options.subscriptionCapacity ?? (isTelink ? 8 : 32),
    sceneCapacity: options.sceneCapacity ?? 16,
    buttonCount: options.buttonCount ?? (kind === 'pirWallSwitch' ? 2 : 4),
    hasVendorModel: options.hasVendorModel ?? true,
    isBatteryPowered: options.isBatteryPowered ?? kind === 'batteryCeilingSensor',
    requiresOob: options.requiresOob ?? false,
    bridgeInfo: options.bridgeInfo ?? {
      ip: '192.168.1.42',
      mask: '255.255.255.0',
      gateway: '192.168.1.1',
      dns: '192.168.1.2',
      mac: '02:4C:9A:3E:71:B5',
    },
  };
}

export function createComposition(specification: NodeSpecification): Composition {
  const { kind, isBatteryPowered, hasVendorModel } = specification;
  const [primary = [], ...others] = listElementModels(specification);
  const hasVendorState = kind === 'bridge' || kind === 'wallSwitch' || kind === 'pirWallSwitch';
  const elements: CompositionElement[] = [
    {
      sigModelIds: [
        ...FOUNDATION,
        ...primary,
        ...(isBatteryPowered ? [ModelId.batteryServer] : []),
      ],
      vendorModelIds: hasVendorState && hasVendorModel ? [VENDOR_MODEL_ID] : [],
    },
    ...others.map((sigModelIds) => ({ sigModelIds, vendorModelIds: [] })),
  ];
  return {
    companyId: TEST_COMPANY_ID,
    productId: PRODUCTS[kind].productId,
    versionId: 0x0104,
    replayListSize: specification.replayListSize,
    features: {
      relay: !isBatteryPowered,
      proxy: true,
      friend: !isBatteryPowered,
      lowPower: isBatteryPowered,
    },
    elements,
  };
}

/** What the Sensor Server on the element measures. */
export function listSensorKinds(kind: NodeKind, elementIndex: number): SensorKind[] {
  if (kind === 'ceilingSensor') return elementIndex === 0 ? ['motion'] : ['lux'];
  if (kind === 'batteryCeilingSensor' || kind === 'pirWallSwitch') return ['motion'];
  return ['motion', 'lux'];
}

function listElementModels({ kind, buttonCount, hasVendorModel }: NodeSpecification): number[][] {
  // Only the vendor model can tell a button which scene to recall.
  const button = [
    ModelId.onOffClient,
    ModelId.levelClient,
    ...(hasVendorModel ? [ModelId.sceneClient] : []),
  ];
  const furtherButtons = Array.from({ length: buttonCount - 1 }, () => button);
  switch (kind) {
    case 'fixture':
      return [[...LIGHTNESS, ...SCHEDULING, ...CTL, ...SENSOR], TEMPERATURE, CONTROLLER];
    case 'fixtureWithoutSensor':
      return [[...LIGHTNESS, ...SCHEDULING, ...CTL], TEMPERATURE, CONTROLLER];
    case 'oneElementFixture':
      return [[...LIGHTNESS, ...SCHEDULING, ...CTL]];
    case 'twoElementFixture':
      return [
        [
          ...LIGHTNESS,
          ...SCHEDULING,
          ...CTL,
          ...SENSOR,
          ...LC,
          ModelId.sensorClient,
          ModelId.batteryServer,
        ],
        TEMPERATURE,
      ];
    case 'dimmableFixture':
      return [[...LIGHTNESS, ...SCHEDULING, ...SENSOR], CONTROLLER];
    case 'fixtureWithoutScheduler':
      return [[...LIGHTNESS, ...CTL, ...SENSOR], TEMPERATURE, CONTROLLER];
    case 'onOffFixture':
      return [[ModelId.onOffServer]];
    case 'twoOutputActuator':
      return [RELAY, RELAY, button];
    case 'ceilingSensor':
      return [SENSOR, SENSOR];
    case 'batteryCeilingSensor':
      return [[...SENSOR, ModelId.onOffClient]];
    case 'wallSwitch':
      return [button, ...furtherButtons];
    case 'pirWallSwitch':
      return [[...SENSOR, ...button], ...furtherButtons];
    case 'bridge':
      return [[]];
  }
}
