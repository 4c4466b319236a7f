// The layouts are from github.com/ernetas/junghome-bt-mesh (JUNG HOME) and
// github.com/dasimon135/ha-bluetooth-mesh (Häfele Connect Mesh).
import appConfig from '../../app.json';
import { isBatteryPowered } from '../../src/domain/devices/capabilities';
import { createCdb, createModel, createNode, encodeFile, parseNetwork } from './cdbBuilder';
import { findProblem } from './sampleFiles';

function createSite(nodeFields = {}) {
  const outputs = [[createModel('1300', ['C006'], 'C007')], [createModel('1300', ['C006'])]];
  return createCdb([createNode('0010', outputs, nodeFields)], { C006: 'Mirror' });
}

function listNames(cdb) {
  return parseNetwork(cdb).devices.map(({ device }) => device.name);
}

describe('a JUNG HOME share file', () => {
  const base64 = encodeFile({ meshNetwork: createSite() }).toString('base64');

  test.each([
    ['on one line', base64],
    ['wrapped', base64.replace(/.{76}/g, '$&\n')],
  ])('holds the database in Base64, %s', (_, network) => {
    expect(parseNetwork({ version: '1.1', network })).toEqual(parseNetwork(createSite()));
  });

  test.each([200, 201])('is damaged when that is cut to %i characters', (length) => {
    expect(findProblem(encodeFile({ network: base64.slice(0, length) }))?.code).toBe('damaged');
  });

  test('is not mistaken for other JSON with a network', () => {
    expect(findProblem(encodeFile({ network: 'ethernet' }))?.code).toBe('notRecognized');
  });
});

describe('a Häfele Connect Mesh file', () => {
  const box = { name: 'Box', meshAddress: 16, type: 'com.haefele.24v.blebox.v2' };
  const strips = [
    { name: 'Top strip', meshAddress: 16, type: 'com.haefele.led.white' },
    { name: 'Bottom strip', meshAddress: 17, type: 'com.haefele.led.white' },
  ];
  const createBox = (devices) => createSite({ tos_node: { type: box.type }, tos_devices: devices });

  test.each([
    ['first', [box, ...strips]],
    ['last', [...strips, box]],
  ])('names each output, with the box listed %s', (_, devices) => {
    expect(listNames(createBox(devices))).toEqual(['Top strip', 'Bottom strip']);
  });

  test('names unnamed outputs after the box', () => {
    expect(listNames(createBox([box]))).toEqual(['Box', 'Box 2']);
  });

  test('is imported although its names are unreadable', () => {
    expect(listNames(createBox('Box'))).toEqual(['Device 0010', 'Device 0010 2']);
  });

  test('can be opened with the app on iOS', () => {
    const { UTImportedTypeDeclarations, CFBundleDocumentTypes } = appConfig.expo.ios.infoPlist;
    const type = UTImportedTypeDeclarations.find(({ UTTypeTagSpecification }) =>
      UTTypeTagSpecification['public.filename-extension'].includes('connect'),
    );
    expect(CFBundleDocumentTypes[0].LSItemContentTypes).toContain(type.UTTypeIdentifier);
  });
});

describe('a field that can be inferred', () => {
  const getModel = (cdb) => cdb.nodes[0].elements[0].models[0];
  const fields = [
    ['provisioners', (cdb) => cdb],
    ['scenes', (cdb) => cdb],
    ['index', (cdb) => cdb.netKeys[0]],
    ['index', (cdb) => cdb.appKeys[0]],
    ['boundNetKey', (cdb) => cdb.appKeys[0]],
    ['netKeys', (cdb) => cdb.nodes[0]],
    ['appKeys', (cdb) => cdb.nodes[0]],
    ['index', (cdb) => getModel(cdb).publish],
    ['period', (cdb) => getModel(cdb).publish],
  ];

  describe.each([undefined, null])('may be %s:', (value) => {
    test.each(fields)('%s (%#)', (field, getParent) => {
      const cdb = createSite();
      getParent(cdb)[field] = value;
      expect(parseNetwork(cdb)).toEqual(parseNetwork(createSite()));
    });
  });

  test.each([
    ['UUID', { UUID: undefined }],
    ['elements', { elements: undefined }],
    ['models', { elements: [{}] }],
  ])('leaves a node without %s in the import', (_, nodeFields) => {
    expect(listNames(createSite(nodeFields))).toContain('Device 0010');
  });

  test('is refused as missing where two keys could be meant', () => {
    const cdb = createSite();
    cdb.netKeys.push({ key: 'C'.repeat(32) });
    expect(findProblem(encodeFile(cdb))).toMatchObject({ path: 'netKeys[1].index' });
  });
});

test.each([
  [0, false],
  [1, true],
  [2, false],
])('Low Power state %i makes a sensor battery-powered: %s', (lowPower, expected) => {
  const sensor = createNode('0010', [[createModel('1100')]], { features: { lowPower } });
  const [{ device }] = parseNetwork(createCdb([sensor])).devices;
  expect(isBatteryPowered(device)).toBe(expected);
});
