import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { Tables } from '../../database/tables.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { DeviceSummary } from '../devices/schemas.ts';
import { getServiceDueThreshold } from '../devices/status.ts';
import type { User } from '../users/schemas.ts';

function selectDeviceSummaries(
  database: Database,
  user: User,
): SelectQueryBuilder<Tables, 'devices', DeviceSummary> {
  return database
    .selectFrom('devices')
    .leftJoin('customers', 'customers.id', 'devices.customerId')
    .select([
      'devices.id',
      'devices.serialNo',
      'devices.qrCode',
      'devices.model',
      'devices.isNewSeries',
      'customers.companyName',
      'devices.lastMaintenanceAt',
      'devices.nextMaintenanceAt',
    ])
    .where(buildScopeFilter(user, 'devices.read', 'devices.customerId'));
}

/** Lists the devices that `user` may read; those the user services or sells to come first. */
export function listDeviceSummaries(
  database: Database,
  user: User,
  limit: number,
): Promise<DeviceSummary[]> {
  const isOwnDevice = sql`${user.id} IN (devices.responsible_engineer_id, customers.owner_user_id)`;

  // Two queries, so that the second reads the serial number index instead of sorting the fleet.
  // They share a snapshot, so that a device that changes hands between them is listed once.
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const query = selectDeviceSummaries(transaction, user).orderBy('devices.foldedSerialNo');
      const ownDevices = await query
        .where(sql`(${isOwnDevice})`, 'is', true)
        .limit(limit)
        .execute();
      const otherDevices = await query
        .where(sql`(${isOwnDevice})`, 'is not', true)
        .limit(limit - ownDevices.length)
        .execute();
      return [...ownDevices, ...otherDevices];
    });
}

/** Lists the devices of the customers that `user` owns whose maintenance is due, most urgent first. */
export function listOwnServiceDueDevices(
  database: Database,
  user: User,
  today: string,
  limit: number,
): Promise<DeviceSummary[]> {
  return selectDeviceSummaries(database, user)
    .where(sql.ref('customers.ownerUserId'), '=', user.id)
    .where('devices.nextMaintenanceAt', '<=', getServiceDueThreshold(today))
    .orderBy('devices.nextMaintenanceAt')
    .orderBy('devices.foldedSerialNo')
    .limit(limit)
    .execute();
}
