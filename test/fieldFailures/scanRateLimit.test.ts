import { createTestSite } from '../support/testSite';

function createAndroidSite() {
  const site = createTestSite({ transport: 'ble', platform: 'android' });
  return { site, phone: site.createPhoneWithZone() };
}

/** Each return to the foreground needs a new scan, so the last one has to wait for the limit. */
function exhaustScanStarts(phone) {
  for (let count = 0; count < 6; count++) {
    phone.system.setForeground(false);
    phone.system.setForeground(true);
  }
}

describe("Android's limit of five scan starts in 30 s", () => {
  test('refuses no start while 20 fixtures are added', async () => {
    const { site, phone } = createAndroidSite();

    await site.commissionGroup(phone, 'Office', site.mesh.addNodes('fixture', 20));

    expect(phone.central.refusedScanCount).toBe(0);
  });

  test('never reads as "No devices found"', async () => {
    const { site, phone } = createAndroidSite();
    const fixture = site.mesh.addNode('fixture');
    const { discovery } = phone.session;
    exhaustScanStarts(phone);

    discovery.start();
    await site.clock.advanceTime(20_000);
    expect([phone.central.isScanning, discovery.hasFoundNothing]).toEqual([false, false]);

    await site.clock.advanceTime(15_000);
    expect(discovery.uuids).toEqual([fixture.uuid]);
  });

  test('fails no device that is added while the scan has to wait', async () => {
    const { site, phone } = createAndroidSite();
    exhaustScanStarts(phone);

    const [device] = await site.addDevices(phone, [site.mesh.addNode('fixture')]);

    expect(device.node.state).toBe('active');
  });
});
