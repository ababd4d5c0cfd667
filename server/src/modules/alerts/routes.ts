import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { countAlerts, listAlerts } from './repository.ts';
import {
  acknowledgementSchema,
  alertCountQuerySchema,
  alertCountsSchema,
  alertListQuerySchema,
  alertSchema,
} from './schemas.ts';
import { acknowledgeAlert, getAlert } from './service.ts';

export const alertRoutes: Route[] = [
  defineRoute({
    operationId: 'listAlerts',
    method: 'get',
    path: '/alerts',
    summary: 'List alerts, newest first',
    guard: requirePermission('alerts.read'),
    query: alertListQuerySchema,
    response: sendJson(buildPageSchema(alertSchema)),
    handle: ({ context, principal, query }) => listAlerts(context.database, principal, query),
  }),
  defineRoute({
    operationId: 'countAlerts',
    method: 'get',
    path: '/alerts/counts',
    summary: 'Count the alerts that have not cleared',
    guard: requirePermission('alerts.read'),
    query: alertCountQuerySchema,
    response: sendJson(alertCountsSchema),
    handle: ({ context, principal, query }) => countAlerts(context.database, principal, query),
  }),
  defineRoute({
    operationId: 'getAlert',
    method: 'get',
    path: '/alerts/:id',
    summary: 'Get an alert',
    guard: requirePermission('alerts.read'),
    params: idParamsSchema,
    response: sendJson(alertSchema),
    handle: ({ context, principal, params }) => getAlert(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'acknowledgeAlert',
    method: 'post',
    path: '/alerts/:id/acknowledge',
    summary: 'Acknowledge an alert. The first acknowledgement stands',
    guard: requirePermission('alerts.acknowledge'),
    params: idParamsSchema,
    body: readJson(acknowledgementSchema),
    response: sendJson(alertSchema),
    handle: ({ context, principal, params, body }) =>
      acknowledgeAlert(context, principal, params.id, body),
  }),
];
