import type { Database } from '../../database/connection.ts';
import { translateUniqueViolation } from '../../database/constraints.ts';
import { fetchPage, mapPage, type Page, type PageQuery } from '../../database/pagination.ts';
import type { Manual, NewManual } from './schemas.ts';

function mapManual(row: Omit<Manual, 'path'>): Manual {
  return { ...row, path: `/manuals/${row.id}/file` };
}

export async function listManuals(database: Database, query: PageQuery): Promise<Page<Manual>> {
  const page = await fetchPage(
    database.selectFrom('manuals').selectAll(),
    { direction: 'asc', columns: ['model', 'title'], getValues: (row) => [row.model, row.title] },
    query,
  );
  return mapPage(page, mapManual);
}

export async function insertManual(
  database: Database,
  { model, title }: NewManual,
  sizeBytes: number,
): Promise<Manual> {
  const row = await database
    .insertInto('manuals')
    .values({ model, title, sizeBytes })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(translateUniqueViolation({ manuals_title_key: 'title' }));
  return mapManual(row);
}

export async function hasManual(database: Database, id: string): Promise<boolean> {
  const row = await database
    .selectFrom('manuals')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns false if no manual has `id`. */
export async function deleteManualRow(database: Database, id: string): Promise<boolean> {
  const result = await database.deleteFrom('manuals').where('id', '=', id).executeTakeFirst();
  return result.numDeletedRows > 0;
}
