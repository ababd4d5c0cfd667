import { CompiledQuery } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { DAY_MS } from '../../utils/dates.ts';
import {
  buildBucketStart,
  FIVE_MINUTE_ROLLUP,
  HOURLY_ROLLUP,
  METRICS,
  type Rollup,
} from './metrics.ts';
import type { TelemetryBucket, TelemetryHistory, TelemetryRange } from './schemas.ts';

type Resolution = { dayCount: number; bucketSeconds: number; rollup: Rollup };

const RESOLUTIONS: Record<TelemetryRange, Resolution> = {
  '24h': { dayCount: 1, bucketSeconds: 300, rollup: FIVE_MINUTE_ROLLUP },
  '7d': { dayCount: 7, bucketSeconds: 1800, rollup: FIVE_MINUTE_ROLLUP },
  '30d': { dayCount: 30, bucketSeconds: 7200, rollup: HOURLY_ROLLUP },
};

const SUMMARY_COLUMNS = METRICS.map(
  ({ key, column, sqlType }) => `
    CASE WHEN sum(${column}_count) > 0 THEN json_build_object(
      'min', min(${column}_min),
      'avg', (sum(${column}_sum) / sum(${column}_count))::${sqlType},
      'max', max(${column}_max)
    ) END AS "${key}"`,
).join();

/** Reads the buckets of the `range` that ends at `endTime`. The caller checks access to the device. */
export async function getTelemetryHistory(
  database: Database,
  deviceId: string,
  range: TelemetryRange,
  endTime: Date | string = new Date(),
): Promise<TelemetryHistory> {
  const { dayCount, bucketSeconds, rollup } = RESOLUTIONS[range];
  const bucketMs = bucketSeconds * 1000;
  const to = new Date(endTime).toISOString();
  const startTime = Date.parse(to) - dayCount * DAY_MS;
  const from = new Date(Math.floor(startTime / bucketMs) * bucketMs).toISOString();

  const query = CompiledQuery.raw(
    `SELECT ${buildBucketStart(bucketSeconds)} AS ts, sum(sample_count) AS "sampleCount",
      ${SUMMARY_COLUMNS}
    FROM ${rollup.table}
    WHERE device_key = (SELECT device_key FROM devices WHERE id = $1) AND ts BETWEEN $2 AND $3
    GROUP BY 1 ORDER BY 1`,
    [deviceId, from, to],
  );
  // The camel-case plugin would copy every bucket and summary.
  const { rows } = await database.withoutPlugins().executeQuery<TelemetryBucket>(query);
  return { from, to, bucketSeconds, buckets: rows };
}
