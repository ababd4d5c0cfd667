-- Up Migration

CREATE TABLE defects (
  id uuid PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices,
  author_id uuid NOT NULL REFERENCES users,
  description text NOT NULL,
  media jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- The folded description and the device's search text. Set by triggers.
  search_text text NOT NULL
);
CREATE INDEX ON defects (created_at, id);
CREATE INDEX ON defects (device_id, created_at, id);
CREATE INDEX ON defects USING gin (search_text gin_trgm_ops);

CREATE FUNCTION set_defect_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text := concat_ws(
    E'\n',
    (SELECT search_text FROM devices WHERE id = NEW.device_id),
    fold_text(NEW.description)
  );
  RETURN NEW;
END $$;

CREATE TRIGGER set_search_text
BEFORE INSERT OR UPDATE OF description, device_id ON defects
FOR EACH ROW EXECUTE FUNCTION set_defect_search_text();

CREATE FUNCTION refresh_defect_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Assigning device_id fires set_search_text on each of the device's defects.
  UPDATE defects SET device_id = NEW.id WHERE device_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_defect_search_text
AFTER UPDATE OF serial_no, customer_id ON devices
FOR EACH ROW WHEN (OLD.search_text <> NEW.search_text)
EXECUTE FUNCTION refresh_defect_search_text();
