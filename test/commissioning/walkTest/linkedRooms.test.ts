import type { NodeKind } from '../../fakes/mesh/nodeKinds';
import { createSchool } from '../../support/linkedRooms';
import { MINUTE_MS, UNTIL_VACANT_MS } from '../../support/testRoom';

/** A dark corridor that is linked to "Room 1" and "Room 2". */
async function createWalkedCorridor(corridorKinds: NodeKind[] = ['fixture', 'fixture']) {
  const school = createSchool();
  const { session, clock } = school;
  const corridor = await school.addRoom('Corridor', corridorKinds);
  const rooms = [
    await school.addRoom('Room 1', ['fixture', 'fixture']),
    await school.addRoom('Room 2', ['ceilingSensor']),
  ];
  school.linkRooms(corridor, ...rooms);
  await school.waitForSync();
  await clock.advanceTime(UNTIL_VACANT_MS);
  const getVerdict = (room = corridor) => session.walkTest.verdicts.get(room.id);

  /** Walks through `room`, stays in each of `visitedRooms` for `stayMs`, and leaves. */
  async function runTest(visitedRooms = rooms, stayMs = MINUTE_MS, room = corridor) {
    await clock.resolvePromise(session.walkTest.start(room.id));
    room.space.triggerMotion();
    await clock.advanceTime(3000);
    for (const { space } of visitedRooms) {
      space.setOccupied(true);
      await clock.advanceTime(stayMs);
      space.setOccupied(false);
      room.space.triggerMotion();
    }
    await clock.advanceTime(MINUTE_MS);
    session.walkTest.finish();
  }

  return {
    ...school,
    corridor,
    rooms,
    runTest,
    getVerdict,
    listProblems: () =>
      getVerdict().problems.map(({ label, records }) => [label, records.map(({ name }) => name)]),
  };
}

test('a corridor passes once each linked room has kept it on', async () => {
  const { runTest, getVerdict } = await createWalkedCorridor();

  await runTest();

  expect(getVerdict().status).toBe('passed');
});

test('a corridor without a sensor of its own is tested by its links', async () => {
  const { runTest, getVerdict } = await createWalkedCorridor(['fixtureWithoutSensor']);

  await runTest();

  expect(getVerdict().status).toBe('passed');
});

test('a corridor passes with a link whose sensor also sends lux', async () => {
  const { runTest, getVerdict, session, rooms, calibrateRoom, waitForSync, clock } =
    await createWalkedCorridor();
  session.groups.updateSensorSettings(rooms[0].id, { mode: 'independent' });
  await calibrateRoom(rooms[0]);
  await waitForSync();
  await clock.advanceTime(UNTIL_VACANT_MS);

  await runTest();

  expect(getVerdict().status).toBe('passed');
});

test('a linked room that nobody entered is named', async () => {
  const { runTest, rooms, listProblems } = await createWalkedCorridor();

  await runTest([rooms[0]]);

  expect(listProblems()).toEqual([['Link: No motion reported', ['Room 2']]]);
});

test('a link that one light ignores is named', async () => {
  const { runTest, rooms, corridor, listProblems } = await createWalkedCorridor();
  // A replay list entry above the sensor's sequence numbers makes the light drop its reports.
  corridor.nodes[1].state.replayList[rooms[1].nodes[0].address] = Number.MAX_SAFE_INTEGER;

  await runTest();

  expect(listProblems()).toEqual([['Link: Not seen to keep every light on', ['Room 2']]]);
});

test('a light without power is named, and the links are not', async () => {
  const { runTest, corridor, listProblems } = await createWalkedCorridor();
  corridor.nodes[1].cutPower();

  await runTest();

  expect(listProblems()).toEqual([['No answer', [expect.any(String)]]]);
});

test('a visit that is shorter than the corridor’s own timeout shows nothing', async () => {
  const { runTest, rooms, listProblems } = await createWalkedCorridor();

  await runTest(rooms, 10_000);

  expect(listProblems()).toEqual([['Link: Not seen to keep every light on', ['Room 1', 'Room 2']]]);
});

test('a linked room without a sensor is named', async () => {
  const { runTest, corridor, linkRooms, createRoom, waitForSync, listProblems } =
    await createWalkedCorridor();
  linkRooms(corridor, createRoom('Room 3'));
  await waitForSync();

  await runTest();

  expect(listProblems()).toEqual([['Link: No sensor reports for it', ['Room 3']]]);
});

test('a linked room passes its own test', async () => {
  const { runTest, rooms, getVerdict } = await createWalkedCorridor();

  await runTest([], 0, rooms[0]);

  expect(getVerdict(rooms[0]).status).toBe('passed');
});

test.each([
  [
    'a link is removed',
    ({ session, corridor, rooms }) =>
      session.links.change(corridor.id, { addedIds: [], removedIds: [rooms[0].id] }),
  ],
  [
    'another sensor counts',
    ({ session, rooms, getDeviceId }) =>
      session.links.chooseSensor(rooms[0].id, getDeviceId(rooms[0].nodes[1])),
  ],
])('the result lapses when %s', async (_description, changeLinks) => {
  const school = await createWalkedCorridor();
  await school.runTest();

  changeLinks(school);

  expect(school.getVerdict()).toMatchObject({
    status: 'lapsed',
    reason: 'The links between rooms have changed since.',
  });
});
