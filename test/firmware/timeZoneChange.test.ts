import { createTestRoom, getTimeMs, MINUTE_MS } from '../support/testRoom';

/** Daylight saving starts in Berlin on 28 March 2027. */
const CHANGE_DAY_INDEX = 76;
const CHANGE_MS = getTimeMs(CHANGE_DAY_INDEX, '01:00');

/** One Telink light and one that follows the standard, with an off timer at 22:00. */
async function createMixedRoom() {
  const office = await createTestRoom({
    transport: 'ble',
    kinds: ['oneElementFixture'],
    timeZone: 'Europe/Berlin',
  });
  const telinkLight = office.site.mesh.addNode('oneElementFixture', { firmware: 'telink' });
  await office.site.addDevices(office.phone, [telinkLight], office.groupId);
  office.lights.push(telinkLight);
  office.createTimer('22:00', { action: 'off' });
  office.session.lights.setOn({ type: 'group', id: office.groupId }, true);
  await office.waitForSync();
  return { ...office, telinkLight };
}

async function visitSite(office) {
  office.phone.app.openZone(office.zoneId);
  await office.clock.advanceTime(MINUTE_MS);
  office.phone.session.lights.setOn({ type: 'group', id: office.groupId }, true);
  await office.disconnectPhone();
}

async function expectSwitchOffAt(office, expectedMs) {
  await office.advanceTo(expectedMs - MINUTE_MS);
  expect(office.getLevels()).toEqual([100, 100]);
  await office.advanceTo(expectedMs + MINUTE_MS);
  expect(office.getLevels()).toEqual([0, 0]);
}

describe('row 2: Time Zone Set applies the future offset at once, and never later', () => {
  test('a new timer runs at its local time', async () => {
    const office = await createMixedRoom();

    await office.disconnectPhone();

    await expectSwitchOffAt(office, getTimeMs(0, '21:00'));
  });

  test('a later connection leaves the timer at its local time', async () => {
    const office = await createMixedRoom();
    await office.disconnectPhone();

    await visitSite(office);

    await expectSwitchOffAt(office, getTimeMs(0, '21:00'));
  });

  test('a later connection never gives the light the future offset', async () => {
    const office = await createMixedRoom();
    await office.disconnectPhone();
    const offsets = new Set();

    office.phone.app.openZone(office.zoneId);
    for (let stepCount = 0; stepCount < 200; stepCount++) {
      await office.clock.advanceTime(100);
      offsets.add(office.telinkLight.state.time.utcOffsetMinutes);
    }

    expect([...offsets]).toEqual([60]);
  });

  test('only the other light changes to daylight saving by itself', async () => {
    const office = await createMixedRoom();
    await office.disconnectPhone();

    await office.advanceTo(CHANGE_MS + MINUTE_MS);

    expect(office.lights.map(({ state }) => state.time.utcOffsetMinutes)).toEqual([120, 60]);
  });

  test('a visit after the change corrects the timer', async () => {
    const office = await createMixedRoom();
    await office.disconnectPhone();
    await office.advanceTo(getTimeMs(CHANGE_DAY_INDEX, '12:00'));

    await visitSite(office);

    await expectSwitchOffAt(office, getTimeMs(CHANGE_DAY_INDEX, '20:00'));
  });

  test('the app names the light that needs a visit, and the time of the change', async () => {
    const office = await createMixedRoom();

    expect(office.session.timers.manualClockChange).toMatchObject({
      timeMs: CHANGE_MS,
      lights: [{ id: office.getDeviceId(office.telinkLight) }],
    });
  });

  test('the report says when the light needs a visit', async () => {
    const office = await createMixedRoom();

    await office.clock.resolvePromise(office.session.compliance.shareReport());

    expect(office.phone.files.sharedPdfs[0].html).toContain('on or soon after 28 March 2027');
  });
});
