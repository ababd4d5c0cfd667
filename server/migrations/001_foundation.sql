-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Canonical form for comparing and searching text: NFKC, case-folded, whitespace collapsed.
-- The ICU collation makes the result independent of the database's locale.
-- lower(upper()) folds "ß" to "ss"; the final sigma is folded separately.
-- ASCII text skips ICU, which takes most of the time.
CREATE FUNCTION fold_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(
  CASE
    WHEN octet_length(value) = length(value) THEN lower(value COLLATE "C") COLLATE "und-x-icu"
    ELSE replace(lower(upper(normalize(value, NFKC) COLLATE "und-x-icu")), 'ς', 'σ')
  END,
  '\s+', ' ', 'g'
));

-- LIKE pattern for "contains search_text". Escaping follows folding because NFKC maps "％" to "%".
CREATE FUNCTION build_search_pattern(search_text text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN '%' || regexp_replace(fold_text(search_text), '([\\%_])', '\\\1', 'g') || '%';

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  email text NOT NULL CONSTRAINT users_email_key UNIQUE,
  phone text NOT NULL,
  phone_digits text NOT NULL CONSTRAINT users_phone_key UNIQUE,
  roles text[] NOT NULL CHECK (roles <@ ARRAY['engineer', 'sales', 'inspector', 'admin']),
  password_hash text NOT NULL,
  is_active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The column layout is the one that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  id uuid PRIMARY KEY,
  content_hash bytea NOT NULL
);

CREATE TABLE customers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_name text NOT NULL,
  folded_name text NOT NULL GENERATED ALWAYS AS (fold_text(company_name)) STORED
    CONSTRAINT customers_company_name_key UNIQUE,
  contact_phone text,
  region text,
  owner_user_id uuid REFERENCES users
);
-- The INCLUDE columns in this file let a sales user's scope be resolved by index-only scans.
CREATE INDEX ON customers (owner_user_id, folded_name) INCLUDE (id);
CREATE INDEX ON customers USING gin (folded_name gin_trgm_ops);

CREATE TABLE device_models (
  model text PRIMARY KEY,
  rated_power_kw double precision,
  rated_pressure_bar double precision,
  rated_flow_m3_per_min double precision,
  rated_current_a double precision,
  min_pressure_bar double precision,
  min_freq_hz double precision,
  high_temp_c double precision DEFAULT 105
);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Telemetry tables use this 4-byte key instead of the 16-byte id.
  device_key integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  -- Folded serial number and company name, so that a search reads one table. Set by triggers.
  -- It is an early column because a scan decodes all columns before the one that it tests.
  search_text text NOT NULL,
  serial_no text NOT NULL,
  folded_serial_no text COLLATE "C" NOT NULL GENERATED ALWAYS AS (fold_text(serial_no)) STORED
    CONSTRAINT devices_serial_no_key UNIQUE,
  qr_code text COLLATE "C" NOT NULL CONSTRAINT devices_qr_code_key UNIQUE,
  model text NOT NULL REFERENCES device_models,
  series text,
  is_new_series boolean NOT NULL DEFAULT false,
  customer_id uuid REFERENCES customers,
  responsible_engineer_id uuid REFERENCES users,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  last_maintenance_at date,
  maintenance_interval_days integer NOT NULL DEFAULT 180 CHECK (maintenance_interval_days > 0),
  next_maintenance_at date
    GENERATED ALWAYS AS (last_maintenance_at + maintenance_interval_days) STORED,
  -- The nextServiceRunHours answer of the last maintenance report.
  next_service_run_hours double precision,
  inspection_due_at date,
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON devices (customer_id)
  INCLUDE (id, device_key, next_maintenance_at, lat, lng, folded_serial_no);
CREATE INDEX ON devices (next_maintenance_at);
CREATE INDEX ON devices USING gin (search_text gin_trgm_ops);

CREATE FUNCTION set_device_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text := concat_ws(
    E'\n',
    fold_text(NEW.serial_no),
    (SELECT folded_name FROM customers WHERE id = NEW.customer_id)
  );
  RETURN NEW;
END $$;

CREATE TRIGGER set_search_text
BEFORE INSERT OR UPDATE OF serial_no, customer_id ON devices
FOR EACH ROW EXECUTE FUNCTION set_device_search_text();

CREATE FUNCTION refresh_device_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Assigning customer_id fires set_search_text on each of the customer's devices.
  UPDATE devices SET customer_id = NEW.id WHERE customer_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_device_search_text
AFTER UPDATE OF company_name ON customers
FOR EACH ROW WHEN (OLD.folded_name <> NEW.folded_name)
EXECUTE FUNCTION refresh_device_search_text();

-- The newest readings of each device. A device that has never connected has no row.
-- Every ingest rewrites these rows, so no changing column is indexed and pages keep free space.
CREATE TABLE device_state (
  device_key integer PRIMARY KEY REFERENCES devices (device_key),
  last_seen_at timestamptz(3) NOT NULL,
  pressure_bar real,
  temp_c real,
  current_a real,
  freq_hz real,
  run_hours double precision
) WITH (fillfactor = 50);

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices,
  type text NOT NULL CHECK (type IN (
    'maintenance', 'low_air', 'high_temp', 'overcurrent', 'low_freq',
    'inverter_overheat', 'filter_block', 'overload', 'inspection', 'fault'
  )),
  fault_code text,
  measured_value double precision,
  limit_value double precision,
  due_date date,
  raised_at timestamptz(3) NOT NULL,
  cleared_at timestamptz(3),
  ack_by uuid REFERENCES users,
  ack_at timestamptz(3),
  ack_note text,
  status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN cleared_at IS NOT NULL THEN 'cleared'
      WHEN ack_at IS NOT NULL THEN 'acknowledged'
      ELSE 'open'
    END
  ) STORED
);
CREATE UNIQUE INDEX alerts_active_key ON alerts (device_id, type, fault_code) INCLUDE (status)
  NULLS NOT DISTINCT WHERE cleared_at IS NULL;
CREATE INDEX ON alerts (raised_at, id) INCLUDE (device_id, type, status);
CREATE INDEX ON alerts (status, raised_at, id) INCLUDE (device_id);
CREATE INDEX ON alerts (type, status, raised_at, id) INCLUDE (device_id);
CREATE INDEX ON alerts (device_id, raised_at, id) INCLUDE (type, status);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  category text NOT NULL CHECK (category IN ('alert', 'campaign', 'filing', 'system')),
  title text NOT NULL,
  body text NOT NULL,
  target_route text,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON notifications (user_id, created_at, id);
-- Alerts far outnumber the other categories, which the index above would find slowly.
CREATE INDEX ON notifications (user_id, category, created_at, id) WHERE category <> 'alert';
CREATE INDEX ON notifications (user_id, category) WHERE NOT read;
