import { SimulatorClock } from '../../dev/SimulatorClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('advancing fires the timers on the way, each at its own time', async () => {
  const clock = new SimulatorClock(0);
  const startMs = clock.getTimeMs();
  const elapsedMs = [];
  for (const delayMs of [3000, 1000, 9000]) {
    clock.startTimer(delayMs, () => elapsedMs.push(clock.getTimeMs() - startMs));
  }

  await clock.advanceTime(5000);

  expect(elapsedMs).toEqual([1000, 3000]);
});

test('a later timer fires once, after the rest of its delay in real time', async () => {
  const clock = new SimulatorClock(0);
  const callback = jest.fn();
  clock.startTimer(9000, callback);
  await clock.advanceTime(5000);

  jest.advanceTimersByTime(4000);

  expect(callback).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
