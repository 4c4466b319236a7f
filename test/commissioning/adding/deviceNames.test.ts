import { getShortId, guessDeviceType } from '../../../src/commissioning/adding/deviceNames';

describe('guessDeviceType', () => {
  it.each([
    ['Mesh Light Fixture', 'fixture'],
    ['Light Switch', 'wallSwitch'],
    ['PIR Switch', 'pirWallSwitch'],
    ['Battery Sensor', 'batteryCeilingSensor'],
    ['Mesh Sensor', 'ceilingSensor'],
    ['Zephyr', null],
    [null, null],
  ])('reads the name %j as %j', (name, type) => {
    expect(guessDeviceType(name)).toBe(type);
  });
});

describe('getShortId', () => {
  it('changes with each octet of the UUID', () => {
    const uuids = Array.from({ length: 16 }, (_, index) =>
      '01'.padStart(2 * index + 2, '0').padEnd(32, '0'),
    );

    expect(uuids.map(getShortId)).not.toContain(getShortId('0'.repeat(32)));
  });
});
