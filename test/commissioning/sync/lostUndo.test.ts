import { ModelId } from '../../../src/mesh/models';
import { createTestSite, findDevice } from '../../support/testSite';

test('a light leaves its group although a power cut lost the deleted subscription', async () => {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const node = site.mesh.addNode('oneElementFixture');
  await site.commissionGroup(phone, 'Office', [node, site.mesh.addNode('oneElementFixture')]);
  phone.session.devices.move([findDevice(phone, node).id], null);
  await site.clock.resolvePromise(phone.session.sync.waitForZone());

  node.cutPower();
  node.restorePower();
  await site.clock.advanceTime(60_000);

  expect(node.listSubscriptions(ModelId.ctlServer)).toEqual([]);
});
