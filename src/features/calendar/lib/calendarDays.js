import { formatDate } from '../../../shared/i18n/formatDate';
import { parseDate } from '../../../shared/lib/dates';
import { getDayColor } from '../../almanac/lib/dayColor';
import { getRokuyo, ROKUYO_KEYS } from '../../almanac/lib/rokuyo';

/** Translates the texts that cells share, so that building a cell needs no translation lookup. */
export function translateCellTexts(t, language) {
  return {
    language,
    rokuyo: Object.fromEntries(ROKUYO_KEYS.map((key) => [key, t(`almanac:rokuyo.${key}`)])),
    today: t('buttons.today'),
    entry: t('calendar:markers.entry'),
    photos: t('calendar:markers.photos'),
    reminder: t('calendar:markers.reminder'),
  };
}

function joinTexts(texts) {
  return texts.filter(Boolean).join(', ');
}

/** Returns everything that the cell of `date` shows and that a screen reader reads for it. */
export function buildCalendarDay(date, context) {
  const { texts, today, showRokuyo, holidayNames, entriesByDate, reminderDates } = context;
  const rokuyo = showRokuyo ? getRokuyo(date) : null;
  const rokuyoLabel = texts.rokuyo[rokuyo];
  const holidayName = holidayNames[date];
  const milestones = context.milestones.filter((milestone) => milestone.date === date);
  const entry = entriesByDate[date];
  const hasReminder = reminderDates.includes(date);
  const isToday = date === today;
  return {
    date,
    dayOfMonth: parseDate(date).day,
    color: getDayColor(date, Boolean(holidayName)),
    isToday,
    rokuyo,
    rokuyoLabel,
    holidayName,
    milestones,
    entry,
    hasReminder,
    accessibilityLabel: joinTexts([
      formatDate(date, 'fullDateWeekday', texts.language),
      rokuyoLabel,
      holidayName,
      ...milestones.map(({ label }) => label),
      entry && texts.entry,
      entry?.photoId && texts.photos,
      hasReminder && texts.reminder,
    ]),
    // The first line is the screen reader's equivalent of the long-press preview.
    accessibilityHint: joinTexts([isToday && texts.today, entry?.firstLine]),
  };
}

/**
 * Divides `lineCount` lines among the labels of `day` and returns each label's number of lines.
 * With too few lines, the holiday has priority over the rokuyō, and the rokuyō over a milestone,
 * which also has a marker.
 */
export function allocateLabelLines(day, lineCount) {
  let remainingCount = Math.max(1, lineCount);
  function takeLines(isPresent, maximumCount) {
    const count = isPresent ? Math.min(maximumCount, remainingCount) : 0;
    remainingCount -= count;
    return count;
  }
  const holiday = takeLines(day.holidayName, 1);
  const rokuyo = takeLines(day.rokuyoLabel, 1);
  const milestone = takeLines(day.milestones.length > 0, 2);
  return { rokuyo, milestone, holiday: holiday + takeLines(day.holidayName, 2) };
}
