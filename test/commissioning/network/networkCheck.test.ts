import { needsTry } from '../../../src/domain/network/checkResult';
import type { SimulatedNode } from '../../fakes/mesh/SimulatedNode';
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

/** Leaves `node` one faint link, to a relay of its room, besides those to `keptNodes`. */
function isolateNode({ site, air }: OpenFloor, node: SimulatedNode, keptNodes = []): void {
  const others = site.mesh.nodes.filter((other) => other !== node && !keptNodes.includes(other));
  const relay = others.find((other) => other.isRelayEnabled && other.room === node.room);
  for (const other of others) air.setSignalDbm(node, other, other === relay ? -90 : -120);
}

/** Isolates a node of the last room from all but one neighbour. Neither of them relays. */
function weakenNode(floor: OpenFloor) {
  const [node, neighbour] = floor.rooms[4].nodes.filter(({ isRelayEnabled }) => !isRelayEnabled);
  isolateNode(floor, node, [neighbour]);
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

test('a device that was made a relay stays one after the next tuning run', async () => {
  const floor = await openConnectedFloor();
  const { neighbour } = weakenNode(floor);
  floor.phone.session.network.makeRelay(findDevice(floor.phone, neighbour).id);
  await waitForTuning(floor);

  const phone = floor.phone.restart();
  phone.app.openZone(floor.zoneId);
  await waitForTuning({ site: floor.site, phone });

  expect(neighbour.isRelayEnabled).toBe(true);
});

test('a device of a distant group is suggested when it alone reaches the weak one', async () => {
  const floor = await openConnectedFloor();
  const node = floor.rooms[4].nodes.find(({ isRelayEnabled }) => !isRelayEnabled);
  const helper = floor.rooms[0].nodes.findLast(({ isRelayEnabled }) => !isRelayEnabled);
  isolateNode(floor, node);
  floor.air.setSignalDbm(node, helper, -70);

  const { rows } = await runCheck(floor);

  expect(rows[0].action).toMatchObject({ relay: { id: findDevice(floor.phone, helper).id } });
});

test('a weak link of the proxy is not blamed on each of the other devices', async () => {
  const floor = await openConnectedFloor();
  isolateNode(
    floor,
    floor.site.mesh.nodes.find(({ isConnected }) => isConnected),
  );

  const { rows } = await runCheck(floor);

  const actionKinds = rows.flatMap(({ action }) => action?.kind ?? []);
  expect(new Set(actionKinds)).toEqual(new Set(['checkElsewhere']));
});

test.each([
  { answerCount: 3, tryCount: 10, expected: false },
  { answerCount: 7, tryCount: 10, expected: true },
  { answerCount: 9, tryCount: 10, expected: false },
  { answerCount: 14, tryCount: 20, expected: false },
])(
  'another try follows $answerCount answers of $tryCount: $expected',
  ({ expected, ...counts }) => {
    expect(needsTry({ deviceId: '', hopCount: null, suggestedRelayId: null, ...counts })).toBe(
      expected,
    );
  },
);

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
