import { z } from 'zod';
import { buildTextSchema, idSchema, phoneSchema } from '../../http/schemas.ts';

export const customerSchema = z
  .object({
    id: idSchema,
    companyName: z.string(),
    contactPhone: z.string().nullable(),
    region: z.string().nullable(),
    ownerUserId: idSchema.nullable(),
  })
  .meta({ id: 'Customer' });
export type Customer = z.infer<typeof customerSchema>;

export const newCustomerSchema = z
  .object({
    companyName: buildTextSchema(1, 200),
    contactPhone: phoneSchema.nullish(),
    region: buildTextSchema(0, 100).nullish(),
    ownerUserId: idSchema.nullish(),
  })
  .meta({ id: 'NewCustomer' });
export type NewCustomer = z.infer<typeof newCustomerSchema>;

export const customerChangesSchema = z
  .strictObject(newCustomerSchema.shape)
  .partial()
  .meta({ id: 'CustomerChanges' });
export type CustomerChanges = z.infer<typeof customerChangesSchema>;
