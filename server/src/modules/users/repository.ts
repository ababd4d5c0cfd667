import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { translateUniqueViolation } from '../../database/constraints.ts';
import { fetchPage, type Page, type PageQuery } from '../../database/pagination.ts';
import { normalizeIdentifier } from './identifiers.ts';
import type { User } from './schemas.ts';
import type { UserTables } from './tables.ts';

export const USER_COLUMNS = [
  'users.id',
  'users.name',
  'users.email',
  'users.phone',
  'users.roles',
  'users.isActive',
  'users.createdAt',
] as const;

const UNIQUE_FIELDS = { users_email_key: 'email', users_phone_key: 'phone' };

export function insertUser(
  database: Database,
  values: Insertable<UserTables['users']>,
): Promise<User> {
  return database
    .insertInto('users')
    .values(values)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(translateUniqueViolation(UNIQUE_FIELDS));
}

export function updateUserRow(
  database: Database,
  id: string,
  changes: Updateable<UserTables['users']>,
): Promise<User | undefined> {
  return database
    .updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returning(USER_COLUMNS)
    .executeTakeFirst()
    .catch(translateUniqueViolation(UNIQUE_FIELDS));
}

export function findUser(database: Database, id: string): Promise<User | undefined> {
  return database.selectFrom('users').select(USER_COLUMNS).where('id', '=', id).executeTakeFirst();
}

/** @param identifier A phone number or e-mail address in any letter case or spacing. */
export function findUserByIdentifier(
  database: Database,
  identifier: string,
): Promise<User | undefined> {
  const normalizedIdentifier = normalizeIdentifier(identifier);
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where(normalizedIdentifier.includes('@') ? 'email' : 'phoneDigits', '=', normalizedIdentifier)
    .executeTakeFirst();
}

/** Returns undefined for a deactivated user. */
export async function findPasswordHash(
  database: Database,
  id: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', id)
    .where('isActive', '=', true)
    .executeTakeFirst();
  return row?.passwordHash;
}

export function listUsers(database: Database, query: PageQuery): Promise<Page<User>> {
  return fetchPage(
    database.selectFrom('users').select(USER_COLUMNS),
    { direction: 'asc', columns: ['users.email'], getValues: (user) => [user.email] },
    query,
  );
}
