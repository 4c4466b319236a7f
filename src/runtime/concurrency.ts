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
