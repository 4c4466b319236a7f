import { type Clock, yieldToEventLoop } from './clock';

/** A long computation that yields after each few milliseconds of work. */
export type Steps<Result> = Generator<void, Result, void>;

const DEFAULT_BATCH_SIZE = 50;

export function runStepsSync<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Lets rendering and input run between the steps. */
export async function runSteps<Result>(clock: Clock, steps: Steps<Result>): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await yieldToEventLoop(clock);
  }
}

export function* mapInSteps<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item, index: number) => Result,
  batchSize: number = DEFAULT_BATCH_SIZE,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (results.length % batchSize === 0) yield;
  }
  return results;
}
