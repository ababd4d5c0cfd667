-- Up Migration

-- Each chart range gets a rollup table with exactly its buckets.

-- This comes first because its lock stops the ingest of running processes, whose samples would
-- otherwise be missing from the new tables.
DROP TABLE telemetry_rollups_1h;

CREATE TABLE telemetry_rollups_30m (LIKE telemetry_rollups_5m INCLUDING ALL) WITH (fillfactor = 50);
CREATE TABLE telemetry_rollups_2h (LIKE telemetry_rollups_5m INCLUDING ALL) WITH (fillfactor = 50);

CREATE FUNCTION merge_rollups(bucket_width interval) RETURNS SETOF telemetry_rollups_5m
LANGUAGE sql STABLE AS $$
  SELECT device_key, sum(sample_count), date_bin(bucket_width, ts, 'epoch'),
    sum(pressure_bar_sum), sum(temp_c_sum), sum(current_a_sum), sum(freq_hz_sum),
    sum(inverter_temp_c_sum), sum(run_hours_sum),
    min(run_hours_min), max(run_hours_max), sum(run_hours_count),
    min(pressure_bar_min), max(pressure_bar_max), sum(pressure_bar_count),
    min(temp_c_min), max(temp_c_max), sum(temp_c_count),
    min(current_a_min), max(current_a_max), sum(current_a_count),
    min(freq_hz_min), max(freq_hz_max), sum(freq_hz_count),
    min(inverter_temp_c_min), max(inverter_temp_c_max), sum(inverter_temp_c_count)
  FROM telemetry_rollups_5m
  GROUP BY 1, 3
$$;

INSERT INTO telemetry_rollups_30m SELECT * FROM merge_rollups('30 minutes');
INSERT INTO telemetry_rollups_2h SELECT * FROM merge_rollups('2 hours');

DROP FUNCTION merge_rollups;
