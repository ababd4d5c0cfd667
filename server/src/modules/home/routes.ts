import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { requireUser } from '../auth/guards.ts';
import { homeSummarySchema } from './schemas.ts';
import { getHomeSummary } from './service.ts';

export const homeRoutes: Route[] = [
  defineRoute({
    operationId: 'getHomeSummary',
    method: 'get',
    path: '/home',
    summary: "Get every count of the Home screen. Records outside the user's scope count as 0",
    guard: requireUser(),
    response: sendJson(homeSummarySchema),
    handle: ({ context, principal }) => getHomeSummary(context, principal),
  }),
];
