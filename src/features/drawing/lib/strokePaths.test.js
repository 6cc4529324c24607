import { buildPathData, buildPaths } from './strokePaths';

function createDot(color, width = 3) {
  return { color, width, points: [[10, 20, 0]] };
}

test('draws a single point as a dot', () => {
  expect(buildPathData([[10, 20]])).toBe('M10 20h0.01');
});

test('smooths a shallow turn with a curve', () => {
  const pathData = buildPathData([
    [0, 0],
    [10, 0],
    [20, 4],
  ]);

  expect(pathData).toBe('M0 0Q10 0 15 2L20 4');
});

test('goes through the corner of a right angle', () => {
  const pathData = buildPathData([
    [0, 0],
    [40, 0],
    [40, 40],
  ]);

  expect(pathData).toBe('M0 0L40 0L40 20L40 40');
});

test('joins only consecutive strokes of one pen, which keeps the painting order', () => {
  const strokes = [
    createDot('#000000'),
    createDot('#000000'),
    createDot('#FF0000'),
    createDot('#000000'),
    createDot('#000000', 8),
  ];

  expect(buildPaths(strokes)).toMatchObject([
    { color: '#000000', width: 3, pathData: 'M10 20h0.01M10 20h0.01' },
    { color: '#FF0000', width: 3 },
    { color: '#000000', width: 3 },
    { color: '#000000', width: 8 },
  ]);
});
