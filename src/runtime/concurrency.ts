/** Runs `processItem` on the items in order, at most `limit` at a time. */
export async function forEachConcurrently<Item>(
  items: Iterable<Item>,
  limit: number,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  // The workers share one iterator, so each item goes to exactly one of them.
  const remainingItems = [...items].values();
  const runWorker = async (): Promise<void> => {
    for (const item of remainingItems) await processItem(item);
  };
  await Promise.all(Array.from({ length: limit }, runWorker));
}
