import { LONG_NAMES } from '../../../dev/scenarios/longNames';
import { defineCases } from '../defineCases';
import { cutAllPower, turnBluetoothOff } from '../faults';

const LIGHT = 'devices/{Open Office Light 1}';
const UNPOWERED_LIGHT = 'devices/{Corridor Light 4}';
const ACTUATOR = 'devices/{Yard Lights}';
const BRIDGE = 'devices/{Comms Room Bridge}';

defineCases('devices', {
  empty: { scenario: 'emptyZone', path: 'devices', expectedText: 'No devices yet' },
  content: { path: 'devices', expectedText: 'Open Office Light 1', isMainScreen: true },
  large: { scenario: 'large', path: 'devices', expectedText: 'Aisle 1 Light 1' },
  'long-names': { scenario: 'longNames', path: 'devices', expectedText: LONG_NAMES.switch },
  'mixed-brands': {
    scenario: 'mixedBrands',
    path: 'devices',
    expectedText: 'Floodlight 1',
    isMainScreen: true,
  },
  disconnected: { path: 'devices', arrange: cutAllPower, expectedText: 'Open Office Light 1' },
  'needs-attention': { path: 'devices?filter=needsAttention', expectedText: 'Battery low' },
  'no-match': {
    path: 'devices',
    act: (app) => app.typeText(/^Search/, 'Roof'),
    expectedText: 'No devices match',
  },
  selection: {
    path: 'devices',
    act: (app) => app.press('Select', /^Open Office Light 2,/),
    expectedText: 'Move 1 to a group',
  },
});

defineCases('device', {
  fixture: { path: LIGHT, expectedText: /% power|Brightness/, isMainScreen: true },
  sensor: { path: 'devices/{Boardroom Sensor}', expectedText: 'Auto mode', isMainScreen: true },
  'ungrouped-sensor': { path: 'devices/{Spare Sensor}', expectedText: 'Not in a group' },
  'battery-sensor': { path: 'devices/{Kitchen Battery Sensor}', expectedText: 'Battery low' },
  bridge: { path: BRIDGE, expectedText: 'Subnet mask' },
  'bridge-unsupported': {
    scenario: 'mixedBrands',
    path: 'devices/{Standard Bridge}',
    expectedText: 'not supported',
  },
  'fixture-unsupported': {
    scenario: 'mixedBrands',
    path: 'devices/{Floodlight 1}',
    expectedText: 'on and off',
  },
  unsupported: {
    scenario: 'mixedBrands',
    path: 'devices/{Häfele Driver}',
    expectedText: 'This app can’t control it',
  },
  'two-outputs': {
    scenario: 'mixedBrands',
    path: ACTUATOR,
    expectedText: 'Same unit as',
    isMainScreen: true,
  },
  'remove-two-outputs': {
    scenario: 'mixedBrands',
    path: ACTUATOR,
    act: (app) => app.press('Device options', 'Remove'),
    expectedText: 'This also removes',
  },
  'long-names': {
    scenario: 'longNames',
    path: `devices/{${LONG_NAMES.russianLight}}`,
    expectedText: /% power|Brightness/,
  },
  'bluetooth-off': { path: LIGHT, arrange: turnBluetoothOff, expectedText: 'Bluetooth is off' },
  'not-responding': { path: UNPOWERED_LIGHT, expectedText: 'Not responding' },
  'settings-differ': {
    path: 'check-devices',
    arrange: (simulator) => {
      simulator.getNode('Boardroom Light 1').output.state.lc.properties.prolongTimeMs = 300_000;
    },
    act: async (app) => {
      await app.press('Check all devices');
      await app.advanceTime(120_000);
      await app.press(/^Boardroom Light 1/);
    },
    expectedText: 'Keep the device’s values',
  },
  menu: { path: LIGHT, act: (app) => app.press('Device options'), expectedText: 'Rename' },
  move: {
    path: LIGHT,
    act: (app) => app.press('Device options', 'Move to group'),
    expectedText: 'No group',
  },
  'remove-confirmation': {
    path: LIGHT,
    act: (app) => app.press('Device options', 'Remove'),
    expectedText: 'Remove device',
  },
  removing: {
    path: UNPOWERED_LIGHT,
    act: async (app) => {
      await app.press('Device options', 'Remove', 'Remove device');
      await app.waitForText('Removing');
      await app.freezeAfter(0);
    },
    expectedText: 'Waiting for the device',
  },
  'removal-failed': {
    path: UNPOWERED_LIGHT,
    act: async (app) => {
      await app.press('Device options', 'Remove', 'Remove device');
      await app.advanceTime(15_000);
    },
    expectedText: 'did not confirm',
  },
  'removal-asleep': {
    path: 'devices/{Kitchen Battery Sensor}',
    act: async (app) => {
      await app.press('Device options', 'Remove', 'Remove device');
      await app.advanceTime(15_000);
    },
    expectedText: 'It may be asleep',
  },
  'removal-bluetooth-off': {
    path: LIGHT,
    arrange: turnBluetoothOff,
    act: (app) => app.press('Device options', 'Remove', 'Remove device'),
    expectedText: 'hasn’t been removed',
  },
  'removal-not-connected': {
    path: LIGHT,
    arrange: cutAllPower,
    act: async (app) => {
      await app.press('Device options', 'Remove', 'Remove device');
      await app.advanceTime(15_000);
    },
    expectedText: 'wasn’t connected',
  },
  deleted: { path: 'devices/deleted', expectedText: /deleted|removed/ },
});
