import { formatPhotoTag, parseNoteHtml } from '../lib/noteHtml';

export const NOTE_PAGE_SIZE = 20;
const EXCERPT_HTML_LENGTH = 1500;
const EXCERPT_LENGTH = 160;
const PHOTO_ID_LENGTH = 36;
const PHOTO_TAG_LENGTH = formatPhotoTag('').length + PHOTO_ID_LENGTH;

// Only the start of a body and its first photo tag leave SQLite, however long the note is.
const SUMMARY_COLUMNS = `id, title, updatedAt,
  substr(bodyHtml, 1, ${EXCERPT_HTML_LENGTH}) AS excerptHtml,
  substr(bodyHtml, nullif(instr(bodyHtml, '<img '), 0), ${PHOTO_TAG_LENGTH}) AS photoTag,
  EXISTS (SELECT 1 FROM drawings WHERE ownerId = notes.id) AS hasDrawing`;

function truncateText(text) {
  return [...text].slice(0, EXCERPT_LENGTH).join('');
}

function buildSummary(row) {
  const lines = parseNoteHtml(row.excerptHtml).text.split('\n');
  const title = row.title.trim() || truncateText(lines.shift());
  return {
    id: row.id,
    title,
    excerpt: truncateText(lines.join(' ')),
    photoId: row.photoTag && parseNoteHtml(row.photoTag).photoIds[0],
    hasDrawing: Boolean(row.hasDrawing),
    updatedAt: row.updatedAt,
  };
}

/**
 * Returns one page of a folder's live notes, newest edit first; a null `folderId` selects those in
 * no folder. `cursor` is the previous page's last summary. A note with no title uses its first line.
 */
export async function listNoteSummaries(database, folderId, cursor = null) {
  const rows = await database.getAll(
    `SELECT ${SUMMARY_COLUMNS} FROM notes
     WHERE folderId IS ? AND deletedAt IS NULL ${cursor ? 'AND (updatedAt, id) < (?, ?)' : ''}
     ORDER BY updatedAt DESC, id DESC LIMIT ${NOTE_PAGE_SIZE}`,
    cursor ? [folderId, cursor.updatedAt, cursor.id] : [folderId],
  );
  return rows.map(buildSummary);
}

export async function countNotes(database, folderId) {
  const row = await database.getFirst(
    'SELECT count(*) AS noteCount FROM notes WHERE folderId IS ? AND deletedAt IS NULL',
    [folderId],
  );
  return row.noteCount;
}

/** Returns `{folderId}`, or null if the note has no record. */
export function getNoteLocation(database, id) {
  return database.getFirst('SELECT folderId FROM notes WHERE id = ?', [id]);
}
