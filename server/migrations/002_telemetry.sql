-- Up Migration

CREATE TABLE gateways (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  is_fleet_wide boolean NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  revoked_at timestamptz(3)
);

-- No reference to devices: a gateway may be configured before its devices are registered.
CREATE TABLE gateway_serial_nos (
  gateway_id uuid NOT NULL REFERENCES gateways,
  serial_no text NOT NULL,
  folded_serial_no text COLLATE "C" NOT NULL GENERATED ALWAYS AS (fold_text(serial_no)) STORED,
  PRIMARY KEY (gateway_id, folded_serial_no)
);

CREATE TABLE inverter_params (
  device_id uuid NOT NULL REFERENCES devices,
  code text COLLATE "C" NOT NULL,
  name text NOT NULL,
  value text NOT NULL,
  unit text NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (device_id, code)
);

ALTER TABLE device_state
  -- Incremented by every write of the device's samples, for optimistic locking.
  ADD version bigint NOT NULL DEFAULT 0,
  -- The highest sample timestamp. It exceeds last_seen_at if the gateway's clock is ahead.
  ADD max_sample_ts timestamptz(3),
  -- Unlike run_hours, it is kept when the gateway stops reporting the metric.
  ADD last_known_run_hours double precision,
  -- Epoch milliseconds by metric, for the readings that are older than last_seen_at.
  ADD reading_times json NOT NULL DEFAULT '{}',
  -- The active alerts and running timers of the alert rules.
  ADD alert_state json NOT NULL DEFAULT '{}';

CREATE FUNCTION to_epoch_ms(value timestamptz) RETURNS double precision
LANGUAGE sql STABLE PARALLEL SAFE
RETURN round(date_part('epoch', value) * 1000);

CREATE FUNCTION from_epoch_ms(value double precision) RETURNS timestamptz
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN to_timestamp(value / 1000);

-- Columns are ordered by alignment to avoid padding. device_key has no foreign key here or in the
-- rollups, because the check would add a lookup and a row lock to every sample.
CREATE TABLE telemetry_samples (
  ts timestamptz NOT NULL,
  run_hours double precision,
  device_key integer NOT NULL,
  pressure_bar real,
  temp_c real,
  current_a real,
  freq_hz real,
  inverter_temp_c real,
  is_air_filter_blocked boolean,
  -- Empty if the controller reported no fault; null if the sample has no fault status.
  fault_code text,
  PRIMARY KEY (device_key, ts)
) PARTITION BY RANGE (ts);

-- Creates the partition of a UTC day unless it exists. Safe to call concurrently.
CREATE FUNCTION create_telemetry_partition(day date) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  partition_name text := 'telemetry_samples_' || to_char(day, 'YYYYMMDD');
BEGIN
  -- This mode conflicts with itself, but not with reads, inserts or a running backup.
  LOCK TABLE ONLY telemetry_samples IN SHARE UPDATE EXCLUSIVE MODE;
  IF to_regclass(partition_name) IS NOT NULL THEN RETURN; END IF;

  -- CREATE TABLE ... PARTITION OF would need an exclusive lock on the parent.
  EXECUTE format('CREATE TABLE %I (LIKE telemetry_samples)', partition_name);
  EXECUTE format(
    'ALTER TABLE telemetry_samples ATTACH PARTITION %I FOR VALUES FROM (%L) TO (%L)',
    partition_name, day::timestamp AT TIME ZONE 'UTC', (day + 1)::timestamp AT TIME ZONE 'UTC'
  );
END $$;

-- ts is the start of the bucket. One batch can update every row of a page, and the updates stay
-- heap-only only if the page has room for a second version of each.
CREATE TABLE telemetry_rollups_5m (
  device_key integer NOT NULL,
  sample_count integer NOT NULL,
  ts timestamptz NOT NULL,
  pressure_bar_sum double precision NOT NULL,
  temp_c_sum double precision NOT NULL,
  current_a_sum double precision NOT NULL,
  freq_hz_sum double precision NOT NULL,
  inverter_temp_c_sum double precision NOT NULL,
  run_hours_sum double precision NOT NULL,
  run_hours_min double precision,
  run_hours_max double precision,
  run_hours_count integer NOT NULL,
  pressure_bar_min real,
  pressure_bar_max real,
  pressure_bar_count integer NOT NULL,
  temp_c_min real,
  temp_c_max real,
  temp_c_count integer NOT NULL,
  current_a_min real,
  current_a_max real,
  current_a_count integer NOT NULL,
  freq_hz_min real,
  freq_hz_max real,
  freq_hz_count integer NOT NULL,
  inverter_temp_c_min real,
  inverter_temp_c_max real,
  inverter_temp_c_count integer NOT NULL,
  PRIMARY KEY (device_key, ts)
) WITH (fillfactor = 50);

CREATE TABLE telemetry_rollups_1h (LIKE telemetry_rollups_5m INCLUDING ALL) WITH (fillfactor = 50);
