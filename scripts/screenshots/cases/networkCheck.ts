import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { cutAllPower, turnBluetoothOff } from '../faults';

const path = 'network-check';

async function checkNetwork(app: AppDriver): Promise<void> {
  await app.press('Check the network');
  await app.advanceTime(300_000);
}

defineCases('network-check', {
  empty: { scenario: 'emptyZone', path, expectedText: 'No network to check' },
  start: { path, expectedText: 'Find weak links' },
  'in-progress': {
    path,
    act: async (app) => {
      await app.press('Check the network');
      await app.freezeAfter(6000);
    },
    expectedText: 'Asking each device',
  },
  stopped: {
    path,
    act: (app) => app.press('Check the network', 'Stop'),
    expectedText: 'Check stopped',
  },
  'connection-lost': {
    path,
    act: async (app) => {
      await app.press('Check the network');
      await app.simulate(cutAllPower);
      await app.advanceTime(60_000);
    },
    expectedText: 'The check didn’t finish',
  },
  'small-zone': {
    scenario: 'mixedBrands',
    path,
    act: checkNetwork,
    expectedText: 'devices answer',
  },
  'weak-link': {
    scenario: 'radioRange',
    path,
    act: checkNetwork,
    expectedText: 'has a weak link',
    isMainScreen: true,
  },
  large: { scenario: 'large', path, act: checkNetwork, expectedText: '490 of 500 devices answer' },
  'long-names': { scenario: 'longNames', path, act: checkNetwork, expectedText: 'doesn’t answer' },
  'bluetooth-off': { path, arrange: turnBluetoothOff, expectedText: 'is off' },
});
