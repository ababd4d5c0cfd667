import { Animated } from 'react-native';
import {
  constrainZoom,
  NO_ZOOM,
  type Point,
  scaleAroundPoint,
  type Size,
  type Zoom,
} from '../../utils/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_DURATION_MS = 200;
const ZOOM_KEYS = ['scale', 'x', 'y'] as const;

type ZoomController = {
  values: Record<keyof Zoom, Animated.Value>;
  setViewportSize: (size: Size) => void;
  setPhotoSize: (size: Size) => void;
  scaleBy: (factor: number, focus: Point) => void;
  panBy: (distance: Point) => void;
  toggleZoom: (focus: Point) => void;
  resetZoom: () => void;
};

/** Holds a photo's zoom outside React state, so that a gesture does not render on every frame. */
export function createZoomController(onZoomChange: (isZoomed: boolean) => void): ZoomController {
  const values = {
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  };
  let zoom = NO_ZOOM;
  let viewport: Size = { width: 1, height: 1 };
  let photo: Size | undefined;

  function applyZoom(targetZoom: Zoom, duration = 0): void {
    const wasZoomed = zoom.scale > 1;
    zoom = constrainZoom(targetZoom, photo ?? viewport, viewport);
    for (const key of ZOOM_KEYS) {
      const toValue = zoom[key];
      if (duration === 0) values[key].setValue(toValue);
      else Animated.timing(values[key], { toValue, duration, useNativeDriver: true }).start();
    }

    const isZoomed = zoom.scale > 1;
    if (isZoomed !== wasZoomed) onZoomChange(isZoomed);
  }

  return {
    values,
    setViewportSize: (size) => {
      viewport = size;
    },
    setPhotoSize: (size) => {
      photo = size;
    },
    scaleBy: (factor, focus) =>
      applyZoom(scaleAroundPoint(zoom, zoom.scale * factor, focus, viewport)),
    panBy: ({ x, y }) => applyZoom({ ...zoom, x: zoom.x + x, y: zoom.y + y }),
    toggleZoom: (focus) => {
      const targetScale = zoom.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      applyZoom(scaleAroundPoint(zoom, targetScale, focus, viewport), DOUBLE_TAP_DURATION_MS);
    },
    resetZoom: () => applyZoom(NO_ZOOM),
  };
}
