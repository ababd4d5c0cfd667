import type pg from 'pg';
import { DAY_MS } from '../../utils/dates.ts';
import {
  buildBucketStart,
  FIVE_MINUTE_ROLLUP,
  HOURLY_ROLLUP,
  METRICS,
  type Rollup,
} from './metrics.ts';
import { type TelemetryHistory, telemetryHistorySchema, type TelemetryRange } from './schemas.ts';

type Resolution = { dayCount: number; bucketSeconds: number; rollup: Rollup };

const RESOLUTIONS: Record<TelemetryRange, Resolution> = {
  '24h': { dayCount: 1, bucketSeconds: 300, rollup: FIVE_MINUTE_ROLLUP },
  '7d': { dayCount: 7, bucketSeconds: 1800, rollup: FIVE_MINUTE_ROLLUP },
  '30d': { dayCount: 30, bucketSeconds: 7200, rollup: HOURLY_ROLLUP },
};

const SUMMARIES_JSON = METRICS.map(
  ({ key, column, sqlType }) => `
    ',"${key}":', CASE WHEN sum(${column}_count) = 0 THEN 'null' ELSE concat(
      '{"min":', min(${column}_min),
      ',"avg":', (sum(${column}_sum) / sum(${column}_count))::${sqlType},
      ',"max":', max(${column}_max), '}'
    ) END`,
).join();

/**
 * Selects the buckets as comma-separated JSON objects. They hold no text to escape, and
 * json_build_object would take longer than the aggregation.
 */
function buildBucketsSql({ bucketSeconds, rollup }: Resolution): string {
  const bucketStart = buildBucketStart(bucketSeconds);
  return `
    SELECT array_to_string(ARRAY(
      SELECT concat(
        '{"ts":"', to_char(${bucketStart}, 'YYYY-MM-DD"T"HH24:MI:SS.MSZ'),
        '","sampleCount":', sum(sample_count), ${SUMMARIES_JSON}, '}'
      )
      FROM ${rollup.table}
      WHERE device_key = (SELECT device_key FROM devices WHERE id = $1) AND ts BETWEEN $2 AND $3
      GROUP BY ${bucketStart} ORDER BY ${bucketStart}
    ), ',') AS buckets`;
}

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
  const { dayCount, bucketSeconds } = RESOLUTIONS[range];
  const bucketMs = bucketSeconds * 1000;
  const to = new Date(endTime).toISOString();
  const startTime = Date.parse(to) - dayCount * DAY_MS;
  const from = new Date(Math.floor(startTime / bucketMs) * bucketMs).toISOString();

  const { rows } = await pool.query<{ buckets: string }>({
    name: `list-buckets-${range}`,
    text: buildBucketsSql(RESOLUTIONS[range]),
    values: [deviceId, from, to],
  });
  const buckets = rows[0]?.buckets ?? '';
  return `{"from":"${from}","to":"${to}","bucketSeconds":${bucketSeconds},"buckets":[${buckets}]}`;
}

export async function getTelemetryHistory(
  ...parameters: Parameters<typeof getTelemetryHistoryJson>
): Promise<TelemetryHistory> {
  return telemetryHistorySchema.parse(JSON.parse(await getTelemetryHistoryJson(...parameters)));
}
