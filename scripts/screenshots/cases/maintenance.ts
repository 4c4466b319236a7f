import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { cutAllPower, cutOneKitchenLight, restoreAllPower, turnBluetoothOff } from '../faults';

async function checkAllDevices(app: AppDriver): Promise<void> {
  await app.press('Check all devices');
  await app.advanceTime(120_000);
}

/** Enables a timer whose scene includes the Kitchen, then opens Sync status. */
async function enableTimerAndOpenSyncStatus(app: AppDriver): Promise<void> {
  await app.press(/^Recall Cleaning at/, 'More', /^Sync status/);
  await app.advanceTime(120_000);
}

defineCases('more', {
  empty: { scenario: 'emptyZone', path: 'more', expectedText: 'Nothing to sync yet' },
  content: { path: 'more', expectedText: 'Everything is saved', isMainScreen: true },
  'bluetooth-off': { path: 'more', arrange: turnBluetoothOff, expectedText: 'Check devices' },
});

defineCases('sync', {
  empty: { scenario: 'emptyZone', path: 'sync', expectedText: 'Nothing to sync yet' },
  content: { path: 'sync', expectedText: 'Everything is saved' },
  large: { scenario: 'large', arrange: restoreAllPower, path: 'sync', expectedText: '500' },
  disconnected: {
    path: 'timers',
    arrange: cutAllPower,
    act: enableTimerAndOpenSyncStatus,
    expectedText: 'devices waiting',
  },
  'partly-failed': {
    path: 'timers',
    arrange: cutOneKitchenLight,
    act: enableTimerAndOpenSyncStatus,
    expectedText: 'Retry',
    isMainScreen: true,
  },
});

defineCases('check-devices', {
  empty: { scenario: 'emptyZone', path: 'check-devices', expectedText: 'No devices to check' },
  start: { path: 'check-devices', expectedText: 'Already known' },
  'in-progress': {
    scenario: 'large',
    path: 'check-devices',
    act: async (app) => {
      await app.press('Check all devices');
      await app.freezeAfter(5000);
    },
    expectedText: 'of 2',
  },
  problems: {
    path: 'check-devices',
    arrange: (simulator) => {
      simulator.getNode('Boardroom Light 1').clearBindings();
      simulator.getNode('Kitchen Light 2').setHealthFaults([0x0d]);
    },
    act: checkAllDevices,
    expectedText: 'Settings differ',
    isMainScreen: true,
  },
  'full-check-choice': {
    path: 'check-devices',
    act: (app) => app.press(/^Full check/),
    expectedText: 'The whole zone',
  },
  'full-check-of-group': {
    path: 'check-devices',
    act: async (app) => {
      await app.press(/^Full check/, /^Boardroom/);
      await app.advanceTime(120_000);
    },
    expectedText: 'Full check of',
  },
  'ignores-commands': {
    scenario: 'mixedBrands',
    path: 'check-devices',
    arrange: (simulator) => simulator.getNode('Telink Light').clearBindings(),
    act: (app) => app.advanceTime(120_000),
    expectedText: 'Ignores commands',
  },
  'dead-sensor': {
    path: 'check-devices',
    arrange: (simulator) => simulator.getNode('Kitchen Battery Sensor').cutPower(),
    act: async (app) => {
      await checkAllDevices(app);
      await app.press('I’ve woken it');
      await app.advanceTime(30_000);
    },
    expectedText: 'Doesn’t wake',
  },
  'restarting-timers': {
    path: 'check-devices',
    arrange: (simulator) => {
      const light = simulator.getNode('Kitchen Light 2');
      light.addFault({ effect: 'ignore', opcode: 'SCHEDULER_ACTION_SET' });
      light.state.time = null;
    },
    act: checkAllDevices,
    expectedText: 'Restarting timers in 1 light',
  },
  'stuck-on': {
    scenario: 'mixedBrands',
    path: 'check-devices',
    arrange: (simulator) => {
      const light = simulator.getNode('Telink Light');
      light.room.setOccupied(false);
      light.cutPower();
      light.restorePower();
    },
    act: checkAllDevices,
    expectedText: 'Stuck on',
  },
  'no-problems': {
    scenario: 'mixedBrands',
    path: 'check-devices',
    act: checkAllDevices,
    expectedText: 'No problems found',
  },
  'long-names': { scenario: 'longNames', path: 'check-devices', expectedText: 'Not responding' },
  'bluetooth-off': { path: 'check-devices', arrange: turnBluetoothOff, expectedText: 'is off' },
});
