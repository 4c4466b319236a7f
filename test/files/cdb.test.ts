import { createZoneFromCdb } from '../../src/files/cdb/createZoneFromCdb';
import { encodeCdb } from '../../src/files/cdb/encodeCdb';
import { planZoneImport } from '../../src/files/zoneImport';
import { runStepsSync } from '../../src/runtime/steps';
import { createPopulatedPhone, DataPhone } from '../support/DataPhone';
import { CDB_SAMPLE, editSample, findProblem, parseFile, readSample } from './sampleFiles';

function exportCdb(phone) {
  return JSON.parse(Buffer.from(runStepsSync(encodeCdb(phone.createFileContent()))).toString());
}

function parseEdited(edit) {
  return parseFile(editSample(CDB_SAMPLE, edit)).network;
}

function importEdited(edit = () => undefined) {
  const phone = new DataPhone(2);
  const content = runStepsSync(createZoneFromCdb(parseEdited(edit), phone.random, 0));
  runStepsSync(planZoneImport(content, phone.repository, phone)).commit();
  return phone;
}

describe('export', () => {
  const cdb = exportCdb(createPopulatedPhone());

  test('lists only the bindings and subscriptions that the device confirmed', () => {
    expect(cdb.nodes[0].elements[0].models.slice(1)).toEqual([
      { modelId: '1000', bind: [0], subscribe: ['C000'] },
      { modelId: '1300', bind: [], subscribe: [] },
      { modelId: '1203', bind: [], subscribe: [] },
      { modelId: '00590001', bind: [], subscribe: [] },
    ]);
  });

  test('lists the devices that hold a scene', () => {
    expect(cdb.scenes).toEqual([{ name: 'Evening', number: '0001', addresses: ['0001'] }]);
  });

  test('excludes the address of a removed device', () => {
    expect(cdb.networkExclusions).toEqual([{ ivIndex: 0, addresses: ['0004'] }]);
  });

  test('gives the other tool a node at the start of its range', () => {
    const node = cdb.nodes.find(({ UUID }) => UUID === cdb.provisioners[0].UUID);
    expect(node.unicastAddress).toBe('6E00');
  });

  test("offers the other tool addresses outside the app's", () => {
    expect(cdb.provisioners.map((provisioner) => provisioner.allocatedUnicastRange)).toEqual([
      [{ lowAddress: '6E00', highAddress: '6FFF' }],
      [
        { lowAddress: '0001', highAddress: '0020' },
        { lowAddress: '7FFF', highAddress: '7FFF' },
      ],
    ]);
  });
});

describe('import', () => {
  test('creates unmanaged devices in the groups that they subscribe to', () => {
    const { data } = importEdited();
    const light = [...data.devices.values()].find(({ name }) => name === 'Desk light');
    expect([light.node.isManaged, data.groups.get(light.groupIds[0]).name]).toEqual([
      false,
      'Open office',
    ]);
  });

  test("dates the groups in the file's order", () => {
    const [first, second] = importEdited().data.groups.values();
    expect(first.createdAt).toBeLessThan(second.createdAt);
  });

  test("folds a group's further addresses back into it", () => {
    expect(parseEdited(() => undefined).groups[0]).toEqual({
      name: 'Open office',
      groupAddress: 0xc000,
      controlAddress: 0xc001,
      sensorAddress: 0xc002,
    });
  });

  test('reads the layout of older apps: wrapped, lower-case and without dashes', () => {
    const network = parseEdited((json) => {
      for (const node of json.nodes) {
        node.UUID = node.UUID.replaceAll('-', '').toLowerCase();
        node.deviceKey = node.deviceKey.toLowerCase();
      }
      json.scenes = [{ name: 'Evening', scene: '0001' }];
      json.meshNetwork = { ...json, version: '1.0.0' };
      delete json.nodes;
    });
    expect(network).toEqual(parseFile(readSample(CDB_SAMPLE)).network);
  });

  test.each([
    ['provisioner', (json) => (json.provisioners[0].UUID = json.nodes[1].UUID)],
    ['excluded', (json) => (json.nodes[1].blacklisted = true)],
    ['noDeviceKey', (json) => delete json.nodes[1].deviceKey],
    ['otherSubnet', (json) => (json.nodes[1].netKeys = [{ index: 7 }])],
    [
      'unsupportedAddress',
      (json) => json.groups.push({ name: 'Door switch', address: 'A'.repeat(32) }),
    ],
  ])('reports an item skipped as %s', (reason, edit) => {
    expect(parseEdited(edit).skipped).toContainEqual({ name: 'Door switch', reason });
  });

  test('uses the old key during key distribution', () => {
    const network = parseEdited((json) =>
      Object.assign(json.netKeys[0], { phase: 1, oldKey: 'B'.repeat(32) }),
    );
    expect(network.netKey.key).toBe('b'.repeat(32));
  });

  test("allocates outside the other tool's range", () => {
    const phone = importEdited(
      (json) =>
        (json.provisioners[0].allocatedUnicastRange = [
          { lowAddress: '0001', highAddress: '5000' },
        ]),
    );
    expect(phone.addDevice().node.unicastAddress).toBeGreaterThan(0x5000);
  });

  test('still allocates when the other tool claims every address', () => {
    const phone = importEdited(
      (json) =>
        (json.provisioners[0].allocatedUnicastRange = [
          { lowAddress: '0001', highAddress: '7FFF' },
        ]),
    );
    expect(phone.addDevice().node.unicastAddress).toBeGreaterThan(4);
  });

  test("exports the other tool's publication again", () => {
    const publish = { address: 'C000', index: 0, period: { numberOfSteps: 20, resolution: 1000 } };
    const phone = importEdited((json) => (json.nodes[0].elements[0].models[1].publish = publish));
    const node = exportCdb(phone).nodes.find(({ name }) => name === 'Desk light');
    expect(node.elements[0].models[1].publish).toMatchObject(publish);
  });

  test('refuses two nodes at one address', () => {
    expect(
      findProblem(editSample(CDB_SAMPLE, (json) => (json.nodes[0].unicastAddress = '0003'))),
    ).toMatchObject({ code: 'duplicateAddress', address: 3 });
  });
});
