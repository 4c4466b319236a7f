import { bytesToHex } from '@noble/hashes/utils.js';

import { STATIC_OOB } from '../../support/oobDevices';
import { BleBench } from '../BleBench';

function createBench({ platform, ...nodeOptions } = {}) {
  const bench = new BleBench({ platform });
  const node = bench.mesh.addNode('fixture', nodeOptions);
  bench.transport.open(bench.network);
  return { bench, node, nodeRadio: bench.radio.getNodeRadio(node) };
}

describe('provision', () => {
  test.each(['cmac', 'hmac'])(
    'agrees on the device key with a device that offers only %s',
    async (algorithm) => {
      const { bench, node, nodeRadio } = createBench();
      nodeRadio.algorithms = [algorithm];

      const { deviceKey } = await bench.resolvePromise(bench.provision(node));

      expect(node.credentials.deviceKey).toBe(bytesToHex(deviceKey));
    },
  );

  test('works at the smallest MTU', async () => {
    const { bench, node, nodeRadio } = createBench();
    nodeRadio.attMtu = 23;

    const { address } = await bench.resolvePromise(bench.provision(node));

    expect(node.address).toBe(address);
  });

  test.each([
    ['invalidPublicKey', 'authenticationFailed'],
    ['reflectedPublicKey', 'authenticationFailed'],
    ['wrongConfirmation', 'authenticationFailed'],
    ['failure', 'provisioningFailed'],
  ])('gives no key to a device with the fault %s', async (fault, code) => {
    const { bench, node, nodeRadio } = createBench();
    nodeRadio.provisioningFaults.push(fault);

    await expect(bench.resolvePromise(bench.provision(node))).rejects.toMatchObject({ code });
    expect(node.isProvisioned).toBe(false);
  });

  test('does not report oobRequired for an unrelated failure of a device that offers OOB', async () => {
    const { bench, node, nodeRadio } = createBench({ oob: { ...STATIC_OOB, policy: 'offered' } });
    nodeRadio.provisioningFaults.push('failure');

    await expect(bench.resolvePromise(bench.provision(node))).rejects.toMatchObject({
      code: 'provisioningFailed',
    });
  });

  test('leaves the device unprovisioned when its key cannot be stored', async () => {
    const { bench, node } = createBench();
    const saveNode = () => {
      throw new Error('Disk full');
    };

    await expect(bench.resolvePromise(bench.provision(node, { saveNode }))).rejects.toThrow(
      'Disk full',
    );
    expect(node.isProvisioned).toBe(false);
  });

  test('rejects a device that does not advertise', async () => {
    const { bench, node } = createBench();
    node.cutPower();

    await expect(bench.resolvePromise(bench.provision(node))).rejects.toMatchObject({
      code: 'deviceNotFound',
    });
  });

  test('succeeds after two failed connection attempts', async () => {
    const { bench, node, nodeRadio } = createBench();
    nodeRadio.failingConnectCount = 2;

    await bench.resolvePromise(bench.provision(node));

    expect(node.isProvisioned).toBe(true);
  });

  test('rejects after three failed connection attempts', async () => {
    const { bench, node, nodeRadio } = createBench();
    nodeRadio.failingConnectCount = 3;

    await expect(bench.resolvePromise(bench.provision(node))).rejects.toMatchObject({
      code: 'connectionFailed',
    });
  });

  test.each([50, 500, 1500])(
    'rejects and disconnects when Bluetooth goes off after %i ms',
    async (delayMs) => {
      const { bench, node } = createBench();
      bench.clock.startTimer(delayMs, () => bench.central.setState('off'));

      await expect(bench.resolvePromise(bench.provision(node))).rejects.toMatchObject({
        code: 'bluetoothUnavailable',
      });
      expect(bench.central.connectedNodes).toEqual([]);
    },
  );

  test.each([50, 500, 1500])(
    'releases the device when the network is closed after %i ms',
    async (delayMs) => {
      const { bench, node } = createBench();
      bench.clock.startTimer(delayMs, () => bench.transport.close());

      await expect(bench.resolvePromise(bench.provision(node))).rejects.toMatchObject({
        code: 'disconnected',
      });
      await bench.clock.advanceTime(2000);
      expect(node.isConnected).toBe(false);
    },
  );
});

describe('prepareProvisioning', () => {
  test('opens the connection that provision then uses', async () => {
    const { bench, node } = createBench();
    bench.transport.prepareProvisioning(node.uuid);
    await bench.clock.advanceTime(2000);
    expect(node.isConnected).toBe(true);

    await bench.resolvePromise(bench.provision(node));

    expect(bench.central.connectAttemptCount).toBe(1);
  });

  test('releases the device when the hint is withdrawn', async () => {
    const { bench, node } = createBench();
    bench.transport.prepareProvisioning(node.uuid);
    await bench.clock.advanceTime(2000);

    bench.transport.prepareProvisioning(null);
    await bench.clock.advanceTime(1000);

    expect(node.isConnected).toBe(false);
  });

  test('connects again when the early connection has dropped', async () => {
    const { bench, node } = createBench();
    bench.transport.prepareProvisioning(node.uuid);
    await bench.clock.advanceTime(2000);
    bench.central.dropConnections();
    await bench.clock.advanceTime(100);

    await bench.resolvePromise(bench.provision(node));

    expect(node.isProvisioned).toBe(true);
  });
});

describe('identifyUnprovisioned', () => {
  test('releases the device after it has blinked', async () => {
    const { bench, node } = createBench();

    await bench.resolvePromise(bench.transport.identifyUnprovisioned(node.uuid, 5));
    await bench.clock.advanceTime(4000);
    expect(node.isIdentifying).toBe(true);

    await bench.clock.advanceTime(2000);
    expect(node.isConnected).toBe(false);
  });

  test('lets a blinking device be provisioned', async () => {
    const { bench, node } = createBench();
    await bench.resolvePromise(bench.transport.identifyUnprovisioned(node.uuid, 30));

    await bench.clock.resolvePromise(bench.provision(node), 5000);

    expect(node.isProvisioned).toBe(true);
  });
});

describe('a cached GATT table', () => {
  test('is refreshed on Android', async () => {
    const { bench, node } = createBench({ platform: 'android' });
    await bench.resolvePromise(bench.provision(node));

    await bench.resolvePromise(bench.transport.connectToNode(node.address));

    expect(bench.central.connectedNodes).toEqual([node]);
  });

  test('is reported when iOS keeps it', async () => {
    const { bench, node } = createBench();
    bench.central.isServiceChangeIndicated = false;
    await bench.resolvePromise(bench.provision(node));

    const connection = bench.transport.connectToNode(node.address);

    await expect(bench.resolvePromise(connection)).rejects.toMatchObject({
      code: 'staleGattCache',
    });
  });
});
