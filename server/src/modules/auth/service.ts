import type { Context } from '../../context.ts';
import { UnauthorizedError, ValidationError } from '../../http/problems.ts';
import { normalizeIdentifier } from '../users/identifiers.ts';
import { findPasswordHash, findUserByIdentifier, updateUserRow } from '../users/repository.ts';
import type { User } from '../users/schemas.ts';
import { limitPasswordAttempts } from './attempt-limits.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { listPermissions } from './permissions.ts';
import { deleteUserSessions, insertSession } from './repository.ts';
import type { Credentials, CurrentUser, PasswordChange, Session } from './schemas.ts';
import { generateToken, hashToken } from './tokens.ts';

export function buildCurrentUser(user: User): CurrentUser {
  return { ...user, permissions: listPermissions(user.roles) };
}

export async function signIn(
  context: Context,
  { identifier, password }: Credentials,
  clientAddress: string,
): Promise<Session> {
  const { database } = context;
  const user = await findUserByIdentifier(database, identifier);
  const passwordHash = user && (await findPasswordHash(database, user.id));

  const isCorrect = await limitPasswordAttempts(
    context,
    { account: user?.id ?? normalizeIdentifier(identifier), address: clientAddress },
    () => verifyPassword(passwordHash, password),
  );
  if (!user || !isCorrect) {
    throw new UnauthorizedError('invalid_credentials', 'identifier or password is incorrect');
  }

  const token = generateToken();
  await insertSession(database, user.id, hashToken(token));
  return { token, user: buildCurrentUser(user) };
}

/** Changes the password and revokes the user's sessions other than `client.token`. */
export async function changePassword(
  context: Context,
  user: User,
  { currentPassword, newPassword }: PasswordChange,
  client: { token: string; address: string },
): Promise<void> {
  const currentHash = await findPasswordHash(context.database, user.id);
  const [isCorrect, passwordHash] = await Promise.all([
    limitPasswordAttempts(context, { account: user.id, address: client.address }, () =>
      verifyPassword(currentHash, currentPassword),
    ),
    hashPassword(newPassword),
  ]);
  if (!isCorrect) {
    const error = { path: 'currentPassword', message: 'currentPassword is incorrect' };
    throw new ValidationError([error], 'incorrect_password');
  }

  await context.database.transaction().execute(async (transaction) => {
    await updateUserRow(transaction, user.id, { passwordHash });
    await deleteUserSessions(transaction, user.id, hashToken(client.token));
  });
}
