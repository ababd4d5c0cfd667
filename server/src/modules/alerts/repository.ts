import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { buildOptionalFilter } from '../../database/filters.ts';
import { fetchPage, type Page } from '../../database/pagination.ts';
import type { Tables } from '../../database/tables.ts';
import { getScope } from '../auth/permissions.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { User } from '../users/schemas.ts';
import type { Alert, AlertCountQuery, AlertCounts, AlertListQuery } from './schemas.ts';

/** Selects no columns from the alerts that `user` may read. */
function selectReadableAlerts(
  database: Database,
  user: User,
  { deviceId, type }: AlertCountQuery = {},
): SelectQueryBuilder<Tables, 'alerts', object> {
  // A left join, because the planner removes it when the scope filter does not read it.
  return database
    .selectFrom('alerts')
    .leftJoin('devices as scopeDevices', 'scopeDevices.id', 'alerts.deviceId')
    .where(buildScopeFilter(user, 'alerts.read', 'scopeDevices.customerId'))
    .where(buildOptionalFilter('alerts.deviceId', deviceId))
    .where(buildOptionalFilter('alerts.type', type));
}

function selectAlerts(database: Database, user: User): SelectQueryBuilder<Tables, 'alerts', Alert> {
  return selectReadableAlerts(database, user)
    .innerJoin('devices', 'devices.id', 'alerts.deviceId')
    .leftJoin('customers', 'customers.id', 'devices.customerId')
    .leftJoin('users', 'users.id', 'alerts.ackBy')
    .selectAll('alerts')
    .select([
      'devices.serialNo',
      'devices.model',
      'customers.companyName',
      'users.name as ackByName',
    ]);
}

/**
 * Repeats the scope filter in a form that PostgreSQL evaluates with one hash table. A scan by time
 * then skips the alerts of other users' customers without looking up each one's device.
 */
function buildHashedDeviceFilter(user: User): Expression<SqlBool> {
  if (getScope(user.roles, 'alerts.read') !== 'own') return sql.lit(true);

  return sql<SqlBool>`(alerts.device_id IN (
    SELECT id FROM devices WHERE ${buildScopeFilter(user, 'alerts.read', 'devices.customerId')}
  )) IS TRUE`;
}

export async function listAlerts(
  database: Database,
  user: User,
  query: AlertListQuery,
): Promise<Page<Alert>> {
  // A sales user's page is sorted out of thousands of alerts, so it is found in the indexes alone.
  const { items: keys, nextCursor } = await fetchPage(
    selectReadableAlerts(database, user, query)
      .select(['alerts.id', 'alerts.raisedAt'])
      .where(query.deviceId === undefined ? buildHashedDeviceFilter(user) : sql.lit(true))
      .where(buildOptionalFilter('alerts.status', query.status)),
    {
      direction: 'desc',
      columns: ['alerts.raisedAt', 'alerts.id'],
      getValues: (alert) => [alert.raisedAt, alert.id],
    },
    query,
  );
  const items = await selectAlerts(database, user)
    .where(sql<SqlBool>`alerts.id = ANY (${keys.map(({ id }) => id)})`)
    .orderBy('alerts.raisedAt', 'desc')
    .orderBy('alerts.id', 'desc')
    .execute();
  return { items, nextCursor };
}

export function findAlert(database: Database, user: User, id: string): Promise<Alert | undefined> {
  return selectAlerts(database, user).where('alerts.id', '=', id).executeTakeFirst();
}

export function countAlerts(
  database: Database,
  user: User,
  query: AlertCountQuery,
): Promise<AlertCounts> {
  return selectReadableAlerts(database, user, query)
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
