import { createKeypadSite, listSceneNumbers } from '../commissioning/buttons/keypadSite';
import { createClassroom } from '../support/classroom';
import { createSceneTarget, createTestRoom, getTimeMs, MINUTE_MS } from '../support/testRoom';

const FADE_MS = 10_000;

/** An occupied room over the real stack: two lights, the second in a row, and a wall switch. */
async function createRoomWithRow() {
  const room = await createTestRoom({
    transport: 'ble',
    kinds: ['fixture', 'fixture', 'wallSwitch'],
  });
  const { session, clock, groupId: roomId, nodes, getDeviceId } = room;
  const rowId = session.rows.create(roomId, 'Teaching wall');
  session.rows.moveLights([getDeviceId(nodes[1])], rowId);
  const roomEntry = { groupId: roomId, level: 28, cctK: 3000 };
  const rowEntry = { groupId: rowId, level: 3, cctK: 3000 };
  const filmId = session.scenes.create({ name: 'Film', roomId, entries: [roomEntry, rowEntry] });
  const source = { switchDeviceId: getDeviceId(nodes[2]), button: 3 };
  session.switches.bind({ ...source, targetType: 'scene', targetId: filmId, action: 'recall' });
  await room.waitForSync();
  room.room.setOccupied(true);
  await clock.advanceTime(FADE_MS);
  return {
    ...room,
    roomId,
    roomEntry,
    rowEntry,
    filmId,
    listShownNames: () => session.scenes.listShownScenes(roomId).map(({ name }) => name),
    async recallFilm() {
      await clock.resolvePromise(session.scenes.recall(filmId));
      await clock.advanceTime(FADE_MS);
    },
    async pressFilmButton() {
      nodes[2].pressButton(source.button);
      await clock.advanceTime(FADE_MS);
    },
  };
}

/** Two rooms with a light and a keypad each, and each a scene called "Film". */
async function createTwoRooms() {
  const keypads = createKeypadSite('ble');
  const rooms = [];
  for (const [name, level] of [
    ['A', 30],
    ['B', 60],
  ]) {
    const room = await keypads.addRoom(name, 'sceneKeypad');
    const entries = [{ groupId: room.groupId, level, cctK: 3000 }];
    const sceneId = keypads.phone.session.scenes.create({
      name: 'Film',
      roomId: room.groupId,
      entries,
    });
    rooms.push({ ...room, sceneId });
  }
  await keypads.site.waitForSync(keypads.phone);
  return { ...keypads, rooms, session: keypads.phone.session };
}

describe('with the phone away', () => {
  test('a button recalls the level of the room and that of its row', async () => {
    const { disconnectPhone, pressFilmButton, getLevels } = await createRoomWithRow();
    await disconnectPhone();

    await pressFilmButton();

    expect(getLevels()).toEqual([28, 3]);
  });

  test('a timer recalls it', async () => {
    const room = await createRoomWithRow();
    room.createTimer('10:30', createSceneTarget(room.filmId));
    await room.waitForSync();
    await room.disconnectPhone();

    await room.advanceTo(getTimeMs(0, '10:31'));

    expect(room.getLevels()).toEqual([28, 3]);
  });

  test('keypads that send one number each recall the scene of their own room', async () => {
    const { site, phone, rooms, learnScene, pressButton } = await createTwoRooms();
    for (const { keypad, sceneId } of rooms) await learnScene(keypad, 1, sceneId);
    await site.disconnectPhone(phone);
    const lights = rooms.map(({ light }) => light);

    await pressButton(rooms[0].keypad, 1);

    expect(await pressButton(rooms[1].keypad, 1, ...lights)).toEqual([30, 60]);
  });
});

test('a button sends a scene with a row to its room, not to the whole zone', async () => {
  const { session, nodes, roomId, pressFilmButton } = await createRoomWithRow();
  const receiveSpy = jest.spyOn(nodes[0], 'receive');

  await pressFilmButton();

  const recalls = receiveSpy.mock.calls.filter(
    ([{ message }]) => message.opcode === 'SCENE_RECALL',
  );
  expect(new Set(recalls.map(([{ dst }]) => dst))).toEqual(
    new Set([session.data.groups.get(roomId).groupAddress]),
  );
});

test('a light in two rooms takes the scene of the room that recalls', async () => {
  const { site, phone, session, rooms } = await createTwoRooms();
  const [{ id: lightId }] = session.groups.getMembers(rooms[0].groupId);
  session.groups.changeMembers(rooms[1].groupId, { addedIds: [lightId], removedIds: [] });
  await site.waitForSync(phone);

  const levels = [];
  for (const { sceneId } of [rooms[1], rooms[0]]) {
    await site.clock.resolvePromise(session.scenes.recall(sceneId));
    await site.clock.advanceTime(FADE_MS);
    levels.push(rooms.map(({ light }) => light.getLight().level));
  }

  expect(levels).toEqual([
    [60, 60],
    [30, 60],
  ]);
});

test('a light that moves exchanges the scenes of its old room for those of the new one', async () => {
  const { site, phone, session, rooms } = await createTwoRooms();
  const [{ id: lightId }] = session.groups.getMembers(rooms[0].groupId);

  session.devices.move([lightId], rooms[1].groupId);
  await site.waitForSync(phone);

  expect(listSceneNumbers(rooms[0].light)).toEqual(listSceneNumbers(rooms[1].light));
});

test('deleting the room deletes its scenes from the lights', async () => {
  const { session, roomId, lights, waitForSync } = await createRoomWithRow();

  session.groups.delete(roomId);
  await waitForSync();

  expect(session.data.scenes.size).toBe(0);
  expect(lights.flatMap(listSceneNumbers)).toEqual([]);
});

test('a preview of the room’s level leaves a row at its own', async () => {
  const { session, clock, roomEntry, rowEntry, getLevels } = await createRoomWithRow();
  for (const entry of [roomEntry, rowEntry]) session.scenes.previewEntry(entry);
  await clock.advanceTime(FADE_MS);

  session.scenes.previewEntry({ ...roomEntry, level: 50 });
  await clock.advanceTime(FADE_MS);

  expect(getLevels()).toEqual([50, 3]);
});

test('Manual holds the level of each row in an empty room', async () => {
  const room = await createRoomWithRow();
  await room.recallFilm();

  room.session.lights.switchToManual({ type: 'group', id: room.roomId });
  room.room.setOccupied(false);
  await room.clock.advanceTime(10 * MINUTE_MS);

  expect(room.getLevels()).toEqual([28, 3]);
});

test.each([
  ['Nordic', { kinds: ['fixture'] }],
  ['Telink', { kinds: ['twoElementFixture'], nodeOptions: { firmware: 'telink' } }],
])('Manual keeps a dark %s light dark when someone walks in', async (_name, options) => {
  const { session, clock, groupId, room, getLevels } = await createTestRoom({
    transport: 'ble',
    ...options,
  });
  await clock.advanceTime(10 * MINUTE_MS);

  session.lights.switchToManual({ type: 'group', id: groupId });
  await clock.advanceTime(FADE_MS);
  room.setOccupied(true);
  await clock.advanceTime(FADE_MS);

  expect(getLevels()).toEqual([0]);
});

describe('a scene counts as shown', () => {
  test.each(['recallFilm', 'pressFilmButton'])('after %s', async (recall) => {
    const room = await createRoomWithRow();
    expect(room.listShownNames()).toEqual([]);

    await room[recall]();

    expect(room.listShownNames()).toEqual(['Film']);
  });

  test('at the level that the high-end trim leaves', async () => {
    const room = await createRoomWithRow();
    room.session.groups.updateSensorSettings(room.roomId, { highEndTrim: 20 });
    await room.waitForSync();

    await room.recallFilm();

    expect(room.listShownNames()).toEqual(['Film']);
  });

  test('in a room that daylight has dimmed below its level', async () => {
    const { session, clock, groupId, room, getLevels, waitForSync } = await createTestRoom();
    await clock.resolvePromise(session.calibration.start(groupId));
    session.calibration.accept();
    const entries = [{ groupId, level: 60, cctK: 3000 }];
    const sceneId = session.scenes.create({ name: 'Board', roomId: groupId, entries });
    await waitForSync();
    room.setOccupied(true);
    room.setDaylight(100);

    await clock.resolvePromise(session.scenes.recall(sceneId));
    await clock.advanceTime(3 * MINUTE_MS);

    expect(getLevels()[0]).toBeLessThan(55);
    expect(session.scenes.listShownScenes(groupId)).toHaveLength(1);
  });

  test('in a calibrated row whose sensor also sees a dimmer row', async () => {
    const { site, phone, session, clock, roomId, rowIds, calibrateRows, occupy } =
      await createClassroom({ rowKinds: [['fixture'], ['fixture']] });
    await calibrateRows([0]);
    const entries = [
      { groupId: roomId, level: 60, cctK: 3000 },
      { groupId: rowIds[1], level: 3, cctK: 3000 },
    ];
    const sceneId = session.scenes.create({ name: 'Film', roomId, entries });
    await site.waitForSync(phone);
    await occupy();

    await clock.resolvePromise(session.scenes.recall(sceneId));
    await clock.advanceTime(MINUTE_MS);

    expect(session.scenes.listShownScenes(roomId)).toHaveLength(1);
  });

  test('by a light that only switches, once it is on', async () => {
    const { session, clock, groupId, waitForSync } = await createTestRoom({
      kinds: ['onOffFixture'],
    });
    const entries = [{ groupId, level: 60, cctK: 3000 }];
    const sceneId = session.scenes.create({ name: 'Board', roomId: groupId, entries });
    await waitForSync();

    await clock.resolvePromise(session.scenes.recall(sceneId));
    await clock.advanceTime(FADE_MS);

    expect(session.scenes.listShownScenes(groupId)).toHaveLength(1);
  });

  test.each([2700, 6500])('by a light whose colour range ends before %i K', async (cctK) => {
    const { session, clock, groupId, waitForSync } = await createTestRoom({
      nodeOptions: { cctRange: { minK: 3000, maxK: 5000 } },
    });
    const entries = [{ groupId, level: 60, cctK }];
    const sceneId = session.scenes.create({ name: 'Board', roomId: groupId, entries });
    await waitForSync();

    await clock.resolvePromise(session.scenes.recall(sceneId));
    await clock.advanceTime(FADE_MS);

    expect(session.scenes.listShownScenes(groupId)).toHaveLength(1);
  });

  test('until one row is dimmed', async () => {
    const { session, clock, rowEntry, recallFilm, listShownNames } = await createRoomWithRow();
    await recallFilm();

    session.lights.setLevel({ type: 'group', id: rowEntry.groupId }, 50);
    await clock.advanceTime(FADE_MS);

    expect(listShownNames()).toEqual([]);
  });

  test('until the room times out', async () => {
    const { room, clock, recallFilm, listShownNames } = await createRoomWithRow();
    await recallFilm();

    room.setOccupied(false);
    await clock.advanceTime(10 * MINUTE_MS);

    expect(listShownNames()).toEqual([]);
  });
});
