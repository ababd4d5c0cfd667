import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import { RetryLaterError } from '../../http/problems.ts';
import type { ReceivedSample } from './device-update.ts';
import { type SkippedSamples, storeSamples } from './sample-store.ts';

// Leaves most of the connection pool to the app's requests.
const MAX_CONCURRENT_WRITE_COUNT = 3;
const MAX_COALESCED_SAMPLE_COUNT = 1000;
const MAX_QUEUED_SAMPLE_COUNT = 50_000;
const RETRY_AFTER_SECONDS = 2;

type Batch = { samples: ReceivedSample[]; result: Promise<SkippedSamples> };

/** Requests that arrive while all writers are busy share one write and one commit. */
class WriteQueue {
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_WRITE_COUNT);
  private queuedSampleCount = 0;
  /** The newest batch, until its write starts. */
  private openBatch: Batch | undefined;

  constructor(private readonly context: Context) {}

  async enqueue(samples: ReceivedSample[]): Promise<SkippedSamples> {
    if (this.queuedSampleCount + samples.length > MAX_QUEUED_SAMPLE_COUNT) {
      const detail = `The ingest queue is at its limit of ${MAX_QUEUED_SAMPLE_COUNT} samples`;
      throw new RetryLaterError(503, 'ingest_overloaded', detail, RETRY_AFTER_SECONDS);
    }

    const batch = this.getBatchWithCapacity(samples.length);
    batch.samples.push(...samples);
    this.queuedSampleCount += samples.length;
    try {
      return await batch.result;
    } finally {
      this.queuedSampleCount -= samples.length;
    }
  }

  private getBatchWithCapacity(sampleCount: number): Batch {
    const { openBatch } = this;
    if (openBatch && openBatch.samples.length + sampleCount <= MAX_COALESCED_SAMPLE_COUNT) {
      return openBatch;
    }

    const samples: ReceivedSample[] = [];
    // p-limit never starts a task synchronously, so the caller fills the batch first.
    const result = this.limitConcurrency(() => {
      if (this.openBatch?.samples === samples) this.openBatch = undefined;
      return storeSamples(this.context, samples);
    });
    this.openBatch = { samples, result };
    return this.openBatch;
  }
}

const queuesByContext = new WeakMap<Context, WriteQueue>();

/**
 * Resolves after `samples` are committed. The result may also hold samples of other requests.
 *
 * @throws RetryLaterError if the queue is full.
 */
export function enqueueSamples(
  context: Context,
  samples: ReceivedSample[],
): Promise<SkippedSamples> {
  const queue = queuesByContext.get(context) ?? new WriteQueue(context);
  queuesByContext.set(context, queue);
  return queue.enqueue(samples);
}
