import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { followUpSchema, newFollowUpSchema } from './schemas.ts';
import { createFollowUp, listFollowUps } from './service.ts';

export const followUpRoutes: Route[] = [
  defineRoute({
    operationId: 'listFollowUps',
    method: 'get',
    path: '/customers/:id/follow-ups',
    summary: "List a customer's follow-ups, latest first",
    guard: requirePermission('customers.manage'),
    params: idParamsSchema,
    query: pageQuerySchema,
    response: sendJson(buildPageSchema(followUpSchema)),
    handle: ({ context, principal, params, query }) =>
      listFollowUps(context, principal, params.id, query),
  }),
  defineRoute({
    operationId: 'createFollowUp',
    method: 'post',
    path: '/customers/:id/follow-ups',
    summary: "Add a follow-up to a customer's log",
    guard: requirePermission('customers.manage'),
    params: idParamsSchema,
    body: readJson(newFollowUpSchema),
    response: sendJson(followUpSchema, 201),
    handle: ({ context, principal, params, body }) =>
      createFollowUp(context, principal, params.id, body),
  }),
];
