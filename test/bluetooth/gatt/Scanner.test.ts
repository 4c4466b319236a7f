import { BleBench } from '../BleBench';

function startScan(options) {
  const bench = new BleBench(options);
  const node = bench.mesh.addNode('fixture');
  const results = [];
  const stop = bench.transport.startScan((result) => results.push(result));
  return { bench, node, results, stop };
}

test('shares one radio scan among consecutive listeners', async () => {
  const { bench, stop } = startScan();
  const startRadioScan = jest.spyOn(bench.central, 'startScan');
  stop();

  for (let count = 0; count < 10; count++) {
    await bench.clock.advanceTime(1000);
    bench.transport.startScan(() => undefined)();
  }

  expect(startRadioScan).not.toHaveBeenCalled();
});

test('starts again after the system has ended the scan', async () => {
  const { bench, node, results } = startScan();

  bench.central.failScan();
  await bench.clock.advanceTime(5000);

  expect(results.at(-1)).toMatchObject({ kind: 'unprovisioned', uuid: node.uuid });
});

test('delays a sixth start until Android allows it', async () => {
  const { bench } = startScan({ platform: 'android' });

  for (let count = 0; count < 5; count++) {
    bench.transport.setForeground(false);
    bench.transport.setForeground(true);
  }
  expect(bench.transport.isScanRunning()).toBe(false);

  await bench.clock.advanceTime(31_000);
  expect(bench.transport.isScanRunning()).toBe(true);
  expect(bench.central.refusedScanCount).toBe(0);
});
