// A publication's TTL reaches only its room, so the phone needs a proxy there to overhear a button.
import { getCentre } from '../../fakes/air/floor';
import { planCorridor, planLine } from '../../support/floorPlans';
import { createCommissionedFloor } from '../../support/testFloor';

test('a walk test moves the connection to the room that the installer stands in', async () => {
  const floor = await createCommissionedFloor(planLine({ deviceCount: 12, roomSize: 6 }));
  const { site, air, rooms, phone, groupIds } = floor;
  const listProxyRooms = () => phone.central.connectedNodes.map(({ room }) => room.name);
  phone.central.dropConnections();
  await site.clock.advanceTime(10_000);
  air.phone.moveTo({ x: 6, y: 0 });
  await site.clock.advanceTime(10_000);
  expect(listProxyRooms()).toEqual([rooms[1].name]);

  await site.clock.resolvePromise(phone.session.walkTest.start(groupIds[0]));
  await site.clock.advanceTime(5000);

  expect(listProxyRooms()).toEqual([rooms[0].name]);
  expect(phone.session.walkTest.run.status).toBe('running');
});

test('a room that is longer than the range of a proxy passes', async () => {
  const { site, air, rooms, phone, groupIds } = await createCommissionedFloor(planCorridor());
  const { walkTest } = phone.session;
  await site.clock.resolvePromise(walkTest.start(groupIds[0]));
  await site.clock.advanceTime(60_000);
  const [firstProxy] = phone.central.connectedNodes;

  for (const light of rooms[0].nodes.toReversed()) {
    air.phone.moveTo(getCentre([light]));
    light.triggerMotion();
    await site.clock.advanceTime(2500);
  }
  await site.clock.advanceTime(60_000);
  walkTest.finish();

  expect(phone.central.connectedNodes).not.toContain(firstProxy);
  expect(walkTest.verdicts.get(groupIds[0]).status).toBe('passed');
});
