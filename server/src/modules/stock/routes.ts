import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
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
    response: sendJson(stockSchema),
    handle: ({ context }) => getStock(context, ['machine']),
  }),
  defineRoute({
    operationId: 'getPostTreatmentStock',
    method: 'get',
    path: '/stock/post-treatment',
    summary: 'Get the stock of tanks, dryers, filters and drains by model and channel',
    guard: requirePermission('postTreatmentStock.read'),
    response: sendJson(stockSchema),
    handle: ({ context }) => getStock(context, ['tank', 'dryer', 'filter', 'drain']),
  }),
];
