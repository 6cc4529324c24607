import { clampZoom, getSwipeTargetIndex, MAX_SCALE, zoomAroundPoint } from './viewerGeometry';

const VIEWPORT = { width: 400, height: 600 };
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

test('keeps the touched point fixed while zooming', () => {
  const zoom = zoomAroundPoint(NO_ZOOM, 3, { x: 300, y: 250 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 3, x: -200, y: 100 });
});

test.each([
  [0.5, 1],
  [50, MAX_SCALE],
])('limits a scale of %d to %d', (targetScale, expectedScale) => {
  expect(zoomAroundPoint(NO_ZOOM, targetScale, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expectedScale);
});

test('pans only along an axis on which the photo overflows, and only to its edge', () => {
  const zoom = clampZoom({ scale: 2, x: -900, y: 900 }, { width: 2000, height: 1000 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: -200, y: 0 });
});

test.each([
  ['a short, slow drag stays', 1, -60, 0, 1],
  ['a long drag to the left advances', 1, -200, 0, 2],
  ['a flick to the right goes back one page', 2, 30, 5000, 1],
  ['a swipe before the first page stays', 0, 300, 0, 0],
  ['a swipe past the last page stays', 2, -300, 0, 2],
])('%s', (_, index, translationX, velocityX, expectedIndex) => {
  const pages = { index, pageCount: 3, pageWidth: VIEWPORT.width };

  expect(getSwipeTargetIndex({ translationX, velocityX }, pages)).toBe(expectedIndex);
});
