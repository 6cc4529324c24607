import { assert, constantFrom, integer, property } from 'fast-check';

import { findCellAtPoint, getMonthAtIndex, LAST_MONTH_INDEX, listWeeks } from './monthLayout';
import { countDaysInMonth, getWeekday } from '../../../shared/lib/dates';

const PAGE_SIZE = { width: 374, height: 500 };

test.each([
  ['2026-02', 0, 4],
  ['2026-11', 0, 5],
  ['2026-11', 1, 6],
])('lays out %s with weekStart=%d in %d rows', (month, weekStart, expectedRowCount) => {
  expect(listWeeks(month, weekStart)).toHaveLength(expectedRowCount);
});

test('puts every date of a month in the column of its weekday', () => {
  const monthIndexes = integer({ min: 0, max: LAST_MONTH_INDEX });
  assert(
    property(monthIndexes, constantFrom(0, 1), (monthIndex, weekStart) => {
      const month = getMonthAtIndex(monthIndex);

      const alignedDates = listWeeks(month, weekStart)
        .flat()
        .filter((date, index) => date && getWeekday(date) === (index + weekStart) % 7);

      expect(new Set(alignedDates).size).toBe(countDaysInMonth(month));
    }),
    { seed: 1 },
  );
});

test('finds the cell under a point', () => {
  expect(findCellAtPoint(listWeeks('2026-11', 0), PAGE_SIZE, { x: 120, y: 250 })).toEqual({
    date: '2026-11-17',
    frame: { left: 112, top: 200, width: 50, height: 100 },
  });
});

test.each([
  ['above the grid', { x: 120, y: -1 }],
  ['below the grid', { x: 20, y: 500 }],
  ['in the margin', { x: 5, y: 250 }],
  ['in a blank cell', { x: 300, y: 450 }],
])('finds no cell %s', (_, point) => {
  expect(findCellAtPoint(listWeeks('2026-11', 0), PAGE_SIZE, point)).toBeNull();
});
