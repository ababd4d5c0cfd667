import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { listFilings } from './repository.ts';
import {
  filingListQuerySchema,
  filingRejectionSchema,
  filingSchema,
  newFilingSchema,
} from './schemas.ts';
import { approveFiling, createFiling, rejectFiling } from './service.ts';

export const filingRoutes: Route[] = [
  defineRoute({
    operationId: 'listFilings',
    method: 'get',
    path: '/filings',
    summary: "List the user's own filings, newest first",
    guard: requirePermission('filings.manage'),
    query: pageQuerySchema,
    response: sendJson(buildPageSchema(filingSchema)),
    handle: ({ context, principal, query }) =>
      listFilings(context.database, { ...query, userId: principal.id }),
  }),
  defineRoute({
    operationId: 'createFiling',
    method: 'post',
    path: '/filings',
    summary: 'File a company. A name that matches a customer or filing becomes a duplicate',
    guard: requirePermission('filings.manage'),
    body: readJson(newFilingSchema),
    response: sendJson(filingSchema, 201),
    handle: ({ context, principal, body }) => createFiling(context, principal, body),
  }),
  defineRoute({
    operationId: 'listAllFilings',
    method: 'get',
    path: '/admin/filings',
    summary: 'List the filings of all users, newest first',
    guard: requirePermission('admin'),
    query: filingListQuerySchema,
    response: sendJson(buildPageSchema(filingSchema)),
    handle: ({ context, query }) => listFilings(context.database, query),
  }),
  defineRoute({
    operationId: 'approveFiling',
    method: 'post',
    path: '/admin/filings/:id/approve',
    summary:
      "Make a filed company the filer's customer, or a duplicate if it already is a customer",
    guard: requirePermission('admin'),
    params: idParamsSchema,
    response: sendJson(filingSchema),
    handle: ({ context, params }) => approveFiling(context, params.id),
  }),
  defineRoute({
    operationId: 'rejectFiling',
    method: 'post',
    path: '/admin/filings/:id/reject',
    summary: 'Reject a filing and tell the filer the reason',
    guard: requirePermission('admin'),
    params: idParamsSchema,
    body: readJson(filingRejectionSchema),
    response: sendJson(filingSchema),
    handle: ({ context, params, body }) => rejectFiling(context, params.id, body),
  }),
];
