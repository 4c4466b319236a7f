import { ModelId } from '../../../src/mesh/models';
import { USE_DEFAULT_TTL } from '../../../src/mesh/tables/configuration';
import { getTuning, isTuned } from '../../../src/domain/network/tuning';
import { createModelKey } from '../../fakes/mesh/nodeState';
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
import { exportZoneFile, importAndOpenZone } from '../../support/fileTransfer';
import { planOfficeFloor } from '../../support/floorPlans';
import { isWriteOpcode, recordOpcodes } from '../../support/releasedSite';
import { findDevice } from '../../support/testSite';
import {
  createUntunedFloor,
  type FloorSnapshot,
  isConnectedWithout,
  listRelays,
  listSilentNodes,
  type OpenFloor,
  openFloor,
  saveFloor,
  waitForTuning,
} from '../../support/tunedFloor';

const PLAN = planOfficeFloor('walled', { columnCount: 2, rowCount: 3 });
const NEAR_FIRST_ROOM = { x: 3, y: 3 };
let untuned: FloorSnapshot;
let tuned: FloorSnapshot;

beforeAll(async () => {
  untuned = await createUntunedFloor(PLAN);
  const floor = openFloor(untuned);
  await waitForTuning(floor);
  tuned = saveFloor(PLAN, floor.site, floor.phone);
});

async function openTunedFloor(): Promise<OpenFloor> {
  const floor = openFloor(tuned);
  await floor.site.waitForSync(floor.phone);
  return floor;
}

function getMotionTtl({ state }: SimulatedNode): number {
  return state.config.publications[createModelKey(0, ModelId.sensorServer)].ttl;
}

function getGroupId({ phone, rooms }: OpenFloor, roomIndex: number): string {
  return findDevice(phone, rooms[roomIndex].nodes[0]).groupIds[0];
}

function listFriends({ site }: OpenFloor): SimulatedNode[] {
  return site.mesh.nodes.filter(({ state }) => state.config.isFriendEnabled);
}

describe('a tuned floor', () => {
  it('has few relays', () => {
    expect(listRelays(openFloor(tuned)).length).toBeLessThan(20);
  });

  it('keeps motion reports within two relay hops', () => {
    expect(Math.max(...openFloor(tuned).site.mesh.nodes.map(getMotionTtl))).toBeLessThanOrEqual(3);
  });

  it('stays connected without any one relay or room', () => {
    const floor = openFloor(tuned);
    const failures = [
      ...listRelays(floor).map((relay) => [relay]),
      ...floor.rooms.map(({ nodes }) => nodes),
    ];

    expect(failures.filter((nodes) => !isConnectedWithout(floor, nodes))).toEqual([]);
  });

  it('has no Heartbeat source in a replay list', () => {
    const { rooms } = openFloor(tuned);
    const otherAddresses = rooms
      .slice(1)
      .flatMap(({ nodes }) => nodes.map(({ address }) => address));
    const sources = rooms[0].nodes.flatMap(({ state }) =>
      Object.keys(state.replayList).map(Number),
    );

    expect(sources.filter((address) => otherAddresses.includes(address))).toEqual([]);
  });

  it('is not measured or written again when it is opened', async () => {
    const floor = openFloor(tuned);
    const listOpcodes = recordOpcodes(floor.phone);
    await waitForTuning(floor);

    expect(listOpcodes().filter(isWriteOpcode)).toEqual([]);
  });
});

test('a small zone is not tuned', async () => {
  const floor = openFloor(await createUntunedFloor({ ...PLAN, rooms: PLAN.rooms.slice(0, 2) }));
  const listOpcodes = recordOpcodes(floor.phone);
  await waitForTuning(floor);

  expect(listOpcodes().filter(isWriteOpcode)).toEqual([]);
  expect(listRelays(floor)).toHaveLength(20);
});

describe('changes to a tuned floor', () => {
  it('writes only to its own room when a device is added', async () => {
    const floor = await openTunedFloor();
    const { site, phone, rooms } = floor;
    const listConfigs = (): string =>
      JSON.stringify(rooms.slice(1).flatMap(({ nodes }) => nodes.map(({ state }) => state.config)));
    const configs = listConfigs();
    const node = site.mesh.addNode('fixture', { room: rooms[0].name, position: NEAR_FIRST_ROOM });

    await site.addDevices(phone, [node], getGroupId(floor, 0));
    await waitForTuning(floor);

    expect(getMotionTtl(node)).toBeLessThanOrEqual(3);
    expect(listConfigs()).toBe(configs);
  });

  it('uses the default TTL in a room with a new light until that is measured', async () => {
    const floor = await openTunedFloor();
    const { site, phone, rooms } = floor;
    const addedIds = [findDevice(phone, rooms[4].nodes[9]).id];

    phone.session.groups.changeMembers(getGroupId(floor, 0), { addedIds, removedIds: [] });
    await site.waitForSync(phone);

    expect(new Set(rooms[0].nodes.map(getMotionTtl))).toEqual(new Set([USE_DEFAULT_TTL]));
  });

  it('lets a switch reach a room at the other end', async () => {
    const floor = await openTunedFloor();
    const { site, phone, rooms } = floor;
    const wallSwitch = site.mesh.addNode('wallSwitch', { position: NEAR_FIRST_ROOM });
    const [{ id }] = await site.addDevices(phone, [wallSwitch], getGroupId(floor, 0));
    const target = { targetType: 'group', targetId: getGroupId(floor, 5) } as const;
    phone.session.switches.bind({ switchDeviceId: id, button: 1, action: 'off', ...target });
    await waitForTuning(floor);
    rooms[5].nodes[0].triggerMotion();
    await site.clock.advanceTime(60_000);
    expect(rooms[5].nodes.every((node) => node.getLight().level > 0)).toBe(true);

    wallSwitch.pressButton(1);
    await site.clock.advanceTime(10_000);

    expect(rooms[5].nodes.filter((node) => node.getLight().level > 0)).toEqual([]);
  });

  it('chooses other relays after half of them are removed', async () => {
    const floor = await openTunedFloor();
    const { site, phone } = floor;
    for (const relay of listRelays(floor).filter((_, index) => index % 2 === 0)) {
      phone.session.removal.forceRemove(findDevice(phone, relay).id);
      site.mesh.removeNode(relay);
    }

    await site.clock.advanceTime(10_000);
    await waitForTuning(floor);

    expect(listRelays(floor).filter((relay) => !isConnectedWithout(floor, [relay]))).toEqual([]);
    expect(await listSilentNodes(floor)).toEqual([]);
  });

  it('enables Friend only in the room of a battery device', async () => {
    const floor = await openTunedFloor();
    const { site, phone, rooms } = floor;
    expect(listFriends(floor)).toEqual([]);
    const sensor = site.mesh.addNode('batteryCeilingSensor', { position: NEAR_FIRST_ROOM });

    await site.addDevices(phone, [sensor], getGroupId(floor, 0));

    expect(listFriends(floor)).toEqual(rooms[0].nodes);
  });
});

describe('faults during tuning', () => {
  it('keeps the room of a device without power relaying', async () => {
    const floor = openFloor(untuned);
    const [deadNode, ...others] = floor.rooms[3].nodes;
    deadNode.cutPower();

    await waitForTuning(floor);

    expect(listRelays(floor)).toEqual(expect.arrayContaining(others));
    expect(listRelays(floor).length).toBeLessThan(30);
  });

  it('strands nothing when the app is killed while relays are disabled, and then finishes', async () => {
    const floor = openFloor(untuned);
    await floor.site.clock.waitUntil(() => listRelays(floor).length < 40, 3_600_000);

    const phone = floor.phone.restart();
    await floor.site.clock.advanceTime(5000);
    expect(isConnectedWithout(floor)).toBe(true);

    phone.app.openZone(floor.zoneId);
    await waitForTuning({ ...floor, phone });
    expect(listRelays(floor).length).toBeLessThan(20);
    expect(getTuning(phone.session.data).unverifiedAddresses).toEqual([]);
  });

  it('undoes a change that cuts a device off', async () => {
    const floor = openFloor(untuned);
    const { site, air, phone, rooms } = floor;
    await site.clock.waitUntil(() => isTuned(phone.session.data), 3_600_000);
    const isLeaf = (node: SimulatedNode): boolean =>
      !phone.session.data.surveys.get(findDevice(phone, node).id)?.isRelay;
    const [node, neighbour] = rooms[5].nodes.filter(isLeaf);
    // After the measurements, an obstacle leaves the node only one link.
    for (const other of site.mesh.nodes) {
      if (other !== node && other !== neighbour) air.setSignalDbm(node, other, -120);
    }

    await waitForTuning(floor);

    expect(phone.session.data.surveys.get(findDevice(phone, node).id).cutOffCount).toBe(1);
    expect(await listSilentNodes(floor)).toEqual([]);
    expect(listRelays(floor).length).toBeLessThan(60);
  });
});

test('two phones that have each tuned the floor agree after a merge', async () => {
  const floor = openFloor(untuned);
  const { site, phone } = floor;
  const otherPhone = site.createPhone();
  const untunedFile = await exportZoneFile(site, phone);
  await waitForTuning(floor);
  await site.disconnectPhone(phone);
  await site.clock.resolvePromise(otherPhone.app.bluetooth.requestAccess());
  await importAndOpenZone(site, otherPhone, untunedFile);
  await waitForTuning({ site, phone: otherPhone });
  await site.disconnectPhone(otherPhone);

  await importAndOpenZone(site, phone, await exportZoneFile(site, otherPhone));
  await waitForTuning(floor);
  await importAndOpenZone(site, otherPhone, await exportZoneFile(site, phone));
  await waitForTuning({ site, phone: otherPhone });

  const { nonRelayAddresses } = getTuning(phone.session.data);
  expect(getTuning(otherPhone.session.data).nonRelayAddresses).toEqual(nonRelayAddresses);
  expect(listRelays(floor)).toHaveLength(60 - nonRelayAddresses.length);
});
