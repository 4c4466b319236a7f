import type { Opcode, ParamsOf } from '../../../src/mesh/messages';
import type { Composition, CompositionElement } from '../../../src/mesh/models';
import type { SensorProperty } from '../../../src/mesh/tables/sensor';
import type { OobSpecification } from './SimulatedOob';
import type { ButtonFirmware } from './buttonFirmware';

/** An element's models, and the hardware behind them, which composition data does not show. */
export interface ProductElement extends CompositionElement {
  sensorProperties?: SensorProperty[];
  hasButton?: boolean;
  /** In place of `hasButton`: the buttons that share the element's client models. */
  buttons?: ButtonFirmware[];
}

/** What a node is built with. It never changes. */
export interface NodeSpecification extends Omit<Composition, 'elements'> {
  uuid: string;
  /** The advertised name. */
  name: string;
  room: string;
  /** Daylight falls off with it, and so does the light of fixtures at another distance. */
  windowDistanceM?: number;
  elements: ProductElement[];
  /** Whose behaviour applies where Nordic's and Telink's model servers differ. */
  firmware: 'nordic' | 'telink';
  subscriptionCapacity: number;
  /** False gives every model a subscription list of its own, as in Zephyr's lighting sample. */
  sharesSubscriptions: boolean;
  sceneCapacity: number;
  /** The factory Lightness Range starts at 1 and ends here, where the lamp has its full output. */
  maxLightness: number;
  /** The light clamps a colour temperature to it. Absent for the app's whole range. */
  cctRange?: { minK: number; maxK: number };
  /** False for a standard controller that stores the regulator's properties, but ignores lux. */
  hasRegulator: boolean;
  /** Nordic's scheduler, if the application does not tell it of a new time: only a write arms an entry. */
  armsEntriesOnWrite: boolean;
  /** The light sensor reports "unknown" while the node's own lamp is on. */
  isLuxUnknownWhileLit: boolean;
  /** The model relations, which Mesh 1.1 adds. The simulated page is empty. */
  hasCompositionPage1: boolean;
  isBatteryPowered: boolean;
  oob: OobSpecification | null;
  /** Messages that the firmware drops, although it lists their model. */
  ignoredOpcodes: Opcode[];
  /** Null for a node that does not report it. */
  bridgeInfo: ParamsOf<'BRIDGE_INFO_STATUS'> | null;
}

/** A specification without the values that `createSpecification` has defaults for. */
export type Product = Partial<NodeSpecification> & Pick<NodeSpecification, 'name' | 'elements'>;

const TEST_COMPANY_ID = 0xffff;

export function createSpecification(product: Product, uuid: string): NodeSpecification {
  const isTelink = product.firmware === 'telink';
  const isMainsPowered = !product.isBatteryPowered;
  return {
    companyId: TEST_COMPANY_ID,
    productId: 0,
    versionId: 0x0104,
    replayListSize: isTelink ? 105 : 255,
    features: {
      relay: isMainsPowered,
      proxy: true,
      friend: isMainsPowered,
      lowPower: !isMainsPowered,
    },
    room: 'Room',
    firmware: 'nordic',
    subscriptionCapacity: isTelink ? 8 : 32,
    sharesSubscriptions: true,
    sceneCapacity: 16,
    maxLightness: 0xffff,
    hasRegulator: true,
    armsEntriesOnWrite: false,
    isLuxUnknownWhileLit: false,
    hasCompositionPage1: false,
    isBatteryPowered: false,
    oob: null,
    ignoredOpcodes: [],
    bridgeInfo: null,
    ...product,
    uuid,
  };
}

export function createComposition(specification: NodeSpecification): Composition {
  const { companyId, productId, versionId, replayListSize, features } = specification;
  const elements = specification.elements.map(({ sigModelIds, vendorModelIds }) => ({
    sigModelIds,
    vendorModelIds,
  }));
  return { companyId, productId, versionId, replayListSize, features, elements };
}
