import { getWeekday } from '../../../shared/lib/dates';

const SUNDAY = 0;
const SATURDAY = 6;

/** Returns the theme colour name of a date: 'holiday' (Sundays too), 'saturday' or 'text'. */
export function getDayColor(date, isHoliday) {
  const weekday = getWeekday(date);
  if (isHoliday || weekday === SUNDAY) return 'holiday';
  return weekday === SATURDAY ? 'saturday' : 'text';
}
