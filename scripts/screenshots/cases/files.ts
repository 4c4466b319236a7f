import { test } from '@playwright/test';

import type { AppDriver } from '../AppDriver';
import { defineCases } from '../defineCases';

const SAMPLE_DIRECTORY = 'test/files/samples';
const TEMPLATE_FILE = `${SAMPLE_DIRECTORY}/format1.template.json.gz`;
const CDB_FILE = `${SAMPLE_DIRECTORY}/export.cdb.json`;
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

/** Each edit starts and ends on a tab of the zone. */
type ZoneEdit = (app: AppDriver) => Promise<void>;

const addTimer: ZoneEdit = (app) => app.press('Timers', 'Add timer', 'Save');
const enableTimer: ZoneEdit = (app) => app.press('Timers', /^Recall Cleaning at/);
const deleteTimer: ZoneEdit = (app) =>
  app.press('Timers', /^6:30.pm, /, 'Delete timer', 'Delete timer');
const createGroup: ZoneEdit = async (app) => {
  await app.press('Groups', 'Add', 'New group', 'Classroom', 'Create group');
  await app.waitForText('Boardroom Light 1');
  await app.press('Back');
};
const deleteEveningScene: ZoneEdit = (app) =>
  app.press('Scenes', 'Edit Evening', 'Delete scene', 'Delete scene');
const deleteKitchen: ZoneEdit = (app) =>
  app.press('Groups', /^Kitchen, /, 'Group options', 'Delete', 'Delete group');
const bindEveningScene: ZoneEdit = async (app) => {
  await openBoardroomSwitch(app);
  await app.press('Button 5', 'Presentation', 'Evening');
  await app.page.getByText('Choose a scene').waitFor({ state: 'hidden' });
  await app.press('Save', 'Back');
};

function setKitchenTimeout(timeoutText: string): ZoneEdit {
  return async (app) => {
    await app.press('Groups', /^Kitchen, /, /^Sensor settings/);
    await app.typeText(/^Timeout/, timeoutText);
    await app.page.keyboard.press('Tab');
    await app.press('Save', 'Back');
  };
}

async function openBoardroomSwitch(app: AppDriver): Promise<void> {
  await app.press('Devices');
  await app.typeText(/^Search/, 'Boardroom Switch');
  await app.press(/^Boardroom Switch,/);
}

/** Edits two copies of the sample office, then opens the file of one in the other. */
async function previewMerge(
  app: AppDriver,
  { fileEdits, localEdits }: { fileEdits: ZoneEdit[]; localEdits: ZoneEdit[] },
): Promise<void> {
  for (const edit of fileEdits) await edit(app);
  await app.press('More');
  const filePath = await exportZone(app);
  await app.startApp({
    path: '',
    arrange: (simulator) => void (simulator.services.installationMarker = 'second phone'),
  });
  for (const edit of localEdits) await edit(app);
  await app.press('More', /^Import file,/);
  await app.pickFile('Choose file', filePath);
}

const addOnTimer: ZoneEdit = (app) =>
  app.simulate(({ launcher, ids }) => {
    const timer = { time: '05:00', weekdays: 0x7f, groupIds: [ids.groups.Kitchen ?? ''] };
    launcher.launchApp().app?.session?.timers.create({ ...timer, action: 'on', enabled: true });
  });
const addOffTimer: ZoneEdit = (app) =>
  app.simulate(({ launcher, ids }) => {
    const timer = { time: '05:00', weekdays: 0x7f, groupIds: [ids.groups.Kitchen ?? ''] };
    launcher.launchApp().app?.session?.timers.create({ ...timer, action: 'off', enabled: true });
  });

function previewConflictingTimers(app: AppDriver): Promise<void> {
  return previewMerge(app, { fileEdits: [addOnTimer], localEdits: [addOffTimer] });
}

function previewOlderFile(app: AppDriver): Promise<void> {
  return previewMerge(app, { fileEdits: [enableTimer], localEdits: [addTimer, createGroup] });
}

async function openCdbSyncStatus(app: AppDriver): Promise<void> {
  await app.pickFile('Choose file', CDB_FILE);
  await app.press('Import zone', 'Open zone', 'More', /^Sync status/);
}

/** Imports the sample database, whose light has only its OnOff Server bound. */
async function openLimitedGroup(app: AppDriver): Promise<void> {
  await app.pickFile('Choose file', CDB_FILE);
  await app.press('Import zone', 'Open zone', /^Open office, /);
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
    path: '',
    act: (app) =>
      previewMerge(app, { fileEdits: [enableTimer, deleteTimer, addTimer], localEdits: [] }),
    expectedText: 'Only what is listed',
  },
  conflicts: {
    path: '',
    act: (app) => previewMerge(app, { fileEdits: [createGroup], localEdits: [createGroup] }),
    expectedText: 'Two groups had this name',
  },
  'conflicting-timers': {
    path: '',
    act: previewConflictingTimers,
    expectedText: 'Two timers would',
  },
  'conflicting-timers-merged': {
    path: '',
    act: async (app) => {
      await previewConflictingTimers(app);
      await app.press('Merge into zone', 'Import anyway', 'Done', 'Timers');
    },
    expectedText: 'Conflicts with another timer',
  },
  'both-changed': {
    path: '',
    act: (app) =>
      previewMerge(app, {
        fileEdits: [setKitchenTimeout('5 min'), deleteEveningScene],
        localEdits: [setKitchenTimeout('18 min'), bindEveningScene],
      }),
    expectedText: 'Changed on both phones',
    isMainScreen: true,
  },
  restore: {
    path: '',
    act: async (app) => {
      await previewMerge(app, {
        fileEdits: [],
        localEdits: [deleteTimer, deleteKitchen, deleteEveningScene],
      });
      await app.press(/^Kitchen, Group/);
    },
    expectedText: 'Only what is listed',
    isMainScreen: true,
  },
  'unnamed-file': {
    scenario: 'fresh',
    path: '/',
    act: (app) => app.openUnnamedFile(ZONE_FILE),
    expectedText: 'Import zone',
  },
  'older-file': { path: '', act: previewOlderFile, expectedText: 'Older than your copy' },
  'older-file-confirmation': {
    path: '',
    act: async (app) => {
      await previewOlderFile(app);
      await app.press('Merge into zone');
    },
    expectedText: 'Import an older file?',
  },
  'removed-binding-target': {
    path: '',
    act: async (app) => {
      await previewMerge(app, { fileEdits: [bindEveningScene], localEdits: [deleteEveningScene] });
      await app.press('Merge into zone', 'Import anyway', 'Done');
      await openBoardroomSwitch(app);
    },
    expectedText: /^Removed$/,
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
    act: (app) => app.pickFile('Choose file', CDB_FILE),
    expectedText: 'another app',
  },
  'cdb-limited-control': {
    path: '/import',
    act: openLimitedGroup,
    expectedText: 'Limited control',
  },
  'cdb-sync-status': {
    path: '/import',
    act: openCdbSyncStatus,
    expectedText: 'Not taken over yet',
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
  apply: {
    path: 'templates',
    act: openSampleTemplate,
    expectedText: 'Only what is listed',
    isMainScreen: true,
  },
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
