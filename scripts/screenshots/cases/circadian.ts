import { LONG_NAMES } from '../../../dev/scenarios/longNames';
import { defineCases } from '../defineCases';
import { turnBluetoothOff } from '../faults';

const CURVE = 'groups/{Open Office}/circadian';
const POINT_ROW = /^\d+:\d+.[ap]m, /;

defineCases('circadian', {
  content: { path: CURVE, expectedText: 'Preview the day', isMainScreen: true },
  off: { path: 'groups/{Reception}/circadian', expectedText: 'switched off' },
  'darkness-hazard': { path: 'groups/{Corridor}/circadian', expectedText: 'is a hazard' },
  preview: {
    path: CURVE,
    act: async (app) => {
      await app.press('Preview the day');
      await app.freezeAfter(9000);
    },
    expectedText: 'Stop',
  },
  point: {
    path: CURVE,
    act: (app) => app.press(POINT_ROW),
    expectedText: 'Edit point',
    isMainScreen: true,
  },
  'lit-point': {
    path: CURVE,
    act: (app) => app.press('Add point', 'Done'),
    expectedText: 'Use the default rhythm',
  },
  'fewest-points': {
    path: CURVE,
    act: async (app) => {
      while ((await app.page.getByLabel(POINT_ROW).count()) > 2) {
        await app.press(POINT_ROW, 'Delete point');
        await app.page.getByText('Edit point').waitFor({ state: 'hidden' });
      }
      await app.press(POINT_ROW);
    },
    expectedText: 'can’t be deleted',
  },
  'long-names': {
    scenario: 'longNames',
    path: `groups/{${LONG_NAMES.arabicGroup}}/circadian`,
    expectedText: 'switched off',
  },
  'bluetooth-off': { path: CURVE, arrange: turnBluetoothOff, expectedText: 'Bluetooth is off' },
  unsupported: {
    scenario: 'mixedBrands',
    path: 'groups/{Workshop}/circadian',
    expectedText: 'can’t',
  },
});
