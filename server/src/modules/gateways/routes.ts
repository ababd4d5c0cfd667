import { readJson } from '../../http/request-bodies.ts';
import { sendJson, sendNoContent } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { gatewayCredentialsSchema, gatewaySchema, newGatewaySchema } from './schemas.ts';
import { createGateway, listGateways, revokeGateway } from './service.ts';

export const gatewayRoutes: Route[] = [
  defineRoute({
    operationId: 'createGateway',
    method: 'post',
    path: '/admin/gateways',
    summary: 'Create a gateway token for the listed serial numbers or the whole fleet',
    guard: requirePermission('admin'),
    body: readJson(newGatewaySchema),
    response: sendJson(gatewayCredentialsSchema, 201),
    handle: ({ context, body }) => createGateway(context, body),
  }),
  defineRoute({
    operationId: 'listGateways',
    method: 'get',
    path: '/admin/gateways',
    summary: 'List gateways, newest first',
    guard: requirePermission('admin'),
    query: pageQuerySchema,
    response: sendJson(buildPageSchema(gatewaySchema)),
    handle: ({ context, query }) => listGateways(context, query),
  }),
  defineRoute({
    operationId: 'revokeGateway',
    method: 'delete',
    path: '/admin/gateways/:id',
    summary: "Revoke a gateway's token",
    guard: requirePermission('admin'),
    params: idParamsSchema,
    response: sendNoContent(),
    handle: ({ context, params }) => revokeGateway(context, params.id),
  }),
];
