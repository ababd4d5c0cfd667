-- Up Migration

-- cube is a trusted extension, so the database owner can install it; earthdistance needs a superuser.
CREATE EXTENSION IF NOT EXISTS cube;

-- A position as a point on the unit sphere. The chord between two such points grows with their
-- great-circle distance, and has no discontinuity at the antimeridian or the poles.
CREATE FUNCTION build_unit_vector(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

ALTER TABLE devices ADD COLUMN unit_vector cube
  GENERATED ALWAYS AS (build_unit_vector(lat, lng)) STORED;
CREATE INDEX ON devices USING gist (unit_vector);
