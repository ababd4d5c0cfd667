import { type Expression, sql, type SqlBool } from 'kysely';

/** Matches rows where `column` equals `value`. An undefined `value` matches all rows. */
export function buildOptionalFilter(
  column: string,
  value: string | undefined,
): Expression<SqlBool> {
  return value === undefined ? sql.lit(true) : sql<SqlBool>`${sql.ref(column)} = ${value}`;
}
