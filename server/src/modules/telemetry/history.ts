import type pg from 'pg';
import { DAY_MS } from '../../utils/dates.ts';
import { METRICS } from './metrics.ts';
import { ROLLUPS } from './rollups.ts';
import { type TelemetryHistory, telemetryHistorySchema, type TelemetryRange } from './schemas.ts';

const SUMMARIES_JSON = METRICS.map(
  ({ key, column, sqlType }) => `
    CASE WHEN ${column}_count = 0 THEN ',"${key}":null' ELSE concat(
      ',"${key}":{"min":', ${column}_min,
      ',"avg":', (${column}_sum / ${column}_count)::${sqlType},
      ',"max":', ${column}_max, '}'
    ) END`,
).join();

// A bucket holds no text to escape, and json_build_object takes twice as long.
const BUCKET_JSON = `concat(
  '{"ts":"', to_char(ts, 'YYYY-MM-DD"T"HH24:MI:SS.MSZ'), '","sampleCount":', sample_count,
  ${SUMMARIES_JSON}, '}'
)`;

/**
 * Reads the `range` that ends at `endTime` as the JSON text of a TelemetryHistory. Parsing and
 * serializing it again would double the time of a request. The caller checks access to the device.
 */
export async function getTelemetryHistoryJson(
  pool: pg.Pool,
  deviceId: string,
  range: TelemetryRange,
  endTime: Date | string = new Date(),
): Promise<string> {
  const { table, dayCount, bucketSeconds } = ROLLUPS[range];
  const bucketMs = bucketSeconds * 1000;
  const to = new Date(endTime).toISOString();
  const startTime = Date.parse(to) - dayCount * DAY_MS;
  const from = new Date(Math.floor(startTime / bucketMs) * bucketMs).toISOString();

  const { rows } = await pool.query<{ json: string }>({
    name: `list-buckets-${range}`,
    text: `SELECT ${BUCKET_JSON} AS json FROM ${table}
      WHERE device_key = (SELECT device_key FROM devices WHERE id = $1) AND ts BETWEEN $2 AND $3
      ORDER BY ts`,
    values: [deviceId, from, to],
  });
  const buckets = rows.map(({ json }) => json).join();
  return `{"from":"${from}","to":"${to}","bucketSeconds":${bucketSeconds},"buckets":[${buckets}]}`;
}

export async function getTelemetryHistory(
  ...parameters: Parameters<typeof getTelemetryHistoryJson>
): Promise<TelemetryHistory> {
  return telemetryHistorySchema.parse(JSON.parse(await getTelemetryHistoryJson(...parameters)));
}
