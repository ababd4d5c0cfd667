import { z } from 'zod';
import { readMultipart, uploadedFileSchema } from '../../http/request-bodies.ts';
import { sendJson } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { requirePermission } from '../auth/guards.ts';
import {
  importKindSchema,
  importOptionsSchema,
  importResultSchema,
  MAX_FILE_BYTES,
} from './schemas.ts';
import { importFile } from './service.ts';

export const importRoutes: Route[] = [
  defineRoute({
    operationId: 'importFile',
    method: 'post',
    path: '/admin/imports/:kind',
    summary: 'Create or update records from a CSV or xlsx file: every row or none',
    guard: requirePermission('admin'),
    params: z.object({ kind: importKindSchema }),
    query: importOptionsSchema,
    // Strict, like the query: a misplaced or misspelled dryRun must not start a real import.
    body: readMultipart(z.strictObject({ file: uploadedFileSchema }), MAX_FILE_BYTES),
    response: sendJson(importResultSchema),
    handle: ({ context, params, query, body }) =>
      importFile(context, { kind: params.kind, filePath: body.file.path, options: query }),
  }),
];
