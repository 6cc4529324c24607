import { addDays } from '../../../shared/lib/dates';

// A month-day is an 'MM-DD' string. A leap year contains all 366 of them.
const LEAP_YEAR = 2000;

export function getMonthDay(date) {
  return date.slice('YYYY-'.length);
}

export function getLeapYearDate(monthDay) {
  return `${LEAP_YEAR}-${monthDay}`;
}

/** Returns the month-day before (`step` -1) or after (`step` 1) `monthDay`, February 29 included. */
export function getAdjacentMonthDay(monthDay, step) {
  return getMonthDay(addDays(getLeapYearDate(monthDay), step));
}

/**
 * Returns `entries` newest first, with a blank entry for `year` if that year has `monthDay` and no
 * entry on it.
 */
export function insertBlankEntry(entries, year, monthDay) {
  const date = `${year}-${monthDay}`;
  const isValidDate = addDays(date, 0) === date;
  if (!isValidDate || entries.some((entry) => entry.date === date)) return entries;
  return [...entries, { date, isBlank: true }].sort((first, second) =>
    first.date < second.date ? 1 : -1,
  );
}
