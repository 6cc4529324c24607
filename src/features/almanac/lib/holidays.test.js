import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadHolidays } from './holidays';
import { createFakeHolidayServer } from '../../../../dev/fakes/holidayServer';
import { MILLISECONDS_PER_DAY } from '../../../shared/lib/dates';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const REQUEST = { country: 'JP', year: 2026, language: 'ja' };
const NEW_YEARS_DAY = { date: '2026-01-01', name: '元日' };
const MOVED_HOLIDAYS = [{ date: '2026-07-23', name: '海の日' }];

let server;

function requestHolidays(changes) {
  return loadHolidays(server.httpClient, { ...REQUEST, ...changes });
}

function advanceDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * MILLISECONDS_PER_DAY);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 1) });
  server = createFakeHolidayServer();
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

test('fetches a year once within 30 days', async () => {
  await requestHolidays();
  advanceDays(29);

  expect(await requestHolidays()).toContainEqual(NEW_YEARS_DAY);
  expect(server.requests).toEqual([REQUEST]);
});

test.each([{ country: 'US' }, { year: 2027 }, { language: 'en' }])(
  'caches %j separately',
  async (changes) => {
    await requestHolidays();

    await requestHolidays(changes);

    expect(server.requests).toEqual([REQUEST, { ...REQUEST, ...changes }]);
  },
);

test.each([2026, 2027])('refreshes the year %d after 30 days', async (year) => {
  await requestHolidays({ year });
  server.responseBody = MOVED_HOLIDAYS;
  advanceDays(30);

  expect(await requestHolidays({ year })).toEqual(MOVED_HOLIDAYS);
});

test('does not refresh a past year', async () => {
  await requestHolidays({ year: 2025 });
  advanceDays(100);

  await requestHolidays({ year: 2025 });

  expect(server.requests).toHaveLength(1);
});

test('keeps the cached list when its refresh fails', async () => {
  await requestHolidays();
  server.isReachable = false;
  advanceDays(30);

  expect(await requestHolidays()).toContainEqual(NEW_YEARS_DAY);
});

test('returns null when offline with no cached list', async () => {
  server.isReachable = false;

  expect(await requestHolidays()).toBeNull();
});

test('does not cache the page of a captive portal', async () => {
  server.responseBody = '<html>Sign in to Wi-Fi</html>';
  await requestHolidays();
  server.responseBody = undefined;

  expect(await requestHolidays()).toContainEqual(NEW_YEARS_DAY);
});

test('replaces a corrupt cache entry', async () => {
  await requestHolidays();
  const [cacheKey] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(cacheKey, '{"items": [');

  expect(await requestHolidays()).toContainEqual(NEW_YEARS_DAY);
});

test('returns the fetched list when caching it fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('No space left on device'));

  expect(await requestHolidays()).toContainEqual(NEW_YEARS_DAY);
});
