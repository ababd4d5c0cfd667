import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { buildOptionalFilter } from '../../database/filters.ts';
import { fetchPage, type Page } from '../../database/pagination.ts';
import type { Tables } from '../../database/tables.ts';
import { buildHashedScopeFilter, buildScopeFilter } from '../auth/scope.ts';
import { buildTextOrPhoneFilter } from '../customers/search.ts';
import type { User } from '../users/schemas.ts';
import type { NewServiceOrder, OrderCounts, OrderListQuery, ServiceOrder } from './schemas.ts';

/** Selects no columns from the orders that `user` may read. */
function selectReadableOrders(
  database: Database,
  user: User,
): SelectQueryBuilder<Tables, 'serviceOrders', object> {
  return database
    .selectFrom('serviceOrders')
    .where(buildScopeFilter(user, 'orders.read', 'serviceOrders.customerId'));
}

function selectOrders(
  database: Database,
  user: User,
): SelectQueryBuilder<Tables, 'serviceOrders', ServiceOrder> {
  return selectReadableOrders(database, user)
    .innerJoin('devices', 'devices.id', 'serviceOrders.deviceId')
    .leftJoin('customers', 'customers.id', 'serviceOrders.customerId')
    .select((builder) => {
      const userName = builder.selectFrom('users').select('users.name');
      return [
        'serviceOrders.id',
        'serviceOrders.orderNo',
        'serviceOrders.deviceId',
        'devices.serialNo',
        'devices.model',
        'serviceOrders.customerId',
        'customers.companyName',
        'customers.contactPhone',
        'serviceOrders.fault',
        'serviceOrders.engineerId',
        'serviceOrders.status',
        'serviceOrders.openedAt',
        'serviceOrders.startedAt',
        'serviceOrders.closedAt',
        'serviceOrders.closedBy',
        'serviceOrders.closingNote',
        userName.whereRef('users.id', '=', 'serviceOrders.engineerId').as('engineerName'),
        'serviceOrders.openedBy',
        userName.whereRef('users.id', '=', 'serviceOrders.openedBy').as('openedByName'),
        userName.whereRef('users.id', '=', 'serviceOrders.closedBy').as('closedByName'),
      ];
    });
}

export function listOrders(
  database: Database,
  user: User,
  query: OrderListQuery,
): Promise<Page<ServiceOrder>> {
  const isMine = sql<SqlBool>`coalesce(engineer_id, opened_by) = ${user.id}`;
  return fetchPage(
    selectOrders(database, user)
      .where(buildHashedScopeFilter(user, 'orders.read', 'serviceOrders.customerId'))
      .where(
        buildTextOrPhoneFilter('serviceOrders.searchText', 'serviceOrders.foldedPhone', query.q),
      )
      .where(buildOptionalFilter('serviceOrders.status', query.status))
      .where(buildOptionalFilter('serviceOrders.deviceId', query.deviceId))
      .where(query.filter === 'mine' ? isMine : sql.lit(true)),
    {
      direction: 'desc',
      columns: ['serviceOrders.openedAt', 'serviceOrders.id'],
      getValues: (order) => [order.openedAt, order.id],
    },
    query,
  );
}

export function findOrder(
  database: Database,
  user: User,
  id: string,
): Promise<ServiceOrder | undefined> {
  return selectOrders(database, user).where('serviceOrders.id', '=', id).executeTakeFirst();
}

export function countOrders(database: Database, user: User): Promise<OrderCounts> {
  return selectReadableOrders(database, user)
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('status', '=', 'open').as('open'),
      fn.countAll<number>().filterWhere('status', '=', 'in_progress').as('inProgress'),
    ])
    .where('status', 'in', ['open', 'in_progress'])
    .executeTakeFirstOrThrow();
}

export async function insertOrder(
  database: Database,
  values: NewServiceOrder & { customerId: string | null; openedBy: string },
): Promise<void> {
  await database.insertInto('serviceOrders').values(values).execute();
}

/** Assigns the order to `userId` and starts it, if it is open. */
export async function recordStart(database: Database, id: string, userId: string): Promise<void> {
  await database
    .updateTable('serviceOrders')
    .set({ status: 'in_progress', engineerId: userId, startedAt: new Date().toISOString() })
    .where('id', '=', id)
    .where('status', '=', 'open')
    .execute();
}

/** Closes the order unless it is closed. An order without an engineer is assigned to `userId`. */
export async function recordClosure(
  database: Database,
  id: string,
  userId: string,
  note: string,
): Promise<void> {
  await database
    .updateTable('serviceOrders')
    .set((builder) => ({
      status: 'closed',
      engineerId: builder.fn.coalesce('engineerId', builder.val(userId)),
      closedBy: userId,
      closedAt: new Date().toISOString(),
      closingNote: note,
    }))
    .where('id', '=', id)
    .where('status', '!=', 'closed')
    .execute();
}
