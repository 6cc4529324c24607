import { formatDate } from '../../../shared/i18n/formatDate';
import { buildDate, countDaysInMonth, getMonth, parseDate } from '../../../shared/lib/dates';

// A period is `{kind, startDate, endDate}`, with both dates included.
export const PERIOD_KINDS = ['month', 'year', 'range'];

export function buildMonthPeriod(month) {
  return {
    kind: 'month',
    startDate: `${month}-01`,
    endDate: `${month}-${countDaysInMonth(month)}`,
  };
}

export function buildYearPeriod(year) {
  return { kind: 'year', startDate: buildDate(year, 1, 1), endDate: buildDate(year, 12, 31) };
}

export function buildRangePeriod(startDate, endDate) {
  return { kind: 'range', startDate, endDate };
}

export function buildDefaultPeriods(today) {
  const month = buildMonthPeriod(getMonth(today));
  return {
    month,
    year: buildYearPeriod(parseDate(today).year),
    range: buildRangePeriod(month.startDate, today),
  };
}

/** Sets `boundary` ('startDate' or 'endDate'), and moves the other one if `date` passes it. */
export function setRangeBoundary(period, boundary, date) {
  const nextPeriod = { ...period, [boundary]: date };
  return nextPeriod.startDate <= nextPeriod.endDate ? nextPeriod : buildRangePeriod(date, date);
}

export function formatPeriod({ kind, startDate, endDate }, language, t) {
  if (kind === 'month') return formatDate(startDate, 'yearMonth', language);
  if (kind === 'year') return formatDate(startDate, 'year', language);
  const [start, end] = [startDate, endDate].map((date) => formatDate(date, 'fullDate', language));
  if (startDate === endDate) return start;
  if (parseDate(startDate).year !== parseDate(endDate).year)
    return t('book:dateRange', { start, end });
  const [startDay, endDay] = [startDate, endDate].map((date) =>
    formatDate(date, 'monthDay', language),
  );
  return t('book:dateRangeInYear', { year: parseDate(startDate).year, startDay, endDay });
}

export function buildFileName({ kind, startDate, endDate }) {
  const suffixes = {
    month: getMonth(startDate),
    year: parseDate(startDate).year,
    range: `${startDate}_${endDate}`,
  };
  return `koyomi-diary-${suffixes[kind]}.pdf`;
}
