import { getEventListeners } from 'node:events';

import { ModelId } from '../../../src/mesh/models';
import { BleBench, failWrites, PHONE_ADDRESS } from '../BleBench';

/** The first node is the proxy; the others are 2 to 4 hops away. */
async function createSite(nodeCount) {
  const bench = new BleBench();
  const nodes = Array.from({ length: nodeCount }, (_, index) =>
    bench.addFixture({ hopCount: index === 0 ? 1 : 2 + (index % 3) }),
  );
  await bench.connect();
  return { bench, nodes };
}

function listReceivedPackets(bench) {
  const packets = [];
  bench.mesh.onPhonePacket((packet) => packets.push(packet));
  return packets;
}

function requestComposition(bench, node) {
  return bench.transport.request({
    dst: node.address,
    opcode: 'CONFIG_COMPOSITION_GET',
    params: { page: 0 },
  });
}

describe('pacing', () => {
  test('overflows neither proxy queue with many segmented replies', async () => {
    const { bench, nodes } = await createSite(30);

    await bench.resolvePromise(
      Promise.all(
        nodes.flatMap((node) => [requestComposition(bench, node), bench.requestTtl(node)]),
      ),
    );

    const { toMesh, toPhone } = bench.central.queues;
    expect([toMesh.droppedCount, toPhone.droppedCount]).toEqual([0, 0]);
  });

  test('overflows no queue with a burst of live commands', async () => {
    const { bench, nodes } = await createSite(1);

    await bench.resolvePromise(
      Promise.all(
        Array.from({ length: 30 }, (_, level) =>
          bench.sendLevel(nodes[0], level, { priority: 'live' }),
        ),
      ),
    );

    expect(bench.central.queues.toMesh.droppedCount).toBe(0);
  });

  test('sends a live command ahead of the waiting requests', async () => {
    const { bench, nodes } = await createSite(30);
    const packets = listReceivedPackets(bench);

    const requests = nodes.map((node) => bench.requestTtl(node));
    await bench.resolvePromise(
      Promise.all([...requests, bench.sendLevel(nodes[0], 50, { priority: 'live' })]),
    );

    expect(packets.slice(0, 3).map(({ message }) => message.opcode)).toContain(
      'LIGHT_LIGHTNESS_SET',
    );
  });

  test("sends a live request ahead of its node's waiting background request", async () => {
    const { bench, nodes } = await createSite(30);
    const packets = listReceivedPackets(bench);
    const backgroundRequests = nodes.map((node) =>
      bench.requestTtl(node, { priority: 'background' }),
    );

    await bench.resolvePromise(bench.requestTtl(nodes.at(-1), { priority: 'live' }));

    expect(packets.length).toBeLessThan(10);
    await bench.resolvePromise(Promise.all(backgroundRequests));
  });

  test('keeps one request in flight for all elements of a node', async () => {
    const { bench, nodes } = await createSite(2);
    const events = [];
    bench.mesh.onPhonePacket(() => events.push('request'));
    bench.transport.onMessage(() => events.push('reply'));
    const lcRequest = { dst: nodes[1].address + 2, opcode: 'LIGHT_LC_MODE_GET', params: {} };

    await bench.resolvePromise(
      Promise.all([bench.requestTtl(nodes[1]), bench.transport.request(lcRequest)]),
    );

    expect(events).toEqual(['request', 'reply', 'request', 'reply']);
  });
});

describe("when publications exceed the proxy's capacity", () => {
  async function createBusySite() {
    const { bench, nodes } = await createSite(60);
    for (const node of nodes) {
      bench.nodes.setPublication(node, ModelId.sensorServer, 0xc000, 1000);
      await bench.clock.advanceTime(17);
    }
    await bench.clock.advanceTime(2000);
    return { bench, nodes };
  }

  test('every request is answered', async () => {
    const { bench, nodes } = await createBusySite();

    const replies = await bench.resolvePromise(
      Promise.all(nodes.map((node) => requestComposition(bench, node))),
    );

    expect(replies).toHaveLength(nodes.length);
  });

  test('publications are reported again after the requests', async () => {
    const { bench, nodes } = await createBusySite();
    await bench.resolvePromise(Promise.all(nodes.map((node) => bench.requestTtl(node))));

    await bench.clock.advanceTime(20_000);

    expect(bench.messages.at(-1)).toMatchObject({ opcode: 'SENSOR_STATUS', dst: 0xc000 });
  });
});

describe('retransmission', () => {
  test('waits while the node sends segmented replies to another phone', async () => {
    const { bench, nodes } = await createSite(2);
    const packets = listReceivedPackets(bench);
    const compositionGet = { opcode: 'CONFIG_COMPOSITION_GET', params: { page: 0 } };
    for (let count = 0; count < 3; count++) bench.nodes.send(nodes[1].address, compositionGet);

    await bench.resolvePromise(requestComposition(bench, nodes[1]));

    expect(packets.filter(({ src }) => src === PHONE_ADDRESS)).toHaveLength(1);
  });

  test('reaches every live node at 10% loss while others are unreachable', async () => {
    const { bench, nodes } = await createSite(60);
    for (const node of nodes.slice(1, 11)) node.cutPower();
    bench.radio.lossRate = 0.1;

    const results = await bench.resolvePromise(
      Promise.allSettled(nodes.map((node) => bench.requestTtl(node))),
    );

    expect(results.map(({ status }) => status === 'fulfilled')).toEqual(
      nodes.map((node) => node.isPowered),
    );
  });

  test('completes segmented replies at 20% loss', async () => {
    const { bench, nodes } = await createSite(100);
    bench.radio.lossRate = 0.2;

    const replies = await bench.resolvePromise(
      Promise.all(nodes.map((node) => requestComposition(bench, node))),
    );

    expect(replies.map(({ params }) => params.composition)).toEqual(
      nodes.map((node) => node.composition),
    );
  });

  test('repeats the TID', async () => {
    const { bench, nodes } = await createSite(1);
    const packets = listReceivedPackets(bench);
    nodes[0].addFault({ effect: 'dropReply', count: 1 });

    await bench.resolvePromise(
      bench.transport.request({
        dst: nodes[0].address,
        opcode: 'LIGHT_LIGHTNESS_SET',
        params: { level: 5 },
      }),
    );

    const { tid } = packets[0].message;
    expect(packets.map(({ message }) => message.tid)).toEqual([tid, tid]);
  });

  test('starts the timeout at the first transmission', async () => {
    const { bench, nodes } = await createSite(40);

    const replies = await bench.resolvePromise(
      Promise.all(nodes.map((node) => bench.requestTtl(node, { timeoutMs: 1000 }))),
    );

    expect(replies).toHaveLength(40);
  });
});

describe('settling', () => {
  test.each([
    ['the connection drops', (bench) => bench.central.dropConnections()],
    ['the network is closed', (bench) => bench.transport.close()],
    ['the app enters the background', (bench) => bench.transport.setForeground(false)],
  ])('rejects every request and queued command when %s', async (_name, interrupt) => {
    const { bench, nodes } = await createSite(5);
    const requests = [...nodes, ...nodes].map((node) => bench.requestTtl(node));
    const command = bench.sendLevel(nodes[0], 5, { priority: 'background' });
    const settled = Promise.allSettled([...requests, command]);

    interrupt(bench);

    const results = await bench.clock.resolvePromise(settled, 100);
    expect(results.map(({ reason }) => reason?.code)).toEqual(Array(11).fill('disconnected'));
  });

  test("continues with the node's next request after a cancellation", async () => {
    const { bench, nodes } = await createSite(1);
    const controller = new AbortController();
    const requests = [
      bench.requestTtl(nodes[0], { signal: controller.signal }),
      bench.requestTtl(nodes[0]),
    ];

    controller.abort();

    expect(await bench.resolvePromise(Promise.allSettled(requests))).toMatchObject([
      { reason: { code: 'cancelled' } },
      { status: 'fulfilled' },
    ]);
  });

  test('leaves no listener on a signal that many requests shared', async () => {
    const { bench, nodes } = await createSite(20);
    nodes.find((node) => !node.isConnected).cutPower();
    const { signal } = new AbortController();

    await bench.resolvePromise(
      Promise.allSettled(nodes.map((node) => bench.requestTtl(node, { signal }))),
    );

    expect(getEventListeners(signal, 'abort')).toEqual([]);
  });

  test('rejects with the storage error when no sequence number can be reserved', async () => {
    const bench = new BleBench();
    const node = bench.addFixture();
    failWrites(bench.network);
    await bench.connect();

    await expect(bench.resolvePromise(bench.requestTtl(node))).rejects.toThrow('Disk full');
  });
});
