import type pg from 'pg';
import { DAY_MS } from '../../utils/dates.ts';
import {
  buildBucketStart,
  FIVE_MINUTE_ROLLUP,
  HOURLY_ROLLUP,
  METRICS,
  type Rollup,
} from './metrics.ts';
import type {
  MetricSummary,
  TelemetryBucket,
  TelemetryHistory,
  TelemetryRange,
} from './schemas.ts';

type Resolution = { dayCount: number; bucketSeconds: number; rollup: Rollup };

const RESOLUTIONS: Record<TelemetryRange, Resolution> = {
  '24h': { dayCount: 1, bucketSeconds: 300, rollup: FIVE_MINUTE_ROLLUP },
  '7d': { dayCount: 7, bucketSeconds: 1800, rollup: FIVE_MINUTE_ROLLUP },
  '30d': { dayCount: 30, bucketSeconds: 7200, rollup: HOURLY_ROLLUP },
};

type MetricKey = (typeof METRICS)[number]['key'];

type BucketRow = Record<`${MetricKey}${'Min' | 'Avg' | 'Max'}`, number | null> & {
  startTime: number;
  sampleCount: number;
};

// Flat columns, because building JSON objects takes PostgreSQL longer than the aggregation.
const SUMMARY_COLUMNS = METRICS.map(
  ({ key, column, sqlType }) => `
    min(${column}_min) AS "${key}Min",
    (sum(${column}_sum) / nullif(sum(${column}_count), 0))::${sqlType} AS "${key}Avg",
    max(${column}_max) AS "${key}Max"`,
).join();

function buildSummary(
  min: number | null,
  avg: number | null,
  max: number | null,
): MetricSummary | null {
  return min === null || avg === null || max === null ? null : { min, avg, max };
}

function buildBucket(row: BucketRow): TelemetryBucket {
  return {
    ts: new Date(row.startTime).toISOString(),
    sampleCount: row.sampleCount,
    pressureBar: buildSummary(row.pressureBarMin, row.pressureBarAvg, row.pressureBarMax),
    tempC: buildSummary(row.tempCMin, row.tempCAvg, row.tempCMax),
    currentA: buildSummary(row.currentAMin, row.currentAAvg, row.currentAMax),
    freqHz: buildSummary(row.freqHzMin, row.freqHzAvg, row.freqHzMax),
    runHours: buildSummary(row.runHoursMin, row.runHoursAvg, row.runHoursMax),
    inverterTempC: buildSummary(row.inverterTempCMin, row.inverterTempCAvg, row.inverterTempCMax),
  };
}

/** Reads the buckets of the `range` that ends at `endTime`. The caller checks access to the device. */
export async function getTelemetryHistory(
  pool: pg.Pool,
  deviceId: string,
  range: TelemetryRange,
  endTime: Date | string = new Date(),
): Promise<TelemetryHistory> {
  const { dayCount, bucketSeconds, rollup } = RESOLUTIONS[range];
  const bucketMs = bucketSeconds * 1000;
  const to = new Date(endTime).toISOString();
  const startTime = Date.parse(to) - dayCount * DAY_MS;
  const from = new Date(Math.floor(startTime / bucketMs) * bucketMs).toISOString();

  const { rows } = await pool.query<BucketRow>({
    name: `list-buckets-${range}`,
    text: `SELECT to_epoch_ms(bucket_start) AS "startTime", sum(sample_count) AS "sampleCount",
        ${SUMMARY_COLUMNS}
      FROM ${rollup.table}, LATERAL (SELECT ${buildBucketStart(bucketSeconds)}) AS bucket (bucket_start)
      WHERE device_key = (SELECT device_key FROM devices WHERE id = $1) AND ts BETWEEN $2 AND $3
      GROUP BY bucket_start ORDER BY bucket_start`,
    values: [deviceId, from, to],
  });
  return { from, to, bucketSeconds, buckets: rows.map(buildBucket) };
}
