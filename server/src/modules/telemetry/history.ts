import type pg from 'pg';
import { DAY_MS } from '../../utils/dates.ts';
import { CHART_RANGES, getBucketStart } from './buckets.ts';
import { type TelemetryHistory, telemetryHistorySchema, type TelemetryRange } from './schemas.ts';

// The buckets after the last stored one are built from the rollups.
const LIST_BUCKETS_SQL = `
  WITH device AS (
    SELECT device_key FROM devices WHERE id = $1
  ), stored AS (
    SELECT ts, bucket_json FROM telemetry_chart_buckets
    WHERE device_key = (SELECT device_key FROM device) AND bucket_width = $2 AND ts >= $3 AND ts < $4
  ), built AS (
    SELECT ts, bucket_json
    FROM device, (SELECT coalesce(max(ts) + $2, $3) AS from_ts FROM stored) AS remainder,
      build_chart_buckets(device_key, $2, from_ts, $4)
  )
  SELECT bucket_json AS json FROM (TABLE stored UNION ALL TABLE built) AS buckets ORDER BY ts`;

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
  const { dayCount, bucketSeconds } = CHART_RANGES[range];
  const to = new Date(endTime);
  const from = new Date(getBucketStart(to.getTime() - dayCount * DAY_MS, bucketSeconds));
  const lastBucketEnd = new Date(
    getBucketStart(to.getTime(), bucketSeconds) + bucketSeconds * 1000,
  );

  const { rows } = await pool.query<{ json: string }>({
    name: 'list-chart-buckets',
    text: LIST_BUCKETS_SQL,
    values: [deviceId, `${bucketSeconds} seconds`, from, lastBucketEnd],
  });
  const period = `"from":"${from.toISOString()}","to":"${to.toISOString()}"`;
  const buckets = rows.map(({ json }) => json).join();
  return `{${period},"bucketSeconds":${bucketSeconds},"buckets":[${buckets}]}`;
}

export async function getTelemetryHistory(
  ...parameters: Parameters<typeof getTelemetryHistoryJson>
): Promise<TelemetryHistory> {
  return telemetryHistorySchema.parse(JSON.parse(await getTelemetryHistoryJson(...parameters)));
}
