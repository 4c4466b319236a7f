import { createTestRoom, getTimeMs, MINUTE_MS } from '../../support/testRoom';

const VISIT_MS = 30_000;
const SUMMER_DAY_INDEX = 80;

/** A room with an on timer at 22:00. */
async function createRoom(timeZone: string) {
  const office = await createTestRoom({ transport: 'ble', timeZone });
  const timerId = office.createTimer('22:00');
  await office.waitForSync();
  return { ...office, timerId };
}

/** A zone as a released app stored it. */
async function createRoomWithoutTimeZone(timeZone: string) {
  const office = await createRoom(timeZone);
  office.phone.app.closeZone();
  office.phone.app.library.repository
    .openZone(office.zoneId)
    .commit([{ type: 'updateZone', fields: { timeZone: undefined } }]);
  return office;
}

async function connectFrom({ phone, clock, zoneId }, timeZone: string) {
  phone.app.closeZone();
  await clock.advanceTime(1000);
  phone.system.timeZone = timeZone;
  const session = phone.app.openZone(zoneId);
  await clock.advanceTime(VISIT_MS);
  return session;
}

async function expectSwitchOnAt(office, expectedMs: number) {
  await office.disconnectPhone();
  await office.advanceTo(expectedMs - MINUTE_MS);
  expect(office.getLevels()).toEqual([0, 0]);
  await office.advanceTo(expectedMs + MINUTE_MS);
  expect(Math.min(...office.getLevels())).toBeGreaterThan(0);
}

test('a new zone takes the time zone of the phone', async () => {
  const { phone } = await createTestRoom();
  phone.system.timeZone = 'Asia/Tokyo';

  const { data } = phone.app.openZone(phone.app.library.createZone());

  expect(data.zone.timeZone).toBe('Asia/Tokyo');
});

describe('a phone in another time zone', () => {
  test('does not move a timer', async () => {
    const office = await createRoom('UTC');

    await connectFrom(office, 'Asia/Tokyo');

    await expectSwitchOnAt(office, getTimeMs(0, '22:00'));
  });

  test("writes a new timer in the zone's time", async () => {
    const office = await createRoom('UTC');
    const { timers } = await connectFrom(office, 'Asia/Tokyo');

    timers.edit(office.timerId, { time: '21:00' });

    await expectSwitchOnAt(office, getTimeMs(0, '21:00'));
  });

  test("shows the next run in the zone's time", async () => {
    const office = await createRoom('UTC');

    const { timers } = await connectFrom(office, 'Asia/Tokyo');

    expect(timers.getNextRunMs(timers.list[0])).toBe(getTimeMs(0, '22:00'));
  });

  test("shows a curve's present value in the zone's time", async () => {
    const office = await createRoom('UTC');

    const { circadian } = await connectFrom(office, 'Asia/Tokyo');

    expect(Math.floor(circadian.getMinuteOfDay() / 60)).toBe(10);
  });

  test("dates the report in the zone's time", async () => {
    const office = await createRoom('UTC');
    const { compliance } = await connectFrom(office, 'Pacific/Kiritimati');

    await office.clock.resolvePromise(compliance.shareReport());

    expect(office.phone.files.sharedPdfs[0].html).toContain('11 January 2027');
  });
});

test('choosing another time zone moves the timers in the lights', async () => {
  const office = await createRoom('UTC');

  office.session.timers.setTimeZone('Asia/Tokyo');
  await office.clock.advanceTime(VISIT_MS);

  await expectSwitchOnAt(office, getTimeMs(0, '13:00'));
});

describe('a zone without a time zone', () => {
  test.each(['Europe/Berlin', 'Asia/Tokyo'])(
    "takes the phone's %s when the lights agree with it",
    async (timeZone) => {
      const office = await createRoomWithoutTimeZone(timeZone);

      const { data } = await connectFrom(office, timeZone);

      expect(data.zone.timeZone).toBe(timeZone);
    },
  );

  test('corrects a light that applied the next daylight saving change early', async () => {
    const office = await createRoomWithoutTimeZone('Europe/Berlin');
    for (const light of office.lights) light.state.time.utcOffsetMinutes = 120;

    await connectFrom(office, 'Europe/Berlin');

    await expectSwitchOnAt(office, getTimeMs(0, '21:00'));
  });

  test('keeps its timers when the phone has another offset', async () => {
    const office = await createRoomWithoutTimeZone('UTC');

    await connectFrom(office, 'Asia/Tokyo');

    await expectSwitchOnAt(office, getTimeMs(0, '22:00'));
  });

  test('keeps its daylight saving when the phone has the same offset but none', async () => {
    const office = await createRoomWithoutTimeZone('Europe/Berlin');

    await connectFrom(office, 'Africa/Lagos');

    await expectSwitchOnAt(office, getTimeMs(SUMMER_DAY_INDEX, '20:00'));
  });

  test("keeps the lights' time when its only timer is edited from another time zone", async () => {
    const office = await createRoomWithoutTimeZone('UTC');
    office.phone.system.timeZone = 'Asia/Tokyo';

    office.phone.app.openZone(office.zoneId).timers.edit(office.timerId, { time: '21:00' });

    await expectSwitchOnAt(office, getTimeMs(0, '21:00'));
  });

  test("takes the phone's with its first timer", async () => {
    const { phone, session, createTimer, waitForSync } = await createTestRoom();
    session.context.document.commit([{ type: 'updateZone', fields: { timeZone: undefined } }]);
    phone.system.timeZone = 'Asia/Tokyo';

    createTimer('22:00');
    await waitForSync();

    expect(session.data.zone.timeZone).toBe('Asia/Tokyo');
  });

  test('asks for one when the phone disagrees with the lights', async () => {
    const office = await createRoomWithoutTimeZone('UTC');

    const { timers } = await connectFrom(office, 'Asia/Tokyo');

    expect(timers.needsTimeZone).toBe(true);
  });

  test('asks for one when no light knows the time', async () => {
    const office = await createRoomWithoutTimeZone('UTC');
    for (const light of office.lights) light.cutPower();
    for (const light of office.lights) light.restorePower();

    const { timers } = await connectFrom(office, 'Asia/Tokyo');

    expect(timers.needsTimeZone).toBe(true);
  });

  test('sets lost clocks once the user has chosen one', async () => {
    const office = await createRoomWithoutTimeZone('UTC');
    for (const light of office.lights) light.cutPower();
    for (const light of office.lights) light.restorePower();
    const { timers } = await connectFrom(office, 'Asia/Tokyo');

    timers.setTimeZone('UTC');
    await office.clock.advanceTime(VISIT_MS);

    await expectSwitchOnAt(office, getTimeMs(0, '22:00'));
  });
});
