import { buildMarkerPaths, buildRulePath } from './gridPaths';

const APPEARANCE = {
  columnWidth: 50,
  rowHeight: 100,
  markerCenterY: 90,
  firstLineMarkerOrigin: { x: 4, y: 70 },
};
const EMPTY_DAY = { hasReminder: false, milestones: [] };
const FULL_DAY = {
  entry: { firstLine: 'Zoo', photoId: 'photo' },
  hasReminder: true,
  milestones: [{ title: 'Birthday' }],
};

function countShapes(path) {
  return path.split('M').length - 1;
}

test('centres an entry marker in its cell', () => {
  const weeks = [Array(7).fill(EMPTY_DAY), [null, null, { ...EMPTY_DAY, entry: {} }]];

  expect(buildMarkerPaths(weeks, APPEARANCE).entry).toMatch(/^M125 190[^M]+$/);
});

test.each([
  ['plain', {}, { badge: 0, entry: 1, icon: 2, milestone: 1 }],
  ['notebook', { showsFirstLine: true }, { badge: 0, entry: 0, icon: 2, milestone: 1 }],
  ['photo', { showsPhoto: true }, { badge: 2, entry: 0, icon: 1, milestone: 1 }],
])('draws the markers that the content of a %s cell does not replace', (_, options, expected) => {
  const paths = buildMarkerPaths([[FULL_DAY]], { ...APPEARANCE, ...options });

  const shapeCounts = Object.entries(paths).map(([layer, path]) => [layer, countShapes(path)]);
  expect(Object.fromEntries(shapeCounts)).toEqual(expected);
});

test.each([
  [undefined, 0],
  ['rows', 5],
  ['grid', 14],
])('draws rules=%s over five weeks with %d lines', (rules, expectedLineCount) => {
  expect(countShapes(buildRulePath(5, { ...APPEARANCE, rules }))).toBe(expectedLineCount);
});
