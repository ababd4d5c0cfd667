import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { listOrders } from './repository.ts';
import {
  newOrderSchema,
  orderClosureSchema,
  orderListQuerySchema,
  orderSchema,
} from './schemas.ts';
import { closeOrder, getOrder, openOrder, startOrder } from './service.ts';

export const orderRoutes: Route[] = [
  defineRoute({
    operationId: 'listOrders',
    method: 'get',
    path: '/service-orders',
    summary: 'List and search service orders, newest first',
    guard: requirePermission('orders.read'),
    query: orderListQuerySchema,
    response: sendJson(buildPageSchema(orderSchema)),
    handle: ({ context, principal, query }) => listOrders(context.database, principal, query),
  }),
  defineRoute({
    operationId: 'getOrder',
    method: 'get',
    path: '/service-orders/:id',
    summary: 'Get a service order',
    guard: requirePermission('orders.read'),
    params: idParamsSchema,
    response: sendJson(orderSchema),
    handle: ({ context, principal, params }) => getOrder(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'openOrder',
    method: 'post',
    path: '/service-orders',
    summary: 'Open a service order for a device and its current customer',
    guard: requirePermission('orders.write'),
    body: readJson(newOrderSchema),
    response: sendJson(orderSchema, 201),
    handle: ({ context, principal, body }) => openOrder(context, principal, body),
  }),
  defineRoute({
    operationId: 'startOrder',
    method: 'post',
    path: '/service-orders/:id/start',
    summary: 'Start an open order and assign it to the user',
    guard: requirePermission('orders.write'),
    params: idParamsSchema,
    response: sendJson(orderSchema),
    handle: ({ context, principal, params }) => startOrder(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'closeOrder',
    method: 'post',
    path: '/service-orders/:id/close',
    summary: 'Close an open or started order with a note',
    guard: requirePermission('orders.write'),
    params: idParamsSchema,
    body: readJson(orderClosureSchema),
    response: sendJson(orderSchema),
    handle: ({ context, principal, params, body }) =>
      closeOrder(context, principal, params.id, body),
  }),
];
