import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { cutAllPower, denyBluetooth, turnBluetoothOff } from '../faults';

function addAllDevices(app: AppDriver): Promise<void> {
  return app.press('Select all', /^Add 7 to/);
}

const DISCOVER_FOR_GROUP = 'discover?groupId={Reception}';

defineCases('discover', {
  content: {
    path: DISCOVER_FOR_GROUP,
    act: (app) => app.press('Select all'),
    expectedText: '7 selected',
    isMainScreen: true,
  },
  scanning: {
    path: 'discover',
    arrange: cutAllPower,
    act: async (app) => {
      await app.press('Restart the scan');
      await app.freezeAfter(0);
    },
    expectedText: 'Looking for devices',
  },
  empty: { path: 'discover', arrange: cutAllPower, expectedText: 'No devices found' },
  large: {
    scenario: 'large',
    path: 'discover',
    act: (app) => app.press(/^In this zone/),
    expectedText: 'Aisle',
  },
  replace: { path: 'discover?replaceDeviceId={Corridor Light 4}', expectedText: 'new fixture' },
  'bluetooth-off': { path: 'discover', arrange: turnBluetoothOff, expectedText: 'Open settings' },
  'bluetooth-denied': { path: 'discover', arrange: denyBluetooth, expectedText: 'Open settings' },
});

defineCases('adding', {
  empty: { path: 'adding', expectedText: 'Nothing is being added' },
  'in-progress': {
    path: DISCOVER_FOR_GROUP,
    act: async (app) => {
      await addAllDevices(app);
      await app.freezeAfter(2000);
    },
    expectedText: 'Adding devices',
    isMainScreen: true,
  },
  finished: {
    path: DISCOVER_FOR_GROUP,
    act: async (app) => {
      await addAllDevices(app);
      await app.advanceTime(60_000);
    },
    expectedText: 'are ready',
  },
  'partly-failed': {
    path: DISCOVER_FOR_GROUP,
    arrange: ({ mesh, transport }) => {
      const [first, second] = mesh.getRoom('New devices').nodes;
      if (first) transport.failProvisioning(first.uuid, 'timeout', 2);
      if (second) transport.failProvisioning(second.uuid, 'authenticationFailed', 1);
    },
    act: async (app) => {
      await addAllDevices(app);
      await app.advanceTime(120_000);
    },
    expectedText: 'not added',
  },
});
