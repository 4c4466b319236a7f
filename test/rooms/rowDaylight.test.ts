import { describeLostSensor } from '../../src/domain/planning/daylightLimitations';
import { createClassroom } from '../support/classroom';
import { MINUTE_MS, sampleOverTime, UNTIL_VACANT_MS } from '../support/testRoom';

const TURN_ON_LEVEL = 100;

async function createCalibratedClassroom(rowIndexes: number[], options = {}) {
  const classroom = await createClassroom(options);
  await classroom.calibrateRows(rowIndexes);
  await classroom.disconnectPhone();
  return classroom;
}

function getSpread(values: number[]) {
  return Math.max(...values) - Math.min(...values);
}

describe('rows that follow daylight', () => {
  it('dim more the nearer they are to the window, and leave an uncalibrated row alone', async () => {
    const { room, occupy, getRowLevels } = await createCalibratedClassroom([0, 1]);
    room.setDaylight(250);

    await occupy();

    const [windowLevel, middleLevel, wallLevel] = getRowLevels();
    expect(windowLevel).toBeLessThan(middleLevel - 10);
    expect(middleLevel).toBeLessThan(TURN_ON_LEVEL);
    expect(wallLevel).toBe(TURN_ON_LEVEL);
  });

  it('hold the target at each sensor within 5%', async () => {
    const { room, occupy, rowLights } = await createCalibratedClassroom([0, 1, 2]);
    room.setDaylight(250);

    await occupy();

    for (const [light] of rowLights) expect(Math.abs(room.getLux(light) - 500)).toBeLessThan(25);
  });

  it.each([
    [0, 250],
    [250, 0],
    [0, 900],
  ])('settle without hunting when daylight goes from %i to %i lux', async (beforeLux, afterLux) => {
    const { room, clock, occupy, getRowLevels } = await createCalibratedClassroom([0, 1, 2]);
    room.setDaylight(beforeLux);
    await occupy();

    room.setDaylight(afterLux);
    await clock.advanceTime(2 * MINUTE_MS);

    const samples = await sampleOverTime(clock, 2 * MINUTE_MS, 2000, getRowLevels);
    for (const rowIndex of [0, 1, 2])
      expect(getSpread(samples.map((levels) => levels[rowIndex]))).toBeLessThanOrEqual(2);
  });

  it('are fully dark in an empty room at night', async () => {
    const { room, clock, occupy, getRowLevels } = await createCalibratedClassroom([0, 1]);
    await occupy();
    expect(Math.min(...getRowLevels())).toBeGreaterThan(95);

    room.setOccupied(false);
    await clock.advanceTime(UNTIL_VACANT_MS + MINUTE_MS);

    expect(getRowLevels()).toEqual([0, 0, 0]);
  });

  it('get fully dark after a scene that lights one of them alone', async () => {
    const classroom = await createClassroom({
      transport: 'fake',
      rowKinds: [['fixture'], Array(6).fill('fixture')],
    });
    const { session, room, clock, roomId, rowIds, getRowLevels } = classroom;
    await classroom.calibrateRows([0]);
    const entries = [
      { groupId: roomId, level: 0, cctK: 4000 },
      { groupId: rowIds[0], level: 100, cctK: 4000 },
    ];
    await clock.resolvePromise(
      session.scenes.recall(session.scenes.create({ name: 'Desk', entries })),
    );
    await classroom.disconnectPhone();
    await classroom.occupy();
    expect(getRowLevels()).toEqual([expect.closeTo(100, -1), 0]);

    room.setOccupied(false);
    await clock.advanceTime(UNTIL_VACANT_MS + MINUTE_MS);

    expect(getRowLevels()).toEqual([0, 0]);
  });

  it('each regulate by their own sensor in a room of independent lights', async () => {
    const classroom = await createClassroom();
    classroom.session.groups.updateSensorSettings(classroom.roomId, { mode: 'independent' });
    await classroom.calibrateRows([0]);
    await classroom.disconnectPhone();
    classroom.room.setDaylight(250);

    await classroom.occupy();

    expect(classroom.rowLights[0].every((light) => light.getLight().level < 80)).toBe(true);
    expect(classroom.getRowLevels().slice(1)).toEqual([TURN_ON_LEVEL, TURN_ON_LEVEL]);
  });

  it('reach their own level in a scene, although brighter rows light their sensor', async () => {
    const classroom = await createClassroom();
    const { session, clock, roomId, rowIds } = classroom;
    await classroom.calibrateRows([0]);
    const entries = [
      { groupId: roomId, level: 100, cctK: 4000 },
      { groupId: rowIds[0], level: 50, cctK: 4000 },
    ];
    const sceneId = session.scenes.create({ name: 'Board', entries });
    await classroom.occupy();

    await clock.resolvePromise(session.scenes.recall(sceneId));
    await classroom.disconnectPhone();
    await clock.advanceTime(3 * MINUTE_MS);

    expect(classroom.getRowLevels()).toEqual([expect.closeTo(50, -0.7), 100, 100]);
  });

  it('follow a ceiling sensor that their row lights most, whose motion still reaches every row', async () => {
    const rowKinds = [['fixtureWithoutSensor'], ['fixtureWithoutSensor']];
    const { room, occupy, getRowLevels } = await createCalibratedClassroom([0, 1], {
      rowKinds,
      otherKinds: ['ceilingSensor'],
    });
    room.setDaylight(250);

    await occupy();

    expect(getRowLevels()).toEqual([expect.closeTo(70, -1), TURN_ON_LEVEL]);
  });

  it('do not take a ceiling sensor that another calibrated row lights more', async () => {
    const { calibrateRows } = await createClassroom({
      transport: 'fake',
      rowKinds: [['fixtureWithoutSensor'], ['fixtureWithoutSensor']],
      otherKinds: ['ceilingSensor'],
    });

    const run = await calibrateRows([0, 1]);

    expect(run.rows[1].cause).toBe('sensorCannotSeeLights');
  });

  it('hold a lux target of their own', async () => {
    const classroom = await createClassroom();
    const { session, room, rowIds, rowLights } = classroom;
    await classroom.calibrateRows([0, 1]);
    session.groups.updateSensorSettings(rowIds[0], { luxTarget: { lux: 400 } });
    await classroom.disconnectPhone();
    room.setDaylight(250);

    await classroom.occupy();

    expect(room.getLux(rowLights[0][0])).toBeCloseTo(400, -1);
  });

  it('are calibrated by another sensor if one has no power', async () => {
    const { session, clock, rowIds, rowLights, getDeviceId, calibrateRows } = await createClassroom(
      { transport: 'fake' },
    );
    rowLights[1][0].cutPower();
    // In case it was the proxy.
    await clock.advanceTime(10_000);

    await calibrateRows([1]);

    expect(session.calibration.findActive(rowIds[1]).sensorDeviceId).toBe(
      getDeviceId(rowLights[1][1]),
    );
  });

  it('get the right target from a run that starts before a new trim has been sent', async () => {
    const { session, roomId, rowIds, calibrateRows } = await createClassroom({ transport: 'fake' });
    session.groups.updateSensorSettings(roomId, { highEndTrim: 80 });

    await calibrateRows([0]);

    expect(session.calibration.findActive(rowIds[0]).targetLux).toBe(500);
  });

  it('replace the calibration of their room', async () => {
    const { session, clock, roomId, calibrateRows } = await createClassroom({ transport: 'fake' });
    await clock.resolvePromise(session.calibration.start(roomId));
    session.calibration.accept();

    await calibrateRows([0]);

    expect(session.data.groups.get(roomId)?.calibration).toBeNull();
  });

  it('lapse when a light moves between two other rows', async () => {
    const classroom = await createClassroom({ transport: 'fake' });
    const { session, rowIds, rowLights, getDeviceId } = classroom;
    await classroom.calibrateRows([0]);
    expect(session.calibration.hasLapsed(rowIds[0])).toBe(false);

    session.rows.moveLights([getDeviceId(rowLights[1][0])], rowIds[2]);

    expect(session.calibration.hasLapsed(rowIds[0])).toBe(true);
  });
});

describe('a light sensor whose element also reports motion', () => {
  const ONE_SENSOR_PER_ROW = { rowKinds: [['fixture'], ['fixture'], ['fixture']] };

  it('still switches on the rows without daylight control', async () => {
    const { rowLights, clock, getRowLevels } = await createCalibratedClassroom(
      [0],
      ONE_SENSOR_PER_ROW,
    );
    await clock.advanceTime(UNTIL_VACANT_MS);
    expect(getRowLevels()).toEqual([0, 0, 0]);

    rowLights[0][0].triggerMotion();
    await clock.advanceTime(5000);

    expect(getRowLevels().slice(1)).toEqual([TURN_ON_LEVEL, TURN_ON_LEVEL]);
  });

  it('switches on its own row when every row is calibrated', async () => {
    const { rowLights, clock, getRowLevels } = await createCalibratedClassroom([0, 1, 2], {
      transport: 'fake',
    });

    for (const [rowIndex, lights] of rowLights.entries()) {
      for (const light of lights) {
        await clock.advanceTime(UNTIL_VACANT_MS + MINUTE_MS);
        expect(getRowLevels()).toEqual([0, 0, 0]);
        light.triggerMotion();
        await clock.advanceTime(MINUTE_MS);
        expect(getRowLevels()[rowIndex]).toBeGreaterThan(95);
      }
    }
  });

  it('meets no factory lux target in the rows without daylight control', async () => {
    const classroom = await createClassroom({ transport: 'fake' });
    classroom.session.groups.updateSensorSettings(classroom.roomId, { dimmedDurationS: 0 });
    const { lc } = classroom.rowLights[2][0].output.state;
    lc.properties.prolongLux = 80;

    await classroom.calibrateRows([0]);

    expect(lc.properties).toMatchObject({ runLux: 0, prolongLux: 0, standbyLux: 0 });
  });

  it('is not taken for a second row if it is the only motion sensor there', async () => {
    const { calibrateRows, rowIds } = await createClassroom({
      ...ONE_SENSOR_PER_ROW,
      transport: 'fake',
    });

    const run = await calibrateRows([0, 1]);

    expect(run.rows).toMatchObject([
      { rowId: rowIds[0], result: { targetLux: 500 } },
      { rowId: rowIds[1], cause: 'sensorNeededForMotion' },
    ]);
  });

  it('returns to motion when the other sensor of its row is disabled', async () => {
    const classroom = await createClassroom();
    const { session, clock, roomId, rowIds, rowLights, getDeviceId } = classroom;
    await classroom.calibrateRows([0, 1]);
    const { sensorDeviceId } = session.data.groups.get(rowIds[1]).calibration;
    const luxSensor = rowLights[1].find((light) => getDeviceId(light) === sensorDeviceId);
    const deviceId = getDeviceId(rowLights[1].find((light) => light !== luxSensor));

    session.groups.saveSensorForm(roomId, {}, [{ deviceId, disableMotion: true }]);
    expect(describeLostSensor(session.live.getIndex(), rowIds[1])).toContain('needed for motion');
    await classroom.disconnectPhone();
    await clock.advanceTime(UNTIL_VACANT_MS + MINUTE_MS);
    expect(classroom.getRowLevels()[0]).toBe(0);
    luxSensor.triggerMotion();
    await clock.advanceTime(5000);

    expect(classroom.getRowLevels()[0]).toBeGreaterThan(0);
  });
});
