import { hash, randomBytes } from 'node:crypto';
import type { Request } from 'express';
import { UnauthorizedError } from '../../http/problems.ts';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so an unsalted fast hash is sufficient. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function readBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new UnauthorizedError('invalid_token', 'The Authorization header has no bearer token');
  }
  return token;
}
