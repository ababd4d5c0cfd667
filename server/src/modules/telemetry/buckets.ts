import type { TelemetryRange } from './schemas.ts';

export const ROLLUP_SECONDS = 300;

export const CHART_RANGES: Record<TelemetryRange, { dayCount: number; bucketSeconds: number }> = {
  '24h': { dayCount: 1, bucketSeconds: ROLLUP_SECONDS },
  '7d': { dayCount: 7, bucketSeconds: 1800 },
  '30d': { dayCount: 30, bucketSeconds: 7200 },
};

/** The widths of the buckets in `telemetry_chart_buckets`. */
export const STORED_BUCKET_SECONDS = [
  CHART_RANGES['7d'].bucketSeconds,
  CHART_RANGES['30d'].bucketSeconds,
];

/** Returns the start of the UTC-aligned bucket that contains `time`, in epoch milliseconds. */
export function getBucketStart(time: number, bucketSeconds: number): number {
  const bucketMs = bucketSeconds * 1000;
  return Math.floor(time / bucketMs) * bucketMs;
}
