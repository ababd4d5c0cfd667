import { UnauthorizedError } from '../../http/problems.ts';
import type { Guard } from '../../http/route.ts';
import { hashToken, readBearerToken } from '../auth/tokens.ts';
import type { GatewayPrincipal } from './schemas.ts';

export function requireGateway(): Guard<GatewayPrincipal> {
  return {
    securityScheme: 'gatewayToken',
    description: 'Requires a gateway token.',
    authorize: async ({ pool }, request) => {
      const { rows } = await pool.query<GatewayPrincipal>({
        name: 'find-gateway',
        text: `SELECT id, is_fleet_wide AS "isFleetWide" FROM gateways
          WHERE token_hash = $1 AND revoked_at IS NULL`,
        values: [hashToken(readBearerToken(request))],
      });
      const [gateway] = rows;
      if (!gateway) {
        throw new UnauthorizedError('invalid_token', 'The gateway token is unknown or revoked');
      }
      return gateway;
    },
  };
}
