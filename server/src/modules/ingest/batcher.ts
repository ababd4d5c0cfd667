import { setImmediate, setTimeout } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Context } from '../../context.ts';
import { RetryLaterError } from '../../http/problems.ts';

const RETRY_AFTER_SECONDS = 2;
const MAX_COLLECTION_MS = 10;

type BatchLimits = {
  maxConcurrency: number;
  /** Calls are combined up to this many items. A larger call is a batch of its own. */
  maxBatchSize: number;
  /** The number of waiting and running items beyond which a call throws RetryLaterError. */
  maxQueueSize: number;
};

type BatchOperation<Item, Result> = (context: Context, items: Item[]) => Promise<Result>;
type Batch<Item, Result> = { items: Item[]; result: Promise<Result> };

type Queue<Item, Result> = {
  limitConcurrency: LimitFunction;
  size: number;
  /** The newest batch, until it starts. */
  openBatch?: Batch<Item, Result>;
  newestResult?: Promise<Result>;
};

/**
 * A batch collects calls for at least one turn of the event loop and until the previous batch ends,
 * because a statement's fixed cost exceeds that of its first 20 items.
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
  { maxConcurrency, maxBatchSize, maxQueueSize }: BatchLimits,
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

  return async (context, items) => {
    const queue = queuesByContext.get(context) ?? {
      limitConcurrency: pLimit(maxConcurrency),
      size: 0,
    };
    queuesByContext.set(context, queue);
    if (queue.size + items.length > maxQueueSize) {
      const detail = `The ingest queue is at its limit of ${maxQueueSize} items`;
      throw new RetryLaterError(503, 'ingest_overloaded', detail, RETRY_AFTER_SECONDS);
    }

    if (!queue.openBatch || queue.openBatch.items.length + items.length > maxBatchSize) {
      const batchItems: Item[] = [];
      queue.newestResult = runBatch(context, queue, batchItems);
      queue.openBatch = { items: batchItems, result: queue.newestResult };
    }
    queue.openBatch.items.push(...items);
    queue.size += items.length;
    try {
      return await queue.openBatch.result;
    } finally {
      queue.size -= items.length;
    }
  };
}
