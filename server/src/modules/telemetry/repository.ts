import { sql } from 'kysely';
import type pg from 'pg';
import type { Context } from '../../context.ts';
import { getUtcDate } from '../../utils/dates.ts';
import { getScope } from '../auth/permissions.ts';
import { buildScopeFilter } from '../auth/scope.ts';
import type { User } from '../users/schemas.ts';
import { METRICS } from './metrics.ts';
import { MAX_RETURNED_SAMPLE_COUNT, type TelemetrySample } from './schemas.ts';

export type MonitoredDevice = {
  deviceKey: number;
  lastSeenAt: string | null;
  maxSampleTs: string | null;
};

const SAMPLE_COLUMNS = METRICS.map(({ key, column }) => `${column} AS "${key}"`).join();

export async function findMonitoredDevice(
  { database, pool }: Context,
  user: User,
  deviceId: string,
): Promise<MonitoredDevice | undefined> {
  const query = sql`
    SELECT device_key AS "deviceKey", last_seen_at AS "lastSeenAt", max_sample_ts AS "maxSampleTs"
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
  { deviceKey, maxSampleTs }: MonitoredDevice,
  since: string,
  until = 'infinity',
): Promise<TelemetrySample[]> {
  // A reused plan locks every partition that the statement's text does not exclude. So the text
  // names the first day, and only today's statement, which live polls use, is prepared.
  // maxSampleTs excludes no sample, but lets the planner skip the days since a device went offline.
  const firstDate = getUtcDate(Date.parse(since));
  const { rows } = await pool.query<TelemetrySample>({
    name: firstDate === getUtcDate(Date.now()) ? `list-samples-${firstDate}` : undefined,
    text: `SELECT ts, ${SAMPLE_COLUMNS} FROM telemetry_samples
      WHERE device_key = $1 AND ts >= '${firstDate} UTC' AND ts > $2 AND ts <= $3 AND ts <= $4
      ORDER BY ts DESC LIMIT ${MAX_RETURNED_SAMPLE_COUNT}`,
    values: [deviceKey, since, until, maxSampleTs],
  });
  return rows.reverse();
}
