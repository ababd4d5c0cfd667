import { z } from 'zod';
import { pageQuerySchema, searchTextSchema } from '../../http/schemas.ts';

export const faultCodeSchema = z
  .object({ code: z.string(), title: z.string(), cause: z.string(), remedy: z.string() })
  .meta({ id: 'FaultCode' });
export type FaultCode = z.infer<typeof faultCodeSchema>;

export const faultCodeListQuerySchema = pageQuerySchema.extend({ q: searchTextSchema });
export type FaultCodeListQuery = z.infer<typeof faultCodeListQuerySchema>;

export const commonFaultSchema = z
  .object({
    id: z.uuid(),
    symptom: z.string(),
    causes: z.array(z.string()),
    checks: z.array(z.string()),
  })
  .meta({ id: 'CommonFault' });
export type CommonFault = z.infer<typeof commonFaultSchema>;
