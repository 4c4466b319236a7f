import { createCommissionedGroup } from '../../support/commissionedGroup';
import { findDevice, TRANSPORT_KINDS } from '../../support/testSite';

async function createRoom(transport) {
  const kinds = ['fixture', 'fixture', 'fixture', 'wallSwitch'];
  const { site, phone, nodes, groupId } = await createCommissionedGroup(kinds, { transport });
  const [fixtures, wallSwitch] = [nodes.slice(0, 3), nodes[3]];
  await site.clock.advanceTime(5000);
  const getGroup = () => phone.session.live.getGroup(groupId);
  return { site, phone, fixtures, wallSwitch, groupId, getGroup };
}

describe.each(TRANSPORT_KINDS)('StatePoller over the %s transport', (transport) => {
  it('reads the state of lights that have just been added', async () => {
    const room = await createRoom(transport);
    expect(room.getGroup()).toMatchObject({ level: 0, lightCount: 3, control: 'automatic' });
  });

  it('shows within 4 s that a wall switch turned a group on', async () => {
    const room = await createRoom(transport);
    room.wallSwitch.pressButton(1);
    await room.site.clock.advanceTime(4000);
    expect(room.getGroup().onCount).toBe(3);
  });

  it('shows within 4 s that motion turned a group on', async () => {
    const room = await createRoom(transport);
    room.fixtures[0].triggerMotion();
    await room.site.clock.advanceTime(4000);
    expect(room.getGroup().onCount).toBe(3);
  });

  it('shows that a group timed out, which no message announces', async () => {
    const room = await createRoom(transport);
    room.fixtures[0].triggerMotion();
    await room.site.clock.advanceTime(16 * 60_000);
    expect(room.getGroup().onCount).toBe(0);
  });

  it('marks a device without power as offline', async () => {
    const room = await createRoom(transport);
    room.fixtures[2].cutPower();
    await room.site.clock.advanceTime(90_000);
    expect(room.getGroup().offlineCount).toBe(1);
  });

  it('marks a device online again when its power returns', async () => {
    const room = await createRoom(transport);
    room.fixtures[2].cutPower();
    await room.site.clock.advanceTime(90_000);
    room.fixtures[2].restorePower();
    await room.site.clock.advanceTime(60_000);
    expect(room.getGroup().offlineCount).toBe(0);
  });

  it('keeps a device online that has lost its bindings', async () => {
    const room = await createRoom(transport);
    room.fixtures[2].clearBindings();
    await room.site.clock.advanceTime(90_000);
    const { id } = findDevice(room.phone, room.fixtures[2]);
    expect(room.phone.session.live.getDevice(id).isOnline).toBe(true);
  });
});

it('sends at most about one request a second to an idle zone', async () => {
  const room = await createRoom('fake');
  const { sentMessages } = room.phone.fakeTransport;
  const countBefore = sentMessages.length;
  await room.site.clock.advanceTime(100_000);
  expect(sentMessages.length - countBefore).toBeLessThanOrEqual(110);
});
