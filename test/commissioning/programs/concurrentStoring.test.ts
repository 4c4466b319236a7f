import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { createTestRoom, MINUTE_MS, recallScene, TIMEOUT_S } from '../../support/testRoom';

/** The lights then store only the scenes that a test creates. */
async function createRoomWithoutReturn(options?: Parameters<typeof createTestRoom>[0]) {
  const office = await createTestRoom(options);
  office.session.workingHours.setReturnEnabled(false);
  return office;
}

/** Resolves when the phone has sent its next Scene Store, and the light has not yet received it. */
function waitForStore(clock, { fakeTransport: { sentMessages } }) {
  const countStores = () => sentMessages.filter(({ opcode }) => opcode === 'SCENE_STORE').length;
  const earlierStoreCount = countStores();
  return clock.waitUntil(() => countStores() > earlierStoreCount);
}

test.each([
  ['level', (light) => (light.output.state.lc.properties.runLevel = 90)],
  [
    'colour temperature',
    (light) => Object.assign(light.output.state.light.cctK, { from: 6500, to: 6500 }),
  ],
])(
  'a scene is stored again when another phone changed its %s just before',
  async (_, changeLight) => {
    const office = await createRoomWithoutReturn({ kinds: ['fixture'] });
    const [light] = office.lights;
    office.createScene(40, 3000);
    await waitForStore(office.clock, office.phone);

    changeLight(light);
    await office.waitForSync();

    expect(light.output.state.scenes[1]).toMatchObject({
      cctK: 3000,
      properties: { runLevel: 40 },
    });
  },
);

test('a scene is stored again when another phone changed the light and then restored it', async () => {
  const office = await createRoomWithoutReturn({ kinds: ['fixture'] });
  const [light] = office.lights;
  office.createScene(40);
  await waitForStore(office.clock, office.phone);
  light.output.state.lc.properties.runLevel = 90;
  await office.clock.waitUntil(() => 1 in light.output.state.scenes);

  light.output.state.lc.properties.runLevel = 40;
  light.output.state.activeScene.sceneNumber = 0;
  await office.waitForSync();

  expect(light.output.state.scenes[1].properties.runLevel).toBe(40);
});

test('a scene is stored again when another phone disturbed the last attempt and restored the light', async () => {
  const office = await createRoomWithoutReturn({ kinds: ['fixture'] });
  const [light] = office.lights;
  office.createScene(40);
  for (const attempt of [1, 2, 3]) {
    await waitForStore(office.clock, office.phone);
    light.output.state.lc.properties.runLevel = 90 + attempt;
  }
  await office.clock.waitUntil(() => light.output.state.scenes[1].properties.runLevel === 93);

  light.output.state.lc.properties.runLevel = 40;
  light.output.state.activeScene.sceneNumber = 0;
  await office.clock.advanceTime(MINUTE_MS);

  expect(light.output.state.scenes[1].properties.runLevel).toBe(40);
});

test('a scene is stored again when another phone wrote its outdated timeout just before', async () => {
  const office = await createRoomWithoutReturn({ kinds: ['fixture'] });
  const { site, lights, groupId } = office;
  office.createScene(40);
  await office.waitForSync();
  const phone = site.createPhone();
  await importAndOpenZone(site, phone, await exportZoneFile(site, office.phone));
  await site.waitForSync(phone);
  phone.session.groups.create('Corridor');
  phone.session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 60 });
  await waitForStore(office.clock, phone);

  lights[0].output.state.lc.properties.prolongTimeMs = TIMEOUT_S * 1000;
  await site.waitForSync(phone);

  expect(lights[0].output.state.scenes[1].properties.prolongTimeMs).toBe(60_000);
});

test("a scene does not keep the short timeout of another phone's walk test", async () => {
  const office = await createRoomWithoutReturn({ kinds: ['fixture'] });
  const { site, clock } = office;
  const otherPhone = site.createPhone();
  await importAndOpenZone(site, otherPhone, await exportZoneFile(site, office.phone));
  await site.waitForSync(otherPhone);
  await clock.resolvePromise(otherPhone.session.walkTest.start(office.groupId));
  office.createScene(40);
  await office.waitForSync();

  otherPhone.session.walkTest.finish();
  await clock.advanceTime(MINUTE_MS);

  expect(office.lights[0].output.state.scenes[1].properties.prolongTimeMs).toBe(TIMEOUT_S * 1000);
});

test("a scene holds the planned timeout although the light held another phone's", async () => {
  const office = await createRoomWithoutReturn({ kinds: ['fixture'] });
  const [light] = office.lights;
  light.output.state.lc.properties.prolongTimeMs = 60_000;

  office.createScene(40);
  await office.waitForSync();

  expect(light.output.state.scenes[1].properties.prolongTimeMs).toBe(TIMEOUT_S * 1000);
});

test('every scene is stored again when another phone changed a common setting in between', async () => {
  const office = await createTestRoom({ kinds: ['fixture'] });
  const [light] = office.lights;
  for (const level of [20, 40, 60]) office.createScene(level, 3000, `Level ${level}`);
  await waitForStore(office.clock, office.phone);

  light.output.state.lc.isOccupancyModeOn = false;
  await office.waitForSync();

  const scenes = Object.values(light.output.state.scenes);
  // The fourth is the nightly return's.
  expect(scenes.map((scene) => scene.isOccupancyModeOn)).toEqual([true, true, true, true]);
});

describe('the first of two scenes in a shared zone', () => {
  /** Returns when the light is about to receive the first Scene Store of the phone in `role`. */
  async function startStoring(role: string) {
    const office = await createRoomWithoutReturn({ kinds: ['fixture'] });
    const { site, groupId } = office;
    const file = await exportZoneFile(site, office.phone);
    const phone = role === 'exported' ? office.phone : site.createPhone();
    if (role === 'imported') await importAndOpenZone(site, phone, file);
    await site.waitForSync(phone);
    for (const level of [20, 80]) {
      phone.session.scenes.create({ name: `${level}`, entries: [{ groupId, level, cctK: 3000 }] });
    }
    await waitForStore(office.clock, phone);
    const { state } = office.lights[0].output;
    const { sceneNumber } = phone.session.scenes.list.find(({ name }) => name === '20');
    return { site, phone, state, getStored: () => state.scenes[sceneNumber] };
  }

  test.each(['exported', 'imported'])(
    "does not keep another phone's level (%s zone)",
    async (role) => {
      const { site, phone, state, getStored } = await startStoring(role);

      state.lc.properties.runLevel = 100;
      await site.waitForSync(phone);

      expect(getStored().properties.runLevel).toBe(20);
    },
  );

  test("does not keep another phone's timeout that is undone before the second", async () => {
    const { site, phone, state, getStored } = await startStoring('exported');
    state.lc.properties.prolongTimeMs = 60_000;
    await waitForStore(site.clock, phone);

    state.lc.properties.prolongTimeMs = TIMEOUT_S * 1000;
    await site.waitForSync(phone);

    expect(getStored().properties.prolongTimeMs).toBe(TIMEOUT_S * 1000);
  });
});

test('an off scene is stored again when motion came just before', async () => {
  const office = await createTestRoom({ kinds: ['fixture'] });
  office.createScene(0);
  await waitForStore(office.clock, office.phone);

  office.room.triggerMotion();
  await office.waitForSync();

  expect(office.lights[0].output.state.scenes[1].isLcLightOn).toBe(false);
});

test('a full register does not keep the other scenes from being saved', async () => {
  const office = await createTestRoom({ kinds: ['fixture'], nodeOptions: { sceneCapacity: 2 } });
  const { statuses } = office.session.context;

  for (const level of [20, 40, 60]) office.createScene(level, 3000, `Level ${level}`);
  await office.waitForSync();

  const states = [...statuses.get(office.getDeviceId(office.lights[0])).settings.values()];
  const saved = states.filter(
    ({ setting, state }) => setting.kind === 'scene' && state === 'confirmed',
  );
  expect(saved).toHaveLength(2);
});

test('a manual scene does not capture the LC Mode that another phone gave a Telink light', async () => {
  const office = await createRoomWithoutReturn({
    kinds: ['twoElementFixture'],
    nodeOptions: { firmware: 'telink' },
  });
  const [light] = office.lights;
  office.session.devices.setDisableMotion(office.getDeviceId(light), true);
  await office.waitForSync();
  light.output.state.lc.isEnabled = true;

  office.createScene(40);
  await office.waitForSync();

  expect(light.output.state.scenes[1]).toMatchObject({ isLcEnabled: false, level: 40 });
});

describe('the turn-on level after storing a scene', () => {
  async function createRoomWithScene() {
    const office = await createRoomWithoutReturn({ kinds: ['fixture'] });
    const sceneId = office.createScene(40);
    await office.waitForSync();
    expect(office.lights[0].output.state.scenes[1]).toBeDefined();
    return { office, sceneId, light: office.lights[0] };
  }

  test('stays that of a recalled scene', async () => {
    const { office, sceneId, light } = await createRoomWithScene();
    await recallScene(office, sceneId);

    office.createScene(70, 3000, 'Other scene');
    await office.waitForSync();

    expect(light.output.state.lc.properties.runLevel).toBe(40);
  });

  test('stays that of a recalled scene when a walk test has paused storing', async () => {
    const { office, sceneId, light } = await createRoomWithScene();
    const { session, clock, groupId } = office;
    await recallScene(office, sceneId);
    session.groups.updateSensorSettings(groupId, { occupancyTimeoutS: 60 });
    await waitForStore(clock, office.phone);

    await clock.resolvePromise(session.walkTest.start(groupId));
    session.walkTest.finish();
    await clock.advanceTime(MINUTE_MS);

    expect(light.output.state.lc.properties.runLevel).toBe(40);
  });

  test('is not that of a new scene that another phone was storing', async () => {
    const { office, light } = await createRoomWithScene();
    light.output.state.lc.properties.runLevel = 55;

    office.createScene(70, 3000, 'Other scene');
    await office.waitForSync();

    expect(light.output.state.lc.properties.runLevel).toBe(100);
  });

  test('is not that of a shared scene that another phone finished storing meanwhile', async () => {
    const { office, light } = await createRoomWithScene();
    light.output.state.lc.properties.runLevel = 40;
    office.createScene(70, 3000, 'Other scene');
    await waitForStore(office.clock, office.phone);

    light.output.state.lc.properties.runLevel = 100;
    await office.waitForSync();

    expect(light.output.state.lc.properties.runLevel).toBe(100);
  });

  test('is not that of a scene whose content is unknown, as after a merge', async () => {
    const { office, light } = await createRoomWithScene();
    light.output.state.lc.properties.runLevel = 40;

    office.session.sync.invalidate(office.getDeviceId(light), [{ kind: 'scene', sceneNumber: 1 }]);
    await office.waitForSync();

    expect(light.output.state.lc.properties.runLevel).toBe(100);
  });
});

test("a scene is not saved while another phone's trim limits its level", async () => {
  const office = await createRoomWithoutReturn({ kinds: ['fixtureWithoutSensor'] });
  const { site, clock, session, groupId } = office;
  const otherPhone = site.createPhone();
  await importAndOpenZone(site, otherPhone, await exportZoneFile(site, office.phone));
  otherPhone.session.groups.updateSensorSettings(groupId, { highEndTrim: 80 });
  await site.disconnectPhone(otherPhone);

  office.createScene(100);
  await clock.advanceTime(10_000);

  expect(session.scenes.getSavedCounts(session.scenes.list[0])).toMatchObject({ failed: 1 });
});
