import { createPopulatedPhone } from '../support/DataPhone';
import { createTestSite } from '../support/testSite';
import { exportZoneFile } from '../support/fileTransfer';

function createPhoneWithDevices() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhone({
    keyValueStore: createPopulatedPhone().keyValueStore,
    installationMarker: 'marker-1',
  });
  return { site, phone, library: phone.app.library };
}

test('names new zones "My Lights" and "My Lights 2"', () => {
  const { library } = createTestSite({ transport: 'fake' }).createPhone().app;
  library.createZone();
  library.createZone();
  expect(library.zones.map((zone) => zone.name)).toEqual(['My Lights', 'My Lights 2']);
});

test('shares a renamed zone under a safe file name', async () => {
  const { site, phone, library } = createPhoneWithDevices();
  library.renameZone(library.zones[0].id, ' Floor 1/2 ');
  await exportZoneFile(site, phone);
  expect(phone.files.sharedFiles).toMatchObject([
    { name: 'Floor 1-2.zone.json.gz', mimeType: 'application/gzip' },
  ]);
});

test('ends the export reminder once the zone is shared', async () => {
  const { site, phone, library } = createPhoneWithDevices();
  const countBefore = library.zones[0].unexportedDeviceCount;
  await exportZoneFile(site, phone);
  expect([countBefore, phone.restart().app.library.zones[0].unexportedDeviceCount]).toEqual([2, 0]);
});

test('keeps the export reminder when sharing fails', async () => {
  const { site, phone, library } = createPhoneWithDevices();
  phone.files.shareError = new Error('Share sheet failed');
  await expect(exportZoneFile(site, phone)).rejects.toThrow('Share sheet failed');
  expect(library.zones[0].unexportedDeviceCount).toBe(2);
});
