import { LONG_NAMES } from '../../../dev/scenarios/longNames';
import type { Simulator } from '../../../dev/Simulator';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { cutAllPower } from '../faults';

const ADD_SWITCH = { scenario: 'mixedBrands', path: 'add-switch' } as const;
const SWITCH = { scenario: 'mixedBrands', path: 'devices/{Door Switch}' } as const;
const LONG_NAMED_SWITCH = {
  scenario: 'longNames',
  path: `devices/{${LONG_NAMES.kineticSwitch}}`,
} as const;
const ZIGBEE_ID = '0170 0100';

async function scanNewSwitch(app: AppDriver, groupName: RegExp): Promise<void> {
  await app.waitForText('Scan the switch');
  await app.simulate(({ scanner, mesh }) => scanner.showCode(mesh.kineticSwitches[1]?.label ?? ''));
  await app.press(groupName);
}

function pairForeignSwitches({ mesh }: Simulator): void {
  for (const { state } of mesh.getRoom('Dispatch').nodes) {
    state.enOceanPairings[3] ??= { address: 'e2150150beef', key: '' };
  }
}

function cutDispatchPower({ mesh }: Simulator): void {
  for (const node of mesh.getRoom('Dispatch').nodes) node.cutPower();
}

defineCases('kinetic-switch', {
  scan: { ...ADD_SWITCH, expectedText: 'Scan the switch', isMainScreen: true },
  'already-added': {
    ...ADD_SWITCH,
    act: async (app) => {
      await app.waitForText('Scan the switch');
      await app.simulate(({ scanner, mesh }) =>
        scanner.showCode(mesh.kineticSwitches[0]?.label ?? ''),
      );
    },
    expectedText: 'already in this zone',
  },
  'camera-denied': {
    ...ADD_SWITCH,
    arrange: ({ scanner }) => void (scanner.access = 'denied'),
    expectedText: 'The camera isn’t allowed',
  },
  'typed-zigbee': {
    ...ADD_SWITCH,
    act: async (app) => {
      await app.press('Type it instead');
      await app.typeText('Switch ID', ZIGBEE_ID);
      await app.press('Continue');
    },
    expectedText: 'Zigbee',
  },
  setup: {
    ...ADD_SWITCH,
    act: (app) => scanNewSwitch(app, /^Dispatch/),
    expectedText: 'Both rockers',
    isMainScreen: true,
  },
  'foreign-switch': {
    ...ADD_SWITCH,
    arrange: pairForeignSwitches,
    act: (app) => scanNewSwitch(app, /^Canteen/),
    expectedText: 'It already has a switch',
  },
  'no-answer': {
    ...ADD_SWITCH,
    arrange: cutDispatchPower,
    act: async (app) => {
      await scanNewSwitch(app, /^Dispatch/);
      await app.waitForText('Its rockers control these lights');
      await app.advanceTime(60_000);
    },
    expectedText: 'No free light answered',
  },
  disconnected: {
    ...ADD_SWITCH,
    arrange: cutAllPower,
    act: (app) => scanNewSwitch(app, /^Dispatch/),
    expectedText: 'Waiting for a connection',
  },
  'no-receiver': { path: 'add-switch', expectedText: 'No light can receive it' },
  detail: { ...SWITCH, expectedText: 'Received by', isMainScreen: true },
  'press-heard': {
    ...SWITCH,
    act: async (app) => {
      await app.waitForText('Received by');
      await app.simulate(({ mesh }) => mesh.kineticSwitches[0]?.pressRocker('A', 'O'));
    },
    expectedText: 'A press was received',
  },
  'light-offline': {
    ...SWITCH,
    arrange: cutDispatchPower,
    act: (app) => app.advanceTime(180_000),
    expectedText: 'Its light needs attention',
  },
  'change-light': { ...SWITCH, act: (app) => app.press('Change'), expectedText: 'Both rockers' },
  'long-names': { ...LONG_NAMED_SWITCH, expectedText: 'Received by' },
  'long-names-setup': {
    ...ADD_SWITCH,
    scenario: 'longNames',
    act: (app) => scanNewSwitch(app, new RegExp(`^${LONG_NAMES.germanGroup}`)),
    expectedText: 'This light is in another room',
  },
  'long-names-change-light': {
    ...LONG_NAMED_SWITCH,
    act: (app) => app.press('Change'),
    expectedText: 'Both rockers',
  },
});
