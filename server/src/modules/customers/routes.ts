import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { customerChangesSchema, customerSchema, newCustomerSchema } from './schemas.ts';
import { createCustomer, updateCustomer } from './service.ts';

export const customerRoutes: Route[] = [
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
