import { readMultipart } from '../../http/request-bodies.ts';
import { sendJson, sendStoredFile } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { requirePermission, requireUser } from '../auth/guards.ts';
import { MAX_UPLOAD_BYTES, mediaSchema, mediaUploadSchema } from './schemas.ts';
import { getMediaFile, getThumbnailFile, storeUpload } from './service.ts';

export const mediaRoutes: Route[] = [
  defineRoute({
    operationId: 'uploadMedia',
    method: 'post',
    path: '/media',
    summary: 'Upload a photo, stored at up to 1600 px, or a video of up to 60 s and 50 MB',
    guard: requirePermission('media.upload'),
    body: readMultipart(mediaUploadSchema, MAX_UPLOAD_BYTES),
    response: sendJson(mediaSchema, 201),
    handle: ({ context, principal, body }) => storeUpload(context, principal, body),
  }),
  defineRoute({
    operationId: 'getMedia',
    method: 'get',
    path: '/media/:id',
    summary: 'Download a photo or video, as its uploader or as a reader of its record',
    guard: requireUser(),
    params: idParamsSchema,
    response: sendStoredFile('*/*'),
    handle: ({ context, principal, params }) => getMediaFile(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'getMediaThumbnail',
    method: 'get',
    path: '/media/:id/thumbnail',
    summary: "Download a photo's square thumbnail",
    guard: requireUser(),
    params: idParamsSchema,
    response: sendStoredFile('image/jpeg'),
    handle: ({ context, principal, params }) => getThumbnailFile(context, principal, params.id),
  }),
];
