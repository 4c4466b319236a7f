import { exportZoneFile, importAndOpenZone } from '../support/fileTransfer';
import { createSceneTarget, createTestRoom, getTimeMs } from '../support/testRoom';

const LIGHT_COUNT = 9;
const SCENE_LEVELS = [20, 30, 40, 50, 60, 70, 80, 90];
const NEW_TIMEOUT_S = 600;

/** A dark room with more lights than store at once, whose switch has On as button 1 and Off as 2. */
async function createRoom(seed?: number) {
  const office = await createTestRoom({
    transport: 'ble',
    seed,
    kinds: [...Array(LIGHT_COUNT).fill('fixture'), 'wallSwitch'],
  });
  const { session, groupId, clock } = office;
  const sceneIds = SCENE_LEVELS.map((level) => office.createScene(level, 3000, `Scene ${level}`));
  await office.waitForSync();
  session.lights.setOn({ type: 'group', id: groupId }, false);
  await clock.advanceTime(10_000);
  return {
    ...office,
    sceneIds,
    wallSwitch: office.nodes[LIGHT_COUNT],
    /** Returns in the middle of the first lights' scenes. */
    async startStoring() {
      session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: NEW_TIMEOUT_S });
      await clock.waitUntil(() => office.getLevels().includes(40));
    },
  };
}

function expectLights(office, expected) {
  expect(office.getLights()).toMatchObject(Array(LIGHT_COUNT).fill(expected));
}

test('a wall On lights the room', async () => {
  const office = await createRoom();
  await office.startStoring();

  office.wallSwitch.pressButton(1);
  await office.waitForSync();

  expectLights(office, { level: 100, isAutomatic: true });
});

test('a slider and a wall Off leave no scene stored wrong', async () => {
  const office = await createRoom();
  await office.startStoring();

  office.session.lights.setLevel({ type: 'group', id: office.groupId }, 35);
  await office.clock.advanceTime(1500);
  office.wallSwitch.pressButton(2);
  await office.waitForSync();

  const expected = SCENE_LEVELS.map((runLevel) => ({
    isLcLightOn: true,
    cctK: 3000,
    properties: { runLevel, prolongTimeMs: NEW_TIMEOUT_S * 1000 },
  }));
  for (const { output } of office.lights) {
    expect(SCENE_LEVELS.map((_, index) => output.state.scenes[index + 1])).toMatchObject(expected);
  }
});

test("this phone's switch lights the room under automatic control", async () => {
  const office = await createRoom();
  await office.startStoring();

  office.session.lights.setOn({ type: 'group', id: office.groupId }, true);
  await office.waitForSync();

  expectLights(office, { level: 100, isAutomatic: true });
});

test("this phone's recall shows within 5 s", async () => {
  const office = await createRoom();
  await office.startStoring();

  void office.session.scenes.recall(office.sceneIds[5]);

  await office.clock.waitUntil(() => office.getLevels().every((level) => level === 70), 5000);
  await office.waitForSync();
  expectLights(office, { level: 70, cctK: 3000, isAutomatic: true });
});

test.each([1, 14, 16])("another phone's level stays on a busy proxy (seed %i)", async (seed) => {
  const office = await createRoom(seed);
  const { site } = office;
  const otherPhone = site.createPhone();
  await importAndOpenZone(site, otherPhone, await exportZoneFile(site, office.phone));
  await site.waitForSync(otherPhone);
  await office.startStoring();

  otherPhone.session.lights.setLevel({ type: 'group', id: office.groupId }, 35);
  await office.clock.advanceTime(300);
  otherPhone.kill();
  await office.waitForSync();

  expectLights(office, { level: 35, isAutomatic: false });
});

test("a timer's scene stays", async () => {
  const office = await createRoom();
  office.createTimer('10:15', createSceneTarget(office.sceneIds[1]));
  await office.waitForSync();
  await office.advanceTo(getTimeMs(0, '10:15') - 12_000);

  await office.startStoring();
  await office.waitForSync();

  expectLights(office, { level: 30, cctK: 3000, isAutomatic: true });
});
