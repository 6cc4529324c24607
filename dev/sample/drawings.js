import { penColors } from '../../src/shared/styles/tokens';

const [BLACK, , , ORANGE, , GREEN, , PINK] = penColors;
const MILLISECONDS_PER_POINT = 12;

function traceCurve(color, pointCount, getPoint) {
  const points = Array.from({ length: pointCount }, (_, index) => [
    ...getPoint(index / Math.max(1, pointCount - 1)).map((value) => Math.round(value * 10) / 10),
    index * MILLISECONDS_PER_POINT,
  ]);
  return { color, width: 3, points };
}

function tracePolyline(color, ...corners) {
  const segmentCount = corners.length - 1;
  return traceCurve(color, segmentCount * 6 + 1, (fraction) => {
    const index = Math.min(segmentCount - 1, Math.floor(fraction * segmentCount));
    const progress = fraction * segmentCount - index;
    return corners[index].map(
      (start, axis) => start + (corners[index + 1][axis] - start) * progress,
    );
  });
}

function getCirclePoint(x, y, radius, turns) {
  return [x + radius * Math.cos(turns * 2 * Math.PI), y + radius * Math.sin(turns * 2 * Math.PI)];
}

function drawSun(x, y) {
  const rays = Array.from({ length: 8 }, (_, index) =>
    tracePolyline(ORANGE, getCirclePoint(x, y, 24, index / 8), getCirclePoint(x, y, 32, index / 8)),
  );
  return [traceCurve(ORANGE, 30, (turns) => getCirclePoint(x, y, 16, turns)), ...rays];
}

function drawCat(x, y) {
  const sides = [-1, 1].flatMap((side) => [
    tracePolyline(
      BLACK,
      [x + side * 36, y - 26],
      [x + side * 38, y - 58],
      [x + side * 14, y - 40],
      [x, y - 41],
    ),
    tracePolyline(BLACK, [x + side * 16, y - 5], [x + side * 16, y - 1]),
    tracePolyline(BLACK, [x, y + 11], [x + side * 4, y + 16], [x + side * 9, y + 12]),
    tracePolyline(BLACK, [x + side * 32, y + 8], [x + side * 56, y + 5]),
    tracePolyline(BLACK, [x + side * 32, y + 17], [x + side * 54, y + 23]),
  ]);
  return [traceCurve(BLACK, 50, (turns) => getCirclePoint(x, y, 44, turns * 0.7 - 0.1)), ...sides];
}

function drawTulip(x, y) {
  return [
    tracePolyline(
      PINK,
      [x - 16, y],
      [x - 16, y - 16],
      [x - 7, y - 7],
      [x, y - 19],
      [x + 7, y - 7],
      [x + 16, y - 16],
      [x + 16, y],
    ),
    traceCurve(PINK, 16, (turns) => getCirclePoint(x, y, 16, turns / 2)),
    tracePolyline(GREEN, [x, y + 17], [x, y + 56]),
    tracePolyline(GREEN, [x, y + 42], [x + 16, y + 30]),
  ];
}

export function createSampleDrawing(random) {
  const ground = traceCurve(GREEN, 60, (fraction) => [
    30 + fraction * 290,
    176 + 4 * Math.sin(fraction * 11),
  ]);
  const strokes = [
    ...drawCat(150 + random.nextInteger(30), 100),
    ...drawSun(280 + random.nextInteger(20), 52),
    ...drawTulip(50 + random.nextInteger(15), 120),
    ground,
  ];
  return { strokes, width: 350, height: 200 };
}
