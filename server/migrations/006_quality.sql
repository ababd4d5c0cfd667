-- Up Migration

CREATE TABLE quality_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL UNIQUE REFERENCES devices,
  -- Derived from the stages on every change, so that the list reads one index.
  status text NOT NULL DEFAULT 'in_progress' CHECK (status IN ('in_progress', 'complete')),
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The device's search text, so that a search reads one table. Set by triggers.
  search_text text NOT NULL
);
CREATE INDEX ON quality_files (updated_at, id);
CREATE INDEX ON quality_files (status, updated_at, id);
CREATE INDEX ON quality_files USING gin (search_text gin_trgm_ops);

CREATE FUNCTION set_quality_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text := (SELECT search_text FROM devices WHERE id = NEW.device_id);
  RETURN NEW;
END $$;

CREATE TRIGGER set_search_text
BEFORE INSERT ON quality_files
FOR EACH ROW EXECUTE FUNCTION set_quality_search_text();

CREATE FUNCTION refresh_quality_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE quality_files SET search_text = NEW.search_text WHERE device_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_quality_search_text
AFTER UPDATE OF serial_no, customer_id ON devices
FOR EACH ROW WHEN (OLD.search_text <> NEW.search_text)
EXECUTE FUNCTION refresh_quality_search_text();

CREATE TABLE quality_stages (
  file_id uuid NOT NULL REFERENCES quality_files,
  stage text NOT NULL CHECK (stage IN ('process', 'test', 'final')),
  -- The checklist at the time the file was created.
  components text[] NOT NULL,
  note text NOT NULL DEFAULT '',
  completed_by uuid REFERENCES users,
  completed_at timestamptz(3),
  reopened_by uuid REFERENCES users,
  reopened_at timestamptz(3),
  status text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN completed_at IS NULL THEN 'open' ELSE 'complete' END
  ) STORED,
  PRIMARY KEY (file_id, stage)
);

CREATE TABLE quality_photos (
  id uuid PRIMARY KEY,
  file_id uuid NOT NULL,
  stage text NOT NULL,
  component text NOT NULL,
  path text NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (file_id, stage) REFERENCES quality_stages
);
CREATE INDEX ON quality_photos (file_id, stage);
