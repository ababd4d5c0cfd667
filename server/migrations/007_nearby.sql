-- Up Migration

CREATE INDEX devices_position_index ON devices USING gist (point(lng, lat));
