-- Up Migration

-- A later page of Nearby measures the distance of every device in the radius. With these columns
-- it does so without reading the table.
DROP INDEX devices_position_index;
CREATE INDEX devices_position_index ON devices USING gist (point(lng, lat))
  INCLUDE (id, folded_serial_no, lat, lng);
