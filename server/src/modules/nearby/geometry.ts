import { type RawBuilder, sql } from 'kysely';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
// 1 m, so that rounding cannot put a device at the limit outside the bounding box.
const BOUNDING_BOX_MARGIN_KM = 0.001;

type Position = { lat: number; lng: number };

/** The great-circle distance from `origin` to a row of `devices`, by the haversine formula. */
export function buildDistanceKm({ lat, lng }: Position): RawBuilder<number> {
  const haversine = sql`sind((devices.lat - ${lat}) / 2) ^ 2
    + cosd(devices.lat) * cosd(${lat}) * sind((devices.lng - ${lng}) / 2) ^ 2`;
  return sql<number>`${2 * EARTH_RADIUS_KM} * asin(sqrt(least(${haversine}, 1)))`;
}

/** A box of (lng, lat) points around the circle. At a pole or the antimeridian it spans every longitude. */
export function buildBoundingBox({ lat, lng }: Position, radiusKm: number): RawBuilder<unknown> {
  const latRadius = (radiusKm + BOUNDING_BOX_MARGIN_KM) / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const polewardLat = Math.min(Math.abs(lat) + latRadius, 90);
  const lngRadius = latRadius / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  const [west, east] =
    Math.abs(lng) + lngRadius < 180 ? [lng - lngRadius, lng + lngRadius] : [-180, 180];
  return sql`box(point(${west}, ${lat - latRadius}), point(${east}, ${lat + latRadius}))`;
}
