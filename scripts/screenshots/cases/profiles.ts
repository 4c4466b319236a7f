import { LONG_NAMES } from '../../../dev/scenarios/longNames';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';

const ROOM = 'groups/{Open Office}';

async function saveProfile(app: AppDriver): Promise<void> {
  await app.press('Group options', 'Save as a profile');
  await app.waitForText('Apply to rooms');
}

async function previewRooms(app: AppDriver): Promise<void> {
  await saveProfile(app);
  await app.press(/^Reception,/, /^Corridor,/, 'Preview 2 rooms');
}

async function previewClassrooms(app: AppDriver): Promise<void> {
  await saveProfile(app);
  for (const number of [102, 103, 104, 105, 106]) await app.press(new RegExp(`^Room ${number},`));
  await app.press('Preview 5 rooms');
}

async function applyProfile(app: AppDriver): Promise<void> {
  await previewRooms(app);
  await app.press('Apply to 2 rooms');
  await app.waitForText('Shared with 2 rooms');
}

async function changeTimeout(app: AppDriver): Promise<void> {
  await applyProfile(app);
  await app.press(/^Sensor settings/, 'Increase Timeout', 'Save');
  await app.waitForText('Differs in timeout');
}

async function planProfile(app: AppDriver): Promise<void> {
  await app.press('New profile', 'Classroom', 'Add row');
  await app.typeText('Name', 'Teaching wall');
  await app.press('Save', 'Add scene');
  await app.typeText('Name', 'Film');
  await app.press(/^Teaching wall, As/);
}

defineCases('profiles', {
  empty: { path: 'profiles', expectedText: 'No profiles yet' },
  rooms: { path: ROOM, act: saveProfile, expectedText: 'Choose rooms', isMainScreen: true },
  preview: {
    scenario: 'classrooms',
    path: 'groups/{Room 101}',
    act: previewClassrooms,
    expectedText: 'Apply to 5 rooms',
    isMainScreen: true,
  },
  'preview-deletion': {
    scenario: 'classrooms',
    path: 'groups/{Room 101}',
    act: async (app) => {
      await previewClassrooms(app);
      await app.press('Apply to 5 rooms', /^Profile: /);
      await app.press(/^Window row, Near/, 'Delete row');
    },
    expectedText: 'With its calibration',
  },
  classroom: {
    scenario: 'school',
    path: 'groups/{Room 106}',
    act: (app) => app.press(/^Profile: /),
    expectedText: 'Where Room 106 differs',
    isMainScreen: true,
  },
  row: {
    path: 'profiles',
    act: (app) => app.press('New profile', 'Classroom', 'Add row', /^Near windows/),
    expectedText: 'Lux target',
  },
  'room-differs': {
    path: ROOM,
    act: async (app) => {
      await changeTimeout(app);
      await app.findText('Differs in timeout').scrollIntoViewIfNeeded();
    },
    expectedText: 'Differs in timeout',
  },
  differences: {
    path: ROOM,
    act: async (app) => {
      await changeTimeout(app);
      await app.press(/^Profile: /);
    },
    expectedText: 'This room: ',
  },
  'long-names': {
    scenario: 'longNames',
    path: `groups/{${LONG_NAMES.arabicGroup}}`,
    act: async (app) => {
      await saveProfile(app);
      await app.press('Select all', /^Preview /);
    },
    expectedText: /^Apply to \d+ rooms?$/,
  },
  circadian: {
    path: 'profiles',
    act: (app) => app.press('New profile', 'Classroom', /^Circadian rhythm/, /^Follow a curve/),
    expectedText: 'Add point',
  },
  scene: { path: 'profiles', act: planProfile, expectedText: 'Its own level' },
  layout: {
    path: 'profiles',
    act: async (app) => {
      await planProfile(app);
      await app.press('Save', 'Add layout', /^Button 2/, 'Recall Film');
    },
    expectedText: 'Recall Film',
  },
  content: {
    path: 'profiles',
    act: async (app) => {
      await planProfile(app);
      await app.press('Save');
    },
    expectedText: 'Add layout',
  },
});
