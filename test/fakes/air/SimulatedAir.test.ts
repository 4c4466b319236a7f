import type { AccessMessage } from '../../../src/mesh/messages';
import { ModelId } from '../../../src/mesh/models';
import { planCorridor, planLine, planLShapedFloor } from '../../support/floorPlans';
import { createCommissionedFloor, createTestFloor } from '../../support/testFloor';
import { findDevice } from '../../support/testSite';
import { heartbeatServer } from '../mesh/models/heartbeat';
import { createModelKey } from '../mesh/nodeState';
import { ALL_NODES_ADDRESS } from '../mesh/packets';
import type { SimulatedNode } from '../mesh/SimulatedNode';
import { getPathSignalDbm } from './floor';

const NET_KEY = '11'.repeat(16);
const APP_KEY = '22'.repeat(16);
const HEARTBEAT_GROUP_ADDRESS = 0xc100;
const TURN_ON: AccessMessage = { opcode: 'ON_OFF_SET', params: { isOn: true } };

function joinNetwork(node: SimulatedNode, address: number): void {
  node.provision({ netKey: NET_KEY, netKeyIndex: 0, ivIndex: 0, address, deviceKey: APP_KEY });
  node.state.config.appKeys[0] = APP_KEY;
  node.state.config.bindings[createModelKey(0, ModelId.onOffServer)] = [0];
}

/** Three nodes in a row. Concrete separates the outer two, so that they need the middle one. */
function createChain() {
  const walls = [{ from: { x: 0, y: -1 }, to: { x: 0, y: 1 }, lossDb: 100 }];
  const positions = [
    { x: -3, y: 0 },
    { x: 0, y: 3 },
    { x: 3, y: 0 },
  ];
  const floor = createTestFloor({ walls, rooms: [{ name: 'Room', positions }] });
  const [first, middle, last] = floor.site.mesh.nodes as [
    SimulatedNode,
    SimulatedNode,
    SimulatedNode,
  ];
  [first, middle, last].forEach((node, index) => joinNetwork(node, 0x10 * (index + 1)));
  const receivers: SimulatedNode[] = [];
  floor.air.deliveries.subscribe(({ node }) => receivers.push(node));
  return { ...floor, clock: floor.site.clock, first, middle, last, receivers };
}

function sendMessage(node: SimulatedNode, dst: number, ttl: number, message = TURN_ON): void {
  const key = { kind: 'application', value: APP_KEY } as const;
  const header = { netKey: NET_KEY, ivIndex: 0, sequence: node.takeSequence(), src: node.address };
  const packet = {
    ...header,
    dst,
    ttl,
    key,
    message: { ...message, tid: 1 },
    isAcknowledged: false,
  };
  node.mesh.transmit({ node, packet, request: null });
}

function getContext(node: SimulatedNode) {
  return { node, elementIndex: 0, output: node.output, isRepeat: false };
}

/** Publishes 4 Heartbeats, a second apart. */
function startHeartbeats(
  source: SimulatedNode,
  listeners: SimulatedNode[],
  destination: number,
  ttl: number,
): void {
  for (const node of listeners) {
    const subscription = { source: source.address, destination, periodLog: 5 };
    heartbeatServer.CONFIG_HEARTBEAT_SUBSCRIPTION_SET?.(subscription, getContext(node));
  }
  const publication = { destination, countLog: 3, periodLog: 1, ttl, features: 0, netKeyIndex: 0 };
  heartbeatServer.CONFIG_HEARTBEAT_PUBLICATION_SET?.(publication, getContext(source));
}

function readHeartbeatCounts(node: SimulatedNode) {
  return heartbeatServer.CONFIG_HEARTBEAT_SUBSCRIPTION_GET?.({}, getContext(node))?.params;
}

describe('path loss', () => {
  const wall = { from: { x: 5, y: -1 }, to: { x: 5, y: 1 }, lossDb: 5 };

  it.each([
    { to: { x: 10, y: 0 }, expectedDbm: -80 },
    { to: { x: 6, y: 8 }, expectedDbm: -75 },
  ])('is $expectedDbm dBm at $to', ({ to, expectedDbm }) => {
    expect(getPathSignalDbm({ walls: [wall], seed: 1 }, { x: 0, y: 0 }, to)).toBe(expectedDbm);
  });
});

describe('relaying', () => {
  it.each([
    { ttl: 0, isRelayEnabled: true, isReached: false },
    { ttl: 2, isRelayEnabled: true, isReached: true },
    { ttl: 2, isRelayEnabled: false, isReached: false },
  ])(
    'reaches a node behind a relay: $isReached for TTL $ttl and Relay $isRelayEnabled',
    async ({ ttl, isRelayEnabled, isReached }) => {
      const { clock, first, middle, last } = createChain();
      middle.state.config.isRelayEnabled = isRelayEnabled;
      sendMessage(first, last.address, ttl);
      await clock.advanceTime(2000);
      expect(last.getLight().level > 0).toBe(isReached);
    },
  );

  it('sends as many events as Network Transmit and Relay Retransmit give', async () => {
    const { air, clock, first, middle, last } = createChain();
    first.state.config.networkTransmit.retransmitCount = 3;
    middle.state.config.relayRetransmission.retransmitCount = 1;
    sendMessage(first, last.address, 5);
    await clock.advanceTime(1000);
    expect(air.bearer.eventCount).toBe(4 + 2);
  });

  it('drops the PDUs that exceed the queue of 32', () => {
    const { air, first, last } = createChain();
    for (let count = 0; count < 40; count++) sendMessage(first, last.address, 5);
    expect(air.bearer.droppedCount).toBe(8);
  });

  it('loses packets that overlap at the receiver', async () => {
    async function countDeliveries(gapMs: number): Promise<number> {
      const { clock, site, middle, receivers } = createChain();
      const senders = Array.from({ length: 20 }, (_, index) => {
        const node = site.mesh.addNode('fixture', { position: { x: 0, y: 6 } });
        joinNetwork(node, 0x100 + 0x10 * index);
        node.state.config.networkTransmit.retransmitCount = 0;
        return node;
      });
      for (const node of senders) {
        sendMessage(node, middle.address, 0);
        await clock.advanceTime(gapMs);
      }
      await clock.advanceTime(100);
      return receivers.length;
    }
    expect(await countDeliveries(20)).toBeGreaterThan(17);
    expect(await countDeliveries(0)).toBeLessThan(12);
  });

  it.each([true, false])(
    'reaches a Low Power node only through a Friend: %s',
    async (hasFriend) => {
      const { clock, site, first, middle, last, receivers } = createChain();
      const sensor = site.mesh.addNode('batteryCeilingSensor', { position: { x: -3, y: 1 } });
      joinNetwork(sensor, 0x100);
      for (const node of [first, last]) node.state.config.isFriendEnabled = false;
      middle.state.config.isFriendEnabled = hasFriend;
      sendMessage(first, sensor.address, 5);
      await clock.advanceTime(1000);
      expect(receivers.includes(sensor)).toBe(hasFriend);
    },
  );
});

describe('Heartbeats', () => {
  it('counts the hops', async () => {
    const { clock, first, middle, last } = createChain();
    startHeartbeats(first, [middle, last], HEARTBEAT_GROUP_ADDRESS, 5);
    await clock.advanceTime(10_000);
    expect(readHeartbeatCounts(middle)).toMatchObject({ countLog: 3, minHops: 1, maxHops: 1 });
    expect(readHeartbeatCounts(last)).toMatchObject({ minHops: 2, maxHops: 2 });
  });

  it.each([
    { destination: ALL_NODES_ADDRESS, entryCount: 1 },
    { destination: HEARTBEAT_GROUP_ADDRESS, entryCount: 0 },
  ])(
    'takes $entryCount replay list entries with destination $destination',
    async ({ destination, entryCount }) => {
      const { clock, first, middle } = createChain();
      startHeartbeats(first, [middle], destination, 0);
      await clock.advanceTime(10_000);
      expect(Object.keys(middle.state.replayList)).toHaveLength(entryCount);
    },
  );
});

describe('a phone on the floor', () => {
  it('controls a light in the other wing', async () => {
    const { site, phone, rooms } = await createCommissionedFloor(
      planLShapedFloor({ wingRoomCount: 1 }),
    );
    const light = rooms[0]!.nodes[0]!;
    phone.session.lights.setLevel({ type: 'device', id: findDevice(phone, light).id }, 40);
    await site.clock.advanceTime(5000);
    expect(light.getLight().level).toBeCloseTo(40, 0);
  });

  it('loses its connection when it moves out of range', async () => {
    const { site, air, phone } = await createCommissionedFloor(planLine({ deviceCount: 2 }));
    expect(phone.session.connectionState).toBe('connected');
    air.phone.moveTo({ x: 200, y: 0 });
    await site.clock.advanceTime(10_000);
    expect(phone.session.connectionState).not.toBe('connected');
  });
});

test('motion at one end of a 60 m corridor lights the other end, with the phone away', async () => {
  const { site, phone } = await createCommissionedFloor(planCorridor());
  await site.disconnectPhone(phone);
  const { nodes } = site.mesh;
  expect(nodes.at(-1)!.getLight().level).toBe(0);

  nodes[0]!.triggerMotion();
  await site.clock.advanceTime(5000);

  expect(nodes.at(-1)!.getLight().level).toBeGreaterThan(0);
});
