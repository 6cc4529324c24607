import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatTimestamp } from '../i18n/formatDate';
import { addDays, getLocalDate, getToday, parseDate } from '../lib/dates';

function formatShortDate(date, language) {
  const isThisYear = parseDate(date).year === parseDate(getToday()).year;
  return formatDate(date, isThisYear ? 'monthDay' : 'fullDate', language);
}

function formatRecentTimestamp(timestamp, language, t) {
  const date = getLocalDate(timestamp);
  const today = getToday();
  const time = formatTimestamp(timestamp, 'time', language);
  if (date === today) return t('todayAt', { time });
  if (date === addDays(today, -1)) return t('yesterdayAt', { time });
  return formatShortDate(date, language);
}

/** Returns the date formatters, bound to the app's language. */
export function useDateFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({
      language,
      formatDate: (date, patternName) => formatDate(date, patternName, language),
      formatTimestamp: (timestamp, patternName) =>
        formatTimestamp(timestamp, patternName, language),
      formatShortDate: (date) => formatShortDate(date, language),
      formatRecentTimestamp: (timestamp) => formatRecentTimestamp(timestamp, language, t),
    }),
    [language, t],
  );
}
