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
  it('skips the zero padding of a short hardware ID', () => {
    expect(getShortId('dddd4f2a'.padEnd(32, '0'))).toBe('4F2A');
  });
});
