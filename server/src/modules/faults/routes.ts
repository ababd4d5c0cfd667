import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, pageQuerySchema } from '../../http/schemas.ts';
import { requireUser } from '../auth/guards.ts';
import { listCommonFaults, listFaultCodes } from './repository.ts';
import { commonFaultSchema, faultCodeListQuerySchema, faultCodeSchema } from './schemas.ts';

export const faultRoutes: Route[] = [
  defineRoute({
    operationId: 'listFaultCodes',
    method: 'get',
    path: '/fault-codes',
    summary: 'List fault codes. q matches the code without case or separators, or title words',
    guard: requireUser(),
    query: faultCodeListQuerySchema,
    response: sendJson(buildPageSchema(faultCodeSchema)),
    handle: ({ context, query }) => listFaultCodes(context.database, query),
  }),
  defineRoute({
    operationId: 'listCommonFaults',
    method: 'get',
    path: '/common-faults',
    summary: 'List common symptoms with their causes and checks',
    guard: requireUser(),
    query: pageQuerySchema,
    response: sendJson(buildPageSchema(commonFaultSchema)),
    handle: ({ context, query }) => listCommonFaults(context.database, query),
  }),
];
