import { DEFAULT_CIRCADIAN_POINTS } from '../../../src/domain/edits/circadianEdits';
import { createOccupiedRoom, MINUTE_MS, TIMEOUT_S } from '../../support/testRoom';

const enterBackground = ({ phone }) => phone.system.setForeground(false);
const closeZone = ({ phone }) => phone.app.closeZone();

const startCalibration = ({ calibration }, groupId) => calibration.start(groupId);
const startWalkTest = ({ walkTest }, groupId) => walkTest.start(groupId);
const startScenePreview = ({ scenes }, groupId) =>
  scenes.previewEntry({ groupId, level: 5, cctK: 3000 });
const startCircadianPreview = ({ circadian }, groupId) =>
  circadian.playPreview(groupId, DEFAULT_CIRCADIAN_POINTS);

async function createRoomDuring(startActivity) {
  const office = await createOccupiedRoom({ transport: 'ble' });
  const readLight = () => [
    office.lights[0].getLight(),
    office.lights[0].output.state.lc.properties.runTimeMs,
  ];
  const lightBefore = readLight();
  void startActivity(office.session, office.groupId);
  await office.clock.advanceTime(3000);
  expect(readLight()).not.toEqual(lightBefore);
  return office;
}

/** More lights than store at once, of which one shows the first of three scenes. */
async function createRoomStoringScenes() {
  const office = await createOccupiedRoom({ transport: 'ble', kinds: Array(8).fill('fixture') });
  for (const level of [20, 30, 40]) office.createScene(level, 3000, `Level ${level}`);
  await office.clock.waitUntil(() => office.getLevels().includes(20));
  return office;
}

test.each([500, 2500, 4500, 5000])(
  'the lights return to their state when the zone is closed %i ms into storing',
  async (delayMs) => {
    const office = await createRoomStoringScenes();
    await office.clock.advanceTime(delayMs);

    closeZone(office);
    await office.clock.advanceTime(MINUTE_MS);

    const expected = { level: 100, cctK: 4000, isAutomatic: true };
    expect(office.getLights()).toMatchObject(Array(8).fill(expected));
  },
);

describe.each([
  ['the app goes to the background', enterBackground],
  ['the zone is closed', closeZone],
])('when %s', (_, disconnect) => {
  async function disconnectAndWait(office) {
    disconnect(office);
    await office.clock.advanceTime(MINUTE_MS);
  }

  it.each([
    ['a calibration', startCalibration],
    ['a scene preview', startScenePreview],
    ['a circadian preview', startCircadianPreview],
  ])('the lights of %s return to automatic control', async (_, startActivity) => {
    const office = await createRoomDuring(startActivity);

    await disconnectAndWait(office);

    const expected = { level: 100, isAutomatic: true };
    expect(office.getLights()).toMatchObject([expected, expected]);
  });

  it('the lights that are storing scenes return to their state', async () => {
    const office = await createRoomStoringScenes();

    await disconnectAndWait(office);

    const expected = { level: 100, cctK: 4000, isAutomatic: true };
    expect(office.getLights()).toMatchObject(Array(8).fill(expected));
  });

  it('the lights of a walk test get their real timeout', async () => {
    const office = await createRoomDuring(startWalkTest);

    await disconnectAndWait(office);

    expect(office.lights[0].output.state.lc.properties.runTimeMs).toBe(TIMEOUT_S * 1000);
  });

  it('the lights of a walk test that was just cancelled get their real timeout', async () => {
    const office = await createRoomDuring(startWalkTest);
    office.session.walkTest.cancel();

    await disconnectAndWait(office);

    expect(office.lights[0].output.state.lc.properties.runTimeMs).toBe(TIMEOUT_S * 1000);
  });

  it('the connection ends after the lights have been restored', async () => {
    const office = await createRoomDuring(startCalibration);

    await disconnectAndWait(office);

    expect(office.phone.services.transport.getConnectionState()).toBe('disconnected');
  });
});

test('a calibration shows as failed after the app has gone to the background', async () => {
  const office = await createRoomDuring(startCalibration);

  enterBackground(office);
  await office.clock.advanceTime(MINUTE_MS);

  expect(office.session.calibration.run).toMatchObject({
    status: 'failed',
    cause: 'connectionLost',
  });
});

test('the remaining scenes are stored when the app returns from the background', async () => {
  const office = await createRoomStoringScenes();
  enterBackground(office);
  await office.clock.advanceTime(MINUTE_MS);

  office.phone.system.setForeground(true);
  await office.waitForSync();

  expect(office.session.sync.counts).toMatchObject({ saved: 8, total: 8 });
});

test('a zone that is opened again while its lights are being restored stays connected', async () => {
  const office = await createRoomDuring(startScenePreview);
  closeZone(office);

  const session = office.phone.app.openZone(office.zoneId);
  await office.clock.advanceTime(MINUTE_MS);

  expect(session.connectionState).toBe('connected');
});
