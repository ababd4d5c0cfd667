import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { fetchPage, mapPage, type Page, type PageQuery } from '../../database/pagination.ts';
import { buildSearchFilter } from '../../database/search.ts';
import type { CommonFault, FaultCode, FaultCodeListQuery } from './schemas.ts';

function buildCodeFilter(text: string): Expression<SqlBool> {
  // Text made only of separators folds to '', which every code would contain.
  return sql<SqlBool>`strpos(folded_code, nullif(fold_fault_code(${text}), '') COLLATE "C") > 0`;
}

/** Matches if the code contains `searchText`, or each word is in the code or the title. */
function buildFaultCodeFilter(searchText: string | undefined): Expression<SqlBool> {
  if (!searchText) return sql.lit(true);

  const builder = expressionBuilder();
  const wordFilters = searchText
    .split(/\s+/)
    .map((word) => builder.or([buildCodeFilter(word), buildSearchFilter('foldedTitle', word)]));
  return builder.or([buildCodeFilter(searchText), builder.and(wordFilters)]);
}

export async function listFaultCodes(
  database: Database,
  query: FaultCodeListQuery,
): Promise<Page<FaultCode>> {
  const page = await fetchPage(
    database.selectFrom('faultCodes').selectAll().where(buildFaultCodeFilter(query.q)),
    { direction: 'asc', columns: ['foldedCode'], getValues: (row) => [row.foldedCode] },
    query,
  );
  return mapPage(page, ({ code, title, cause, remedy }) => ({ code, title, cause, remedy }));
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

export async function listCommonFaults(
  database: Database,
  query: PageQuery,
): Promise<Page<CommonFault>> {
  const page = await fetchPage(
    database.selectFrom('commonFaults').selectAll(),
    { direction: 'asc', columns: ['foldedSymptom'], getValues: (row) => [row.foldedSymptom] },
    query,
  );
  return mapPage(page, ({ id, symptom, causes, checks }) => ({
    id,
    symptom,
    causes: splitLines(causes),
    checks: splitLines(checks),
  }));
}
