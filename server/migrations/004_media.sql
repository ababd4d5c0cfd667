-- Up Migration

CREATE TABLE media (
  id uuid PRIMARY KEY,
  uploader_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('photo', 'video')),
  media_type text NOT NULL,
  duration_seconds double precision,
  -- The permission of the record that holds the file. Null until a record does.
  read_permission text,
  uploaded_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((kind = 'video') = (duration_seconds IS NOT NULL))
);
