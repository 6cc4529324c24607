import { getAdjacentMonthDay, insertBlankEntry } from './monthDays';

test.each([
  ['02-28', 1, '02-29'],
  ['03-01', -1, '02-29'],
  ['12-31', 1, '01-01'],
  ['01-01', -1, '12-31'],
])('steps from %s by %d to %s', (monthDay, step, expectedMonthDay) => {
  expect(getAdjacentMonthDay(monthDay, step)).toBe(expectedMonthDay);
});

test('inserts a blank entry for the year in date order', () => {
  const entries = [{ date: '2027-11-17' }, { date: '2025-11-17' }];

  expect(insertBlankEntry(entries, 2026, '11-17')).toEqual([
    entries[0],
    { date: '2026-11-17', isBlank: true },
    entries[1],
  ]);
});

test('inserts no February 29 into a common year', () => {
  expect(insertBlankEntry([], 2026, '02-29')).toEqual([]);
});
