import { parseNoteHtml } from '../../lib/noteHtml';
import { getDrawingByOwnerId } from '../drawings';
import { getEntry } from '../entries';
import { listFolderNotes } from '../notes';
import { listOwnedPhotos } from '../owners';
import { getRecord } from '../records';
import { listTrashItems } from './trashItems';

const MAX_NAME_LENGTH = 80;

/** Returns a note's title or, if it has none, the start of its first line. */
export function getNoteName(note) {
  const [name] = (note.title.trim() || parseNoteHtml(note.bodyHtml).text).split('\n', 1);
  return Array.from(name.slice(0, 2 * MAX_NAME_LENGTH))
    .slice(0, MAX_NAME_LENGTH)
    .join('');
}

async function countNotesTrashedWith(database, folder) {
  const row = await database.getFirst(
    'SELECT count(*) AS noteCount FROM notes WHERE folderId = ? AND deletedAt = ?',
    [folder.id, folder.deletedAt],
  );
  return row.noteCount;
}

/** Returns one page of the trash as `{type, record, noteCount}`. */
export async function listTrashPage(database, page) {
  const rows = [];
  for (const { type, id } of await listTrashItems(database, page)) {
    const record = await getRecord(database, type, id);
    if (!record?.deletedAt) continue;
    const noteCount = type === 'folder' ? await countNotesTrashedWith(database, record) : 0;
    rows.push({ type, record, noteCount });
  }
  return rows;
}

/** Returns a trashed `record` with what its restore brings back, or null if it left the trash. */
export async function getTrashedContent(database, type, id) {
  const record = await getRecord(database, type, id);
  if (!record?.deletedAt) return null;
  return {
    record,
    photos: await listOwnedPhotos(database, id, record.deletedAt),
    drawing: await getDrawingByOwnerId(database, id),
    notes: await listFolderNotes(database, id, record.deletedAt),
    willMerge: type === 'entry' && (await getEntry(database, record.date)) !== null,
  };
}
