import type { Context } from '../../context.ts';
import { UnauthorizedError } from '../../http/problems.ts';
import type { Guard } from '../../http/route.ts';
import { hashToken, readBearerToken } from '../auth/tokens.ts';
import { createBatcher } from '../ingest/batcher.ts';
import type { GatewayPrincipal } from './schemas.ts';

/** Returns the gateways that are not revoked, keyed by token hash in hexadecimal. */
async function findGateways(
  { pool }: Context,
  tokenHashes: Buffer[],
): Promise<Map<string, GatewayPrincipal>> {
  const { rows } = await pool.query<GatewayPrincipal & { tokenHash: string }>({
    name: 'find-gateways',
    text: `SELECT id, is_fleet_wide AS "isFleetWide", encode(token_hash, 'hex') AS "tokenHash"
      FROM gateways WHERE token_hash = ANY ($1) AND revoked_at IS NULL`,
    values: [tokenHashes],
  });
  return new Map(rows.map(({ tokenHash, ...gateway }) => [tokenHash, gateway]));
}

// Batched rather than cached, so that a revocation applies to the next request in every process.
const findGatewaysBatched = createBatcher(findGateways, {
  maxConcurrency: 1,
  maxBatchSize: 500,
  maxQueueSize: 5000,
});

export function requireGateway(): Guard<GatewayPrincipal> {
  return {
    securityScheme: 'gatewayToken',
    description: 'Requires a gateway token.',
    authorize: async (context, request) => {
      const tokenHash = hashToken(readBearerToken(request));
      const gateways = await findGatewaysBatched(context, [tokenHash]);
      const gateway = gateways.get(tokenHash.toString('hex'));
      if (!gateway) {
        throw new UnauthorizedError('invalid_token', 'The gateway token is unknown or revoked');
      }
      return gateway;
    },
  };
}
