import { createTestSite } from '../support/testSite';

test('dims a group when the first device added was a battery sensor that is no proxy', async () => {
  const site = createTestSite({ transport: 'ble' });
  const phone = site.createPhoneWithZone();
  const sensor = site.mesh.addNode('batteryCeilingSensor');
  await site.addDevices(phone, [sensor]);
  sensor.state.config.isProxyEnabled = false;
  const fixture = site.mesh.addNode('fixture');
  const groupId = await site.commissionGroup(phone, 'Office', [fixture]);

  phone.session.lights.setLevel({ type: 'group', id: groupId }, 37);
  await site.clock.advanceTime(3000);

  expect(fixture.getLight().level).toBe(37);
});
