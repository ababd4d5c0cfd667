import { z } from 'zod';
import type { ResponseWriter } from './route.ts';

export type StoredFile = {
  /** Relative to MEDIA_DIRECTORY. */
  relativePath: string;
  mediaType: string;
};

export function sendJson<Result>(
  schema: z.ZodType<Result>,
  status: 200 | 201 = 200,
): ResponseWriter<Result> {
  return {
    status,
    content: { mediaType: 'application/json', schema },
    write: (_context, response, result) => {
      response.status(status).json(result);
    },
  };
}

/** Sends text that is already the JSON form of `schema`. */
export function sendJsonText(schema: z.ZodType): ResponseWriter<string> {
  return {
    ...sendJson(schema),
    write: (_context, response, json) => {
      response.type('json').send(json);
    },
  };
}

/** Sends `version` as the ETag, and answers 304 if the client already has that version. */
export function sendVersionedJson<Result extends { version: string }>(
  schema: z.ZodType<Result>,
): ResponseWriter<Result> {
  return {
    ...sendJson(schema),
    write: (_context, response, result) => {
      const etag = `W/"${result.version}"`;
      response.set('ETag', etag);
      // Express's own freshness check is skipped when the HTTP client adds Cache-Control: no-cache.
      if (response.req.get('If-None-Match') === etag) response.status(304).end();
      else response.json(result);
    },
  };
}

export function sendNoContent(): ResponseWriter<void> {
  return {
    status: 204,
    write: (_context, response) => {
      response.status(204).end();
    },
  };
}

/** Streams a file from the media directory, with support for Range requests. */
export function sendStoredFile(documentedMediaType: string): ResponseWriter<StoredFile> {
  return {
    status: 200,
    content: { mediaType: documentedMediaType, schema: z.string().meta({ format: 'binary' }) },
    write: ({ config }, response, file) => {
      response.type(file.mediaType).sendFile(file.relativePath, { root: config.mediaDirectory });
    },
  };
}
