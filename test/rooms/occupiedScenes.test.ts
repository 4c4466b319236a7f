import {
  createOccupiedRoom,
  createTestRoom,
  MINUTE_MS,
  recallScene,
  sampleOverTime,
  TIMEOUT_S,
} from '../support/testRoom';

const RECALL_COUNT = 20;
const ONE_LIGHT = { transport: 'ble', kinds: ['fixture'] };

async function calibrate({ session, groupId, clock, waitForSync }) {
  await clock.resolvePromise(session.calibration.start(groupId));
  session.calibration.accept();
  await waitForSync();
}

/** Recalls scenes of 30% and 80% in turn, at changing moments between two motion reports. */
async function listRecallErrors(office, settleMs: number) {
  const scenes = [30, 80].map((level) => ({
    level,
    id: office.createScene(level, 3000, `${level}`),
  }));
  await office.waitForSync();
  const errors = [];
  for (let index = 0; index < RECALL_COUNT; index++) {
    const { id, level } = scenes[index % scenes.length];
    await recallScene(office, id);
    await office.clock.advanceTime(settleMs + 530);
    errors.push(Math.abs(office.getLevels()[0] - level));
  }
  return errors;
}

test.each(['fixture', 'dimmableFixture'])(
  'an occupied room follows 20 of 20 recalls (%s)',
  async (kind) => {
    const office = await createOccupiedRoom({ transport: 'ble', kinds: [kind] });

    expect(await listRecallErrors(office, 0)).toEqual(Array(RECALL_COUNT).fill(0));
  },
);

test('an occupied calibrated room follows 20 of 20 recalls', async () => {
  const office = await createOccupiedRoom(ONE_LIGHT);
  await calibrate(office);

  const errors = await listRecallErrors(office, MINUTE_MS);

  expect(Math.max(...errors)).toBeLessThanOrEqual(2);
});

describe('a room with a scene, after the last motion', () => {
  async function createVacatedRoom(settings = {}) {
    const office = await createTestRoom(ONE_LIGHT);
    office.session.groups.updateSensorSettings(office.groupId, settings);
    office.createScene(40);
    await office.disconnectPhone();
    office.room.triggerMotion();
    return office;
  }

  it('keeps its level for the timeout, and is then dark', async () => {
    const office = await createVacatedRoom();
    await office.clock.advanceTime((TIMEOUT_S - 10) * 1000);

    const levels = await sampleOverTime(office.clock, 20_000, 10_000, office.getLevels);

    expect(levels).toEqual([[100], [0]]);
  });

  it('fades out over the time of the dimmed stage', async () => {
    const office = await createVacatedRoom({ dimmedDurationS: 120 });
    await office.clock.advanceTime((TIMEOUT_S + 2.5) * 1000);

    const levels = await sampleOverTime(office.clock, 120_000, MINUTE_MS, office.getLevels);

    expect(levels).toEqual([[50], [0]]);
  });
});

test.each([0, 120])(
  'a lit room with a dimmed stage of %i s keeps its level when its last scene is deleted',
  async (dimmedDurationS) => {
    const office = await createOccupiedRoom(ONE_LIGHT);
    const sceneId = office.createScene(40);
    office.session.groups.updateSensorSettings(office.groupId, { dimmedDurationS });
    await office.waitForSync();
    office.room.setOccupied(false);
    await office.clock.advanceTime(MINUTE_MS);

    office.session.scenes.delete(sceneId);
    await office.waitForSync();
    await office.clock.advanceTime(MINUTE_MS);

    expect(office.getLevels()).toEqual([100]);
  },
);

test('an off scene that is stored again after its recall stays off', async () => {
  const office = await createTestRoom(ONE_LIGHT);
  const sceneId = office.createScene(0);
  await office.waitForSync();
  office.room.triggerMotion();
  await recallScene(office, sceneId);

  office.session.groups.updateSensorSettings(office.groupId, { occupancyTimeoutS: 60 });
  await office.waitForSync();

  expect(office.lights[0].output.state.scenes[1].isLcLightOn).toBe(false);
});

test('an occupied room follows a changed daylight target', async () => {
  const office = await createOccupiedRoom(ONE_LIGHT);
  await calibrate(office);
  // 99% and 97% have the same lightness under daylight control, so only the lux target changes.
  office.session.groups.updateSensorSettings(office.groupId, { turnOnLevel: 99 });
  await office.clock.advanceTime(2 * MINUTE_MS);

  office.session.groups.updateSensorSettings(office.groupId, { turnOnLevel: 97 });
  await office.clock.advanceTime(2 * MINUTE_MS);

  expect(office.getLevels()).toEqual([97]);
});

test('an empty room goes dark once the calibration of its dead lux sensor is cleared', async () => {
  const office = await createOccupiedRoom(ONE_LIGHT);
  await calibrate(office);
  office.room.measureLux = () => 0;
  await office.clock.advanceTime(2 * MINUTE_MS);
  office.room.setOccupied(false);
  await office.clock.advanceTime(10 * MINUTE_MS);
  expect(office.getLevels()).toEqual([100]);

  office.session.calibration.clear(office.groupId);
  await office.waitForSync();

  expect(office.getLevels()).toEqual([0]);
});
