import { updateNode } from '../../src/domain/edits/nodeEdits';
import { ZONE_ADDRESS } from '../../src/domain/planning/sceneRecall';
import { EVERY_DAY } from '../../src/domain/programs/localTime';
import { ModelId } from '../../src/mesh/models';
import { createTestSite } from '../support/testSite';

/** Groups of two lights with 64 entries and a timer, so that every light publishes the time. */
function createSite() {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const { session } = phone;
  const addGroups = async (count: number, { hasTimer = true } = {}) => {
    for (let index = 0; index < count; index++) {
      const nodes = site.mesh.addNodes('fixtureWithoutSensor', 2, { replayListSize: 64 });
      const groupId = await site.commissionGroup(phone, `Room ${session.data.groups.size}`, nodes);
      const target = { groupIds: [groupId], action: 'off' } as const;
      session.timers.create({ ...target, time: '20:00', weekdays: EVERY_DAY, enabled: hasTimer });
    }
    await site.waitForSync(phone);
  };
  const isReceivingTime = () =>
    site.mesh.nodes[0].listSubscriptions(ModelId.timeServer).includes(ZONE_ADDRESS);
  /** Up to format 3, a node has no `earlierPhoneCount`. */
  const removeHistory = () =>
    session.context.document.commit(
      [...session.data.nodes.keys()].map((id) => updateNode(id, { earlierPhoneCount: undefined })),
    );
  return { session, addGroups, isReceivingTime, removeHistory };
}

test('a light stops receiving the time when the publishers could fill its replay list', async () => {
  const { addGroups, isReceivingTime } = createSite();
  await addGroups(18);
  expect(isReceivingTime()).toBe(true);
  await addGroups(1);
  expect(isReceivingTime()).toBe(false);
});

test('a light of an earlier release goes on receiving the time', async () => {
  const { addGroups, isReceivingTime, removeHistory } = createSite();
  await addGroups(1);
  removeHistory();
  await addGroups(18);
  expect(isReceivingTime()).toBe(true);
});

test('groups without a schedule take no entries in the lights of an earlier release', async () => {
  const { session, addGroups, removeHistory } = createSite();
  await addGroups(1);
  await addGroups(32, { hasTimer: false });
  removeHistory();
  expect(session.replayLists.lights).toHaveLength(0);
});

test('the lights that cannot receive the time are named', async () => {
  const { session, addGroups } = createSite();
  await addGroups(18);
  expect(session.timers.lightsWithoutSharedTime).toHaveLength(0);
  await addGroups(1);
  expect(session.timers.lightsWithoutSharedTime).toHaveLength(38);
});
