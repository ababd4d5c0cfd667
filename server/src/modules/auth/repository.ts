import type { Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DAY_MS } from '../../utils/dates.ts';
import type { User } from '../users/schemas.ts';
import type { TokenHolder } from './token-lookup.ts';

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

/** Returns the active user of each unexpired session. Prepared because every request runs it. */
export async function findSessionUsers(
  { pool }: Context,
  tokenHashes: Buffer[],
): Promise<TokenHolder<User>[]> {
  // The subquery hides the array's length, for which PostgreSQL would plan each execution anew.
  const { rows } = await pool.query<TokenHolder<User>>({
    name: 'find-session-users',
    text: `SELECT token_hash AS "tokenHash", id, name, email, phone, roles,
        is_active AS "isActive", created_at AS "createdAt"
      FROM sessions JOIN users ON users.id = user_id
      WHERE token_hash = ANY ((SELECT $1::bytea[])::bytea[]) AND expires_at > $2 AND is_active`,
    values: [tokenHashes, new Date().toISOString()],
  });
  return rows;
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
