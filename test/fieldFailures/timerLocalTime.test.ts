import {
  createTestRoom,
  getTimeMs,
  HOUR_MS,
  listScheduledEntries,
  MINUTE_MS,
} from '../support/testRoom';

async function createRoomWithMorningTimer(options = {}) {
  const office = await createTestRoom({ transport: 'ble', ...options });
  office.createTimer('07:00');
  await office.disconnectPhone();
  return office;
}

async function expectSwitchOnAt({ clock, getLevels }, expectedMs) {
  await clock.advanceTime(expectedMs - 6 * HOUR_MS - clock.getTimeMs());
  await clock.advanceTime(6 * HOUR_MS - 3000);
  expect(Math.max(...getLevels())).toBe(0);
  await clock.advanceTime(6000);
  expect(Math.min(...getLevels())).toBeGreaterThan(0);
}

test('a 07:00 timer fires at 07:00 at UTC+5:30', async () => {
  const office = await createRoomWithMorningTimer({ timeZone: 'Asia/Kolkata' });

  await expectSwitchOnAt(office, getTimeMs(1, '01:30'));
});

test('a 07:00 timer fires at 07:00 before and after a daylight saving change', async () => {
  const office = await createRoomWithMorningTimer({ timeZone: 'Europe/Berlin' });
  const changeDayIndex = 76;
  await office.advanceTo(getTimeMs(changeDayIndex - 2, '12:00'));

  await expectSwitchOnAt(office, getTimeMs(changeDayIndex - 1, '06:00'));
  await expectSwitchOnAt(office, getTimeMs(changeDayIndex, '05:00'));
});

test.each([0, 2])('a 07:00 timer fires at 07:00 after a power cut of fixture %i', async (index) => {
  const office = await createRoomWithMorningTimer({ kinds: ['fixture', 'fixture', 'fixture'] });

  office.lights[index].cutPower();
  await office.clock.advanceTime(MINUTE_MS);
  office.lights[index].restorePower();

  await expectSwitchOnAt(office, getTimeMs(1, '07:00'));
});

describe('the next connection after a power cut of every fixture', () => {
  async function connectAfterPowerCut() {
    const office = await createRoomWithMorningTimer();
    for (const light of office.lights) light.cutPower();
    for (const light of office.lights) light.restorePower();
    const { timers } = office.phone.app.openZone(office.zoneId);
    await office.clock.advanceTime(MINUTE_MS);
    return { office, timers };
  }

  test('reports the lost clocks', async () => {
    const { timers } = await connectAfterPowerCut();

    expect(timers.lostClockDeviceIds).toHaveLength(2);
  });

  test('sets the clocks, so that a 07:00 timer fires at 07:00', async () => {
    const { office } = await connectAfterPowerCut();

    await office.disconnectPhone();

    await expectSwitchOnAt(office, getTimeMs(1, '07:00'));
  });
});

test("a timer past the scheduler's capacity is refused with the reason", async () => {
  const office = await createTestRoom({ transport: 'ble' });
  for (let minute = 10; minute < 26; minute++) office.createTimer(`07:${minute}`);
  await office.waitForSync();

  expect(() => office.createTimer('08:00')).toThrow(
    expect.objectContaining({
      violation: expect.objectContaining({
        code: 'capacityExceeded',
        resource: 'schedule',
        groupNames: ['Office'],
        usage: expect.objectContaining({ timers: 17 }),
      }),
    }),
  );
  expect(listScheduledEntries(office.lights[0])).toHaveLength(16);
});
