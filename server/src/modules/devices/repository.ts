import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import { translateUniqueViolation } from '../../database/constraints.ts';
import { buildOptionalFilter } from '../../database/filters.ts';
import { fetchPage, type Page } from '../../database/pagination.ts';
import { buildSearchFilter, foldText } from '../../database/search.ts';
import type { Tables } from '../../database/tables.ts';
import { getScope } from '../auth/permissions.ts';
import { buildHashedScopeFilter, buildScopeFilter } from '../auth/scope.ts';
import type { User } from '../users/schemas.ts';
import type {
  Device,
  DeviceChanges,
  DeviceCounts,
  DeviceFilter,
  DeviceListQuery,
  DeviceLookupQuery,
  NewDevice,
  Readings,
} from './schemas.ts';
import { getOnlineThreshold, getServiceDueThreshold } from './status.ts';

export type DeviceRow = Omit<Device, 'online' | 'dueStatus' | 'readings'> &
  Readings & { foldedSerialNo: string };

const UNIQUE_FIELDS = { devices_serial_no_key: 'serialNo', devices_qr_code_key: 'qrCode' };

/** Selects the devices that `user` may read. */
export function selectDevices(
  database: Database,
  user: User,
): SelectQueryBuilder<Tables, 'devices', DeviceRow> {
  return database
    .selectFrom('devices')
    .leftJoin('customers', 'customers.id', 'devices.customerId')
    .leftJoin('users', 'users.id', 'devices.responsibleEngineerId')
    .leftJoin('deviceState', 'deviceState.deviceKey', 'devices.deviceKey')
    .select((builder) => [
      'devices.id',
      'devices.serialNo',
      'devices.foldedSerialNo',
      'devices.qrCode',
      'devices.model',
      'devices.series',
      'devices.isNewSeries',
      'devices.customerId',
      'customers.companyName',
      'devices.responsibleEngineerId',
      'users.name as responsibleEngineerName',
      'devices.lat',
      'devices.lng',
      'devices.lastMaintenanceAt',
      'devices.maintenanceIntervalDays',
      'devices.nextMaintenanceAt',
      'devices.nextServiceRunHours',
      'devices.inspectionDueAt',
      'deviceState.lastSeenAt',
      'deviceState.pressureBar',
      'deviceState.tempC',
      'deviceState.currentA',
      'deviceState.freqHz',
      'deviceState.runHours',
      jsonArrayFrom(
        builder
          .selectFrom('alerts')
          .select(['alerts.id', 'alerts.type', 'alerts.faultCode', 'alerts.raisedAt'])
          .whereRef('alerts.deviceId', '=', 'devices.id')
          .where('alerts.clearedAt', 'is', null)
          .where(buildScopeFilter(user, 'alerts.read', 'devices.customerId'))
          .orderBy('alerts.raisedAt', 'desc'),
      ).as('activeAlerts'),
    ])
    .where(buildScopeFilter(user, 'devices.read', 'devices.customerId'));
}

function buildStatusFilter(filter: DeviceFilter | undefined, today: string): Expression<SqlBool> {
  const isOnline = sql<SqlBool>`device_state.last_seen_at > ${getOnlineThreshold()}`;
  switch (filter) {
    case 'online':
      return isOnline;
    case 'offline':
      return sql<SqlBool>`(${isOnline}) IS NOT TRUE`;
    case 'service_due':
      return sql<SqlBool>`devices.next_maintenance_at <= ${getServiceDueThreshold(today)}`;
    case undefined:
      return sql.lit(true);
  }
}

export function listDeviceRows(
  database: Database,
  user: User,
  query: DeviceListQuery,
  today: string,
): Promise<Page<DeviceRow>> {
  return fetchPage(
    selectDevices(database, user)
      .where(buildHashedScopeFilter(user, 'devices.read', 'devices.customerId'))
      .where(buildSearchFilter('devices.searchText', query.q))
      .where(buildOptionalFilter('devices.customerId', query.customerId))
      .where(buildStatusFilter(query.filter, today)),
    {
      direction: 'asc',
      columns: ['devices.foldedSerialNo'],
      getValues: (row) => [row.foldedSerialNo],
    },
    query,
  );
}

export function findDeviceRow(
  database: Database,
  user: User,
  id: string,
): Promise<DeviceRow | undefined> {
  return selectDevices(database, user).where('devices.id', '=', id).executeTakeFirst();
}

/** Searches the whole fleet. `qrCode` matches exactly, and `serialNo` in any letter case. */
export async function findDeviceId(
  database: Database,
  { qrCode = '', serialNo }: DeviceLookupQuery,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('devices')
    .select('id')
    .where((builder) =>
      serialNo === undefined
        ? builder('qrCode', '=', qrCode)
        : builder('foldedSerialNo', '=', foldText(serialNo)),
    )
    .executeTakeFirst();
  return row?.id;
}

export async function countDevices(
  database: Database,
  user: User,
  today: string,
): Promise<DeviceCounts> {
  const scopeFilter = buildScopeFilter(user, 'devices.read', 'devices.customerId');
  const stateScopeFilter =
    getScope(user.roles, 'devices.read') === 'all'
      ? sql.lit(true)
      : sql<SqlBool>`device_key = ANY (ARRAY(SELECT device_key FROM devices WHERE ${scopeFilter}))`;

  // Two queries, because joining the whole fleet to its state takes longer than both counts.
  const [{ total, serviceDue }, { online }] = await Promise.all([
    database
      .selectFrom('devices')
      .select(({ fn }) => [
        fn.countAll<number>().as('total'),
        fn.countAll<number>().filterWhere(buildStatusFilter('service_due', today)).as('serviceDue'),
      ])
      .where(scopeFilter)
      .executeTakeFirstOrThrow(),
    database
      .selectFrom('deviceState')
      .select(({ fn }) => fn.countAll<number>().as('online'))
      .where(buildStatusFilter('online', today))
      .where(stateScopeFilter)
      .executeTakeFirstOrThrow(),
  ]);
  return { total, online, serviceDue, offline: Math.max(0, total - online) };
}

export async function insertDevice(database: Database, values: NewDevice): Promise<string> {
  const row = await database
    .insertInto('devices')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(translateUniqueViolation(UNIQUE_FIELDS));
  return row.id;
}

/** Returns false if no device has `id`. */
export async function updateDeviceRow(
  database: Database,
  id: string,
  changes: DeviceChanges,
): Promise<boolean> {
  const result = await database
    .updateTable('devices')
    .set({ ...changes, id })
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
    .catch(translateUniqueViolation(UNIQUE_FIELDS));
  return result.numUpdatedRows > 0;
}
