import type pg from 'pg';
import type { Database } from '../../database/connection.ts';
import { DAY_MS } from '../../utils/dates.ts';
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

/** Prepared because every request runs it. Never cached, so a revocation applies immediately. */
export async function findSessionUser(pool: pg.Pool, tokenHash: Buffer): Promise<User | undefined> {
  const { rows } = await pool.query<User>({
    name: 'find-session-user',
    text: `SELECT id, name, email, phone, roles, is_active AS "isActive", created_at AS "createdAt"
      FROM users
      WHERE is_active AND id = (SELECT user_id FROM sessions WHERE token_hash = $1 AND expires_at > $2)`,
    values: [tokenHash, new Date().toISOString()],
  });
  return rows[0];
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
