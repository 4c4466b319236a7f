import { LONG_NAMES } from '../../../dev/scenarios/longNames';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { cutAllPower, denyBluetooth, turnBluetoothOff } from '../faults';

const BOARDROOM = 'groups/{Boardroom}';
const LONG_NAME_GROUP = `groups/{${LONG_NAMES.germanGroup}}`;

async function addScene(app: AppDriver): Promise<void> {
  await app.press('Add a scene');
  await app.typeText('Scene name', 'Meeting');
  await app.press('Save');
  await app.advanceTime(60_000);
}

defineCases('groups', {
  empty: { scenario: 'emptyZone', path: '', expectedText: 'follow these steps' },
  content: { path: '', expectedText: 'lights on', isMainScreen: true },
  large: { scenario: 'large', path: '', expectedText: 'Aisle 1', isMainScreen: true },
  search: {
    scenario: 'large',
    path: '',
    act: (app) => app.typeText(/^Search/, 'aisle 2'),
    expectedText: 'Aisle 21',
  },
  'search-empty': {
    scenario: 'large',
    path: '',
    act: (app) => app.typeText(/^Search/, 'Gym'),
    expectedText: 'No group matches',
  },
  'large-waiting': {
    scenario: 'large',
    path: '',
    arrange: turnBluetoothOff,
    act: async (app) => {
      await app.press(/^Aisle 2, /, /^Sensor settings/);
      await app.typeText(/^High-end trim/, '60');
      await app.press('Save', 'Back');
    },
    expectedText: /^\d+ waiting$/,
  },
  'long-names': { scenario: 'longNames', path: '', expectedText: LONG_NAMES.japaneseGroup },
  disconnected: { path: '', arrange: cutAllPower, expectedText: 'Open Office' },
  'bluetooth-off': { path: '', arrange: turnBluetoothOff, expectedText: 'Bluetooth is off' },
  'bluetooth-denied': { path: '', arrange: denyBluetooth, expectedText: 'Bluetooth' },
  unsupported: { scenario: 'mixedBrands', path: '', expectedText: 'Loading Bay' },
  'saving-unfinished': {
    path: '',
    arrange: cutAllPower,
    act: async (app) => {
      await app.press('Open Office', /^Sensor settings/);
      await app.typeText(/^High-end trim/, '60');
      await app.press('Save', 'Back');
    },
    expectedText: 'Changes waiting for',
  },
  create: {
    path: '',
    act: (app) => app.press('Add', 'New group', 'Classroom'),
    expectedText: 'Sensor settings for',
  },
});

defineCases('group', {
  empty: { scenario: 'mixedBrands', path: 'groups/{Mezzanine}', expectedText: 'is empty' },
  content: { path: BOARDROOM, expectedText: '% power', isMainScreen: true },
  'long-names': {
    scenario: 'longNames',
    path: LONG_NAME_GROUP,
    expectedText: /% power|Brightness/,
  },
  disconnected: { path: BOARDROOM, arrange: cutAllPower, expectedText: /% power|Brightness/ },
  'partly-failed': { path: 'groups/{Corridor}', expectedText: '1 light not responding' },
  unsupported: { scenario: 'mixedBrands', path: 'groups/{Loading Bay}', expectedText: '2 lights' },
  'basic-controller': {
    scenario: 'mixedBrands',
    path: 'groups/{Workshop}',
    expectedText: 'basic motion control',
  },
  manual: {
    path: BOARDROOM,
    act: (app) => app.press('Manual', /^Colour, /),
    expectedText: 'until it is back in Auto',
  },
  'new-scene': {
    path: BOARDROOM,
    act: (app) => app.press('Add a scene'),
    expectedText: 'New scene',
  },
  scenes: { path: BOARDROOM, act: addScene, expectedText: 'Scenes in this room' },
  'scenes-sheet': {
    path: BOARDROOM,
    act: async (app) => {
      await addScene(app);
      await app.press('Edit scenes');
    },
    expectedText: 'Add a scene',
  },
  'scene-level': {
    path: BOARDROOM,
    arrange: (simulator) => simulator.getNode('Boardroom Switch').pressButton(5),
    expectedText: 'has changed the turn-on level',
  },
  deleted: { path: 'groups/deleted', expectedText: 'deleted' },
  'delete-confirmation': {
    path: BOARDROOM,
    act: (app) => app.press('Group options', 'Delete'),
    expectedText: 'Delete group',
  },
  members: { path: `${BOARDROOM}/members`, expectedText: 'Boardroom Light 1' },
  'members-moving': {
    path: 'groups/{Reception}/members',
    act: async (app) => {
      await app.typeText(/^Search/, 'Boardroom');
      await app.press(/^Boardroom Switch/);
    },
    expectedText: 'Moves here from',
  },
  'members-move-confirmation': {
    path: 'groups/{Reception}/members',
    act: async (app) => {
      await app.typeText(/^Search/, 'Boardroom');
      await app.press(/^Boardroom Switch/, 'Save');
    },
    expectedText: 'will leave Boardroom',
  },
  'members-large': { scenario: 'large', path: 'groups/{Aisle 1}/members', expectedText: 'Light 1' },
  sensors: { path: `${BOARDROOM}/sensors`, expectedText: 'Unified', isMainScreen: true },
  'save-estimate': {
    path: 'groups/{Open Office}/sensors',
    act: (app) => app.typeText(/^High-end trim/, '60'),
    expectedText: 'Saving takes',
  },
  saving: {
    path: '',
    act: async (app) => {
      await app.press('Open Office', /^Sensor settings/);
      await app.typeText(/^High-end trim/, '60');
      await app.press('Save');
      await app.freezeAfter(2000);
    },
    expectedText: 'Saving in the lights',
  },
  'saving-unfinished': {
    path: '',
    arrange: cutAllPower,
    act: async (app) => {
      await app.press('Open Office', /^Sensor settings/);
      await app.typeText(/^High-end trim/, '60');
      await app.press('Save');
    },
    expectedText: 'Saving isn’t finished in',
  },
  'sensors-unsupported': {
    scenario: 'mixedBrands',
    path: 'groups/{Loading Bay}/sensors',
    expectedText: 'Sensor settings',
  },
});
