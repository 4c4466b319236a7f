import { createOccupiedRoom, createTestRoom, getTimeMs, MINUTE_MS } from '../support/testRoom';

const WITH_SWITCH = { transport: 'ble', kinds: ['fixture', 'fixture', 'wallSwitch'] } as const;
const WITHOUT_SENSORS = {
  transport: 'ble',
  kinds: ['fixtureWithoutSensor', 'fixtureWithoutSensor'],
} as const;

async function startPreview({ session, groupId, clock, getLevels }) {
  session.scenes.previewEntry({ groupId, level: 25, cctK: 2700 });
  await clock.waitUntil(() => getLevels().every((level) => level === 25));
  await clock.advanceTime(2000);
}

async function endPreview({ session, clock }) {
  await clock.resolvePromise(session.scenes.endPreview());
  await clock.advanceTime(10_000);
}

describe('a preview that starts at 21:58', () => {
  async function previewBeforeOffTimer() {
    const office = await createTestRoom(WITHOUT_SENSORS);
    office.createTimer('22:00', { action: 'off' });
    await office.waitForSync();
    office.session.lights.setLevel({ type: 'group', id: office.groupId }, 80);
    await office.clock.advanceTime(3000);
    await office.disconnectPhone();
    await office.advanceTo(getTimeMs(0, '21:57'));
    const { phone } = office;
    phone.app.openZone(office.zoneId);
    await office.advanceTo(getTimeMs(0, '21:58'));
    await startPreview({ ...office, session: phone.session });
    return { ...office, session: phone.session };
  }

  test('does not undo the 22:00 off timer', async () => {
    const office = await previewBeforeOffTimer();
    await office.advanceTo(getTimeMs(0, '22:01'));

    await endPreview(office);

    expect(office.getLevels()).toEqual([0, 0]);
  });

  test('does not undo that timer when the app restarts after a crash', async () => {
    const office = await previewBeforeOffTimer();
    office.phone.kill();
    await office.advanceTo(getTimeMs(0, '22:03'));

    await office.restartPhone();

    expect(office.getLevels()).toEqual([0, 0]);
  });
});

test('a wall On ends a preview at once, under automatic control', async () => {
  const office = await createTestRoom(WITH_SWITCH);
  office.nodes[2].pressButton(2);
  await office.clock.advanceTime(10_000);
  await startPreview(office);

  office.nodes[2].pressButton(1);
  await office.clock.advanceTime(3000);

  expect(office.getLights()).toMatchObject(Array(2).fill({ level: 100, isAutomatic: true }));
});

test('a dim button acts on the level from before a preview', async () => {
  const office = await createTestRoom({
    transport: 'ble',
    kinds: [...WITHOUT_SENSORS.kinds, 'wallSwitch'],
  });
  office.session.lights.setLevel({ type: 'group', id: office.groupId }, 80);
  await office.clock.advanceTime(3000);
  await startPreview(office);

  office.nodes[2].pressButton(4);
  await endPreview(office);

  expect(office.getLevels()).toEqual([70, 70]);
});

test('a held dimmer moves on from the level before a preview', async () => {
  const office = await createTestRoom(WITHOUT_SENSORS);
  const dimmer = office.site.mesh.addNode('wallSwitch', { hasVendorModel: false, buttonCount: 1 });
  await office.site.addDevices(office.phone, [dimmer], office.groupId);
  office.session.lights.setLevel({ type: 'group', id: office.groupId }, 80);
  await office.clock.advanceTime(3000);
  await startPreview(office);

  dimmer.pressButton(1, { holdMs: 6500 });
  await office.clock.advanceTime(MINUTE_MS);

  expect(office.getLevels()[0]).toBeCloseTo(60, -0.7);
});

test('a preview starts again at the next change after a command', async () => {
  const office = await createOccupiedRoom(WITH_SWITCH);
  await startPreview(office);
  office.nodes[2].pressButton(1);
  await office.clock.advanceTime(3000);
  expect(office.getLevels()).toEqual([100, 100]);

  await startPreview(office);

  expect(office.getLevels()).toEqual([25, 25]);
});

test("a wall press stops the preview of a curve's day", async () => {
  const office = await createOccupiedRoom(WITH_SWITCH);
  const { circadian } = office.session;
  void circadian.playPreview(office.groupId, circadian.getProfile(office.groupId).points);
  await office.clock.advanceTime(3000);

  office.nodes[2].pressButton(1);
  await office.clock.advanceTime(3000);

  expect(circadian.preview).toBeNull();
});

describe('a curve point during a calibration', () => {
  async function calibrateAcrossPoint() {
    const office = await createOccupiedRoom({ transport: 'ble' });
    const { session, groupId, clock } = office;
    const points = [
      { time: '10:10', level: 90, cctK: 5000 },
      { time: '18:00', level: 60, cctK: 3000 },
    ];
    session.circadian.save(groupId, { enabled: true, points });
    await office.waitForSync();
    await office.advanceTo(getTimeMs(0, '10:10') - 20_000);
    await clock.resolvePromise(session.calibration.start(groupId));
    await clock.advanceTime(MINUTE_MS);
    return office;
  }

  test('stops it without a result', async () => {
    const { session } = await calibrateAcrossPoint();

    expect(session.calibration.run).toMatchObject({ status: 'failed', cause: 'interrupted' });
  });

  test('takes effect', async () => {
    const office = await calibrateAcrossPoint();

    expect(office.getLights()).toMatchObject(Array(2).fill({ level: 90, cctK: 5000 }));
  });
});
