import { z } from 'zod';
import { deviceSummarySchema } from '../devices/schemas.ts';

export const deviceIndexSchema = z
  .object({
    version: z.string().describe('Also sent as the weak ETag'),
    isComplete: z.boolean().describe('True if devices holds the whole fleet'),
    devices: z.array(deviceSummarySchema),
  })
  .meta({ id: 'DeviceIndex' });
export type DeviceIndex = z.infer<typeof deviceIndexSchema>;
