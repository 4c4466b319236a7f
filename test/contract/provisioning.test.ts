import { bytesToHex } from '@noble/hashes/utils.js';

import type { ScanResult } from '../../src/mesh/transport';
import { NET_KEY } from '../fakes/mesh/testBench';
import { TransportBench } from './TransportBench';

describe.each(['fake', 'ios', 'android'] as const)('MeshTransport (%s)', (kind) => {
  let bench: TransportBench;

  beforeEach(() => {
    bench = new TransportBench(kind);
  });

  const provision = (uuid: string) =>
    bench.clock.resolvePromise(bench.transport.provision(uuid, bench.network));

  async function scanFor(durationMs: number) {
    const results: ScanResult[] = [];
    const stopScan = bench.transport.startScan((result) => results.push(result));
    await bench.clock.advanceTime(durationMs);
    stopScan();
    return results;
  }

  describe('scanning', () => {
    it('reports an unprovisioned device with its UUID, name and signal strength', async () => {
      const { uuid } = bench.mesh.addNode('fixture', { name: 'Panel', rssi: -61 });

      expect(await scanFor(3000)).toContainEqual({
        kind: 'unprovisioned',
        uuid,
        name: 'Panel',
        rssi: -61,
      });
    });

    it('reports a node that advertises its identity with its address', async () => {
      await bench.addNode('fixture');
      const { address } = await provision(bench.mesh.addNode('fixture', { rssi: -70 }).uuid);

      expect(await scanFor(3000)).toContainEqual({ kind: 'provisioned', address, rssi: -70 });
    });

    it('does not report a node of another network', async () => {
      const credentials = {
        netKey: '11'.repeat(16),
        deviceKey: '22'.repeat(16),
        netKeyIndex: 0,
        ivIndex: 0,
        address: 1,
      };
      bench.mesh.addNode('fixture').provision(credentials);

      expect(await scanFor(3000)).toEqual([]);
    });

    it('reports nothing after the scan is stopped', async () => {
      const results = await scanFor(1000);
      bench.mesh.addNode('fixture');

      await bench.clock.advanceTime(3000);

      expect(results).toEqual([]);
    });
  });

  describe('identifyUnprovisioned', () => {
    it('makes the device blink and leaves it unprovisioned', async () => {
      const node = bench.mesh.addNode('fixture');

      const identifying = bench.transport.identifyUnprovisioned(node.uuid, 5);
      await bench.clock.waitUntil(() => node.isIdentifying, 10_000);
      await bench.clock.resolvePromise(identifying);

      expect(node.isProvisioned).toBe(false);
    });
  });

  describe('provision', () => {
    it('gives the device the network key, the allocated address and the returned device key', async () => {
      const node = bench.mesh.addNode('fixture');

      const { address, elementCount, deviceKey } = await provision(node.uuid);

      expect({ address, elementCount }).toEqual({ address: 1, elementCount: 3 });
      expect(node.credentials).toMatchObject({
        netKey: NET_KEY,
        address,
        deviceKey: bytesToHex(deviceKey),
      });
    });

    it('leaves the device unprovisioned when its key cannot be saved', async () => {
      const node = bench.mesh.addNode('fixture');
      bench.network.saveNode = () => {
        throw new Error('The disk is full');
      };

      await expect(provision(node.uuid)).rejects.toThrow();

      await bench.clock.advanceTime(1000);
      expect(node.isProvisioned).toBe(false);
    });

    it('rejects with deviceNotFound for a device without power', async () => {
      const node = bench.mesh.addNode('fixture');
      node.cutPower();

      await expect(provision(node.uuid)).rejects.toMatchObject({ code: 'deviceNotFound' });
    });

    it('rejects with bluetoothUnavailable while Bluetooth is off', async () => {
      const node = bench.mesh.addNode('fixture');
      bench.phone.setBluetoothState('off');

      await expect(provision(node.uuid)).rejects.toMatchObject({ code: 'bluetoothUnavailable' });
    });

    it('provisions a device again after its reset', async () => {
      const node = await bench.addNode('fixture');
      await bench.request({ dst: node.address, opcode: 'CONFIG_NODE_RESET', params: {} });

      await provision(node.uuid);

      expect(node.address).toBe(4);
    });
  });
});
