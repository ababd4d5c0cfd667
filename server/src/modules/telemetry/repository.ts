import { sql } from 'kysely';
import type pg from 'pg';
import type { Context } from '../../context.ts';
import { getScope } from '../auth/permissions.ts';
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

export async function findMonitoredDevice(
  { database, pool }: Context,
  user: User,
  deviceId: string,
): Promise<MonitoredDevice | undefined> {
  const query = sql`
    SELECT device_key AS "deviceKey", last_seen_at AS "lastSeenAt"
    FROM devices LEFT JOIN device_state USING (device_key)
    WHERE id = ${deviceId} AND ${buildScopeFilter(user, 'devices.read', 'devices.customerId')}
  `.compile(database);

  // Prepared because every live poll runs it. The text differs by scope, so the name must too.
  const { rows } = await pool.query<MonitoredDevice>({
    name: `find-monitored-device-${getScope(user.roles, 'devices.read')}`,
    text: query.sql,
    values: [...query.parameters],
  });
  return rows[0];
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
