import { z } from 'zod';
import { RetryLaterError } from './problems.ts';

const DATABASE_RETRY_SECONDS = 5;
const STORAGE_RETRY_SECONDS = 60;

// SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources), 55 (not ready) and
// 57 (shutdown), and the socket errors. PostgreSQL is the only service that the server connects to.
const DATABASE_CODE_PATTERN =
  /^(08|40|53|55|57)\w{3}$|^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$/;
// pg raises these errors without a code.
const DATABASE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;
const STORAGE_CODE_PATTERN = /^E(NOSPC|DQUOT)$/;

const failureSchema = z.object({ code: z.string().default(''), message: z.string() });

/** Returns a 503 problem if `error` means that the database is unavailable or the disk is full. */
export function findOutageProblem(error: unknown): RetryLaterError | undefined {
  const { code, message } = failureSchema.catch({ code: '', message: '' }).parse(error);

  if (STORAGE_CODE_PATTERN.test(code)) {
    return new RetryLaterError(
      503,
      'storage_full',
      'MEDIA_DIRECTORY has no free space',
      STORAGE_RETRY_SECONDS,
    );
  }
  if (DATABASE_CODE_PATTERN.test(code) || DATABASE_MESSAGE_PATTERN.test(message)) {
    return new RetryLaterError(
      503,
      'database_unavailable',
      'The database is unavailable',
      DATABASE_RETRY_SECONDS,
    );
  }
  return undefined;
}
