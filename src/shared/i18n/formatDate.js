import 'dayjs/locale/ja';

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const PATTERNS = {
  year: { ja: 'YYYY年', en: 'YYYY' },
  month: { ja: 'M月', en: 'MMMM' },
  shortMonth: { ja: 'M月', en: 'MMM' },
  day: { ja: 'D日', en: 'D' },
  weekday: { ja: 'dddd', en: 'dddd' },
  shortWeekday: { ja: 'dd', en: 'ddd' },
  yearMonth: { ja: 'YYYY年M月', en: 'MMMM YYYY' },
  monthDay: { ja: 'M月D日', en: 'MMMM D' },
  monthDayWeekday: { ja: 'M月D日（dd）', en: 'ddd, MMM D' },
  fullDate: { ja: 'YYYY年M月D日', en: 'MMMM D, YYYY' },
  fullDateWeekday: { ja: 'YYYY年M月D日（dd）', en: 'ddd, MMMM D, YYYY' },
  time: { ja: 'H:mm', en: 'h:mm A' },
  fullDateTime: { ja: 'YYYY年M月D日 H:mm', en: 'MMM D, YYYY, h:mm A' },
};

/** Formats a wall-clock 'YYYY-MM', 'YYYY-MM-DD' or 'YYYY-MM-DDTHH:mm' with a key of PATTERNS. */
export function formatDate(date, patternName, language) {
  // Parsing and formatting both in UTC mode leaves the fields unchanged in every time zone.
  return dayjs.utc(date).locale(language).format(PATTERNS[patternName][language]);
}

/** Formats an instant in the device's time zone. */
export function formatTimestamp(timestamp, patternName, language) {
  return dayjs(timestamp).locale(language).format(PATTERNS[patternName][language]);
}
