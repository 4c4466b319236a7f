import { CongestionGuard } from '../../../src/bluetooth/scheduling/CongestionGuard';
import { VirtualClock } from '../../fakes/VirtualClock';

async function recordReplies(replyTimesMs: number[]) {
  const clock = new VirtualClock();
  const guard = new CongestionGuard(clock);
  await clock.advanceTime(10_000);
  for (const timeMs of replyTimesMs) guard.recordReply(clock.getMonotonicTimeMs() - timeMs);
  return { clock, guard };
}

test('six slow replies among eight start a pause', async () => {
  const { guard } = await recordReplies([3000, 200, 3000, 3000, 200, 3000, 3000, 3000]);

  expect(guard.getRemainingPauseMs()).toBe(10_000);
});

test('slow replies between fast ones start no pause', async () => {
  const { guard } = await recordReplies(Array(10).fill([3000, 200]).flat());

  expect(guard.totalPauseMs).toBe(0);
});

test('the replies that a pause has delayed start no further pause', async () => {
  const { clock, guard } = await recordReplies(Array(6).fill(3000));
  const pauseStartMs = clock.getMonotonicTimeMs();
  await clock.advanceTime(11_000);

  for (let count = 0; count < 8; count++) guard.recordReply(pauseStartMs - 100);

  expect(guard.totalPauseMs).toBe(10_000);
});
