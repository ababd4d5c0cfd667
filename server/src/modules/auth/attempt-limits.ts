import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../../context.ts';
import { RetryLaterError } from '../../http/problems.ts';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURE_COUNTS = { account: 10, address: 100 };

type LimitKind = keyof typeof MAX_FAILURE_COUNTS;
type AttemptKeys = Record<LimitKind, string>;

function createLimiter({ pool }: Context, kind: LimitKind): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: kind,
    points: MAX_FAILURE_COUNTS[kind],
    duration: WINDOW_SECONDS,
  });
}

/** Hashed because an unknown identifier may be a password typed into the wrong field. */
function hashAccountKey(accountKey: string): string {
  return hash('sha256', accountKey);
}

export async function resetAccountAttempts(context: Context, accountKey: string): Promise<void> {
  await createLimiter(context, 'account').delete(hashAccountKey(accountKey));
}

/**
 * Runs `checkPassword` unless the account or the client address has too many recent failures.
 * An attempt is counted before the check, so that parallel requests cannot exceed the limit.
 */
export async function limitPasswordAttempts(
  context: Context,
  keys: AttemptKeys,
  checkPassword: () => Promise<boolean>,
): Promise<boolean> {
  const addressLimiter = createLimiter(context, 'address');
  try {
    await addressLimiter.consume(keys.address);
    await createLimiter(context, 'account').consume(hashAccountKey(keys.account));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const delaySeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new RetryLaterError(429, 'too_many_attempts', 'Too many failed attempts', delaySeconds);
  }

  const isCorrect = await checkPassword();
  if (isCorrect) {
    await addressLimiter.reward(keys.address);
    await resetAccountAttempts(context, keys.account);
  }
  return isCorrect;
}
