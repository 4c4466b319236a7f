// A row is not tuned by itself: what is published to it has the TTL that reaches its whole room.
import { ModelId } from '../../src/mesh/models';
import { USE_DEFAULT_TTL } from '../../src/mesh/tables/configuration';
import { createModelKey } from '../fakes/mesh/nodeState';
import { planCorridor } from '../support/floorPlans';
import { createCommissionedFloor } from '../support/testFloor';
import { findDevice } from '../support/testSite';
import { waitForTuning } from '../support/tunedFloor';

/** A tuned room that is twice as long as a luminaire's range, with one row from end to end. */
async function createLongRow() {
  const floor = await createCommissionedFloor(planCorridor());
  const { site, phone, rooms, groupIds } = floor;
  const [roomId] = groupIds;
  const wallSwitch = site.mesh.addNode('wallSwitch', { position: { x: 0, y: 1 } });
  floor.air.phone.moveTo(wallSwitch.position);
  await site.addDevices(phone, [wallSwitch], roomId);
  const lights = rooms[0].nodes.filter((_, index) => index % 5 === 0);
  const rowId = phone.session.rows.create(roomId, 'Window row');
  phone.session.rows.moveLights(
    lights.map((light) => findDevice(phone, light).id),
    rowId,
  );
  await waitForTuning(floor);
  return { ...floor, room: lights[0].room, roomId, rowId, lights, wallSwitch };
}

test('a row’s button reaches its far end with a tuned TTL', async () => {
  const { site, phone, room, rowId, lights, wallSwitch } = await createLongRow();
  const switchDeviceId = findDevice(phone, wallSwitch).id;
  const target = { targetType: 'group', targetId: rowId } as const;
  phone.session.switches.bind({ switchDeviceId, button: 3, action: 'off', ...target });
  await site.disconnectPhone(phone);
  room.triggerMotion();
  await site.clock.advanceTime(5000);
  expect(lights.map((light) => light.getLight().level)).toEqual(Array(5).fill(100));

  wallSwitch.pressButton(3);
  await site.clock.advanceTime(5000);

  expect(lights.map((light) => light.getLight().level)).toEqual(Array(5).fill(0));
  const { ttl } = wallSwitch.state.config.publications[createModelKey(2, ModelId.onOffClient)];
  expect(ttl).toBeLessThan(USE_DEFAULT_TTL);
});

test('a row’s lux reports reach its far end', async () => {
  const { site, phone, room, roomId, rowId, lights } = await createLongRow();
  await site.clock.resolvePromise(phone.session.calibration.startRows(roomId, [rowId]));
  phone.session.calibration.accept();
  await site.disconnectPhone(phone);

  room.setDaylight(60);
  room.setOccupied(true);
  await site.clock.advanceTime(120_000);

  // Without lux reports, a light would be at 100.
  for (const light of lights) expect(light.getLight().level).toBeCloseTo(70, -1);
});
