import { readJson } from '../../http/request-bodies.ts';
import { sendJson, sendNoContent } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import {
  customerChangesSchema,
  customerListQuerySchema,
  customerOverviewSchema,
  customerSchema,
  newCustomerSchema,
} from './schemas.ts';
import {
  addFavourite,
  createCustomer,
  getCustomer,
  listCustomers,
  removeFavourite,
  updateCustomer,
} from './service.ts';

export const customerRoutes: Route[] = [
  defineRoute({
    operationId: 'listCustomers',
    method: 'get',
    path: '/customers',
    summary: "List and search the user's customers, ordered by name",
    guard: requirePermission('customers.manage'),
    query: customerListQuerySchema,
    response: sendJson(buildPageSchema(customerOverviewSchema)),
    handle: ({ context, principal, query }) => listCustomers(context, principal, query),
  }),
  defineRoute({
    operationId: 'getCustomer',
    method: 'get',
    path: '/customers/:id',
    summary: 'Get a customer',
    guard: requirePermission('customers.manage'),
    params: idParamsSchema,
    response: sendJson(customerOverviewSchema),
    handle: ({ context, principal, params }) => getCustomer(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'addFavourite',
    method: 'put',
    path: '/customers/:id/favourite',
    summary: "Add a customer to the user's favourites",
    guard: requirePermission('customers.manage'),
    params: idParamsSchema,
    response: sendNoContent(),
    handle: ({ context, principal, params }) => addFavourite(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'removeFavourite',
    method: 'delete',
    path: '/customers/:id/favourite',
    summary: "Remove a customer from the user's favourites",
    guard: requirePermission('customers.manage'),
    params: idParamsSchema,
    response: sendNoContent(),
    handle: ({ context, principal, params }) => removeFavourite(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'createCustomer',
    method: 'post',
    path: '/admin/customers',
    summary: 'Create a customer',
    guard: requirePermission('admin'),
    body: readJson(newCustomerSchema),
    response: sendJson(customerSchema, 201),
    handle: ({ context, body }) => createCustomer(context, body),
  }),
  defineRoute({
    operationId: 'updateCustomer',
    method: 'patch',
    path: '/admin/customers/:id',
    summary: 'Correct or reassign a customer',
    guard: requirePermission('admin'),
    params: idParamsSchema,
    body: readJson(customerChangesSchema),
    response: sendJson(customerSchema),
    handle: ({ context, params, body }) => updateCustomer(context, params.id, body),
  }),
];
