import { ModelId } from '../../../src/mesh/models';
import { createCommissionedGroup } from '../../support/commissionedGroup';
import { findDevice } from '../../support/testSite';

test('a light leaves its group although a power cut lost the deleted subscription', async () => {
  const { site, phone, nodes } = await createCommissionedGroup([
    'oneElementFixture',
    'oneElementFixture',
  ]);
  const [node] = nodes;
  phone.session.devices.move([findDevice(phone, node).id], null);
  await site.clock.resolvePromise(phone.session.sync.waitForZone());

  node.cutPower();
  node.restorePower();
  await site.clock.advanceTime(60_000);

  expect(node.listSubscriptions(ModelId.ctlServer)).toEqual([]);
});
