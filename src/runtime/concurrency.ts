import { Semaphore } from 'async-mutex';

/** Runs `processItem` on the items in order, at most `limit` at a time. */
export async function forEachConcurrently<Item>(
  items: Iterable<Item>,
  limit: number,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const semaphore = new Semaphore(limit);
  await Promise.all([...items].map((item) => semaphore.runExclusive(() => processItem(item))));
}

/** Aborts with the first of `signals`. React Native lacks `AbortSignal.any`. */
export function combineSignals(signals: AbortSignal[]): AbortSignal {
  const controller = new AbortController();
  for (const signal of signals) {
    if (signal.aborted) controller.abort();
    signal.addEventListener('abort', () => controller.abort());
  }
  return controller.signal;
}
