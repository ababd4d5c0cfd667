-- Up Migration

-- Compares runs of digits as numbers, so that PM-75 sorts before PM-110.
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn');

CREATE TABLE stock_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  category text NOT NULL CHECK (category IN ('machine', 'tank', 'dryer', 'filter', 'drain')),
  model text COLLATE natural_order NOT NULL,
  direct integer NOT NULL DEFAULT 0 CHECK (direct >= 0),
  distributor integer NOT NULL DEFAULT 0 CHECK (distributor >= 0),
  public integer NOT NULL DEFAULT 0 CHECK (public >= 0),
  -- The time of the last write, also of one that changed no quantity. Set by a trigger.
  loaded_at timestamptz(3) NOT NULL,
  CONSTRAINT stock_items_category_model_key UNIQUE (category, model)
);

CREATE FUNCTION set_stock_loaded_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.loaded_at := now();
  RETURN NEW;
END $$;

CREATE TRIGGER set_loaded_at
BEFORE INSERT OR UPDATE ON stock_items
FOR EACH ROW EXECUTE FUNCTION set_stock_loaded_at();
