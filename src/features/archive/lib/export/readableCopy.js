import { escapeMarkdown } from './markdownText';
import { convertNoteToMarkdown } from './noteMarkdown';
import { formatDate } from '../../../../shared/i18n/formatDate';
import { getDrawingMemberPath, getPhotoMemberPath } from '../archiveFormat';

// 40 code points and an id stay below the 255 bytes that file systems allow in a name.
const MAX_NAME_LENGTH = 40;
const SHORT_ID_LENGTH = 8;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

function sanitizeFileName(text) {
  const safeText = text.replace(/[\u0000-\u001f\\/:*?"<>|.]/g, '_').trim();
  const name = Array.from(safeText).slice(0, MAX_NAME_LENGTH).join('').trim();
  return name.replace(WINDOWS_DEVICE_NAME_PATTERN, '$&_');
}

function buildPath({ type, record, folder }, id) {
  if (type === 'entry') {
    return record.deletedAt
      ? `trash/${record.date}-${id}.md`
      : `diary/${record.date.slice(0, 4)}/${record.date}.md`;
  }
  const fileName = `${sanitizeFileName(record.title) || 'note'}-${id}.md`;
  if (record.deletedAt) return `trash/${fileName}`;
  return ['notes', folder && sanitizeFileName(folder.name), fileName].filter(Boolean).join('/');
}

/** Returns the `path` and the `markdown` of the RecordGroup of an entry or a note. */
export function buildReadableCopy(group, { language, hasMember }) {
  const { type, record, photos, drawing } = group;
  const shortPath = buildPath(group, record.id.slice(0, SHORT_ID_LENGTH));
  const path = hasMember(shortPath) ? buildPath(group, record.id) : shortPath;
  const rootPrefix = '../'.repeat(path.split('/').length - 1);
  const formatImage = (imagePath) => (hasMember(imagePath) ? `![](${rootPrefix}${imagePath})` : '');
  const formatPhoto = (photoId) => formatImage(getPhotoMemberPath(photoId));

  const blocks =
    type === 'entry'
      ? [
          `# ${formatDate(record.date, 'fullDateWeekday', language)}`,
          escapeMarkdown(record.text),
          ...photos.map(({ id }) => formatPhoto(id)),
        ]
      : [
          record.title && `# ${escapeMarkdown(record.title)}`,
          convertNoteToMarkdown(record.bodyHtml, formatPhoto),
        ];
  if (drawing) blocks.push(formatImage(getDrawingMemberPath(drawing.id)));
  return { path, markdown: `${blocks.filter(Boolean).join('\n\n')}\n` };
}
