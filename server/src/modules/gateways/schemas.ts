import { z } from 'zod';
import { buildTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { serialNoSchema } from '../devices/schemas.ts';

const MAX_SERIAL_NO_COUNT = 2000;

export const gatewaySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    isFleetWide: z.boolean(),
    serialNos: z.array(z.string()).describe('Empty for a fleet-wide gateway'),
    createdAt: timestampSchema,
    revokedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Gateway' });
export type Gateway = z.infer<typeof gatewaySchema>;

/** The authenticated sender of an ingest request. */
export type GatewayPrincipal = Pick<Gateway, 'id' | 'isFleetWide'>;

export const newGatewaySchema = z
  .object({
    name: buildTextSchema(1, 120),
    serialNos: z.array(serialNoSchema).max(MAX_SERIAL_NO_COUNT).optional(),
    isFleetWide: z.boolean().optional(),
  })
  .refine(({ serialNos = [], isFleetWide = false }) => isFleetWide === (serialNos.length === 0), {
    path: ['serialNos'],
    message: 'Expected either at least one serial number or isFleetWide: true',
  })
  .meta({ id: 'NewGateway' });
export type NewGateway = z.infer<typeof newGatewaySchema>;

export const gatewayCredentialsSchema = z
  .object({ id: idSchema, token: z.string().describe('Shown once; only its hash is stored') })
  .meta({ id: 'GatewayCredentials' });
export type GatewayCredentials = z.infer<typeof gatewayCredentialsSchema>;
