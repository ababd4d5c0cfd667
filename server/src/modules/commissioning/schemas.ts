import { z } from 'zod';
import { dateSchema, idSchema, pageQuerySchema, searchTextSchema } from '../../http/schemas.ts';
import { latitudeSchema, longitudeSchema } from '../nearby/schemas.ts';

export const commissioningSchema = z
  .object({
    customerId: idSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    responsibleEngineerId: idSchema.nullable(),
    inspectionDueAt: dateSchema.nullable(),
  })
  .meta({ id: 'Commissioning' });

export const commissioningOptionSchema = z
  .object({ id: idSchema, name: z.string() })
  .meta({ id: 'CommissioningOption' });
export type CommissioningOption = z.infer<typeof commissioningOptionSchema>;

export const optionQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.describe('Part of a name'),
});
export type OptionQuery = z.infer<typeof optionQuerySchema>;
