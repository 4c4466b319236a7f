import { readZoneOverview, updateZoneOverview } from '../../src/stores/zoneOverview';
import { CDB_SAMPLE, readSample, TEMPLATE_SAMPLE, ZONE_SAMPLE } from '../files/sampleFiles';
import { DataPhone } from '../support/DataPhone';
import { importAndOpenZone, pickFile } from '../support/fileTransfer';
import { createTestSite } from '../support/testSite';

function createPhone() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhone();
  const { imports, library } = phone.app;
  const apply = (options) => site.clock.resolvePromise(imports.apply(options));
  return { site, phone, imports, library, apply };
}

/** A phone with the sample zone, edited `editCount` times, and a preview of a co-worker's one edit. */
async function createMergePreview(editCount) {
  const context = createPhone();
  await importAndOpenZone(context.site, context.phone, readSample(ZONE_SAMPLE));
  const { data } = context.phone.session;
  context.phone.app.closeZone();
  for (let index = 0; index < editCount; index++)
    context.library.renameZone(data.zone.id, `Site ${index}`);
  const peer = new DataPhone(2);
  peer.importZone(readSample(ZONE_SAMPLE));
  peer.addGroup('Lobby');
  await pickFile(context.site, context.phone, peer.exportZone());
  return { ...context, data };
}

test('previews a zone without storing it', async () => {
  const { site, phone } = createPhone();
  expect(await pickFile(site, phone, readSample(ZONE_SAMPLE))).toMatchObject({
    status: 'preview',
    preview: { kind: 'zone', zoneName: 'Office', isNewZone: true, deviceCount: 2 },
  });
  expect(phone.restart().app.library.zones).toEqual([]);
});

test('adds the previewed zone to the list, with no export reminder', async () => {
  const { site, phone, library, apply } = createPhone();
  await pickFile(site, phone, readSample(ZONE_SAMPLE));
  await apply();
  expect(library.zones).toMatchObject([
    { name: 'Office', deviceCount: 2, unexportedDeviceCount: 0 },
  ]);
});

test('previews a file that another app opens, and discards its copy', async () => {
  const { site, phone, imports } = createPhone();
  phone.files.openFile('mail.gz', readSample(TEMPLATE_SAMPLE));
  await site.clock.waitUntil(() => imports.state.status === 'preview');
  expect([imports.state.preview.kind, phone.files.discardedFileNames]).toEqual([
    'template',
    ['mail.gz'],
  ]);
});

test('stays idle when the picker is cancelled', async () => {
  const { imports } = createPhone();
  await imports.pickFile('zone');
  expect(imports.state.status).toBe('idle');
});

test('shows no preview for a file dismissed while it is read', async () => {
  const { site, phone, imports } = createPhone();
  phone.files.openFile('mail.gz', readSample(ZONE_SAMPLE));
  expect(imports.state.status).toBe('reading');
  imports.dismiss();
  await site.clock.advanceTime(1000);
  expect(imports.state.status).toBe('idle');
});

test('says that a template was picked where a zone was expected', async () => {
  const { site, phone } = createPhone();
  expect((await pickFile(site, phone, readSample(TEMPLATE_SAMPLE))).error.problem).toEqual({
    code: 'wrongKind',
    expected: 'zone',
    actual: 'template',
  });
});

test('does not merge a file with a lower revision unconfirmed', async () => {
  const { imports, data, apply } = await createMergePreview(2);
  await apply();
  expect(imports.state).toMatchObject({ status: 'preview', preview: { needsConfirmation: true } });
  expect(data.groups.size).toBe(2);
});

test('merges a file with a lower revision once confirmed', async () => {
  const { data, apply } = await createMergePreview(2);
  await apply({ isOlderFileConfirmed: true });
  expect([data.zone.name, data.groups.size]).toEqual(['Site 1', 3]);
});

test('keeps every edit made while the merge runs', async () => {
  const { site, imports, library, data, apply } = await createMergePreview(0);
  let editCount = 0;
  const editWhileApplying = () => {
    if (imports.state.status !== 'applying') return;
    library.renameZone(data.zone.id, `Edit ${++editCount}`);
    site.clock.startTimer(0, editWhileApplying);
  };
  site.clock.startTimer(0, editWhileApplying);
  await apply({ isOlderFileConfirmed: true });
  expect([data.zone.name, data.groups.size]).toEqual([`Edit ${editCount}`, 3]);
});

test('returns to the preview when the disk is full', async () => {
  const { phone, imports, data, apply } = await createMergePreview(0);
  phone.keyValueStore.beforeWrite = () => {
    throw new Error('No space left on device');
  };
  await apply({ isOlderFileConfirmed: true });
  expect(imports.state).toMatchObject({ status: 'preview', error: { code: 'writeFailed' } });
  expect(data.groups.size).toBe(2);
});

test('names the zone that a configuration database duplicates', async () => {
  const { site, phone } = createPhone();
  await importAndOpenZone(site, phone, readSample(ZONE_SAMPLE));
  expect((await pickFile(site, phone, readSample(CDB_SAMPLE))).preview).toMatchObject({
    kind: 'cdb',
    isNewZone: true,
    sameNetworkZoneName: 'Office',
  });
});

test('marks a closed zone as unsaved when a merge changes it', async () => {
  const { phone, library, apply, data } = await createMergePreview(0);
  const { local } = library.repository.openZone(data.zone.id);
  updateZoneOverview(local, { hasUnsavedChanges: false }, phone.services.log);

  await apply();

  expect(readZoneOverview(library.zones[0].local).hasUnsavedChanges).toBe(true);
});
