import type { BluetoothState } from '../../src/mesh/transport';
import { TransportBench } from './TransportBench';

describe.each(['fake', 'ios', 'android'] as const)('MeshTransport connection (%s)', (kind) => {
  let bench: TransportBench;

  beforeEach(() => {
    bench = new TransportBench(kind);
  });

  const readDefaultTtl = (dst: number) =>
    bench.request({ dst, opcode: 'CONFIG_DEFAULT_TTL_GET', params: {} });

  it('stays connecting while the network has no proxy', async () => {
    await bench.clock.advanceTime(20_000);

    expect(bench.transport.getConnectionState()).toBe('connecting');
  });

  it('rejects a request with disconnected once closed', async () => {
    const node = await bench.addNode('fixture');

    bench.transport.close();

    await expect(readDefaultTtl(node.address)).rejects.toMatchObject({ code: 'disconnected' });
  });

  it('rejects a pending request with disconnected when closed', async () => {
    const node = await bench.addNode('fixture');
    node.addFault({ effect: 'ignore' });
    bench.clock.startTimer(500, () => bench.transport.close());

    await expect(readDefaultTtl(node.address)).rejects.toMatchObject({ code: 'disconnected' });
  });

  it('reconnects after the connection drops', async () => {
    const node = await bench.addNode('fixture');

    bench.phone.dropConnection();
    await bench.waitUntilConnected();

    await expect(readDefaultTtl(node.address)).resolves.toMatchObject({ src: node.address });
  });

  it('reaches the other node after either node loses power', async () => {
    const first = await bench.addNode('fixture');
    const second = await bench.addNode('fixture');

    for (const [unpowered, powered] of [
      [first, second],
      [second, first],
    ]) {
      powered.restorePower();
      unpowered.cutPower();
      await bench.clock.advanceTime(15_000);

      await expect(readDefaultTtl(powered.address)).resolves.toMatchObject({
        src: powered.address,
      });
    }
  });

  it('frees the proxy in the background', async () => {
    const node = await bench.addNode('fixture');

    bench.transport.setForeground(false);
    await bench.clock.advanceTime(1000);

    expect([bench.transport.getConnectionState(), node.isConnected]).toEqual([
      'disconnected',
      false,
    ]);
  });

  it('reconnects on returning to the foreground', async () => {
    await bench.addNode('fixture');
    bench.transport.setForeground(false);
    await bench.clock.advanceTime(120_000);

    bench.transport.setForeground(true);
    await bench.clock.advanceTime(5000);

    expect(bench.transport.getConnectionState()).toBe('connected');
  });

  it('reports Bluetooth going off, and disconnects', async () => {
    await bench.addNode('fixture');
    const states: BluetoothState[] = [];
    bench.transport.onBluetoothState((state) => states.push(state));

    bench.phone.setBluetoothState('off');
    await bench.clock.advanceTime(1000);

    expect(states).toEqual(['off']);
    expect(bench.transport.getConnectionState()).toBe('disconnected');
  });

  it('reconnects when Bluetooth comes back on', async () => {
    await bench.addNode('fixture');
    bench.phone.setBluetoothState('off');
    await bench.clock.advanceTime(1000);

    bench.phone.setBluetoothState('ready');
    await bench.clock.advanceTime(5000);

    expect(bench.transport.getConnectionState()).toBe('connected');
  });
});
