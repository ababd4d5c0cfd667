import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { DeviceSummary } from '../devices/schemas.ts';
import type { User } from '../users/schemas.ts';

/** Lists the devices that `user` may read; those the user services or sells to come first. */
export function listDeviceSummaries(
  database: Database,
  user: User,
  limit: number,
): Promise<DeviceSummary[]> {
  const isOwnDevice = sql`${user.id} IN (devices.responsible_engineer_id, customers.owner_user_id)`;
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
    .where(buildScopeFilter(user, 'devices.read', 'devices.customerId'))
    .orderBy(sql`(${isOwnDevice}) IS TRUE`, 'desc')
    .orderBy('devices.foldedSerialNo')
    .limit(limit)
    .execute();
}
