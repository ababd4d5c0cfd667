import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

declare module 'express-serve-static-core' {
  interface Locals {
    /** The cause of a 5xx response. */
    error?: Error;
  }
}

/** Logs each request when it ends, without its headers (tokens) or query string (customer data). */
export function logRequests(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = Date.now();
    response.on('close', () => {
      const { statusCode, writableFinished, locals } = response;
      const entry = {
        req: { method, path },
        res: { statusCode },
        // A database error's other properties can hold row values.
        err: locals.error && { message: locals.error.message, stack: locals.error.stack },
        responseTime: Date.now() - startTime,
      };
      if (statusCode >= 500) logger.error(entry, 'request errored');
      else logger.info(entry, writableFinished ? 'request completed' : 'request aborted');
    });
    next();
  };
}
