import { gunzipSync } from 'node:zlib';

import { DataPhone } from '../support/DataPhone';
import { exportZoneFile, importAndOpenZone, pickFile } from '../support/fileTransfer';
import { takeOverDevices } from '../support/takeOver';
import { createTestSite, findDevice } from '../support/testSite';

function countRenameCharacters(deviceCount) {
  const builder = DataPhone.createWithZone();
  const devices = Array.from({ length: deviceCount }, () => builder.addDevice());
  const { keyValueStore } = builder;
  const phone = createTestSite({ transport: 'ble' }).createPhone({
    keyValueStore,
    installationMarker: 'marker-1',
  });
  phone.app.openZone(builder.data.zone.id);
  const countBefore = keyValueStore.writtenCharacterCount;
  phone.session.devices.rename(devices[0].id, 'Desk');
  return keyValueStore.writtenCharacterCount - countBefore;
}

/** Returns the content of the phone's export, and of a second phone's export of that file. */
async function exportTwice(site, phone) {
  const firstFile = await exportZoneFile(site, phone);
  const receiver = site.createPhone();
  await pickFile(site, receiver, firstFile);
  await site.clock.resolvePromise(receiver.app.imports.apply());
  return [firstFile, await exportZoneFile(site, receiver)].map((file) =>
    JSON.parse(gunzipSync(file).toString()),
  );
}

test('writes as much for a rename at 500 devices as at 5', () => {
  const characterCount = countRenameCharacters(5);
  expect(characterCount).toBeGreaterThan(0);
  expect(countRenameCharacters(500)).toBe(characterCount);
});

test('writes no zone record for a slider move', async () => {
  const site = createTestSite({ transport: 'ble' });
  const phone = site.createPhoneWithZone();
  const fixture = site.mesh.addNode('oneElementFixture');
  const groupId = await site.commissionGroup(phone, 'Office', [fixture]);
  const writtenKeys = [];
  phone.keyValueStore.beforeWrite = (key) => writtenKeys.push(key);
  phone.session.lights.setLevel({ type: 'group', id: groupId }, 35);
  await site.clock.advanceTime(3000);
  expect(fixture.getLight().level).toBe(35);
  expect(writtenKeys.filter((key) => !/^log\/|\/identity$/.test(key))).toEqual([]);
});

test('exports an imported empty zone with equal content', async () => {
  const site = createTestSite({ transport: 'ble' });
  const [first, second] = await exportTwice(site, site.createPhoneWithZone());
  expect(second).toEqual(first);
});

test('exports the latest change, and again with equal content after an import', async () => {
  const site = createTestSite({ transport: 'ble' });
  const phone = site.createPhoneWithZone();
  const groupId = await site.commissionGroup(phone, 'Office', site.mesh.addNodes('fixture', 2));
  phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 120 });
  const [first, second] = await exportTwice(site, phone);
  expect(first.groups[0].occupancyTimeoutS).toBe(120);
  expect(second).toEqual(first);
});

describe('a phone that takes over a site', () => {
  async function importOnNewPhone(exportFile) {
    const site = createTestSite({ transport: 'fake' });
    const creator = site.createPhoneWithZone();
    const fixture = site.mesh.addNode('fixture');
    await site.commissionGroup(creator, 'Office', [fixture]);
    await site.clock.resolvePromise(exportFile(creator.app.library, creator.session.data.zone.id));
    await site.disconnectPhone(creator);
    const phone = site.createPhone();
    await importAndOpenZone(site, phone, creator.files.sharedFiles[0].bytes);
    await site.waitForSync(phone);
    return { site, phone, fixture };
  }

  const EXPORTS = [
    ['zone file', (library, id) => library.exportZone(id)],
    ['configuration database', (library, id) => library.exportCdb(id)],
  ] as const;

  test.each(EXPORTS)('sends no setting after importing its %s', async (_title, exportFile) => {
    const { phone } = await importOnNewPhone(exportFile);
    const opcodes = phone.fakeTransport.sentMessages.map((message) => message.opcode);
    expect(
      opcodes.filter((opcode) => !opcode.endsWith('_GET') && !opcode.startsWith('TIME')),
    ).toEqual([]);
  });

  test.each(EXPORTS)('dims a group after importing its %s', async (_title, exportFile) => {
    const { site, phone, fixture } = await importOnNewPhone(exportFile);
    phone.session.lights.setLevel({ type: 'group', id: phone.session.groups.list[0].id }, 35);
    await site.clock.advanceTime(3000);
    expect(fixture.getLight().level).toBe(35);
  });

  test('configures a fixture from a configuration database without resetting it', async () => {
    const { site, phone, fixture } = await importOnNewPhone((library, id) => library.exportCdb(id));
    const { id, deviceKey } = findDevice(phone, fixture).node;
    await takeOverDevices(site, phone, id);
    await site.clock.waitUntil(() => phone.session.sync.getProgress(id).status === 'saved', 60_000);
    expect(findDevice(phone, fixture).node).toMatchObject({ isManaged: true, deviceKey });
  });
});
