import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { countDefects, listDefects } from './repository.ts';
import {
  defectCountQuerySchema,
  defectCountsSchema,
  defectListQuerySchema,
  defectSchema,
  newDefectSchema,
} from './schemas.ts';
import { createDefect, getDefect } from './service.ts';

export const defectRoutes: Route[] = [
  defineRoute({
    operationId: 'listDefects',
    method: 'get',
    path: '/defects',
    summary: 'List defects, newest first. q matches the description, serial number or company',
    guard: requirePermission('defects.read'),
    query: defectListQuerySchema,
    response: sendJson(buildPageSchema(defectSchema)),
    handle: ({ context, principal, query }) => listDefects(context.database, principal, query),
  }),
  defineRoute({
    operationId: 'countDefects',
    method: 'get',
    path: '/defects/counts',
    summary: 'Count defects',
    guard: requirePermission('defects.read'),
    query: defectCountQuerySchema,
    response: sendJson(defectCountsSchema),
    handle: ({ context, principal, query }) => countDefects(context.database, principal, query),
  }),
  defineRoute({
    operationId: 'getDefect',
    method: 'get',
    path: '/defects/:id',
    summary: 'Get a defect',
    guard: requirePermission('defects.read'),
    params: idParamsSchema,
    response: sendJson(defectSchema),
    handle: ({ context, principal, params }) => getDefect(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'createDefect',
    method: 'post',
    path: '/defects',
    summary: 'Log a defect with up to 9 photos and 1 video',
    guard: requirePermission('defects.write'),
    body: readJson(newDefectSchema),
    response: sendJson(defectSchema, 201),
    handle: ({ context, principal, body }) => createDefect(context, principal, body),
  }),
];
