import { detectDeviceType } from '../../../src/domain/devices/capabilities';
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
