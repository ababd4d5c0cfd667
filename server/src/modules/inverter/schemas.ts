import { z } from 'zod';
import { buildTextSchema, timestampSchema } from '../../http/schemas.ts';
import { serialNoSchema } from '../devices/schemas.ts';

const MAX_PARAM_COUNT = 1000;

export const inverterParamSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    value: z.string(),
    unit: z.string().describe('Empty for a parameter without a unit'),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'InverterParam' });
export type InverterParam = z.infer<typeof inverterParamSchema>;

const reportedParamSchema = z.object({
  code: buildTextSchema(1, 40),
  name: buildTextSchema(1, 120),
  value: z.union([buildTextSchema(0, 120), z.number()]),
  unit: buildTextSchema(0, 20).nullish(),
});

export const inverterParamBatchSchema = z
  .object({
    serialNo: serialNoSchema,
    params: z
      .array(reportedParamSchema)
      .max(MAX_PARAM_COUNT)
      .refine(
        (params) => new Set(params.map(({ code }) => code)).size === params.length,
        'Expected each code at most once',
      ),
  })
  .meta({ id: 'InverterParamBatch' });
export type InverterParamBatch = z.infer<typeof inverterParamBatchSchema>;
