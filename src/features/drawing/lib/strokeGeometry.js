const boundsByStroke = new WeakMap();

export function clampValue(value, minimum, maximum) {
  return Math.max(minimum, Math.min(maximum, value));
}

export function roundCoordinate(value) {
  return Math.round(value * 10) / 10;
}

export function getDistance([x1, y1], [x2, y2]) {
  return Math.hypot(x2 - x1, y2 - y1);
}

function computeBounds(points, margin) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    bounds.left = Math.min(bounds.left, x - margin);
    bounds.top = Math.min(bounds.top, y - margin);
    bounds.right = Math.max(bounds.right, x + margin);
    bounds.bottom = Math.max(bounds.bottom, y + margin);
  }
  return bounds;
}

/** Returns the bounding box of the stroke's ink, its width included. */
export function getStrokeBounds(stroke) {
  if (!boundsByStroke.has(stroke)) {
    boundsByStroke.set(stroke, computeBounds(stroke.points, stroke.width / 2));
  }
  return boundsByStroke.get(stroke);
}

function getDistanceToSegment([x, y], [x1, y1], [x2, y2]) {
  const squaredLength = (x2 - x1) ** 2 + (y2 - y1) ** 2;
  const dotProduct = (x - x1) * (x2 - x1) + (y - y1) * (y2 - y1);
  const fraction = squaredLength === 0 ? 0 : clampValue(dotProduct / squaredLength, 0, 1);
  return getDistance([x, y], [x1 + fraction * (x2 - x1), y1 + fraction * (y2 - y1)]);
}

function getOrientation([x, y], [x1, y1], [x2, y2]) {
  return Math.sign((x2 - x1) * (y - y1) - (y2 - y1) * (x - x1));
}

function crossesLine([start, end], line) {
  return getOrientation(start, ...line) * getOrientation(end, ...line) < 0;
}

function getSegmentDistance(first, second) {
  if (crossesLine(first, second) && crossesLine(second, first)) return 0;
  return Math.min(
    ...first.map((point) => getDistanceToSegment(point, ...second)),
    ...second.map((point) => getDistanceToSegment(point, ...first)),
  );
}

function areBoundsOverlapping(first, second) {
  return (
    first.left <= second.right &&
    second.left <= first.right &&
    first.top <= second.bottom &&
    second.top <= first.bottom
  );
}

/** Returns the strokes whose ink is within `radius` of `segment`, a pair of points. */
export function findIntersectingStrokes(strokes, segment, radius) {
  const segmentBounds = computeBounds(segment, radius);
  return strokes.filter(
    (stroke) =>
      areBoundsOverlapping(getStrokeBounds(stroke), segmentBounds) &&
      stroke.points.some(
        (point, index) =>
          getSegmentDistance([stroke.points[index - 1] ?? point, point], segment) <=
          radius + stroke.width / 2,
      ),
  );
}
