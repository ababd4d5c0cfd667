import { setImmediate, setTimeout } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Context } from '../context.ts';

const MAX_COLLECTION_MS = 10;

type BatchLimits = {
  maxConcurrency: number;
  /** Calls are combined up to this many items. A larger call is a batch of its own. */
  maxBatchSize: number;
};

type BatchOperation<Item, Result> = (context: Context, items: Item[]) => Promise<Result>;
type Batch<Item, Result> = { items: Item[]; result: Promise<Result> };

type Queue<Item, Result> = {
  limitConcurrency: LimitFunction;
  /** The newest batch, until it starts. */
  openBatch?: Batch<Item, Result>;
  newestResult?: Promise<Result>;
};

/**
 * Waits for one turn of the event loop and for the previous batch, but at most MAX_COLLECTION_MS.
 * Batches that start at once hold so few items that each statement's fixed cost dominates.
 */
async function waitForMoreCalls(previousResult: Promise<unknown> | undefined): Promise<void> {
  await Promise.race([
    Promise.allSettled([previousResult, setImmediate()]),
    setTimeout(MAX_COLLECTION_MS),
  ]);
}

/**
 * Wraps `operation` so that calls which arrive while it is busy share one execution, and all
 * receive its result. An execution always starts after the calls that it serves.
 */
export function createBatcher<Item, Result>(
  operation: BatchOperation<Item, Result>,
  { maxConcurrency, maxBatchSize }: BatchLimits,
): BatchOperation<Item, Result> {
  const queuesByContext = new WeakMap<Context, Queue<Item, Result>>();

  async function runBatch(
    context: Context,
    queue: Queue<Item, Result>,
    items: Item[],
  ): Promise<Result> {
    await waitForMoreCalls(queue.newestResult);
    return queue.limitConcurrency(() => {
      if (queue.openBatch?.items === items) queue.openBatch = undefined;
      return operation(context, items);
    });
  }

  return (context, items) => {
    const queue = queuesByContext.get(context) ?? { limitConcurrency: pLimit(maxConcurrency) };
    queuesByContext.set(context, queue);

    if (!queue.openBatch || queue.openBatch.items.length + items.length > maxBatchSize) {
      const batchItems: Item[] = [];
      queue.newestResult = runBatch(context, queue, batchItems);
      queue.openBatch = { items: batchItems, result: queue.newestResult };
    }
    queue.openBatch.items.push(...items);
    return queue.openBatch.result;
  };
}
