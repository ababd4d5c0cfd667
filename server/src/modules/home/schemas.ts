import { z } from 'zod';
import { alertCountsSchema } from '../alerts/schemas.ts';
import { deviceCountsSchema, deviceSummarySchema } from '../devices/schemas.ts';
import { dueFollowUpSchema } from '../follow-ups/schemas.ts';
import { orderCountsSchema } from '../orders/schemas.ts';

export const homeSummarySchema = z
  .object({
    deviceCounts: deviceCountsSchema,
    alertCounts: alertCountsSchema,
    orderCounts: orderCountsSchema,
    dueFollowUps: z.array(dueFollowUpSchema).describe('The 3 that have been due longest'),
    dueFollowUpCount: z.int(),
    serviceDueDevices: z
      .array(deviceSummarySchema)
      .describe("The 3 devices of the user's own customers whose maintenance is most urgent"),
    unreadNotificationCount: z.int(),
  })
  .meta({ id: 'HomeSummary' });
export type HomeSummary = z.infer<typeof homeSummarySchema>;
