import { formatPeriod } from './bookPeriod';
import { BOOK_COLORS, BOOK_STYLES } from './bookStyles';
import { buildCalendarHtml } from './calendarHtml';
import { buildTextElement, escapeHtml } from './escapeHtml';
import { getMonth } from '../../../shared/lib/dates';
import { buildMascotSvg } from '../../../shared/lib/mascotSvg';

export function formatContentCounts({ entryCount, photoCount }, t) {
  const days = t('book:dayCount', { count: entryCount });
  if (photoCount === 0) return days;
  return t('book:contentCounts', { days, photos: t('book:photoCount', { count: photoCount }) });
}

function buildCoverHtml({ period, volumeNumber, coverUri, days }, { title, language, t }) {
  const photoCount = days.reduce((sum, day) => sum + day.photoIds.length, 0);
  const counts = formatContentCounts({ entryCount: days.length, photoCount }, t);
  return [
    '<section class="cover">',
    buildTextElement('h1', 'title', title),
    buildTextElement('p', 'period accent', formatPeriod(period, language, t)),
    buildTextElement('p', 'volume', volumeNumber && t('book:volume', { volumeNumber })),
    coverUri ? `<img alt="" src="${coverUri}">` : buildMascotSvg('happy', BOOK_COLORS),
    buildTextElement('p', 'counts muted', counts),
    '</section>',
  ].join('');
}

/** Returns one volume's document: a cover, then a calendar and the days of each month in it. */
export function buildBookHtml(volume, options) {
  const months = [...new Set(volume.days.map((day) => getMonth(day.date)))];
  const monthParts = months.flatMap((month) => {
    const days = volume.days.filter((day) => getMonth(day.date) === month);
    return [
      buildCalendarHtml(month, days, options),
      '<section class="days">',
      ...days.map((day) => day.html),
      '</section>',
    ];
  });
  return [
    `<!DOCTYPE html><html lang="${options.language}"><head><meta charset="utf-8">`,
    `<title>${escapeHtml(options.title)}</title><style>${BOOK_STYLES}</style></head><body>`,
    buildCoverHtml(volume, options),
    ...monthParts,
    '</body></html>',
  ].join('\n');
}
