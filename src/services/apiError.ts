import type { Problem } from '../types/api';

/** `unexpected_response` is an answer that is not the API's JSON, such as a captive portal's page. */
type ApiErrorKind = 'network' | 'timeout' | 'unexpected_response' | 'http';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** 0 if there was no response. */
  readonly status: number;
  readonly problem: Partial<Problem>;

  constructor(kind: ApiErrorKind, status = 0, problem: Partial<Problem> = {}) {
    super(problem.detail ?? `Request failed: kind ${kind}, status ${status}`);
    this.kind = kind;
    this.status = status;
    this.problem = problem;
  }
}

/** True if the server answered with one of `statuses`. */
export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.kind === 'http' && statuses.includes(error.status);
}

export function hasProblemCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.problem.code === code;
}

/** True if the server refused the request, so that repeating it unchanged cannot succeed. */
export function isRejection(error: unknown): error is ApiError & { kind: 'http' } {
  return (
    error instanceof ApiError &&
    error.kind === 'http' &&
    error.status < 500 &&
    !hasStatus(error, 408, 429)
  );
}
