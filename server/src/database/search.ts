import { type Expression, sql, type SqlBool } from 'kysely';

/** Applies the database's `fold_text` to `value`, for comparison with a folded column. */
export function foldText(value: string): Expression<string> {
  return sql<string>`fold_text(${value})`;
}

/** Matches rows whose `foldedColumn` contains `searchText` literally. Empty text matches all rows. */
export function buildSearchFilter(
  foldedColumn: string,
  searchText: string | undefined,
): Expression<SqlBool> {
  if (!searchText) return sql.lit(true);
  return sql<SqlBool>`${sql.ref(foldedColumn)} LIKE build_search_pattern(${searchText})`;
}
