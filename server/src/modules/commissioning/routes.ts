import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { deviceSchema } from '../devices/schemas.ts';
import { getDevice, updateDevice } from '../devices/service.ts';
import { listCustomerOptions, listEngineerOptions } from './repository.ts';
import { commissioningOptionSchema, commissioningSchema, optionQuerySchema } from './schemas.ts';

export const commissioningRoutes: Route[] = [
  defineRoute({
    operationId: 'commissionDevice',
    method: 'put',
    path: '/devices/:id/commissioning',
    summary: "Set a device's customer, position, responsible engineer and inspection due date",
    guard: requirePermission('devices.commission'),
    params: idParamsSchema,
    body: readJson(commissioningSchema),
    response: sendJson(deviceSchema),
    handle: async ({ context, principal, params, body }) => {
      await updateDevice(context, params.id, body);
      return getDevice(context, principal, params.id);
    },
  }),
  defineRoute({
    operationId: 'listCommissioningCustomers',
    method: 'get',
    path: '/commissioning/customers',
    summary: 'Search the names of all customers',
    guard: requirePermission('devices.commission'),
    query: optionQuerySchema,
    response: sendJson(buildPageSchema(commissioningOptionSchema)),
    handle: ({ context, query }) => listCustomerOptions(context.database, query),
  }),
  defineRoute({
    operationId: 'listCommissioningEngineers',
    method: 'get',
    path: '/commissioning/engineers',
    summary: 'Search the names of the active engineers',
    guard: requirePermission('devices.commission'),
    query: optionQuerySchema,
    response: sendJson(buildPageSchema(commissioningOptionSchema)),
    handle: ({ context, query }) => listEngineerOptions(context.database, query),
  }),
];
