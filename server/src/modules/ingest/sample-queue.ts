import type { Context } from '../../context.ts';
import { createBatcher } from '../../database/batcher.ts';
import { RetryLaterError } from '../../http/problems.ts';
import type { ReceivedSample } from './device-update.ts';
import { type SkippedSamples, storeSamples } from './sample-store.ts';

const MAX_QUEUED_SAMPLE_COUNT = 50_000;
const RETRY_AFTER_SECONDS = 2;

// Small requests share one commit, and most of the connection pool stays free for the app.
const storeSamplesBatched = createBatcher(storeSamples, { maxConcurrency: 3, maxBatchSize: 1000 });

let queuedSampleCount = 0;

/**
 * Stores `samples` together with those of concurrent requests, and resolves after the commit.
 *
 * @throws RetryLaterError if the process would hold more than MAX_QUEUED_SAMPLE_COUNT samples.
 */
export async function enqueueSamples(
  context: Context,
  samples: ReceivedSample[],
): Promise<SkippedSamples> {
  if (queuedSampleCount + samples.length > MAX_QUEUED_SAMPLE_COUNT) {
    const detail = `The ingest queue is at its limit of ${MAX_QUEUED_SAMPLE_COUNT} samples`;
    throw new RetryLaterError(503, 'ingest_overloaded', detail, RETRY_AFTER_SECONDS);
  }

  queuedSampleCount += samples.length;
  try {
    return await storeSamplesBatched(context, samples);
  } finally {
    queuedSampleCount -= samples.length;
  }
}
