import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { fetchPage, mapPage, type Page } from '../../database/pagination.ts';
import { buildSearchFilter } from '../../database/search.ts';
import type { CommissioningOption, OptionQuery } from './schemas.ts';

/** Searches every customer, so it returns no contact details and no owner. */
export async function listCustomerOptions(
  database: Database,
  query: OptionQuery,
): Promise<Page<CommissioningOption>> {
  const page = await fetchPage(
    database
      .selectFrom('customers')
      .select(['id', 'companyName', 'foldedName'])
      .where(buildSearchFilter('foldedName', query.q)),
    { direction: 'asc', columns: ['foldedName'], getValues: (row) => [row.foldedName] },
    query,
  );
  return mapPage(page, ({ id, companyName }) => ({ id, name: companyName }));
}

export async function listEngineerOptions(
  database: Database,
  query: OptionQuery,
): Promise<Page<CommissioningOption>> {
  const engineers = database
    .selectFrom('users')
    .select(['id', 'name', sql<string>`fold_text(name)`.as('foldedName')])
    .where('isActive', '=', true)
    .where(sql<boolean>`'engineer' = ANY(roles)`);

  const page = await fetchPage(
    database
      .selectFrom(engineers.as('engineers'))
      .selectAll()
      .where(buildSearchFilter('foldedName', query.q)),
    {
      direction: 'asc',
      columns: ['foldedName', 'id'],
      getValues: (row) => [row.foldedName, row.id],
    },
    query,
  );
  return mapPage(page, ({ id, name }) => ({ id, name }));
}
