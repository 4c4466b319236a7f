import { planOfficeFloor } from '../../support/floorPlans';
import { findDevice } from '../../support/testSite';
import {
  createTunedFloor,
  type FloorSnapshot,
  type OpenFloor,
  openFloor,
  waitForTuning,
} from '../../support/tunedFloor';

let snapshot: FloorSnapshot;

beforeAll(async () => {
  snapshot = await createTunedFloor(planOfficeFloor('walled', { columnCount: 5, rowCount: 1 }));
});

async function openConnectedFloor(): Promise<OpenFloor> {
  const floor = openFloor(snapshot);
  await waitForTuning(floor);
  return floor;
}

async function runCheck({ site, phone }: OpenFloor) {
  await site.clock.resolvePromise(phone.session.network.startCheck());
  return phone.session.network.result;
}

/** Leaves a node in the last room a faint link to the relays, and a good one to a node that does not relay. */
function weakenNode({ site, air, rooms }: OpenFloor) {
  const [node, neighbour] = rooms[4].nodes.filter(({ isRelayEnabled }) => !isRelayEnabled);
  const relay = rooms[4].nodes.find(({ isRelayEnabled }) => isRelayEnabled);
  for (const other of site.mesh.nodes) {
    if (other !== node && other !== neighbour)
      air.setSignalDbm(node, other, other === relay ? -90 : -120);
  }
  return { node, neighbour };
}

test('a sound floor has only reliable devices, with more hops to the far end', async () => {
  const floor = await openConnectedFloor();

  const { rows } = await runCheck(floor);

  const getHopCount = (node) =>
    rows.find(({ device }) => device.node.macOrUuid === node.uuid).hopCount;
  expect(rows.filter(({ status }) => status === 'reliable')).toHaveLength(50);
  expect(getHopCount(floor.rooms[0].nodes[1])).toBeLessThanOrEqual(2);
  expect(getHopCount(floor.rooms[4].nodes[9])).toBeGreaterThanOrEqual(4);
});

test('a device without power is listed first', async () => {
  const floor = await openConnectedFloor();
  const node = floor.rooms[4].nodes[9];
  node.cutPower();

  const { rows } = await runCheck(floor);

  expect(rows[0]).toMatchObject({
    device: { id: findDevice(floor.phone, node).id },
    answerCount: 0,
    tryCount: 10,
    action: { kind: 'checkPower' },
  });
});

test('the suggested relay makes a weak device reliable', async () => {
  const floor = await openConnectedFloor();
  const { site, phone } = floor;
  const { neighbour } = weakenNode(floor);
  const relayId = findDevice(phone, neighbour).id;
  const { rows } = await runCheck(floor);
  expect(rows[0]).toMatchObject({
    status: 'weak',
    action: { kind: 'makeRelay', relay: { id: relayId } },
  });

  phone.session.network.makeRelay(relayId);
  await waitForTuning({ site, phone });

  expect((await runCheck(floor)).rows[0].status).toBe('reliable');
});

test('the result outlasts a restart', async () => {
  const floor = await openConnectedFloor();
  const { checkedAt } = await runCheck(floor);

  const session = floor.phone.restart().app.openZone(floor.zoneId);

  expect(session.network.result).toMatchObject({ checkedAt, isOutdated: false });
});

test('the result is outdated once a device is removed', async () => {
  const floor = await openConnectedFloor();
  await runCheck(floor);

  floor.phone.session.removal.forceRemove(findDevice(floor.phone, floor.rooms[4].nodes[9]).id);

  expect(floor.phone.session.network.result.isOutdated).toBe(true);
});
