// The report and the code check give each result its date, and no old result as current.
import { createWalkedRoom } from '../commissioning/walkTest/walkedRoom';
import { createTestRoom, DAY_MS, HOUR_MS, MINUTE_MS } from '../support/testRoom';

const SENSOR_ROOM = { kinds: ['fixtureWithoutSensor', 'ceilingSensor'], roomType: 'restroom' };

async function readReport({ clock, session, phone }) {
  await clock.resolvePromise(session.compliance.shareReport());
  const { html } = phone.files.sharedPdfs.at(-1);
  return html.replace(/<[^>]+>|[\u2068\u2069]/g, ' ').replace(/\s+/g, ' ');
}

async function cutAllPower({ nodes, clock }, durationMs: number) {
  for (const node of nodes) node.cutPower();
  await clock.advanceTime(durationMs);
}

/** Waits for the next proxy first, in case the last one has lost power. */
async function checkDevices({ clock, session }) {
  await clock.advanceTime(10_000);
  await clock.resolvePromise(session.deviceCheck.checkZone());
}

describe('with the site unpowered', () => {
  test('no device is verified', async () => {
    const office = await createTestRoom({ transport: 'ble' });
    expect(await readReport(office)).toContain('2 of 2 devices verified');

    await cutAllPower(office, MINUTE_MS);

    expect(await readReport(office)).toContain('0 of 2 devices verified');
  });

  test("the day's device check still counts, with its time", async () => {
    const office = await createTestRoom({ transport: 'ble' });
    await checkDevices(office);

    await cutAllPower(office, HOUR_MS);

    const report = await readReport(office);
    expect(report).toContain('2 of 2 devices verified');
    expect(report).toMatch(/not connected.* last checked on 11 January 2027, 10:00/);
  });

  test('an older check does not count, and each device has its date', async () => {
    const office = await createTestRoom();
    await checkDevices(office);
    await office.disconnectPhone();

    await cutAllPower(office, 3 * DAY_MS);

    const report = await readReport(office);
    expect(report).toContain('0 of 2 devices verified');
    expect(report).toContain('Not reached 11 Jan 2027');
  });
});

test('a battery sensor that has been silent for a day is not verified', async () => {
  const office = await createTestRoom({ kinds: ['fixture', 'batteryCeilingSensor'] });
  office.nodes[1].cutPower();
  await office.clock.advanceTime(MINUTE_MS);
  office.session.context.statuses.update(office.getDeviceId(office.nodes[1]), {
    lastSeen: office.clock.getTimeMs() - 2 * DAY_MS,
  });

  expect(await readReport(office)).toContain('1 of 2 devices verified');
});

describe('the code check', () => {
  test('does not pass a room whose only sensor is dead', async () => {
    const office = await createTestRoom(SENSOR_ROOM);
    expect(office.session.compliance.checks[0].status).toBe('passing');
    office.nodes[1].cutPower();

    await checkDevices(office);

    expect(office.session.compliance.checks[0].findings[0]).toMatchObject({
      status: 'toFix',
      reason: expect.stringContaining('no sensor controls this room'),
    });
  });

  test('passes the room again once its sensor answers', async () => {
    const office = await createTestRoom(SENSOR_ROOM);
    office.nodes[1].cutPower();
    await checkDevices(office);
    expect(office.session.compliance.checks[0].status).toBe('toFix');

    office.nodes[1].restorePower();
    await checkDevices(office);

    expect(office.session.compliance.checks[0].status).toBe('passing');
  });

  test('leaves a room with a dead light not checked', async () => {
    const office = await createTestRoom({ roomType: 'restroom' });
    office.nodes[1].cutPower();

    await checkDevices(office);

    expect(office.session.compliance.checks[0].status).toBe('notChecked');
  });

  test('does not pass a room whose battery sensor was silent in the walk test', async () => {
    const kinds = ['fixtureWithoutSensor', 'batteryCeilingSensor'];
    const office = await createWalkedRoom({ kinds, roomType: 'restroom' });
    office.nodes[1].cutPower();

    await office.runTest();
    await office.waitForSync();

    expect(office.session.compliance.checks[0].status).toBe('notChecked');
  });

  test('says beside its figure that daylight control was not judged', async () => {
    const report = await readReport(await createTestRoom(SENSOR_ROOM));

    expect(report).toContain('1 of 1 groups pass IECC 2021 Daylight control not judged');
  });
});

test('the report dates a walk test, and names the light that failed it', async () => {
  const office = await createWalkedRoom();
  office.session.devices.rename(office.getDeviceId(office.lights[1]), 'Desk');
  office.lights[1].output.state.lc.isOccupancyModeOn = false;
  await office.runTest();

  expect(await readReport(office)).toContain(
    'Not passed · tested 11 January 2027 Settings differ: Desk',
  );
});

describe('a calibration', () => {
  async function createCalibratedRoom() {
    const office = await createTestRoom();
    await office.clock.resolvePromise(office.session.calibration.start(office.groupId));
    office.session.calibration.accept();
    await office.waitForSync();
    return office;
  }

  async function replaceSensor({ site, session, clock, groupId }) {
    const replacedDeviceId = session.data.groups.get(groupId).calibration.sensorDeviceId;
    const { uuid } = site.mesh.addNode('fixture', { room: 'Office' });
    session.addQueue.add([{ uuid, typeHint: null }], { groupId: null, replacedDeviceId });
    await clock.advanceTime(MINUTE_MS);
  }

  test.each([
    ['its sensor is replaced', replaceSensor],
    [
      'a light leaves',
      ({ session, lights, getDeviceId }) => session.devices.move([getDeviceId(lights[1])], null),
    ],
  ])('is out of date after %s', async (_, changeRoom) => {
    const office = await createCalibratedRoom();
    expect(await readReport(office)).not.toContain('Calibration out of date');

    await changeRoom(office);

    expect(await readReport(office)).toContain('Calibration out of date');
  });

  test('of format 3 is out of date after its sensor is replaced', async () => {
    const office = await createCalibratedRoom();
    const { session, groupId: id } = office;
    const { fingerprint, ...calibration } = session.data.groups.get(id).calibration;
    session.context.document.commit([
      { type: 'update', collection: 'groups', id, fields: { calibration } },
    ]);
    expect(await readReport(office)).not.toContain('Calibration out of date');

    await replaceSensor(office);

    expect(await readReport(office)).toContain('Calibration out of date');
  });

  test('stays current after a rename and a new timeout', async () => {
    const office = await createCalibratedRoom();

    office.session.devices.rename(office.getDeviceId(office.lights[0]), 'Desk');
    office.session.groups.updateSensorSettings(office.groupId, { occupancyTimeoutS: 60 });

    expect(await readReport(office)).toMatch(/Calibration Holds \d+ lux .* 11 January 2027/);
  });
});
