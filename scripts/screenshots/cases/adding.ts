import type { Simulator } from '../../../dev/Simulator';
import type { OobSpecification } from '../../../test/fakes/mesh/SimulatedOob';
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
  unsupported: {
    path: DISCOVER_FOR_GROUP,
    arrange: ({ mesh }) => void mesh.addNode('haefele-not-activated', { rssi: -40 }),
    act: async (app) => {
      await app.press('Select all', /^Add 8 to/);
      await app.advanceTime(60_000);
    },
    expectedText: '1 device not supported',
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

/** Adds three nearer devices: with a static code, one that blinks, and one with a keypad. */
function addDevicesWithCodes({ mesh }: Simulator): void {
  const policy = 'demanded';
  const specifications: OobSpecification[] = [
    {
      policy,
      staticValue: '0f1e2d3c4b5a69788796a5b4c3d2e1f0',
      output: { actions: ['number'], size: 6 },
      information: 0x8800,
    },
    { policy, output: { actions: ['blink'], size: 1 } },
    { policy, input: { actions: ['number', 'push'], size: 8 } },
  ];
  for (const oob of specifications)
    mesh.addNode('fixture', { room: 'New devices', rssi: -40, oob });
}

/** A case that adds all devices, and then presses `names`. */
function createCodeCase(names: (string | RegExp)[], act?: (app: AppDriver) => Promise<void>) {
  return {
    path: DISCOVER_FOR_GROUP,
    arrange: addDevicesWithCodes,
    act: async (app: AppDriver): Promise<void> => {
      await app.press('Select all', /^Add 10 to/);
      await app.advanceTime(60_000);
      await app.press(...names);
      await act?.(app);
    },
  };
}

const WRONG_CODE = '0F1E 2D3C 4B5A 6978 8796 A5B4 C3D2 E1F0 '.repeat(2).trim();

defineCases('security-check', {
  rows: { ...createCodeCase([]), expectedText: 'waiting for you', isMainScreen: true },
  static: { ...createCodeCase(['Continue']), expectedText: 'Enter its security code' },
  'wrong-code': {
    ...createCodeCase(['Continue'], async (app) => {
      await app.page.getByLabel(/^Code, /).fill(WRONG_CODE);
      await app.press('Add device');
    }),
    expectedText: /^That isn’t this device’s code/,
    isMainScreen: true,
  },
  'before-start': { ...createCodeCase([/Count its blinks/]), expectedText: 'up to 9 times' },
  connecting: {
    ...createCodeCase([/Count its blinks/], async (app) => {
      await app.freezeAfter(0);
      await app.press('Start');
    }),
    expectedText: 'Connecting to the device',
  },
  count: { ...createCodeCase([/Count its blinks/, 'Start']), expectedText: 'How many times' },
  'enter-on-device': {
    ...createCodeCase([/Enter a number on it/, 'Start']),
    expectedText: 'Enter this number',
    isMainScreen: true,
  },
  'sheet-closed': {
    ...createCodeCase([/Enter a number on it/, 'Start', 'Close']),
    expectedText: 'Enter this number on the device:',
  },
  timeout: {
    ...createCodeCase([/Count its blinks/, 'Start'], (app) => app.advanceTime(60_000)),
    expectedText: 'Start again',
  },
  cancelled: {
    ...createCodeCase([/Count its blinks/, 'Start', 'Cancel']),
    expectedText: 'Start again',
  },
});
