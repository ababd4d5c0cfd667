import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.ts';
import { readingsSchema } from '../devices/schemas.ts';

export const MAX_RETURNED_SAMPLE_COUNT = 5000;

const telemetryRangeSchema = z.enum(['24h', '7d', '30d']).meta({ id: 'TelemetryRange' });
export type TelemetryRange = z.infer<typeof telemetryRangeSchema>;

export const telemetryQuerySchema = z
  .object({
    since: timestampSchema
      .optional()
      .describe('Exclusive. Defaults to 10 minutes before lastSeenAt'),
    until: timestampSchema.optional().describe('Inclusive. Requires since'),
    range: telemetryRangeSchema.optional(),
  })
  .refine(({ range, since }) => range === undefined || since === undefined, {
    path: ['range'],
    message: 'Expected either range or since',
  })
  .refine(({ since, until }) => until === undefined || since !== undefined, {
    path: ['until'],
    message: 'until requires since',
  });
export type TelemetryQuery = z.infer<typeof telemetryQuerySchema>;

const telemetrySampleSchema = z
  .object({ ts: timestampSchema, ...readingsSchema.shape, inverterTempC: z.number().nullable() })
  .meta({ id: 'TelemetrySample' });
export type TelemetrySample = z.infer<typeof telemetrySampleSchema>;

export const telemetrySamplesSchema = z
  .object({
    samples: z
      .array(telemetrySampleSchema)
      .describe(
        `Oldest first. A window with more than ${MAX_RETURNED_SAMPLE_COUNT} samples returns the ` +
          `newest ${MAX_RETURNED_SAMPLE_COUNT}; an earlier until returns the preceding ones.`,
      ),
    lastSeenAt: timestampSchema.nullable(),
    online: z.boolean(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'TelemetrySamples' });
export type TelemetrySamples = z.infer<typeof telemetrySamplesSchema>;

const metricSummarySchema = z
  .object({ min: z.number(), avg: z.number(), max: z.number() })
  .meta({ id: 'MetricSummary' });
const optionalSummarySchema = z.union([metricSummarySchema, z.null()]);

const telemetryBucketSchema = z
  .object({
    ts: timestampSchema.describe('The start of the bucket'),
    sampleCount: z.int(),
    pressureBar: optionalSummarySchema,
    tempC: optionalSummarySchema,
    currentA: optionalSummarySchema,
    freqHz: optionalSummarySchema,
    runHours: optionalSummarySchema,
    inverterTempC: optionalSummarySchema,
  })
  .meta({ id: 'TelemetryBucket' });

export const telemetryHistorySchema = z
  .object({
    from: timestampSchema.describe('The start of the range, rounded down to a bucket boundary'),
    to: timestampSchema,
    bucketSeconds: z.int(),
    buckets: z.array(telemetryBucketSchema).describe('Oldest first. Empty buckets are omitted'),
  })
  .meta({ id: 'TelemetryHistory' });
export type TelemetryHistory = z.infer<typeof telemetryHistorySchema>;
