import { z } from 'zod';
import {
  buildTextSchema,
  idSchema,
  pageQuerySchema,
  searchTextSchema,
  timestampSchema,
} from '../../http/schemas.ts';

export const orderStatusSchema = z
  .enum(['open', 'in_progress', 'closed'])
  .meta({ id: 'OrderStatus' });
export type OrderStatus = z.infer<typeof orderStatusSchema>;

/** An order number from another system. Mirrors the constraint `service_orders_reserved_prefix`. */
export const importedOrderNoSchema = buildTextSchema(1, 64).refine(
  (orderNo) => !/^PLN-/i.test(orderNo),
  'The prefix PLN- is reserved for orders that are opened in the app',
);

export const orderSchema = z
  .object({
    id: idSchema,
    orderNo: z.string(),
    deviceId: idSchema,
    serialNo: z.string(),
    model: z.string(),
    customerId: idSchema.nullable().describe("The device's customer when the order was opened"),
    companyName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    fault: z.string(),
    engineerId: idSchema.nullable(),
    engineerName: z.string().nullable(),
    status: orderStatusSchema,
    openedAt: timestampSchema,
    openedBy: idSchema.nullable(),
    openedByName: z.string().nullable(),
    startedAt: timestampSchema.nullable(),
    closedAt: timestampSchema.nullable(),
    closedBy: idSchema.nullable(),
    closedByName: z.string().nullable(),
    closingNote: z.string().nullable(),
  })
  .meta({ id: 'ServiceOrder' });
export type ServiceOrder = z.infer<typeof orderSchema>;

export const newOrderSchema = z
  .object({ id: idSchema, deviceId: idSchema, fault: buildTextSchema(1, 2000) })
  .meta({ id: 'NewServiceOrder' });
export type NewServiceOrder = z.infer<typeof newOrderSchema>;

export const orderClosureSchema = z
  .object({ note: buildTextSchema(1, 2000) })
  .meta({ id: 'OrderClosure' });
export type OrderClosure = z.infer<typeof orderClosureSchema>;

export const orderListQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.describe('Part of a company name, phone, serial number or order number'),
  status: orderStatusSchema.optional(),
  deviceId: idSchema.optional(),
  filter: z
    .enum(['mine'])
    .optional()
    .describe('mine: assigned to the user, or opened by the user and not yet assigned'),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const orderCountsSchema = z
  .object({ open: z.int(), inProgress: z.int() })
  .meta({ id: 'OrderCounts' });
export type OrderCounts = z.infer<typeof orderCountsSchema>;
