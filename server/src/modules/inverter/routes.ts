import { readJson } from '../../http/request-bodies.ts';
import { sendJson, sendNoContent } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { requireGateway } from '../gateways/guard.ts';
import { inverterParamBatchSchema, inverterParamSchema } from './schemas.ts';
import { ingestInverterParams, listInverterParams } from './service.ts';

export const inverterRoutes: Route[] = [
  defineRoute({
    operationId: 'ingestInverterParams',
    method: 'post',
    path: '/ingest/inverter-params',
    summary: 'Insert or update inverter parameters of a new-series device by code',
    guard: requireGateway(),
    body: readJson(inverterParamBatchSchema),
    response: sendNoContent(),
    handle: ({ context, principal, body }) => ingestInverterParams(context, principal, body),
  }),
  defineRoute({
    operationId: 'listInverterParams',
    method: 'get',
    path: '/devices/:id/inverter-params',
    summary: 'List the inverter parameters of a new-series device, ordered by code',
    guard: requirePermission('devices.read'),
    params: idParamsSchema,
    query: pageQuerySchema,
    response: sendJson(buildPageSchema(inverterParamSchema)),
    handle: ({ context, principal, params, query }) =>
      listInverterParams(context, principal, params.id, query),
  }),
];
