import { EVERY_DAY } from '../../../src/domain/programs/localTime';
import { createTestRoom, HOUR_MS, MINUTE_MS, UNTIL_VACANT_MS } from '../../support/testRoom';

/** The lights have the right time, and the phone has been connected to them for a minute. */
async function createRoomWithTimer(phoneErrorMs: number) {
  const office = await createTestRoom({ transport: 'ble' });
  const { phone, groupId } = office;
  office.createTimer('22:00');
  await office.disconnectPhone();
  phone.clockErrorMs = phoneErrorMs;
  const { timers } = phone.app.openZone(office.zoneId);
  await office.clock.advanceTime(MINUTE_MS);
  const target = { groupIds: [groupId], action: 'on' };
  const createTimer = (time: string) =>
    timers.create({ ...target, time, weekdays: EVERY_DAY, enabled: true });
  return { ...office, createTimer };
}

function getErrorMinutes(lights) {
  return lights.map(({ state }) => Math.abs(Math.round(state.time.errorMs / MINUTE_MS)));
}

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

  test("does not reach the lights' clocks with the next timer", async () => {
    const { phone, lights, createTimer, waitForSync } = await createRoomWithTimer(0);

    phone.clockErrorMs = 3 * HOUR_MS;
    createTimer('21:00');
    await waitForSync();

    expect(getErrorMinutes(lights)).toEqual([0, 0]);
  });

  test("leaves the lights' clocks right when it corrects the phone", async () => {
    const { phone, lights, createTimer, waitForSync } = await createRoomWithTimer(3 * HOUR_MS);

    phone.clockErrorMs = 0;
    createTimer('21:00');
    await waitForSync();

    expect(getErrorMinutes(lights)).toEqual([0, 0]);
  });

  test('ends the question when it corrects the phone', async () => {
    const { phone } = await createRoomWithTimer(3 * HOUR_MS);
    expect(phone.session.timers.clockDifferenceMs).not.toBeNull();

    phone.clockErrorMs = 0;

    expect(phone.session.timers.clockDifferenceMs).toBeNull();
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
