import { z } from 'zod';
import { MEASUREMENT_FIELDS } from './measurements.ts';
import { MAX_BATCH_SAMPLE_COUNT, type Sample, sampleSchema } from './schemas.ts';

const MAX_TIMESTAMP_SECONDS = Date.UTC(2200, 0) / 1000;
const FIELD_NAMES = MEASUREMENT_FIELDS.map(({ key }) => key);

const metricSchema = z
  .object({
    tags: z.object({ serialNo: z.string() }),
    timestamp: z
      .number()
      .min(0)
      .max(MAX_TIMESTAMP_SECONDS, 'Expected Unix seconds; set json_timestamp_units = "1s"'),
    fields: z
      .record(z.string(), z.unknown())
      .refine(
        (fields) => FIELD_NAMES.some((name) => name in fields),
        `Expected at least one of ${FIELD_NAMES.join(', ')}`,
      )
      .describe('Named like the metrics of a Sample'),
  })
  .meta({ id: 'TelegrafMetric' });

/** Converts one metric of Telegraf's JSON serializer to a sample. */
export const telegrafSampleSchema: z.ZodType<Sample> = metricSchema
  .transform(({ tags, timestamp, fields }): unknown => ({
    ...fields,
    serialNo: tags.serialNo,
    ts: new Date(Math.round(timestamp * 1000)).toISOString(),
  }))
  .pipe(sampleSchema);

export const telegrafBodySchema = z.union([
  z.object({ metrics: z.array(metricSchema).max(MAX_BATCH_SAMPLE_COUNT) }),
  metricSchema,
]);

/** Accepts the batch form and the single form, and leaves the metrics unvalidated. */
export const telegrafEnvelopeSchema = z
  .looseObject({})
  .transform((body): unknown => ('fields' in body ? { metrics: [body] } : body))
  .pipe(z.object({ metrics: z.array(z.unknown()).max(MAX_BATCH_SAMPLE_COUNT) }));
