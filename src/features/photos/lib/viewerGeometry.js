// A zoom is `{scale, x, y}`, where x and y offset the photo's centre from the viewport's centre.
// These functions are worklets, because gestures call them on the UI thread.

export const MAX_SCALE = 5;
const SWIPE_PROJECTION_SECONDS = 0.2;
const SWIPE_THRESHOLD_PAGES = 0.3;

function clampNumber(value, minimum, maximum) {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Limits the offsets so that no edge of the photo moves inside the viewport. */
export function clampZoom({ scale, x, y }, photoSize, viewport) {
  'worklet';
  const fitScale = Math.min(viewport.width / photoSize.width, viewport.height / photoSize.height);
  const maxX = Math.max(0, (photoSize.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (photoSize.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}

/** Scales to `targetScale` and keeps the part of the photo at `point`, in the viewport, fixed. */
export function zoomAroundPoint(zoom, targetScale, point, viewport) {
  'worklet';
  const scale = clampNumber(targetScale, 1, MAX_SCALE);
  const focalX = point.x - viewport.width / 2;
  const focalY = point.y - viewport.height / 2;
  return {
    scale,
    x: focalX - ((focalX - zoom.x) * scale) / zoom.scale,
    y: focalY - ((focalY - zoom.y) * scale) / zoom.scale,
  };
}

/** Returns the page on which a swipe from page `index` settles. */
export function getSwipeTargetIndex({ translationX, velocityX }, { index, pageCount, pageWidth }) {
  'worklet';
  const distance = -(translationX + velocityX * SWIPE_PROJECTION_SECONDS) / pageWidth;
  const step = Math.abs(distance) < SWIPE_THRESHOLD_PAGES ? 0 : Math.sign(distance);
  return clampNumber(index + step, 0, pageCount - 1);
}
