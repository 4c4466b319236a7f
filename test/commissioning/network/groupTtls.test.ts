// The TTLs that a room's publications get as it is added or changed, in zones too small to choose relays.
import { ModelId } from '../../../src/mesh/models';
import { USE_DEFAULT_TTL } from '../../../src/mesh/tables/configuration';
import type { Position } from '../../fakes/air/floor';
import { createModelKey } from '../../fakes/mesh/nodeState';
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { planCorridor, planLine } from '../../support/floorPlans';
import { recordOpcodes } from '../../support/releasedSite';
import { createCommissionedFloor, createTestFloor } from '../../support/testFloor';
import { createTestSite, findDevice } from '../../support/testSite';
import { listRelays, waitForTuning } from '../../support/tunedFloor';

const ROOM = planLine({ deviceCount: 4, roomSize: 4, spacingM: 2 });
const IN_ROOM = { x: 3, y: 1 };

type Floor = Awaited<ReturnType<typeof createCommissionedFloor>>;

function getMotionTtl({ state }: SimulatedNode): number {
  return state.config.publications[createModelKey(0, ModelId.sensorServer)].ttl;
}

async function createMeasuredFloor(plan = ROOM): Promise<Floor> {
  const floor = await createCommissionedFloor(plan);
  await waitForTuning(floor);
  return floor;
}

async function addToFirstRoom(
  floor: Floor,
  kind: 'fixture' | 'batteryCeilingSensor',
  position: Position,
): Promise<SimulatedNode> {
  const node = floor.site.mesh.addNode(kind, { position });
  floor.air.phone.moveTo(position);
  await floor.site.addDevices(floor.phone, [node], floor.groupIds[0]);
  await waitForTuning(floor);
  return node;
}

/** With the phone away: the addresses of the lights that stay dark after `sensor` reports motion. */
async function listDarkLights({ site, phone }: Floor, sensor: SimulatedNode): Promise<number[]> {
  const lights = site.mesh.nodes.filter(({ isLight }) => isLight);
  phone.app.closeZone();
  await site.clock.advanceTime(3_600_000);
  expect(lights.filter((node) => node.getLight().level > 0)).toEqual([]);
  sensor.triggerMotion();
  await site.clock.advanceTime(3000);
  return lights.filter((node) => node.getLight().level === 0).map(({ address }) => address);
}

describe('the first room', () => {
  it('has TTL 2 within 20 s of its last add', async () => {
    const { site, rooms } = await createCommissionedFloor(ROOM);

    await site.clock.advanceTime(18_000);

    expect(rooms[0].nodes.map(getMotionTtl)).toEqual([2, 2, 2, 2]);
  });

  it('keeps its relays and Friends', async () => {
    const floor = await createMeasuredFloor();

    expect(listRelays(floor).filter(({ state }) => state.config.isFriendEnabled)).toHaveLength(4);
  });

  it('is measured without a notice, or a question on leaving', async () => {
    const { phone } = await createCommissionedFloor(ROOM);

    expect(phone.session.tuner).toMatchObject({ isIdle: false, stage: null, isUnfinished: false });
  });

  it('is not measured while its own devices are being added', async () => {
    const { site, phone, groupIds } = await createMeasuredFloor();
    const { addQueue } = phone.session;
    const nodes = site.mesh.addNodes('fixture', 8, { position: IN_ROOM });
    const candidates = nodes.map(({ uuid }) => ({ uuid, typeHint: null }));
    const listOpcodes = recordOpcodes(phone);

    addQueue.add(candidates, { groupId: groupIds[0] });
    await site.clock.waitUntil(() => !addQueue.isRunning);
    expect(listOpcodes()).not.toContain('CONFIG_HEARTBEAT_SUBSCRIPTION_SET');

    await waitForTuning({ site, phone });
    expect(listOpcodes()).toContain('CONFIG_HEARTBEAT_SUBSCRIPTION_SET');
  });
});

describe('a corridor of 60 m', () => {
  it('is lit from end to end with a TTL below the default', async () => {
    const floor = await createMeasuredFloor(planCorridor());
    const { nodes } = floor.rooms[0];

    expect(Math.max(...nodes.map(getMotionTtl))).toBeLessThan(9);
    expect(await listDarkLights(floor, nodes[0])).toEqual([]);
  });
});

test('a light that joins from 60 m away is reached', async () => {
  const floor = await createMeasuredFloor(planLine({ deviceCount: 8, roomSize: 4, spacingM: 9 }));
  const { site, phone, rooms, groupIds } = floor;
  const farNode = rooms[1].nodes[3];
  const addedIds = [findDevice(phone, farNode).id];

  phone.session.groups.changeMembers(groupIds[1], { addedIds: [], removedIds: addedIds });
  phone.session.groups.changeMembers(groupIds[0], { addedIds, removedIds: [] });
  await waitForTuning({ site, phone });

  expect(await listDarkLights(floor, rooms[0].nodes[0])).not.toContain(farNode.address);
});

describe('a battery sensor', () => {
  it("gets the room's TTL and a margin as it is added", async () => {
    const floor = await createMeasuredFloor();

    const sensor = await addToFirstRoom(floor, 'batteryCeilingSensor', IN_ROOM);

    expect(getMotionTtl(sensor)).toBe(3);
    expect(await listDarkLights(floor, sensor)).toEqual([]);
  });

  it("keeps the Default TTL when it is not among its room's lights", async () => {
    const floor = await createMeasuredFloor(
      planLine({ deviceCount: 10, roomSize: 2, spacingM: 7 }),
    );

    const sensor = await addToFirstRoom(floor, 'batteryCeilingSensor', { x: 63, y: 1 });

    expect(getMotionTtl(sensor)).toBe(USE_DEFAULT_TTL);
  });

  it('need not be woken when it has fallen asleep before its room is measured', async () => {
    const { site, rooms } = createTestFloor(ROOM);
    const phone = site.createPhoneWithZone();
    const sensor = site.mesh.addNode('batteryCeilingSensor', { position: IN_ROOM });
    const groupId = await site.commissionGroup(phone, 'Office', [sensor]);
    await site.clock.advanceTime(120_000);

    await site.addDevices(phone, rooms[0].nodes, groupId);
    await waitForTuning({ site, phone });

    expect(phone.session.sync.counts).toMatchObject({ saved: 5, waiting: 0 });
  });

  it('need not be woken when its room gains a light', async () => {
    const floor = await createMeasuredFloor();
    await addToFirstRoom(floor, 'batteryCeilingSensor', IN_ROOM);
    await floor.site.clock.advanceTime(120_000);

    await addToFirstRoom(floor, 'fixture', { x: 8, y: 0 });

    expect(floor.phone.session.sync.counts).toMatchObject({ saved: 6, waiting: 0 });
  });

  it('waits for a higher TTL when a light joins that its own does not reach', async () => {
    const floor = await createMeasuredFloor(
      planLine({ deviceCount: 10, roomSize: 2, spacingM: 9 }),
    );
    const { site, phone, rooms, groupIds } = floor;
    const sensor = await addToFirstRoom(floor, 'batteryCeilingSensor', IN_ROOM);
    await site.clock.advanceTime(120_000);
    const addedIds = [findDevice(phone, rooms[4].nodes[1]).id];

    phone.session.groups.changeMembers(groupIds[0], { addedIds, removedIds: [] });
    expect(phone.session.tuner.isUnfinished).toBe(true);
    await waitForTuning(floor);

    expect(phone.session.sync.unsavedDeviceIds).toEqual([findDevice(phone, sensor).id]);
  });
});

test('a merge keeps the TTLs of the rooms of both phones', async () => {
  const site = createTestSite({ transport: 'fake' });
  const phones = [site.createPhoneWithZone(), site.createPhone()];
  await site.commissionGroup(phones[0], 'Hall', site.mesh.addNodes('fixture', 1));
  await importAndOpenZone(site, phones[1], await exportZoneFile(site, phones[0]));
  for (const [index, phone] of phones.entries()) {
    await site.commissionGroup(phone, `Office ${index}`, site.mesh.addNodes('fixture', 2));
    await waitForTuning({ site, phone });
  }
  const file = await exportZoneFile(site, phones[1]);
  const listOpcodes = recordOpcodes(phones[0]);

  await importAndOpenZone(site, phones[0], file);
  await waitForTuning({ site, phone: phones[0] });

  expect(site.mesh.nodes.map(getMotionTtl)).toEqual([2, 2, 2, 2, 2]);
  expect(listOpcodes()).not.toContain('CONFIG_PUBLICATION_SET');
});
