import { createCommissionedGroup } from '../../support/commissionedGroup';

describe('a unified group whose replay lists have only their reserve left', () => {
  const createFullGroup = () =>
    createCommissionedGroup(['fixture', 'fixture'], { nodeOptions: { replayListSize: 3 } });

  it('refuses another sensor', async () => {
    const { site, phone, groupId } = await createFullGroup();
    const [device] = await site.addDevices(phone, [site.mesh.addNode('ceilingSensor')]);

    expect(() => phone.session.devices.move([device.id], groupId)).toThrow('replayListFull');
  });

  it('leaves a device that is added to it ungrouped', async () => {
    const { site, phone, groupId } = await createFullGroup();
    const node = site.mesh.addNode('fixture');

    const [device] = await site.addDevices(phone, [node], groupId);

    expect(device.groupIds).toEqual([]);
    expect(phone.session.addQueue.getItem(node.uuid)?.groupViolation?.code).toBe('replayListFull');
  });
});

describe('a light that has refused a subscription', () => {
  async function overflowSubscriptionList() {
    const { site, phone, deviceIds } = await createCommissionedGroup(['oneElementFixture'], {
      nodeOptions: { subscriptionCapacity: 1 },
    });
    const { groups, sync } = phone.session;
    const joinNewGroup = (name: string) =>
      groups.changeMembers(groups.create(name), { addedIds: deviceIds, removedIds: [] });
    joinNewGroup('Second');
    await site.waitForSync(phone);
    return { syncState: sync.getProgress(deviceIds[0]), joinNewGroup };
  }

  it('fails with its full list as the cause', async () => {
    const { syncState } = await overflowSubscriptionList();

    expect(syncState.cause).toBe('subscriptionListFull');
  });

  it('cannot join a further group', async () => {
    const { joinNewGroup } = await overflowSubscriptionList();

    expect(() => joinNewGroup('Third')).toThrow('subscriptionListFull');
  });
});
