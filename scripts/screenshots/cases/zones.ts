import { defineCases } from '../defineCases';
import { failKeystore } from '../faults';

defineCases('zones', {
  empty: { scenario: 'fresh', path: '/', expectedText: 'No zones yet' },
  content: { path: '/', expectedText: 'Second Floor', isMainScreen: true },
  large: { scenario: 'large', path: '/', expectedText: '500 devices' },
  'long-names': { scenario: 'longNames', path: '/', expectedText: 'Hauptverwaltung' },
  create: { path: '/', act: (app) => app.press('Create zone'), expectedText: 'New zone' },
  export: { path: '/', act: (app) => app.press('Export'), expectedText: 'full control' },
  exporting: {
    scenario: 'large',
    path: '/',
    act: async (app) => {
      await app.press('Export');
      await Promise.all([app.freezeOnText('Making the file'), app.press('Share file')]);
    },
    expectedText: 'Making the file',
  },
  'delete-confirmation': {
    path: '/',
    act: (app) => app.press(/^Options for/, 'Delete'),
    expectedText: 'Export first',
  },
  deleted: { path: '/zones/deleted', expectedText: 'can’t be opened' },
  unreadable: {
    path: '/',
    arrange: ({ services: { keyValueStore } }) => {
      for (const key of keyValueStore.listKeys()) {
        if (key.startsWith('zones/')) keyValueStore.set(key, 'damaged');
      }
    },
    expectedText: 'can’t be opened',
  },
  'key-missing': {
    scenario: 'fresh',
    path: '/',
    arrange: ({ services }) => {
      services.hasUndecryptableData = true;
    },
    expectedText: 'can’t be unlocked',
  },
  'launch-error': {
    path: '/',
    arrange: failKeystore,
    expectedText: 'Details for support',
    isMainScreen: true,
  },
  'launch-error-again': {
    path: '/',
    arrange: failKeystore,
    act: (app) => app.press('Retry'),
    expectedText: 'still can’t start',
  },
  'unknown-link': { path: '/unknown', expectedText: 'Nothing here' },
  recovery: {
    path: 'timers',
    arrange: ({ services }) => {
      services.system.uses24HourClock = () => {
        throw new Error('Injected render failure');
      };
    },
    expectedText: 'This screen stopped working',
  },
});
