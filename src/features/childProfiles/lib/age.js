import {
  addMonths,
  buildDate,
  countDaysInMonth,
  getDayNumber,
  getMonth,
  parseDate,
} from '../../../shared/lib/dates';

/**
 * Returns the date on which a child turns `monthCount` months old: the birth's day of the month,
 * or the last day of a month that is too short to have it.
 */
export function getMonthAnniversary(birthDate, monthCount) {
  const month = addMonths(getMonth(birthDate), monthCount);
  const { year, monthNumber } = parseDate(month);
  return buildDate(year, monthNumber, Math.min(parseDate(birthDate).day, countDaysInMonth(month)));
}

/** Returns the completed days and the completed months on `date`, or null before `birthDate`. */
export function getAge(birthDate, date) {
  if (date < birthDate) return null;
  const birth = parseDate(birthDate);
  const { year, monthNumber } = parseDate(date);
  const monthCount = (year - birth.year) * 12 + monthNumber - birth.monthNumber;
  return {
    dayCount: getDayNumber(date) - getDayNumber(birthDate),
    monthCount: date < getMonthAnniversary(birthDate, monthCount) ? monthCount - 1 : monthCount,
  };
}
