import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';

const SAMPLE_DIRECTORY = 'test/files/samples';
const TEMPLATE_FILE = `${SAMPLE_DIRECTORY}/format1.template.json.gz`;
const ZONE_FILE = `${SAMPLE_DIRECTORY}/format1.zone.json.gz`;

function saveTemplate(app: AppDriver): Promise<void> {
  return app.press('Save this zone as a template', 'Save');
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
  'older-file': {
    path: 'more',
    act: async (app) => {
      const download = app.page.waitForEvent('download');
      await app.press(/^Export zone,/, 'Share file');
      const filePath = await (await download).path();
      await app.press('Timers', /^Recall Cleaning at/, 'More', /^Import file,/);
      await app.pickFile('Choose file', filePath);
    },
    expectedText: 'already has everything',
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
