import type { Simulator } from '../../../dev/Simulator';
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

/** The sample office's rooms are lit, so the lights go down before they can come on. */
async function walkThroughRoom(app: AppDriver): Promise<void> {
  await app.simulate(({ mesh }) => mesh.getRoom('Open Office').setOccupied(false));
  await app.press('Start walk test');
  await app.advanceTime(60_000);
  await app.simulate(({ mesh }) => mesh.getRoom('Open Office').triggerMotion());
  await app.advanceTime(60_000);
}

async function finishWalkTest(app: AppDriver): Promise<void> {
  await app.press('Finish');
  await app.advanceTime(30_000);
}

function breakTwoLights(simulator: Simulator): void {
  simulator.getNode('Open Office Light 3').cutPower();
  simulator.getNode('Open Office Light 5').output.state.lc.isOccupancyModeOn = false;
}

defineCases('energy-code', {
  empty: { scenario: 'emptyZone', path: 'energy-code', expectedText: 'No groups to check' },
  content: { path: 'energy-code', expectedText: 'To fix', isMainScreen: true },
  large: { scenario: 'large', path: 'energy-code', expectedText: '25 groups' },
  'long-names': { scenario: 'longNames', path: 'energy-code', expectedText: '4 groups' },
  disconnected: { path: 'energy-code', arrange: cutAllPower, expectedText: 'To fix' },
  'dead-light': {
    path: 'energy-code',
    arrange: breakTwoLights,
    act: (app) => app.advanceTime(60_000),
    expectedText: /isn’t working/,
  },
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
  'lights-failing': {
    path: WALK_TEST,
    arrange: breakTwoLights,
    act: walkThroughRoom,
    expectedText: 'Can’t be tested',
  },
  'not-passed': {
    path: WALK_TEST,
    arrange: breakTwoLights,
    act: async (app) => {
      await walkThroughRoom(app);
      await finishWalkTest(app);
    },
    expectedText: 'Walk test not passed',
  },
  passed: {
    path: WALK_TEST,
    act: async (app) => {
      await walkThroughRoom(app);
      await finishWalkTest(app);
    },
    expectedText: 'Walk test passed',
  },
  'out-of-date': {
    path: 'groups/{Open Office}',
    act: async (app) => {
      await app.press(/^Walk test/);
      await walkThroughRoom(app);
      await finishWalkTest(app);
      await app.press('Done', /^Sensor settings/, 'Independent', 'Save', /^Walk test/);
      await app.advanceTime(60_000);
    },
    expectedText: 'Walk test out of date',
  },
  unsupported: { path: 'groups/{Reception}/walk-test', expectedText: 'No sensor to test' },
});

defineCases('report', {
  empty: { scenario: 'emptyZone', path: 'report', expectedText: 'Nothing to hand over yet' },
  content: { path: 'report', expectedText: 'Share PDF', isMainScreen: true },
  disconnected: { path: 'report', arrange: cutAllPower, expectedText: 'Not reached' },
  'setup-guide': {
    path: '',
    act: (app) => app.press('Show all steps'),
    expectedText: 'Walk-test the rooms',
  },
  large: { scenario: 'large', path: 'report', expectedText: 'Share PDF' },
  'long-names': { scenario: 'longNames', path: 'report', expectedText: 'Share PDF' },
});
