import { createUsageCounter } from '../../src/domain/replay/usage';
import { getErrorMessage } from '../../src/screens/errors/errorMessages';
import type { NodeOptions } from '../fakes/mesh/nodeKinds';
import { createSchool } from '../support/linkedRooms';

/** The app knows the size of the subscription lists from the company ID. */
const NORDIC = { companyId: 0x0059 };

/** A corridor of one light, beside `roomCount` rooms of two sensor luminaires. */
async function createCorridor(roomCount: number, corridorOptions?: NodeOptions) {
  const school = createSchool('fake');
  const corridor = await school.addRoom('Corridor', ['fixture'], corridorOptions);
  const rooms = [];
  for (let number = 1; number <= roomCount; number++)
    rooms.push(await school.addRoom(`Room ${number}`, ['fixture', 'fixture']));
  const { live } = school.session;
  const lightId = school.getDeviceId(corridor.nodes[0]);
  const countUsage = () =>
    createUsageCounter(live.getIndex())(school.session.data.devices.get(lightId));
  return { ...school, corridor, rooms, countUsage };
}

function getRefusal(edit: () => void) {
  try {
    edit();
    return null;
  } catch (error) {
    return getErrorMessage(error);
  }
}

test('each link takes one replay list entry in the corridor, as the app counts', async () => {
  const { corridor, rooms, countUsage, linkRooms, waitForSync, clock } = await createCorridor(2);
  const countEntries = () => Object.keys(corridor.nodes[0].state.replayList).length;
  const [entriesBefore, usedBefore] = [countEntries(), countUsage().usedCount];

  linkRooms(corridor, ...rooms);
  await waitForSync();
  for (const room of rooms) room.space.triggerMotion();
  await clock.advanceTime(1000);

  expect(countEntries()).toBe(entriesBefore + 2);
  expect(countUsage().usedCount).toBe(usedBefore + 2);
});

test('a sensor that no longer counts keeps its entry', async () => {
  const { corridor, rooms, countUsage, linkRooms, session, getDeviceId } = await createCorridor(1);
  linkRooms(corridor, rooms[0]);
  const { usedCount } = countUsage();

  session.links.chooseSensor(rooms[0].id, getDeviceId(rooms[0].nodes[1]));

  expect(countUsage().usedCount).toBe(usedCount + 1);
});

test('a link that the replay list has no room for is refused, naming the links', async () => {
  const { corridor, rooms, linkRooms } = await createCorridor(3, { replayListSize: 4 });
  linkRooms(corridor, rooms[0], rooms[1]);

  expect(getRefusal(() => linkRooms(corridor, rooms[2]))).toContain(
    'Unlink one of Room 1, Room 2 and Room 3 from “Corridor”',
  );
});

test('a link that the subscription list has no room for is refused, naming the links', async () => {
  const { corridor, rooms, linkRooms, createRoom, waitForSync, session } = await createCorridor(
    30,
    NORDIC,
  );
  linkRooms(corridor, ...rooms);
  await waitForSync();
  expect(session.groups.getSavedCounts(corridor.id)).toMatchObject({ saved: 1, total: 1 });

  expect(getRefusal(() => linkRooms(corridor, createRoom('Room 31')))).toMatch(
    /has no room for another linked room or group\. Unlink one of Room 1, .* from “Corridor”/,
  );
});
