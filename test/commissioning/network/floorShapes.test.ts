// Tuning on floors where a wrong choice cuts devices off.
import { planLine, planLShapedFloor } from '../../support/floorPlans';
import { recordOpcodes } from '../../support/releasedSite';
import { createTestSite, findDevice } from '../../support/testSite';
import {
  createTunedFloor,
  type FloorSnapshot,
  isConnectedWithout,
  listRelays,
  listSilentNodes,
  openFloor,
  waitForTuning,
} from '../../support/tunedFloor';

describe('a line of 60 devices in rooms of 60 m', () => {
  let snapshot: FloorSnapshot;

  beforeAll(async () => {
    snapshot = await createTunedFloor(planLine({ roomSize: 20 }));
  });

  it('has fewer relays, and every device answers', async () => {
    const floor = openFloor(snapshot);
    await waitForTuning(floor);

    expect(listRelays(floor).length).toBeLessThan(60);
    expect(await listSilentNodes(floor)).toEqual([]);
  });

  it('answers nearly every first try', async () => {
    const { site, phone } = openFloor(snapshot);
    await waitForTuning({ site, phone });

    await site.clock.resolvePromise(phone.session.network.startCheck());

    const { rows } = phone.session.network.result;
    expect(rows.filter(({ answerCount, tryCount }) => answerCount < tryCount).length).toBeLessThan(
      3,
    );
  });

  it('stays connected without any one relay', () => {
    const floor = openFloor(snapshot);

    expect(listRelays(floor).filter((relay) => !isConnectedWithout(floor, [relay]))).toEqual([]);
  });

  it('lights a whole room from the sensor at its end', async () => {
    const { site, phone, rooms } = openFloor(snapshot);
    const { nodes } = rooms[1];
    phone.app.closeZone();
    await site.clock.advanceTime(3_600_000);
    expect(nodes.filter((node) => node.getLight().level > 0)).toEqual([]);

    nodes[0].triggerMotion();
    await site.clock.advanceTime(3000);

    expect(nodes.filter((node) => node.getLight().level > 0)).toHaveLength(20);
  });
});

describe('a line of more than 12 hops', () => {
  let snapshot: FloorSnapshot;

  beforeAll(async () => {
    snapshot = await createTunedFloor(planLine({ spacingM: 9 }));
  });

  it('gets a higher TTL, with which every device answers', async () => {
    const floor = openFloor(snapshot);
    await waitForTuning(floor);

    expect(floor.site.mesh.nodes.every(({ defaultTtl }) => defaultTtl > 12)).toBe(true);
    expect(await listSilentNodes(floor)).toEqual([]);
  });

  it('lets a battery switch at one end reach the room at the other', async () => {
    const { site, phone, rooms } = openFloor(snapshot);
    const farNodes = rooms[5].nodes;
    const position = { x: 0, y: 1 };
    const wallSwitch = site.mesh.addNode('wallSwitch', { isBatteryPowered: true, position });
    const [{ id }] = await site.addDevices(phone, [wallSwitch]);
    const targetId = findDevice(phone, farNodes[0]).groupIds[0];
    const target = { targetType: 'group', targetId } as const;
    phone.session.switches.bind({ switchDeviceId: id, button: 1, action: 'on', ...target });
    await site.disconnectPhone(phone);
    await site.clock.advanceTime(3_600_000);
    expect(farNodes.filter((node) => node.getLight().level > 0)).toEqual([]);

    wallSwitch.pressButton(1);
    await site.clock.advanceTime(5000);

    expect(farNodes.filter((node) => node.getLight().level > 0)).toHaveLength(10);
  });
});

test('a small zone is tuned when TTL 12 does not reach its end', async () => {
  const floor = openFloor(await createTunedFloor(planLine({ deviceCount: 40, spacingM: 11 })));
  await waitForTuning(floor);

  expect(await listSilentNodes(floor)).toEqual([]);
});

test('an L-shaped floor keeps the luminaire that links its wings as a relay', async () => {
  const floor = openFloor(await createTunedFloor(planLShapedFloor({ wingRoomCount: 3 })));
  await waitForTuning(floor);
  const [stairs] = floor.site.mesh.getRoom('Stairs').nodes;

  expect(listRelays(floor)).toContain(stairs);
  expect(listRelays(floor).length).toBeLessThan(61);
  expect(await listSilentNodes(floor)).toEqual([]);
});

test('a thin link is found between two rooms that have other relays', async () => {
  const plan = planLShapedFloor({ wingRoomCount: 3 });
  const [stairs] = plan.rooms.splice(3, 1);
  plan.rooms[2].positions.splice(5, 0, ...stairs.positions);
  const floor = openFloor(await createTunedFloor(plan));
  await waitForTuning(floor);

  expect(listRelays(floor).length).toBeLessThan(61);
  expect(await listSilentNodes(floor)).toEqual([]);
});

test('products without the Relay feature are not measured against each other', async () => {
  const site = createTestSite({ transport: 'fake' });
  const phone = site.createPhoneWithZone();
  const features = { relay: false, proxy: true, friend: false, lowPower: false };
  await site.commissionGroup(phone, 'Hall', site.mesh.addNodes('fixture', 41, { features }));
  const listOpcodes = recordOpcodes(phone);

  await waitForTuning({ site, phone });

  expect(listOpcodes()).not.toContain('CONFIG_HEARTBEAT_SUBSCRIPTION_SET');
});
