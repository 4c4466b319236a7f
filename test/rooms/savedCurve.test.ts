import {
  createOccupiedRoom,
  createTestRoom,
  getTimeMs,
  MINUTE_MS,
  UNTIL_VACANT_MS,
} from '../support/testRoom';

const WITHOUT_SENSORS = { transport: 'ble', kinds: ['oneElementFixture', 'oneElementFixture'] };
/** The clock starts at 10:00, halfway. */
const POINTS = [
  { time: '08:00', level: 40, cctK: 3000 },
  { time: '12:00', level: 80, cctK: 5000 },
];

async function saveCurve(office, points) {
  office.session.circadian.save(office.groupId, { enabled: true, points });
  await office.waitForSync();
  await office.clock.advanceTime(10_000);
}

async function createLitRoom() {
  const office = await createTestRoom(WITHOUT_SENSORS);
  office.session.lights.setLevel({ type: 'group', id: office.groupId }, 100);
  await office.clock.advanceTime(5000);
  return office;
}

function expectNear({ level, cctK }, expected) {
  expect(Math.abs(level - expected.level)).toBeLessThanOrEqual(1);
  expect(Math.abs(cctK - expected.cctK)).toBeLessThanOrEqual(50);
}

describe('saving a curve in a room without sensors', () => {
  test('brings lit lights to its present value', async () => {
    const office = await createLitRoom();

    await saveCurve(office, POINTS);

    for (const light of office.getLights()) expectNear(light, { level: 60, cctK: 4000 });
  });

  test('continues the present fade with the phone away', async () => {
    const office = await createLitRoom();
    await saveCurve(office, POINTS);
    await office.disconnectPhone();

    await office.advanceTo(getTimeMs(0, '11:00'));

    for (const light of office.getLights()) expectNear(light, { level: 70, cctK: 4500 });
  });

  test('follows an edit of the point that has passed', async () => {
    const office = await createLitRoom();
    await saveCurve(office, POINTS);

    await saveCurve(office, [{ ...POINTS[0], level: 20 }, POINTS[1]]);

    for (const light of office.getLights()) expectNear(light, { level: 50, cctK: 4000 });
  });

  test('follows an edit that was made while the lights were unreachable', async () => {
    const office = await createLitRoom();
    await saveCurve(office, POINTS);
    office.phone.central.setState('off');
    await office.clock.advanceTime(5000);
    const points = [{ ...POINTS[0], level: 20 }, POINTS[1]];
    office.session.circadian.save(office.groupId, { enabled: true, points });
    await office.clock.advanceTime(5000);

    office.phone.central.setState('ready');
    await office.clock.advanceTime(MINUTE_MS);

    for (const light of office.getLights()) expectNear(light, { level: 50, cctK: 4000 });
  });

  test('stops the present fade if the curve is switched off', async () => {
    const office = await createLitRoom();
    await saveCurve(office, POINTS);

    office.session.circadian.save(office.groupId, { enabled: false, points: POINTS });
    await office.advanceTo(getTimeMs(0, '11:00'));

    for (const light of office.getLights()) expectNear(light, { level: 60, cctK: 4000 });
  });

  test('gives a light that is added later the same fade', async () => {
    const office = await createLitRoom();
    await saveCurve(office, POINTS);
    const node = office.site.mesh.addNode('oneElementFixture', { room: 'Office' });

    await office.site.addDevices(office.phone, [node], office.groupId);
    await office.advanceTo(getTimeMs(0, '11:00'));

    expectNear(node.getLight(), { level: 70, cctK: 4500 });
  });

  test('leaves dark lights dark', async () => {
    const office = await createTestRoom(WITHOUT_SENSORS);

    await saveCurve(office, POINTS);
    await office.advanceTo(getTimeMs(0, '11:00'));

    expect(office.getLevels()).toEqual([0, 0]);
  });
});

describe('saving a curve in a room with sensors', () => {
  test('brings an occupied room to its present value, in Auto', async () => {
    const office = await createOccupiedRoom({ transport: 'ble' });

    await saveCurve(office, POINTS);

    const expected = { level: 40, cctK: 3000, isAutomatic: true };
    expect(office.getLights()).toMatchObject([expected, expected]);
  });

  test('leaves an empty room dark, and it comes on to that value', async () => {
    const office = await createTestRoom();
    await office.clock.advanceTime(UNTIL_VACANT_MS);
    await saveCurve(office, POINTS);
    const emptyLevels = office.getLevels();

    office.room.setOccupied(true);
    await office.clock.advanceTime(5000);

    expect([emptyLevels, office.getLevels()]).toEqual([
      [0, 0],
      [40, 40],
    ]);
  });

  test('starts the colour ramp of the default curve', async () => {
    const office = await createOccupiedRoom();
    const { circadian } = office.session;
    const { points } = circadian.getProfile(office.groupId);
    await saveCurve(office, points);

    await office.advanceTo(getTimeMs(0, '15:00'));

    expectNear(office.getLights()[0], circadian.getCurrentValue(office.groupId, points));
  });
});

test('saving an on timer leaves the level that the user chose in a room with a curve', async () => {
  const office = await createLitRoom();
  await saveCurve(office, POINTS);
  office.session.lights.setLevel({ type: 'group', id: office.groupId }, 20);
  await office.clock.advanceTime(5000);

  office.createTimer('07:00');
  await office.clock.advanceTime(2 * MINUTE_MS);

  expect(office.getLevels()).toEqual([20, 20]);
});
