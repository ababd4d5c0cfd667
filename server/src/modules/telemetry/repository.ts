import type pg from 'pg';
import type { Database } from '../../database/connection.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { User } from '../users/schemas.ts';
import { METRICS } from './metrics.ts';
import { MAX_RETURNED_SAMPLE_COUNT, type TelemetrySample } from './schemas.ts';

export type MonitoredDevice = { deviceKey: number; lastSeenAt: string | null };

// Not a named statement: its generic plan would lock every partition on each execution.
const LIST_SAMPLES_SQL = `
  SELECT ts, ${METRICS.map(({ key, column }) => `${column} AS "${key}"`).join()}
  FROM telemetry_samples
  WHERE device_key = $1 AND ts > $2 AND ts <= $3
  ORDER BY ts DESC LIMIT ${MAX_RETURNED_SAMPLE_COUNT}`;

export function findMonitoredDevice(
  database: Database,
  user: User,
  deviceId: string,
): Promise<MonitoredDevice | undefined> {
  return database
    .selectFrom('devices')
    .leftJoin('deviceState', 'deviceState.deviceKey', 'devices.deviceKey')
    .select(['devices.deviceKey', 'deviceState.lastSeenAt'])
    .where('devices.id', '=', deviceId)
    .where(buildScopeFilter(user, 'devices.read', 'devices.customerId'))
    .executeTakeFirst();
}

/** Returns the newest samples after `since` and up to `until`, oldest first. */
export async function listSamples(
  pool: pg.Pool,
  deviceKey: number,
  since: string,
  until = 'infinity',
): Promise<TelemetrySample[]> {
  const { rows } = await pool.query<TelemetrySample>(LIST_SAMPLES_SQL, [deviceKey, since, until]);
  return rows.reverse();
}
