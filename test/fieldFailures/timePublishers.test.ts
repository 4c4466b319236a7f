import { ZONE_ADDRESS } from '../../src/domain/planning/sceneRecall';
import { EVERY_DAY } from '../../src/domain/programs/localTime';
import { ModelId } from '../../src/mesh/models';
import { createTestSite } from '../support/testSite';

/** Groups of two lights with 64 entries and a timer, so that every light publishes the time. */
function createSite() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const { session } = phone;
  const addGroups = async (count: number) => {
    for (let index = 0; index < count; index++) {
      const nodes = site.mesh.addNodes('fixtureWithoutSensor', 2, { replayListSize: 64 });
      const targetId = await site.commissionGroup(phone, `Room ${session.data.groups.size}`, nodes);
      const target = { targetType: 'group', targetId, action: 'off' } as const;
      session.timers.create({ ...target, time: '20:00', weekdays: EVERY_DAY, enabled: true });
    }
    await site.waitForSync(phone);
  };
  const isReceivingTime = () =>
    site.mesh.nodes[0].listSubscriptions(ModelId.timeServer).includes(ZONE_ADDRESS);
  return { addGroups, isReceivingTime };
}

test('a light stops receiving the time when the publishers could fill its replay list', async () => {
  const { addGroups, isReceivingTime } = createSite();
  await addGroups(18);
  expect(isReceivingTime()).toBe(true);
  await addGroups(1);
  expect(isReceivingTime()).toBe(false);
});
