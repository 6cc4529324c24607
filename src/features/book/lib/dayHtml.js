import { buildMilestonesHtml, buildRokuyoHtml } from './dayLabels';
import { paginateDrawing } from './drawingPagination';
import { buildTextElement, escapeHtml } from './escapeHtml';
import { PHOTO_GAP } from './photoLayout';
import { formatDate } from '../../../shared/i18n/formatDate';
import { getDayColor } from '../../almanac/lib/dayColor';
import { getAgeLabels } from '../../childProfiles/lib/ageLabels';
import { buildDrawingSvg } from '../../drawing/lib/drawingSvg';

const MAX_UNBROKEN_TEXT_LENGTH = 300;
const MAX_UNBROKEN_BLOCK_COUNT = 8;
const MAX_UNBROKEN_MEDIA_COUNT = 2;

function formatPercentage(fraction) {
  return `${Math.floor(fraction * 10_000) / 100}%`;
}

function buildHeaderHtml(date, options) {
  const { childProfiles, holidayNames, language, t } = options;
  const holidayName = holidayNames[date];
  const ages = getAgeLabels(childProfiles, date, t).map(({ label }) =>
    buildTextElement('span', 'muted', label),
  );
  return [
    '<header>',
    buildTextElement(
      'h3',
      getDayColor(date, Boolean(holidayName)),
      formatDate(date, 'monthDayWeekday', language),
    ),
    buildRokuyoHtml(date, options),
    buildTextElement('span', 'holiday', holidayName),
    buildMilestonesHtml('span', date, options),
    `<div class="ages">${ages.join('')}</div>`,
    '</header>',
  ].join('');
}

function buildPhotoRowHtml(photos) {
  const images = photos.map(({ dataUri, width }, index) => {
    const margin = formatPercentage(index === 0 ? 0 : PHOTO_GAP);
    return `<img alt="" style="width:${formatPercentage(width)};margin-left:${margin}" src="${dataUri}">`;
  });
  return `<div class="photos">${images.join('')}</div>`;
}

function buildFloatingPhotoHtml({ dataUri, width }) {
  return `<img alt="" class="floating" style="width:${formatPercentage(width)}" src="${dataUri}">`;
}

function buildDrawingHtml(drawing) {
  const tiles = paginateDrawing(drawing).map(
    (tile) => `<div class="tile">${buildDrawingSvg(tile)}</div>`,
  );
  return `<div class="drawing">${tiles.join('')}</div>`;
}

/** A short day stays on one page. A longer one keeps its header with its first block. */
export function buildDayHtml({ date, text, photoRows, drawing }, options) {
  const lines = text.trim() === '' ? [] : text.trimEnd().split(/\r?\n/);
  const photos = photoRows.flat();
  const floatingPhoto =
    photos.length === 1 && lines.length > 0 ? buildFloatingPhotoHtml(photos[0]) : '';
  const mediaBlocks = floatingPhoto ? [] : photoRows.map(buildPhotoRowHtml);
  if (drawing) mediaBlocks.push(buildDrawingHtml(drawing));
  const blocks = [
    ...lines.map((line) => `<p class="line">${escapeHtml(line)}</p>`),
    ...mediaBlocks,
  ];
  const isShort =
    mediaBlocks.length <= MAX_UNBROKEN_MEDIA_COUNT &&
    blocks.length <= MAX_UNBROKEN_BLOCK_COUNT &&
    text.length <= MAX_UNBROKEN_TEXT_LENGTH;
  const [firstBlock = '', ...otherBlocks] = blocks;
  return `<article class="${isShort ? 'unbroken' : ''}">
<div class="unbroken">${buildHeaderHtml(date, options)}${floatingPhoto}${firstBlock}</div>${otherBlocks.join('')}
</article>`;
}
