import { z } from 'zod';
import type { Context } from '../../context.ts';
import { DAY_MS } from '../../utils/dates.ts';
import type { GatewayPrincipal } from '../gateways/schemas.ts';
import { LOOKUP_FAILURE_REASONS } from './device-lookup.ts';
import type { ReceivedSample } from './device-update.ts';
import { buildMeasurement, mergeMeasurements } from './measurements.ts';
import { enqueueSamples } from './sample-queue.ts';
import { type IngestResult, type Sample, sampleSchema } from './schemas.ts';
import { telegrafSampleSchema } from './telegraf.ts';

const MAX_CLOCK_SKEW_MINUTES = 5;
const MAX_SAMPLE_AGE_DAYS = 35;

const compiledSampleSchema = z.compile(sampleSchema);
const compiledTelegrafSchema = z.compile(telegrafSampleSchema);

/** `index` is the sample's position in the request. */
type IndexedSample = ReceivedSample & { index: number };
type ValidatedBatch = Pick<IngestResult, 'rejectedSamples'> & { samples: IndexedSample[] };

function findTimeError({ config }: Context, ageMs: number): string | undefined {
  const maxAgeDays = Math.min(MAX_SAMPLE_AGE_DAYS, config.telemetryRetentionDays ?? Infinity);
  if (ageMs > maxAgeDays * DAY_MS) return `ts: Older than ${maxAgeDays} days`;
  if (ageMs < -MAX_CLOCK_SKEW_MINUTES * 60_000) {
    return `ts: More than ${MAX_CLOCK_SKEW_MINUTES} minutes ahead of the server's clock`;
  }
  return undefined;
}

function describeIssues({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'sample'}: ${message}`).join('; ');
}

function validateBatch(
  context: Context,
  gateway: GatewayPrincipal,
  inputs: unknown[],
  schema: z.ZodType<Sample>,
): ValidatedBatch {
  const arrivalTime = Date.now();
  const batch: ValidatedBatch = { samples: [], rejectedSamples: [] };

  for (const [index, input] of inputs.entries()) {
    const { data: sample, error } = schema.safeParse(input);
    if (error) {
      batch.rejectedSamples.push({ index, reason: describeIssues(error) });
      continue;
    }
    const measurement = buildMeasurement(sample);
    const reason = findTimeError(context, arrivalTime - measurement.time);
    if (reason) batch.rejectedSamples.push({ index, reason });
    else
      batch.samples.push({ index, gateway, serialNo: sample.serialNo, measurement, arrivalTime });
  }
  return batch;
}

async function storeBatch(context: Context, batch: ValidatedBatch): Promise<IngestResult> {
  const skippedSamples = await enqueueSamples(context, batch.samples);

  const rejectedSamples = [...batch.rejectedSamples];
  let acceptedCount = 0;
  let duplicateCount = 0;
  for (const sample of batch.samples) {
    const cause = skippedSamples.get(sample);
    if (cause === undefined) acceptedCount += 1;
    else if (cause === 'duplicate') duplicateCount += 1;
    else rejectedSamples.push({ index: sample.index, reason: LOOKUP_FAILURE_REASONS[cause] });
  }
  rejectedSamples.sort((a, b) => a.index - b.index);
  return { acceptedCount, duplicateCount, rejectedSamples };
}

/** Merges the samples that share a serial number and timestamp into the first of them. */
function mergeSimultaneousSamples(samples: IndexedSample[]): IndexedSample[] {
  const samplesByKey = new Map<string, IndexedSample>();
  for (const sample of samples) {
    const key = `${sample.measurement.time} ${sample.serialNo}`;
    const first = samplesByKey.get(key);
    if (first) first.measurement = mergeMeasurements(first.measurement, sample.measurement);
    else samplesByKey.set(key, { ...sample });
  }
  return [...samplesByKey.values()];
}

export function ingestSamples(
  context: Context,
  gateway: GatewayPrincipal,
  samples: unknown[],
): Promise<IngestResult> {
  return storeBatch(context, validateBatch(context, gateway, samples, compiledSampleSchema));
}

export function ingestTelegrafMetrics(
  context: Context,
  gateway: GatewayPrincipal,
  metrics: unknown[],
): Promise<IngestResult> {
  const batch = validateBatch(context, gateway, metrics, compiledTelegrafSchema);
  return storeBatch(context, { ...batch, samples: mergeSimultaneousSamples(batch.samples) });
}
