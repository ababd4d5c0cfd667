import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { buildOptionalFilter } from '../../database/filters.ts';
import { fetchPage, type Page } from '../../database/pagination.ts';
import type { Tables } from '../../database/tables.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { User } from '../users/schemas.ts';
import type { Alert, AlertCountQuery, AlertCounts, AlertListQuery } from './schemas.ts';

/** Selects the alerts that `user` may read. */
function selectAlerts(
  database: Database,
  user: User,
  { deviceId, type }: AlertCountQuery = {},
): SelectQueryBuilder<Tables, 'alerts', Alert> {
  return database
    .selectFrom('alerts')
    .innerJoin('devices', 'devices.id', 'alerts.deviceId')
    .leftJoin('customers', 'customers.id', 'devices.customerId')
    .leftJoin('users', 'users.id', 'alerts.ackBy')
    .selectAll('alerts')
    .select([
      'devices.serialNo',
      'devices.model',
      'customers.companyName',
      'users.name as ackByName',
    ])
    .where(buildScopeFilter(user, 'alerts.read', 'devices.customerId'))
    .where(buildOptionalFilter('alerts.deviceId', deviceId))
    .where(buildOptionalFilter('alerts.type', type));
}

export function listAlerts(
  database: Database,
  user: User,
  query: AlertListQuery,
): Promise<Page<Alert>> {
  return fetchPage(
    selectAlerts(database, user, query).where(buildOptionalFilter('alerts.status', query.status)),
    {
      direction: 'desc',
      columns: ['alerts.raisedAt', 'alerts.id'],
      getValues: (alert) => [alert.raisedAt, alert.id],
    },
    query,
  );
}

export function findAlert(database: Database, user: User, id: string): Promise<Alert | undefined> {
  return selectAlerts(database, user).where('alerts.id', '=', id).executeTakeFirst();
}

export function countAlerts(
  database: Database,
  user: User,
  query: AlertCountQuery,
): Promise<AlertCounts> {
  return selectAlerts(database, user, query)
    .clearSelect()
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('alerts.status', '=', 'open').as('open'),
      fn.countAll<number>().filterWhere('alerts.status', '=', 'acknowledged').as('acknowledged'),
    ])
    .where('alerts.clearedAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Records the acknowledgement unless the alert already has one. */
export async function recordFirstAcknowledgement(
  database: Database,
  id: string,
  userId: string,
  note: string,
): Promise<void> {
  await database
    .updateTable('alerts')
    .set({ ackBy: userId, ackAt: new Date().toISOString(), ackNote: note || null })
    .where('id', '=', id)
    .where('ackAt', 'is', null)
    .execute();
}
