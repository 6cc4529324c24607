import dayjs from 'dayjs';

// A date is a 'YYYY-MM-DD' string and a month is a 'YYYY-MM' string, both in wall-clock time.
// Arithmetic runs on day numbers, so its result does not depend on the device's time zone.

export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;

function padNumber(value, length) {
  return String(value).padStart(length, '0');
}

export function buildMonth(year, monthNumber) {
  return `${padNumber(year, 4)}-${padNumber(monthNumber, 2)}`;
}

export function buildDate(year, monthNumber, day) {
  return `${buildMonth(year, monthNumber)}-${padNumber(day, 2)}`;
}

/** Splits a date or a month. `monthNumber` is 1 to 12, and `day` is 1 for a month. */
export function parseDate(dateOrMonth) {
  const [year, monthNumber, day = 1] = dateOrMonth.split('-').map(Number);
  return { year, monthNumber, day };
}

export function getMonth(date) {
  return date.slice(0, 7);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getDayNumber(date) {
  const { year, monthNumber, day } = parseDate(date);
  return Date.UTC(year, monthNumber - 1, day) / MILLISECONDS_PER_DAY;
}

export function addDays(date, dayCount) {
  const milliseconds = (getDayNumber(date) + dayCount) * MILLISECONDS_PER_DAY;
  return new Date(milliseconds).toISOString().slice(0, 10);
}

export function addMonths(month, monthCount) {
  const { year, monthNumber } = parseDate(month);
  const monthIndex = year * 12 + monthNumber - 1 + monthCount;
  return buildMonth(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

export function countDaysInMonth(month) {
  return getDayNumber(addMonths(month, 1)) - getDayNumber(month);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return new Date(getDayNumber(date) * MILLISECONDS_PER_DAY).getUTCDay();
}

/** Returns the date that the device's clock shows at `timestamp`. */
export function getLocalDate(timestamp) {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

export function getToday() {
  return getLocalDate(Date.now());
}

/** Returns the current instant as an ISO 8601 UTC timestamp. */
export function getTimestamp() {
  return new Date().toISOString();
}
