import { describeLostSensor } from '../../../src/domain/planning/daylightLimitations';
import { createOccupiedRoom, MINUTE_MS, recallScene } from '../../support/testRoom';

async function createCalibratedRoom(lightCount = 2) {
  const office = await createOccupiedRoom({
    transport: 'ble',
    kinds: Array(lightCount).fill('fixture'),
  });
  office.createScene(50);
  await office.waitForSync();
  await office.clock.resolvePromise(office.session.calibration.start(office.groupId));
  office.room.setDaylight(300);
  office.session.calibration.accept();
  await office.clock.advanceTime(3 * MINUTE_MS);
  const { sensorDeviceId } = office.session.data.groups.get(office.groupId).calibration;
  return { ...office, sensorDeviceId };
}

test.each([2, 5, 12])('Accept brings %i lights to one level', async (lightCount) => {
  const office = await createCalibratedRoom(lightCount);

  expect(new Set(office.getLevels()).size).toBe(1);
  expect(office.room.getLux()).toBeCloseTo(500, -2);
});

test('a light that is added later regulates to the level of the others', async () => {
  const office = await createCalibratedRoom();
  const node = office.site.mesh.addNode('fixture', { room: 'Office' });

  await office.site.addDevices(office.phone, [node], office.groupId);
  await office.clock.advanceTime(3 * MINUTE_MS);

  expect(new Set([...office.getLevels(), node.getLight().level]).size).toBe(1);
});

describe.each([
  [
    'has its motion trigger disabled',
    ({ session }, id) => session.devices.setDisableMotion(id, true),
  ],
  ['is removed', ({ session }, id) => void session.removal.remove(id)],
  ['is moved', ({ session }, id) => session.devices.move([id], session.groups.create('Hall'))],
])('when the fixture that measured %s', (_description, change) => {
  test('the group has no active calibration, and says why', async () => {
    const office = await createCalibratedRoom();
    const { calibration, live } = office.session;
    expect(calibration.findActive(office.groupId)).not.toBeNull();

    change(office, office.sensorDeviceId);
    await office.clock.advanceTime(MINUTE_MS);
    await office.waitForSync();

    expect(calibration.findActive(office.groupId)).toBeNull();
    expect(describeLostSensor(live.getIndex(), office.groupId)).toMatch(/has stopped/);
  });

  test('the report says that daylight dimming has stopped', async () => {
    const office = await createCalibratedRoom();
    change(office, office.sensorDeviceId);
    await office.clock.advanceTime(MINUTE_MS);

    await office.clock.resolvePromise(office.session.compliance.shareReport());

    const [{ html }] = office.phone.files.sharedPdfs;
    expect(html).toContain('Daylight dimming has stopped');
    expect(html).not.toContain('lux at the sensor');
  });
});

describe('the current light of a room that daylight has dimmed', () => {
  const readLevel = async ({ clock, session, groupId }) =>
    (await clock.resolvePromise(session.scenes.readCurrentEntry(groupId))).level;

  test('is the level that the room holds', async () => {
    const office = await createCalibratedRoom();
    expect(Math.max(...office.getLevels())).toBeLessThan(80);

    expect(await readLevel(office)).toBe(100);
  });

  test('is the level of the scene that was recalled', async () => {
    const office = await createCalibratedRoom();
    await recallScene(office, office.createScene(85));
    await office.clock.advanceTime(MINUTE_MS);

    expect(await readLevel(office)).toBe(85);
  });

  test('is the output after dimming by hand', async () => {
    const office = await createCalibratedRoom();
    office.session.lights.setLevel({ type: 'group', id: office.groupId }, 40);
    await office.clock.advanceTime(5000);

    expect(await readLevel(office)).toBe(40);
  });
});
