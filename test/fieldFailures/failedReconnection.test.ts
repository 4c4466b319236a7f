import { createTestSite } from '../support/testSite';

/** Adds a fixture whose Node Identity has expired, and whose connections fail once it is provisioned. */
async function addFixture({ failingConnectCount, hasOtherProxy }) {
  const site = createTestSite({ transport: 'ble', platform: 'android' });
  const phone = site.createPhoneWithZone();
  const groupId = phone.session.groups.create('Office', null);
  if (hasOtherProxy) await site.addDevices(phone, [site.mesh.addNode('fixture')], groupId);
  const fixture = site.mesh.addNode('fixture');
  const nodeRadio = phone.central.radio.getNodeRadio(fixture);
  nodeRadio.isIdentityExpired = true;
  site.mesh.onNodeEvent(({ type }) => {
    if (type === 'provisioned') nodeRadio.failingConnectCount = failingConnectCount;
  });
  const [device] = await site.addDevices(phone, [fixture], groupId);
  return device;
}

describe('when reconnecting after provisioning fails', () => {
  test.each([2, Infinity])(
    'configures the node through another proxy (%d failed attempts)',
    async (failingConnectCount) => {
      const device = await addFixture({ failingConnectCount, hasOtherProxy: true });

      expect(device.node.state).toBe('active');
    },
  );

  test("connects to the zone's only node at the third attempt, by its Network ID", async () => {
    const device = await addFixture({ failingConnectCount: 2, hasOtherProxy: false });

    expect(device.node.state).toBe('active');
  });
});
