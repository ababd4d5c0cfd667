import type { Request } from 'express';
import type { Context } from '../../context.ts';
import { createBatcher } from '../../database/batcher.ts';
import { hashToken, readBearerToken } from './tokens.ts';

export type TokenHolder<Principal> = Principal & { tokenHash: Buffer };

/**
 * Returns a function that finds the holder of a request's bearer token. Concurrent requests share
 * one query. Nothing is cached, so a revocation applies to the next request in every process.
 */
export function createTokenLookup<Holder extends TokenHolder<object>>(
  findHolders: (context: Context, tokenHashes: Buffer[]) => Promise<Holder[]>,
): (context: Context, request: Request) => Promise<Omit<Holder, 'tokenHash'> | undefined> {
  const findPrincipalsByHash = createBatcher(
    async (context, tokenHashes: Buffer[]) => {
      const holders = await findHolders(context, tokenHashes);
      return new Map(
        holders.map(({ tokenHash, ...principal }) => [tokenHash.toString('hex'), principal]),
      );
    },
    { maxConcurrency: 2, maxBatchSize: 500 },
  );

  return async (context, request) => {
    const tokenHash = hashToken(readBearerToken(request));
    const principalsByHash = await findPrincipalsByHash(context, [tokenHash]);
    return principalsByHash.get(tokenHash.toString('hex'));
  };
}
