import { type Expression, sql, type SqlBool } from 'kysely';
import type { User } from '../users/schemas.ts';
import { getScope, type Permission } from './permissions.ts';

/**
 * Matches the rows that `user` may access under `permission`. Every query of customer-bound
 * records applies it, so that lists, counts, searches and lookups share one rule.
 */
export function buildScopeFilter(
  user: User,
  permission: Permission,
  customerIdColumn: string,
): Expression<SqlBool> {
  const scope = getScope(user.roles, permission);
  if (scope !== 'own') return sql.lit(scope === 'all');

  return sql<SqlBool>`${sql.ref(customerIdColumn)} IN (
    SELECT id FROM customers AS owned_customers WHERE owner_user_id = ${user.id}
  )`;
}
