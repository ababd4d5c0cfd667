-- Up Migration

-- This comes first because its lock stops the ingest of running processes, whose samples would
-- otherwise be missing from the new table.
DROP TABLE telemetry_rollups_1h;

-- A MetricSummary of the API as JSON, which is null for a metric without readings.
CREATE FUNCTION format_metric_summary(minimum anyelement, average anyelement, maximum anyelement)
RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN minimum IS NULL THEN 'null'
    ELSE format('{"min":%s,"avg":%s,"max":%s}', minimum, average, maximum)
  END
$$;

-- Merges a device's 5-minute rollups into TelemetryBuckets of the API, as JSON. from_ts is
-- inclusive and until_ts exclusive, and both are bucket boundaries.
-- A bucket holds no text to escape, and json_build_object would take longer than the aggregation.
CREATE FUNCTION build_chart_buckets(
  target_device_key integer, bucket_width interval, from_ts timestamptz, until_ts timestamptz
) RETURNS TABLE (ts timestamptz, bucket_json text) LANGUAGE sql STABLE AS $$
  SELECT bucket_ts, concat(
    '{"ts":"', to_char(bucket_ts AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MSZ'),
    '","sampleCount":', sum(sample_count),
    ',"pressureBar":', format_metric_summary(
      min(pressure_bar_min),
      (sum(pressure_bar_sum) / nullif(sum(pressure_bar_count), 0))::real,
      max(pressure_bar_max)),
    ',"tempC":', format_metric_summary(
      min(temp_c_min),
      (sum(temp_c_sum) / nullif(sum(temp_c_count), 0))::real,
      max(temp_c_max)),
    ',"currentA":', format_metric_summary(
      min(current_a_min),
      (sum(current_a_sum) / nullif(sum(current_a_count), 0))::real,
      max(current_a_max)),
    ',"freqHz":', format_metric_summary(
      min(freq_hz_min),
      (sum(freq_hz_sum) / nullif(sum(freq_hz_count), 0))::real,
      max(freq_hz_max)),
    ',"runHours":', format_metric_summary(
      min(run_hours_min),
      sum(run_hours_sum) / nullif(sum(run_hours_count), 0),
      max(run_hours_max)),
    ',"inverterTempC":', format_metric_summary(
      min(inverter_temp_c_min),
      (sum(inverter_temp_c_sum) / nullif(sum(inverter_temp_c_count), 0))::real,
      max(inverter_temp_c_max)),
    '}'
  )
  FROM (
    SELECT *, date_bin(bucket_width, ts, 'epoch') AS bucket_ts
    FROM telemetry_rollups_5m
    WHERE device_key = target_device_key AND ts >= from_ts AND ts < until_ts
  ) AS rollups
  GROUP BY bucket_ts
$$;

-- The results of build_chart_buckets for the 7-day and 30-day charts. It holds every closed bucket,
-- that is, each one before the bucket of the device's max_sample_ts.
CREATE TABLE telemetry_chart_buckets (
  ts timestamptz NOT NULL,
  bucket_width interval NOT NULL,
  device_key integer NOT NULL,
  bucket_json text NOT NULL,
  PRIMARY KEY (device_key, bucket_width, ts)
);

INSERT INTO telemetry_chart_buckets (device_key, bucket_width, ts, bucket_json)
SELECT device_key, bucket_width, ts, bucket_json
FROM device_state,
  unnest('{30 minutes, 2 hours}'::interval[]) AS bucket_width,
  build_chart_buckets(
    device_key, bucket_width, '-infinity', date_bin(bucket_width, max_sample_ts, 'epoch')
  );
