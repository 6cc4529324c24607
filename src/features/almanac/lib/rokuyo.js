import { getDayNumber, MAX_YEAR, MIN_YEAR, parseDate } from '../../../shared/lib/dates';
import lunarMonthsByYear from '../data/lunarMonths.json';

export const ROKUYO_KEYS = ['taian', 'shakko', 'sensho', 'tomobiki', 'senbu', 'butsumetsu'];

/** Returns the element of ROKUYO_KEYS for a 'YYYY-MM-DD' `date`, or null outside 1900–2100. */
export function getRokuyo(date) {
  const { year } = parseDate(date);
  if (!(year >= MIN_YEAR && year <= MAX_YEAR)) return null;
  const [startDate, lunarMonthNumber] =
    lunarMonthsByYear[year].findLast(([start]) => start <= date) ??
    lunarMonthsByYear[year - 1].at(-1);
  const lunarDay = getDayNumber(date) - getDayNumber(startDate) + 1;
  return ROKUYO_KEYS[(lunarMonthNumber + lunarDay) % ROKUYO_KEYS.length];
}
