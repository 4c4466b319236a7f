import { test } from '@playwright/test';

import type { Simulator } from '../../../dev/Simulator';
import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';
import { turnBluetoothOff } from '../faults';

/** Replaces the scenario's zone with its own database, and opens Sync status. */
async function importOwnDatabase(app: AppDriver): Promise<void> {
  const pendingDownload = app.page.waitForEvent('download');
  await app.press('Export', /^Mesh configuration database/, 'Share file');
  const filePath = test.info().outputPath('site.json');
  await (await pendingDownload).saveAs(filePath);
  await app.press(/^Options for/, 'Delete', 'Delete zone');
  await app.press('Import file');
  await app.pickFile('Choose file', filePath);
  await app.press('Import zone', 'Open zone', 'More', /^Sync status/);
  await app.advanceTime(90_000);
}

async function startReading(app: AppDriver): Promise<void> {
  await importOwnDatabase(app);
  await app.press(/^Take over \d+ devices/);
  await app.waitForText('Reading their settings');
}

async function openPreview(app: AppDriver): Promise<void> {
  await startReading(app);
  await app.advanceTime(300_000);
}

/** Makes a Lightness Server report to a light that cannot be taken over. */
function publishToUnpoweredLight(simulator: Simulator): void {
  const { publications } = simulator.getNode('Corridor Light 1').state.config;
  const [template] = Object.values(publications);
  const modelId = 0x1300;
  const publishAddress = simulator.getNode('Corridor Light 4').address;
  if (template) publications[`0:${modelId}`] = { ...template, modelId, publishAddress };
}

defineCases('take-over', {
  reading: {
    path: '/',
    act: async (app) => {
      await startReading(app);
      await app.freezeAfter(4000);
    },
    expectedText: 'Reading their settings',
  },
  interrupted: {
    path: '/',
    act: async (app) => {
      await startReading(app);
      await app.simulate(turnBluetoothOff);
    },
    expectedText: 'The connection was lost',
  },
  preview: { path: '/', act: openPreview, expectedText: 'devices ready', isMainScreen: true },
  'long-names': {
    scenario: 'longNames',
    path: '/',
    act: openPreview,
    expectedText: 'devices ready',
  },
  'kept-links': {
    path: '/',
    arrange: publishToUnpoweredLight,
    act: async (app) => {
      await openPreview(app);
      await app.press(/^Take over \d+ devices/);
      await app.advanceTime(300_000);
      await app.press('Back', 'Devices');
      await app.typeText(/^Search/, 'Corridor Light 1');
      await app.press(/^Corridor Light 1,/);
    },
    expectedText: 'Links from the other app',
  },
  'nothing-answers': {
    path: '/',
    act: async (app) => {
      await importOwnDatabase(app);
      await app.press('Back', 'Devices');
      await app.typeText(/^Search/, 'Corridor Light 4');
      await app.press(/^Corridor Light 4,/, 'Take over 1 device');
      await app.advanceTime(30_000);
    },
    expectedText: 'Nothing can be taken over yet',
  },
});
