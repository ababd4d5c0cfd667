-- Up Migration

CREATE SEQUENCE service_order_numbers START 10001;

CREATE TABLE service_orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Folded order number, serial number and company name, and the customer's folded phone number,
  -- so that a search reads one table. Set by triggers.
  -- They come first because a scan decodes all columns before the one that it tests.
  search_text text NOT NULL,
  folded_phone text,
  order_no text NOT NULL DEFAULT 'PLN-' || nextval('service_order_numbers')
    CONSTRAINT service_orders_order_no_key UNIQUE,
  device_id uuid NOT NULL REFERENCES devices,
  -- The device's customer when the order was opened. A resale of the device does not change it.
  customer_id uuid REFERENCES customers,
  fault text NOT NULL,
  engineer_id uuid REFERENCES users,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_progress', 'closed')),
  -- NULL for an imported order.
  opened_by uuid REFERENCES users,
  opened_at timestamptz(3) NOT NULL DEFAULT now(),
  started_at timestamptz(3),
  closed_by uuid REFERENCES users,
  closed_at timestamptz(3),
  closing_note text,
  -- The prefix is reserved for generated numbers, so an import can neither take a future number
  -- nor overwrite an order that was opened in the app.
  CONSTRAINT service_orders_reserved_prefix CHECK ((order_no ILIKE 'PLN-%') = (opened_by IS NOT NULL))
);
CREATE INDEX ON service_orders (opened_at, id);
CREATE INDEX ON service_orders (status, opened_at, id) INCLUDE (customer_id);
CREATE INDEX ON service_orders (device_id, opened_at, id);
CREATE INDEX ON service_orders (coalesce(engineer_id, opened_by), opened_at, id);
CREATE INDEX ON service_orders (customer_id, status);
CREATE INDEX ON service_orders USING gin (search_text gin_trgm_ops);
CREATE INDEX ON service_orders USING gin (folded_phone gin_trgm_ops);
CREATE INDEX ON service_orders (folded_phone);

-- With the default of 100 histogram entries, a rare search text can appear to match 1% of the
-- rows, and the planner then scans by time instead of using the trigram indexes.
ALTER TABLE service_orders
  ALTER search_text SET STATISTICS 1000,
  ALTER folded_phone SET STATISTICS 1000;

CREATE FUNCTION set_order_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  customer customers;
BEGIN
  SELECT * INTO customer FROM customers WHERE id = NEW.customer_id;
  NEW.folded_phone := customer.folded_phone;
  NEW.search_text := concat_ws(
    E'\n',
    fold_text(NEW.order_no),
    (SELECT folded_serial_no FROM devices WHERE id = NEW.device_id),
    customer.folded_name
  );
  RETURN NEW;
END $$;

CREATE TRIGGER set_search_text
BEFORE INSERT OR UPDATE OF order_no, device_id, customer_id ON service_orders
FOR EACH ROW EXECUTE FUNCTION set_order_search_text();

CREATE FUNCTION refresh_customer_order_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Assigning customer_id fires set_search_text on each of the customer's orders.
  UPDATE service_orders SET customer_id = NEW.id WHERE customer_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_order_search_text
AFTER UPDATE OF company_name, contact_phone ON customers
FOR EACH ROW
WHEN ((OLD.folded_name, OLD.folded_phone) IS DISTINCT FROM (NEW.folded_name, NEW.folded_phone))
EXECUTE FUNCTION refresh_customer_order_search_text();

CREATE FUNCTION refresh_device_order_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Assigning device_id fires set_search_text on each of the device's orders.
  UPDATE service_orders SET device_id = NEW.id WHERE device_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_order_search_text
AFTER UPDATE OF serial_no ON devices
FOR EACH ROW WHEN (OLD.folded_serial_no <> NEW.folded_serial_no)
EXECUTE FUNCTION refresh_device_order_search_text();
