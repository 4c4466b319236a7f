// The compositions of products on sale. Each names the public source of its facts, a GitHub repository.
import type { Product, ProductElement } from './product';

export type ShippingKind = keyof typeof SHIPPING_PRODUCTS;

/** `modelIds` is hex, separated by spaces. A vendor model has 8 digits. */
function parseElement(modelIds: string, hardware?: Partial<ProductElement>): ProductElement {
  const listIds = (digitCount: number): number[] =>
    modelIds
      .split(' ')
      .filter((id) => id.length === digitCount)
      .map((id) => parseInt(id, 16));
  return { sigModelIds: listIds(4), vendorModelIds: listIds(8), ...hardware };
}

const WITHOUT_FRIEND = { relay: true, proxy: true, friend: false, lowPower: false };

// JUNG HOME: ernetas/junghome-bt-mesh@14609d97d302, docs/network-topology.md and hidden-features.md.
const JUNG_NODE = '0000 000E 0002 1200 1201 100E 100F 1013 1011 1012';
const JUNG_PROPERTIES = '05271013 05271011 05271012';
const JUNG_RELAY = `1000 1004 1006 1007 1203 1204 ${JUNG_PROPERTIES} 05271017 05271016`;
const JUNG_CLIENTS = `1001 1003 1302 1205 1305 05271015 ${JUNG_PROPERTIES}`;
const JUNG_SWITCH_INSERT = parseElement(`${JUNG_NODE} ${JUNG_RELAY}`);
const JUNG_DALI_INSERT = [
  parseElement(`${JUNG_NODE} ${JUNG_RELAY} 1002 1300 1301 1303 1304`),
  parseElement('1002 1306'),
];
const JUNG_EXTENSION = parseElement(`${JUNG_NODE} ${JUNG_CLIENTS}`, { hasButton: true });
const JUNG_KEY = parseElement(JUNG_CLIENTS, { hasButton: true });
const JUNG_FRONT = parseElement(`05271015 ${JUNG_PROPERTIES}`);

function createJungProduct(name: string, productId: number, elements: ProductElement[]): Product {
  const identity = { name: `JUNG ${name}`, companyId: 0x0527, productId };
  return { ...identity, replayListSize: 64, features: WITHOUT_FRIEND, elements };
}

function createJungPushButton(
  gangCount: number,
  insert: ProductElement[],
  keyCount: number,
): Product {
  const keys = Array.from({ length: keyCount }, () => JUNG_KEY);
  return createJungProduct(`${gangCount}-gang`, gangCount, [...insert, ...keys, JUNG_FRONT]);
}

const SUNRICHER_KEY = '1001 1003 1311 1205 1302 1305 1309 100B 1008 1005';

export const SHIPPING_PRODUCTS = {
  /** supczinskib/steinel-mesh-gateway@b0f3f073f1b3, tests/fixtures/l840/rc1/sc-near.json. */
  'steinel-l840-sc': {
    name: 'Steinel L 840 SC',
    isLuxUnknownWhileLit: true,
    companyId: 0x0563,
    productId: 0x1e7e,
    replayListSize: 144,
    features: WITHOUT_FRIEND,
    elements: [
      parseElement(
        '0000 0002 1000 1004 1002 1006 1007 1300 1301 1206 1207 1200 1201 1203 1204 0563100B 0563100D',
      ),
      parseElement('1000 130F 1310 1001 1205 05631001 05631006 05631004 05631005'),
      parseElement('1100 1101 05631003', { sensorProperties: ['motionPct'] }),
      parseElement('1100 1101', { sensorProperties: ['lux'] }),
    ],
  },
  'jung-2gang-two-loads': createJungPushButton(
    2,
    [JUNG_SWITCH_INSERT, parseElement(JUNG_RELAY)],
    2,
  ),
  'jung-1gang-switch': createJungPushButton(1, [JUNG_SWITCH_INSERT], 1),
  'jung-1gang-switch-two-keys': createJungPushButton(1, [JUNG_SWITCH_INSERT], 2),
  'jung-2gang-switch': createJungPushButton(2, [JUNG_SWITCH_INSERT], 2),
  'jung-2gang-switch-four-keys': createJungPushButton(2, [JUNG_SWITCH_INSERT], 4),
  'jung-2gang-dali': createJungPushButton(2, JUNG_DALI_INSERT, 2),
  'jung-1gang-dali': createJungPushButton(1, JUNG_DALI_INSERT, 2),
  'jung-extension-rocker': createJungPushButton(1, [JUNG_EXTENSION], 0),
  'jung-extension-two-keys': createJungPushButton(1, [JUNG_EXTENSION], 1),
  'jung-extension-four-keys': createJungPushButton(2, [JUNG_EXTENSION], 3),
  'jung-mini-actuator': {
    ...createJungProduct('Actuator', 0x0004, [JUNG_SWITCH_INSERT, JUNG_KEY, JUNG_KEY]),
    replayListSize: 128,
  },
  /** Its Sensor Server has only the properties of a power meter. */
  'jung-socket': createJungProduct('Socket', 0x0003, [
    JUNG_SWITCH_INSERT,
    parseElement(`1001 1205 1100 1101 1013 1012 1011 ${JUNG_PROPERTIES}`, { hasButton: true }),
  ]),
  'jung-gateway': {
    ...createJungProduct('Gateway', 0x000b, [
      parseElement(
        `0000 0002 1400 1401 1402 0004 100E 100F 1200 1201 1011 1012 1013 1101 1100 1309 1102 100D 1015 ${JUNG_CLIENTS}`,
      ),
    ]),
    replayListSize: 720,
    ignoredOpcodes: ['SENSOR_DESCRIPTOR_GET'],
  },
  /** dasimon135/ha-bluetooth-mesh@888894f5f3b7, docs/plans/2026-07-19-phase0-report.md. */
  'haefele-not-activated': {
    name: 'Connect Mesh',
    companyId: 0x07e9,
    productId: 0x1510,
    replayListSize: 200,
    features: WITHOUT_FRIEND,
    elements: [parseElement('0000 0002 1013 1200 1201 1202 07E91000 07E91002 07E91006 07E9100B')],
  },
  /** dasimon135/ha-bluetooth-mesh, issue 30. Only the models that the source names. */
  'haefele-two-output-box': {
    name: 'Connect Mesh Box',
    companyId: 0x07e9,
    elements: [parseElement('0000 0002 1000 1300'), parseElement('1000 1300')],
  },
  /** maginawin/SunSmart-iOS@ba78b61052ac, protocols/0x24C1.json. It names no sensor property. */
  'sunricher-exit-sign': {
    name: 'SR-BL9036T',
    companyId: 0x0a78,
    productId: 0x24c1,
    replayListSize: 512,
    elements: [
      parseElement(
        '0000 0002 1002 1000 1004 1006 1007 1300 1301 1203 1204 1206 1207 1200 1201 100C 1003 1001 1311 1205 1401 1403 1400 1404 0A780001',
      ),
      parseElement('1203 1204 1206 1207 1000 130F 1310 1400 1402'),
      parseElement('1100 1101'),
    ],
  },
  /** maginawin/SunSmart-iOS@ba78b61052ac, protocols/0x2A11.json. */
  'sunricher-keypad-mains': {
    name: 'SR-BL2422K8N',
    companyId: 0x0a78,
    productId: 0x2a11,
    replayListSize: 512,
    elements: [
      `0000 0002 1200 1201 ${SUNRICHER_KEY} 0A780001`,
      `${SUNRICHER_KEY} 1400 1402`,
      ...Array.from({ length: 6 }, () => SUNRICHER_KEY),
    ].map((modelIds) => parseElement(modelIds, { hasButton: true })),
  },
  /** Mimit3k/bluetooth-mesh-bulbs@6a02d28ea6b9, README.md. Only the models that it names. */
  'ledvance-a19': {
    name: 'SMART+ A19',
    maxLightness: 50,
    elements: ['0000 0002 1000 1002 1300 1301 1303 1307', '1306', '130A', '130B'].map((modelIds) =>
      parseElement(modelIds),
    ),
  },
  /** shejnowicz/homey-ble-mesh@2aff9836aa66, drivers/light/modelProbe.ts. Only the models that it names. */
  'tuya-cct-bulb': {
    name: 'Tuya Bulb',
    companyId: 0x07d0,
    productId: 0x0300,
    elements: [parseElement('0000 0002 1000 1300 1303 1306 1307 130A 130B 07D00004')],
    ignoredOpcodes: ['LIGHT_CTL_SET'],
  },
} satisfies Record<string, Product>;
