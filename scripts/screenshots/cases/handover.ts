import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { cutAllPower, turnBluetoothOff } from '../faults';

const WALK_TEST = 'groups/{Open Office}/walk-test';

async function walkPastOneSensor(app: AppDriver): Promise<void> {
  await app.simulate(({ mesh }) => mesh.getRoom('Open Office').setOccupied(false));
  await app.press('Start walk test');
  await app.advanceTime(10_000);
  await app.simulate((simulator) => simulator.getNode('Open Office Light 2').triggerMotion());
  await app.advanceTime(500);
}

defineCases('energy-code', {
  empty: { scenario: 'emptyZone', path: 'energy-code', expectedText: 'No groups to check' },
  content: { path: 'energy-code', expectedText: 'To fix', isMainScreen: true },
  large: { scenario: 'large', path: 'energy-code', expectedText: '25 groups' },
  'long-names': { scenario: 'longNames', path: 'energy-code', expectedText: '4 groups' },
  disconnected: { path: 'energy-code', arrange: cutAllPower, expectedText: 'To fix' },
  unsupported: { scenario: 'mixedBrands', path: 'energy-code', expectedText: 'Loading Bay' },
});

defineCases('walk-test', {
  start: { path: WALK_TEST, expectedText: 'See the sensors work' },
  'in-progress': {
    path: WALK_TEST,
    act: async (app) => {
      await walkPastOneSensor(app);
      await app.freezeAfter(0);
    },
    expectedText: 'Sees motion now',
    isMainScreen: true,
  },
  disconnected: {
    path: WALK_TEST,
    act: async (app) => {
      await walkPastOneSensor(app);
      await app.simulate(turnBluetoothOff);
    },
    expectedText: 'The connection was lost',
  },
  incomplete: {
    path: WALK_TEST,
    act: async (app) => {
      await walkPastOneSensor(app);
      await app.press('Finish');
      await app.advanceTime(30_000);
    },
    expectedText: 'Walk test not passed',
  },
  unsupported: { path: 'groups/{Reception}/walk-test', expectedText: 'No sensor to test' },
});

defineCases('report', {
  empty: { scenario: 'emptyZone', path: 'report', expectedText: 'Nothing to hand over yet' },
  content: { path: 'report', expectedText: 'Share PDF', isMainScreen: true },
  large: { scenario: 'large', path: 'report', expectedText: 'Share PDF' },
  'long-names': { scenario: 'longNames', path: 'report', expectedText: 'Share PDF' },
});
