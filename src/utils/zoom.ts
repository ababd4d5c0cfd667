const MAX_SCALE = 5;

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** A scale about the viewport's centre, followed by a translation. */
export type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Changes the scale, keeping the content under `focus` (in viewport coordinates) in position. */
export function scaleAroundPoint(
  zoom: Zoom,
  targetScale: number,
  focus: Point,
  viewport: Size,
): Zoom {
  const scale = clamp(targetScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const offsetX = focus.x - viewport.width / 2;
  const offsetY = focus.y - viewport.height / 2;
  return {
    scale,
    x: offsetX - (offsetX - zoom.x) * ratio,
    y: offsetY - (offsetY - zoom.y) * ratio,
  };
}

/** Limits the translation, so that no edge of a photo fitted into `viewport` moves inside it. */
export function constrainZoom({ scale, x, y }: Zoom, photo: Size, viewport: Size): Zoom {
  const fitScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, (photo.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
