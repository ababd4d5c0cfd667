import type { RequestHandler } from 'express';
import { RetryLaterError } from './problems.ts';

export const MAX_CONCURRENT_REQUESTS = 512;
const RETRY_SECONDS = 2;

/** Answers 503 while MAX_CONCURRENT_REQUESTS are in progress, so that no queue grows without bound. */
export function shedExcessLoad(): RequestHandler {
  let activeRequestCount = 0;

  return (_request, response, next) => {
    if (activeRequestCount >= MAX_CONCURRENT_REQUESTS) {
      throw new RetryLaterError(
        503,
        'overloaded',
        'The server is at its request limit',
        RETRY_SECONDS,
      );
    }
    activeRequestCount += 1;
    response.on('close', () => {
      activeRequestCount -= 1;
    });
    next();
  };
}
