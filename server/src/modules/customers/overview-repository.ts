import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { fetchPage, type Page } from '../../database/pagination.ts';
import type { Tables } from '../../database/tables.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import { getServiceDueThreshold } from '../devices/status.ts';
import { selectDueFollowUps, selectLatestFollowUp } from '../follow-ups/repository.ts';
import type { User } from '../users/schemas.ts';
import { CUSTOMER_COLUMNS } from './repository.ts';
import type { CustomerListQuery, CustomerOverview } from './schemas.ts';
import { buildTextOrPhoneFilter } from './search.ts';

export type OverviewRow = CustomerOverview & { foldedName: string };

function buildFavouriteFilter(user: User): Expression<boolean> {
  return sql<boolean>`customers.id IN (SELECT customer_id FROM favourites WHERE user_id = ${user.id})`;
}

/** Selects the customers that `user` may read. */
function selectOverviews(
  database: Database,
  user: User,
  today: string,
): SelectQueryBuilder<Tables, 'customers', OverviewRow> {
  return database
    .selectFrom('customers')
    .select([...CUSTOMER_COLUMNS, 'customers.foldedName'])
    .select((builder) => {
      const deviceCount = builder
        .selectFrom('devices')
        .select(builder.fn.countAll<number>().as('count'))
        .whereRef('devices.customerId', '=', 'customers.id');
      const serviceDueCount = deviceCount.where(
        'nextMaintenanceAt',
        '<=',
        getServiceDueThreshold(today),
      );
      return [
        builder.parens(buildFavouriteFilter(user)).as('isFavourite'),
        deviceCount.$asScalar().$notNull().as('deviceCount'),
        serviceDueCount.$asScalar().$notNull().as('serviceDueCount'),
        selectLatestFollowUp(builder).select('date').as('lastFollowUpDate'),
        selectLatestFollowUp(builder).select('nextDate').as('nextActionDate'),
      ];
    })
    .where(buildScopeFilter(user, 'customers.manage', 'customers.id'));
}

function buildListFilter(
  database: Database,
  user: User,
  filter: CustomerListQuery['filter'],
  today: string,
): Expression<SqlBool> {
  if (filter === undefined) return sql.lit(true);
  if (filter === 'favourites') return buildFavouriteFilter(user);

  const dueCustomerIds = selectDueFollowUps(database, user, today)
    .clearSelect()
    .select('customers.id');
  return sql<SqlBool>`customers.id IN ${dueCustomerIds}`;
}

export function listOverviewRows(
  database: Database,
  user: User,
  query: CustomerListQuery,
  today: string,
): Promise<Page<OverviewRow>> {
  return fetchPage(
    selectOverviews(database, user, today)
      .where(buildTextOrPhoneFilter('customers.foldedName', 'customers.foldedPhone', query.q))
      .where(buildListFilter(database, user, query.filter, today)),
    { direction: 'asc', columns: ['customers.foldedName'], getValues: (row) => [row.foldedName] },
    query,
  );
}

export function findOverviewRow(
  database: Database,
  user: User,
  id: string,
  today: string,
): Promise<OverviewRow | undefined> {
  return selectOverviews(database, user, today).where('customers.id', '=', id).executeTakeFirst();
}
