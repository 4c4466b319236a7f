// The layout of JUNG HOME networks is from github.com/ernetas/junghome-bt-mesh.
import { isOverlapping } from '../../src/domain/addresses/blocks';
import { createCdb, createModel, createNode, parseNetwork } from './cdbBuilder';

const ROOMS = { C010: 'Kitchen', C011: 'Hall' };

function listDeviceGroupNames(nodes, groupNames) {
  const { devices } = parseNetwork(createCdb(nodes, groupNames));
  return devices.map(({ groups }) => groups.map(({ name }) => name));
}

function listGroupNames(nodes, groupNames) {
  return parseNetwork(createCdb(nodes, groupNames)).groups.map(({ name }) => name);
}

describe('the groups of a device', () => {
  test('are those of its own output', () => {
    const node = createNode('0010', [
      [createModel('1300', ['C010'])],
      [createModel('1300', ['C011'])],
    ]);
    expect(listDeviceGroupNames([node], ROOMS)).toEqual([['Kitchen'], ['Hall']]);
  });

  test.each([
    ['a rocker', createModel('1001', ['C011'], 'C011')],
    ['a Scene Server', createModel('1203', ['C011'])],
    ['a vendor model', createModel('05271013', ['C011'])],
    ['a built-in sensor', createModel('1100', [], 'C011')],
  ])('leave out the address that %s on a light uses', (_, model) => {
    const node = createNode('0010', [[createModel('1300', ['C010'])], [model]]);
    expect(listDeviceGroupNames([node], ROOMS)).toEqual([['Kitchen']]);
  });

  test('include the one that a standalone sensor reports to', () => {
    const sensor = createNode('0010', [[createModel('1100', [], 'C011')]]);
    expect(listDeviceGroupNames([sensor], ROOMS)).toEqual([['Hall']]);
  });

  test('start with the one whose sensors the light follows', () => {
    const light = createNode('0010', [
      [createModel('1300', ['C011', 'C010'])],
      [createModel('130F', ['C012'])],
    ]);
    const cdb = createCdb([light], ROOMS);
    cdb.groups.push({ name: 'Kitchen (sensors)', address: 'C012', parentAddress: 'C010' });
    expect(parseNetwork(cdb).devices[0].groups[0].name).toBe('Kitchen');
  });
});

describe('an address of a single element', () => {
  const light = createNode('0010', [[createModel('1000', ['C029', 'C010'], 'C029')]]);
  const rocker = createNode('0020', [[createModel('1001', ['C029'], 'C029')]]);
  const groupNames = { C010: 'Kitchen', C029: 'Load 16' };
  const network = parseNetwork(createCdb([light, rocker], groupNames));

  test('is no group', () => {
    expect(network.groups.map(({ name }) => name)).toEqual(['Kitchen']);
  });

  test('is reported as skipped', () => {
    expect(network.skipped).toContainEqual({ name: 'Device addresses', reason: 'elementGroups' });
  });

  test('stays reserved', () => {
    expect(isOverlapping({ first: 0xc029, last: 0xc029 }, network.reserved.groupBlocks)).toBe(true);
  });

  test('is kept as a subscription of its output', () => {
    expect(network.devices[0].status.foreignSettings).toContainEqual(
      expect.objectContaining({ kind: 'subscription', modelId: 0x1000, address: 0xc029 }),
    );
  });

  test('is kept as the target of a button', () => {
    expect(network.devices[1].status.foreignSettings).toContainEqual(
      expect.objectContaining({
        modelId: 0x1001,
        value: expect.objectContaining({ address: 0xc029 }),
      }),
    );
  });

  test.each(['element group #0x149', 'Element group C02F', 'device type group #0xFEF5'])(
    'is also known by the generated name "%s"',
    (name) => {
      expect(listGroupNames([light], { C010: 'Kitchen', C062: name })).toEqual(['Kitchen']);
    },
  );
});

describe('a room to which a light publishes its status', () => {
  const createLight = (address, subscribe) =>
    createNode(address, [[createModel('1000', subscribe, 'C010')]]);

  test('is a group when it has another light', () => {
    const lights = [createLight('0010', ['C010', 'C011']), createLight('0020', ['C010', 'C011'])];
    expect(listGroupNames(lights, ROOMS)).toContain('Kitchen');
  });

  test('is a group when the light has no other', () => {
    expect(listGroupNames([createLight('0010', ['C010'])], ROOMS)).toContain('Kitchen');
  });
});
