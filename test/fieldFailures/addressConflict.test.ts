import { ModelId } from '../../src/mesh/models';
import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { createTestSite, findDevice } from '../support/testSite';

/** Two phones claim one block, and the second adds its fixture while the first has no power. */
async function mergeWithSharedAddress() {
  const site = createTestSite({ transport: 'ble' });
  const phone = site.createPhoneWithZone();
  await site.addDevices(phone, site.mesh.addNodes('fixture', 2));
  const coWorker = site.createPhone();
  await importAndOpenZone(site, coWorker, await exportZoneFile(site, phone));

  const [older, newer] = site.mesh.addNodes('fixture', 2);
  const { installationId } = phone.session.context.document;
  const { unicastBlocks, nextAddress } = phone.session.data.installations.get(installationId);
  await site.commissionGroup(phone, 'Office', [older]);
  older.cutPower();
  await site.waitForConnection(coWorker);
  const { document } = coWorker.session.context;
  document.commit([
    {
      type: 'update',
      collection: 'installations',
      id: installationId,
      fields: { unicastBlocks: [] },
    },
    {
      type: 'update',
      collection: 'installations',
      id: document.installationId,
      fields: { unicastBlocks, nextAddress },
    },
  ]);
  const groupId = await site.commissionGroup(coWorker, 'Lobby', [newer]);
  coWorker.session.devices.rename(findDevice(coWorker, newer).id, 'Entrance');
  await site.disconnectPhone(coWorker);
  older.restorePower();

  await importAndOpenZone(site, phone, await exportZoneFile(site, coWorker));
  await site.waitForSync(phone);
  return { site, phone, older, newer, groupId };
}

test('marks the newer of two fixtures that two phones gave one address', async () => {
  const { phone, older, newer } = await mergeWithSharedAddress();
  expect(newer.address).toBe(older.address);
  expect([older, newer].map((node) => findDevice(phone, node).node.state)).toEqual([
    'active',
    'failed',
  ]);
});

test('adds the newer fixture again at a free address, with its name and group', async () => {
  const { site, phone, older, newer, groupId } = await mergeWithSharedAddress();
  const sharedAddress = older.address;
  void phone.session.addQueue.resumeDevice(findDevice(phone, newer).id);
  await site.clock.advanceTime(120_000);
  await site.waitForSync(phone);

  expect([older.address, newer.address === sharedAddress]).toEqual([sharedAddress, false]);
  expect(findDevice(phone, newer)).toMatchObject({
    name: 'Entrance',
    node: { state: 'active', isManaged: true },
  });
  expect(newer.listSubscriptions(ModelId.lightnessServer)).toContain(
    phone.session.data.groups.get(groupId).groupAddress,
  );
  expect(phone.session.sync.unsavedDeviceIds).toEqual([]);
});

test('receives from the older fixture after the repair, although the newer had higher sequence numbers', async () => {
  const { site, phone, older, newer } = await mergeWithSharedAddress();
  newer.state.nextSequence += 100_000;
  phone.session.addQueue.resumeDevice(findDevice(phone, newer).id);
  await site.clock.advanceTime(120_000);

  const identification = phone.session.identifyDevice(findDevice(phone, older).id);

  await expect(site.clock.resolvePromise(identification)).resolves.toBeUndefined();
});
