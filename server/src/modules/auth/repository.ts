import type { Database } from '../../database/connection.ts';
import { DAY_MS } from '../../utils/dates.ts';
import { USER_COLUMNS } from '../users/repository.ts';
import type { User } from '../users/schemas.ts';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

function getSessionExpiry(): string {
  return new Date(Date.now() + SESSION_LIFETIME_MS).toISOString();
}

export async function insertSession(
  database: Database,
  userId: string,
  tokenHash: Buffer,
): Promise<void> {
  await database
    .insertInto('sessions')
    .values({ tokenHash, userId, expiresAt: getSessionExpiry() })
    .execute();
}

export async function extendSession(database: Database, tokenHash: Buffer): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ expiresAt: getSessionExpiry() })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export function findSessionUser(database: Database, tokenHash: Buffer): Promise<User | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(USER_COLUMNS)
    .where('sessions.tokenHash', '=', tokenHash)
    .where('sessions.expiresAt', '>', new Date().toISOString())
    .where('users.isActive', '=', true)
    .executeTakeFirst();
}

export async function deleteSession(database: Database, tokenHash: Buffer): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteUserSessions(
  database: Database,
  userId: string,
  retainedTokenHash: Buffer | null = null,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', 'is distinct from', retainedTokenHash)
    .execute();
}

export async function deleteExpiredAuthRows(database: Database): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<', new Date().toISOString()).execute();
  await database.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}
