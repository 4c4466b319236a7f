import { BleMeshTransport } from '../../../src/bluetooth/BleMeshTransport';
import { MemoryMeshNetwork } from '../../contract/MemoryMeshNetwork';
import { FakeBleCentral } from '../../fakes/ble/FakeBleCentral';
import { BleBench, PHONE_ADDRESS, updateCounters } from '../BleBench';

describe('proxy choice', () => {
  test('connects to the proxy with the strongest signal', async () => {
    const bench = new BleBench();
    const nodes = [-90, -68, -80].map((rssi) => bench.addFixture({ rssi }));

    bench.transport.open(bench.network);
    await bench.waitForConnection();

    expect(bench.central.connectedNodes).toEqual([nodes[1]]);
  });

  test('keeps its proxy when it seeks a near one and finds only a weak one', async () => {
    const bench = new BleBench();
    const [current] = [-50, -80].map((rssi) => bench.addFixture({ rssi }));
    await bench.connect();

    bench.transport.seekNearProxy();
    await bench.clock.advanceTime(10_000);

    expect(bench.central.connectedNodes).toEqual([current]);
  });

  test('skips a proxy that refuses connections', async () => {
    const bench = new BleBench();
    const [strong, weak] = [-50, -75].map((rssi) => bench.addFixture({ rssi }));
    bench.radio.getNodeRadio(strong).failingConnectCount = Infinity;

    await bench.connect();

    expect(bench.central.connectedNodes).toEqual([weak]);
  });

  test('skips a proxy whose IV index is behind', async () => {
    const bench = new BleBench();
    const [, current] = [-50, -75].map((rssi) => bench.addFixture({ rssi }));
    current.setIvIndex(5);
    updateCounters(bench.network, { ivIndex: 5, ivChangedAt: bench.clock.getTimeMs() });

    await bench.connect();

    expect(bench.central.connectedNodes).toEqual([current]);
  });

  test('fails over when the proxy loses power', async () => {
    const bench = new BleBench();
    const nodes = [bench.addFixture(), bench.addFixture()];
    await bench.connect();

    bench.central.connectedNodes[0].cutPower();
    await bench.clock.advanceTime(5000);

    expect(bench.central.connectedNodes).toEqual(nodes.filter((node) => node.isPowered));
  });

  test('confirms the IV index by Filter Status when the beacon is missed', async () => {
    const bench = new BleBench();
    const node = bench.addFixture();
    const connect = bench.central.connect.bind(bench.central);
    bench.central.connect = (id, options) =>
      connect(id, {
        ...options,
        onNotification: (value) => value[0] === 1 || options.onNotification(value),
      });

    await bench.connect();

    expect((await bench.resolvePromise(bench.requestTtl(node))).src).toBe(node.address);
  });

  test('stops scanning once connected', async () => {
    const bench = new BleBench();
    bench.addFixture();
    await bench.connect();

    await bench.clock.advanceTime(15_000);

    expect(bench.central.isScanning).toBe(false);
  });
});

describe.each([
  ['the app is in the background', (bench, isOn) => bench.transport.setForeground(isOn)],
  ['Bluetooth is off', (bench, isOn) => bench.central.setState(isOn ? 'ready' : 'off')],
])('while %s', (_name, setAvailable) => {
  async function suspend() {
    const bench = new BleBench();
    const node = bench.addFixture();
    await bench.connect();
    setAvailable(bench, false);
    await bench.clock.advanceTime(1000);
    return { bench, node };
  }

  test('the radio is released', async () => {
    const { bench, node } = await suspend();

    expect([
      bench.transport.getConnectionState(),
      node.isConnected,
      bench.central.isScanning,
    ]).toEqual(['disconnected', false, false]);
  });

  test('the transport reconnects afterwards', async () => {
    const { bench, node } = await suspend();

    setAvailable(bench, true);
    await bench.waitForConnection();

    expect((await bench.resolvePromise(bench.requestTtl(node))).src).toBe(node.address);
  });
});

test('cancels a connection attempt when the app goes to the background', async () => {
  const bench = new BleBench();
  bench.addFixture();
  const connect = jest.spyOn(bench.central, 'connect');
  bench.transport.open(bench.network);
  await bench.clock.waitUntil(() => connect.mock.calls.length > 0);

  bench.transport.setForeground(false);

  expect(connect.mock.calls[0][1].signal.aborted).toBe(true);
});

describe('a new node without the Proxy feature', () => {
  async function connectToNonProxy() {
    const bench = new BleBench();
    const node = bench.addFixture();
    node.state.config.isProxyEnabled = false;
    bench.network.nonProxyAddresses.add(node.address);
    bench.transport.open(bench.network);
    const release = await bench.resolvePromise(bench.transport.connectToNode(node.address));
    return { bench, node, release };
  }

  test('can be configured while no proxy is in range', async () => {
    const { bench, node } = await connectToNonProxy();

    expect((await bench.resolvePromise(bench.requestTtl(node))).src).toBe(node.address);
  });

  test('is replaced by a proxy that comes into range', async () => {
    const { bench, release } = await connectToNonProxy();
    release();

    const proxy = bench.addFixture();
    await bench.clock.advanceTime(5000);

    expect(bench.central.connectedNodes).toEqual([proxy]);
  });

  test('carries no message for another node once a proxy is in range', async () => {
    const { bench } = await connectToNonProxy();

    const proxy = bench.addFixture();

    expect((await bench.resolvePromise(bench.requestTtl(proxy))).src).toBe(proxy.address);
  });
});

describe('direct links', () => {
  async function connectToNewNodes(count) {
    const bench = new BleBench();
    const proxy = bench.addFixture();
    await bench.connect();
    const nodes = Array.from({ length: count }, () => bench.addFixture({ hopCount: 3 }));
    const releases = await bench.resolvePromise(
      Promise.all(nodes.map((node) => bench.transport.connectToNode(node.address))),
    );
    await bench.clock.advanceTime(8000);
    return { bench, proxy, nodes, releases };
  }

  test('carry the messages to their node', async () => {
    const { bench, nodes } = await connectToNewNodes(1);
    bench.radio.lossRate = 1;

    expect((await bench.resolvePromise(bench.requestTtl(nodes[0]))).src).toBe(nodes[0].address);
  });

  test('close when released', async () => {
    const { bench, proxy, releases } = await connectToNewNodes(1);

    releases[0]();
    await bench.clock.advanceTime(1000);

    expect(bench.central.connectedNodes).toEqual([proxy]);
  });

  test('replace an idle proxy at the limit of three connections', async () => {
    const { bench, proxy } = await connectToNewNodes(5);

    expect(bench.central.connectedNodes).toHaveLength(3);
    expect(proxy.isConnected).toBe(false);
  });

  test('leave one proxy connected when all are released', async () => {
    const { bench, releases } = await connectToNewNodes(5);

    for (const release of releases) release();
    await bench.clock.advanceTime(3000);

    expect(bench.central.connectedNodes).toHaveLength(1);
  });
});

test('takes a new source address when another phone sends from the same one', async () => {
  const bench = new BleBench();
  const nodes = [bench.addFixture(), bench.addFixture(), bench.addFixture({ hopCount: 2 })];
  await bench.connect();
  const otherNetwork = new MemoryMeshNetwork(PHONE_ADDRESS);
  updateCounters(otherNetwork, { sequenceLimit: 5000 });
  const otherPhone = new BleMeshTransport({
    ...bench.services,
    central: new FakeBleCentral(bench.mesh),
  });
  otherPhone.open(otherNetwork);
  await bench.clock.waitUntil(() => otherPhone.getConnectionState() === 'connected');
  await otherPhone.send({
    dst: nodes[2].address,
    opcode: 'LIGHT_LIGHTNESS_SET',
    params: { level: 10 },
  });
  await bench.clock.advanceTime(1000);

  await bench.sendLevel(nodes[2], 80);
  await bench.clock.advanceTime(1000);

  expect(nodes[2].getLight().level).toBe(80);
});
