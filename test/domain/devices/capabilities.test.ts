import { listOutputElements } from '../../../src/domain/devices/capabilities';
import { detectDeviceType } from '../../../src/domain/devices/deviceType';
import { ModelId } from '../../../src/mesh/models';

it.each([
  ['a dimmable light with a sensor', ['lightnessServer', 'sensorServer'], 'fixture'],
  ['a relay', ['onOffServer'], 'fixture'],
  [
    'a socket with a meter and a button',
    ['powerOnOffServer', 'sensorServer', 'sceneClient'],
    'fixture',
  ],
  ['a sensor', ['sensorServer'], 'ceilingSensor'],
  [
    'a sensor with a battery',
    ['sensorServer', 'batteryServer', 'onOffClient'],
    'batteryCeilingSensor',
  ],
  ['a dimmer switch', ['onOffClient', 'levelClient'], 'wallSwitch'],
  ['a dimmer switch with a sensor', ['levelClient', 'sensorServer'], 'pirWallSwitch'],
  ['a node with foundation models only', ['healthServer'], 'bridge'],
])('detects the type of %s', (_description, modelNames, expected) => {
  const elements = [{ sigModelIds: modelNames.map((name) => ModelId[name]), vendorModelIds: [] }];
  expect(detectDeviceType({ elements })).toBe(expected);
});

it.each([
  [
    'a tunable light with a controller',
    [['lightnessServer'], ['levelServer'], ['onOffServer', 'lcServer']],
    [[0, 1, 2]],
  ],
  [
    'two tunable outputs',
    [['lightnessServer'], ['levelServer'], ['lightnessServer'], ['levelServer']],
    [
      [0, 1],
      [2, 3],
    ],
  ],
  [
    'two relays and a button',
    [['powerOnOffServer', 'onOffServer'], ['onOffServer'], ['onOffClient']],
    [[0, 2], [1]],
  ],
  [
    'a keypad with an indicator for each button',
    [
      ['onOffClient', 'onOffServer'],
      ['onOffClient', 'onOffServer'],
    ],
    [[0, 1]],
  ],
])('divides the elements of %s', (_description, elementModelNames, expected) => {
  const elements = elementModelNames.map((names) => ({
    sigModelIds: names.map((name) => ModelId[name]),
    vendorModelIds: [],
  }));
  expect(listOutputElements({ elements })).toEqual(expected);
});
