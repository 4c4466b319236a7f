import { TrafficMonitor } from '../../../src/commissioning/network/TrafficMonitor';
import type { IncomingMessage } from '../../../src/mesh/messages';
import { Emitter } from '../../../src/runtime/Emitter';
import { VirtualClock } from '../../fakes/VirtualClock';

/** An untuned zone of `nodeCount` relays, in which 12 motion reports a second arrive for 2 s. */
async function receiveReports(nodeCount: number) {
  const clock = new VirtualClock();
  const messages = new Emitter<Partial<IncomingMessage>>();
  const monitor = new TrafficMonitor({
    clock,
    transport: { onMessage: (listener) => messages.subscribe(listener) },
    document: { data: { nodes: { size: nodeCount }, tunings: new Map() } },
  } as never);
  for (let count = 0; count < 24; count++) {
    messages.emit({ opcode: 'SENSOR_STATUS', dst: 0xc002 });
    await clock.advanceTime(80);
  }
  return { clock, monitor };
}

test.each([
  { nodeCount: 100, isCrowded: false },
  { nodeCount: 500, isCrowded: true },
])(
  'reports that $nodeCount relays repeat crowd the air: $isCrowded',
  async ({ nodeCount, isCrowded }) => {
    const { monitor } = await receiveReports(nodeCount);

    expect(monitor.isCrowded).toBe(isCrowded);
  },
);

test('the air is no longer crowded 30 s after the last report', async () => {
  const { clock, monitor } = await receiveReports(500);

  await clock.advanceTime(30_000);

  expect(monitor.isCrowded).toBe(false);
});
