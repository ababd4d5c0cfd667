import { z } from 'zod';
import { buildTextSchema, dateSchema, idSchema, timestampSchema } from '../../http/schemas.ts';

export const followUpSchema = z
  .object({
    id: idSchema,
    customerId: idSchema,
    userId: idSchema,
    userName: z.string(),
    note: z.string(),
    date: dateSchema,
    nextDate: dateSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'FollowUp' });
export type FollowUp = z.infer<typeof followUpSchema>;

export const newFollowUpSchema = z
  .object({
    id: idSchema,
    note: buildTextSchema(1, 2000),
    date: dateSchema,
    nextDate: dateSchema.nullable().default(null),
  })
  .refine(({ date, nextDate }) => nextDate === null || nextDate >= date, {
    path: ['nextDate'],
    message: 'nextDate must be on or after date',
  })
  .meta({ id: 'NewFollowUp' });
export type NewFollowUp = z.infer<typeof newFollowUpSchema>;

export const dueFollowUpSchema = z
  .object({
    id: idSchema,
    customerId: idSchema,
    companyName: z.string(),
    contactPhone: z.string().nullable(),
    note: z.string(),
    nextDate: dateSchema,
  })
  .meta({ id: 'DueFollowUp' });
export type DueFollowUp = z.infer<typeof dueFollowUpSchema>;
