import type { TelemetryRange } from './schemas.ts';

export type Rollup = { table: string; bucketSeconds: number; dayCount: number };

/** Each chart range has a table with exactly its buckets, so a chart reads one row per bucket. */
export const ROLLUPS: Record<TelemetryRange, Rollup> = {
  '24h': { table: 'telemetry_rollups_5m', bucketSeconds: 300, dayCount: 1 },
  '7d': { table: 'telemetry_rollups_30m', bucketSeconds: 1800, dayCount: 7 },
  '30d': { table: 'telemetry_rollups_2h', bucketSeconds: 7200, dayCount: 30 },
};
