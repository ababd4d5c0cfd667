import { z } from 'zod';
import { alertCountsSchema } from '../alerts/schemas.ts';
import { deviceCountsSchema } from '../devices/schemas.ts';

export const homeSummarySchema = z
  .object({
    deviceCounts: deviceCountsSchema,
    alertCounts: alertCountsSchema,
    unreadNotificationCount: z.int(),
  })
  .meta({ id: 'HomeSummary' });
export type HomeSummary = z.infer<typeof homeSummarySchema>;
