import { EVERY_DAY } from '../../../src/domain/programs/localTime';
import { createTestRoom, HOUR_MS, MINUTE_MS } from '../../support/testRoom';
import { createTestSite } from '../../support/testSite';

const VISIT_MS = 30_000;

async function createRoom() {
  const office = await createTestRoom({ transport: 'ble', kinds: Array(3).fill('fixture') });
  const timerId = office.createTimer('22:00');
  await office.disconnectPhone();
  return {
    ...office,
    timerId,
    getErrorMinutes: () =>
      office.lights.map(({ state }) => Math.abs(Math.round(state.time.errorMs / MINUTE_MS))),
    async connectPhone() {
      const session = office.phone.app.openZone(office.zoneId);
      await office.clock.advanceTime(VISIT_MS);
      return session;
    },
  };
}

function cyclePower(lights) {
  for (const light of lights) light.cutPower();
  for (const light of lights) light.restorePower();
}

describe('a phone whose clock is 3 hours fast', () => {
  async function createRoomWithFastPhone() {
    const office = await createRoom();
    office.phone.clockErrorMs = 3 * HOUR_MS;
    return office;
  }

  test('leaves the clocks of the lights alone', async () => {
    const office = await createRoomWithFastPhone();

    await office.connectPhone();

    expect(office.getErrorMinutes()).toEqual([0, 0, 0]);
  });

  test('reports the difference', async () => {
    const office = await createRoomWithFastPhone();

    const { timers } = await office.connectPhone();

    expect(timers.clockDifferenceMs / HOUR_MS).toBeCloseTo(-3);
  });

  test('saves a timer without changing the time', async () => {
    const office = await createRoomWithFastPhone();
    const { timers } = office.phone.app.openZone(office.zoneId);

    timers.edit(office.timerId, { time: '21:00' });
    await office.waitForSync();

    expect(office.getErrorMinutes()).toEqual([0, 0, 0]);
  });

  test('gives a light that lost its clock the time of the others', async () => {
    const office = await createRoomWithFastPhone();
    cyclePower([office.lights[0]]);

    await office.connectPhone();

    expect(office.getErrorMinutes()).toEqual([0, 0, 0]);
  });

  test('sets the clocks once the user confirms its time', async () => {
    const office = await createRoomWithFastPhone();
    const { timers } = await office.connectPhone();

    timers.confirmPhoneTime();
    await office.clock.advanceTime(VISIT_MS);

    expect(office.getErrorMinutes()).toEqual([180, 180, 180]);
  });
});

test('one wrong clock among right ones is corrected without a question', async () => {
  const office = await createRoom();
  office.lights[0].state.time.errorMs = HOUR_MS;

  await office.connectPhone();

  expect(office.getErrorMinutes()).toEqual([0, 0, 0]);
});

test('a drift of 2 minutes is corrected without a question', async () => {
  const office = await createRoom();
  for (const light of office.lights) light.state.time.errorMs = 2 * MINUTE_MS;

  await office.connectPhone();

  expect(office.getErrorMinutes()).toEqual([0, 0, 0]);
});

test('entries are written again on the next visit when the first ends after Time Set', async () => {
  const { phone, zoneId, clock, lights, connectPhone } = await createRoom();
  cyclePower(lights);
  const stopIgnoring = lights[0].addFault({ effect: 'ignore', opcode: 'SCHEDULER_GET' });
  await connectPhone();
  phone.app.closeZone();
  stopIgnoring();
  const writerAddresses = new Set<number>();

  phone.app.openZone(zoneId).context.transport.onMessage(({ opcode, src }) => {
    if (opcode === 'SCHEDULER_ACTION_STATUS') writerAddresses.add(src);
  });
  await clock.advanceTime(VISIT_MS);

  expect([...writerAddresses]).toEqual([lights[0].address]);
});

describe('Check devices', () => {
  async function checkAfterPowerCut() {
    const office = await createRoom();
    const session = await office.connectPhone();
    const light = office.lights[2];
    light.state.time = null;
    await office.clock.resolvePromise(session.deviceCheck.checkZone());
    const listFindings = () => session.diagnostics.listFindings(office.getDeviceId(light));
    return { ...office, session, listFindings };
  }

  test('reports a lost clock', async () => {
    const { listFindings } = await checkAfterPowerCut();

    expect(listFindings()).toEqual([{ kind: 'clockLost' }]);
  });

  test('drops the finding once the light has no timer', async () => {
    const { session, timerId, waitForSync, listFindings } = await checkAfterPowerCut();

    session.timers.delete(timerId);
    await waitForSync();

    expect(listFindings()).toEqual([]);
  });

  test('drops the finding once the clock is set', async () => {
    const { session, clock, listFindings } = await checkAfterPowerCut();

    session.timers.setClocks();
    await clock.advanceTime(VISIT_MS);

    expect(listFindings()).toEqual([]);
  });
});

describe('a site of 30 groups', () => {
  async function createSite() {
    const site = createTestSite({ transport: 'ble' });
    const phone = site.createPhoneWithZone();
    const { zoneId, timers } = phone.session;
    const lights = site.mesh.addNodes('oneElementFixture', 30);
    for (const [index, light] of lights.entries()) {
      const groupId = await site.commissionGroup(phone, `Room ${index}`, [light]);
      timers.create({
        time: '22:00',
        weekdays: EVERY_DAY,
        groupIds: [groupId],
        action: 'off',
        enabled: true,
      });
    }
    await site.disconnectPhone(phone);
    const visitSite = async (durationMs: number) => {
      phone.app.openZone(zoneId);
      await site.clock.advanceTime(durationMs);
      phone.app.closeZone();
      await site.clock.advanceTime(1000);
    };
    return { site, phone, zoneId, lights, visitSite };
  }

  test('gets every lost clock back in one visit of 60 s', async () => {
    const { lights, visitSite } = await createSite();
    cyclePower(lights);

    await visitSite(MINUTE_MS);

    expect(lights.filter(({ state }) => state.time !== null).length).toBe(30);
  });

  test('has a wrong clock set before any that has only drifted', async () => {
    const { site, phone, zoneId, lights } = await createSite();
    for (const light of lights) light.state.time.errorMs = 10_000;
    lights[29].state.time.errorMs = HOUR_MS;
    const listSetLights = () => lights.filter(({ state }) => state.time.errorMs < 5000);

    phone.app.openZone(zoneId);
    await site.clock.waitUntil(() => listSetLights().length > 0);

    expect(listSetLights().map(({ uuid }) => uuid)).toEqual([lights[29].uuid]);
  });

  test('is continued where the last visit stopped', async () => {
    const { lights, visitSite } = await createSite();
    for (const light of lights) light.state.time.utcOffsetMinutes = 60;

    for (let visitCount = 0; visitCount < 12; visitCount++) await visitSite(7000);

    expect(lights.filter(({ state }) => state.time.utcOffsetMinutes === 0).length).toBe(30);
  });
});
