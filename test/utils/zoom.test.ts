import { constrainZoom, NO_ZOOM, scaleAroundPoint } from '../../src/utils/zoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTRE = { x: 200, y: 400 };

it('keeps the content under the fingers in position', () => {
  expect(scaleAroundPoint(NO_ZOOM, 2, { x: 300, y: 350 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

it.each([
  [0.4, 1],
  [9, 5],
])('limits the scale %f to %i', (targetScale, expectedScale) => {
  expect(scaleAroundPoint(NO_ZOOM, targetScale, CENTRE, VIEWPORT).scale).toBe(expectedScale);
});

it('pans a landscape photo to its side edge, and not vertically while it fits', () => {
  const zoom = constrainZoom({ scale: 2, x: 900, y: 900 }, { width: 1600, height: 1200 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
