import { type Expression, sql, type SqlBool } from 'kysely';

const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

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

  // Text without a trigram would read the whole trigram index, which takes several times as long
  // as reading the table. The index does not apply to another collation; LIKE's result is the same.
  const collation = TRIGRAM_PATTERN.test(searchText) ? sql`` : sql`COLLATE "C"`;
  return sql<SqlBool>`${sql.ref(foldedColumn)} ${collation} LIKE build_search_pattern(${searchText})`;
}
