import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { createTestSite, findDevice } from '../support/testSite';

test('names the full replay list when a fixture ignores a fourth phone', async () => {
  const site = createTestSite({ transport: 'ble' });
  const creator = site.createPhoneWithZone();
  const fixture = site.mesh.addNode('oneElementFixture', { replayListSize: 3, hopCount: 2 });
  await site.commissionGroup(creator, 'Office', [site.mesh.addNode('oneElementFixture'), fixture]);
  const deviceId = findDevice(creator, fixture).id;
  const file = await exportZoneFile(site, creator);
  await site.disconnectPhone(creator);

  const findings = [];
  for (const phone of [site.createPhone(), site.createPhone(), site.createPhone()]) {
    await importAndOpenZone(site, phone, file);
    await site.waitForSync(phone);
    const { diagnostics, deviceCheck } = phone.session;
    await site.clock.resolvePromise(deviceCheck.checkDevices([deviceId]), 30_000);
    findings.push(diagnostics.listFindings(deviceId));
    await site.disconnectPhone(phone);
  }

  expect(findings).toEqual([[], [], [{ kind: 'noResponse', cause: 'replayListFull' }]]);
});
