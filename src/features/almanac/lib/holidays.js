import AsyncStorage from '@react-native-async-storage/async-storage';

import { getTimestamp, getToday, MILLISECONDS_PER_DAY, parseDate } from '../../../shared/lib/dates';

const REFRESH_INTERVAL_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

/** @typedef {import('../../../shared/api/schema').components['schemas']['Holiday']} Holiday */

function getCacheKey({ country, year, language }) {
  return `holidays:${country}:${year}:${language}`;
}

function isHolidayList(items) {
  return (
    Array.isArray(items) &&
    items.every((item) => typeof item?.date === 'string' && typeof item.name === 'string')
  );
}

/** Returns null for a missing or unreadable cache entry, which the next fetch then replaces. */
async function readCacheEntry(request) {
  try {
    const cacheEntry = JSON.parse(await AsyncStorage.getItem(getCacheKey(request)));
    return isHolidayList(cacheEntry?.items) ? cacheEntry : null;
  } catch {
    return null;
  }
}

// A change in the law can move the holidays of the current year or a future one.
function isRefreshDue({ year, fetchedAt }) {
  return (
    year >= parseDate(getToday()).year &&
    Date.now() - Date.parse(fetchedAt) >= REFRESH_INTERVAL_MILLISECONDS
  );
}

async function fetchHolidays(httpClient, request) {
  const { data: items } = await httpClient.get('/holidays', { params: request });
  if (!isHolidayList(items)) {
    throw new Error(`GET /holidays returned no holiday list for ${JSON.stringify(request)}`);
  }
  const cacheEntry = { ...request, items, fetchedAt: getTimestamp() };
  // The fetched list is still usable when the device has no space to cache it.
  await AsyncStorage.setItem(getCacheKey(request), JSON.stringify(cacheEntry)).catch(() => {});
  return items;
}

/**
 * Loads the holidays of `request` (`{country, year, language}`) from the cache or the server.
 * `onStaleItems` receives a cached list before its refresh starts.
 *
 * @returns {Promise<Holiday[] | null>} null if nothing is cached and the request fails.
 */
export async function loadHolidays(httpClient, request, onStaleItems) {
  const cacheEntry = await readCacheEntry(request);
  if (cacheEntry) {
    if (!isRefreshDue(cacheEntry)) return cacheEntry.items;
    onStaleItems?.(cacheEntry.items);
  }
  return fetchHolidays(httpClient, request).catch(() => cacheEntry?.items ?? null);
}
