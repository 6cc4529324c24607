import { createHash } from 'node:crypto';

import { getRokuyo } from './rokuyo';
import { addDays } from '../../../shared/lib/dates';

test.each([
  ['2026-01-01', 'taian'],
  ['2026-10-10', 'sensho'],
])('labels %s as %s', (date, expectedRokuyo) => {
  expect(getRokuyo(date)).toBe(expectedRokuyo);
});

test.each(['2027-02-06', '2028-01-26'])('starts no month on %s, as UTC+8 would', (date) => {
  expect(getRokuyo(date)).toBe('taian');
});

test('repeats month 11 in 2033', () => {
  expect(['2033-11-22', '2033-12-22'].map(getRokuyo)).toEqual(['taian', 'taian']);
});

test('repeats month 3 in 1947, as the printed almanac does', () => {
  expect(['1947-03-23', '1947-04-21'].map(getRokuyo)).toEqual(['senbu', 'senbu']);
});

test.each(['1899-12-31', '2101-01-01', ''])('has no label for "%s"', (date) => {
  expect(getRokuyo(date)).toBeNull();
});

test('matches the published calendar on all 73,414 days from 1900 to 2100', () => {
  const labels = Array.from({ length: 73_414 }, (_, index) =>
    getRokuyo(addDays('1900-01-01', index)),
  );

  // The digest of the same list, computed from the lunar dates of wakaba/perl-kyuureki.
  expect(createHash('sha256').update(labels.join()).digest('hex')).toBe(
    '5a13faa056aa86c13ec14636c0d7885ce3ff712c6d0f8bf50322154e22b07bd3',
  );
});
