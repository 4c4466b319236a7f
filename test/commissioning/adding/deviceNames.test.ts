import { guessDeviceType } from '../../../src/commissioning/adding/deviceNames';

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
