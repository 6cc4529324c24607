import { getDistance } from './strokeGeometry';

const CORNER_ANGLE_COSINE = Math.cos(Math.PI / 3);
const MAX_STROKES_PER_PATH = 32;

const pathDataByStroke = new WeakMap();

function formatPoint([x, y]) {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

function getMidpoint([x1, y1], [x2, y2]) {
  return [(x1 + x2) / 2, (y1 + y2) / 2];
}

function isCorner(previous, point, next) {
  const dotProduct =
    (point[0] - previous[0]) * (next[0] - point[0]) +
    (point[1] - previous[1]) * (next[1] - point[1]);
  return dotProduct < CORNER_ANGLE_COSINE * getDistance(previous, point) * getDistance(point, next);
}

/**
 * Returns SVG path data of quadratic curves between the midpoints of `points`. At a turn of more
 * than 60 degrees the path goes through the point itself, which keeps the corners of kanji.
 */
export function buildPathData(points) {
  const [firstPoint] = points;
  let pathData = `M${formatPoint(firstPoint)}`;
  // Not every renderer draws the round caps of a zero-length subpath.
  if (points.length === 1) return `${pathData}h0.01`;
  for (let index = 1; index < points.length - 1; index += 1) {
    const point = formatPoint(points[index]);
    const midpoint = formatPoint(getMidpoint(points[index], points[index + 1]));
    pathData += isCorner(points[index - 1], points[index], points[index + 1])
      ? `L${point}L${midpoint}`
      : `Q${point} ${midpoint}`;
  }
  return `${pathData}L${formatPoint(points.at(-1))}`;
}

function getPathData(stroke) {
  if (!pathDataByStroke.has(stroke)) pathDataByStroke.set(stroke, buildPathData(stroke.points));
  return pathDataByStroke.get(stroke);
}

/**
 * Returns `{color, width, pathData}` in painting order. Consecutive strokes of one pen share a
 * path, because each path is a native view.
 */
export function buildPaths(strokes) {
  const paths = [];
  strokes.forEach((stroke, index) => {
    const { color, width } = stroke;
    const lastPath = paths.at(-1);
    if (index % MAX_STROKES_PER_PATH > 0 && lastPath.color === color && lastPath.width === width) {
      lastPath.pathData += getPathData(stroke);
    } else {
      paths.push({ color, width, pathData: getPathData(stroke) });
    }
  });
  return paths;
}
