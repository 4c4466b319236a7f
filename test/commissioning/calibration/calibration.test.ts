import { createOccupiedRoom, createTestRoom, MINUTE_MS } from '../../support/testRoom';

async function calibrate({ clock, session, groupId }) {
  await clock.resolvePromise(session.calibration.start(groupId));
  return session.calibration.run;
}

/** Returns once the lights have been stepped to 50%. */
async function startCalibration({ clock, session, groupId, getLevels }) {
  void session.calibration.start(groupId);
  await clock.waitUntil(() => getLevels().every((level) => level === 50));
}

test('the result separates daylight from fixture light', async () => {
  const office = await createTestRoom({ transport: 'ble' });
  office.room.setDaylight(110);

  const run = await calibrate(office);

  expect(run.result).toMatchObject({ targetLux: 500, daylightLux: 110 });
  expect(run.readings.map(({ lux }) => lux)).toEqual([110, 141, 235, 391, 610]);
});

test('slight sensor noise is averaged out', async () => {
  const office = await createTestRoom();
  office.room.setDaylight(110);
  office.room.noiseLux = 3;

  const run = await calibrate(office);

  expect(run.result.targetLux).toBeCloseTo(500, -1);
});

test('a trimmed group holds the light that it gave without daylight', async () => {
  const office = await createTestRoom();
  office.session.groups.updateSensorSettings(office.groupId, { highEndTrim: 80 });
  await office.waitForSync();

  const run = await calibrate(office);

  expect(office.session.calibration.getSetpointLux(office.groupId, run.result)).toBe(320);
});

test('a ceiling sensor is preferred to the sensor of a fixture', async () => {
  const office = await createTestRoom({ kinds: ['fixture', 'ceilingSensor'] });

  const run = await calibrate(office);

  expect(run.result.sensorDeviceId).toBe(office.getDeviceId(office.nodes[1]));
});

describe('with daylight after Accept', () => {
  async function createRegulatedRoom() {
    const office = await createOccupiedRoom();
    await calibrate(office);
    office.room.setDaylight(375);
    office.session.calibration.accept();
    await office.clock.advanceTime(5 * MINUTE_MS);
    return office;
  }

  test('the lights dim', async () => {
    const office = await createRegulatedRoom();

    expect(office.getLevels()).toEqual([50, 50]);
  });

  test('Clear returns the lights to their turn-on level', async () => {
    const office = await createRegulatedRoom();

    office.session.calibration.clear(office.groupId);
    await office.clock.advanceTime(MINUTE_MS);

    expect(office.getLevels()).toEqual([100, 100]);
  });
});

test("a scene's level scales the target of a calibrated group", async () => {
  const office = await createOccupiedRoom();
  const sceneId = office.createScene(80);
  await office.waitForSync();
  await calibrate(office);
  office.session.calibration.accept();
  await office.waitForSync();
  office.room.setDaylight(100);

  await office.clock.resolvePromise(office.session.scenes.recall(sceneId));
  await office.clock.advanceTime(5 * MINUTE_MS);

  expect(office.room.getLux()).toBeCloseTo(320, -1);
});

test('Cancel discards a result', async () => {
  const office = await createTestRoom();
  expect(await calibrate(office)).toHaveProperty('result');

  await office.clock.resolvePromise(office.session.calibration.cancel());

  expect(office.session.calibration.run).toBeNull();
  expect(office.session.data.groups.get(office.groupId).calibration).toBeNull();
});

test.each([
  ['noLightSensor', { kinds: ['fixtureWithoutSensor'] }, () => undefined],
  ['noController', { kinds: ['oneElementFixture', 'ceilingSensor'] }, () => undefined],
  ['tooMuchDaylight', {}, ({ room }) => room.setDaylight(900)],
  ['unstableReadings', {}, ({ room }) => (room.noiseLux = 200)],
  ['sensorCannotSeeLights', {}, ({ room }) => (room.fullOutputLux = 2)],
  [
    'sensorNotResponding',
    { kinds: ['fixtureWithoutSensor', 'ceilingSensor'] },
    ({ nodes }) => nodes[1].addFault({ effect: 'ignore', opcode: 'SENSOR_GET' }),
  ],
])(
  'the failure %s is named, and leaves the lights as they were',
  async (cause, options, arrange) => {
    const office = await createTestRoom(options);
    arrange(office);
    const before = office.getLights();

    const run = await calibrate(office);

    expect(run).toMatchObject({ status: 'failed', cause });
    expect(office.getLights()).toEqual(before);
  },
);

test('daylight that changes during the measurement is named as unstable', async () => {
  const office = await createTestRoom();
  await startCalibration(office);

  office.room.setDaylight(150);
  await office.clock.advanceTime(MINUTE_MS);

  expect(office.session.calibration.run).toMatchObject({ cause: 'unstableReadings' });
});

test('a lost connection is named', async () => {
  const office = await createTestRoom();
  await startCalibration(office);

  office.phone.fakeTransport.setBluetoothState('off');
  await office.clock.advanceTime(MINUTE_MS);

  expect(office.session.calibration.run).toMatchObject({ cause: 'connectionLost' });
});

test.each([
  ['a result', ({ clock }) => clock.advanceTime(MINUTE_MS)],
  ['Cancel', ({ clock, session }) => clock.resolvePromise(session.calibration.cancel())],
  ['a crash', (office) => office.restartPhone()],
  [
    'a lost connection',
    async ({ clock, phone }) => {
      phone.central.setState('off');
      await clock.advanceTime(MINUTE_MS);
      phone.central.setState('ready');
      await clock.advanceTime(MINUTE_MS);
    },
  ],
])('the lights are restored after %s', async (_, endCalibration) => {
  const office = await createOccupiedRoom({ transport: 'ble' });
  const before = office.getLights();
  await startCalibration(office);

  await endCalibration(office);

  expect(office.getLights()).toEqual(before);
});
