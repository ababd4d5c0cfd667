-- Up Migration

-- Canonical form for searching phone numbers: digits only, without the "(0)" of "+44 (0)20" and
-- without the leading zeros of an international or trunk prefix.
CREATE FUNCTION fold_phone(phone text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ltrim(regexp_replace(normalize(phone, NFKC), '\(0\)|[^0-9]', '', 'g'), '0');

-- The suffixes of fold_phone(phone) that have the 7 digits of a complete number. One of them is
-- the number without its country code.
CREATE FUNCTION list_phone_suffixes(phone text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(
  SELECT right(fold_phone(phone), digit_count)
  FROM generate_series(7, length(fold_phone(phone))) AS digit_count
);

ALTER TABLE customers
  ADD COLUMN folded_phone text GENERATED ALWAYS AS (fold_phone(contact_phone)) STORED;
CREATE INDEX ON customers USING gin (folded_phone gin_trgm_ops);
CREATE INDEX ON customers (folded_phone);

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users,
  customer_id uuid NOT NULL REFERENCES customers,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, customer_id)
);

CREATE TABLE follow_ups (
  id uuid PRIMARY KEY,
  customer_id uuid NOT NULL REFERENCES customers,
  user_id uuid NOT NULL REFERENCES users,
  note text NOT NULL,
  date date NOT NULL,
  next_date date CHECK (next_date >= date),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON follow_ups (customer_id, date, created_at, id);

CREATE TABLE filings (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  company text NOT NULL,
  folded_company text NOT NULL GENERATED ALWAYS AS (fold_text(company)) STORED,
  contact text NOT NULL,
  phone text NOT NULL,
  region text NOT NULL,
  note text NOT NULL,
  status text NOT NULL CHECK (status IN ('submitted', 'approved', 'rejected', 'duplicate')),
  rejection_reason text,
  -- The customer that the approval created.
  customer_id uuid REFERENCES customers,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  reviewed_at timestamptz(3)
);
CREATE INDEX ON filings (folded_company);
CREATE INDEX ON filings (user_id, created_at, id);
CREATE INDEX ON filings (status, created_at, id);
