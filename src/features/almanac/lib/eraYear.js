import { formatDate } from '../../../shared/i18n/formatDate';
import { countDaysInMonth, parseDate } from '../../../shared/lib/dates';

const ERAS = [
  { name: '令和', startDate: '2019-05-01' },
  { name: '平成', startDate: '1989-01-08' },
  { name: '昭和', startDate: '1926-12-25' },
  { name: '大正', startDate: '1912-07-30' },
  { name: '明治', startDate: '1868-10-23' },
];

function formatEraYear(date) {
  const era = ERAS.find(({ startDate }) => startDate <= date);
  if (!era) return null;
  const eraYear = parseDate(date).year - parseDate(era.startDate).year + 1;
  return `${era.name}${eraYear === 1 ? '元' : eraYear}年`;
}

function getBoundaryDates(dateOrMonth) {
  if (dateOrMonth.length > 'YYYY-MM'.length) return [dateOrMonth];
  return [`${dateOrMonth}-01`, `${dateOrMonth}-${countDaysInMonth(dateOrMonth)}`];
}

/** Returns '2026年・令和8年' or '2026'. A month in which the era changed names both eras. */
export function formatYearCaption(dateOrMonth, language) {
  const year = formatDate(dateOrMonth, 'year', language);
  if (language !== 'ja') return year;
  const eraYears = new Set(getBoundaryDates(dateOrMonth).map(formatEraYear).filter(Boolean));
  return eraYears.size > 0 ? `${year}・${[...eraYears].join('/')}` : year;
}
