import { mapInSteps, runSteps } from '../../src/runtime/steps';
import { VirtualClock } from '../fakes/VirtualClock';

/** Runs `stepCount` steps of 1 ms each, and returns the progress at each pause. */
async function listPauses(stepCount) {
  const clock = new VirtualClock();
  let processorTimeMs = 0;
  clock.getProcessorTimeMs = () => processorTimeMs;
  const steps = mapInSteps(
    Array(stepCount).fill(1),
    (durationMs) => (processorTimeMs += durationMs),
    { from: 0, to: 1 },
  );
  const pauses = [];
  await clock.resolvePromise(runSteps(clock, steps, (progress) => pauses.push(progress)));
  return pauses;
}

test('pauses after each 8 ms of work, with the progress so far', async () => {
  expect(await listPauses(32)).toEqual([0.25, 0.5, 0.75, 1]);
});

test('does not pause a shorter job', async () => {
  expect(await listPauses(7)).toEqual([]);
});
