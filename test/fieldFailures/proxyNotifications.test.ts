import { BleBench } from '../bluetooth/BleBench';

test('handles the beacon that a proxy sends during subscription', async () => {
  const bench = new BleBench();
  bench.addFixture();
  bench.radio.setIvIndex(3);

  await bench.connect();

  expect(bench.network.getCounters().ivIndex).toBe(3);
});

test('reports each status once after five reconnections', async () => {
  const bench = new BleBench();
  const node = bench.addFixture();
  await bench.connect();
  for (let count = 0; count < 5; count++) {
    bench.central.dropConnections();
    await bench.waitForConnection();
  }

  await bench.resolvePromise(bench.requestTtl(node));
  await bench.clock.advanceTime(2000);

  expect(bench.central.connectAttemptCount).toBe(6);
  expect(bench.messages.map(({ opcode }) => opcode)).toEqual(['CONFIG_DEFAULT_TTL_STATUS']);
});
