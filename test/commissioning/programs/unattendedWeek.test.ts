// Over the real stack. The phone configures the lights, and is then gone.
import { DEFAULT_CIRCADIAN_POINTS } from '../../../src/domain/edits/circadianEdits';
import { bindDimming } from '../../support/bindDimming';
import {
  createSceneTarget,
  createTestRoom,
  getTimeMs,
  listScheduledEntries,
  MINUTE_MS,
  sampleOverTime,
  UNTIL_VACANT_MS,
} from '../../support/testRoom';

const WEEK_DAY_INDEXES = [1, 2, 3, 4, 5, 6, 7];
const WORKING_DAY_INDEXES = [1, 2, 3, 4, 7];
const MONDAY_WEDNESDAY_SUNDAY = 0b1000101;
const DIM_UP_BUTTON = 3;
const WITH_SENSORS = ['fixture', 'fixture'];
const WITHOUT_SENSORS = ['fixtureWithoutSensor', 'oneElementFixture'];
const CURVE = { enabled: true, points: DEFAULT_CIRCADIAN_POINTS };
const WORKING_HOURS_POINTS = CURVE.points.filter(({ time }) => time >= '07:00' && time < '18:00');

function createRoom(kinds = WITH_SENSORS) {
  return createTestRoom({ transport: 'ble', kinds });
}

/** The days on which the lights are dark just before `time`, and lit just after it. */
async function listSwitchOnDays({ advanceTo, getLevels }, time) {
  const dayIndexes = [];
  for (const dayIndex of WEEK_DAY_INDEXES) {
    await advanceTo(getTimeMs(dayIndex, time) - 5000);
    const wasDark = getLevels().every((level) => level === 0);
    await advanceTo(getTimeMs(dayIndex, time) + 5000);
    if (wasDark && getLevels().every((level) => level > 0)) dayIndexes.push(dayIndex);
  }
  return dayIndexes;
}

describe.each([
  ['with sensors', WITH_SENSORS],
  ['without sensors', WITHOUT_SENSORS],
])('in a group %s', (_, kinds) => {
  test('an on timer fires at its time, on its weekdays only', async () => {
    const office = await createRoom(kinds);
    office.createTimer('07:00', { weekdays: MONDAY_WEDNESDAY_SUNDAY });
    office.createTimer('20:00', { action: 'off' });
    await office.disconnectPhone();

    expect(await listSwitchOnDays(office, '07:00')).toEqual([2, 6, 7]);
  });

  test('an off timer switches the lights off', async () => {
    const office = await createRoom(kinds);
    office.createTimer('19:59');
    office.createTimer('20:00', { action: 'off' });
    await office.disconnectPhone();
    await office.advanceTo(getTimeMs(0, '19:59') + 5000);
    expect(office.getLevels()).toEqual([100, 100]);

    await office.advanceTo(getTimeMs(0, '20:00') + 5000);

    expect(office.getLevels()).toEqual([0, 0]);
  });

  test("a scene timer brings the scene's level and colour temperature", async () => {
    const office = await createRoom(kinds);
    office.createTimer('07:00', createSceneTarget(office.createScene(40, 3200)));
    await office.disconnectPhone();

    await office.advanceTo(getTimeMs(1, '07:01'));

    expect(office.getLights()).toMatchObject([
      { level: 40, cctK: 3200 },
      { level: 40, cctK: 3200 },
    ]);
  });

  test.each([
    ['disabled', (timers, id) => timers.edit(id, { enabled: false })],
    ['deleted', (timers, id) => timers.delete(id)],
  ])('a %s timer does not fire', async (_state, changeTimer) => {
    const office = await createRoom(kinds);
    const timerId = office.createTimer('07:00');
    await office.waitForSync();
    expect(listScheduledEntries(office.lights[0])).not.toEqual([]);

    changeTimer(office.session.timers, timerId);
    await office.disconnectPhone();

    expect(await listSwitchOnDays(office, '07:00')).toEqual([]);
  });
});

test.each([
  ['with sensors', WITH_SENSORS, WORKING_DAY_INDEXES, WORKING_HOURS_POINTS],
  ['without sensors', WITHOUT_SENSORS, WEEK_DAY_INDEXES, CURVE.points],
])('a group %s reaches each lit circadian point', async (_, kinds, dayIndexes, points) => {
  const office = await createRoom(kinds);
  office.session.circadian.save(office.groupId, CURVE);
  await office.disconnectPhone();

  for (const dayIndex of dayIndexes) {
    for (const { time, level, cctK } of points) {
      await office.advanceTo(getTimeMs(dayIndex, time) + 3000);
      for (const light of office.getLights()) {
        expect(light.level).toBe(level);
        expect(light.cctK).toBeCloseTo(cctK, -1);
      }
    }
  }
});

test('without sensors, the lights follow the curve that the screen draws', async () => {
  const office = await createRoom(WITHOUT_SENSORS);
  const { circadian } = office.session;
  circadian.save(office.groupId, CURVE);
  await office.disconnectPhone();

  await office.advanceTo(getTimeMs(1, '07:30'));

  const drawn = circadian.getCurrentValue(office.groupId, CURVE.points);
  expect(drawn).toEqual({ level: 60, cctK: 3850 });
  expect(office.getLights()[0].level).toBe(drawn.level);
});

describe('an empty room with sensors goes off again', () => {
  test('after a scene that a button recalled', async () => {
    const office = await createRoom([...WITH_SENSORS, 'wallSwitch']);
    const wallSwitch = office.nodes[2];
    const target = createSceneTarget(office.createScene(70));
    const switchDeviceId = office.getDeviceId(wallSwitch);
    office.session.switches.bind({ switchDeviceId, button: 1, ...target });
    await office.disconnectPhone();

    wallSwitch.pressButton(1);
    await office.clock.advanceTime(5000);
    expect(office.getLevels()).toEqual([70, 70]);
    await office.clock.advanceTime(UNTIL_VACANT_MS);

    expect(office.getLevels()).toEqual([0, 0]);
  });

  test('after every timer and circadian point of the week', async () => {
    const office = await createRoom();
    office.createTimer('07:00');
    office.createTimer('12:00', createSceneTarget(office.createScene(70)));
    office.session.circadian.save(office.groupId, CURVE);
    await office.disconnectPhone();
    const times = ['07:00', '12:00', ...WORKING_HOURS_POINTS.map(({ time }) => time)].sort();

    for (const dayIndex of WORKING_DAY_INDEXES) {
      for (const time of times) {
        await office.advanceTo(getTimeMs(dayIndex, time) + 5000);
        expect(office.getLevels()).not.toContain(0);
        await office.clock.advanceTime(UNTIL_VACANT_MS);
        expect(office.getLevels()).toEqual([0, 0]);
      }
    }
  });
});

test('motion still switches the lights on after an off timer', async () => {
  const office = await createRoom();
  office.createTimer('20:00', { action: 'off' });
  await office.disconnectPhone();
  await office.advanceTo(getTimeMs(0, '19:59'));
  office.room.triggerMotion();
  await office.advanceTo(getTimeMs(0, '20:01'));
  expect(office.getLevels()).toEqual([0, 0]);
  await office.advanceTo(getTimeMs(0, '21:00'));

  office.room.triggerMotion();
  await office.clock.advanceTime(2000);

  expect(office.getLevels()).toEqual([100, 100]);
});

test('no circadian point in working hours darkens an occupied room, not even one at level 0', async () => {
  const office = await createRoom();
  const points = [...WORKING_HOURS_POINTS, { time: '17:30', level: 0, cctK: 2700 }];
  office.session.circadian.save(office.groupId, { enabled: true, points });
  await office.disconnectPhone();

  for (const dayIndex of WORKING_DAY_INDEXES) {
    for (const { time, cctK } of points) {
      await office.advanceTo(getTimeMs(dayIndex, time) - 3000);
      office.room.triggerMotion();
      await office.clock.advanceTime(2000);
      const levels = await sampleOverTime(office.clock, 5000, 250, office.getLevels);
      expect(Math.min(...levels.flat())).toBeGreaterThanOrEqual(10);
      expect(office.getLights()[0].cctK).toBeCloseTo(cctK, -1);
    }
  }
});

test.each(['unified', 'independent'])(
  'a calibrated %s group holds its target within 10%% while daylight is below it',
  async (mode) => {
    const office = await createRoom();
    const { calibration, groups } = office.session;
    groups.updateSensorSettings(office.groupId, { mode });
    office.room.setDaylight(110);
    await office.clock.resolvePromise(calibration.start(office.groupId));
    const { targetLux } = calibration.run.result;
    calibration.accept();
    await office.disconnectPhone();

    for (const [index, daylightLux] of [0, 80, 160, 240, 320, 400, 480].entries()) {
      await office.advanceTo(getTimeMs(WEEK_DAY_INDEXES[index], '09:00'));
      office.room.setDaylight(daylightLux);
      office.room.setOccupied(true);
      await office.clock.advanceTime(5 * MINUTE_MS);
      expect(Math.abs(office.room.getLux() - targetLux)).toBeLessThanOrEqual(targetLux * 0.1);
      office.room.setOccupied(false);
    }
  },
);

describe('a group that was dimmed from a wall switch', () => {
  async function createDimmedRoom() {
    const office = await createRoom([...WITH_SENSORS, 'wallSwitch']);
    bindDimming(office.session, office.groupId);
    await office.disconnectPhone();
    await office.advanceTo(getTimeMs(0, '18:00'));
    office.nodes[2].pressButton(DIM_UP_BUTTON);
    await office.clock.advanceTime(5000);
    expect(office.getLights()).toMatchObject([{ isAutomatic: false }, { isAutomatic: false }]);
    return office;
  }

  test('is back in automatic control, and off, by morning', async () => {
    const office = await createDimmedRoom();

    await office.advanceTo(getTimeMs(1, '06:00'));

    const expected = { isAutomatic: true, level: 0 };
    expect(office.getLights()).toMatchObject([expected, expected]);
  });
});

test('the nightly return keeps the colour temperature that the installer chose', async () => {
  const office = await createRoom([...WITH_SENSORS, 'wallSwitch']);
  bindDimming(office.session, office.groupId);
  await office.waitForSync();
  const target = { type: 'group', id: office.groupId };
  office.session.lights.setCct(target, 3000);
  await office.clock.advanceTime(3000);
  office.session.lights.returnToAuto(target);
  await office.clock.advanceTime(3000);
  await office.disconnectPhone();
  office.nodes[2].pressButton(DIM_UP_BUTTON);

  await office.advanceTo(getTimeMs(1, '06:00'));

  const expected = { cctK: 3000, isAutomatic: true };
  expect(office.getLights()).toMatchObject([expected, expected]);
});
