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

  it('reads the level of a new light that reports none while it is configured', async () => {
    const { site, phone, groupId } = await createCommissionedGroup(['onOffFixture'], { transport });
    await site.clock.advanceTime(5000);
    expect(phone.session.live.getGroup(groupId).level).toBe(0);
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
    await room.site.clock.advanceTime(4000);
    expect(room.getGroup().onCount).toBe(3);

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
    expect(room.getGroup().offlineCount).toBe(1);

    room.fixtures[2].restorePower();
    await room.site.clock.advanceTime(60_000);
    expect(room.getGroup().offlineCount).toBe(0);
  });

  it('keeps a device online that has lost its bindings, unlike one without power', async () => {
    const room = await createRoom(transport);
    const [, unbound, unpowered] = room.fixtures;
    unbound.clearBindings();
    unpowered.cutPower();
    await room.site.clock.advanceTime(90_000);
    const onlineStates = [unbound, unpowered].map(
      (node) => room.phone.session.live.getDevice(findDevice(room.phone, node).id).isOnline,
    );
    expect(onlineStates).toEqual([true, false]);
  });
});

it('polls an idle zone with at most about one request a second', async () => {
  const room = await createRoom('fake');
  const { sentMessages } = room.phone.fakeTransport;
  const countBefore = sentMessages.length;
  await room.site.clock.advanceTime(100_000);
  const requestCount = sentMessages.length - countBefore;
  expect(requestCount).toBeGreaterThanOrEqual(50);
  expect(requestCount).toBeLessThanOrEqual(110);
});
