import {
  formatDistance,
  getBoundingRegion,
  getCircleRegion,
  getDistanceKm,
} from '../../src/utils/geography';

it('measures London to Paris', () => {
  const distanceKm = getDistanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });

  expect(distanceKm).toBeCloseTo(343.56, 1);
});

it.each([
  [0.348, '350 m'],
  [0.998, '1.0 km'],
  [1240.4, '1,240 km'],
])('formats %d km as %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

it('fits positions on both sides of the antimeridian the short way round', () => {
  const region = getBoundingRegion(
    [
      { lat: -17, lng: 179 },
      { lat: -17, lng: -177 },
    ],
    1,
  );

  expect(region).toMatchObject({ lng: -179, lngDelta: expect.closeTo(5.6) });
});

it('keeps the region of a circle at the pole narrower than the world', () => {
  expect(getCircleRegion({ lat: 90, lng: 0 }, 50).lngDelta).toBeLessThan(360);
});
