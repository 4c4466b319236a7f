// Timers with several groups, sun events and months. In London on 11 January the sun sets at 16:14.
import { EVERY_MONTH } from '../../src/domain/programs/months';
import { planSunSchedule } from '../../src/domain/programs/sunTimes';
import { getTimeMs, listScheduledEntries, MINUTE_MS } from '../support/testRoom';
import { createSunRoom, FEBRUARY, JANUARY, JUNE, LONDON, SUNRISE, SUNSET } from './sunRoom';

/** Day indexes for `getTimeMs`. */
const [LAST_OF_JANUARY, FIRST_OF_FEBRUARY, MID_APRIL] = [20, 21, 94];

describe('an on timer at sunset, with an off timer at sunrise', () => {
  async function createYard(sun = SUNSET) {
    const yard = await createSunRoom();
    yard.createTimer('00:00', { sun });
    yard.createTimer('00:00', { sun: SUNRISE, action: 'off' });
    await yard.disconnectPhone();
    const { errorMinutes } = planSunSchedule(yard.session.data.zone, sun);
    return { ...yard, errorMinutes };
  }

  it.each([
    ['in January', 1, '16:15'],
    ['in April, after the clocks have changed', MID_APRIL, '18:57'],
  ])('runs within its stated error %s', async (_name, dayIndex, sunsetUtc) => {
    const yard = await createYard();

    const delayMinutes = await yard.measureDelayMinutes(dayIndex, sunsetUtc);

    expect(Math.abs(delayMinutes)).toBeLessThanOrEqual(yard.errorMinutes);
  });

  it('runs earlier by its offset', async () => {
    const [exact, early] = [
      await createYard(),
      await createYard({ ...SUNSET, offsetMinutes: -45 }),
    ];

    const differenceMinutes =
      (await early.measureDelayMinutes(1, '16:15')) - (await exact.measureDelayMinutes(1, '16:15'));

    expect(differenceMinutes).toBe(-45);
  });

  it('keeps the light on through the night, and off by day', async () => {
    const yard = await createYard();

    expect([await yard.getLevelAt(1, '03:00'), await yard.getLevelAt(1, '12:00')]).toEqual([
      100, 0,
    ]);
  });

  it('keeps the light on through a polar night', async () => {
    const yard = await createSunRoom();
    yard.session.timers.setLocation({ latitude: 78, longitude: 0 });
    yard.createTimer('00:00', { sun: SUNSET });
    yard.createTimer('00:00', { sun: SUNRISE, action: 'off' });
    await yard.disconnectPhone();

    expect([await yard.getLevelAt(2, '11:00'), await yard.getLevelAt(2, '12:00')]).toEqual([
      100, 100,
    ]);
  });

  it('writes nothing on a later visit', async () => {
    const yard = await createYard();
    await yard.advanceTo(getTimeMs(FIRST_OF_FEBRUARY, '12:00'));
    const entries = structuredClone(listScheduledEntries(yard.lights[0]));

    await yard.restartPhone();

    expect(listScheduledEntries(yard.lights[0])).toEqual(entries);
  });
});

test('a room with sensors comes on at sunset, and times out', async () => {
  const room = await createSunRoom(['fixture']);
  room.createTimer('00:00', { sun: SUNSET });
  await room.disconnectPhone();

  expect([await room.getLevelAt(0, '16:47'), await room.getLevelAt(0, '17:00')]).toEqual([100, 0]);
});

test('a Telink light that was left on goes off at sunset', async () => {
  const room = await createSunRoom(['twoElementFixture'], { nodeOptions: { firmware: 'telink' } });
  room.createTimer('00:00', { sun: SUNSET, action: 'off' });
  await room.waitForSync();
  room.session.lights.setLevel({ type: 'group', id: room.groupId }, 60);
  await room.clock.advanceTime(5000);
  await room.disconnectPhone();

  expect([await room.getLevelAt(0, '16:44'), await room.getLevelAt(0, '16:47')]).toEqual([60, 0]);
});

test('a new location moves a sun timer', async () => {
  const yard = await createSunRoom();
  yard.createTimer('00:00', { sun: SUNSET });
  yard.createTimer('10:30', { action: 'off' });
  await yard.waitForSync();

  yard.session.timers.setLocation({ ...LONDON, longitude: -30 });
  await yard.disconnectPhone();

  expect(await yard.measureDelayMinutes(0, '16:14')).toBeGreaterThan(60);
});

test('a fifth sun timer is refused, with the entries that the timers need', async () => {
  const { createTimer } = await createSunRoom(undefined, { transport: 'fake' });
  for (const offsetMinutes of [0, 10, 20, 30])
    createTimer('00:00', { sun: { ...SUNSET, offsetMinutes } });

  expect(() => createTimer('00:00', { sun: SUNRISE })).toThrow(/capacityExceeded.*"timers":20/);
});

describe('a timer for some months', () => {
  it('runs from the first day of its month, and not before', async () => {
    const room = await createSunRoom();
    room.createTimer('10:30', { action: 'off' });
    room.createTimer('18:00', { months: FEBRUARY });
    await room.disconnectPhone();

    expect([
      await room.getLevelAt(LAST_OF_JANUARY, '18:01'),
      await room.getLevelAt(FIRST_OF_FEBRUARY, '18:01'),
    ]).toEqual([0, 100]);
  });

  it('replaces the nightly return of its minute in those months only', async () => {
    const room = await createSunRoom(['fixture']);
    const sceneId = room.createScene(30);
    room.createTimer('04:00', { action: 'recall', sceneId, months: JANUARY });
    await room.disconnectPhone();

    const litLevels = [
      await room.getLevelAt(LAST_OF_JANUARY, '04:01'),
      await room.getLevelAt(FIRST_OF_FEBRUARY, '04:01'),
    ];
    room.room.triggerMotion();

    expect([...litLevels, await room.getLevelAt(FIRST_OF_FEBRUARY, '04:02')]).toEqual([30, 0, 100]);
  });

  it('pauses a curve in those months only', async () => {
    const room = await createSunRoom();
    room.session.circadian.setEnabled(room.groupId, true);
    room.createTimer('18:00', { action: 'off', months: JANUARY });
    await room.disconnectPhone();

    expect(await room.getLevelAt(LAST_OF_JANUARY, '23:00')).toBe(0);
    expect(await room.getLevelAt(FIRST_OF_FEBRUARY, '23:00')).toBeGreaterThan(0);
  });

  it('does not end a preview in another month', async () => {
    const room = await createSunRoom(undefined, { transport: 'fake' });
    room.createTimer('10:05', { action: 'off', months: JUNE });
    await room.waitForSync();
    const startTimer = jest.spyOn(room.phone.session.context.clock, 'startTimer');

    room.session.scenes.previewEntry({ groupId: room.groupId, level: 25, cctK: 2700 });

    expect(await room.getLevelAt(0, '10:06')).toBe(25);
    // A phone runs a longer timeout at once.
    expect(Math.max(...startTimer.mock.calls.map(([delayMs]) => delayMs))).toBeLessThan(2 ** 31);
  });

  it('is found changed by Check devices when the light has it for every month', async () => {
    const room = await createSunRoom(undefined, { transport: 'fake' });
    room.createTimer('18:00', { months: JUNE });
    await room.waitForSync();
    await room.clock.advanceTime(MINUTE_MS);
    const deviceId = room.getDeviceId(room.lights[0]);
    listScheduledEntries(room.lights[0])[0].months = EVERY_MONTH;

    await room.clock.resolvePromise(room.session.deviceCheck.checkZone('full'));

    expect(room.session.sync.getProgress(deviceId).differences).toMatchObject([
      { setting: { kind: 'schedule', months: JUNE } },
    ]);
  });
});

describe('a timer with two groups', () => {
  async function createRooms() {
    const office = await createSunRoom();
    const hallLight = office.site.mesh.addNode('fixtureWithoutSensor');
    const hallId = await office.site.commissionGroup(office.phone, 'Hall', [hallLight]);
    office.createTimer('22:00', { groupIds: [office.groupId, hallId] });
    await office.waitForSync();
    async function getLevelsAfterTimer() {
      await office.disconnectPhone();
      expect([office.getLevels()[0], hallLight.getLight().level]).toEqual([0, 0]);
      return [await office.getLevelAt(0, '22:01'), hallLight.getLight().level];
    }
    return { ...office, getLevelsAfterTimer };
  }

  it('switches both', async () => {
    const rooms = await createRooms();

    expect(await rooms.getLevelsAfterTimer()).toEqual([100, 100]);
  });

  it('switches the second alone once the first is deleted', async () => {
    const rooms = await createRooms();

    rooms.session.groups.delete(rooms.groupId);

    expect(await rooms.getLevelsAfterTimer()).toEqual([0, 100]);
  });
});
