import { z } from 'zod';
import { sendJsonText } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { telemetryHistorySchema, telemetryQuerySchema, telemetrySamplesSchema } from './schemas.ts';
import { getTelemetryJson } from './service.ts';

export const telemetryRoutes: Route[] = [
  defineRoute({
    operationId: 'getTelemetry',
    method: 'get',
    path: '/devices/:id/telemetry',
    summary: "Get a device's samples, or with range its history in buckets",
    guard: requirePermission('devices.read'),
    params: idParamsSchema,
    query: telemetryQuerySchema,
    response: sendJsonText(z.union([telemetrySamplesSchema, telemetryHistorySchema])),
    handle: ({ context, principal, params, query }) =>
      getTelemetryJson(context, principal, params.id, query),
  }),
];
