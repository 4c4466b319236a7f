import type { Simulator } from '../../../dev/Simulator';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { turnBluetoothOff } from '../faults';

const UNPOWERED_LIGHT = 'devices/{Corridor Light 4}';
/** Longer than the interval at which removed devices are asked. */
const PROBE_WAIT_MS = 150_000;

async function selectCorridor(app: AppDriver): Promise<void> {
  await app.typeText(/^Search/, 'Corridor');
  await app.press('Select', 'Select all', 'Remove the selected devices');
}

async function removeCorridor(app: AppDriver): Promise<void> {
  await selectCorridor(app);
  await app.press(/^Remove \d+ devices/);
  await app.page.getByRole('progressbar', { name: 'Devices removed' }).waitFor();
}

async function removeCorridorAndWait(app: AppDriver): Promise<void> {
  await removeCorridor(app);
  await app.advanceTime(60_000);
}

function restoreAllPower({ mesh }: Simulator): void {
  for (const node of mesh.nodes) if (!node.isPowered) node.restorePower();
}

defineCases('removal', {
  confirmation: { path: 'devices', act: selectCorridor, expectedText: 'Each one is reset' },
  'in-progress': {
    path: 'devices',
    act: async (app) => {
      await removeCorridor(app);
      await app.freezeOnText('Removing…');
    },
    expectedText: 'Resetting the devices',
  },
  'partly-failed': {
    path: 'devices',
    act: removeCorridorAndWait,
    expectedText: '1 device not removed',
    isMainScreen: true,
  },
  forced: {
    path: 'devices',
    act: async (app) => {
      await removeCorridorAndWait(app);
      await app.press('Force remove');
      await app.waitForText('without being reset');
      await app.press('Force remove');
    },
    expectedText: 'Removed without a reset',
  },
  'bluetooth-off': {
    path: 'devices',
    arrange: turnBluetoothOff,
    act: removeCorridorAndWait,
    expectedText: 'wasn’t connected',
  },
  returned: {
    path: UNPOWERED_LIGHT,
    act: async (app) => {
      await app.press('Device options', 'Remove', 'Remove device');
      await app.advanceTime(15_000);
      await app.press('Force remove');
      await app.waitForText('without being reset');
      await app.press('Force remove');
      await app.waitForText('Removed “');
      await app.simulate(restoreAllPower);
      await app.advanceTime(PROBE_WAIT_MS);
    },
    expectedText: 'A removed device is back',
  },
  'replaced-has-power': {
    path: 'discover?replaceDeviceId={Corridor Light 4}',
    act: async (app) => {
      await app.press(/^Fixture, /, /^Replace with/, 'Replace');
      await app.waitForText('Adding devices');
      await app.advanceTime(60_000);
      await app.waitForText('Device replaced');
      await app.press('Done');
      await app.simulate(restoreAllPower);
      await app.advanceTime(PROBE_WAIT_MS);
    },
    expectedText: 'has been reset',
  },
});

defineCases('replacing', {
  sensor: { path: 'discover?replaceDeviceId={Boardroom Sensor}', expectedText: 'new sensor' },
  'kinetic-switch': {
    scenario: 'mixedBrands',
    path: 'add-switch?replaceDeviceId={Door Switch}',
    act: async (app) => {
      await app.waitForText('Scan the switch');
      await app.simulate(({ scanner, mesh }) =>
        scanner.showCode(mesh.kineticSwitches[1]?.label ?? ''),
      );
    },
    expectedText: 'Old switch',
  },
});
