import { formatYearCaption } from './eraYear';

test.each([
  ['1900-01-01', '1900年・明治33年'],
  ['1912-07-29', '1912年・明治45年'],
  ['1912-07-30', '1912年・大正元年'],
  ['1926-12-24', '1926年・大正15年'],
  ['1926-12-25', '1926年・昭和元年'],
  ['1989-01-07', '1989年・昭和64年'],
  ['1989-01-08', '1989年・平成元年'],
  ['2019-04-30', '2019年・平成31年'],
  ['2019-05-01', '2019年・令和元年'],
  ['2019-05', '2019年・令和元年'],
  ['2026-11', '2026年・令和8年'],
])('formats %s as %s', (date, expectedCaption) => {
  expect(formatYearCaption(date, 'ja')).toBe(expectedCaption);
});

test('names both eras of a month in which the era changed', () => {
  expect(formatYearCaption('1989-01', 'ja')).toBe('1989年・昭和64年/平成元年');
});

test('omits the era in English', () => {
  expect(formatYearCaption('2026-01-01', 'en')).toBe('2026');
});
