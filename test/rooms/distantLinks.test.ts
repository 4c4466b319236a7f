import { planLine } from '../support/floorPlans';
import { UNTIL_VACANT_MS } from '../support/testRoom';
import { findDevice } from '../support/testSite';
import { createTunedFloor, openFloor } from '../support/tunedFloor';

test('on a tuned floor, a link reaches a room that is several relays away', async () => {
  const plan = planLine({ deviceCount: 42, roomSize: 6, spacingM: 4 });
  const { site, phone, rooms } = openFloor(await createTunedFloor(plan));
  const [classroom, corridor] = [rooms[0], rooms[6]];
  const [classroomId, corridorId] = [classroom, corridor].map(
    ({ nodes }) => findDevice(phone, nodes[0]).groupIds[0],
  );
  for (const id of [classroomId, corridorId])
    phone.session.groups.updateSensorSettings(id, { occupancyTimeoutS: 60 });
  phone.session.links.change(corridorId, { addedIds: [classroomId], removedIds: [] });
  await site.disconnectPhone(phone);
  await site.clock.advanceTime(UNTIL_VACANT_MS);
  const listLevels = () => corridor.nodes.map((node) => node.getLight().level);
  expect(listLevels()).toEqual(Array(6).fill(0));

  site.mesh.getRoom(classroom.name).setOccupied(true);
  await site.clock.advanceTime(30_000);

  expect(listLevels()).toEqual(Array(6).fill(100));
});
