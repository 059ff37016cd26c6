type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** A scale about the viewport's center, followed by a translation of `x` and `y`. */
type Zoom = Point & { scale: number };

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;

function clampTranslation(translation: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return Math.min(limit, Math.max(-limit, translation));
}

/** Translates by `distance`, as far as the content still covers the viewport. */
export function panZoom({ scale, x, y }: Zoom, viewport: Size, distance: Point): Zoom {
  'worklet';
  return {
    scale,
    x: clampTranslation(x + distance.x, viewport.width, scale),
    y: clampTranslation(y + distance.y, viewport.height, scale),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` stationary. */
export function scaleZoom(zoom: Zoom, viewport: Size, factor: number, focalPoint: Point): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  return panZoom({ ...zoom, scale }, viewport, {
    x: (viewport.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + zoom.y - focalPoint.y) * growth,
  });
}
