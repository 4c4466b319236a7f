import {
  createSceneTarget,
  createTestRoom,
  getTimeMs,
  listScheduledEntries,
  MINUTE_MS,
  recallScene,
} from '../../support/testRoom';

describe.each([
  [
    'joins the group later',
    (office, node) => office.site.addDevices(office.phone, [node], office.groupId),
  ],
  [
    'replaces another',
    async ({ clock, session, lights, getDeviceId }, node) => {
      const replacedDeviceId = getDeviceId(lights[1]);
      lights[1].cutPower();
      const options = { groupId: null, replacedDeviceId };
      session.addQueue.add([{ uuid: node.uuid, typeHint: null }], options);
      await clock.waitUntil(() => !session.addQueue.isRunning);
    },
  ],
])('a light that %s', (_, addLight) => {
  test('runs the scene timers of the group', async () => {
    const office = await createTestRoom({ transport: 'ble' });
    office.createTimer('07:00', createSceneTarget(office.createScene(40, 3200)));
    await office.waitForSync();
    const node = office.site.mesh.addNode('fixture', { room: 'Office' });

    await addLight(office, node);
    await office.disconnectPhone();
    await office.advanceTo(getTimeMs(1, '07:01'));

    expect(node.getLight()).toMatchObject({ level: 40, cctK: 3200, isAutomatic: true });
  });
});

test('a light of a group without a program gets no scene, scheduler or time message', async () => {
  const office = await createTestRoom();
  await office.clock.advanceTime(MINUTE_MS);

  const opcodes = office.phone.fakeTransport.sentMessages.map(({ opcode }) => opcode);

  expect(opcodes.filter((opcode) => /^(SCENE|SCHEDULER|TIME)_/.test(opcode))).toEqual([]);
});

describe('nothing stays in a light', () => {
  async function createProgrammedRoom() {
    const office = await createTestRoom({ transport: 'ble' });
    const sceneId = office.createScene(40);
    const timerId = office.createTimer('20:00', { action: 'off' });
    office.createTimer('07:00', createSceneTarget(sceneId));
    office.session.circadian.setEnabled(office.groupId, true);
    await office.waitForSync();
    await recallScene(office, sceneId);
    expect(office.lights[0].output.state.scenes).not.toEqual({});
    expect(listScheduledEntries(office.lights[0])).not.toEqual([]);
    return { ...office, sceneId, timerId };
  }

  test.each([
    [
      'the scene, the timers and the curve are removed',
      ({ session, sceneId, timerId, groupId }) => {
        session.scenes.delete(sceneId);
        session.timers.delete(timerId);
        session.circadian.setEnabled(groupId, false);
      },
    ],
    ['its group is deleted', ({ session, groupId }) => session.groups.delete(groupId)],
    [
      'it leaves its group',
      ({ session, lights, getDeviceId }) => session.devices.move([getDeviceId(lights[0])], null),
    ],
  ])('after %s', async (_, removeProgram) => {
    const office = await createProgrammedRoom();
    const [light] = office.lights;

    removeProgram(office);
    await office.waitForSync();

    expect(light.output.state.scenes).toEqual({});
    expect(listScheduledEntries(light)).toEqual([]);
    expect(office.session.sync.counts).toMatchObject({ waiting: 0, failed: 0 });
  });

  test('of the level of a deleted scene that was showing', async () => {
    const office = await createTestRoom();
    const sceneId = office.createScene(40);
    await recallScene(office, sceneId);
    expect(office.lights[0].output.state.lc.properties.runLevel).toBe(40);

    office.session.scenes.delete(sceneId);
    await office.waitForSync();

    expect(office.lights[0].output.state.lc.properties.runLevel).toBe(100);
  });
});
