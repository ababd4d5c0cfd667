import { hash } from 'node:crypto';
import stringify from 'safe-stable-stringify';
import { ConflictError } from '../http/problems.ts';
import type { Database } from './connection.ts';

type IdempotentRequest = {
  /** The client-generated UUID. */
  id: string;
  userId: string;
  /** The validated request body. Key order is irrelevant. */
  content: object;
};

/**
 * Runs `write` in a transaction, once per `request.id`. A repeat waits for a concurrent first
 * attempt and then does nothing; the caller reads the stored record in both cases.
 *
 * @throws ConflictError if `request.id` was used by another user or with other content.
 */
export async function writeOnce(
  database: Database,
  request: IdempotentRequest,
  write: (transaction: Database) => Promise<void>,
): Promise<void> {
  const contentHash = hash('sha256', stringify([request.userId, request.content]), 'buffer');

  await database.transaction().execute(async (transaction) => {
    const insertedKey = await transaction
      .insertInto('idempotencyKeys')
      .values({ id: request.id, contentHash })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedKey) return write(transaction);

    const existingKey = await transaction
      .selectFrom('idempotencyKeys')
      .select('contentHash')
      .where('id', '=', request.id)
      .executeTakeFirstOrThrow();
    if (!existingKey.contentHash.equals(contentHash)) {
      throw new ConflictError('id_conflict', `id ${request.id} was used with different content`);
    }
  });
}
