import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { pageQuerySchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { stockSchema } from './schemas.ts';
import { getStock } from './service.ts';

export const stockRoutes: Route[] = [
  defineRoute({
    operationId: 'getMachineStock',
    method: 'get',
    path: '/stock/machines',
    summary: 'Get the stock of whole machines by model and channel',
    guard: requirePermission('machineStock.read'),
    query: pageQuerySchema,
    response: sendJson(stockSchema),
    handle: ({ context, query }) => getStock(context, ['machine'], query),
  }),
  defineRoute({
    operationId: 'getPostTreatmentStock',
    method: 'get',
    path: '/stock/post-treatment',
    summary: 'Get the stock of tanks, dryers, filters and drains by model and channel',
    guard: requirePermission('postTreatmentStock.read'),
    query: pageQuerySchema,
    response: sendJson(stockSchema),
    handle: ({ context, query }) => getStock(context, ['tank', 'dryer', 'filter', 'drain'], query),
  }),
];
