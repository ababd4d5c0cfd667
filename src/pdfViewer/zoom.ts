import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

// At zoom 1 the first page fills the width. The minimum fits a fold-out page twice as wide.
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 8;
// Pages are stretched while the zoom changes, and redrawn after this pause.
const REDRAW_DELAY_MS = 200;

type Point = [x: number, y: number];
type Pinch = { distance: number; center: Point };

/** Multiplies the zoom by `factor`, keeping the content at `origin` in place. */
type ChangeZoom = (factor: number, origin?: Point) => void;

export function createZoomControl(viewer: PDFViewer): ChangeZoom {
  let fittedScale: number | undefined;
  // pdf.js rounds its scale to 0.01, which would discard the small steps of a slow pinch.
  let zoom = 1;

  return (factor, origin = [window.innerWidth / 2, window.innerHeight / 2]) => {
    if (!viewer.currentScaleValue) return;

    // Rounded down, so that returning to zoom 1 does not leave the page wider than the screen.
    fittedScale ??= Math.floor(viewer.currentScale * 100) / 100;
    zoom = Math.min(Math.max(zoom * factor, MIN_ZOOM), MAX_ZOOM);
    const scaleFactor = (fittedScale * zoom) / viewer.currentScale;
    viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
  };
}

function measurePinch({ touches }: TouchEvent): Pinch | null {
  const [first, second] = Array.from(touches);
  if (!first || !second) return null;

  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY) || 1,
    center: [(first.clientX + second.clientX) / 2, (first.clientY + second.clientY) / 2],
  };
}

export function enablePinchZoom(container: HTMLElement, changeZoom: ChangeZoom): void {
  let previousPinch: Pinch | null = null;

  function handleTouch(event: TouchEvent): void {
    const pinch = measurePinch(event);
    if (pinch && event.cancelable) event.preventDefault();
    if (pinch && previousPinch && event.type === 'touchmove') {
      changeZoom(pinch.distance / previousPinch.distance, pinch.center);
    }
    previousPinch = pinch;
  }

  for (const eventType of ['touchstart', 'touchmove', 'touchend', 'touchcancel'] as const) {
    container.addEventListener(eventType, handleTouch, { passive: false });
  }
}
