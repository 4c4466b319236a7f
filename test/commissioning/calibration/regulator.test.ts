import {
  createOccupiedRoom,
  MINUTE_MS,
  recallScene,
  sampleOverTime,
  UNTIL_VACANT_MS,
} from '../../support/testRoom';

const MIN_LEVEL = 30;

/** An occupied room without daylight, with a result that waits for Accept. */
async function createMeasuredRoom(fullOutputLux = 500) {
  const office = await createOccupiedRoom({
    transport: 'ble',
    kinds: ['fixture', 'ceilingSensor'],
  });
  office.room.fullOutputLux = fullOutputLux;
  // Storing its scene would change the level that these tests sample.
  office.session.workingHours.setReturnEnabled(false);
  await office.clock.resolvePromise(office.session.calibration.start(office.groupId));
  return office;
}

async function createCalibratedRoom(fullOutputLux?: number) {
  const office = await createMeasuredRoom(fullOutputLux);
  office.session.calibration.accept();
  await office.clock.advanceTime(2 * MINUTE_MS);
  expect(office.lights[0].output.state.lc.properties.runLux).toBe(office.room.fullOutputLux);
  return office;
}

/** The regulator is at its minimum, and the last lux report is above the target. */
async function createRoomWithDeadSensor() {
  const office = await createCalibratedRoom();
  office.room.setDaylight(900);
  await office.clock.advanceTime(MINUTE_MS);
  office.nodes[1].cutPower();
  office.room.setDaylight(0);
  return office;
}

function sampleLevels({ clock, getLevels }, durationMs: number): Promise<number[]> {
  return sampleOverTime(clock, durationMs, 250, () => getLevels()[0]);
}

describe('an occupied room without daylight', () => {
  it('keeps the minimum level on Accept', async () => {
    const office = await createMeasuredRoom();

    office.session.calibration.accept();

    expect(Math.min(...(await sampleLevels(office, MINUTE_MS)))).toBe(MIN_LEVEL);
  });

  it('is within 10% of its target 40 s after Accept', async () => {
    const office = await createMeasuredRoom();

    office.session.calibration.accept();
    const levels = await sampleLevels(office, 40_000);

    expect(levels).toContain(MIN_LEVEL);
    expect(office.room.getLux()).toBeGreaterThanOrEqual(450);
  });

  it('has the minimum level 1 s after someone walks in', async () => {
    const office = await createCalibratedRoom();
    office.room.setOccupied(false);
    await office.clock.advanceTime(UNTIL_VACANT_MS + MINUTE_MS);
    expect(office.getLevels()).toEqual([0]);

    office.room.setOccupied(true);
    await office.clock.advanceTime(1000);

    expect(office.getLevels()[0]).toBeGreaterThanOrEqual(MIN_LEVEL);
  });

  it("does not fall more than 10% below a recalled scene's target", async () => {
    const office = await createCalibratedRoom();
    const sceneId = office.createScene(80);
    await office.waitForSync();
    await office.clock.advanceTime(MINUTE_MS);

    void office.session.scenes.recall(sceneId);
    const luxSamples = await sampleOverTime(office.clock, MINUTE_MS, 250, () =>
      office.room.getLux(),
    );

    expect(Math.min(...luxSamples)).toBeGreaterThanOrEqual(320 * 0.9);
  });

  it('reaches a scene below the minimum of the turn-on level', async () => {
    const office = await createCalibratedRoom();
    const sceneId = office.createScene(20);
    await office.waitForSync();

    await recallScene(office, sceneId);
    await office.clock.advanceTime(2 * MINUTE_MS);

    expect(office.getLevels()).toEqual([20]);
  });

  it('has the minimum level with the first motion after a power cut', async () => {
    const office = await createCalibratedRoom();
    office.lights[0].cutPower();
    office.lights[0].restorePower();

    office.room.triggerMotion();
    await office.clock.advanceTime(1000);

    expect(office.getLevels()[0]).toBeGreaterThanOrEqual(MIN_LEVEL);
  });

  it('keeps the minimum level after its lux sensor has died', async () => {
    const office = await createRoomWithDeadSensor();

    expect(Math.min(...(await sampleLevels(office, 10 * MINUTE_MS)))).toBe(MIN_LEVEL);
  });

  it('returns to its turn-on level when the dead lux sensor is removed', async () => {
    const office = await createRoomWithDeadSensor();

    office.session.removal.forceRemove(office.getDeviceId(office.nodes[1]));
    await office.clock.advanceTime(MINUTE_MS);

    expect(office.getLevels()).toEqual([100]);
  });
});

describe('the regulator', () => {
  it.each([50, 500, 3000])('holds %i lux within 10%% without oscillating', async (targetLux) => {
    const { clock, room } = await createCalibratedRoom(targetLux);

    room.setDaylight(targetLux / 2);
    await clock.advanceTime(MINUTE_MS);
    const errors = await sampleOverTime(clock, 2 * MINUTE_MS, 1000, () =>
      Math.abs(room.getLux() - targetLux),
    );

    expect(Math.max(...errors)).toBeLessThanOrEqual(targetLux * 0.1);
  });

  it('stays within 10% of the target when daylight almost reaches it', async () => {
    const { clock, room } = await createCalibratedRoom();

    room.setDaylight(499);
    await clock.advanceTime(2 * MINUTE_MS);

    expect(room.getLux()).toBeLessThanOrEqual(550);
  });

  it('gets its default coefficients back after Clear', async () => {
    const office = await createCalibratedRoom();

    office.session.calibration.clear(office.groupId);
    await office.clock.advanceTime(MINUTE_MS);

    expect(office.lights[0].output.state.lc.properties).toMatchObject({
      regulatorKiu: 250,
      regulatorKid: 25,
      regulatorKpu: 80,
      regulatorKpd: 80,
    });
  });
});
