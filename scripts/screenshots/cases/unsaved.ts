import type { Simulator } from '../../../dev/Simulator';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { turnBluetoothOff } from '../faults';

const DISCOVER_FOR_GROUP = 'discover?groupId={Reception}';

async function removeKitchenLight(app: AppDriver): Promise<void> {
  await app.press(/^Kitchen, /, 'Edit members', /^Kitchen Light 2/, /^Save/);
}

function failOneProvisioning({ mesh, transport }: Simulator): void {
  const [first] = mesh.getRoom('New devices').nodes;
  if (first) transport.failProvisioning(first.uuid, 'timeout', 2);
}

async function addAllDevices(app: AppDriver): Promise<void> {
  await app.press('Select all', /^Add 7 to/);
  await app.advanceTime(120_000);
}

const OFFLINE = { path: '', arrange: turnBluetoothOff };

defineCases('unsaved', {
  group: { ...OFFLINE, act: removeKitchenLight, expectedText: /Saved in \d+ of/ },
  tab: {
    ...OFFLINE,
    act: async (app) => {
      await removeKitchenLight(app);
      await app.press('Back');
    },
    expectedText: 'still runs as before',
    isMainScreen: true,
  },
  leaving: {
    ...OFFLINE,
    act: async (app) => {
      await removeKitchenLight(app);
      await app.press('Back', 'Back');
    },
    expectedText: 'Leave anyway',
  },
  'zone-card': {
    ...OFFLINE,
    act: async (app) => {
      await removeKitchenLight(app);
      await app.press('Back', 'Back', 'Leave anyway');
    },
    expectedText: 'Changes not saved in the devices',
  },
  'add-stopped': {
    path: DISCOVER_FOR_GROUP,
    act: async (app) => {
      await app.press('Select all', /^Add 7 to/, 'Stop after this device');
      await app.advanceTime(60_000);
    },
    expectedText: 'You stopped adding',
  },
  'add-failed-tab': {
    path: DISCOVER_FOR_GROUP,
    arrange: failOneProvisioning,
    act: async (app) => {
      await addAllDevices(app);
      await app.press('Open group', 'Back');
    },
    expectedText: 'See why, and try again',
  },
  'add-failed-report': {
    path: DISCOVER_FOR_GROUP,
    arrange: failOneProvisioning,
    act: async (app) => {
      await addAllDevices(app);
      await app.press('Open group', 'Back', 'More', /^Handover report/);
    },
    expectedText: 'Not added',
  },
  'tuning-leaving': {
    scenario: 'large',
    path: '',
    act: async (app) => {
      await app.freezeAfter(0);
      await app.press('Back');
    },
    expectedText: /Network tuning isn’t finished/,
  },
  reset: {
    path: 'discover',
    arrange: (simulator) => simulator.getNode('Kitchen Light 2').factoryReset(),
    act: (app) => app.press('Back', 'More', /^Sync status/),
    expectedText: 'Was reset',
  },
});
