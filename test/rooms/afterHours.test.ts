// After-hours settings with the phone away.
import {
  createSceneTarget,
  DAY_MS,
  getTimeMs,
  MINUTE_MS,
  recallScene,
  sampleOverTime,
} from '../support/testRoom';
import {
  AFTER_HOURS,
  AFTER_HOURS_SETTINGS,
  createAfterHoursRoom,
  FRIDAY,
  MONDAY,
  NEXT_MONDAY,
  SATURDAY,
  SUNDAY,
  TUESDAY,
  WORKING,
} from './afterHoursRoom';

test.each(['fixture', 'dimmableFixture'])(
  'a %s has the settings of each hour through a week',
  async (kind) => {
    const office = await createAfterHoursRoom({ kinds: [kind, 'ceilingSensor'] });
    await office.leave();

    const visits = [];
    const expected = [];
    for (let dayIndex = TUESDAY; dayIndex <= NEXT_MONDAY; dayIndex++) {
      for (const time of ['03:00', '06:50', '07:00', '12:00', '17:45', '18:10', '23:50']) {
        visits.push({ dayIndex, time, ...(await office.measureVisitAt(dayIndex, time)) });
        const isOpen = ![SATURDAY, SUNDAY].includes(dayIndex) && time >= '07:00' && time < '18:00';
        expected.push({ dayIndex, time, ...(isOpen ? WORKING : AFTER_HOURS) });
      }
    }

    expect(visits).toEqual(expected);
  },
);

test.each(['automatic', 'manual'])(
  'closing dims a late worker with turnOnMode %s',
  async (turnOnMode) => {
    const office = await createAfterHoursRoom({ kinds: ['fixture', 'wallSwitch'] });
    office.session.groups.updateSensorSettings(office.groupId, { turnOnMode });
    await office.leave();
    await office.advanceTo(getTimeMs(MONDAY, '17:58'));
    office.room.setOccupied(true);
    office.nodes[1].pressButton(1);
    await office.clock.advanceTime(MINUTE_MS);

    const levels = await sampleOverTime(
      office.clock,
      10 * MINUTE_MS,
      500,
      () => office.getLevels()[0],
    );

    expect([levels[0], Math.min(...levels), levels.at(-1)]).toEqual([80, 40, 40]);
  },
);

test('a manual-on room ignores motion after hours', async () => {
  const office = await createAfterHoursRoom({ kinds: ['fixture', 'wallSwitch'] });
  office.session.groups.updateSensorSettings(office.groupId, { turnOnMode: 'manual' });
  await office.leave();

  expect(await office.measureVisitAt(MONDAY, '20:00')).toMatchObject({ level: 0 });
  office.nodes[1].pressButton(1);
  expect(await office.measureVisit()).toEqual(AFTER_HOURS);
});

test('an empty room is lit for one after-hours timeout on each working day', async () => {
  const office = await createAfterHoursRoom();
  await office.leave();
  await office.advanceTo(getTimeMs(TUESDAY, '00:00') + MINUTE_MS / 2);

  const levels = await sampleOverTime(
    office.clock,
    7 * DAY_MS,
    MINUTE_MS,
    () => office.getLevels()[0],
  );

  expect(levels.filter((level) => level > 0)).toEqual(Array(5 * 2).fill(AFTER_HOURS.level));
});

test('opening does not darken an occupied stairwell', async () => {
  const office = await createAfterHoursRoom({ roomType: 'stairwell' });
  await office.leave();
  await office.advanceTo(getTimeMs(TUESDAY, '06:58'));
  office.room.setOccupied(true);
  await office.clock.advanceTime(MINUTE_MS);

  const levels = await sampleOverTime(
    office.clock,
    2 * MINUTE_MS,
    500,
    () => office.getLevels()[0],
  );

  expect([Math.min(...levels), levels.at(-1)]).toEqual([40, 80]);
});

test.each([30, 0])('the nightly return ends a weekend’s scene at %i%%', async (level) => {
  const office = await createAfterHoursRoom();
  const sceneId = office.createScene(level);
  await office.leave();
  await office.advanceTo(getTimeMs(SATURDAY, '12:00'));
  office.phone.app.openZone(office.zoneId);
  await office.waitForSync();
  await recallScene({ ...office, session: office.phone.session }, sceneId);
  await office.leave();

  expect(await office.measureVisit()).toMatchObject({ timeoutMinutes: WORKING.timeoutMinutes });
  expect(await office.measureVisitAt(SUNDAY, '12:00')).toEqual(AFTER_HOURS);
});

test('the default curve still runs from cool to warm', async () => {
  const office = await createAfterHoursRoom();
  office.session.circadian.setEnabled(office.groupId, true);
  await office.leave();

  const visits = [];
  for (const [dayIndex, time] of [
    [FRIDAY, '06:30'],
    [FRIDAY, '12:00'],
    [FRIDAY, '20:00'],
    [SATURDAY, '12:00'],
  ]) {
    visits.push({
      ...(await office.measureVisitAt(dayIndex, time)),
      cctK: office.getLights()[0].cctK,
    });
  }

  expect(visits).toEqual([
    { ...AFTER_HOURS, cctK: expect.closeTo(5850, -2) },
    { ...WORKING, cctK: expect.closeTo(4220, -2) },
    { ...AFTER_HOURS, cctK: 3000 },
    { ...AFTER_HOURS, cctK: expect.closeTo(4250, -2) },
  ]);
});

test.each(['on', 'off'])(
  'a daily %s timer at noon keeps the settings of each day',
  async (action) => {
    const office = await createAfterHoursRoom();
    office.createTimer('12:00', { action });
    await office.leave();

    expect(await office.measureVisitAt(FRIDAY, '13:00')).toEqual(WORKING);
    expect(await office.measureVisitAt(SATURDAY, '13:00')).toEqual(AFTER_HOURS);
  },
);

test('a scene timer in the evening has its level and the after-hours timeout', async () => {
  const office = await createAfterHoursRoom();
  office.createTimer('20:00', createSceneTarget(office.createScene(60)));
  await office.leave();

  expect(await office.measureVisitAt(MONDAY, '21:00')).toEqual({ ...AFTER_HOURS, level: 60 });
});

test('an off timer at closing starts after hours without lighting the room', async () => {
  const office = await createAfterHoursRoom();
  office.createTimer('18:00', { action: 'off' });
  await office.leave();
  await office.advanceTo(getTimeMs(MONDAY, '17:59'));

  const levels = await sampleOverTime(
    office.clock,
    2 * MINUTE_MS,
    500,
    () => office.getLevels()[0],
  );

  expect(Math.max(...levels)).toBe(0);
  expect(await office.measureVisit()).toEqual(AFTER_HOURS);
});

test('closing keeps dark a vacancy level that timers have switched off', async () => {
  const office = await createAfterHoursRoom();
  office.session.groups.updateSensorSettings(office.groupId, { vacancyLevel: 20 });
  office.createTimer('08:00', { action: 'on' });
  office.createTimer('17:00', { action: 'off' });
  await office.leave();

  const levels = [];
  for (const time of ['07:30', '16:00', '19:00']) {
    await office.advanceTo(getTimeMs(TUESDAY, time));
    levels.push(...office.getLevels());
  }

  expect(levels).toEqual([0, 20, 0]);
});

test('a calibrated room holds the illuminance of each hour’s level', async () => {
  const office = await createAfterHoursRoom({ kinds: ['fixture', 'ceilingSensor'] });
  await office.clock.resolvePromise(office.session.calibration.start(office.groupId));
  office.session.calibration.accept();
  await office.leave();
  await office.advanceTo(getTimeMs(MONDAY, '17:55'));
  office.room.setOccupied(true);

  const lux = await sampleOverTime(office.clock, 8 * MINUTE_MS, 4 * MINUTE_MS, () =>
    office.room.getLux(),
  );

  expect(lux).toEqual([expect.closeTo(500 * 0.8 ** 2, -1), expect.closeTo(500 * 0.4 ** 2, -1)]);
});

test('a room gets its after-hours settings from a profile', async () => {
  const office = await createAfterHoursRoom({ hasAfterHours: false });
  const { session, site, phone, groupId } = office;
  const modelId = await site.commissionGroup(phone, 'Model', [site.mesh.addNode('fixture')]);
  session.groups.updateSensorSettings(modelId, { afterHours: AFTER_HOURS_SETTINGS });

  session.profiles.apply(session.profiles.saveRoom(modelId, 'Offices'), [groupId]);
  await office.leave();

  expect(await office.measureVisitAt(MONDAY, '20:00')).toMatchObject({ level: AFTER_HOURS.level });
});

test('a night shift has the working settings across midnight', async () => {
  const office = await createAfterHoursRoom();
  office.session.workingHours.setHours({ weekdays: 0b0011111, start: '22:00', end: '06:00' });
  await office.leave();

  expect(await office.measureVisitAt(FRIDAY, '12:00')).toEqual(AFTER_HOURS);
  expect(await office.measureVisitAt(SATURDAY, '05:00')).toEqual(WORKING);
  expect(await office.measureVisitAt(SATURDAY, '23:00')).toEqual(AFTER_HOURS);
});

test('shifts of 24 hours change only at the weekend', async () => {
  const office = await createAfterHoursRoom();
  office.session.workingHours.setHours({ weekdays: 0b0011111, start: '06:00', end: '06:00' });
  await office.leave();

  expect(await office.measureVisitAt(TUESDAY, '05:55')).toEqual(WORKING);
  expect(await office.measureVisitAt(SATURDAY, '07:00')).toEqual(AFTER_HOURS);
  expect(await office.measureVisitAt(NEXT_MONDAY, '07:00')).toEqual(WORKING);
});

test('a light without a scheduler keeps the working settings', async () => {
  const office = await createAfterHoursRoom({
    kinds: ['fixtureWithoutScheduler', 'ceilingSensor'],
  });
  await office.leave();

  expect(await office.measureVisitAt(MONDAY, '20:00')).toEqual(WORKING);
});

test('settings that do not fit beside the scenes are refused', async () => {
  const { session, groupId, createScene } = await createAfterHoursRoom({ hasAfterHours: false });
  for (let level = 1; level <= 15; level++) createScene(level);

  const afterHours = { turnOnLevel: 40, occupancyTimeoutS: 120 };
  expect(() => session.groups.updateSensorSettings(groupId, { afterHours })).toThrow(
    expect.objectContaining({
      violation: expect.objectContaining({ code: 'capacityExceeded', resource: 'scenes' }),
    }),
  );
});
