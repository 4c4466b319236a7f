import { waitFor } from '../../src/runtime/clock';
import { createOccupiedRoom, MINUTE_MS, recallScene, UNTIL_VACANT_MS } from '../support/testRoom';

/** Each puts a light into the room, and returns its node. */
const WAYS_TO_JOIN = {
  async added({ site, phone, groupId }) {
    const node = site.mesh.addNode('fixture', { room: 'Office' });
    await site.addDevices(phone, [node], groupId);
    return node;
  },
  async moved({ site, phone, session, groupId, getDeviceId }) {
    const node = site.mesh.addNode('fixture', { room: 'Office' });
    await site.commissionGroup(phone, 'Hall', [node]);
    session.devices.move([getDeviceId(node)], groupId);
    return node;
  },
  async replaced({ site, session, lights, getDeviceId }) {
    const replacedDeviceId = getDeviceId(lights[1]);
    site.mesh.removeNode(lights[1]);
    const node = site.mesh.addNode('fixture', { room: 'Office' });
    session.addQueue.add([{ uuid: node.uuid, typeHint: null }], { replacedDeviceId });
    return node;
  },
  async 'added again'({ site, phone, lights }) {
    lights[1].factoryReset();
    await site.addDevices(phone, [lights[1]]);
    return lights[1];
  },
  async repaired({ clock, session, lights, getDeviceId }) {
    lights[1].clearBindings();
    lights[1].output.state.light.cctK.to = 6000;
    await clock.resolvePromise(session.deviceCheck.checkZone());
    session.diagnostics.repair([getDeviceId(lights[1])]);
    return lights[1];
  },
};

async function joinRoom(office, way) {
  const node = await WAYS_TO_JOIN[way](office);
  await office.clock.advanceTime(MINUTE_MS);
  return node;
}

async function dimRoom({ session, clock, groupId }) {
  session.lights.setCct({ type: 'group', id: groupId }, 3000);
  session.lights.setLevel({ type: 'group', id: groupId }, 35);
  await clock.advanceTime(5000);
}

describe.each(Object.keys(WAYS_TO_JOIN))('a light that is %s', (way) => {
  test('takes the level, colour and Manual state of its room', async () => {
    const office = await createOccupiedRoom({ transport: 'ble' });
    await dimRoom(office);

    const node = await joinRoom(office, way);

    expect(node.getLight()).toMatchObject({ level: 35, cctK: 3000, isAutomatic: false });
  });

  test('shows the scene of its room, and stays in Auto', async () => {
    const office = await createOccupiedRoom();
    await recallScene(office, office.createScene(28, 3000));

    const node = await joinRoom(office, way);

    expect(node.getLight()).toMatchObject({ level: 28, cctK: 3000, isAutomatic: true });
  });
});

test("a light does not take a room's levels that another phone has half written", async () => {
  const office = await createOccupiedRoom({ kinds: ['fixture'] });
  office.createScene(80);
  await office.waitForSync();
  office.lights[0].output.state.lc.properties.runLevel = 80;

  const node = await joinRoom(office, 'added');

  expect(node.output.state.lc.properties).toMatchObject({ runLevel: 100, prolongLevel: 100 });
});

test('a light that joins an empty room goes dark', async () => {
  const office = await createOccupiedRoom();
  office.room.setOccupied(false);
  await office.clock.advanceTime(UNTIL_VACANT_MS);
  const node = office.site.mesh.addNode('fixture', { room: 'Office' });
  const hallId = await office.site.commissionGroup(office.phone, 'Hall', [node]);
  await dimRoom({ ...office, groupId: hallId });

  office.session.devices.move([office.getDeviceId(node)], office.groupId);
  await office.clock.advanceTime(MINUTE_MS);

  expect(node.getLight()).toMatchObject({ level: 0, isAutomatic: true });
});

test('a light with a controller stays in Auto beside a lit light that has none', async () => {
  const office = await createOccupiedRoom({ kinds: ['oneElementFixture'] });
  await dimRoom(office);

  const node = await joinRoom(office, 'added');

  expect(node.getLight()).toMatchObject({ cctK: 3000, isAutomatic: true });
});

describe('a light that is moved into a dimmed room', () => {
  const DIMMED = { level: 35, cctK: 3000, isAutomatic: false };

  async function createRoomAndLight() {
    const office = await createOccupiedRoom();
    office.createScene(50);
    await office.waitForSync();
    await dimRoom(office);
    const node = office.site.mesh.addNode('fixture', { room: 'Office' });
    await office.site.commissionGroup(office.phone, 'Hall', [node]);
    const moveLight = () => office.session.devices.move([office.getDeviceId(node)], office.groupId);
    const moveUntilStoring = () => {
      moveLight();
      return office.clock.waitUntil(() => Object.keys(node.output.state.scenes).length > 0);
    };
    return { ...office, node, moveLight, moveUntilStoring };
  }

  test('during a preview matches the room afterwards', async () => {
    const { session, clock, groupId, node, moveLight } = await createRoomAndLight();
    session.scenes.previewEntry({ groupId, level: 90, cctK: 6000 });
    await clock.advanceTime(5000);
    moveLight();
    await clock.advanceTime(MINUTE_MS);

    await clock.resolvePromise(session.scenes.endPreview());
    await clock.advanceTime(MINUTE_MS);

    expect(node.getLight()).toMatchObject(DIMMED);
  });

  test('during a walk test matches the room afterwards', async () => {
    const { session, clock, groupId, node, lights, moveLight } = await createRoomAndLight();
    await clock.resolvePromise(session.walkTest.start(groupId));
    moveLight();
    await clock.advanceTime(MINUTE_MS);

    session.walkTest.cancel();
    await clock.advanceTime(MINUTE_MS);

    expect(node.getLight()).toEqual(lights[0].getLight());
  });

  test('and loses power midway matches the room once it is back', async () => {
    const { clock, node, moveUntilStoring } = await createRoomAndLight();
    await moveUntilStoring();
    node.cutPower();
    await clock.advanceTime(2 * MINUTE_MS);

    node.restorePower();
    await clock.advanceTime(5 * MINUTE_MS);

    expect(node.getLight()).toMatchObject(DIMMED);
  });

  test('matches the room after the app was killed midway', async () => {
    const { clock, node, moveUntilStoring, restartPhone } = await createRoomAndLight();
    await moveUntilStoring();

    await restartPhone();
    await clock.advanceTime(MINUTE_MS);

    expect(node.getLight()).toMatchObject(DIMMED);
  });

  test('keeps a command that arrives after the room was read', async () => {
    const { session, clock, groupId, node, moveLight } = await createRoomAndLight();
    const { transport } = session.context;
    const request = transport.request.bind(transport);
    let hasSentCommand = false;
    jest.spyOn(transport, 'request').mockImplementation(async (message, options) => {
      if (message.opcode === 'LIGHT_CTL_SET' && message.params.level === 35 && !hasSentCommand) {
        hasSentCommand = true;
        session.lights.setLevel({ type: 'group', id: groupId }, 70);
        await waitFor(clock, 3000);
      }
      return request(message, options);
    });

    moveLight();
    await clock.advanceTime(MINUTE_MS);

    expect(node.getLight().level).toBe(70);
  });
});
