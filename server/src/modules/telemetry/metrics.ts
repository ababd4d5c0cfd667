/** The numeric metrics, from which the sample and rollup statements are generated. */
export const METRICS = [
  { key: 'pressureBar', column: 'pressure_bar', sqlType: 'real' },
  { key: 'tempC', column: 'temp_c', sqlType: 'real' },
  { key: 'currentA', column: 'current_a', sqlType: 'real' },
  { key: 'freqHz', column: 'freq_hz', sqlType: 'real' },
  { key: 'runHours', column: 'run_hours', sqlType: 'float8' },
  { key: 'inverterTempC', column: 'inverter_temp_c', sqlType: 'real' },
] as const;

export const FIVE_MINUTE_ROLLUP = { table: 'telemetry_rollups_5m', bucketSeconds: 300 };
export const HOURLY_ROLLUP = { table: 'telemetry_rollups_1h', bucketSeconds: 3600 };
export type Rollup = typeof HOURLY_ROLLUP;

/** Returns the SQL expression for the start of the UTC-aligned bucket that contains `ts`. */
export function buildBucketStart(bucketSeconds: number): string {
  return `date_bin('${bucketSeconds} seconds', ts, 'epoch')`;
}
