import { test } from '@playwright/test';

import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';

const SAMPLE_DIRECTORY = 'test/files/samples';
const TEMPLATE_FILE = `${SAMPLE_DIRECTORY}/format1.template.json.gz`;
const ZONE_FILE = `${SAMPLE_DIRECTORY}/format1.zone.json.gz`;

function saveTemplate(app: AppDriver): Promise<void> {
  return app.press('Save this zone as a template', 'Save');
}

/** Exports the zone from the More tab, and returns the path of the file. */
async function exportZone(app: AppDriver): Promise<string> {
  const pendingDownload = app.page.waitForEvent('download');
  await app.press(/^Export zone,/, 'Share file');
  const download = await pendingDownload;
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

async function openSampleTemplate(app: AppDriver): Promise<void> {
  await app.pickFile('Import a template file', TEMPLATE_FILE);
  await app.waitForText('No zone changes');
  await app.press('Import template', 'Done', 'Apply');
}

defineCases('import', {
  empty: { path: '/import', expectedText: 'Bring in a zone' },
  zone: {
    path: '/import',
    act: (app) => app.pickFile('Choose file', ZONE_FILE),
    expectedText: 'A new zone',
    isMainScreen: true,
  },
  finished: {
    path: '/import',
    act: async (app) => {
      await app.pickFile('Choose file', ZONE_FILE);
      await app.press('Import zone');
    },
    expectedText: 'Open zone',
  },
  merge: {
    path: 'timers',
    act: async (app) => {
      await app.press(/^Recall Cleaning at/, 'Add timer', 'Save', 'More');
      const filePath = await exportZone(app);
      await app.startApp({ path: '/import' });
      await app.pickFile('Choose file', filePath);
    },
    expectedText: 'Only what is listed',
  },
  'up-to-date': {
    path: 'more',
    act: async (app) => {
      const filePath = await exportZone(app);
      await app.press(/^Import file,/);
      await app.pickFile('Choose file', filePath);
    },
    expectedText: 'Already up to date',
  },
  cdb: {
    path: '/import',
    act: (app) => app.pickFile('Choose file', `${SAMPLE_DIRECTORY}/export.cdb.json`),
    expectedText: 'another app',
  },
  template: {
    path: '/templates',
    act: (app) => app.pickFile('Import a template file', TEMPLATE_FILE),
    expectedText: 'No zone changes',
  },
  failed: {
    path: '/import',
    act: (app) => app.pickFile('Choose file', 'package.json'),
    expectedText: 'Choose another file',
  },
});

defineCases('templates', {
  empty: { path: '/templates', expectedText: 'No templates yet' },
  content: { path: 'templates', act: saveTemplate, expectedText: 'Apply', isMainScreen: true },
  'long-names': {
    scenario: 'longNames',
    path: 'templates',
    act: saveTemplate,
    expectedText: 'Apply',
  },
  'delete-confirmation': {
    path: 'templates',
    act: async (app) => {
      await saveTemplate(app);
      await app.press(/^Options for Second/, 'Delete');
    },
    expectedText: 'Delete template',
  },
  apply: { path: 'templates', act: openSampleTemplate, expectedText: 'Apply template' },
  'partly-applied': {
    path: 'templates',
    act: async (app) => {
      await openSampleTemplate(app);
      await app.press('Apply template');
    },
    expectedText: 'Template applied',
  },
  deleted: { path: 'apply-template?templateId=deleted', expectedText: 'deleted' },
});
