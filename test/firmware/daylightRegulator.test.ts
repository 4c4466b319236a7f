import { updateGroup } from '../../src/domain/edits/groupEdits';
import { createOccupiedRoom, createTestRoom, MINUTE_MS } from '../support/testRoom';

const EXCEPTION = '1 light of 2 can’t follow daylight';

async function calibrate({ clock, session, groupId }) {
  await clock.resolvePromise(session.calibration.start(groupId));
  return session.calibration.run;
}

/** An accepted calibration of two lights, of which the second has no regulator. */
async function createMixedRoom() {
  const office = await createOccupiedRoom({ transport: 'ble', kinds: ['fixture'] });
  const { site, phone, session, groupId } = office;
  const light = site.mesh.addNode('fixture', { room: 'Office', hasRegulator: false });
  await site.addDevices(phone, [light], groupId);
  await calibrate(office);
  session.calibration.accept();
  await office.waitForSync();
  return { ...office, lights: [...office.lights, light] };
}

describe('row 6: a controller stores the regulator’s properties, but has no regulator', () => {
  test.each([
    ['Telink’s', ['twoElementFixture'], { firmware: 'telink' }],
    ['a standard', ['fixture'], { hasRegulator: false }],
  ])('a calibration of lights with %s layout has no result', async (_, kinds, nodeOptions) => {
    const office = await createOccupiedRoom({ transport: 'ble', kinds, nodeOptions });

    expect(await calibrate(office)).toMatchObject({ status: 'failed', cause: 'noRegulator' });
  });

  test('only the light that regulates dims with daylight', async () => {
    const { clock, room, lights, disconnectPhone } = await createMixedRoom();
    await disconnectPhone();

    room.setDaylight(2000);
    await clock.advanceTime(2 * MINUTE_MS);

    expect(lights.map((light) => light.getLight().level)).toEqual([30, 100]);
  });

  test('the code check names the light that is left out', async () => {
    const { session, groupId } = await createMixedRoom();
    session.groups.saveSensorForm(groupId, { roomType: 'openOffice' });

    expect(JSON.stringify(session.compliance.checks)).toContain(EXCEPTION);
  });

  test('the report names the light that is left out', async () => {
    const { clock, phone, session } = await createMixedRoom();

    await clock.resolvePromise(session.compliance.shareReport());

    expect(phone.files.sharedPdfs[0].html).toContain(EXCEPTION);
  });

  test('a calibration that a Telink group already has no longer dims it', async () => {
    const office = await createOccupiedRoom({
      transport: 'ble',
      kinds: ['twoElementFixture'],
      nodeOptions: { firmware: 'telink' },
    });
    const sensorDeviceId = office.getDeviceId(office.lights[0]);
    const calibration = {
      targetLux: 500,
      daylightLux: 0,
      sensorDeviceId,
      readings: [],
      measuredAt: 0,
    };

    office.session.context.document.commit([updateGroup(office.groupId, { calibration })]);
    await office.disconnectPhone();
    await office.clock.advanceTime(MINUTE_MS);

    expect(office.room.measureLux()).toBeGreaterThan(450);
  });

  test('the check leaves the controller’s properties as they were', async () => {
    const office = await createOccupiedRoom({ transport: 'ble', kinds: ['fixture'] });
    const { lc } = office.lights[0].output.state;
    const expected = { ...lc.properties };

    await calibrate(office);

    expect(lc.properties).toEqual(expected);
  });

  test('a crash during the check leaves no changed property behind', async () => {
    const office = await createOccupiedRoom({ transport: 'ble', kinds: ['fixture'] });
    const { lc } = office.lights[0].output.state;
    const expected = { ...lc.properties };
    void office.session.calibration.start(office.groupId);
    await office.clock.waitUntil(() => lc.properties.runLux > 0, MINUTE_MS);

    await office.restartPhone();

    expect(lc.properties).toEqual(expected);
  });
});

describe('a sensor that reports an unknown light level while its lamp is lit', () => {
  const createRoom = () => createTestRoom({ transport: 'ble', kinds: ['steinel-l840-sc'] });

  test('loses its last reading', async () => {
    const { clock, session, room, lights, getDeviceId } = await createRoom();
    const deviceId = getDeviceId(lights[0]);
    room.setDaylight(1);
    session.poller.watchDevice(deviceId);
    await clock.advanceTime(4000);
    const darkLux = session.live.getDevice(deviceId).lux;

    lights[0].triggerMotion();
    await clock.advanceTime(4000);

    expect([darkLux, session.live.getDevice(deviceId).lux]).toEqual([1, null]);
  });

  test('ends a calibration with that cause', async () => {
    expect(await calibrate(await createRoom())).toMatchObject({ cause: 'luxUnknown' });
  });
});
