import { deleteRecord, findRecords, getRecord, saveRecord } from './records';
import { getTimestamp } from '../lib/dates';
import { parseNoteHtml } from '../lib/noteHtml';

/**
 * Names the entry or note that owns photos and a drawing. Its record exists only while it has
 * content, so an editor holds this reference instead of the record. `folderId` is the folder in
 * which a note that has no record yet is created.
 *
 * @typedef {{type: 'entry', date: string} | {type: 'note', id: string, folderId?: string | null}} Owner
 */

export async function getLiveFolderId(database, folderId) {
  const folder = folderId ? await getRecord(database, 'folder', folderId) : null;
  return folder && !folder.deletedAt ? folder.id : null;
}

/** Returns the date's live entry or the note with that id, or null. */
export async function findOwnerRecord(database, owner) {
  if (owner.type === 'note') return getRecord(database, 'note', owner.id);
  const [entry = null] = await findRecords(database, 'entry', 'date = ? AND deletedAt IS NULL', [
    owner.date,
  ]);
  return entry;
}

/** Returns the owner's record, or a new empty one, with `updatedAt` set to now. Saves nothing. */
export async function prepareOwnerRecord(database, owner) {
  const updatedAt = getTimestamp();
  const record = await findOwnerRecord(database, owner);
  if (record) return { ...record, updatedAt };
  const timestamps = { createdAt: updatedAt, updatedAt, deletedAt: null };
  if (owner.type === 'entry') {
    return { id: database.createId(), date: owner.date, text: '', mergedIds: [], ...timestamps };
  }
  const folderId = await getLiveFolderId(database, owner.folderId);
  return { id: owner.id, folderId, title: '', bodyHtml: '', ...timestamps };
}

/** Returns the owner's photos whose `deletedAt` equals the argument; null selects live ones. */
export function listOwnedPhotos(database, ownerId, deletedAt = null) {
  return findRecords(database, 'photo', 'ownerId = ? AND deletedAt IS ? ORDER BY "order"', [
    ownerId,
    deletedAt,
  ]);
}

export async function getDrawingId(database, ownerId) {
  const row = await database.getFirst('SELECT id FROM drawings WHERE ownerId = ?', [ownerId]);
  return row?.id ?? null;
}

function hasBodyContent(type, record) {
  if (type === 'entry') return record.text.trim() !== '';
  if (record.title.trim() !== '') return true;
  const { text, photoIds } = parseNoteHtml(record.bodyHtml);
  return text !== '' || photoIds.length > 0;
}

/** Saves an entry or a note. One with no text, photo or drawing is deleted, and null returned. */
export async function saveUnlessEmpty(transaction, type, record) {
  const hasContent =
    hasBodyContent(type, record) ||
    (await getDrawingId(transaction, record.id)) !== null ||
    (await listOwnedPhotos(transaction, record.id, record.deletedAt)).length > 0;
  if (hasContent) return saveRecord(transaction, type, record);
  if (await getRecord(transaction, type, record.id)) {
    await deleteRecord(transaction, type, record.id);
  }
  return null;
}
