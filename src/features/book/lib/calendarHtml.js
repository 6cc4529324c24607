import { buildMilestonesHtml, buildRokuyoHtml } from './dayLabels';
import { buildTextElement } from './escapeHtml';
import { formatDate } from '../../../shared/i18n/formatDate';
import { parseDate } from '../../../shared/lib/dates';
import { getDayColor } from '../../almanac/lib/dayColor';
import { formatYearCaption } from '../../almanac/lib/eraYear';
import { listWeeks } from '../../calendar/lib/monthLayout';

const GRID_HEIGHT_PIXELS = 750;

function buildPreviewHtml({ thumbnailUri, excerpt }) {
  const content = thumbnailUri
    ? `<img alt="" src="${thumbnailUri}">`
    : buildTextElement('p', 'excerpt', excerpt);
  return `<div class="preview">${content}</div>`;
}

function buildCellContent(date, day, options) {
  const holidayName = options.holidayNames[date];
  const color = getDayColor(date, Boolean(holidayName));
  return [
    `<p class="date"><span class="number ${color}">${parseDate(date).day}</span>`,
    `${buildRokuyoHtml(date, options)}</p>`,
    buildTextElement('p', 'holiday', holidayName),
    buildMilestonesHtml('p', date, options),
    day ? buildPreviewHtml(day) : '',
  ].join('');
}

/** Returns the page of `month`. The cell of each of `days` shows its first photo or its text. */
export function buildCalendarHtml(month, days, options) {
  const { language, weekStart } = options;
  const weeks = listWeeks(month, weekStart);
  const [, fullWeek] = weeks;
  const cellHeight = Math.floor(GRID_HEIGHT_PIXELS / weeks.length);

  function buildWeekdayHtml(date) {
    const label = formatDate(date, 'shortWeekday', language);
    return buildTextElement('th', getDayColor(date, false), label);
  }

  function buildCellHtml(date) {
    const day = days.find((candidate) => candidate.date === date);
    const content = date ? buildCellContent(date, day, options) : '';
    return `<td><div class="cell" style="height:${cellHeight}px">${content}</div></td>`;
  }

  return [
    '<section class="month">',
    buildTextElement('p', 'muted', formatYearCaption(month, language)),
    buildTextElement('h2', 'title', formatDate(month, 'month', language)),
    `<table><tr>${fullWeek.map(buildWeekdayHtml).join('')}</tr>`,
    ...weeks.map((week) => `<tr>${week.map(buildCellHtml).join('')}</tr>`),
    '</table></section>',
  ].join('');
}
