const PARALLEL_TRANSFER_COUNT = 4;

/**
 * Calls `transferItem` for each of `items`, several at a time. After a failure it starts no more,
 * and rejects only when the running ones have settled, so none outlives its caller.
 */
export async function transferInParallel(items, transferItem) {
  const queuedItems = [...items];
  const errors = [];
  async function runWorker() {
    while (queuedItems.length > 0 && errors.length === 0) {
      await transferItem(queuedItems.shift()).catch((error) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_TRANSFER_COUNT }, runWorker));
  if (errors.length > 0) throw errors[0];
}
