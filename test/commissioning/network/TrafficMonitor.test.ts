import { TrafficMonitor } from '../../../src/commissioning/network/TrafficMonitor';
import type { IncomingMessage } from '../../../src/mesh/messages';
import { Emitter } from '../../../src/runtime/Emitter';
import { VirtualClock } from '../../fakes/VirtualClock';

const MOTION_REPORT = { opcode: 'SENSOR_STATUS', dst: 0xc002 } as const;
const PHONE_ADDRESS = 0x7f00;

/** An untuned zone of `nodeCount` relays, in which `message` arrives 12 times a second for 2 s. */
async function receiveMessages(nodeCount: number, message: Partial<IncomingMessage>) {
  const clock = new VirtualClock();
  const messages = new Emitter<Partial<IncomingMessage>>();
  const monitor = new TrafficMonitor({
    clock,
    transport: { onMessage: (listener) => messages.subscribe(listener) },
    document: { data: { nodes: { size: nodeCount }, tunings: new Map() } },
  } as never);
  const startMs = clock.getMonotonicTimeMs();
  for (let count = 0; count < 24; count++) {
    messages.emit(message);
    await clock.advanceTime(80);
  }
  return { clock, monitor, startMs };
}

test.each([
  { nodeCount: 100, isCrowded: false },
  { nodeCount: 500, isCrowded: true },
])(
  'reports that $nodeCount relays repeat crowd the air: $isCrowded',
  async ({ nodeCount, isCrowded }) => {
    const { clock, monitor } = await receiveMessages(nodeCount, MOTION_REPORT);

    expect(monitor.wasCrowdedSince(clock.getMonotonicTimeMs())).toBe(isCrowded);
  },
);

test('the air is no longer crowded 30 s after the last report', async () => {
  const { clock, monitor } = await receiveMessages(500, MOTION_REPORT);

  await clock.advanceTime(30_000);

  expect(monitor.wasCrowdedSince(clock.getMonotonicTimeMs())).toBe(false);
});

test.each([
  { opcode: 'CONFIG_MODEL_APP_STATUS', isCrowded: true },
  { opcode: 'CONFIG_HEARTBEAT_PUBLICATION_STATUS', isCrowded: false },
] as const)('replies with $opcode crowd the air: $isCrowded', async ({ opcode, isCrowded }) => {
  const { monitor, startMs } = await receiveMessages(500, { opcode, dst: PHONE_ADDRESS });

  expect(monitor.wasCrowdedSince(startMs)).toBe(isCrowded);
});
