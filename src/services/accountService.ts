import type { Credentials, CurrentUser, PasswordChange, Session } from '../types/api';
import { requestJson } from './apiClient';

export function createSession(credentials: Credentials): Promise<Session> {
  return requestJson({ method: 'post', url: '/auth/login', data: credentials });
}

export function revokeSession(): Promise<void> {
  return requestJson({ method: 'post', url: '/auth/logout' });
}

export function fetchCurrentUser(): Promise<CurrentUser> {
  return requestJson({ url: '/auth/me' });
}

export function changePassword(change: PasswordChange): Promise<void> {
  return requestJson({ method: 'post', url: '/auth/password', data: change });
}
