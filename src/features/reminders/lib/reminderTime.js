import dayjs from 'dayjs';

import { formatDate } from '../../../shared/i18n/formatDate';
import { getLocalDate, getToday } from '../../../shared/lib/dates';

const STEP_MINUTES = 30;
const MIN_LEAD_MINUTES = 5;

/** Returns the form's initial time: the next half hour for today, and 09:00 for another date. */
export function getDefaultTime(date) {
  if (date !== getToday()) return '09:00';
  const earliestTime = dayjs().add(MIN_LEAD_MINUTES, 'minute');
  const time = earliestTime.add(STEP_MINUTES - (earliestTime.minute() % STEP_MINUTES), 'minute');
  return getLocalDate(time) === date ? time.format('HH:mm') : '23:59';
}

export function formatReminderTime({ date, time }, language) {
  return formatDate(`${date}T${time}`, 'time', language);
}
