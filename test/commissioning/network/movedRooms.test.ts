// Lights that are added and measured on a bench, and then mounted further apart.
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { type FloorPlan, planLine } from '../../support/floorPlans';
import { recordOpcodes } from '../../support/releasedSite';
import { createCommissionedFloor } from '../../support/testFloor';
import { findDevice } from '../../support/testSite';
import {
  type FloorSnapshot,
  type OpenFloor,
  openFloor,
  saveFloor,
  waitForTuning,
} from '../../support/tunedFloor';

const AISLE = planLine({ deviceCount: 10, roomSize: 10, spacingM: 10 });

async function createMeasuredFloor(plan: FloorPlan): Promise<FloorSnapshot> {
  const floor = await createCommissionedFloor(plan);
  await waitForTuning(floor);
  return saveFloor(plan, floor.site, floor.phone);
}

/** Tunes the rooms of `plan` with all luminaires 20 cm apart, and opens the zone with them mounted. */
async function mountFromBench(plan: FloorPlan): Promise<OpenFloor> {
  const positions = plan.rooms.flatMap((room) => room.positions);
  const roomSize = plan.rooms[0].positions.length;
  const benchPlan = planLine({ deviceCount: positions.length, roomSize, spacingM: 0.2 });
  const { site, phone } = await createCommissionedFloor(benchPlan);
  await waitForTuning({ site, phone });
  site.mesh.nodes.forEach(({ hardware }, index) => (hardware.position = positions[index]));
  return openFloor(saveFloor(plan, site, phone));
}

/** With the phone away: the lights of its room that stay dark after `sensor` reports motion. */
async function listDarkLights({ site, phone }: OpenFloor, sensor: SimulatedNode) {
  phone.app.closeZone();
  await site.clock.advanceTime(3_600_000);
  sensor.triggerMotion();
  await site.clock.advanceTime(3000);
  return [...sensor.room.nodes]
    .filter((node) => node.getLight().level === 0)
    .map(({ address }) => address);
}

test("the bench's TTL does not reach the end of a mounted room", async () => {
  const floor = await mountFromBench(AISLE);

  expect(await listDarkLights(floor, floor.rooms[0].nodes[0])).not.toEqual([]);
});

test('the next connection gives a mounted room a TTL that reaches its end', async () => {
  const floor = await mountFromBench(AISLE);

  await waitForTuning(floor);

  expect(floor.phone.session.sync.counts.saved).toBe(10);
  expect(await listDarkLights(floor, floor.rooms[0].nodes[0])).toEqual([]);
});

describe('a zone whose relays were chosen on a bench', () => {
  const planRooms = (spacingM: number) => planLine({ deviceCount: 42, roomSize: 14, spacingM });

  function getLastRoomTtl({ phone, rooms }: OpenFloor): number {
    const { groupIds, node } = findDevice(phone, rooms[2].nodes[0]);
    return phone.session.data.groupTtls.get(groupIds[0]).ttls[node.unicastAddress];
  }

  it('is tuned again up to a room that those relays no longer reach', async () => {
    const floor = await mountFromBench(planRooms(6));

    await waitForTuning(floor);

    expect(getLastRoomTtl(floor)).toBeGreaterThan(2);
    expect(await listDarkLights(floor, floor.rooms[2].nodes[0])).toEqual([]);
  });

  it('is tuned again after a Network check, when hop counts show nothing', async () => {
    const floor = await mountFromBench(planRooms(4));
    await waitForTuning(floor);

    await floor.site.clock.resolvePromise(floor.phone.session.network.startCheck());
    await waitForTuning(floor);

    expect(await listDarkLights(floor, floor.rooms[2].nodes[0])).toEqual([]);
  });
});

describe('a room that has not been moved', () => {
  const ROOM = planLine({ deviceCount: 4, roomSize: 4, spacingM: 2 });

  it('is not measured at a connection', async () => {
    const floor = openFloor(await createMeasuredFloor(ROOM));
    const listOpcodes = recordOpcodes(floor.phone);

    await waitForTuning(floor);

    expect(listOpcodes()).not.toContain('CONFIG_HEARTBEAT_SUBSCRIPTION_SET');
  });

  it('is measured after a Network check, and keeps its TTL', async () => {
    const floor = openFloor(await createMeasuredFloor(ROOM));
    await waitForTuning(floor);
    const listOpcodes = recordOpcodes(floor.phone);

    await floor.site.clock.resolvePromise(floor.phone.session.network.startCheck());
    await waitForTuning(floor);

    expect(listOpcodes()).toContain('CONFIG_HEARTBEAT_SUBSCRIPTION_SET');
    expect(listOpcodes()).not.toContain('CONFIG_PUBLICATION_SET');
  });
});
