import { Emitter } from '../../src/runtime/Emitter';
import { waitForResult } from '../../src/runtime/waitForResult';
import { VirtualClock } from '../fakes/VirtualClock';

const TIMEOUT_MS = 1000;

function startWait(controller = new AbortController()) {
  const clock = new VirtualClock();
  const events = new Emitter<string>();
  const unsubscribe = jest.fn();
  const options = { timeoutMs: TIMEOUT_MS, signal: controller.signal };
  const result = waitForResult<string>(clock, options, (resolve) => {
    events.subscribe(resolve);
    return unsubscribe;
  });
  return { clock, events, controller, unsubscribe, result };
}

test('resolves to a result that arrives before the timeout', async () => {
  const { clock, events, result } = startWait();
  await clock.advanceTime(TIMEOUT_MS - 1);
  events.emit('reply');
  expect(await result).toBe('reply');
});

test('resolves to null at the timeout', async () => {
  const { clock, result } = startWait();
  expect(await clock.resolvePromise(result, TIMEOUT_MS)).toBeNull();
});

test('resolves to null when the signal aborts', async () => {
  const { controller, result } = startWait();
  controller.abort();
  expect(await result).toBeNull();
});

test('resolves to null when the signal has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  expect(await startWait(controller).result).toBeNull();
});

test('unsubscribes after the timeout', async () => {
  const { clock, unsubscribe } = startWait();
  await clock.advanceTime(TIMEOUT_MS);
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('cancels its timer when subscribing throws', async () => {
  const clock = new VirtualClock();
  const cancelTimer = jest.fn();
  jest.spyOn(clock, 'startTimer').mockReturnValue(cancelTimer);
  const result = waitForResult(clock, { timeoutMs: TIMEOUT_MS }, () => {
    throw new Error('Scan refused');
  });
  await expect(result).rejects.toThrow('Scan refused');
  expect(cancelTimer).toHaveBeenCalledTimes(1);
});
