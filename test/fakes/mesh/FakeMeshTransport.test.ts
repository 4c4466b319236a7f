import { hexToBytes } from '@noble/hashes/utils.js';

import { ModelId } from '../../../src/mesh/models';
import { ConfigStatus } from '../../../src/mesh/tables/configuration';
import { FakeMeshTransport } from './FakeMeshTransport';
import { APP_KEY, DEVICE_KEY, NET_KEY, TestBench } from './testBench';

const CTL_SET = { dst: 1, opcode: 'LIGHT_CTL_SET', params: { level: 60, cctK: 3000 } };

function createNetwork(sourceAddress) {
  let counters = { ivIndex: 0, isIvUpdateActive: false, ivChangedAt: null, sequenceLimit: 0 };
  const node = { address: 1, elementCount: 3, deviceKey: hexToBytes(DEVICE_KEY) };
  return {
    netKey: hexToBytes(NET_KEY),
    netKeyIndex: 0,
    appKey: hexToBytes(APP_KEY),
    appKeyIndex: 0,
    findNode: (address) => (address <= 3 ? node : undefined),
    listSourceClaims: () => [],
    getDefaultTtl: () => 12,
    getSourceAddress: () => sourceAddress,
    getCounters: () => counters,
    saveCounters: (saved) => {
      counters = saved;
    },
  };
}

async function connectPhone(bench, sourceAddress) {
  const transport = new FakeMeshTransport(bench.mesh);
  transport.open(createNetwork(sourceAddress));
  await bench.clock.waitUntil(() => transport.getConnectionState() === 'connected');
  return transport;
}

async function createSite() {
  const bench = new TestBench();
  const node = bench.addBoundNode('fixture');
  return { bench, clock: bench.clock, node, transport: await connectPhone(bench, 0x7f00) };
}

test('a request resolves with its status after twice the delay', async () => {
  const { clock, transport } = await createSite();
  transport.delayMs = 150;
  const startMs = clock.getTimeMs();

  const reply = await clock.resolvePromise(transport.request(CTL_SET));

  expect(reply).toMatchObject({ src: 1, params: { level: 60, cctK: 3000 } });
  expect(clock.getTimeMs() - startMs).toBe(300);
});

test('a dropped request is retransmitted and recorded once', async () => {
  const { clock, transport } = await createSite();
  transport.addFault({ effect: 'drop', count: 2 });

  await clock.resolvePromise(transport.request(CTL_SET));

  expect(transport.transmissionCount).toBe(3);
  expect(transport.sentMessages).toEqual([CTL_SET]);
});

test('a retransmission keeps its TID, so a delta applies once', async () => {
  const { clock, node, transport } = await createSite();
  transport.addFault({ effect: 'dropReply', count: 1 });

  const message = { dst: 1, opcode: 'LEVEL_DELTA_SET', params: { deltaLevel: 20 } };
  await clock.resolvePromise(transport.request(message));

  expect(node.getLight().level).toBe(20);
});

test('an unanswered request times out after 10 s', async () => {
  const { clock, node, transport } = await createSite();
  transport.addFault({ effect: 'drop', uuid: node.uuid, opcode: 'LIGHT_CTL_SET' });
  const startMs = clock.getTimeMs();

  const reply = clock.resolvePromise(transport.request(CTL_SET));

  await expect(reply).rejects.toMatchObject({ code: 'timeout' });
  expect(clock.getTimeMs() - startMs).toBe(10_000);
});

test('a refused configuration message resolves with an error status', async () => {
  const { clock, transport } = await createSite();
  transport.addFault({ effect: 'refuse' });

  const params = { elementAddress: 1, modelId: ModelId.ctlServer, address: 0xc001 };
  const request = transport.request({ dst: 1, opcode: 'CONFIG_SUBSCRIPTION_ADD', params });

  expect((await clock.resolvePromise(request)).params.status).toBe(ConfigStatus.storageFailure);
});

test('switching Bluetooth off rejects a pending request', async () => {
  const { transport } = await createSite();
  const request = transport.request(CTL_SET);

  transport.setBluetoothState('off');

  await expect(request).rejects.toMatchObject({ code: 'disconnected' });
});

test('the only proxy delivers Node Reset Status before the connection ends', async () => {
  const { clock, transport } = await createSite();

  const request = transport.request({ dst: 1, opcode: 'CONFIG_NODE_RESET', params: {} });

  expect((await clock.resolvePromise(request)).opcode).toBe('CONFIG_NODE_RESET_STATUS');
  await clock.advanceTime(1000);
  expect(transport.getConnectionState()).toBe('connecting');
});

test("a phone overhears another phone's command", async () => {
  const { bench, clock, transport } = await createSite();
  const messages = [];
  (await connectPhone(bench, 0x7f01)).onMessage((message) => messages.push(message));

  await transport.send(CTL_SET);
  await clock.advanceTime(1000);

  expect(messages).toMatchObject([{ ...CTL_SET, src: 0x7f00 }]);
});

test('a device stays unprovisioned when saveNode throws', async () => {
  const { bench, clock, transport } = await createSite();
  const node = bench.mesh.addNode('fixture');
  const saveNode = () => {
    throw new Error('Disk full');
  };

  const result = transport.provision(node.uuid, { allocateAddress: () => 4, saveNode });

  await expect(clock.resolvePromise(result)).rejects.toThrow('Disk full');
  expect(node.isProvisioned).toBe(false);
});
