import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { listUsers } from './repository.ts';
import { newUserSchema, userChangesSchema, userSchema } from './schemas.ts';
import { createUser, updateUser } from './service.ts';

export const userRoutes: Route[] = [
  defineRoute({
    operationId: 'createUser',
    method: 'post',
    path: '/admin/users',
    summary: 'Create a user',
    guard: requirePermission('admin'),
    body: readJson(newUserSchema),
    response: sendJson(userSchema, 201),
    handle: ({ context, body }) => createUser(context, body),
  }),
  defineRoute({
    operationId: 'listUsers',
    method: 'get',
    path: '/admin/users',
    summary: 'List users by e-mail address',
    guard: requirePermission('admin'),
    query: pageQuerySchema,
    response: sendJson(buildPageSchema(userSchema)),
    handle: ({ context, query }) => listUsers(context.database, query),
  }),
  defineRoute({
    operationId: 'updateUser',
    method: 'patch',
    path: '/admin/users/:id',
    summary: "Change a user's contact details, roles, password or active state",
    guard: requirePermission('admin'),
    params: idParamsSchema,
    body: readJson(userChangesSchema),
    response: sendJson(userSchema),
    handle: ({ context, params, body }) => updateUser(context, params.id, body),
  }),
];
