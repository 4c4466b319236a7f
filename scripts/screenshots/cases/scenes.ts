import { LONG_NAMES } from '../../../dev/scenarios/longNames';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { cutAllPower, cutOneKitchenLight } from '../faults';

const WORKDAY = 'scenes/{Workday}';
const FREE_OPEN_OFFICE_SCENE_COUNT = 12;

function saveSceneForAllGroups(app: AppDriver): Promise<void> {
  return app.press('Add scene', 'Add all', 'Save');
}

defineCases('scenes', {
  'no-groups': { scenario: 'emptyZone', path: 'scenes', expectedText: 'Create a group first' },
  empty: { scenario: 'large', path: 'scenes', expectedText: 'No scenes yet' },
  content: { path: 'scenes', expectedText: 'Workday', isMainScreen: true },
  'long-names': { scenario: 'longNames', path: 'scenes', expectedText: LONG_NAMES.scene },
  disconnected: { path: 'scenes', arrange: cutAllPower, expectedText: 'Workday' },
  'recall-missed': {
    path: 'scenes',
    arrange: cutOneKitchenLight,
    act: async (app) => {
      await app.press(/^Recall Cleaning/);
      await app.advanceTime(8000);
    },
    expectedText: 'didn’t take',
  },
  saving: {
    path: 'scenes',
    act: async (app) => {
      await saveSceneForAllGroups(app);
      await app.freezeAfter(500);
    },
    expectedText: 'Saving in the lights',
  },
  'partly-failed': {
    path: 'scenes',
    arrange: cutOneKitchenLight,
    act: async (app) => {
      await saveSceneForAllGroups(app);
      await app.advanceTime(120_000);
    },
    expectedText: /failed|waiting/,
  },
});

defineCases('scene', {
  new: { path: 'scenes/new', expectedText: 'Choose the groups' },
  content: { path: WORKDAY, expectedText: 'Edit scene', isMainScreen: true },
  entry: {
    path: WORKDAY,
    act: (app) => app.press(/^Adjust Open Office/),
    expectedText: 'Remove from scene',
  },
  trimmed: {
    path: '',
    act: async (app) => {
      await app.press('Open Office', /^Sensor settings/);
      await app.typeText(/^High-end trim/, '60');
      await app.press('Save');
      await app.advanceTime(300_000);
      await app.press('Back', 'Scenes', 'Edit Workday');
    },
    expectedText: 'high-end trim holds',
  },
  large: {
    scenario: 'large',
    path: 'scenes/new',
    act: (app) => app.press('Add all'),
    expectedText: '25 groups',
  },
  'long-names': {
    scenario: 'longNames',
    path: `scenes/{${LONG_NAMES.scene}}`,
    expectedText: 'Edit scene',
  },
  unsupported: { scenario: 'mixedBrands', path: 'scenes/{Day Shift}', expectedText: 'can’t' },
  'delete-confirmation': {
    path: WORKDAY,
    act: (app) => app.press('Delete scene'),
    expectedText: 'becomes the default',
  },
  'capacity-exceeded': {
    path: 'scenes',
    act: async (app) => {
      for (let count = 0; count <= FREE_OPEN_OFFICE_SCENE_COUNT; count += 1) {
        await app.press('Add scene', 'Add Open Office', 'Save');
      }
    },
    expectedText: 'doesn’t fit',
  },
  deleted: { path: 'scenes/deleted', expectedText: 'deleted' },
});
