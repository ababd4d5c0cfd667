import { formatNumber } from './numbers';

export type Position = { lat: number; lng: number };
/** A centre, with the height and width around it in degrees. */
export type Region = Position & { latDelta: number; lngDelta: number };

export const METRES_PER_KM = 1000;
export const KM_PER_DEGREE = 111.195;

const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_LAT_DELTA = 170;
const MAX_LNG_DELTA = 359;
const CIRCLE_MARGIN_FACTOR = 1.12;
const BOUNDS_MARGIN_FACTOR = 1.4;

export function hasPosition<Item extends { lat: number | null; lng: number | null }>(
  item: Item,
): item is Item & Position {
  return item.lat !== null && item.lng !== null;
}

/** Returns the equivalent longitude from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

function computeHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

export function getDistanceKm(start: Position, end: Position): number {
  const lngWeight = getLongitudeScale(start.lat) * getLongitudeScale(end.lat);
  const haversine =
    computeHaversine(end.lat - start.lat) + lngWeight * computeHaversine(end.lng - start.lng);
  const angle = 2 * Math.asin(Math.sqrt(Math.min(haversine, 1)));
  return (angle / RADIANS_PER_DEGREE) * KM_PER_DEGREE;
}

/** "350 m", "2.9 km" or "1,240 km" */
export function formatDistance(distanceKm: number): string {
  const distanceM = Math.round((distanceKm * METRES_PER_KM) / 10) * 10;
  if (distanceM < METRES_PER_KM) return `${distanceM} m`;
  return `${formatNumber(distanceKm, distanceKm < 100 ? 1 : 0)} km`;
}

export function getCircleRegion({ lat, lng }: Position, radiusKm: number): Region {
  const latDelta = (2 * radiusKm * CIRCLE_MARGIN_FACTOR) / KM_PER_DEGREE;
  return {
    lat,
    lng,
    latDelta,
    lngDelta: Math.min(latDelta / getLongitudeScale(lat), MAX_LNG_DELTA),
  };
}

function getRange(values: number[]): { center: number; size: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, size: max - min };
}

/** Returns a region that shows the non-empty `positions`, and at least `minRadiusKm` around its centre. */
export function getBoundingRegion(positions: Position[], minRadiusKm: number): Region {
  const latRange = getRange(positions.map(({ lat }) => lat));
  const signedRange = getRange(positions.map(({ lng }) => lng));
  // Longitudes from 0 to 360 give the narrower range for positions around the antimeridian.
  const unsignedRange = getRange(positions.map(({ lng }) => (lng < 0 ? lng + 360 : lng)));
  const lngRange = unsignedRange.size < signedRange.size ? unsignedRange : signedRange;

  const center = { lat: latRange.center, lng: wrapLongitude(lngRange.center) };
  const minRegion = getCircleRegion(center, minRadiusKm);
  const latDelta = Math.max(latRange.size * BOUNDS_MARGIN_FACTOR, minRegion.latDelta);
  const lngDelta = Math.max(lngRange.size * BOUNDS_MARGIN_FACTOR, minRegion.lngDelta);
  return {
    ...center,
    latDelta: Math.min(latDelta, MAX_LAT_DELTA),
    lngDelta: Math.min(lngDelta, MAX_LNG_DELTA),
  };
}
