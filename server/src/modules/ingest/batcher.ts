import pLimit, { type LimitFunction } from 'p-limit';
import type { Context } from '../../context.ts';
import { RetryLaterError } from '../../http/problems.ts';

const RETRY_AFTER_SECONDS = 2;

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
};

/**
 * Wraps `operation` so that calls which arrive while it is busy share one execution, and all
 * receive its result. An execution always starts after the calls that it serves.
 */
export function createBatcher<Item, Result>(
  operation: BatchOperation<Item, Result>,
  { maxConcurrency, maxBatchSize, maxQueueSize }: BatchLimits,
): BatchOperation<Item, Result> {
  const queuesByContext = new WeakMap<Context, Queue<Item, Result>>();

  function scheduleBatch(context: Context, queue: Queue<Item, Result>): Batch<Item, Result> {
    const items: Item[] = [];
    // p-limit never starts a task synchronously, so the caller adds its items first.
    const result = queue.limitConcurrency(() => {
      if (queue.openBatch?.items === items) queue.openBatch = undefined;
      return operation(context, items);
    });
    return { items, result };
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
      queue.openBatch = scheduleBatch(context, queue);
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
