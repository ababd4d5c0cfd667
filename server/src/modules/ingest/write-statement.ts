import { ROLLUP_SECONDS } from '../telemetry/buckets.ts';
import { METRICS } from '../telemetry/metrics.ts';
import type { DeviceUpdate, SampleRow } from './device-update.ts';
import { MEASUREMENT_FIELDS } from './measurements.ts';

/** One array parameter of the statement. */
type InputColumn<Row> = [
  name: string,
  sqlType: string,
  getValue: (row: Row) => string | number | boolean | null,
];

const STATE_INPUT: InputColumn<DeviceUpdate>[] = [
  ['device_key', 'integer', ({ device }) => device.deviceKey],
  ['expected_version', 'bigint', ({ device }) => device.version],
  ['last_seen_time', 'float8', ({ readings }) => readings.lastSeenTime],
  ['max_sample_time', 'float8', ({ maxSampleTime }) => maxSampleTime],
  ['pressure_bar', 'real', ({ readings }) => readings.pressureBar],
  ['temp_c', 'real', ({ readings }) => readings.tempC],
  ['current_a', 'real', ({ readings }) => readings.currentA],
  ['freq_hz', 'real', ({ readings }) => readings.freqHz],
  ['run_hours', 'float8', ({ readings }) => readings.runHours],
  ['last_known_run_hours', 'float8', ({ lastKnownRunHours }) => lastKnownRunHours],
  ['reading_times', 'json', ({ readings }) => JSON.stringify(readings.readingTimes)],
  ['alert_state', 'json', ({ alertState }) => JSON.stringify(alertState)],
];

const SAMPLE_INPUT: InputColumn<SampleRow>[] = [
  ['device_key', 'integer', ({ deviceKey }) => deviceKey],
  ['sample_time', 'float8', ({ measurement }) => measurement.time],
  ['is_new', 'boolean', ({ isNew }) => isNew],
  ...MEASUREMENT_FIELDS.map(({ key, column, sqlType }): InputColumn<SampleRow> => [
    column,
    sqlType,
    ({ measurement }) => measurement[key],
  ]),
];

const SAMPLE_COLUMNS = MEASUREMENT_FIELDS.map(({ column }) => column);
const COPIED_STATE_COLUMNS = [
  'pressure_bar',
  'temp_c',
  'current_a',
  'freq_hz',
  'run_hours',
  'last_known_run_hours',
  'reading_times',
  'alert_state',
];

function buildUnnest<Row>(columns: InputColumn<Row>[], parameterOffset: number): string {
  const arrays = columns.map(
    ([, sqlType], index) => `$${parameterOffset + index + 1}::${sqlType}[]`,
  );
  return `unnest(${arrays.join()}) AS input (${columns.map(([name]) => name).join()})`;
}

/** pg quotes and escapes every element, which is slow and which only text needs. */
function buildArrayParameter<Row>(rows: Row[], [, sqlType, getValue]: InputColumn<Row>): unknown {
  const values = rows.map(getValue);
  if (sqlType === 'text' || sqlType === 'json') return values;
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

const ROLLUP_COLUMNS = METRICS.map(
  ({ column }) => `${column}_count, ${column}_sum, ${column}_min, ${column}_max`,
);
const ROLLUP_AGGREGATES = METRICS.map(
  ({ column }) =>
    `count(${column}), coalesce(sum(${column}::float8), 0), min(${column}), max(${column})`,
);
const ROLLUP_ASSIGNMENTS = METRICS.map(
  ({ column }) => `
    ${column}_count = stored.${column}_count + excluded.${column}_count,
    ${column}_sum = stored.${column}_sum + excluded.${column}_sum,
    ${column}_min = least(stored.${column}_min, excluded.${column}_min),
    ${column}_max = greatest(stored.${column}_max, excluded.${column}_max)`,
);

// The device_state rows are locked first and in key order. Every other written row belongs to a
// locked device, so concurrent batches cannot deadlock, and a new sample cannot conflict.
const WRITE_SQL = `
  WITH states AS (
    SELECT * FROM ${buildUnnest(STATE_INPUT, 0)}
  ), written_states AS (
    INSERT INTO device_state AS stored
      (device_key, version, last_seen_at, max_sample_ts, ${COPIED_STATE_COLUMNS.join()})
    SELECT device_key, expected_version + 1, from_epoch_ms(last_seen_time),
      from_epoch_ms(max_sample_time), ${COPIED_STATE_COLUMNS.join()}
    FROM states ORDER BY device_key
    ON CONFLICT (device_key) DO UPDATE
    SET version = excluded.version, last_seen_at = excluded.last_seen_at,
      max_sample_ts = excluded.max_sample_ts,
      ${COPIED_STATE_COLUMNS.map((column) => `${column} = excluded.${column}`).join()}
    WHERE stored.version + 1 = excluded.version
    RETURNING device_key
  ), conflicts AS (
    SELECT device_key FROM states EXCEPT SELECT device_key FROM written_states
  ), samples AS (
    SELECT *, from_epoch_ms(sample_time) AS ts
    FROM ${buildUnnest(SAMPLE_INPUT, STATE_INPUT.length)}
    WHERE device_key NOT IN (SELECT device_key FROM conflicts)
  ), new_samples AS (
    INSERT INTO telemetry_samples (device_key, ts, ${SAMPLE_COLUMNS.join()})
    SELECT device_key, ts, ${SAMPLE_COLUMNS.join()} FROM samples WHERE is_new
  ), extended_samples AS (
    INSERT INTO telemetry_samples AS stored (device_key, ts, ${SAMPLE_COLUMNS.join()})
    SELECT device_key, ts, ${SAMPLE_COLUMNS.join()} FROM samples WHERE NOT is_new
    ON CONFLICT (device_key, ts) DO UPDATE
    SET ${SAMPLE_COLUMNS.map((name) => `${name} = coalesce(stored.${name}, excluded.${name})`).join()}
  ), rollups AS (
    INSERT INTO telemetry_rollups_5m AS stored
      (device_key, ts, sample_count, ${ROLLUP_COLUMNS.join()})
    SELECT device_key, date_bin('${ROLLUP_SECONDS} seconds', ts, 'epoch'),
      count(*) FILTER (WHERE is_new), ${ROLLUP_AGGREGATES.join()}
    FROM samples GROUP BY 1, 2
    ON CONFLICT (device_key, ts) DO UPDATE
    SET sample_count = stored.sample_count + excluded.sample_count, ${ROLLUP_ASSIGNMENTS.join()}
  )
  SELECT device_key AS "deviceKey" FROM conflicts`;

/**
 * Builds the statement that writes the state, samples and rollups of `updates`. It skips each
 * device whose version has changed since it was read, and returns a `deviceKey` row for it.
 */
export function buildWriteStatement(updates: DeviceUpdate[]): {
  name: string;
  text: string;
  values: unknown[];
} {
  const rows = updates.flatMap(({ rowsByTime }) => [...rowsByTime.values()]);
  return {
    name: 'write-telemetry',
    text: WRITE_SQL,
    values: [
      ...STATE_INPUT.map((column) => buildArrayParameter(updates, column)),
      ...SAMPLE_INPUT.map((column) => buildArrayParameter(rows, column)),
    ],
  };
}
