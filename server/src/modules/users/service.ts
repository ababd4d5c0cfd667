import type { Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { NotFoundError, ValidationError } from '../../http/problems.ts';
import { getPhoneDigits } from '../../utils/phone.ts';
import { resetAccountAttempts } from '../auth/attempt-limits.ts';
import { hashPassword } from '../auth/passwords.ts';
import type { Role } from '../auth/permissions.ts';
import { deleteUserSessions } from '../auth/repository.ts';
import { findUser, insertUser, updateUserRow } from './repository.ts';
import type { NewUser, User, UserChanges } from './schemas.ts';

export async function createUser(
  { database }: Context,
  { password, ...details }: NewUser,
): Promise<User> {
  return insertUser(database, {
    ...details,
    phoneDigits: getPhoneDigits(details.phone),
    passwordHash: await hashPassword(password),
  });
}

/** A new password or a deactivation revokes all of the user's sessions. */
export async function updateUser(
  context: Context,
  id: string,
  { password, ...changes }: UserChanges,
): Promise<User> {
  const passwordHash = password && (await hashPassword(password));
  const phoneDigits = changes.phone && getPhoneDigits(changes.phone);
  if (password) await resetAccountAttempts(context, id);

  return context.database.transaction().execute(async (transaction) => {
    const user = await updateUserRow(transaction, id, { ...changes, phoneDigits, passwordHash });
    if (!user) throw new NotFoundError('User', id);

    if (password || !user.isActive) await deleteUserSessions(transaction, id);
    return user;
  });
}

/** Throws a ValidationError at `field` unless `userId` is an active user with `role` or admin. */
export async function assertAssignableUser(
  database: Database,
  userId: string,
  role: Role,
  field: string,
): Promise<void> {
  const user = await findUser(database, userId);
  if (user?.isActive && (user.roles.includes(role) || user.roles.includes('admin'))) return;

  const message = `Expected an active user with the role ${role}`;
  throw new ValidationError([{ path: field, message }]);
}
