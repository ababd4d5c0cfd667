import type { Request } from 'express';
import type { Context } from '../../context.ts';
import { ForbiddenError, UnauthorizedError } from '../../http/problems.ts';
import type { Guard } from '../../http/route.ts';
import type { User } from '../users/schemas.ts';
import { hasPermission, type Permission, ROLES } from './permissions.ts';
import { findSessionUsers } from './repository.ts';
import { createTokenLookup } from './token-lookup.ts';

const findUser = createTokenLookup(findSessionUsers);

async function authenticateUser(context: Context, request: Request): Promise<User> {
  const user = await findUser(context, request);
  if (!user) throw new UnauthorizedError('invalid_token', 'The token is expired or revoked');
  return user;
}

export function allowAnonymous(): Guard<null> {
  return {
    securityScheme: null,
    description: 'No token is required.',
    authorize: () => Promise.resolve(null),
  };
}

export function requireUser(): Guard<User> {
  return { securityScheme: 'userToken', description: 'Roles: any.', authorize: authenticateUser };
}

export function requirePermission(permission: Permission): Guard<User> {
  const allowedRoles = ROLES.filter((role) => hasPermission([role], permission));
  return {
    securityScheme: 'userToken',
    description: `Roles: ${allowedRoles.join(', ')}.`,
    authorize: async (context, request) => {
      const user = await authenticateUser(context, request);
      if (!hasPermission(user.roles, permission)) throw new ForbiddenError(permission);
      return user;
    },
  };
}
