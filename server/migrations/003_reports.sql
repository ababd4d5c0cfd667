-- Up Migration

-- Submitted reports only; drafts stay on the phone. Rows are never updated.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices,
  -- The device's customer at submission. Scope and prefill use it, also after a resale.
  customer_id uuid REFERENCES customers,
  author_id uuid NOT NULL REFERENCES users,
  template_version integer NOT NULL,
  answers jsonb NOT NULL,
  signature jsonb,
  submitted_at timestamptz(3) NOT NULL,
  -- The phone's local date at submitted_at.
  submit_date date NOT NULL,
  -- Relative to MEDIA_DIRECTORY.
  pdf_file text NOT NULL
);
CREATE INDEX ON reports (submitted_at, id);
CREATE INDEX ON reports (device_id, submitted_at, id);
CREATE INDEX ON reports (customer_id, submitted_at, id);
