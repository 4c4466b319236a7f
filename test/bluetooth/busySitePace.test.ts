import { TransmitQueue } from '../../src/bluetooth/scheduling/TransmitQueue';
import { VirtualClock } from '../fakes/VirtualClock';

const DURATION_MS = 6000;

async function countTransmissions(busyDurationMs: number): Promise<number> {
  const clock = new VirtualClock();
  const queue = new TransmitQueue(clock);
  const transmit = jest.fn(() => 1);
  queue.recordBusySite(busyDurationMs);
  for (let count = 0; count < 200; count++) queue.add({ replyPduCount: 1, transmit }, 'normal');
  await clock.advanceTime(DURATION_MS);
  return transmit.mock.calls.length;
}

test('requests go at a third of their pace on a busy site', async () => {
  const ratio = (await countTransmissions(0)) / (await countTransmissions(DURATION_MS));

  expect(ratio).toBeCloseTo(3, 0);
});
