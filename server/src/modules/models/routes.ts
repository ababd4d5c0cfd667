import { z } from 'zod';
import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, pageQuerySchema } from '../../http/schemas.ts';
import { requirePermission, requireUser } from '../auth/guards.ts';
import { listModels, replaceModel } from './repository.ts';
import { deviceModelSchema, modelNameSchema, modelRatingsSchema } from './schemas.ts';

export const modelRoutes: Route[] = [
  defineRoute({
    operationId: 'listModels',
    method: 'get',
    path: '/models',
    summary: 'List compressor models with their ratings and alert limits',
    guard: requireUser(),
    query: pageQuerySchema,
    response: sendJson(buildPageSchema(deviceModelSchema)),
    handle: ({ context, query }) => listModels(context.database, query),
  }),
  defineRoute({
    operationId: 'replaceModel',
    method: 'put',
    path: '/admin/models/:model',
    summary: 'Create or replace a model. Omitted values are unset; highTempC defaults to 105',
    guard: requirePermission('admin'),
    params: z.object({ model: modelNameSchema }),
    body: readJson(modelRatingsSchema),
    response: sendJson(deviceModelSchema),
    handle: ({ context, params, body }) => replaceModel(context.database, params.model, body),
  }),
];
