import { buildMonthPeriod, buildRangePeriod, setRangeBoundary } from './bookPeriod';

test('ends February of a leap year on the 29th', () => {
  expect(buildMonthPeriod('2028-02')).toMatchObject({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

test.each([
  ['startDate', '2026-11-05', ['2026-11-05', '2026-11-20']],
  ['startDate', '2026-12-01', ['2026-12-01', '2026-12-01']],
  ['endDate', '2026-10-01', ['2026-10-01', '2026-10-01']],
])('keeps a range in order when %s becomes %s', (boundary, date, expectedDates) => {
  const period = buildRangePeriod('2026-11-10', '2026-11-20');

  expect(setRangeBoundary(period, boundary, date)).toEqual(buildRangePeriod(...expectedDates));
});
