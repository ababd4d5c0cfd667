export type FieldError = { path: string; message: string };

/** An expected failure, sent to the client as RFC 9457 problem details. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly errors?: FieldError[],
  ) {
    super(detail);
  }
}

export class UnauthorizedError extends ProblemError {
  constructor(code: 'invalid_token' | 'invalid_credentials', detail: string) {
    super(401, code, detail);
  }
}

/** The user lacks a role. A record outside the user's scope is a NotFoundError instead. */
export class ForbiddenError extends ProblemError {
  constructor(permission: string) {
    super(403, 'forbidden', `The user's roles do not grant the permission ${permission}`);
  }
}

export class NotFoundError extends ProblemError {
  constructor(resource: string, identifier: string, code = 'not_found') {
    super(404, code, `${resource} "${identifier}" was not found`);
  }
}

export class ConflictError extends ProblemError {
  constructor(code: string, detail: string, errors?: FieldError[]) {
    super(409, code, detail, errors);
  }
}

export class PayloadTooLargeError extends ProblemError {
  constructor(maxBytes: number) {
    super(413, 'payload_too_large', `The request exceeds the limit of ${maxBytes} bytes`);
  }
}

export class ValidationError extends ProblemError {
  constructor(errors: FieldError[], code = 'invalid_input') {
    super(422, code, 'The request contains invalid values', errors);
  }
}

/** A temporary refusal, sent with a Retry-After header. */
export class RetryLaterError extends ProblemError {
  constructor(
    status: 429 | 503,
    code: string,
    detail: string,
    readonly retryAfterSeconds: number,
  ) {
    super(status, code, detail);
  }
}
