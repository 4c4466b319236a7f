import { getSensorBehaviour } from '../../src/domain/planning/groupBehaviour';
import { describeSensorBehaviour } from '../../src/domain/sensorBehaviour';
import { createTestRoom, MINUTE_MS, recallScene, TIMEOUT_S } from '../support/testRoom';

/** Its scene makes the light count the timeout in Prolong. */
async function createRoomWithScene() {
  const office = await createTestRoom({ transport: 'ble', kinds: ['fixture'] });
  office.session.groups.updateSensorSettings(office.groupId, { dimmedDurationS: 120 });
  const sceneId = office.createScene(40);
  await office.waitForSync();
  const [light] = office.lights;
  const getGroup = () => office.session.data.groups.get(office.groupId);
  return { ...office, sceneId, light, deviceId: office.getDeviceId(light), getGroup };
}

async function checkDevices({ clock, session }) {
  await clock.resolvePromise(session.deviceCheck.checkZone());
  await clock.advanceTime(0);
}

test('the group says that its lights fade out', async () => {
  const { session, getGroup } = await createRoomWithScene();

  const behaviour = getSensorBehaviour(session.live.getIndex(), getGroup());

  expect(describeSensorBehaviour(behaviour)).toContain(
    'After 5 min without motion they fade out over 2 min.',
  );
});

test('Check devices finds nothing after a recall', async () => {
  const office = await createRoomWithScene();
  await recallScene(office, office.sceneId);

  await checkDevices(office);

  expect(office.session.diagnostics.listFindings(office.deviceId)).toEqual([]);
});

test("keeping the device's values takes its timeout and its fade time", async () => {
  const office = await createRoomWithScene();
  const times = { prolongTimeMs: 600_000, fadeStandbyAutoMs: 60_000 };
  Object.assign(office.light.output.state.lc.properties, times);
  await checkDevices(office);

  office.session.diagnostics.keepDeviceValues(office.deviceId);

  expect(office.getGroup()).toMatchObject({ occupancyTimeoutS: 600, dimmedDurationS: 60 });
});

describe('a walk test', () => {
  async function createRoomAfterWalk() {
    const office = await createRoomWithScene();
    await office.clock.resolvePromise(office.session.walkTest.start(office.groupId));
    office.light.triggerMotion();
    await office.clock.advanceTime(30_000);
    return office;
  }

  it('sees the lights time out', async () => {
    const { session, groupId, getLevels } = await createRoomAfterWalk();
    expect(getLevels()).toEqual([0]);

    session.walkTest.finish();

    expect(session.data.walkTests.get(groupId)).toMatchObject({ lights: [{ outcome: 'passed' }] });
  });

  it('leaves the real times', async () => {
    const { session, clock, light } = await createRoomAfterWalk();

    session.walkTest.finish();
    await clock.advanceTime(MINUTE_MS);

    expect(light.output.state.lc.properties).toMatchObject({
      prolongTimeMs: TIMEOUT_S * 1000,
      fadeStandbyAutoMs: 120_000,
    });
  });
});

test('the code check counts a fade as time above the limit, unlike a dimmed level', async () => {
  const { session, groupId, sceneId } = await createRoomWithScene();
  const settings = { occupancyTimeoutS: 900, dimmedDurationS: 600, dimmedLevel: 0 };
  session.groups.updateSensorSettings(groupId, { ...settings, roomType: 'restroom' });
  const listReasons = () => session.compliance.checks[0].findings.map(({ reason }) => reason);
  const reason = expect.stringContaining('Lights stay on for 25 min');
  expect(listReasons()).toContainEqual(reason);

  session.scenes.delete(sceneId);

  expect(listReasons()).not.toContainEqual(reason);
});
