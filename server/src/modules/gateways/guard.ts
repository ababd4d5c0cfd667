import type { Context } from '../../context.ts';
import { UnauthorizedError } from '../../http/problems.ts';
import type { Guard } from '../../http/route.ts';
import { createTokenLookup, type TokenHolder } from '../auth/token-lookup.ts';
import type { GatewayPrincipal } from './schemas.ts';

async function findUnrevokedGateways(
  { pool }: Context,
  tokenHashes: Buffer[],
): Promise<TokenHolder<GatewayPrincipal>[]> {
  const { rows } = await pool.query<TokenHolder<GatewayPrincipal>>({
    name: 'find-gateways',
    text: `SELECT token_hash AS "tokenHash", id, is_fleet_wide AS "isFleetWide"
      FROM gateways WHERE token_hash = ANY ($1) AND revoked_at IS NULL`,
    values: [tokenHashes],
  });
  return rows;
}

const findGateway = createTokenLookup(findUnrevokedGateways);

export function requireGateway(): Guard<GatewayPrincipal> {
  return {
    securityScheme: 'gatewayToken',
    description: 'Requires a gateway token.',
    authorize: async (context, request) => {
      const gateway = await findGateway(context, request);
      if (!gateway) {
        throw new UnauthorizedError('invalid_token', 'The gateway token is unknown or revoked');
      }
      return gateway;
    },
  };
}
