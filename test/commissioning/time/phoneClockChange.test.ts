import { createTestRoom, HOUR_MS, UNTIL_VACANT_MS } from '../../support/testRoom';

describe("changing the phone's time during a connection", () => {
  test('does not stop the sampling of the lights', async () => {
    const { phone, session, clock, groupId, room } = await createTestRoom({ transport: 'ble' });
    room.setOccupied(true);
    await clock.advanceTime(10_000);
    expect(session.live.getGroup(groupId).onCount).toBe(2);
    room.setOccupied(false);
    await clock.advanceTime(60_000);

    phone.clockErrorMs = -HOUR_MS;
    await clock.advanceTime(UNTIL_VACANT_MS);

    expect(session.live.getGroup(groupId).onCount).toBe(0);
  });

  test('does not change the time that adding is expected to take', async () => {
    const { site, phone, session, clock, groupId } = await createTestRoom({ transport: 'ble' });
    const { addQueue } = session;
    const nodes = site.mesh.addNodes('fixture', 4);
    addQueue.add(
      nodes.map(({ uuid }) => ({ uuid, typeHint: null })),
      { groupId },
    );

    phone.clockErrorMs = HOUR_MS;
    await clock.waitUntil(() => addQueue.counts.remaining === 2);

    expect(addQueue.estimatedRemainingS).toBeLessThan(60);
  });
});
