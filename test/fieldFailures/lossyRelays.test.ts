import { createTestSite } from '../support/testSite';

test.each([
  ['ios', 1],
  ['android', 2],
])('adds ten nodes at 30%% relay loss over their direct links (%s)', async (platform, seed) => {
  const site = createTestSite({ transport: 'ble', platform, seed });
  const phone = site.createPhoneWithZone();
  const groupId = await site.commissionGroup(phone, 'Office', [site.mesh.addNode('fixture')]);
  const fixtures = site.mesh.addNodes('fixture', 10, { hopCount: 4 });
  phone.central.radio.lossRate = 0.3;

  const devices = await site.addDevices(phone, fixtures, groupId);

  expect(devices.map(({ node }) => node.state)).toEqual(Array(10).fill('active'));
});
