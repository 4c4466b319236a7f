import { LONG_NAMES } from '../../../dev/scenarios/longNames';
import { defineCases } from '../defineCases';
import { cutAllPower, cutOneKitchenLight } from '../faults';

const FIRST_TIMER = /^7:00.am, /;

defineCases('timers', {
  empty: { scenario: 'large', path: 'timers', expectedText: 'No timers yet' },
  content: { path: 'timers', expectedText: 'Recall Welcome', isMainScreen: true },
  'long-names': { scenario: 'longNames', path: 'timers', expectedText: LONG_NAMES.scene },
  disconnected: {
    path: 'timers',
    arrange: cutAllPower,
    act: (app) => app.press(/^Recall Cleaning at/),
    expectedText: 'waiting',
  },
  'partly-failed': {
    path: 'timers',
    arrange: cutOneKitchenLight,
    act: async (app) => {
      await app.press(/^Recall Cleaning at/);
      await app.advanceTime(120_000);
    },
    expectedText: /failed|waiting/,
  },
  'lost-clock': {
    path: 'timers',
    arrange: ({ mesh }) => {
      for (const node of mesh.nodes) node.cutPower();
      for (const node of mesh.nodes) node.restorePower();
    },
    expectedText: 'lost the time',
  },
  'nightly-return': {
    path: 'timers',
    act: (app) => app.press(/, Nightly return in /),
    expectedText: 'Ends what a scene',
  },
  'nightly-return-off': {
    path: 'timers',
    act: (app) => app.press(/^Nightly return in /),
    expectedText: 'stays until someone changes it',
  },
  'working-hours': {
    path: 'timers',
    act: (app) => app.press(/^Working hours/),
    expectedText: 'Always open',
  },
  'always-open': {
    path: 'timers',
    act: (app) => app.press(/^Working hours/, 'Always open'),
    expectedText: 'no nightly return',
  },
  unsupported: { scenario: 'mixedBrands', path: 'timers', expectedText: 'can’t keep time' },
});

defineCases('timer', {
  new: { path: 'timers/new', expectedText: 'New timer' },
  content: {
    path: 'timers',
    act: (app) => app.press(FIRST_TIMER),
    expectedText: 'Edit timer',
    isMainScreen: true,
  },
  warnings: {
    path: 'timers',
    act: (app) => app.press(/^9:00.am, /),
    expectedText: 'even when nobody is in',
  },
  'delete-confirmation': {
    path: 'timers',
    act: (app) => app.press(FIRST_TIMER, 'Delete timer'),
    expectedText: 'stops running it',
  },
  deleted: { path: 'timers/deleted', expectedText: 'deleted' },
});
