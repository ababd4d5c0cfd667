import { readMultipart, uploadedFileSchema } from '../../http/request-bodies.ts';
import { sendJson, sendNoContent, sendStoredFile } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.ts';
import { requirePermission, requireUser } from '../auth/guards.ts';
import { listManuals } from './repository.ts';
import {
  manualSchema,
  MAX_MANUAL_BYTES,
  MAX_MANUAL_MEGABYTES,
  newManualSchema,
} from './schemas.ts';
import { createManual, deleteManual, getManualFile, PDF_MEDIA_TYPE } from './service.ts';

export const manualRoutes: Route[] = [
  defineRoute({
    operationId: 'listManuals',
    method: 'get',
    path: '/manuals',
    summary: 'List manuals by model and title',
    guard: requireUser(),
    query: pageQuerySchema,
    response: sendJson(buildPageSchema(manualSchema)),
    handle: ({ context, query }) => listManuals(context.database, query),
  }),
  defineRoute({
    operationId: 'getManualFile',
    method: 'get',
    path: '/manuals/:id/file',
    summary: 'Download a manual. The content at a path never changes',
    guard: requireUser(),
    params: idParamsSchema,
    response: sendStoredFile(PDF_MEDIA_TYPE),
    handle: ({ context, params }) => getManualFile(context, params.id),
  }),
  defineRoute({
    operationId: 'createManual',
    method: 'post',
    path: '/admin/manuals',
    summary: `Upload a manual: a PDF of at most ${MAX_MANUAL_MEGABYTES} MB`,
    guard: requirePermission('admin'),
    body: readMultipart(newManualSchema.extend({ file: uploadedFileSchema }), MAX_MANUAL_BYTES),
    response: sendJson(manualSchema, 201),
    handle: ({ context, body }) => createManual(context, body, body.file.path),
  }),
  defineRoute({
    operationId: 'deleteManual',
    method: 'delete',
    path: '/admin/manuals/:id',
    summary: 'Delete a manual and its file',
    guard: requirePermission('admin'),
    params: idParamsSchema,
    response: sendNoContent(),
    handle: ({ context, params }) => deleteManual(context, params.id),
  }),
];
