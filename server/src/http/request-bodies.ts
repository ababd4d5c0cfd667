import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import { z } from 'zod';
import { getTemporaryDirectory } from '../storage/files.ts';
import { PayloadTooLargeError, ProblemError } from './problems.ts';
import type { BodyReader } from './route.ts';
import { parseInput } from './schemas.ts';

const DEFAULT_MAX_JSON_BYTES = 256 * 1024;
const MULTIPART_LIMITS = { files: 1, fields: 10, fieldSize: 4096 };

/** A multipart file in the temporary directory. It is deleted after the handler unless moved. */
export type UploadedFile = Pick<Express.Multer.File, 'path' | 'size' | 'originalname'>;

export const uploadedFileSchema = z
  .custom<UploadedFile>((file) => file !== undefined, 'Expected a multipart file')
  .meta({ type: 'string', format: 'binary' });

export function readJson<Body>(
  schema: z.ZodType<Body>,
  maxBytes = DEFAULT_MAX_JSON_BYTES,
): BodyReader<Body> {
  // Any Content-Type is read as JSON: curl and Telegraf default to other types.
  const parseBody = promisify(express.json({ limit: maxBytes, type: () => true }));
  return {
    mediaType: 'application/json',
    schema,
    read: async (_context, request, response) => {
      await parseBody(request, response);
      return parseInput(schema, request.body);
    },
  };
}

function translateMultipartError(error: unknown, maxFileBytes: number): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new PayloadTooLargeError(maxFileBytes);
  }
  // A failed system call, such as a write to a full disk, is not the client's fault.
  if (!(error instanceof Error) || 'syscall' in error) return error;
  return new ProblemError(400, 'malformed_request', `Invalid multipart body: ${error.message}`);
}

/** Streams the part named `file` to disk. `schema` declares it as `file: uploadedFileSchema`. */
export function readMultipart<Body extends { file: UploadedFile }>(
  schema: z.ZodType<Body>,
  maxFileBytes: number,
): BodyReader<Body> {
  return {
    mediaType: 'multipart/form-data',
    schema,
    read: async ({ config }, request, response) => {
      const maxFieldBytes = MULTIPART_LIMITS.fields * MULTIPART_LIMITS.fieldSize;
      if (Number(request.get('Content-Length')) > maxFileBytes + maxFieldBytes) {
        throw new PayloadTooLargeError(maxFileBytes);
      }

      const upload = multer({
        dest: getTemporaryDirectory(config),
        defParamCharset: 'utf8',
        limits: { ...MULTIPART_LIMITS, fileSize: maxFileBytes },
      });
      try {
        await promisify(upload.single('file'))(request, response);
      } catch (error) {
        throw translateMultipartError(error, maxFileBytes);
      }

      try {
        return parseInput(schema, { ...request.body, file: request.file });
      } catch (error) {
        if (request.file) await rm(request.file.path);
        throw error;
      }
    },
    release: (body) => rm(body.file.path, { force: true }),
  };
}
