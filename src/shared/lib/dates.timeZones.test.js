import { addDays, addMonths, countDaysInMonth, getToday, getWeekday } from './dates';
import { formatDate } from '../i18n/formatDate';

test.each([
  [new Date(2026, 10, 17, 0, 0, 0), '2026-11-17'],
  [new Date(2026, 10, 17, 23, 59, 59), '2026-11-17'],
])('takes today from the wall clock at %s', (now, expectedDate) => {
  jest.useFakeTimers({ now });

  expect(getToday()).toBe(expectedDate);
});

test('steps through each of the 73,414 days from 1900 to 2100 with consecutive weekdays', () => {
  const weekdays = [];
  for (let date = '1900-01-01'; date <= '2100-12-31'; date = addDays(date, 1)) {
    weekdays.push(getWeekday(date));
  }

  expect(weekdays).toHaveLength(73_414);
  expect(weekdays.findIndex((weekday, index) => weekday !== (index + 1) % 7)).toBe(-1);
});

test.each([
  ['1900-02', 28],
  ['2000-02', 29],
  ['2026-03', 31],
  ['2026-11', 30],
])('counts the days of %s as %i', (month, expectedCount) => {
  expect(countDaysInMonth(month)).toBe(expectedCount);
});

test.each([
  ['2026-12', 1, '2027-01'],
  ['2026-01', -13, '2024-12'],
])('adds months across a year: %s + %i is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

// Kiritimati skipped 1994-12-31, and Los Angeles skips 02:30 on 2026-03-08.
test.each([
  ['2026-11-03', 'fullDateWeekday', 'ja', '2026年11月3日（火）'],
  ['1994-12-31', 'fullDate', 'en', 'December 31, 1994'],
  ['2026-03-08T02:30', 'time', 'ja', '2:30'],
  ['2026-11', 'yearMonth', 'en', 'November 2026'],
])('formats %s without a time zone conversion', (date, patternName, language, expectedText) => {
  expect(formatDate(date, patternName, language)).toBe(expectedText);
});
