import { z } from 'zod';
import {
  buildTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas.ts';

export const alertTypeSchema = z
  .enum([
    'maintenance',
    'low_air',
    'high_temp',
    'overcurrent',
    'low_freq',
    'inverter_overheat',
    'filter_block',
    'overload',
    'inspection',
    'fault',
  ])
  .meta({ id: 'AlertType' });
export type AlertType = z.infer<typeof alertTypeSchema>;

const alertStatusSchema = z.enum(['open', 'acknowledged', 'cleared']).meta({ id: 'AlertStatus' });
export type AlertStatus = z.infer<typeof alertStatusSchema>;

export const alertSchema = z
  .object({
    id: idSchema,
    deviceId: idSchema,
    serialNo: z.string(),
    model: z.string(),
    companyName: z.string().nullable(),
    type: alertTypeSchema,
    faultCode: z.string().nullable(),
    measuredValue: z
      .number()
      .nullable()
      .describe('The reading that raised the alert; run hours for a maintenance alert'),
    limitValue: z.number().nullable(),
    dueDate: dateSchema.nullable().describe('Set if a due date raised the alert'),
    raisedAt: timestampSchema,
    clearedAt: timestampSchema.nullable(),
    status: alertStatusSchema,
    ackBy: idSchema.nullable(),
    ackByName: z.string().nullable(),
    ackAt: timestampSchema.nullable(),
    ackNote: z.string().nullable(),
  })
  .meta({ id: 'Alert' });
export type Alert = z.infer<typeof alertSchema>;

export const alertCountQuerySchema = z.object({
  deviceId: idSchema.optional(),
  type: alertTypeSchema.optional(),
});
export type AlertCountQuery = z.infer<typeof alertCountQuerySchema>;

export const alertListQuerySchema = pageQuerySchema.extend({
  ...alertCountQuerySchema.shape,
  status: alertStatusSchema.optional(),
});
export type AlertListQuery = z.infer<typeof alertListQuerySchema>;

export const alertCountsSchema = z
  .object({ open: z.int(), acknowledged: z.int() })
  .meta({ id: 'AlertCounts' });
export type AlertCounts = z.infer<typeof alertCountsSchema>;

export const acknowledgementSchema = z
  .object({ note: buildTextSchema(0, 1000).default('') })
  .meta({ id: 'Acknowledgement' });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
