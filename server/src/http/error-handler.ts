import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import pg from 'pg';
import { z } from 'zod';
import { findOutageProblem } from './outages.ts';
import {
  PayloadTooLargeError,
  ProblemError,
  RetryLaterError,
  ValidationError,
} from './problems.ts';

// SQLSTATE classes 22 (data exception) and 54 (limit exceeded).
const UNSTORABLE_VALUE_CODE_PATTERN = /^(22|54)/;

/** The shape of the errors that Express and its body parser raise for a bad request. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function convertToProblem(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;

  // A value that PostgreSQL cannot represent, for example a cursor of another list.
  if (error instanceof pg.DatabaseError && UNSTORABLE_VALUE_CODE_PATTERN.test(error.code ?? '')) {
    return new ValidationError([{ path: '', message: error.message }]);
  }

  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.limit !== undefined) return new PayloadTooLargeError(clientError.limit);
  if (clientError) {
    const reason = clientError.type ?? STATUS_CODES[clientError.status];
    return new ProblemError(clientError.status, 'malformed_request', `Request refused: ${reason}`);
  }

  return (
    findOutageProblem(error) ??
    new ProblemError(500, 'internal_error', 'The server failed to process the request')
  );
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);

  const problem = convertToProblem(error);
  if (problem.status >= 500 && error instanceof Error) response.locals.error = error;
  if (problem.status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (problem instanceof RetryLaterError) {
    response.set('Retry-After', String(problem.retryAfterSeconds));
  }

  response.status(problem.status).type('application/problem+json').json({
    type: 'about:blank',
    title: STATUS_CODES[problem.status],
    status: problem.status,
    code: problem.code,
    detail: problem.message,
    errors: problem.errors,
  });
}
