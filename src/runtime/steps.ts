import { type Clock, yieldToEventLoop } from './clock';

/** A long computation. It yields wherever it may pause, with its progress from 0 to 1 if known. */
export type Steps<Result> = Generator<number | void, Result, void>;

/** On a phone each pause waits for the next frame, so shorter tasks would mostly wait. */
const TASK_DURATION_MS = 8;

export function runStepsSync<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Pauses for rendering and input after each `TASK_DURATION_MS` of work. */
export async function runSteps<Result>(
  clock: Clock,
  steps: Steps<Result>,
  onProgress?: (progress: number) => void,
): Promise<Result> {
  for (let taskStartMs = clock.getProcessorTimeMs(); ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (clock.getProcessorTimeMs() - taskStartMs < TASK_DURATION_MS) continue;
    if (step.value !== undefined) onProgress?.(step.value);
    await yieldToEventLoop(clock);
    taskStartMs = clock.getProcessorTimeMs();
  }
}

/** Ends with `undefined` before the first step at which `canContinue` is false. */
export function* runWhile<Result>(
  steps: Steps<Result>,
  canContinue: () => boolean,
): Steps<Result | undefined> {
  while (canContinue()) {
    const step = steps.next();
    if (step.done) return step.value;
    yield step.value;
  }
  return undefined;
}

/** One step for each item. With `progressRange`, the progress moves evenly through that range. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  progressRange?: { from: number; to: number },
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    const share = results.length / items.length;
    yield progressRange && progressRange.from + share * (progressRange.to - progressRange.from);
  }
  return results;
}
