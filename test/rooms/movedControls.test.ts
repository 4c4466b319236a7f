import { listControlledGroupIds } from '../../src/domain/edits/targetUsage';
import { updateDevice } from '../../src/domain/edits/deviceEdits';
import type { NodeKind } from '../fakes/mesh/nodeKinds';
import { createTestRoom } from '../support/testRoom';

/** "Office" with a light and a device of `kind`, and "Kitchen" with a light. */
async function createRooms(kind: NodeKind) {
  const office = await createTestRoom({ kinds: ['fixtureWithoutSensor', kind] });
  const { site, phone, session, clock, nodes } = office;
  const kitchenLight = site.mesh.addNode('fixtureWithoutSensor', { room: 'Kitchen' });
  const kitchenId = await site.commissionGroup(phone, 'Kitchen', [kitchenLight]);
  const deviceId = office.getDeviceId(nodes[1]);
  return {
    ...office,
    kitchenId,
    deviceId,
    addTo: (groupId: string) =>
      session.groups.changeMembers(groupId, { addedIds: [deviceId], removedIds: [] }),
    removeFrom: (groupId: string) =>
      session.groups.changeMembers(groupId, { addedIds: [], removedIds: [deviceId] }),
    /** The levels in Office and Kitchen after `trigger`, with the phone away. */
    async measureLevels(trigger: () => void) {
      await office.waitForSync();
      for (const { id } of session.groups.list) session.lights.setOn({ type: 'group', id }, false);
      await clock.advanceTime(10_000);
      await office.disconnectPhone();
      trigger();
      await clock.advanceTime(10_000);
      return [nodes[0], kitchenLight].map((light) => light.getLight().level);
    },
  };
}

describe('a wall switch whose last button was set to On', () => {
  async function createSwitchRooms() {
    const rooms = await createRooms('wallSwitch');
    const { session, deviceId, groupId, nodes } = rooms;
    const button = { switchDeviceId: deviceId, button: 4, action: 'on' } as const;
    session.switches.bind({ ...button, targetType: 'group', targetId: groupId });
    return {
      ...rooms,
      button,
      measurePress: () => rooms.measureLevels(() => nodes[1].pressButton(4)),
    };
  }

  it('switches only the room that it is ticked into', async () => {
    const { addTo, kitchenId, measurePress } = await createSwitchRooms();

    addTo(kitchenId);

    expect(await measurePress()).toEqual([0, 100]);
  });

  it('switches nothing while it is in no group', async () => {
    const { removeFrom, groupId, measurePress } = await createSwitchRooms();

    removeFrom(groupId);

    expect(await measurePress()).toEqual([0, 0]);
  });

  it('keeps the button when it leaves its group and returns', async () => {
    const { addTo, removeFrom, groupId, measurePress } = await createSwitchRooms();

    removeFrom(groupId);
    addTo(groupId);

    expect(await measurePress()).toEqual([100, 0]);
  });

  it('keeps the button when it leaves its group and then joins another', async () => {
    const { addTo, removeFrom, groupId, kitchenId, measurePress } = await createSwitchRooms();

    removeFrom(groupId);
    addTo(kitchenId);

    expect(await measurePress()).toEqual([0, 100]);
  });

  it('keeps a binding that the button was given while it had no group', async () => {
    const rooms = await createSwitchRooms();
    const { session, button, groupId, kitchenId } = rooms;

    rooms.removeFrom(groupId);
    session.switches.bind({ ...button, targetType: 'group', targetId: kitchenId });
    rooms.addTo(groupId);

    expect(await rooms.measurePress()).toEqual([0, 100]);
  });

  it('follows into the second group that an earlier release gave it, on leaving the first', async () => {
    const rooms = await createSwitchRooms();
    const { session, deviceId, groupId, kitchenId } = rooms;
    session.context.document.commit([updateDevice(deviceId, { groupIds: [groupId, kitchenId] })]);

    rooms.removeFrom(groupId);

    expect(await rooms.measurePress()).toEqual([0, 100]);
  });

  it('keeps the button when it is reset and added to another group', async () => {
    const { site, phone, nodes, kitchenId, measurePress } = await createSwitchRooms();
    nodes[1].factoryReset();

    await site.addDevices(phone, [nodes[1]], kitchenId);

    expect(await measurePress()).toEqual([0, 100]);
  });
});

it('keeps the default dim buttons while the only dimmable light is force-removed', async () => {
  const { session, nodes, getDeviceId } = await createTestRoom({
    kinds: ['fixtureWithoutSensor', 'onOffFixture', 'wallSwitch'],
  });

  session.removal.forceRemove(getDeviceId(nodes[0]));

  expect([...session.data.bindings.values()].map(({ action }) => action)).toContain('dimUp');
});

describe('a sensor that is ticked into a second room', () => {
  it('switches that room on', async () => {
    const { addTo, kitchenId, room, measureLevels } = await createRooms('ceilingSensor');

    addTo(kitchenId);

    expect(await measureLevels(() => room.setOccupied(true))).toEqual([0, 100]);
  });

  it('leaves its first room', async () => {
    const { addTo, kitchenId, session, deviceId } = await createRooms('ceilingSensor');

    addTo(kitchenId);

    expect(session.data.devices.get(deviceId)?.groupIds).toEqual([kitchenId]);
  });
});

it.each(['ceilingSensor', 'wallSwitch'] as const)(
  'a %s that a merge has left in two groups counts as controlling only the first',
  async (kind) => {
    const { session, deviceId, groupId, kitchenId } = await createRooms(kind);
    const { data, context } = session;

    context.document.commit([updateDevice(deviceId, { groupIds: [groupId, kitchenId] })]);

    expect(listControlledGroupIds(data, data.devices.get(deviceId))).toEqual([groupId]);
  },
);
