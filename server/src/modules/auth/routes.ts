import { readJson } from '../../http/request-bodies.ts';
import { sendJson, sendNoContent } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { allowAnonymous, requireUser } from './guards.ts';
import { deleteSession, extendSession } from './repository.ts';
import {
  credentialsSchema,
  currentUserSchema,
  passwordChangeSchema,
  sessionSchema,
} from './schemas.ts';
import { buildCurrentUser, changePassword, signIn } from './service.ts';
import { hashToken, readBearerToken } from './tokens.ts';

export const authRoutes: Route[] = [
  defineRoute({
    operationId: 'signIn',
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a phone number or e-mail address',
    guard: allowAnonymous(),
    body: readJson(credentialsSchema),
    response: sendJson(sessionSchema),
    handle: ({ context, body, request }) => signIn(context, body, request.ip ?? ''),
  }),
  defineRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the token of this request',
    guard: requireUser(),
    response: sendNoContent(),
    handle: ({ context, request }) =>
      deleteSession(context.database, hashToken(readBearerToken(request))),
  }),
  defineRoute({
    operationId: 'getCurrentUser',
    method: 'get',
    path: '/auth/me',
    summary: 'Get the signed-in user, and extend the token to 30 days from now',
    guard: requireUser(),
    response: sendJson(currentUserSchema),
    handle: async ({ context, principal, request }) => {
      await extendSession(context.database, hashToken(readBearerToken(request)));
      return buildCurrentUser(principal);
    },
  }),
  defineRoute({
    operationId: 'changePassword',
    method: 'post',
    path: '/auth/password',
    summary: "Change the password and revoke the user's other tokens",
    guard: requireUser(),
    body: readJson(passwordChangeSchema),
    response: sendNoContent(),
    handle: ({ context, principal, body, request }) =>
      changePassword(context, principal, body, {
        token: readBearerToken(request),
        address: request.ip ?? '',
      }),
  }),
];
