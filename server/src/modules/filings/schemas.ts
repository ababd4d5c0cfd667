import { z } from 'zod';
import {
  buildTextSchema,
  idSchema,
  pageQuerySchema,
  phoneSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { newCustomerSchema } from '../customers/schemas.ts';

const filingStatusSchema = z
  .enum(['submitted', 'approved', 'rejected', 'duplicate'])
  .meta({ id: 'FilingStatus' });
export type FilingStatus = z.infer<typeof filingStatusSchema>;

export const filingSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    userName: z.string(),
    company: z.string(),
    contact: z.string(),
    phone: z.string(),
    region: z.string(),
    note: z.string(),
    status: filingStatusSchema,
    rejectionReason: z.string().nullable(),
    customerId: idSchema
      .nullable()
      .describe('The customer that the approval created, while it is assigned to the filer'),
    createdAt: timestampSchema,
    reviewedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Filing' });
export type Filing = z.infer<typeof filingSchema>;

export const newFilingSchema = z
  .object({
    id: idSchema,
    company: newCustomerSchema.shape.companyName,
    contact: buildTextSchema(1, 100),
    phone: phoneSchema,
    region: buildTextSchema(0, 100).default(''),
    note: buildTextSchema(0, 2000).default(''),
  })
  .meta({ id: 'NewFiling' });
export type NewFiling = z.infer<typeof newFilingSchema>;

export const filingListQuerySchema = pageQuerySchema.extend({
  status: filingStatusSchema.optional(),
  userId: idSchema.optional(),
});
export type FilingListQuery = z.infer<typeof filingListQuerySchema>;

export const filingRejectionSchema = z
  .object({ reason: buildTextSchema(1, 500) })
  .meta({ id: 'FilingRejection' });
export type FilingRejection = z.infer<typeof filingRejectionSchema>;
