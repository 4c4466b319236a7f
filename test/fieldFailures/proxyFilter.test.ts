import { createTestSite, findDevice } from '../support/testSite';

/** A group whose proxies hold one filter address, after the first proxy has lost power. */
async function changeProxy() {
  const site = createTestSite({ transport: 'ble' });
  const phone = site.createPhoneWithZone();
  // With the room's own TTL, the distant fixture's reports would not reach the phone at all.
  phone.session.tuner.dispose();
  const proxies = site.mesh.addNodes('fixture', 2);
  const distantFixture = site.mesh.addNode('fixture', { hopCount: 3 });
  for (const proxy of proxies) phone.central.radio.getNodeRadio(proxy).filterCapacity = 1;
  await site.commissionGroup(phone, 'Office', [distantFixture, ...proxies]);
  await site.clock.advanceTime(60_000);
  phone.central.dropConnections();
  await site.waitForConnection(phone);

  phone.central.connectedNodes[0].cutPower();
  await site.clock.advanceTime(10_000);
  return { site, phone, distantFixture, deviceId: findDevice(phone, distantFixture).id };
}

describe('after a proxy change', () => {
  test('sensor publications arrive', async () => {
    const { site, phone, distantFixture, deviceId } = await changeProxy();

    distantFixture.triggerMotion();
    await site.clock.advanceTime(500);

    expect(phone.session.live.getDevice(deviceId).isOccupied).toBe(true);
  });

  test('unicast replies arrive although the filter holds one address', async () => {
    const { site, phone, deviceId } = await changeProxy();

    await expect(
      site.clock.resolvePromise(phone.session.identifyDevice(deviceId)),
    ).resolves.toBeUndefined();
  });
});
