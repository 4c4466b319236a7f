import { test } from '@playwright/test';
import { writeFileSync } from 'node:fs';

import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';

const LIST = `East wing, room list;;;;;
Room;Type;Lights;Timeout;Turn-on level;Area
Open Office;Open office;12;10 min;80 %;120
Corridor;Corridor;;;;45
First floor;;;;;
Room 101;Classroom;12;15 min;49 % power;60
Room 102;Classroom;12;15 min;70 %;60`;
const BAD_LIST = `Room,Type,Lights,Timeout,Turn-on level
Head teacher,Office,2,15,70%
Room 101,Classroom,twelve,900,0.7`;

async function chooseList(app: AppDriver, text: string): Promise<void> {
  const filePath = test.info().outputPath('East wing.csv');
  writeFileSync(filePath, text);
  await app.pickFile('Choose a CSV file', filePath);
}

async function importList(app: AppDriver): Promise<void> {
  await app.press('Add', /^Import a room list/);
  await chooseList(app, LIST);
  await app.press('Import');
  await app.advanceTime(30_000);
}

defineCases('room-list', {
  empty: { scenario: 'emptyZone', path: 'room-list', expectedText: 'Plan before the visit' },
  preview: {
    path: 'room-list',
    act: (app) => chooseList(app, LIST),
    expectedText: '4 rooms in the list',
    isMainScreen: true,
  },
  'bad-cells': {
    path: 'room-list',
    act: (app) => chooseList(app, BAD_LIST),
    expectedText: 'Nothing was imported',
  },
  tiles: { path: '', act: importList, expectedText: /0 of 12 lights/ },
  differences: {
    path: '',
    act: async (app) => {
      await importList(app);
      await app.press('More', /^Room list/);
    },
    expectedText: /rooms as planned/,
  },
  'expected-lights': {
    path: '',
    act: async (app) => {
      await importList(app);
      await app.press(/^Open Office, /, 'Group options', 'Expected lights');
    },
    expectedText: 'Listed: 12',
  },
});
