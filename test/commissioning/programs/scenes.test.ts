import {
  createSceneTarget,
  createTestRoom,
  getTimeMs,
  MINUTE_MS,
  recallScene,
  sampleOverTime,
  TIMEOUT_S,
} from '../../support/testRoom';
import { TRANSPORT_KINDS } from '../../support/testSite';

async function dimManually({ clock, session, groupId }, level) {
  session.lights.setLevel({ type: 'group', id: groupId }, level);
  await clock.advanceTime(3000);
}

/** Stops after the first light has been driven to a scene at 5000 K. */
async function startStoringScene(office) {
  const sceneId = office.createScene(20, 5000);
  await office.clock.waitUntil(() => office.lights[0].getLight().cctK === 5000);
  return sceneId;
}

describe.each(TRANSPORT_KINDS)('over the %s transport', (transport) => {
  test('a recall brings the level and colour temperature, and keeps automatic control', async () => {
    const office = await createTestRoom({ transport });
    const sceneId = office.createScene(40, 3200);
    await office.waitForSync();

    await recallScene(office, sceneId);

    const expected = { level: 40, cctK: 3200, isAutomatic: true };
    expect(office.getLights()).toMatchObject([expected, expected]);
  });

  test('a crash while a scene is stored leaves the lights as they were', async () => {
    const office = await createTestRoom({ transport });
    await dimManually(office, 55);
    const before = office.getLights();
    await startStoringScene(office);

    await office.restartPhone();

    expect(office.getLights()).toEqual(before);
    expect(office.lights[0].output.state.lc.properties.runLevel).toBe(100);
  });
});

describe('storing a scene restores', () => {
  test.each([
    ['a dark room', async () => undefined],
    ['a manual level', (office) => dimManually(office, 55)],
    [
      'the scene that was showing',
      async (office) => {
        const sceneId = office.createScene(30, 2800);
        await office.waitForSync();
        await recallScene(office, sceneId);
      },
    ],
  ])('%s', async (_, arrangeLights) => {
    const office = await createTestRoom();
    await arrangeLights(office);
    const before = office.getLights();

    office.createScene(80, 6000);
    await office.clock.waitUntil(() => office.lights[0].getLight().cctK === 6000);
    await office.waitForSync();

    expect(office.getLights()).toEqual(before);
  });

  test('the lights after a lost connection', async () => {
    const office = await createTestRoom();
    const before = office.getLights();
    await startStoringScene(office);

    office.phone.fakeTransport.dropConnection();
    await office.clock.advanceTime(MINUTE_MS);

    expect(office.getLights()).toEqual(before);
  });
});

describe.each([
  ['while a scene is being stored', async () => undefined, 2, { waiting: 2 }],
  ['once a scene has been stored', (office) => office.waitForSync(), 0, { saved: 2 }],
])('%s', (_, waitForStage, expectedStoringCount, expectedCounts) => {
  async function createSession() {
    const office = await createTestRoom();
    await startStoringScene(office);
    await waitForStage(office);
    return office.session;
  }

  test(`${expectedStoringCount} lights count as being driven`, async () => {
    const { storing } = await createSession();

    expect(storing.getProgress()?.lightCount ?? 0).toBe(expectedStoringCount);
  });

  test(`the scene's counts are ${JSON.stringify(expectedCounts)}`, async () => {
    const { scenes } = await createSession();

    expect(scenes.getSavedCounts(scenes.list[0])).toMatchObject({ total: 2, ...expectedCounts });
  });
});

test('a large occupied room never goes wholly dark while an off timer is stored', async () => {
  const office = await createTestRoom({ kinds: Array(8).fill('fixture') });
  office.room.setOccupied(true);
  await office.clock.advanceTime(1000);

  office.createTimer('20:00', { action: 'off' });
  const samples = await sampleOverTime(office.clock, 10_000, 20, office.getLevels);

  expect(samples.flat()).toContain(0);
  expect(samples.every((levels) => levels.includes(100))).toBe(true);
});

test('a recall right after saving waits for the scene to be stored', async () => {
  const office = await createTestRoom();

  await recallScene(office, office.createScene(40));

  expect(office.getLevels()).toEqual([40, 40]);
});

test.each(['fixture', 'oneElementFixture'])(
  'a level command that reaches a %s just before Scene Store does not corrupt the scene',
  async (kind) => {
    const office = await createTestRoom({ kinds: [kind] });
    const [light] = office.lights;
    const sceneId = office.createScene(20);
    await office.clock.waitUntil(() => light.getLight().level === 20);
    const message = { opcode: 'LIGHT_LIGHTNESS_SET', params: { level: 90, transitionMs: 0 } };
    void office.phone.fakeTransport.send({ ...message, dst: light.address });
    await office.waitForSync();

    await recallScene(office, sceneId);

    expect(light.getLight()).toMatchObject({ level: 20, isAutomatic: kind === 'fixture' });
  },
);

test('the new level of an edited scene replaces its former one as the turn-on level', async () => {
  const office = await createTestRoom({ kinds: ['fixture'] });
  const sceneId = office.createScene(20);
  await office.waitForSync();
  await recallScene(office, sceneId);
  expect(office.lights[0].output.state.lc.properties.runLevel).toBe(20);

  const entries = [{ groupId: office.groupId, level: 50, cctK: 3000 }];
  office.session.scenes.edit(sceneId, { name: 'Scene', entries });
  await office.waitForSync();

  expect(office.lights[0].output.state.lc.properties.runLevel).toBe(50);
});

test('a recall does not undo a later change of the sensor settings', async () => {
  const office = await createTestRoom({ kinds: ['fixture', 'wallSwitch'] });
  const sceneId = office.createScene(40);
  await office.waitForSync();
  const settings = { occupancyTimeoutS: 60, turnOnMode: 'manual' };
  office.session.groups.updateSensorSettings(office.groupId, settings);
  await office.waitForSync();

  await recallScene(office, sceneId);

  expect(office.lights[0].output.state.lc).toMatchObject({
    isOccupancyModeOn: false,
    properties: { runLevel: 40, prolongTimeMs: 60_000 },
  });
});

test('a setting that a timer undid before its scene was stored again is written again', async () => {
  const office = await createTestRoom({ kinds: ['fixture'] });
  const [light] = office.lights;
  office.createTimer('11:00', createSceneTarget(office.createScene(40)));
  await office.waitForSync();
  const removeFault = light.addFault({ effect: 'ignore', opcode: 'SCENE_STORE' });
  office.session.groups.updateSensorSettings(office.groupId, { occupancyTimeoutS: 60 });
  await office.disconnectPhone();
  await office.advanceTo(getTimeMs(0, '12:00'));
  expect(light.output.state.lc.properties.prolongTimeMs).toBe(TIMEOUT_S * 1000);
  removeFault();

  office.phone.app.openZone(office.zoneId);
  await office.disconnectPhone();
  await office.advanceTo(getTimeMs(1, '12:00'));

  expect(light.output.state.lc.properties.prolongTimeMs).toBe(60_000);
});

test('the dimmed stage after a low scene is no brighter than the scene', async () => {
  const office = await createTestRoom();
  office.session.groups.updateSensorSettings(office.groupId, { dimmedDurationS: 120 });
  await recallScene(office, office.createScene(20));

  await office.clock.advanceTime(6 * MINUTE_MS);

  expect(office.getLights()[0]).toMatchObject({ lcState: 'fadeStandby', level: 10 });
});

test('a scene reaches its level once the high-end trim has been lifted', async () => {
  const office = await createTestRoom({ kinds: ['oneElementFixture'] });
  office.session.groups.updateSensorSettings(office.groupId, { highEndTrim: 80 });
  const sceneId = office.createScene(100);
  await office.waitForSync();
  office.session.groups.updateSensorSettings(office.groupId, { highEndTrim: 100 });
  await office.waitForSync();

  await recallScene(office, sceneId);

  expect(office.getLevels()).toEqual([100]);
});

test('the last scene is deleted from a light that has lost the binding of its scene models', async () => {
  const office = await createTestRoom({ kinds: ['fixture'] });
  const sceneId = office.createScene(40);
  await office.waitForSync();
  expect(office.lights[0].output.state.scenes[1]).toBeDefined();
  office.lights[0].clearBindings();

  office.session.scenes.delete(sceneId);
  await office.clock.advanceTime(5 * MINUTE_MS);

  expect(office.lights[0].output.state.scenes).toEqual({});
});

test('a timeout that is changed while a scene is being stored reaches the scene', async () => {
  const office = await createTestRoom({ kinds: ['fixture'] });
  office.createScene(40);
  await office.clock.waitUntil(() => office.session.context.storingSlots.lightCount > 0);

  office.session.groups.updateSensorSettings(office.groupId, { occupancyTimeoutS: 60 });
  await office.waitForSync();

  expect(office.lights[0].output.state.scenes[1].properties.prolongTimeMs).toBe(60_000);
});

test('a light without colour temperature or scenes takes the part of a scene that it supports', async () => {
  const office = await createTestRoom({ kinds: ['dimmableFixture', 'onOffFixture'] });
  const sceneId = office.createScene(40);
  await office.waitForSync();

  await recallScene(office, sceneId);

  expect(office.getLevels()).toEqual([40, 100]);
});

test('the lights that lack colour temperature or dimming are counted', async () => {
  const office = await createTestRoom({ kinds: ['dimmableFixture', 'onOffFixture'] });

  expect(office.session.scenes.getLimitations([office.groupId])).toMatchObject({
    withoutCct: 2,
    withoutDimming: 1,
  });
});

test('a button recalls a scene that spans two groups', async () => {
  const office = await createTestRoom({ kinds: ['fixture', 'wallSwitch'] });
  const { site, phone, session } = office;
  const hallLight = site.mesh.addNode('fixture', { room: 'Hall' });
  const hallId = await site.commissionGroup(phone, 'Hall', [hallLight]);
  const entries = [
    { groupId: office.groupId, level: 40, cctK: 3000 },
    { groupId: hallId, level: 70, cctK: 3000 },
  ];
  const target = createSceneTarget(session.scenes.create({ name: 'Both', entries }));
  session.switches.bind({
    switchDeviceId: office.getDeviceId(office.nodes[1]),
    button: 1,
    ...target,
  });
  await office.disconnectPhone();

  office.nodes[1].pressButton(1);
  await office.clock.advanceTime(3000);

  expect([...office.getLevels(), hallLight.getLight().level]).toEqual([40, 70]);
});
