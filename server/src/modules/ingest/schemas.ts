import { z } from 'zod';
import { buildTextSchema, timestampSchema } from '../../http/schemas.ts';
import { serialNoSchema } from '../devices/schemas.ts';

export const MAX_BATCH_SAMPLE_COUNT = 5000;
export const MAX_BATCH_BYTES = 4 * 1024 * 1024;

// PostgreSQL refuses a value that underflows the real type, which would fail the whole batch.
const MIN_MAGNITUDE = 1e-9;

function buildMetricSchema(min: number, max: number): z.ZodOptional<z.ZodNullable<z.ZodNumber>> {
  return z
    .number()
    .min(min)
    .max(max)
    .overwrite((value) => (Math.abs(value) < MIN_MAGNITUDE ? 0 : value))
    .nullish();
}

export const sampleSchema = z
  .object({
    serialNo: serialNoSchema,
    ts: timestampSchema,
    pressureBar: buildMetricSchema(-2, 1000),
    tempC: buildMetricSchema(-100, 1000),
    currentA: buildMetricSchema(-100, 10_000),
    freqHz: buildMetricSchema(-1000, 1000),
    runHours: buildMetricSchema(0, 1_000_000),
    inverterTempC: buildMetricSchema(-100, 1000),
    isAirFilterBlocked: z.union([z.boolean(), z.literal(0), z.literal(1)]).nullish(),
    faultCode: z
      .union([buildTextSchema(0, 40), z.int()])
      .nullish()
      .describe('null, 0, "0" and "" mean no fault. An absent faultCode is unknown'),
  })
  .meta({ id: 'Sample' });
export type Sample = z.infer<typeof sampleSchema>;

export const sampleBatchSchema = z
  .object({ samples: z.array(sampleSchema).max(MAX_BATCH_SAMPLE_COUNT) })
  .meta({ id: 'SampleBatch' });

/** Leaves the samples unvalidated, so that each can be rejected on its own. */
export const sampleEnvelopeSchema = z.object({
  samples: z.array(z.unknown()).max(MAX_BATCH_SAMPLE_COUNT),
});

export const ingestResultSchema = z
  .object({
    acceptedCount: z.int(),
    duplicateCount: z.int(),
    rejectedSamples: z.array(z.object({ index: z.int(), reason: z.string() })),
  })
  .meta({ id: 'IngestResult' });
export type IngestResult = z.infer<typeof ingestResultSchema>;
