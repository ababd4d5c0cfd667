import type { z } from 'zod';
import { readJson } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema } from '../../http/schemas.ts';
import { requirePermission } from '../auth/guards.ts';
import { CHECKLIST } from './checklist.ts';
import { getFile, listFiles } from './file-queries.ts';
import {
  checklistSchema,
  fileListQuerySchema,
  fileLookupQuerySchema,
  fileSchema,
  newFileSchema,
  newPhotoSchema,
  noteEditSchema,
  photoRemovalSchema,
  type StageOperation,
  stageTransitionSchema,
} from './schemas.ts';
import { changeStage, createFile } from './service.ts';
import {
  addPhoto,
  completeStage,
  editNote,
  removePhoto,
  reopenStage,
  type StageChange,
} from './stage-changes.ts';

type StageRouteDefinition<Body> = Pick<Route, 'operationId' | 'path' | 'summary'> & {
  schema: z.ZodType<Body>;
  applyChange: StageChange<Body>;
  status?: 201;
};

function defineStageRoute<Body extends StageOperation>({
  operationId,
  path,
  summary,
  schema,
  applyChange,
  status,
}: StageRouteDefinition<Body>): Route {
  return defineRoute({
    operationId,
    method: 'post',
    path,
    summary,
    guard: requirePermission('quality.write'),
    body: readJson(schema),
    response: sendJson(fileSchema, status),
    handle: ({ context, principal, body }) =>
      changeStage(context.database, principal, { operationId, body, applyChange }),
  });
}

export const qualityRoutes: Route[] = [
  defineRoute({
    operationId: 'getQualityChecklist',
    method: 'get',
    path: '/quality-files/checklist',
    summary: 'Get the checklist of new quality files',
    guard: requirePermission('quality.read'),
    response: sendJson(checklistSchema),
    handle: () => CHECKLIST,
  }),
  defineRoute({
    operationId: 'listQualityFiles',
    method: 'get',
    path: '/quality-files',
    summary: 'List and search quality files, most recently changed first',
    guard: requirePermission('quality.read'),
    query: fileListQuerySchema,
    response: sendJson(buildPageSchema(fileSchema)),
    handle: ({ context, query }) => listFiles(context.database, query),
  }),
  defineRoute({
    operationId: 'lookUpQualityFile',
    method: 'get',
    path: '/quality-files/lookup',
    summary: "Get a quality file by its device's QR code",
    guard: requirePermission('quality.read'),
    query: fileLookupQuerySchema,
    response: sendJson(fileSchema),
    handle: ({ context, query }) => getFile(context.database, query.qrCode),
  }),
  defineRoute({
    operationId: 'createQualityFile',
    method: 'post',
    path: '/quality-files',
    summary: "Create a device's quality file unless it has one, optionally registering the device",
    guard: requirePermission('quality.write'),
    body: readJson(newFileSchema),
    response: sendJson(fileSchema, 201),
    handle: ({ context, principal, body }) => createFile(context.database, principal, body),
  }),
  defineStageRoute({
    operationId: 'addQualityPhoto',
    path: '/quality-files/photos',
    summary: "Add an uploaded photo to a component of an open stage. id becomes the photo's id",
    schema: newPhotoSchema,
    applyChange: addPhoto,
    status: 201,
  }),
  defineStageRoute({
    operationId: 'removeQualityPhoto',
    path: '/quality-files/photos/remove',
    summary: 'Remove a photo from an open stage',
    schema: photoRemovalSchema,
    applyChange: removePhoto,
  }),
  defineStageRoute({
    operationId: 'editQualityNote',
    path: '/quality-files/stages/note',
    summary: 'Edit the note of an open stage',
    schema: noteEditSchema,
    applyChange: editNote,
  }),
  defineStageRoute({
    operationId: 'completeQualityStage',
    path: '/quality-files/stages/complete',
    summary: 'Complete and lock a stage. 422 lists the components without a photo',
    schema: stageTransitionSchema,
    applyChange: completeStage,
  }),
  defineStageRoute({
    operationId: 'reopenQualityStage',
    path: '/quality-files/stages/reopen',
    summary: 'Reopen a completed stage',
    schema: stageTransitionSchema,
    applyChange: reopenStage,
  }),
];
