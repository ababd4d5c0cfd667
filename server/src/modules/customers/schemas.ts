import { z } from 'zod';
import {
  buildTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  phoneSchema,
  searchTextSchema,
} from '../../http/schemas.ts';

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

export const customerOverviewSchema = z
  .object({
    ...customerSchema.shape,
    isFavourite: z.boolean(),
    deviceCount: z.int(),
    serviceDueCount: z.int().describe('Devices whose maintenance is due soon or overdue'),
    lastFollowUpDate: dateSchema.nullable(),
    nextActionDate: dateSchema.nullable().describe('The nextDate of the latest follow-up'),
  })
  .meta({ id: 'CustomerOverview' });
export type CustomerOverview = z.infer<typeof customerOverviewSchema>;

export const customerListQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.describe('Part of a company name or phone number'),
  filter: z.enum(['favourites', 'follow_up_due']).meta({ id: 'CustomerFilter' }).optional(),
});
export type CustomerListQuery = z.infer<typeof customerListQuerySchema>;
