import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { fetchPage, type Page, type PageQuery } from '../../database/pagination.ts';
import { NotFoundError } from '../../http/problems.ts';
import { generateToken, hashToken } from '../auth/tokens.ts';
import type { Gateway, GatewayCredentials, NewGateway } from './schemas.ts';

export function createGateway(
  { database }: Context,
  { name, serialNos = [], isFleetWide = false }: NewGateway,
): Promise<GatewayCredentials> {
  const token = generateToken();
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('gateways')
      .values({ name, isFleetWide, tokenHash: hashToken(token) })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (serialNos.length > 0) {
      await transaction
        .insertInto('gatewaySerialNos')
        .values(serialNos.map((serialNo) => ({ gatewayId: id, serialNo })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return { id, token };
  });
}

export function listGateways({ database }: Context, query: PageQuery): Promise<Page<Gateway>> {
  const serialNos = sql<string[]>`ARRAY(
    SELECT serial_no FROM gateway_serial_nos WHERE gateway_id = gateways.id ORDER BY folded_serial_no
  )`;
  return fetchPage(
    database
      .selectFrom('gateways')
      .select(['id', 'name', 'isFleetWide', 'createdAt', 'revokedAt', serialNos.as('serialNos')]),
    {
      direction: 'desc',
      columns: ['createdAt', 'id'],
      getValues: (row) => [row.createdAt, row.id],
    },
    query,
  );
}

/** Applies to the gateway's next request. A repeat keeps the first `revokedAt`. */
export async function revokeGateway({ database }: Context, id: string): Promise<void> {
  const result = await database
    .updateTable('gateways')
    .set({ revokedAt: sql`coalesce(revoked_at, now())` })
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (result.numUpdatedRows === 0n) throw new NotFoundError('Gateway', id);
}
