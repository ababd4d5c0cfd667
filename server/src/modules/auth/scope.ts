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

/**
 * Repeats `buildScopeFilter` in a form that PostgreSQL evaluates with one hash table. A list that
 * adds it scans its index without looking up the customer of every row that it passes.
 */
export function buildHashedScopeFilter(
  ...parameters: Parameters<typeof buildScopeFilter>
): Expression<SqlBool> {
  return sql<SqlBool>`(${buildScopeFilter(...parameters)}) IS TRUE`;
}
