// A room's switch has a TTL that may not reach the phone's proxy, so `CommandWatch` can miss its presses.
import { planLine } from '../support/floorPlans';
import { createCommissionedFloor } from '../support/testFloor';
import { waitForTuning } from '../support/tunedFloor';

const SCENE_LEVELS = [20, 30, 40, 50, 60, 70];

/** A room with a wall switch, and a phone that is connected 80 m from it. */
async function createDistantRoom() {
  const floor = await createCommissionedFloor(
    planLine({ deviceCount: 12, roomSize: 3, spacingM: 8 }),
  );
  const { site, air, phone, rooms, groupIds } = floor;
  const wallSwitch = site.mesh.addNode('wallSwitch', { position: { x: 8, y: 1 } });
  air.phone.moveTo(wallSwitch.position);
  await site.addDevices(phone, [wallSwitch], groupIds[0]);
  await waitForTuning(floor);
  air.phone.moveTo(rooms[3].nodes[2].position);
  await site.clock.advanceTime(10_000);
  await waitForTuning(floor);
  return { site, phone, wallSwitch, groupId: groupIds[0], lights: rooms[0].nodes };
}

test('an unheard Off and On leave no scene stored wrong', async () => {
  const { site, phone, wallSwitch, groupId, lights } = await createDistantRoom();
  for (const level of SCENE_LEVELS)
    phone.session.scenes.create({ name: `${level}%`, entries: [{ groupId, level, cctK: 3000 }] });
  await site.clock.waitUntil(() => lights.some((light) => light.getLight().level === 40));

  wallSwitch.pressButton(2);
  await site.clock.advanceTime(1500);
  wallSwitch.pressButton(1);
  await site.waitForSync(phone);

  const expected = SCENE_LEVELS.map((runLevel) => ({
    isLcLightOn: true,
    properties: { runLevel },
  }));
  expect(phone.session.sync.unsavedDeviceIds).toEqual([]);
  for (const { output } of lights)
    expect(SCENE_LEVELS.map((_, index) => output.state.scenes[index + 1])).toMatchObject(expected);
});
