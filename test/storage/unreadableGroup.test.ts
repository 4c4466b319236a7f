import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { createTestSite, findDevice } from '../support/testSite';

/** Commissions one fixture, truncates its group's stored record, and opens the zone again. */
async function createDamagedSite() {
  const site = createTestSite({ transport: 'fake' });
  const firstRun = site.createPhoneWithZone();
  const zoneId = firstRun.session.data.zone.id;
  const fixture = site.mesh.addNode('fixture');
  const groupId = await site.commissionGroup(firstRun, 'Office', [fixture]);
  const zoneFile = await exportZoneFile(site, firstRun);
  await site.disconnectPhone(firstRun);
  firstRun.keyValueStore.set(`zones/${zoneId}/groups/${groupId}`, '{"version":1,');

  const phone = firstRun.restart();
  phone.app.openZone(zoneId);
  await site.waitForSync(phone);
  const deviceId = findDevice(phone, fixture).id;
  const getSyncStatus = () => phone.session.sync.getProgress(deviceId).status;
  return { site, phone, zoneFile, deviceId, getSyncStatus };
}

test('sends no setting to a device whose group is unreadable', async () => {
  const { phone } = await createDamagedSite();
  const opcodes = phone.fakeTransport.sentMessages.map(({ opcode }) => opcode);
  expect(opcodes.filter((opcode) => !/_GET$|^TIME/.test(opcode))).toEqual([]);
});

test('counts the device as saved once an import restores its group', async () => {
  const { site, phone, zoneFile, getSyncStatus } = await createDamagedSite();
  expect(getSyncStatus()).not.toBe('saved');
  await importAndOpenZone(site, phone, zoneFile);
  await site.waitForSync(phone);
  expect(getSyncStatus()).toBe('saved');
});

test('configures the device once it joins another group', async () => {
  const { site, phone, deviceId, getSyncStatus } = await createDamagedSite();
  expect(getSyncStatus()).not.toBe('saved');
  const { groups } = phone.session;
  groups.changeMembers(groups.create('Studio'), { addedIds: [deviceId], removedIds: [] });
  await site.waitForSync(phone);
  expect(getSyncStatus()).toBe('saved');
});
